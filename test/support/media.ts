import { mediaRoutes } from '@meokjul/domain/media';
import type { Person } from '../../dev/server/people';

/** The reply to a download of file `id`, whatever its status. */
export const requestFile = (person: Person, id: string, size?: string) =>
  person.request(mediaRoutes.fetch, { params: { id }, query: { size } });

export const getFileStatus = async (person: Person, id: string) =>
  (await requestFile(person, id)).status;

/** The bytes of file `id`. Throws unless the server answers 200. */
export const downloadFile = (person: Person, id: string, size?: string) =>
  person.call(mediaRoutes.fetch, { params: { id }, query: { size } });
