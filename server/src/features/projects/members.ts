import { invalidField } from '@meokjul/domain/errors';
import { without } from '@meokjul/domain/lists';
import {
  and,
  eq,
  inArray,
  notInArray,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connect';
import { isActiveCustomer, isActiveStaff } from '../accounts';
import { users } from '../accounts/tables';
import { notifications } from '../notifications/tables';
import { projectCustomers, projectStaff } from './tables';

type Membership = typeof projectCustomers;

async function userIds(db: Database, where: SQL | undefined) {
  const rows = await db.select({ id: users.id }).from(users).where(where);
  return rows.map(row => row.id);
}

const belongsTo = (db: Database, table: Membership, projectId: string) =>
  inArray(
    users.id,
    db
      .select({ id: table.userId })
      .from(table)
      .where(eq(table.projectId, projectId)),
  );

export const customersOf = (db: Database, projectId: string) =>
  userIds(db, belongsTo(db, projectCustomers, projectId));

/** A table of the `id` of a project's assigned staff. With none active, or no project, of all staff. */
export const staffToTellIn = (projectId: SQLWrapper | string | null) => sql`(
  with assigned as (
    select users.id from project_staff member join users on users.id = member.user_id
    where member.project_id = ${projectId} and ${isActiveStaff})
  select id from assigned
  union all
  select id from users where ${isActiveStaff} and not exists (select from assigned))`;

export const staffToTell = (db: Database, projectId?: string) =>
  userIds(db, sql`${users.id} in ${staffToTellIn(projectId ?? null)}`);

/** Refuses `field` unless each id is a user of the given sort. */
export async function requirePeople(
  db: Database,
  field: string,
  ids: string[],
  sort: SQL | undefined,
) {
  if (
    (await db.$count(users, and(inArray(users.id, ids), sort))) < ids.length
  ) {
    throw invalidField(field, 'person_unknown');
  }
}

async function join(
  db: Database,
  table: Membership,
  projectId: string,
  ids: string[],
) {
  if (ids.length > 0) {
    await db
      .insert(table)
      .values(ids.map(userId => ({ projectId, userId })))
      .onConflictDoNothing();
  }
}

export async function addCustomers(
  tx: Transaction,
  projectId: string,
  ids: string[],
) {
  await requirePeople(tx.db, 'customerIds', ids, isActiveCustomer);
  await join(tx.db, projectCustomers, projectId, ids);
}

/** Their notifications go too, since those quote the project. */
export async function removeCustomers(
  tx: Transaction,
  projectId: string,
  ids: string[],
) {
  const removed = await tx.db
    .delete(projectCustomers)
    .where(
      and(
        eq(projectCustomers.projectId, projectId),
        inArray(projectCustomers.userId, ids),
      ),
    )
    .returning();
  for (const { userId } of removed) {
    await tx.db
      .delete(notifications)
      .where(
        and(
          eq(notifications.projectId, projectId),
          eq(notifications.userId, userId),
        ),
      );
    // Their app reconnects and reloads, which drops the project with no frame about it.
    tx.emit({ type: 'access.changed', userId });
  }
}

export async function setCustomers(
  tx: Transaction,
  projectId: string,
  ids: string[],
) {
  const present = await customersOf(tx.db, projectId);
  await removeCustomers(tx, projectId, without(present, ids));
  await addCustomers(tx, projectId, without(ids, present));
}

export async function setStaff(
  { db }: Transaction,
  projectId: string,
  ids: string[],
) {
  await requirePeople(db, 'staffIds', ids, isActiveStaff);
  await db
    .delete(projectStaff)
    .where(
      and(
        eq(projectStaff.projectId, projectId),
        notInArray(projectStaff.userId, ids),
      ),
    );
  await join(db, projectStaff, projectId, ids);
}
