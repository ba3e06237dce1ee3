import { stageRoutes as routes } from '@meokjul/domain/stages';
import {
  members,
  ofProject,
  staffOnly,
  type AccessRow,
} from '../../../../../test/support/access';

const plan = {
  name: '철거',
  plannedStart: '2026-03-02',
  plannedEnd: '2026-03-03',
};

const toProject =
  body =>
  ({ params }) => ({ params, body });
const toStage =
  (body?) =>
  async ({ params, staff }) => ({
    params: await staff.call(routes.add, { params, body: plan }),
    body,
  });

export const rows: AccessRow[] = [
  [routes.list, members, ofProject],
  [routes.add, staffOnly, toProject(plan)],
  [routes.layOut, staffOnly, toProject({ startDate: '2026-03-02' })],
  [routes.reorder, staffOnly, toProject({ stageIds: [] })],
  [routes.edit, staffOnly, toStage({ pct: 50 })],
  [routes.shiftLater, staffOnly, toStage({ days: 2 })],
  [routes.remove, staffOnly, toStage()],
];
