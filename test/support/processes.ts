import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './waitUntil';

const root = fileURLToPath(new URL('../..', import.meta.url));

/** Runs one of the project's entry points as its own process, with only these settings. */
export function runEntry(
  entry: string,
  environment: Record<string, string>,
  args: string[] = [],
) {
  const child = spawn(process.execPath, ['--import', 'tsx', entry, ...args], {
    cwd: root,
    env: { PATH: process.env.PATH, ...environment },
  });
  // A test file that fails while it is setting up runs no hooks.
  const end = () => child.kill('SIGKILL');
  process.once('exit', end);
  child.once('close', () => process.off('exit', end));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, ended, output: () => output };
}

export const runAdmin = (
  environment: Record<string, string>,
  ...args: string[]
) =>
  runEntry(
    'server/src/admin.ts',
    { DATABASE_URL: environment.DATABASE_URL },
    args,
  ).ended;

/** The release server, once it listens. */
export async function spawnServer(
  environment: Record<string, string>,
  entry = 'server/src/main.ts',
) {
  const server = runEntry(entry, {
    ...environment,
    LOG_LEVEL: 'info',
  });
  const [, url] = await waitUntil(() => {
    if (server.child.exitCode !== null) {
      throw new Error(server.output());
    }
    return /"url":"(.+?)"/.exec(server.output());
  }, 'the server to listen');
  return {
    ...server,
    url,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      server.child.kill(signal);
      return server.ended;
    },
  };
}
