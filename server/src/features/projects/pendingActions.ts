import type { PendingAction } from '@meokjul/domain/projects';
import { sql } from 'drizzle-orm';

/** What awaits the viewer in the row's project. Only contracts and extra quotes can, and it holds neither. */
export const pendingActions = sql<PendingAction[]>`'[]'::json`;
