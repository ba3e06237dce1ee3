import type { LocalFile } from '../files/localFiles';

export type PhotoSource = 'camera' | 'gallery';

export type PickOutcome =
  | { outcome: 'picked'; files: LocalFile[] }
  | { outcome: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  /** At most `limit` photos, each shrunk to the long edge that the server keeps. */
  pick(source: PhotoSource, limit: number): Promise<PickOutcome>;
}
