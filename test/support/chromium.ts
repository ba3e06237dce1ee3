import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const executablePath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(delimiter)
    .flatMap(folder =>
      ['chromium', 'chromium-browser'].map(name => join(folder, name)),
    )
    .find(existsSync);

if (!executablePath) {
  throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
}

export const launchOptions = {
  executablePath,
  args: ['--disable-gpu', '--disable-quic'],
};
