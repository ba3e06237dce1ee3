import { priceLines, type quoteRoutes } from '@meokjul/domain/extraQuotes';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { sole, takeTurn } from '../../infrastructure/database/queries';
import type { Call } from '../../infrastructure/http/router';
import { enqueue } from '../../infrastructure/jobs';
import { readUser } from '../accounts';
import {
  prepareCertificate,
  refuseUnprintable,
  requireFirm,
  witnessOf,
} from '../documents';
import { attachFiles } from '../media';
import { notify } from '../notifications';
import { customersOf, requireProject } from '../projects';
import { quoteColumns } from './readQuotes';
import { extraQuotes } from './tables';

async function nextNumber({ db }: Transaction, projectId: string) {
  await takeTurn(db, `extra quotes of ${projectId}`);
  // Quotes are never deleted.
  return (
    1 + (await db.$count(extraQuotes, eq(extraQuotes.projectId, projectId)))
  );
}

export async function issueQuote(
  tx: Transaction,
  { actor, params, body, request }: Call<typeof quoteRoutes.issue>,
) {
  const { reason, lines, addedDays, photoIds } = body;
  const {
    id: projectId,
    name,
    siteLabel,
  } = await requireProject(tx, actor, params.id);
  const { terms: _terms, ...firm } = await requireFirm(tx.db);
  const particulars = { firm, project: { name, siteLabel } };
  refuseUnprintable({ reason, lines, ...particulars });
  await attachFiles(tx, {
    field: 'photoIds',
    ids: photoIds,
    kind: 'site_photo',
    projectId,
    uploaderId: actor.id,
    audience: 'project',
  });
  const { displayName: who } = await readUser(tx.db, actor.id);
  const number = await nextNumber(tx, projectId);
  const witness = witnessOf(tx, request);
  const quote = sole(
    await tx.db
      .insert(extraQuotes)
      .values({
        ...priceLines(lines),
        projectId,
        number,
        reason,
        addedDays,
        photoIds,
        particulars,
        trail: [{ action: '견적 발행', who, ...witness }],
        createdAt: witness.at,
      })
      .returning(quoteColumns),
  );
  await enqueue(tx, prepareCertificate, undefined);
  await notify(tx, await customersOf(tx.db, projectId), {
    event: 'quote_issued',
    targetId: quote.id,
    projectId,
    excerpt: reason,
  });
  tx.emit({ type: 'project.changed', projectId, subject: 'extra-quotes' });
  return quote;
}
