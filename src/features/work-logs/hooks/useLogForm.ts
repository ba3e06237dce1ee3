import { seoulDay } from '@meokjul/domain/seoul';
import {
  logFields,
  logRoutes,
  MAX_LOG_PHOTOS,
  typedWorkerCount,
  type WorkLog,
} from '@meokjul/domain/workLogs';
import { useState } from 'react';
import type { z } from 'zod';
import { changedFields, useSubmitForm } from '../../../components';
import {
  useChanged,
  useOutbox,
  useService,
  type Parcel,
} from '../../../infrastructure';
import type { ScreenParams } from '../../../routes';
import { usePhotoUploads } from '../../media';
import type { UnsentLog } from '../delivery';
import { useLogDraft } from './useLogDraft';

const schema = logFields.extend({ workerCount: typedWorkerCount });

/** A new log goes to the outbox, as does a refused one once it is put right. A posted one is edited on the server. */
export function useLogForm({
  projectId,
  log,
  unsentId,
}: ScreenParams['LogForm']) {
  const api = useService('api');
  const changed = useChanged();
  const outbox = useOutbox();
  // A refused log, or just the photos that were meant for a log that is now gone or full.
  const [unsent] = useState(
    () =>
      outbox.store.getState().find(({ id }) => id === unsentId) as
        Parcel<Partial<UnsentLog>> | undefined,
  );
  const isNew = !log && !unsentId;
  const [restoredDraft] = useState(() =>
    isNew ? outbox.drafts.get<z.input<typeof schema>>(projectId) : undefined,
  );
  const uploads = usePhotoUploads({
    kind: 'site_photo',
    projectId,
    max: MAX_LOG_PHOTOS,
    initialIds: log?.photoIds,
    initialPhotos: (unsent ?? restoredDraft)?.photos,
    canWait: !log,
  });

  async function edit(posted: WorkLog, values: UnsentLog) {
    await api(logRoutes.edit, {
      params: { id: posted.id },
      body: {
        ...changedFields(posted, values),
        photoIds: await uploads.finish(),
        seenPhotoIds: posted.photoIds,
      },
    });
    changed({ type: 'project.changed', projectId, subject: 'logs' });
  }

  async function queue(body: UnsentLog, clientId: string): Promise<void> {
    await outbox.add({
      id: clientId,
      kind: 'log',
      lane: projectId,
      projectId,
      excerpt: body.summary,
      body,
      photos: uploads.handOver(),
    });
    deleteDraft();
    if (unsent) {
      await outbox.remove(unsent.id);
    }
  }

  const before = log ?? unsent?.body;
  const form = useSubmitForm({
    schema,
    initial: restoredDraft?.body ?? {
      date: before?.date ?? seoulDay(Date.now()),
      summary: before?.summary ?? '',
      weather: before?.weather ?? null,
      workerCount: String(before?.workerCount ?? ''),
    },
    send: (values, clientId) =>
      log ? edit(log, values) : queue(values, clientId),
  });
  const isRestored = Boolean(restoredDraft);
  const unsaved = isRestored || uploads.changed;
  const deleteDraft = useLogDraft({
    projectId,
    parcelId: form.clientId,
    enabled: isNew,
    hasInput: unsaved || form.fields.formState.isDirty,
    fields: form.fields,
    uploads,
  });
  return { form, uploads, unsaved, isRestored, deleteDraft };
}
