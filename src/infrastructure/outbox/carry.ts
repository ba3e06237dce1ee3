import { Refusal } from '@meokjul/domain/errors';
import { nanoid } from 'nanoid/non-secure';
import type { Courier, Parcel, ParcelPhoto } from './parcel';

interface Watch {
  signal: AbortSignal;
  onProgress(pct: number): void;
  /** Called after each upload, so that a later attempt need not repeat it. */
  onPhotos(photos: ParcelPhoto[]): void;
}

/** The server names each file that it no longer has by its place, as in `photoIds.2`. */
const sweptPlaces = (error: unknown) =>
  Object.entries((error instanceof Refusal && error.fields) || {})
    .filter(([path, code]) => code === 'file_unavailable' && path.includes('.'))
    .map(([path]) => Number(path.split('.').pop()));

/** One attempt at a parcel: the photos that the server lacks, one by one, and then the parcel itself. */
export async function carry(
  parcel: Parcel,
  courier: Courier,
  { signal, onProgress, onPhotos }: Watch,
) {
  const { projectId } = parcel;
  const photos = [...parcel.photos];

  function goOn() {
    if (signal.aborted) {
      throw new Error('The delivery was called off');
    }
  }

  async function uploadAndSend() {
    for (const [index, photo] of photos.entries()) {
      if (!photo.id) {
        goOn();
        const report = (pct: number) =>
          onProgress((index * 100 + pct) / photos.length);
        report(0);
        const { id } = await courier.upload(
          photo.file,
          { kind: courier.photoKind, projectId, clientId: photo.key },
          { signal, onProgress: report },
        );
        photos[index] = { ...photo, id };
        onPhotos([...photos]);
      }
    }
    goOn();
    onProgress(100);
    await courier.send(
      { ...parcel, photos },
      photos.map(photo => photo.id!),
      signal,
    );
  }

  try {
    await uploadAndSend();
  } catch (error) {
    const swept = sweptPlaces(error);
    if (swept.length === 0) {
      throw error;
    }
    // Under its old clientId, an upload would be answered with the swept file again.
    swept.forEach(place => {
      photos[place] = { key: nanoid(), file: photos[place]!.file };
    });
    onPhotos([...photos]);
    await uploadAndSend();
  }
}
