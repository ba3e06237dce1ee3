import type { Totals as Amounts } from '@meokjul/domain/amounts';
import { useTranslation } from 'react-i18next';
import { AmountTotals } from '../../../components';

export function Totals({ of: { subtotal, tax, total } }: { of: Amounts }) {
  const { t } = useTranslation();
  return (
    <AmountTotals
      rows={[
        { label: t('contracts.subtotal'), amount: subtotal },
        { label: t('contracts.tax'), amount: tax },
      ]}
      total={{ label: t('contracts.total'), amount: total }}
    />
  );
}
