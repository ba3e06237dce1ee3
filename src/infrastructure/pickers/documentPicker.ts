import type { LocalFile } from '../files/localFiles';

export type DocumentType = 'pdf' | 'images';

export interface DocumentPicker {
  /** One file, untouched. `types` only narrows what is offered: the server judges the bytes. */
  pick(
    types: DocumentType[],
  ): Promise<
    { outcome: 'picked'; file: LocalFile } | { outcome: 'cancelled' | 'failed' }
  >;
}
