import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer as createSocketServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import { releaseAdapters } from '../server/src/adapters';
import {
  readSettings,
  serverSettings,
} from '../server/src/infrastructure/settings';
import { createThreads } from '../server/src/infrastructure/threads/threads';
import { startServer } from '../server/src/server';
import { verifierOfTestCards } from './id-cards/verifier';
import { fillSampleFirm } from './sample';
import { logins } from './sample/cast';
import { CARDS_PATH, cardTray } from './server/cardTray';
import { movableClock } from './server/clock';
import {
  createDatabase,
  dropDatabase,
  onPostgres,
  urlOfDatabase,
} from './server/databases';
import { desk, DESK_PATH } from './server/desk';
import { PASSWORD } from './server/people';
import { startMessageSink } from './server/messageSink';
import { browserBuild, proxyTo } from './vite';

const {
  PORT = '3000',
  PREVIEW_PORT = '5173',
  DEV_DATABASE = 'meokjul_dev',
} = process.env;
const dataFolder = fileURLToPath(
  new URL(`../.dev-data/${DEV_DATABASE}`, import.meta.url),
);
// Written last, so that it also says that the sample firm is whole.
const secretFile = `${dataFolder}/secret`;

function stopWith(advice: string): never {
  console.error(advice);
  process.exit(1);
}

for (const [name, port] of Object.entries({ PORT, PREVIEW_PORT })) {
  const probe = createSocketServer().listen(Number(port), '127.0.0.1');
  await once(probe, 'listening').catch(() =>
    stopWith(
      `Port ${port} is in use: stop what is using it, or set ${name} to another.`,
    ),
  );
  await once(probe.close(), 'close');
}

const noPostgres = error =>
  stopWith(
    `PostgreSQL is not available (${error.message || error.code}): start it, or set DATABASE_URL to a user that may create databases.`,
  );
const { rowCount } = await onPostgres(
  'select from pg_database where datname = $1',
  [DEV_DATABASE],
).catch(noPostgres);
const keptSecret =
  rowCount &&
  !process.argv.includes('--reset') &&
  (await readFile(secretFile, 'utf8').catch(() => null));
if (!keptSecret) {
  await dropDatabase(DEV_DATABASE)
    .then(() => createDatabase(DEV_DATABASE))
    .catch(noPostgres);
  await rm(dataFolder, { recursive: true, force: true });
  await mkdir(dataFolder, { recursive: true });
}

const messageSink = await startMessageSink();
const settings = readSettings(serverSettings, {
  ...messageSink.settings,
  PORT,
  DATABASE_URL: urlOfDatabase(DEV_DATABASE),
  APP_SECRET: keptSecret || randomBytes(32).toString('hex'),
  MEDIA_DIR: `${dataFolder}/media`,
  LOG_LEVEL: 'warn',
});
const adapters = await releaseAdapters(settings);
const server = await startServer(settings, {
  ...adapters,
  idVerifier: verifierOfTestCards(adapters.log),
});

const build = browserBuild('development');
const preview = await createServer({
  ...build,
  plugins: [
    ...build.plugins,
    {
      name: 'desk',
      configureServer({ middlewares }) {
        middlewares.use(DESK_PATH, desk(messageSink.sentMessages));
        middlewares.use(CARDS_PATH, cardTray());
      },
    },
  ],
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: proxyTo(server.url),
    forwardConsole: false,
    warmup: { clientFiles: ['./main.tsx'] },
  },
});
await preview.listen();

const address = `http://127.0.0.1:${PREVIEW_PORT}`;
const welcome = `
  App           ${address}  (each tab is its own phone)
  Mail and SMS  ${address}${DESK_PATH}  (also test ID cards)
  API           ${server.url}

  Test logins, all with the password ${PASSWORD}
${logins.map(([email, who]) => `    ${email.padEnd(28)}${who}`).join('\n')}

  Ctrl-C stops everything.`;

if (keptSecret) {
  console.log(welcome);
} else {
  console.log('Making the sample firm…');
  // Its past is played on a second server, so that the app's own keeps real time and can be used meanwhile.
  const clock = movableClock();
  const past = await startServer(
    { ...settings, PORT: 0 },
    { ...adapters, clock, threads: createThreads() },
  );
  await fillSampleFirm(past, clock, () =>
    console.log(`${welcome}\n\nAdding its drawings, contracts and chat…`),
  );
  await past.stop();
  await writeFile(secretFile, settings.APP_SECRET);
  console.log('The sample firm is complete.');
}

await new Promise(resolve =>
  process.on('SIGINT', resolve).on('SIGTERM', resolve),
);
await Promise.all([preview.close(), server.stop()]);
process.exit(0);
