import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

export const APPLICATION_ID = 'kr.meokjul.app';

export const read = (path: string) => readFileSync(path, 'utf8');
export const readJson = (path: string) => JSON.parse(read(path));

export const app = readJson('app.json');

export const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));

/** Attributes become plain keys, without their namespace. */
export function readXml(path: string) {
  assert.equal(XMLValidator.validate(read(path)), true, `${path} is not XML`);
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(path));
}

export const run = (command: string, args: string[], environment = {}) =>
  execFileSync(command, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, ...environment },
  });

export const reactNative = (line: string, environment = {}) =>
  run('npx', ['react-native', ...line.split(/\s+/)], environment);
