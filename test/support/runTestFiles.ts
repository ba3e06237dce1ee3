import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe } from 'node:test';

const repositoryRoot = new URL('../../', import.meta.url);

/**
 * Runs each `*.test.ts` file under `directory` as a suite of this process, one after another.
 * Node's runner would start a process for each file, and loading the server takes longer than most files' tests.
 */
export async function runTestFiles(directory: string) {
  const paths = readdirSync(new URL(directory, repositoryRoot), {
    recursive: true,
  })
    .filter(path => path.endsWith('.test.ts'))
    .map(path => `${directory}/${path}`)
    .sort();
  assert(paths.length > 0, `No *.test.ts file in ${directory}`);
  for (const path of paths) {
    await describe(path, () => import(new URL(path, repositoryRoot).href));
  }
}
