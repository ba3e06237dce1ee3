interface Transfer {
  url: string;
  authorization: string;
  /** ASCII, and the same whenever the bytes are. */
  cacheName: string;
  signal: AbortSignal;
  onProgress(pct: number): void;
}

/** A cached file, with a name that any file system takes. */
export interface CachedFile {
  uri: string;
  name: string;
  mime: string;
}

export interface Downloads {
  /** Brings a file into the app's cache, unless it is there. It keeps all of the file or none, and rejects if the link breaks. */
  fetch(
    transfer: Transfer,
  ): Promise<
    { outcome: 'cached'; uri: string } | { outcome: 'refused'; status: number }
  >;
  /** Copies it to where the user keeps files, never over another. That copy outlives signing out. */
  save(file: CachedFile): Promise<'saved' | 'denied' | 'failed'>;
  /** Opens the system's share sheet. */
  share(file: CachedFile): Promise<void>;
}
