import { expect, type Page } from '@playwright/test';
import { handwriting } from '../../../dev/server/handwriting';
import { photo } from '../../support/photos';
import { pickFiles, tap } from './actions';

/** Gives the address of the picker's copy. */
export async function sendIdPhoto(page: Page) {
  await pickFiles(page, '사진 찍기', { 'card.jpg': photo });
  const copy = await page.getByAltText('보낼 신분증 사진').getAttribute('src');
  await tap(page, '이 사진으로 확인받기');
  return copy;
}

export const signaturePad = (page: Page) =>
  page.getByRole('img', { name: /^(서명란|Signature pad)$/ });

/** Draws on the pad with a finger: a name, unless other strokes are given. The pad must hold still. */
export async function drawSignature(page: Page, strokes = handwriting.strokes) {
  await signaturePad(page).evaluate(element => element.scrollIntoView());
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
  expect((await signaturePad(page).boundingBox()).y).toBe(pad.y);
}
