import type { ProjectSubject } from '@meokjul/domain/socket';

const within = (
  projectId: string,
  subject: ProjectSubject,
  ...rest: string[]
) => ['project', projectId, subject, ...rest];

/** Every key of the query cache. What belongs to a project is nested under it, by subject. */
export const cacheKeys = {
  signInMethods: ['sign-in-methods'],
  legal: (page: string, language: string) => ['firm', 'legal', page, language],
  staff: ['staff'],
  notifications: ['notifications'],
  projectLists: ['projects'],
  projectList: (filter: object) => ['projects', filter],
  subject: within,
  project: (projectId: string) => within(projectId, 'project', 'card'),
  customers: (projectId: string) => within(projectId, 'project', 'customers'),
  logs: (projectId: string) => within(projectId, 'logs', 'list'),
  log: (projectId: string, logId: string) => within(projectId, 'logs', logId),
};
