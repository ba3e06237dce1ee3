import { quoteRoutes as routes } from '@meokjul/domain/extraQuotes';
import {
  members,
  ofProject,
  OK,
  staffOnly,
  type AccessRow,
} from '../../../../../test/support/access';
import { fillFirm } from '../../contracts/test/fixtures';
import { issueQuote, quoteBody, rejection } from './fixtures';

async function toIssue({ server, params }) {
  await fillFirm(server);
  return { params, body: quoteBody };
}

async function ofQuote(scene) {
  await toIssue(scene);
  return { params: await issueQuote(scene) };
}

export const rows: AccessRow[] = [
  [routes.list, members, ofProject],
  [routes.agreedTotal, members, ofProject],
  [routes.price, staffOnly, () => ({ body: quoteBody })],
  [routes.issue, staffOnly, toIssue],
  [routes.read, members, ofQuote],
  [
    routes.decide,
    [401, 404, OK, 403, 403],
    async scene => ({ ...(await ofQuote(scene)), body: rejection }),
  ],
  [routes.withdraw, staffOnly, ofQuote],
];
