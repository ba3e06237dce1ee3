import { readdirSync } from 'node:fs';
import type { AccessRow } from './access';

// Each slice keeps its rows of the table in test/access.ts.
const slices = new URL('../../server/src/features/', import.meta.url);
const files = readdirSync(slices, { recursive: true })
  .filter(file => file.endsWith('test/access.ts'))
  .sort();

export const table: AccessRow[] = (
  await Promise.all(files.map(file => import(new URL(file, slices).href)))
).flatMap(({ rows }) => rows);

export const nameOf = ({ method, path }) => `${method} ${path}`;
