import type { Route } from '@meokjul/domain/route';
import type { Person } from '../../dev/server/people';
import type { TestServer } from './server';

/** A new project, and the `caller` for whom the request must be valid. For a signed-out request, that is the stranger. */
type Scene = Awaited<ReturnType<TestServer['site']>> & {
  server: TestServer;
  admin: Person;
  stranger: Person;
  caller: Person;
};

/** `OK` is the route's own success status. */
export const OK = 'ok';

type Statuses = [
  nobody: unknown,
  stranger: unknown,
  customer: unknown,
  staff: unknown,
  admin: unknown,
];

/** A row of the access table: a route, what each of five callers gets, and how to make a good request. */
export type AccessRow = [Route, Statuses, ((scene: Scene) => unknown)?];

export const anybody: Statuses = [OK, OK, OK, OK, OK];
export const signedIn: Statuses = [401, OK, OK, OK, OK];
export const members: Statuses = [401, 404, OK, OK, OK];
export const staffOnly: Statuses = [401, 403, 403, OK, OK];
export const adminOnly: Statuses = [401, 403, 403, 403, OK];

/** The request of a route whose only argument is the project. */
export const ofProject = ({ params }: Scene) => ({ params });
