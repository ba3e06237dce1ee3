export interface Network {
  /** Reports each change of whether the server can be reached, and returns the way to stop. */
  watch(listener: (online: boolean) => void): () => void;
}
