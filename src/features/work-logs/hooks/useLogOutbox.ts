import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import {
  useChanged,
  useOnline,
  useOutbox,
  useService,
  type Parcel,
} from '../../../infrastructure';
import { uploader } from '../../media';
import { deliverLogs } from '../delivery';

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
  const announce = useEffectEvent(({ kind, projectId }: Parcel) => {
    changed({ type: 'project.changed', projectId, subject: 'logs' });
    showToast(t(kind === 'log' ? 'logs.posted' : 'logs.photosAdded'));
  });
  useEffect(
    () =>
      deliverLogs(outbox, { api, upload, onSent: parcel => announce(parcel) }),
    [api, outbox, upload],
  );
}
