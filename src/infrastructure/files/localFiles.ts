/** A file on this device, as a picker gave it. */
export interface LocalFile {
  uri: string;
  name: string;
  /** Only a hint: the server decides the type from the bytes. */
  type: string;
  sizeBytes: number;
}

export interface LocalFiles {
  /** What FormData takes as this file. */
  formPart(file: LocalFile): Promise<unknown>;
  /** Deletes every picked, downloaded or displayed file that the app has cached. */
  wipeCache(): Promise<void>;
}
