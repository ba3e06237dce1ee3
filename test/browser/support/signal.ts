import type { Page } from '@playwright/test';

/** Runs in the page. Chromium's offline mode only holds a socket's frames back, where a phone loses them. */
export function cutSocketsWhileOffline() {
  window.WebSocket = class extends WebSocket {
    constructor(url: string, protocols?: string | string[]) {
      super(url, protocols);
      if (!navigator.onLine) {
        this.close();
      }
      window.addEventListener('offline', () => {
        if (this.readyState <= this.OPEN) {
          this.close();
          this.dispatchEvent(new CloseEvent('close', { code: 1006 }));
        }
      });
    }
  };
}

/** Airplane mode. */
export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

const isInstalled = ({ pathname }: URL) => !pathname.startsWith('/api/');

/** Ends the app and launches it again. Like an installed app, it needs no network for that. */
export async function restart(page: Page) {
  // Chromium takes a page that it did not fetch for a public one, which must ask before opening a socket to loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(isInstalled, async route => {
    const reply = await fetch(route.request().url());
    await route.fulfill({
      status: reply.status,
      contentType: reply.headers.get('content-type') ?? undefined,
      body: Buffer.from(await reply.arrayBuffer()),
    });
  });
  await page.reload();
}
