import { randomUUID } from 'node:crypto';
import { instalmentsOf, totalsOf } from '@meokjul/domain/contractAmounts';
import type { ContractFields } from '@meokjul/domain/contracts';
import { DEFAULT_TERMS } from '@meokjul/domain/contractTerms';
import { and, desc, eq, ne } from 'drizzle-orm';
import type { Actor, Context } from '../../infrastructure/context';
import { readFirm } from '../firm';
import { requireProject } from '../projects';
import { contracts } from './tables';

export async function latestIssued({ db }: Context, projectId: string) {
  const [latest] = await db
    .select()
    .from(contracts)
    .where(
      and(eq(contracts.projectId, projectId), ne(contracts.status, 'draft')),
    )
    .orderBy(desc(contracts.version))
    .limit(1);
  return latest;
}

/** All that the project's next contract would say, if it were issued now. */
export async function wordContract(
  context: Context,
  actor: Actor,
  projectId: string,
  { signerId, signerName, items, vat, ...fields }: ContractFields,
) {
  const { name, siteLabel, areaM2, startDate, endDate } = await requireProject(
    context,
    actor,
    projectId,
  );
  const { terms, ...firm } = await readFirm(context.db);
  const latest = await latestIssued(context, projectId);
  const totals = totalsOf(items, vat);
  return {
    id: fields.draftId ?? randomUUID(),
    replacesDraft: fields.draftId !== undefined,
    projectId,
    version: (latest?.version ?? 0) + 1,
    signerId,
    signerName,
    particulars: {
      firm,
      project: { name, siteLabel, areaM2, startDate, endDate },
    },
    items,
    vat,
    ...totals,
    instalments: instalmentsOf(totals.total, fields.instalments),
    terms: fields.terms ?? terms ?? DEFAULT_TERMS,
    attachmentFileId: fields.attachmentFileId ?? null,
    createdAt: context.clock.now().toISOString(),
  };
}
export type Wording = Awaited<ReturnType<typeof wordContract>>;
