import type { RequestListener } from 'node:http';
import { planTestCard, type CardOrder } from '../id-cards';

export const CARDS_PATH = '/id-cards';

const signer = {
  name: '이도윤',
  hanja: '李道允',
  born: '1988-04-12',
  rearDigits: '1000000',
  issued: '2019-06-03',
};

const cards: Record<string, [caption: string, order: CardOrder]> = {
  'resident-card': ['Resident card: passes', { seed: 10 }],
  licence: [
    'Licence, nothing covered: passes',
    { seed: 7, face: { kind: 'licence', covered: 0 } },
  ],
  'patched-digit': [
    'Patch under a digit: suspect',
    { seed: 2, fault: 'white_patch' },
  ],
  'moved-digit': [
    'Digit off its line: suspect',
    { seed: 4, fault: 'shifted_digit' },
  ],
  'other-person': [
    'Somebody else’s: suspect',
    { seed: 5, holder: { name: '박태원', hanja: '朴泰元' } },
  ],
  photocopy: ['Grey copy: suspect', { seed: 3, fault: 'grey_copy' }],
  'february-30': [
    'Born on 30 February: fails',
    { seed: 11, holder: { born: '1988-02-30' } },
  ],
  blurred: ['Out of focus: error', { seed: 6, shot: { blur: 7 } }],
};

export const cardTrayHtml = Object.entries(cards)
  .map(
    ([name, [caption]]) =>
      `<a href="${CARDS_PATH}/${name}.jpg" download><img src="${CARDS_PATH}/${name}.jpg" alt="">${caption}</a>`,
  )
  .join('');

/** Serves the sample signer's test cards, each drawn when it is first asked for. */
export function cardTray(): RequestListener {
  const drawn = new Map<string, Promise<Buffer>>();
  return async (request, response) => {
    const name = Object.keys(cards).find(one => request.url === `/${one}.jpg`);
    if (!name) {
      response.writeHead(404).end();
      return;
    }
    const [, order] = cards[name];
    if (!drawn.has(name)) {
      drawn.set(
        name,
        planTestCard({
          ...order,
          holder: { ...signer, ...order.holder },
          face: { kind: 'resident', covered: 6, ...order.face },
          shot: { fill: 0.8, quarterTurns: 0, exposure: 0.95, ...order.shot },
        }).draw(),
      );
    }
    const jpeg = await drawn.get(name);
    response
      .writeHead(200, {
        'content-type': 'image/jpeg',
        'cache-control': 'max-age=3600',
      })
      .end(jpeg);
  };
}
