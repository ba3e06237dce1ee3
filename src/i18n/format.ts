import { DELETED_USER } from '@meokjul/domain/accounts';
import { toPyeong } from '@meokjul/domain/area';
import { Refusal } from '@meokjul/domain/errors';
import { readFieldIssue } from '@meokjul/domain/fields';
import { withCommas } from '@meokjul/domain/numbers';
import {
  dayParts,
  daysBetween,
  seoulDay,
  seoulTime,
} from '@meokjul/domain/seoul';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NotSaved, Unreachable } from '../infrastructure';

// Written by hand, since Hermes' Intl is partial and follows the phone's time zone.
function formatsFor(t: TFunction) {
  function named(day: string) {
    const parts = dayParts(day);
    return {
      ...parts,
      month: t('format.months').split(' ')[parts.month - 1],
      weekday: t('format.weekdays').split(' ')[parts.weekday],
    };
  }
  const isThisYear = (day: string) =>
    day.slice(0, 4) === seoulDay(Date.now()).slice(0, 4);

  const format = {
    /** A day's parts, with month and weekday in words. */
    named,
    day: (day: string) => t('format.day', named(day)),
    fullDay: (day: string) => t('format.fullDay', named(day)),
    /** Leaves out the year where it is this one. */
    shortDay: (day: string) =>
      t(isThisYear(day) ? 'format.shortDay' : 'format.day', named(day)),
    recentDay(day: string): string {
      const ago = daysBetween(day, seoulDay(Date.now()));
      return ago === 0
        ? t('format.today')
        : ago === 1
          ? t('format.yesterday')
          : format.shortDay(day);
    },
    time(instant: string) {
      const [hour = 0, minute] = seoulTime(instant).split(':');
      return t(Number(hour) < 12 ? 'format.am' : 'format.pm', {
        time: `${Number(hour) % 12 || 12}:${minute}`,
      });
    },
    moment: (instant: string): string =>
      `${format.recentDay(seoulDay(instant))} ${format.time(instant)}`,
    person: (name: string) =>
      name === DELETED_USER ? t('common.deletedUser') : name,
    m2: (m2: number) => `${withCommas(m2)}㎡`,
    area: (m2: number): string =>
      t('format.area', { m2: format.m2(m2), pyeong: withCommas(toPyeong(m2)) }),
    won: (amount: number) =>
      (amount < 0 ? '−' : '') +
      t('format.won', { amount: withCommas(Math.abs(amount)) }),
    fieldIssue(message: string) {
      const { code, limit, detail } = readFieldIssue(message);
      return limit === undefined
        ? t(`fields.${code}`, { detail })
        : t(`limits.${code as 'too_long'}`, { limit: withCommas(limit) });
    },
    /** Any failure, in words that say what to do. */
    failure(error: unknown): string {
      if (error instanceof NotSaved) {
        return t('offline.notSaved');
      }
      if (!(error instanceof Refusal)) {
        return t(
          error instanceof Unreachable
            ? 'common.unreachable'
            : 'errors.internal',
        );
      }
      const issue = error.issues[0]?.[1];
      return issue ? format.fieldIssue(issue) : t(`errors.${error.code}`);
    },
  };
  return format;
}

export function useFormat() {
  const { t } = useTranslation();
  return useMemo(() => formatsFor(t), [t]);
}
