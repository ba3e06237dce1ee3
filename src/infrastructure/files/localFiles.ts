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
  /** Copies a file to where it outlives a restart and the system's clearing of caches. */
  keep(name: string, file: LocalFile): Promise<void>;
  /** Where a kept file is now. Never store it: iOS moves an app's folders when it is updated. */
  keptUri(name: string): Promise<string>;
  /** Deletes the kept files whose names start so. */
  drop(prefix: string): Promise<void>;
  /** Deletes a picked photo, and every copy that the picker made on the way. */
  forgetPicked(file: LocalFile): Promise<void>;
  /** Deletes every picked, downloaded or displayed file that the app has cached. */
  wipeCache(): Promise<void>;
}
