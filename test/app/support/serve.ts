import { once } from 'node:events';
import { fillSampleFirm } from '../../../dev/sample';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
await fillSampleFirm(server, server.clock);
process.send(server.url);
await once(process, 'disconnect');
await server.stop();
process.exit();
