import type { AgreedTotal } from '@meokjul/domain/extraQuotes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AmountTotals,
  HeadlineAmount,
  Meta,
  RowGroup,
} from '../../../components';

/** The signed contract plus approved changes. It shows nothing until something is agreed. */
export function RunningTotal({ agreed }: { agreed: AgreedTotal }) {
  const { contractTotal, approvedCount, addedDays } = agreed;
  const { t } = useTranslation();
  if (contractTotal === null && approvedCount === 0) {
    return null;
  }
  const title = t(
    contractTotal === null ? 'documents.changesTotal' : 'documents.total',
  );
  const longer = {
    label: t('quotes.schedule'),
    amount: t('quotes.moreDays', { count: addedDays }),
  };
  return (
    <RowGroup>
      <View accessible className="gap-1 p-4">
        <Meta icon="Wallet" text={`${title} · ${t('quotes.withTax')}`} />
        <HeadlineAmount amount={agreed.total} />
      </View>
      <AmountTotals
        rows={[
          {
            label: t('documents.signedContract'),
            amount: contractTotal ?? t('documents.notSigned'),
          },
          {
            label: t('documents.approved', { count: approvedCount }),
            amount: agreed.approvedTotal,
          },
          ...(addedDays ? [longer] : []),
        ]}
      />
    </RowGroup>
  );
}
