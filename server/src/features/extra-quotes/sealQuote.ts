import { sealedQuoteName } from '@meokjul/domain/extraQuotes';
import { and, eq, sql } from 'drizzle-orm';
import { defineSeal, printWon, storedBytes } from '../documents';
import { toJpeg } from '../media';
import { quotePaper } from './quotePaper';
import { extraQuotes } from './tables';

const unsealed = sql`${extraQuotes.status} = 'approved' and ${extraQuotes.signedFileId} is null`;
const awaitsSeal = (id: string) => and(eq(extraQuotes.id, id), unsealed);

export const quoteSeal = defineSeal({
  name: 'extra-quote',
  awaiting: db =>
    db.select({ id: extraQuotes.id }).from(extraQuotes).where(unsealed),

  async order(context, id) {
    const [quote] = await context.db
      .select()
      .from(extraQuotes)
      .where(awaitsSeal(id));
    if (
      !quote?.deciderId ||
      !quote.deciderName ||
      !quote.decidedAt ||
      !quote.signatureFileId
    ) {
      return undefined;
    }
    const photos: Uint8Array[] = [];
    for (const photoId of quote.photoIds) {
      photos.push(
        (await toJpeg(await storedBytes(context, photoId), 'preview')).data,
      );
    }
    const paper = quotePaper(quote, quote.deciderName, photos);
    return {
      projectId: quote.projectId,
      title: paper.title,
      reference: paper.reference,
      fileName: sealedQuoteName(quote),
      original: { paper },
      signerId: quote.deciderId,
      signerName: quote.deciderName,
      signatureFileId: quote.signatureFileId,
      signedAt: quote.decidedAt,
      facts: [
        ['승인 금액', `${printWon(quote.total)} (부가세 포함)`],
        [
          '본인 확인',
          `이 공사의 고객 계정으로 로그인\n계정 번호 ${quote.deciderId}`,
        ],
      ],
      trail: quote.trail,
    };
  },

  async record(tx, id, signedFileId) {
    const [sealed] = await tx.db
      .update(extraQuotes)
      .set({ signedFileId })
      .where(awaitsSeal(id))
      .returning({ projectId: extraQuotes.projectId });
    if (sealed) {
      tx.emit({ type: 'project.changed', ...sealed, subject: 'extra-quotes' });
    }
    return Boolean(sealed);
  },
});
