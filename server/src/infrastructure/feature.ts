import type { Context } from './context';
import type { Router } from './http/router';
import type { Job } from './jobs';
import type { SocketHub } from './sockets/hub';

/** What a slice adds to the server. */
export interface Feature {
  /** Stops the server's start if a setting names something that the slice cannot use. */
  checkSettings?(context: Context): Promise<unknown>;
  routes?(router: Router): void;
  jobs?: Job<never>[];
  /** Connects the slice to open sockets and to committed events. */
  live?(hub: SocketHub, context: Context): void;
}
