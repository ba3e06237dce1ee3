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
  firm: ['firm'],
  firmForm: ['firm', 'form'],
  versionPolicy: ['version-policy'],
  keptDocuments: ['kept-documents'],
  inbox: (...part: string[]) => ['inbox', ...part],
  portfolio: (...part: string[]) => ['portfolio', ...part],
  requests: (...part: string[]) => ['requests', ...part],
  staff: ['staff'],
  /** Outside its project, since each load of it is recorded as a view. */
  idImage: (fileId: string) => ['id-image', fileId],
  viewedCopy: (fileId: string) => ['viewed-copy', fileId],
  alertsAllowed: ['alerts-allowed'],
  notifications: ['notifications'],
  room: (roomId: string) => ['chat', roomId],
  unreadMessages: ['chat', 'unread'],
  projectLists: ['projects'],
  projectList: (filter: object) => ['projects', filter],
  subject: within,
  project: (projectId: string) => within(projectId, 'project', 'card'),
  customers: (projectId: string) => within(projectId, 'project', 'customers'),
  stages: (projectId: string) => within(projectId, 'stages'),
  drawings: (projectId: string) => within(projectId, 'drawings'),
  contracts: (projectId: string, ...part: string[]) =>
    within(projectId, 'contracts', ...part),
  extraQuotes: (projectId: string, ...part: string[]) =>
    within(projectId, 'extra-quotes', ...part),
  /** The signed contract plus approved changes. It goes stale with the project's card. */
  agreedTotal: (projectId: string, withQuoteId = '') =>
    within(projectId, 'project', 'card', 'total', withQuoteId),
  logs: (projectId: string) => within(projectId, 'logs', 'list'),
  log: (projectId: string, logId: string) => within(projectId, 'logs', logId),
};
