import { logRoutes, type logFields } from '@meokjul/domain/workLogs';
import type { z } from 'zod';
import type { Courier, Outbox, Parcel } from '../../infrastructure';
import type { Api } from '../../infrastructure/http/api';

export type UnsentLog = z.output<typeof logFields>;

export interface UnsentPhotos {
  logId: string;
}

interface Means {
  api: Api;
  upload: Courier['upload'];
  onSent(parcel: Parcel): void;
}

/** Posts the logs, and the photos for posted logs, that wait in the outbox. Returns the way to stop. */
export function deliverLogs(outbox: Outbox, { api, upload, onSent }: Means) {
  const photos = { photoKind: 'site_photo', upload } as const;
  const stopLogs = outbox.deliver<UnsentLog>('log', {
    ...photos,
    async send(parcel, photoIds, signal) {
      const params = { id: parcel.projectId };
      const body = { ...parcel.body, photoIds, clientId: parcel.id };
      await api(logRoutes.post, { params, body }, { signal });
      onSent(parcel);
    },
  });
  const stopPhotos = outbox.deliver<UnsentPhotos>('log-photos', {
    ...photos,
    async send(parcel, photoIds, signal) {
      const params = { id: parcel.body.logId };
      const body = { photoIds, clientId: parcel.id };
      await api(logRoutes.addPhotos, { params, body }, { signal });
      onSent(parcel);
    },
  });
  return () => {
    stopLogs();
    stopPhotos();
  };
}
