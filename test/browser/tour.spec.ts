import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { versionRoutes } from '@meokjul/domain/appVersion';
import { fillSampleFirm } from '../../dev/sample';
import { contractInReview } from '../../server/src/features/inbox/test/fixtures';
import { startTestServer } from '../support/server';
import { expect, serveApp, test as base } from './support';
import * as customers from './tour/customers';
import { longNamedSite, type Scene } from './tour/scene';
import * as staff from './tour/staff';
import { newNotebook, visitorOf } from './tour/visitor';

const routes = readFileSync(
  new URL('../../src/routes.ts', import.meta.url),
  'utf8',
);
/** Main and Project only hold tabs, so their tabs stand for them. */
const screens = [
  ...routes.match(/(?<=^ {2})[A-Z]\w+(?=:)/gm),
  ...routes.match(/(?<=')[A-Z]\w+(?=')/g),
].filter(name => name !== 'Main' && name !== 'Project');

const test = base.extend<{}, { firm: Omit<Scene, 'arrive'> & { url: string } }>(
  {
    firm: [
      async ({}, provide) => {
        const server = await startTestServer();
        const cast = await fillSampleFirm(server, server.clock);
        await cast.admin.call(versionRoutes.save, {
          body: {
            minVersion: '0.1.0',
            recommendedVersion: '1.0.0',
            storeUrls: {
              ios: 'https://apps.example/meokjul',
              android: 'https://play.example/meokjul',
            },
          },
        });
        await contractInReview(server, await longNamedSite(server));
        const app = await serveApp(server.url);
        await provide({ server, cast, url: app.url });
        await app.close();
        await server.stop();
      },
      { scope: 'worker', timeout: 300_000 },
    ],
  },
);

const CONCURRENT_PAGES = 4;
const outputDirectory = process.env.TOUR_PICTURES;

// Layout depends on the language and contrast on the theme, so the checks need only two of the four variants.
const variants = [
  ['ko', 'ko-KR', 'light'],
  ['en', 'en-GB', 'dark'],
];
if (outputDirectory) {
  variants.push(['ko', 'ko-KR', 'dark'], ['en', 'en-GB', 'light']);
}

for (const [language, locale, colorScheme] of variants) {
  test(`every screen is accessible, translated and fits a small phone with large text: ${language}, ${colorScheme}`, async ({
    firm,
    phone,
  }) => {
    test.slow();
    const notebook = newNotebook();
    const walks = Object.entries({ ...customers, ...staff }).values();
    async function takeWalks() {
      for (const [name, walk] of walks) {
        let page;
        async function arrive(person, query = '') {
          page = await phone(person, {
            at: firm.url + query,
            locale,
            colorScheme,
          });
          return visitorOf(
            page,
            language,
            notebook,
            outputDirectory &&
              join(outputDirectory, `${language}-${colorScheme}`),
          );
        }
        await test.step(name, () => walk({ ...firm, arrive }));
        await page.close();
      }
    }
    await Promise.all(Array.from({ length: CONCURRENT_PAGES }, takeWalks));
    expect(notebook.faults).toEqual([]);
    expect(screens.filter(name => !notebook.seen.has(name))).toEqual([]);
  });
}
