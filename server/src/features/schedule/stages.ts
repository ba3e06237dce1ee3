import { found, invalidField } from '@meokjul/domain/errors';
import type { Body } from '@meokjul/domain/route';
import { seoulDay } from '@meokjul/domain/seoul';
import { settleProgress } from '@meokjul/domain/stageProgress';
import type { stageRoutes } from '@meokjul/domain/stages';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connect';
import { sole, takeTurn } from '../../infrastructure/database/queries';
import { stages } from './tables';

export const stagesOf = (db: Database, projectId: string) =>
  db
    .select()
    .from(stages)
    .where(eq(stages.projectId, projectId))
    .orderBy(stages.order);

/** Takes the project's schedule for a change, and gives its stages. */
async function beginChange(tx: Transaction, projectId: string) {
  await takeTurn(tx.db, `schedule of ${projectId}`);
  tx.emit({ type: 'project.changed', projectId, subject: 'stages' });
  return stagesOf(tx.db, projectId);
}

export async function addStage(
  tx: Transaction,
  projectId: string,
  input: Body<typeof stageRoutes.add>,
) {
  const { length } = await beginChange(tx, projectId);
  return sole(
    await tx.db
      .insert(stages)
      .values({ ...input, projectId, order: length + 1 })
      .returning(),
  );
}

export async function editStage(
  tx: Transaction,
  id: string,
  { order, ...change }: Body<typeof stageRoutes.edit>,
) {
  const [row] = await tx.db.select().from(stages).where(eq(stages.id, id));
  const { projectId } = found(row);
  const all = await beginChange(tx, projectId);
  const before = found(all.find(stage => stage.id === id));
  const { plannedStart, plannedEnd } = { ...before, ...change };
  if (plannedEnd < plannedStart) {
    throw invalidField('plannedEnd', 'ends_before_start');
  }
  if (order !== undefined) {
    const ids = all
      .map(stage => stage.id)
      .filter(other => other !== id)
      .toSpliced(Math.max(order - 1, 0), 0, id);
    await tx.db
      .update(stages)
      .set({
        order: sql`array_position(${sql.param(ids)}::uuid[], ${stages.id})`,
      })
      .where(eq(stages.projectId, projectId));
  }
  const progress = settleProgress(before, change, seoulDay(tx.clock.now()));
  return sole(
    await tx.db
      .update(stages)
      .set({ ...change, ...progress })
      .where(eq(stages.id, id))
      .returning(),
  );
}
