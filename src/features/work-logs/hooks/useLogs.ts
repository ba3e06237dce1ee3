import { logRoutes } from '@meokjul/domain/workLogs';
import { cacheKeys, usePagedQuery } from '../../../infrastructure';

export const useLogs = (projectId: string) =>
  usePagedQuery(cacheKeys.logs(projectId), logRoutes.list, {
    params: { id: projectId },
  });
