import { getTableColumns, sql } from 'drizzle-orm';
import { notifications } from './tables';

const {
  ordinal: _ordinal,
  remindAt: _remindAt,
  ...stored
} = getTableColumns(notifications);

/** A notification as the API shows it. */
export const notificationColumns = {
  ...stored,
  projectName: sql<
    string | null
  >`(select name from projects where projects.id = notifications.project_id)`,
};
