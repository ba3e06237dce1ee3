import { execFileSync, fork } from 'node:child_process';

/** Jest cannot load the server's ES modules, so the server runs beside it. */
export default async function startServer() {
  const server = fork('test/app/support/serve.ts', {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = server;
  const started = new Promise((resolve, reject) =>
    server
      .once('message', resolve)
      .once('exit', () => reject(new Error('The server did not start'))),
  );
  process.env.TEST_STYLES = execFileSync(
    'npx',
    ['tailwindcss', '--input', 'src/theme/global.css'],
    {
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
    },
  );
  Object.assign(process.env, await started);
}
