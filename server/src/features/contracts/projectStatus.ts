import { projectStatuses, type Project } from '@meokjul/domain/projects';
import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/context';
import { projects } from '../projects/tables';

/** Moves a project on to a status, and never back from a later one. */
export const advanceProject = (
  { db }: Transaction,
  projectId: string,
  status: Project['status'],
) =>
  db
    .update(projects)
    .set({ status })
    .where(
      and(
        eq(projects.id, projectId),
        inArray(
          projects.status,
          projectStatuses.slice(0, projectStatuses.indexOf(status)),
        ),
      ),
    );
