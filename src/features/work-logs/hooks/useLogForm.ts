import { seoulDay } from '@meokjul/domain/seoul';
import {
  logFields,
  logRoutes,
  MAX_LOG_PHOTOS,
  typedWorkerCount,
  type WorkLog,
} from '@meokjul/domain/workLogs';
import { changedFields, useSubmitForm } from '../../../components';
import { useChanged, useService } from '../../../infrastructure';
import { usePhotoUploads } from '../../media';

const schema = logFields.extend({ workerCount: typedWorkerCount });

export function useLogForm(projectId: string, log?: WorkLog) {
  const api = useService('api');
  const changed = useChanged();
  const uploads = usePhotoUploads({
    kind: 'site_photo',
    projectId,
    max: MAX_LOG_PHOTOS,
    initialIds: log?.photoIds,
  });
  const form = useSubmitForm({
    schema,
    initial: log
      ? {
          date: log.date,
          summary: log.summary,
          weather: log.weather,
          workerCount: String(log.workerCount),
        }
      : {
          date: seoulDay(Date.now()),
          summary: '',
          weather: null,
          workerCount: '',
        },
    async send(values, clientId) {
      const photoIds = await uploads.finish();
      await (log
        ? api(logRoutes.edit, {
            params: { id: log.id },
            body: {
              ...changedFields(log, values),
              photoIds,
              seenPhotoIds: log.photoIds,
            },
          })
        : api(logRoutes.post, {
            params: { id: projectId },
            body: { ...values, photoIds, clientId },
          }));
      changed({ type: 'project.changed', projectId, subject: 'logs' });
    },
  });
  return { form, uploads };
}
