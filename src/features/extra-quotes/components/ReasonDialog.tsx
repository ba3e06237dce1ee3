import {
  quoteRoutes,
  rejection,
  withdrawal,
  type ExtraQuote,
} from '@meokjul/domain/extraQuotes';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormDialog, TextField, useSubmitForm } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useService } from '../../../infrastructure';
import { useCloseQuote } from '../hooks/useCloseQuote';

interface Props {
  quote: ExtraQuote;
  move: 'reject' | 'withdraw';
  visible: boolean;
  onClose(): void;
}

type Reasoned = z.output<typeof withdrawal>;
const schemas: Record<Props['move'], z.ZodType<Reasoned, Reasoned>> = {
  reject: rejection,
  withdraw: withdrawal,
};

/** Asks why, then rejects the quote as a customer or withdraws it as staff. */
export function ReasonDialog({ quote, move, ...dialog }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const api = useService('api');
  const closeQuote = useCloseQuote(quote);
  const params = { id: quote.id };
  const form = useSubmitForm({
    schema: schemas[move],
    initial: { reason: '' },
    send: ({ reason }) =>
      closeQuote(
        move,
        move === 'withdraw'
          ? api(quoteRoutes.withdraw, { params, body: { reason } })
          : api(quoteRoutes.decide, {
              params,
              body: { decision: move, reason: reason ?? '' },
            }),
      ),
  });
  return (
    <FormDialog
      {...dialog}
      destructive
      form={form}
      title={t(`quotes.${move}.title`)}
      body={t(`quotes.${move}.body`)}
      submitLabel={t(`quotes.${move}.confirm`, {
        amount: format.won(quote.total),
      })}
    >
      <TextField
        multiline
        name="reason"
        optional={move === 'withdraw'}
        label={t(`quotes.${move}.reason`)}
      />
    </FormDialog>
  );
}
