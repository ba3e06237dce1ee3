import {
  isUndecided,
  quoteRoutes,
  type AgreedTotal,
  type ExtraQuote,
} from '@meokjul/domain/extraQuotes';
import type { Signature } from '@meokjul/domain/signature';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  AmountRow,
  AmountTotals,
  Button,
  Failure,
  Loaded,
  Page,
  PushedScreen,
  RowGroup,
  showToast,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useOfflineReason, useService, useUser } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { useAgreedTotal } from '../../projects';
import { SignaturePad } from '../../signature';
import { useQuote } from '../hooks/queries';
import { useCloseQuote } from '../hooks/useCloseQuote';

interface Props {
  quote: ExtraQuote;
  /** What the project comes to with this quote approved. */
  agreed: AgreedTotal;
}

function Approval({ quote, agreed }: Props) {
  const { id, number, total, addedDays } = quote;
  const { t } = useTranslation();
  const format = useFormat();
  const api = useService('api');
  const closeQuote = useCloseQuote(quote);
  const offline = useOfflineReason();
  const [drawn, setDrawn] = useState<Signature | null>(null);
  const approval = useMutation({
    mutationFn: (signature: Signature) =>
      closeQuote(
        'approve',
        api(quoteRoutes.decide, {
          params: { id },
          body: { decision: 'approve', signature },
        }),
      ),
  });
  const blocked =
    offline ?? (drawn ? undefined : t('quotes.approve.signFirst'));
  const notes = [
    t('quotes.withTax'),
    ...(addedDays ? [t('quotes.moreDays', { count: addedDays })] : []),
  ];
  return (
    <>
      <Page>
        <RowGroup>
          <AmountRow
            strong
            label={t('quotes.numbered', { number })}
            note={notes.join(' · ')}
            amount={total}
          />
          <AmountTotals
            rows={[
              {
                label: t(
                  agreed.contractTotal === null
                    ? 'quotes.approve.changesAfter'
                    : 'quotes.approve.after',
                ),
                amount: agreed.total,
              },
            ]}
          />
        </RowGroup>
        <Text variant="note" color="subtle">
          {t('quotes.approve.consent')}
        </Text>
        <SignaturePad onChange={setDrawn} />
      </Page>
      {/* Always a note, or the pad would move under the finger when it went. */}
      <ActionBar note={blocked ?? t('quotes.approve.final')}>
        <Failure error={approval.error} />
        <Button
          label={t('quotes.approve.confirm', { amount: format.won(total) })}
          disabled={Boolean(blocked)}
          busy={approval.isPending || approval.isSuccess}
          onPress={() => drawn && approval.mutate(drawn)}
        />
      </ActionBar>
    </>
  );
}

export function ApprovalScreen({
  route: { params },
  navigation,
}: ScreenProps<'QuoteApproval'>) {
  const { t } = useTranslation();
  const user = useUser();
  const query = useQuote(params);
  const agreedQuery = useAgreedTotal(params.projectId, params.quoteId);

  // However the news comes that the quote is closed, there is nothing left to sign.
  const isClosed = useIsFocused() && query.data && !isUndecided(query.data);
  const leave = useEffectEvent(() => {
    if (query.data?.deciderId !== user.id) {
      showToast(t('quotes.closedMeanwhile'));
    }
    navigation.goBack();
  });
  useEffect(() => {
    if (isClosed) {
      leave();
    }
  }, [isClosed]);

  return (
    <PushedScreen title={t('quotes.approve.title')}>
      <Loaded query={query}>
        {quote => (
          <Loaded query={agreedQuery}>
            {agreed => <Approval quote={quote} agreed={agreed} />}
          </Loaded>
        )}
      </Loaded>
    </PushedScreen>
  );
}
