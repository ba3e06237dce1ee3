import { stageRoutes as routes } from '@meokjul/domain/stages';
import {
  members,
  ofProject,
  staffOnly,
  type AccessRow,
} from '../../../../../test/support/access';

const body = {
  name: '철거',
  plannedStart: '2026-03-02',
  plannedEnd: '2026-03-03',
};

export const rows: AccessRow[] = [
  [routes.list, members, ofProject],
  [routes.add, staffOnly, ({ params }) => ({ params, body })],
  [
    routes.edit,
    staffOnly,
    async ({ params, staff }) => ({
      params: await staff.call(routes.add, { params, body }),
      body: { pct: 50 },
    }),
  ],
];
