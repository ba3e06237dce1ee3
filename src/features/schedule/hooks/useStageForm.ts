import { day, fieldIssue } from '@meokjul/domain/fields';
import { seoulDay } from '@meokjul/domain/seoul';
import { stepWeekdays, lastPlannedDay } from '@meokjul/domain/stagePlan';
import {
  stage as stageSchema,
  stagePlan,
  stageRoutes,
  type Stage,
} from '@meokjul/domain/stages';
import { z } from 'zod';
import { changedFields } from '../../../components';
import { useService } from '../../../infrastructure';
import type { Schedule } from './useSchedule';
import { useScheduleForm } from './useScheduleForm';

const actualDay = z
  .string()
  .refine(value => value <= seoulDay(Date.now()), fieldIssue('date_in_future'))
  .transform(value => value || null)
  .pipe(day.nullable());

const schema = stagePlan.safeExtend({
  status: stageSchema.shape.status,
  pct: stageSchema.shape.pct,
  actualStart: actualDay,
  actualEnd: actualDay,
  days: stageRoutes.shiftLater.body.shape.days,
});
export type StageFields = z.input<typeof schema>;

/** A new stage begins on the working day after the others end. */
function blankStage({ project, stages }: Schedule) {
  const last = lastPlannedDay(stages);
  const next = last ? stepWeekdays(last, 1) : project.startDate;
  return {
    name: '',
    plannedStart: next,
    plannedEnd: next,
    status: 'not_started',
    pct: 0,
  } as const;
}

/** Status and percent travel together, since either one alone would set the other. */
function editOf(stage: Stage, values: Omit<z.output<typeof schema>, 'days'>) {
  const change = changedFields(stage, values);
  return 'status' in change || 'pct' in change
    ? { ...change, status: values.status, pct: values.pct }
    : change;
}

/** `stage` is as it was when the form opened. */
export function useStageForm(schedule: Schedule, stage?: Stage) {
  const api = useService('api');
  return useScheduleForm(schedule.project.id, {
    schema,
    initial: {
      ...(stage ?? blankStage(schedule)),
      actualStart: stage?.actualStart ?? '',
      actualEnd: stage?.actualEnd ?? '',
      days: 0,
    },
    async send({ days, ...values }, clientId) {
      if (stage) {
        const params = { id: stage.id };
        await api(stageRoutes.edit, {
          params,
          body: editOf(stage, values),
        });
        if (days) {
          await api(stageRoutes.shiftLater, {
            params,
            body: { days, clientId },
          });
        }
      } else {
        await api(stageRoutes.add, {
          params: { id: schedule.project.id },
          body: { ...values, clientId },
        });
      }
    },
  });
}
