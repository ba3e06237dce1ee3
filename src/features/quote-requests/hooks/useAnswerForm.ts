import { fieldIssue } from '@meokjul/domain/fields';
import { typedLumpSum } from '@meokjul/domain/money';
import {
  requestRoutes,
  type QuoteRequest,
} from '@meokjul/domain/quoteRequests';
import { z } from 'zod';
import { useSubmitForm } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useChanged, useService } from '../../../infrastructure';

const schema = requestRoutes.answer.body
  .extend({
    quotedAmount: z
      .string()
      .transform(typed => typed.trim() || null)
      .pipe(typedLumpSum.nullable()),
  })
  // A customer who is told that a quote has come must find something to read.
  .refine(({ status, staffReply }) => status !== 'quoted' || staffReply, {
    path: ['staffReply'],
    error: fieldIssue('required'),
  });

/** The fields start from the request as it first was. What they replace is the answer that it holds now. */
export function useAnswerForm({
  id,
  status,
  staffReply,
  quotedAmount,
  answeredAt: seenAnsweredAt,
}: QuoteRequest) {
  const api = useService('api');
  const changed = useChanged();
  const format = useFormat();
  return useSubmitForm({
    schema,
    initial: {
      status: status === 'closed' ? status : 'quoted',
      staffReply: staffReply ?? '',
      quotedAmount: quotedAmount === null ? '' : format.won(quotedAmount),
    },
    send: body =>
      api(requestRoutes.answer, {
        params: { id },
        body: { ...body, seenAnsweredAt },
      }).finally(() => changed({ type: 'requests.changed' })),
  });
}
