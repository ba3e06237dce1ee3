import { logRoutes, type logFields } from '@meokjul/domain/workLogs';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { showToast } from '../../../components';
import {
  useChanged,
  useOnline,
  useOutbox,
  useService,
} from '../../../infrastructure';
import { uploader } from '../../media';

export type UnsentLog = z.output<typeof logFields>;

export interface UnsentPhotos {
  logId: string;
}

/** What a form says once its work is in the outbox. Online, the word comes when it has been posted. */
export function useQueuedMessage() {
  const { t } = useTranslation();
  return useOnline() ? undefined : t('offline.queued');
}

/** Posts the logs and photos that wait in the outbox, for as long as their author is signed in. */
export function useLogDelivery() {
  const { t } = useTranslation();
  const api = useService('api');
  const upload = useService(uploader);
  const outbox = useOutbox();
  const changed = useChanged();
  const announce = useEffectEvent(
    (projectId: string, news: 'posted' | 'photosAdded') => {
      changed({ type: 'project.changed', projectId, subject: 'logs' });
      showToast(t(`logs.${news}`));
    },
  );
  useEffect(() => {
    const photos = { photoKind: 'site_photo', upload } as const;
    const stopLogs = outbox.deliver<UnsentLog>('log', {
      ...photos,
      async send({ id: clientId, projectId, body }, photoIds, signal) {
        await api(
          logRoutes.post,
          { params: { id: projectId }, body: { ...body, photoIds, clientId } },
          { signal },
        );
        announce(projectId, 'posted');
      },
    });
    const stopPhotos = outbox.deliver<UnsentPhotos>('log-photos', {
      ...photos,
      async send({ id: clientId, projectId, body }, photoIds, signal) {
        await api(
          logRoutes.addPhotos,
          { params: { id: body.logId }, body: { photoIds, clientId } },
          { signal },
        );
        announce(projectId, 'photosAdded');
      },
    });
    return () => {
      stopLogs();
      stopPhotos();
    };
  }, [api, outbox, upload]);
}
