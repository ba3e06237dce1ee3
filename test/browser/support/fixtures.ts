import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { preview } from 'vite';
import type { Person } from '../../../dev/server/people';
import { browserBuild, proxyTo } from '../../../dev/vite';
import { startTestServer, type TestServer } from '../../support/server';
import { cutSocketsWhileOffline } from './signal';
import { recordSocketFrames } from './socketFrames';

/** Serves the built app in front of a server. */
export async function serveApp(serverUrl: string) {
  const site = await preview({
    ...browserBuild('production'),
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port: 0, proxy: proxyTo(serverUrl) },
  });
  return { url: site.resolvedUrls.local[0], close: () => site.close() };
}

interface PhoneOptions extends BrowserContextOptions {
  /** Another app's address, or just a query such as `?deny=camera`. */
  at?: string;
}

interface Fixtures {
  /** Opens the app on a phone of its own, signed in if a person is given. */
  phone(person?: Person, options?: PhoneOptions): Promise<Page>;
}

export const test = base.extend<
  Fixtures,
  { server: TestServer; appUrl: string }
>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  appUrl: [
    async ({ server }, provide) => {
      const app = await serveApp(server.url);
      await provide(app.url);
      await app.close();
    },
    { scope: 'worker' },
  ],
  async phone({ browser, appUrl, server }, provide) {
    const contexts = [];
    const crashes = [];
    await provide(async (person, { at = '', ...options } = {}) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'ko-KR',
        hasTouch: true,
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => crashes.push(error));
      await page.addInitScript(cutSocketsWhileOffline);
      await page.addInitScript(recordSocketFrames);
      if (person) {
        const saved = JSON.stringify({
          ...(await person.signIn()),
          renewAt: Date.now() + 600_000,
        });
        // Only on first launch, so that a reload after signing out stays signed out.
        await page.addInitScript(secret => {
          if (!sessionStorage.launched) {
            Object.assign(sessionStorage, {
              launched: 'yes',
              keychain: secret,
            });
          }
        }, saved);
      }
      await page.goto(new URL(at, appUrl).href);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    server.clock.reset();
    expect(crashes).toEqual([]);
  },
});
