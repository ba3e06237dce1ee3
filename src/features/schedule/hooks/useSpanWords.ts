import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';

/** A run of days in few words, with no year. One with no end is still going on. */
export function useSpanWords() {
  const { t } = useTranslation();
  const { named } = useFormat();
  const short = (day: string) => t('format.shortDay', named(day));
  return (first: string, last: string | null = first) => {
    if (!last) {
      return t('schedule.since', { day: short(first) });
    }
    if (first === last) {
      return short(first);
    }
    return first.slice(0, 7) === last.slice(0, 7)
      ? t('schedule.spanInMonth', {
          ...named(first),
          lastDate: named(last).date,
        })
      : t('schedule.span', { first: short(first), last: short(last) });
  };
}
