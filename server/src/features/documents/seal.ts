import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import type { Context, Transaction } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connect';
import { defineJob, enqueue } from '../../infrastructure/jobs';
import {
  discardFiles,
  fileRow,
  keyOf,
  pdfContent,
  withNewFile,
} from '../media';
import { mediaFiles } from '../media/tables';
import { getSealCertificate } from './certificate';
import { evidencePaper, type Evidence } from './evidence';
import { makePdf, safeFileName, sha256Of } from './freeze';
import { mailCopy } from './mailCopy';
import type { Paper } from './paper';
import type applySeal from './pdf/applySeal';

interface SealOrder extends Evidence {
  projectId: string;
  fileName: string;
  /** The frozen file that was signed, or a paper that is set now. */
  original:
    { fileId: string; sha256: string } | { paper: Paper; sha256?: undefined };
  signerId: string;
  signatureFileId: string;
}

/** One kind of signed record. */
interface Sealable {
  name: string;
  /** Those that are signed and not yet sealed. */
  awaiting(db: Database): PromiseLike<{ id: string }[]>;
  /** Nothing, if it is sealed already. */
  order(context: Context, id: string): Promise<SealOrder | undefined>;
  /** Gives the record its sealed file, unless it has one. Says whether it did. */
  record(tx: Transaction, id: string, fileId: string): Promise<boolean>;
}

export const storedBytes = async (context: Context, id: string) =>
  readFile(context.files.pathOf(keyOf(await fileRow(context, id))));

async function originalOf(context: Context, { original }: SealOrder) {
  if ('paper' in original) {
    return makePdf(context, original.paper);
  }
  const bytes = await storedBytes(context, original.fileId);
  if ((await sha256Of(bytes)) !== original.sha256) {
    throw new Error(
      `File ${original.fileId} is no longer the one that was signed`,
    );
  }
  return bytes;
}

async function sealRecord(context: Context, kind: Sealable, id: string) {
  const order = await kind.order(context, id);
  if (!order) {
    return;
  }
  const [original, signature, certificate] = await Promise.all([
    originalOf(context, order),
    storedBytes(context, order.signatureFileId),
    getSealCertificate(context),
  ]);
  const sealed = await context.threads.run<typeof applySeal>(
    new URL('./pdf/applySeal.ts', import.meta.url),
    {
      original,
      evidence: evidencePaper(order, signature, order.original.sha256),
      certificate,
      at: context.clock.now(),
    },
    { preload: ['pdfkit', '@libpdf/core'] },
  );
  await withNewFile(
    context,
    pdfContent(sealed, safeFileName(order.fileName)),
    async (tx, list) => {
      const file = await list({
        kind: 'document',
        projectId: order.projectId,
        audience: 'project',
        uploadedBy: order.signerId,
      });
      if (await kind.record(tx, id, file.id)) {
        await mailCopy(tx, order, file);
      } else {
        await discardFiles(tx, eq(mediaFiles.id, file.id));
      }
    },
  );
}

/** The jobs that seal one kind of record. However often they run, one sealed file is kept and one mail queued. */
export function defineSeal(kind: Sealable) {
  const seal = defineJob({
    name: `seal-${kind.name}`,
    run: (context, { id }: { id: string }) => sealRecord(context, kind, id),
  });
  const queue = (context: Context, id: string) =>
    enqueue(context, seal, { id }, { key: `${seal.name}:${id}` });

  // Other jobs are given up on after a week of failing. A seal never is.
  const resume = defineJob({
    name: `resume-${kind.name}-seals`,
    cron: '*/5 * * * *',
    atStart: true,
    async run(context) {
      for (const { id } of await kind.awaiting(context.db)) {
        await queue(context, id);
      }
    },
  });
  return { jobs: [seal, resume], queue };
}
