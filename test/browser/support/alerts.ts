import type { Page } from '@playwright/test';

/** Wide enough for the system's tray to stand beside the phone. */
export const withTray = { viewport: { width: 1000, height: 844 } };

export const alertsOf = (page: Page) =>
  page.getByLabel('System notifications').getByRole('button');
