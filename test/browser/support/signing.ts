import type { Page } from '@playwright/test';
import { handwriting } from '../../../dev/server/handwriting';

export const signaturePad = (page: Page) =>
  page.getByRole('img', { name: /^(서명란|Signature pad)$/ });

/** Draws on the pad with a finger: a name, unless other strokes are given. */
export async function drawSignature(page: Page, strokes = handwriting.strokes) {
  await signaturePad(page).scrollIntoViewIfNeeded();
  const pad = await signaturePad(page).boundingBox();
  const scale = pad.width / handwriting.width;
  const screen = await page.context().newCDPSession(page);
  for (const stroke of strokes) {
    for (const [place, [x, y]] of stroke.entries()) {
      await screen.send('Input.dispatchTouchEvent', {
        type: place === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: pad.x + x * scale, y: pad.y + y * scale }],
      });
    }
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }
  await screen.detach();
}
