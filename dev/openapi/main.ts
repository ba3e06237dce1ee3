import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';
import { describeApi } from './describeApi';

await writeFile(
  new URL('../../docs/openapi.json', import.meta.url),
  await format(describeApi(), { parser: 'json' }),
);
