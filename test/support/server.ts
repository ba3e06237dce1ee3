import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Role } from '@meokjul/domain/accounts';
import { projectRoutes } from '@meokjul/domain/projects';
import { sql } from 'drizzle-orm';
import { movableClock } from '../../dev/server/clock';
import { createClient } from '../../dev/server/client';
import {
  createDatabase,
  dropDatabase,
  urlOfDatabase,
} from '../../dev/server/databases';
import { addPerson, type NewPerson } from '../../dev/server/people';
import { startMessageSink } from '../../dev/server/messageSink';
import { releaseAdapters } from '../../server/src/adapters';
import type { Command } from '../../server/src/infrastructure/command';
import { transact } from '../../server/src/infrastructure/database/transact';
import {
  readSettings,
  serverSettings,
} from '../../server/src/infrastructure/settings';
import { createThreads } from '../../server/src/infrastructure/threads/threads';
import { startServer } from '../../server/src/server';
import { scriptedVerifier } from './scriptedVerifier';
import { waitUntil } from './waitUntil';

const unique = () => randomBytes(6).toString('hex');

export const newEmail = () => `${unique()}@example.com`;
export const newPhone = () =>
  `+8210${String(randomBytes(4).readUInt32BE() % 1e8).padStart(8, '0')}`;

/** The sorted paths of all files under `directory`. A subdirectory that the server deletes meanwhile counts as empty. */
async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { withFileTypes: true }).catch(
    error => (error.code === 'ENOENT' ? [] : Promise.reject(error)),
  );
  const paths = await Promise.all(
    entries.map(entry => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? listFiles(path) : path;
    }),
  );
  return paths.flat().sort();
}

/** An empty database, media directory and message sink, and the settings that name them. */
export async function createTestResources() {
  const database = `meokjul_test_${unique()}`;
  const [messageSink, mediaDirectory] = await Promise.all([
    startMessageSink(),
    mkdtemp(join(tmpdir(), 'meokjul-')),
    createDatabase(database),
  ]);

  /** Takes the oldest message to an address out of the sink, waiting for it if need be. */
  const takeMessageTo = (address: string) =>
    waitUntil(() => {
      const index = messageSink.sentMessages.findIndex(
        message => message.to === address,
      );
      return index >= 0 && messageSink.sentMessages.splice(index, 1)[0];
    }, `a message to ${address}`);

  return {
    database,
    environment: {
      ...messageSink.settings,
      DATABASE_URL: urlOfDatabase(database),
      APP_SECRET: randomBytes(32).toString('hex'),
      MEDIA_DIR: mediaDirectory,
      PORT: '0',
      LOG_LEVEL: 'error',
    },
    sentMessages: messageSink.sentMessages,
    takeMessageTo,
    codeSentTo: async (address: string) =>
      (await takeMessageTo(address)).text.match(/\d{6}/)[0],
    storedFiles: () => listFiles(mediaDirectory),
    async clear() {
      messageSink.close();
      await Promise.all([
        dropDatabase(database),
        rm(mediaDirectory, { recursive: true }),
      ]);
    },
  };
}

/** One pool for all test servers of this process, since a new thread takes seconds to load the PDF libraries. Idle threads do not keep the process alive. */
const sharedThreads = { ...createThreads(), async stop() {} };

/** The real server in this process, on resources of its own, with a clock that tests can move. */
export async function startTestServer({
  environment = {},
  adapters = {},
} = {}) {
  const resources = await createTestResources();
  const clock = movableClock();
  const idVerifier = scriptedVerifier();
  const settings = readSettings(serverSettings, {
    ...resources.environment,
    ...environment,
  });
  const server = await startServer(settings, {
    ...(await releaseAdapters(settings)),
    clock,
    idVerifier,
    threads: sharedThreads,
    ...adapters,
  });

  const names = { customer: '김고객', staff: '박소장', admin: '강대표' };
  const person = (role: Role = 'customer', facts: Partial<NewPerson> = {}) =>
    addPerson(server, {
      role,
      displayName: names[role],
      email: newEmail(),
      ...facts,
    });

  return {
    ...server,
    ...resources,
    clock,
    idVerifier,
    nobody: createClient(() => server.url),
    holding: (token: string) =>
      createClient(
        () => server.url,
        async () => token,
      ),
    person,

    /** A new project with its own customer and its own member of staff. */
    async site(facts = {}) {
      // Reminders would land among the messages that a test waits for, and only by day.
      const [customer, staff] = await Promise.all([
        person('customer', { reminders: false }),
        person('staff', { reminders: false }),
      ]);
      const project = await staff.call(projectRoutes.create, {
        body: {
          name: '망원동 아파트',
          siteLabel: '서울 마포구 망원동',
          areaM2: 84,
          startDate: '2026-03-02',
          endDate: '2026-04-10',
          customerIds: [customer.id],
          staffIds: [staff.id],
          managerId: staff.id,
          ...facts,
        },
      });
      return { customer, staff, project, params: { id: project.id } };
    },

    /** Runs a job now, as its schedule would. */
    runJob: (name: string, payload?: unknown) =>
      server.jobs.find(job => job.name === name).run(server.context, payload),

    /** Runs an admin command in this process. `runAdmin` runs one through the real entry point, which takes seconds. */
    runCommand: (command: Command, ...args: string[]) =>
      transact(server.context, tx => command.run(tx, args)),

    /** Waits until the worker has finished every job that is due. */
    jobsDone: () =>
      waitUntil(
        async () =>
          (
            await server.context.db.execute(
              sql`select from graphile_worker.jobs where run_at <= now()`,
            )
          ).rowCount === 0,
        'the jobs to finish',
      ),

    /** Stops the server, and keeps its database and files for another server. */
    stopKeepingData: server.stop,

    async stop() {
      await server.stop();
      await resources.clear();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
