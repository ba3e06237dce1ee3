import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const executablePath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser'].map(name => join(directory, name)),
    )
    .find(existsSync);

if (!executablePath) {
  throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
}

const disabledFeatures = [
  // These start renderer processes that no test uses, at about 1.5 CPU seconds for each browser context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last --disable-features, so the Playwright defaults that apply here are repeated.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const launchOptions = {
  executablePath,
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${disabledFeatures.join(',')}`,
  ],
};
