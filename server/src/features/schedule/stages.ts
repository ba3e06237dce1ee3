import { found, invalidField, Refusal } from '@meokjul/domain/errors';
import type { Body, PageQuery } from '@meokjul/domain/route';
import { seoulDay } from '@meokjul/domain/seoul';
import { layOut, shiftedAfter, stageTemplate } from '@meokjul/domain/stagePlan';
import { settleProgress } from '@meokjul/domain/stageProgress';
import {
  MAX_STAGES,
  stagePlan,
  type stageRoutes,
} from '@meokjul/domain/stages';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connect';
import { sole, takeTurn, toPage } from '../../infrastructure/database/queries';
import { stages } from './tables';

/** The whole schedule, as one page. */
const readSchedule = async (db: Database, projectId: string) => ({
  items: await db
    .select()
    .from(stages)
    .where(eq(stages.projectId, projectId))
    .orderBy(stages.order),
  nextCursor: null,
});

export async function listStages(
  db: Database,
  projectId: string,
  { before, limit }: PageQuery,
) {
  const { items } = await readSchedule(db, projectId);
  return toPage(
    items
      .filter(stage => stage.order > Number(before ?? 0))
      .map(stage => ({ ...stage, ordinal: stage.order })),
    limit,
  );
}

/** Takes the project's schedule for a change, and gives its stages. */
async function beginChange(tx: Transaction, projectId: string) {
  await takeTurn(tx.db, `schedule of ${projectId}`);
  tx.emit({ type: 'project.changed', projectId, subject: 'stages' });
  return (await readSchedule(tx.db, projectId)).items;
}

/** `beginChange` for the schedule that holds a stage. */
async function beginChangeAt(tx: Transaction, id: string) {
  const [row] = await tx.db.select().from(stages).where(eq(stages.id, id));
  const all = await beginChange(tx, found(row).projectId);
  return {
    all,
    stage: found(all.find(stage => stage.id === id)),
    otherIds: all.map(stage => stage.id).filter(other => other !== id),
  };
}

const renumber = ({ db }: Transaction, projectId: string, ids: string[]) =>
  db
    .update(stages)
    .set({
      order: sql`array_position(${sql.param(ids)}::uuid[], ${stages.id})`,
    })
    .where(eq(stages.projectId, projectId));

/** Dates that were worked out can leave the range that typed ones are held to. */
function refuseImpossiblePlans(plans: unknown[], field: string) {
  if (!stagePlan.array().safeParse(plans).success) {
    throw invalidField(field, 'date_invalid');
  }
}

export async function addStage(
  tx: Transaction,
  projectId: string,
  input: Body<typeof stageRoutes.add>,
) {
  const { length } = await beginChange(tx, projectId);
  if (length >= MAX_STAGES) {
    throw new Refusal('schedule_full');
  }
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
  const { stage, otherIds } = await beginChangeAt(tx, id);
  const { plannedStart, plannedEnd } = { ...stage, ...change };
  if (plannedEnd < plannedStart) {
    throw invalidField('plannedEnd', 'ends_before_start');
  }
  if (order !== undefined) {
    await renumber(
      tx,
      stage.projectId,
      otherIds.toSpliced(Math.max(order - 1, 0), 0, id),
    );
  }
  const progress = settleProgress(stage, change, seoulDay(tx.clock.now()));
  return sole(
    await tx.db
      .update(stages)
      .set({ ...change, ...progress })
      .where(eq(stages.id, id))
      .returning(),
  );
}

export async function removeStage(tx: Transaction, id: string) {
  const { stage, otherIds } = await beginChangeAt(tx, id);
  await tx.db.delete(stages).where(eq(stages.id, id));
  await renumber(tx, stage.projectId, otherIds);
}

export async function layOutSchedule(
  tx: Transaction,
  projectId: string,
  input: Body<typeof stageRoutes.layOut>,
) {
  if ((await beginChange(tx, projectId)).length > 0) {
    throw new Refusal('schedule_not_empty');
  }
  const plans = layOut(input.startDate, input.stages ?? stageTemplate('ko'));
  refuseImpossiblePlans(plans, 'startDate');
  await tx.db
    .insert(stages)
    .values(
      plans.map((plan, place) => ({ ...plan, projectId, order: place + 1 })),
    );
  return readSchedule(tx.db, projectId);
}

export async function reorderStages(
  tx: Transaction,
  projectId: string,
  ids: string[],
) {
  const all = await beginChange(tx, projectId);
  if (all.length !== ids.length || all.some(stage => !ids.includes(stage.id))) {
    throw new Refusal('wrong_state');
  }
  await renumber(tx, projectId, ids);
  return readSchedule(tx.db, projectId);
}

export async function shiftLaterStages(
  tx: Transaction,
  id: string,
  days: number,
) {
  const { all, stage } = await beginChangeAt(tx, id);
  const moved = shiftedAfter(all, id, days);
  refuseImpossiblePlans(moved, 'days');
  if (moved.length > 0) {
    await tx.db
      .insert(stages)
      .values(moved)
      .onConflictDoUpdate({
        target: stages.id,
        set: {
          plannedStart: sql`excluded.planned_start`,
          plannedEnd: sql`excluded.planned_end`,
        },
      });
  }
  return readSchedule(tx.db, stage.projectId);
}
