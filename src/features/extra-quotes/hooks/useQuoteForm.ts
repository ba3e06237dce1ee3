import {
  MAX_QUOTE_PHOTOS,
  quoteFields,
  quoteLine,
  quoteRoutes,
  type ExtraQuote,
} from '@meokjul/domain/extraQuotes';
import { readDecimal, typedNumber } from '@meokjul/domain/fields';
import { typedSignedMoney } from '@meokjul/domain/money';
import { withCommas } from '@meokjul/domain/numbers';
import { z } from 'zod';
import { useSubmitForm } from '../../../components';
import { useChanged, useService } from '../../../infrastructure';
import { usePhotoUploads } from '../../media';

export const typedLine = quoteLine.extend({
  qty: typedNumber(readDecimal, 'qty_invalid').pipe(quoteLine.shape.qty),
  unitPrice: typedSignedMoney,
});

export const blankLine = { label: '', qty: '1', unitPrice: '' };

const schema = quoteFields.extend({
  lines: z.array(typedLine).pipe(quoteFields.shape.lines),
  addedDays: z
    .string()
    .overwrite(typed => typed.trim().replace(/일$/, '') || '0')
    .pipe(typedNumber(readDecimal, 'not_a_number'))
    .pipe(quoteFields.shape.addedDays.unwrap()),
});

export function useQuoteForm(projectId: string, earlier?: ExtraQuote) {
  const api = useService('api');
  const changed = useChanged();
  const uploads = usePhotoUploads({
    kind: 'site_photo',
    projectId,
    max: MAX_QUOTE_PHOTOS,
  });
  const form = useSubmitForm({
    schema,
    initial: {
      reason: earlier?.reason ?? '',
      lines: earlier?.lines.map(({ label, qty, unitPrice }) => ({
        label,
        qty: String(qty),
        unitPrice: withCommas(unitPrice),
      })) ?? [blankLine],
      addedDays: String(earlier?.addedDays || ''),
    },
    async send(values, clientId) {
      const quote = await api(quoteRoutes.issue, {
        params: { id: projectId },
        body: { ...values, photoIds: await uploads.finish(), clientId },
      });
      changed({ type: 'project.changed', projectId, subject: 'extra-quotes' });
      return quote;
    },
  });
  return { form, uploads };
}
