import { drawingRoutes as routes } from '@meokjul/domain/drawings';
import { photo } from '../../../../../test/support';
import {
  members,
  ofProject,
  staffOnly,
  type AccessRow,
} from '../../../../../test/support/access';

export const rows: AccessRow[] = [
  [routes.list, members, ofProject],
  [
    routes.remove,
    staffOnly,
    async ({ staff, project }) => ({
      params: await staff.upload(photo, {
        kind: 'rendering',
        projectId: project.id,
      }),
    }),
  ],
];
