import { expect, type Page } from '@playwright/test';
import { tab } from './actions';

/** Wide enough for the system's tray to stand beside the phone. */
export const withTray = { viewport: { width: 1000, height: 844 } };

export const alertsOf = (page: Page) =>
  page.getByLabel('System notifications').getByRole('button');

/** Launches the app afresh, and waits until its socket is ready for news. */
export async function listening(page: Page) {
  await expect(tab(page, '알림')).toBeVisible();
  const frames = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => frames.push(payload)),
  );
  await page.reload();
  await expect.poll(() => frames).toContain('{"type":"ready"}');
  return page;
}
