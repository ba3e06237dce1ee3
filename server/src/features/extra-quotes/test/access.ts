import { quoteRoutes as routes } from '@meokjul/domain/extraQuotes';
import { firmRoutes } from '@meokjul/domain/firm';
import { sampleFirm } from '../../../../../dev/sample/cast';
import {
  members,
  ofProject,
  OK,
  staffOnly,
  type AccessRow,
} from '../../../../../test/support/access';
import { issueQuote, quoteBody, rejection } from './fixtures';

async function toIssue({ admin, params }) {
  await admin.call(firmRoutes.save, { body: sampleFirm });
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
