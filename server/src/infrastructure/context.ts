import type { Role } from '@meokjul/domain/accounts';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './database/connect';
import type { ServerEvent } from './events/event';
import type { FileStore } from './fileStore';
import type { IdVerifier } from './id-verifier/idVerifier';
import type { Keys } from './keys';
import type { Mailer } from './messages/mail';
import type { SmsSender } from './messages/sms';
import type { Settings } from './settings';
import type { Threads } from './threads/threads';

/** What an entry point chooses and hands to the server. */
export interface Adapters {
  clock: Clock;
  files: FileStore;
  idVerifier: IdVerifier;
  log: Logger;
  mailer: Mailer;
  /** Null where the firm has set up no SMS. */
  sms: SmsSender | null;
  threads: Threads;
}

/** What every use case works with. */
export interface Context extends Adapters {
  settings: Settings;
  db: Database;
  pool: Pool;
  keys: Keys;
}

/** A context inside a transaction. Its events go out if, and when, it commits. */
export interface Transaction extends Context {
  emit(event: ServerEvent): void;
}

/** The signed-in person behind a request or a socket. */
export interface Actor {
  id: string;
  role: Role;
  sessionId: string;
  /** When their access token runs out, in epoch milliseconds. */
  expiresAt: number;
}

/** Turns an access token into its actor, or refuses with `signed_out`. */
export type Identify = (context: Context, token: string) => Promise<Actor>;
