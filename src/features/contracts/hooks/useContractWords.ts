import type { Contract } from '@meokjul/domain/contracts';
import { awaitsReview } from '@meokjul/domain/idChecks';
import { seoulDay } from '@meokjul/domain/seoul';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { toneOf } from '../../../theme';

/** A contract's parts, worded alike on every screen. */
export function useContractWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    status: (contract: Contract) => ({
      label: awaitsReview(contract)
        ? t('contracts.inReview')
        : t(`contracts.status.${contract.status}`),
      tone: toneOf[contract.status],
    }),
    name: ({ status, version }: Contract) =>
      status === 'draft' || (version === 1 && status !== 'superseded')
        ? t('contracts.name')
        : `${t('contracts.name')} (${t('contracts.version', { version })})`,
    price: (amount: number) =>
      amount === 0 ? t('contracts.free') : format.won(amount),
    period: ({ particulars: { project } }: Contract) =>
      t('schedule.span', {
        first: format.day(project.startDate),
        last: format.day(project.endDate),
      }),
    site: ({ particulars: { project } }: Contract) =>
      `${project.siteLabel}\n${format.m2(project.areaM2)}`,
    firm: ({ particulars }: Contract) =>
      t('contracts.firmFacts', particulars.firm),
    /** In full, since a record is read long after "today". */
    moment: (instant: string) =>
      `${format.day(seoulDay(instant))} ${format.time(instant)}`,
  };
}
