import type { LocalFiles } from '../files/localFiles';
import type { Storage } from './storage';

/** The phone's persistent stores: one for small texts, and one for files. */
export interface Disk {
  storage: Storage;
  localFiles: LocalFiles;
}
