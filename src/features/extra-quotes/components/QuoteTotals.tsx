import type { Totals } from '@meokjul/domain/amounts';
import { useTranslation } from 'react-i18next';
import { AmountTotals } from '../../../components';

export function QuoteTotals({ totals }: { totals?: Totals }) {
  const { t } = useTranslation();
  const entry = (part: keyof Totals) => ({
    label: t(`quotes.${part}`),
    amount: totals?.[part] ?? '–',
  });
  return (
    <AmountTotals
      rows={[entry('subtotal'), entry('tax')]}
      total={entry('total')}
    />
  );
}
