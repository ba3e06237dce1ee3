import { logRoutes as routes } from '@meokjul/domain/workLogs';
import {
  members,
  ofProject,
  staffOnly,
  type AccessRow,
} from '../../../../../test/support/access';
import { logBody, postLog, sitePhoto } from './fixtures';

const ofLog = async scene => ({ params: await postLog(scene) });

export const rows: AccessRow[] = [
  [routes.list, members, scene => postLog(scene).then(() => ofProject(scene))],
  [routes.post, staffOnly, ({ params }) => ({ params, body: logBody })],
  [routes.read, members, ofLog],
  [
    routes.edit,
    staffOnly,
    async scene => ({ ...(await ofLog(scene)), body: { workerCount: 4 } }),
  ],
  [
    routes.addPhotos,
    staffOnly,
    async scene => ({
      ...(await ofLog(scene)),
      body: {
        photoIds: [
          await sitePhoto({
            ...scene,
            staff: scene.caller.role === 'admin' ? scene.caller : scene.staff,
          }),
        ],
      },
    }),
  ],
  [routes.remove, staffOnly, ofLog],
];
