// Takes the README's pictures, of the built app over the sample firm.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { serveApp, signInAs } from '../test/browser/support';
import buildApp from '../test/browser/support/build';
import { visitorOf } from '../test/browser/tour/visitor';
import { launchOptions } from '../test/support/chromium';
import { startTestServer } from '../test/support/server';
import { fillSampleFirm } from './sample';

const folder = fileURLToPath(new URL('../docs/screenshots/', import.meta.url));

async function photograph(page: Page) {
  const me = visitorOf(page, 'ko');
  async function save(name: string) {
    await me.settle();
    const file = `${folder}${name}.webp`;
    await sharp(await page.screenshot())
      .webp({ quality: 85 })
      .toFile(file);
    console.log(file);
  }
  await me.find('button', /망원동/).waitFor();
  await save('home');
  await me.press(/망원동/);
  for (const tab of ['Logs', 'Schedule', 'Documents', 'Chat']) {
    await me.touch('tab', `tabs.${tab}`);
    await save(tab.toLowerCase());
  }
}

await mkdir(folder, { recursive: true });
await buildApp();
const server = await startTestServer();
const app = await serveApp(server.url);
const browser = await chromium.launch(launchOptions);
try {
  const { customer } = await fillSampleFirm(server, server.clock);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'ko-KR',
  });
  await page.goto(app.url);
  await signInAs(page, customer);
  await photograph(page);
} finally {
  await browser.close();
  await app.close();
  await server.stop();
}
