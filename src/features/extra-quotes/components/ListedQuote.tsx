import type { ExtraQuote } from '@meokjul/domain/extraQuotes';
import { seoulDay } from '@meokjul/domain/seoul';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useScreens } from '../../../routes';
import { toneOf } from '../../../theme';

export const ListedQuote = memo(({ quote }: { quote: ExtraQuote }) => {
  const { id: quoteId, projectId, number, status } = quote;
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  return (
    <DocumentCard
      context={t('quotes.numbered', { number })}
      title={t(
        quote.lines.length > 1 ? 'quotes.firstAndMore' : 'quotes.firstAlone',
        {
          label: quote.lines[0]?.label,
          more: quote.lines.length - 1,
        },
      )}
      amount={quote.total}
      status={{ label: t(`quotes.status.${status}`), tone: toneOf[status] }}
      note={format.recentDay(seoulDay(quote.decidedAt ?? quote.createdAt))}
      onPress={() => screens.navigate('ExtraQuote', { projectId, quoteId })}
    />
  );
});
