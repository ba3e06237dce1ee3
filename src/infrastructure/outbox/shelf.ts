import { Refusal, type ErrorBody } from '@meokjul/domain/errors';
import type { Disk } from '../storage/disk';
import { removeAll, sectionOf } from '../storage/section';
import type { Parcel } from './parcel';

type Saved = Omit<Parcel, 'refusal'> & { refusal?: ErrorBody };

/** One user's parcels on the phone's disk: a record for each, and a copy of each photo. */
export function shelfOf(userId: string, { storage, localFiles }: Disk) {
  const records = sectionOf(storage, `outbox/${userId}/`);
  const allFiles = `${userId}.`;
  const filesOf = (id: string) => `${allFiles}${id}.`;
  const fileName = (id: string, index: number) => `${filesOf(id)}${index}.jpg`;

  const keptPhotos = ({ id, photos }: Pick<Parcel, 'id' | 'photos'>) =>
    Promise.all(
      photos.map(async (photo, index) => ({
        ...photo,
        file: {
          ...photo.file,
          uri: await localFiles.keptUri(fileName(id, index)),
        },
      })),
    );

  async function read(id: string): Promise<Parcel> {
    const { refusal, ...saved }: Saved = JSON.parse((await records.get(id))!);
    return {
      ...saved,
      photos: await keptPhotos(saved),
      refusal: refusal && new Refusal(refusal.code, refusal.fields),
    };
  }

  return {
    async load() {
      const ids = await records.keys();
      if (ids.length === 0) {
        // Copies that were left behind when the app was ended between two writes.
        await localFiles.drop(allFiles).catch(() => {});
      }
      // One unreadable record must not hold back the others.
      return (await Promise.allSettled(ids.map(read)))
        .flatMap(result => (result.status === 'fulfilled' ? result.value : []))
        .sort((one, other) => one.place - other.place);
    },

    /** Copies the parcel's photos, and gives them as they are then to be reached. */
    async keepPhotos(parcel: Parcel) {
      for (const [index, { file }] of parcel.photos.entries()) {
        await localFiles.keep(fileName(parcel.id, index), file);
      }
      return keptPhotos(parcel);
    },

    save: ({ pct, stalled, refusal, ...parcel }: Parcel) =>
      records.set(
        parcel.id,
        JSON.stringify({ ...parcel, refusal: refusal?.body }),
      ),

    async remove({ id, photos }: Parcel) {
      await records.remove(id);
      if (photos.length > 0) {
        await localFiles.drop(filesOf(id));
      }
    },

    async wipe() {
      await removeAll(records);
      await localFiles.drop(allFiles);
    },
  };
}
