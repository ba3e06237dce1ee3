/** One secret, kept in the platform's keychain or keystore. */
export interface SecureStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
