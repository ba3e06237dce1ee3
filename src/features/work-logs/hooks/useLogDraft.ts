import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useOutbox } from '../../../infrastructure';
import type { PhotoUploads } from '../../media';

interface Options<Typed extends FieldValues> {
  projectId: string;
  /** The id under which the form will add the log to the outbox. */
  parcelId: string;
  /** False for a form that edits a posted or a refused log, which must not change the project's draft. */
  enabled: boolean;
  /** Whether the form holds user input. */
  hasInput: boolean;
  fields: Pick<UseFormReturn<Typed>, 'getValues' | 'subscribe'>;
  uploads: PhotoUploads;
}

/** Saves the form as the project's draft on every change. Returns a function that deletes the draft and stops saving. */
export function useLogDraft<Typed extends FieldValues>({
  projectId,
  parcelId,
  enabled,
  hasInput,
  fields: { getValues, subscribe },
  uploads,
}: Options<Typed>) {
  const { drafts } = useOutbox();
  const isAutosaveOn = useRef(enabled);

  const saveDraft = useEffectEvent(() => {
    if (!isAutosaveOn.current) {
      return;
    }
    if (hasInput) {
      const photos = uploads.getLocalPhotos();
      drafts.save(projectId, { body: getValues(), photos, parcelId });
    } else {
      drafts.remove(projectId);
    }
  });

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: () => saveDraft() }),
    [subscribe],
  );

  // Changes when a photo is added, removed or uploaded, and not with upload progress.
  const photoIds = uploads.photos.map(({ id, key }) => id ?? key).join();
  useEffect(() => {
    saveDraft();
  }, [hasInput, photoIds]);

  return function deleteDraft() {
    if (isAutosaveOn.current) {
      isAutosaveOn.current = false;
      drafts.remove(projectId);
    }
  };
}
