import { CONTRACT_TITLE, contractFileName } from '@meokjul/domain/contracts';
import { statusAfter } from '@meokjul/domain/contractStatus';
import { Refusal } from '@meokjul/domain/errors';
import type { Actor, Context, Transaction } from '../../infrastructure/context';
import { enqueue } from '../../infrastructure/jobs';
import {
  freezeDocument,
  prepareCertificate,
  refuseUnprintable,
  requireFirm,
} from '../documents';
import { toMediaFile, withNewFile } from '../media';
import { ATTACHMENT_FIELD, attachmentOf, holdAttachment } from './attachment';
import { saveDraft } from './drafts';
import { paperOf } from './paper';
import { advanceProject } from './projectStatus';
import { answerRewrite } from './rewrites';
import { NO_REVIEW, takeStep, tellSigner, type Caller } from './steps';
import type { ContractRow } from './tables';
import type { Wording } from './wording';

async function typeset(
  context: Context,
  actor: Actor,
  wording: Wording,
  { title = CONTRACT_TITLE, fileName = contractFileName(wording) } = {},
) {
  const { signerName, items, instalments, terms, particulars } = wording;
  await requireFirm(context.db);
  refuseUnprintable({
    signerName,
    items,
    instalments,
    terms,
    ...particulars,
  });
  const file = await attachmentOf(context, actor, wording);
  return freezeDocument(context, {
    paper: { ...paperOf(wording, file?.fileName), title },
    fileName,
    attachment: file && { field: ATTACHMENT_FIELD, file },
  });
}

/** The file belongs to nothing, so only staff can fetch it, until it is swept. */
export async function previewContract(
  context: Context,
  actor: Actor,
  wording: Wording,
) {
  const title = `${CONTRACT_TITLE} (미리보기)`;
  const { content } = await typeset(context, actor, wording, {
    title,
    fileName: `${title}.pdf`,
  });
  return withNewFile(context, content, async (_, list) =>
    toMediaFile(
      await list({
        kind: 'document',
        projectId: wording.projectId,
        uploadedBy: actor.id,
      }),
    ),
  );
}

/** Ends a locked contract, unless it is signed or already ended. Says whether it did. */
export async function supersede(
  tx: Transaction,
  contract: ContractRow,
  by?: Caller,
) {
  const status = statusAfter('supersede', contract.status);
  if (status) {
    await takeStep(tx, contract, {
      action: 'superseded',
      by,
      changes: { status, ...NO_REVIEW },
    });
  }
  return status !== undefined;
}

/**
 * Makes the PDF, which is slow, and then runs `work` in a transaction.
 * There `issue` supersedes any unsigned version and accepts its open rewrite request with `reply`.
 */
export async function withNewVersion<Result>(
  context: Context,
  by: Caller,
  wording: Wording,
  work: (
    tx: Transaction,
    issue: (reply?: string | null) => Promise<void>,
  ) => Promise<Result>,
) {
  const { projectId, version } = wording;
  const { sha256, content } = await typeset(context, by, wording);
  return withNewFile(context, content, (tx, list) =>
    work(tx, async reply => {
      const { draft, previous } = await saveDraft(tx, by, wording);
      // A colleague issued this version's number while the PDF was being made.
      if (previous && previous.version >= version) {
        throw new Refusal('wrong_state');
      }
      if (previous) {
        await supersede(tx, previous, by);
        await answerRewrite(tx, previous, 'accepted', reply);
      }
      await holdAttachment(tx, by, wording, 'project');
      const document = await list({
        kind: 'document',
        projectId,
        audience: 'project',
        uploadedBy: by.id,
      });
      await takeStep(tx, draft, {
        action: 'issued',
        by,
        at: wording.createdAt,
        changes: {
          status: 'sent',
          previousId: previous?.id,
          documentFileId: document.id,
          documentSha256: sha256,
        },
      });
      await advanceProject(tx, projectId, 'contracting');
      await enqueue(tx, prepareCertificate, undefined);
      await tellSigner(tx, 'contract_issued', draft, reply);
    }),
  );
}
