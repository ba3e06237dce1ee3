import { quoteRoutes } from '@meokjul/domain/extraQuotes';
import { handwriting } from '../../../../../dev/server/handwriting';
import { downloadFile } from '../../../../../test/support/media';
import { waitUntil } from '../../../../../test/support/waitUntil';
import { newsOf } from '../../contracts/test/fixtures';

export const quoteBody = {
  reason: '철거 후 욕실 배관의 누수를 발견했습니다.',
  lines: [
    { label: '배관 교체', qty: 1, unitPrice: 1_000_000 },
    { label: '방수 보강', qty: 2, unitPrice: 250_000 },
  ],
};

export const createLine = (
  qty: unknown,
  unitPrice: unknown,
  label = '항목',
) => ({ label, qty, unitPrice });

export const approval = {
  decision: 'approve',
  signature: handwriting,
} as const;
export const rejection = {
  decision: 'reject',
  reason: '예산을 넘습니다.',
} as const;

/** The firm's profile must be filled in. */
export const issueQuote = ({ staff, params }, fields = {}) =>
  staff.call(quoteRoutes.issue, { params, body: { ...quoteBody, ...fields } });

export const decide = (customer, { id }, body: object = approval) =>
  customer.call(quoteRoutes.decide, { params: { id }, body });

/** Newest first. */
export const listNotificationEvents = async person =>
  (await newsOf(person)).map(([event]) => event);

/** Waits for an approved quote's seal, and gives its bytes. */
export async function sealedPdf(reader, { id }) {
  const fileId = await waitUntil(
    async () =>
      (await reader.call(quoteRoutes.read, { params: { id } })).signedFileId,
    'the seal',
  );
  return downloadFile(reader, fileId);
}
