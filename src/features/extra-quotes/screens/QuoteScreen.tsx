import type { ExtraQuote } from '@meokjul/domain/extraQuotes';
import { withCommas } from '@meokjul/domain/numbers';
import { seoulDay } from '@meokjul/domain/seoul';
import { useTranslation } from 'react-i18next';
import {
  AmountRow,
  Card,
  Loaded,
  Page,
  PushedScreen,
  RowGroup,
  Section,
  SummaryCard,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import type { ScreenProps } from '../../../routes';
import { toneOf } from '../../../theme';
import { PhotoGrid } from '../../media';
import { useProject } from '../../projects';
import { Outcome } from '../components/Outcome';
import { QuoteActions } from '../components/QuoteActions';
import { QuoteTotals } from '../components/QuoteTotals';
import { useQuote } from '../hooks/queries';

function QuoteView({ quote }: { quote: ExtraQuote }) {
  const { number, status, total, addedDays, photoIds } = quote;
  const { t } = useTranslation();
  const format = useFormat();
  const project = useProject(quote.projectId);
  return (
    <>
      {/* A new status starts the page afresh, at the top, where the outcome is. */}
      <Page key={status}>
        <SummaryCard
          icon="ReceiptText"
          title={t('quotes.numbered', { number })}
          subtitle={project.data?.name}
          status={{ label: t(`quotes.status.${status}`), tone: toneOf[status] }}
          amount={total}
          amountNote={t(total < 0 ? 'quotes.reduction' : 'quotes.withTax')}
          facts={[
            {
              label: t('quotes.issuedOn'),
              value: format.day(seoulDay(quote.createdAt)),
            },
            {
              label: t('quotes.schedule'),
              value: addedDays
                ? t('quotes.moreDays', { count: addedDays })
                : t('quotes.sameDays'),
            },
          ]}
        />
        <Outcome quote={quote} />
        <Section title={t('quotes.reason')}>
          <Card className="p-4">
            <Text selectable>{quote.reason}</Text>
          </Card>
        </Section>
        <Section title={t('quotes.lines')}>
          <RowGroup>
            {quote.lines.map(({ label, qty, unitPrice, amount }, place) => (
              <AmountRow
                key={place}
                label={label}
                note={`${withCommas(qty)} × ${format.won(unitPrice)}`}
                amount={amount}
              />
            ))}
            <QuoteTotals totals={quote} />
          </RowGroup>
        </Section>
        {photoIds.length > 0 && (
          <Section title={t('quotes.photos')} count={photoIds.length}>
            <PhotoGrid photoIds={photoIds} columns={2} />
          </Section>
        )}
      </Page>
      <QuoteActions quote={quote} />
    </>
  );
}

export function QuoteScreen({ route }: ScreenProps<'ExtraQuote'>) {
  const { t } = useTranslation();
  return (
    <PushedScreen title={t('quotes.title')}>
      <Loaded query={useQuote(route.params)}>
        {quote => <QuoteView key={quote.id} quote={quote} />}
      </Loaded>
    </PushedScreen>
  );
}
