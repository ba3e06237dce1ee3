// The release server, on a disk that is full for as long as the file named by FULL_DISK_MARK exists.
import { existsSync } from 'node:fs';
import { releaseAdapters } from '../../server/src/adapters';
import {
  readSettings,
  serverSettings,
} from '../../server/src/infrastructure/settings';
import { startServer } from '../../server/src/server';

async function* runOutOfSpace() {
  yield Buffer.alloc(512);
  throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
}

const failIfDiskIsFull = content =>
  existsSync(process.env.FULL_DISK_MARK) ? runOutOfSpace() : content;

const settings = readSettings(serverSettings, process.env);
const { files, ...adapters } = await releaseAdapters(settings);
const { url } = await startServer(settings, {
  ...adapters,
  files: {
    ...files,
    write: (key, content) => files.write(key, failIfDiskIsFull(content)),
    writeDerived: (key, content) =>
      files.writeDerived(key, failIfDiskIsFull(content)),
  },
});
adapters.log.info({ url }, 'listening');
