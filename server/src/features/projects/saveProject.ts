import { found, invalidField } from '@meokjul/domain/errors';
import type { projectRoutes } from '@meokjul/domain/projects';
import type { Body } from '@meokjul/domain/route';
import { eq } from 'drizzle-orm';
import type { Actor, Transaction } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { isActiveStaff } from '../accounts';
import { chatRooms } from '../chat/tables';
import { readProject } from './cards';
import { requirePeople, setCustomers, setStaff } from './members';
import { projects } from './tables';

export async function changeProject(
  tx: Transaction,
  actor: Actor,
  id: string,
  { customerIds, staffIds, ...fields }: Body<typeof projectRoutes.edit>,
) {
  const [row] = await tx.db
    .select()
    .from(projects)
    .where(eq(projects.id, id))
    .for('no key update');
  const before = found(row);
  const { startDate, endDate, managerId } = { ...before, ...fields };
  if (endDate < startDate) {
    throw invalidField('endDate', 'ends_before_start');
  }
  if (managerId && managerId !== before.managerId) {
    await requirePeople(tx.db, 'managerId', [managerId], isActiveStaff);
  }
  await tx.db
    .update(projects)
    .set({ ...fields, managerId })
    .where(eq(projects.id, id));
  if (customerIds) {
    await setCustomers(tx, id, customerIds);
  }
  if (staffIds) {
    await setStaff(tx, id, staffIds);
  }
  tx.emit({ type: 'project.changed', projectId: id, subject: 'project' });
  return readProject(tx, actor, id);
}

export async function openProject(
  tx: Transaction,
  actor: Actor,
  {
    customerIds,
    staffIds,
    managerId = null,
    ...fields
  }: Body<typeof projectRoutes.create>,
) {
  const { id } = sole(
    await tx.db
      .insert(projects)
      .values({ ...fields, createdAt: tx.clock.now().toISOString() })
      .returning(),
  );
  await tx.db
    .insert(chatRooms)
    .values({ projectId: id, externalChannelId: `project:${id}` });
  return changeProject(tx, actor, id, { customerIds, staffIds, managerId });
}
