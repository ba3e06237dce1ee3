import { randomUUID } from 'node:crypto';
import { Refusal } from '@meokjul/domain/errors';
import { MINUTE, seoulDay } from '@meokjul/domain/seoul';
import { ne } from 'drizzle-orm';
import type { Actor, Context, Transaction } from '../../infrastructure/context';
import { transact } from '../../infrastructure/database/transact';
import { enqueueUndo } from '../../infrastructure/jobs';
import {
  announceChange,
  asSigner,
  contractRow,
  lockAsSigner,
  requireMove,
  type Caller,
} from '../contracts';
import { attachFiles, fileRow } from '../media';
import { newestChecks, takeSignerTurn, tallyOfDay, toIdCheck } from './checks';
import { abandonCheck, conclude } from './conclude';
import { readImage } from './images';
import { idChecks } from './tables';

/** Well past the verifier's own time-out. */
const ABANDONED_AFTER_MS = 2 * MINUTE;

async function fingerprintsOfOthers({ db }: Context, signerId: string) {
  const rows = await db
    .selectDistinct({ fingerprint: idChecks.fingerprint })
    .from(idChecks)
    .where(ne(idChecks.signerId, signerId));
  return rows.flatMap(({ fingerprint }) => fingerprint ?? []);
}

/** Takes one of the day's attempts before the slow part begins, so that parallel requests cannot share it. */
async function startCheck(
  tx: Transaction,
  signer: Actor,
  contractId: string,
  fileId: string,
) {
  await takeSignerTurn(tx, signer.id);
  const contract = await lockAsSigner(tx, contractId, signer);
  const now = tx.clock.now();
  requireMove(contract, 'pass_id');
  if (contract.reviewCause === 'attempts_used') {
    throw new Refusal('id_awaiting_review');
  }
  if ((await tallyOfDay(tx, signer.id, now)).attemptsLeft < 1) {
    throw new Refusal('id_attempts_used');
  }
  await attachFiles(tx, {
    field: 'fileId',
    ids: [fileId],
    kind: 'id_card',
    projectId: contract.projectId,
    uploaderId: signer.id,
    audience: 'uploader',
  });
  const started = { id: randomUUID(), contractId, signerId: signer.id, fileId };
  await tx.db.insert(idChecks).values({
    ...started,
    method: 'automatic',
    result: 'pending',
    createdAt: now.toISOString(),
  });
  await enqueueUndo(tx, abandonCheck, started, ABANDONED_AFTER_MS);
  announceChange(tx, contract);

  const file = await fileRow(tx, fileId);
  const submission = {
    image: await readImage(tx, file),
    signerName: contract.signerName,
    today: seoulDay(now),
    othersFingerprints: await fingerprintsOfOthers(tx, signer.id),
  };
  return { started, submission };
}

export async function submitCard(
  context: Context,
  by: Caller,
  contractId: string,
  fileId: string,
) {
  const { started, submission } = await transact(context, tx =>
    startCheck(tx, by, contractId, fileId),
  );
  const verdict = await context.idVerifier.check(submission);
  return toIdCheck(await conclude(context, started, verdict, by));
}

export async function progressOf(
  context: Context,
  signer: Actor,
  contractId: string,
) {
  asSigner(await contractRow(context, contractId, signer), signer);
  const [latest] = await newestChecks(context, contractId, 1);
  const { attemptsLeft } = await tallyOfDay(
    context,
    signer.id,
    context.clock.now(),
  );
  const note = latest?.result === 'fail' ? latest.note : null;
  return {
    latest: latest ? { ...toIdCheck(latest), note } : null,
    attemptsLeft,
  };
}
