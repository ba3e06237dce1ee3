import { monthFrom } from '@meokjul/domain/quoteRequests';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';

const MONTHS_OFFERED = 12;
const NEAREST = ['requests.thisMonth', 'requests.nextMonth'] as const;

/** The months that work could start in, from Seoul's present one. Those of next year say so. */
export function useStartMonths() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = new Date();
  return Array.from({ length: MONTHS_OFFERED }, (_, ahead) => {
    const value = monthFrom(now, ahead);
    const { year, month = '' } = format.named(`${value}-01`);
    const isThisYear = monthFrom(now).startsWith(String(year));
    const wording =
      NEAREST[ahead] ?? (isThisYear ? undefined : 'requests.month');
    return { value, label: wording ? t(wording, { year, month }) : month };
  });
}
