import { fork } from 'node:child_process';

/** Jest cannot load the server's ES modules, so the server runs beside it, with the sample firm. */
export default async function startServer() {
  const server = fork('test/app/support/serve.ts', {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = server;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) =>
    server
      .once('message', resolve)
      .once('exit', () => reject(new Error('The server did not start'))),
  );
}
