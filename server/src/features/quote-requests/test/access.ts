import { requestRoutes as routes } from '@meokjul/domain/quoteRequests';
import {
  members,
  signedIn,
  staffOnly,
  type AccessRow,
} from '../../../../../test/support/access';
import { projectBody, requestBody, sendRequest } from './fixtures';

const ofRequest =
  (body?: object) =>
  async ({ customer }) => ({ params: await sendRequest(customer), body });

export const rows: AccessRow[] = [
  [routes.list, signedIn],
  [routes.send, signedIn, () => ({ body: requestBody })],
  [routes.read, members, ofRequest()],
  [routes.answer, staffOnly, ofRequest({ status: 'reviewing' })],
  [routes.openProject, staffOnly, ofRequest(projectBody)],
];
