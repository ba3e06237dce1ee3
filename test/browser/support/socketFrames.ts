import { expect, type Page } from '@playwright/test';

/** Runs in the page. Appends every frame that the app receives to `window.receivedFrames`. */
export function recordSocketFrames() {
  window.receivedFrames = [];
  window.WebSocket = class extends WebSocket {
    constructor(url: string, protocols?: string | string[]) {
      super(url, protocols);
      this.addEventListener('message', ({ data }) =>
        window.receivedFrames.push(JSON.parse(data)),
      );
    }
  };
}

/** Waits until the app has received, since its last launch, a frame with all of `expectedFields`. */
export const waitForFrame = (
  page: Page,
  expectedFields: Record<string, unknown>,
) =>
  expect
    .poll(() => page.evaluate(() => window.receivedFrames))
    .toContainEqual(expect.objectContaining(expectedFields));
