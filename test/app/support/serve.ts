import { once } from 'node:events';
import { createServer } from 'node:http';
import {
  fillFirm,
  issue,
} from '../../../server/src/features/contracts/test/fixtures';
import {
  planPdf,
  uploadPlan,
} from '../../../server/src/features/drawings/test/fixtures';
import { issueQuote } from '../../../server/src/features/extra-quotes/test/fixtures';
import {
  postLog,
  sitePhoto,
} from '../../../server/src/features/work-logs/test/fixtures';
import { photo } from '../../support/photos';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
await fillFirm(server);

const additions = {
  contract: issue,
  quote: issueQuote,
  drawing: async site => uploadPlan(site, await planPdf(), '1층 평면도.pdf'),
  log: async site => postLog(site, { photoIds: [await sitePhoto(site)] }),
  prospect: () => server.person(),
  admin: () => server.person('admin'),
};

// Each request makes a project of its own for one test, with the addition that its path names.
const sites = createServer(async ({ url }, reply) => {
  const site = await server.site();
  const added = await additions[url.slice(1)]?.(site);
  reply.end(JSON.stringify({ ...site, added }));
}).listen(0, '127.0.0.1');
await once(sites, 'listening');

process.send({
  TEST_SERVER_URL: server.url,
  TEST_SITES_URL: `http://127.0.0.1:${sites.address().port}`,
  TEST_PHOTO: photo.toString('base64'),
});
await once(process, 'disconnect');
await server.stop();
process.exit();
