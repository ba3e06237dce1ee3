import { mediaRoutes as routes } from '@meokjul/domain/media';
import { photo, uploadForm } from '../../../../../test/support';
import { members, type AccessRow } from '../../../../../test/support/access';
import { postLog, sitePhoto } from '../../work-logs/test/fixtures';

export const rows: AccessRow[] = [
  [
    routes.upload,
    members,
    ({ project }) => ({
      body: uploadForm(photo, { kind: 'chat_image', projectId: project.id }),
    }),
  ],
  [
    routes.fetch,
    members,
    async scene => {
      const id = await sitePhoto(scene);
      await postLog(scene, { photoIds: [id] });
      return { params: { id } };
    },
  ],
];
