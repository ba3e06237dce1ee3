import { quoteRoutes } from '@meokjul/domain/extraQuotes';
import type { Story } from '.';
import { handwriting } from '../server/handwriting';
import { readNewsOf } from './news';
import { drawRoom, type Scene } from './rooms';

export async function addExtraQuotes({
  cast: { staff, customer },
  sites: { running },
  at,
}: Story) {
  async function issue(scene: Scene, body) {
    const photos = await Promise.all(
      [71, 74].map(async seed =>
        staff.upload(await drawRoom(scene, seed), {
          kind: 'site_photo',
          projectId: running.id,
        }),
      ),
    );
    return staff.call(quoteRoutes.issue, {
      params: running,
      body: { ...body, photoIds: photos.map(({ id }) => id) },
    });
  }

  at(26, '15:20');
  const pipes = await issue('plumbing', {
    reason:
      '욕실 벽을 철거해 보니 온수 배관 이음부가 삭아 물이 배어 나오고 있었습니다. 타일을 붙인 뒤에는 고치기 어려워 지금 교체하기를 권합니다.',
    lines: [
      { label: '욕실 급수·온수 배관 교체', qty: 1, unitPrice: 1_000_000 },
      { label: '배관 주변 미장과 방수 보강', qty: 2, unitPrice: 250_000 },
    ],
    addedDays: 1,
  });
  at(26, '19:42');
  await readNewsOf(pipes, [customer]);
  await customer.call(quoteRoutes.decide, {
    params: pipes,
    body: { decision: 'approve', signature: handwriting },
  });

  at(1, '16:05');
  await issue('kitchen', {
    reason:
      '말씀하신 대로 주방 상부장 아래에 간접 조명을 넣고 아일랜드에 콘센트를 더합니다. 식탁등은 직접 준비하시기로 해서 뺐습니다.',
    lines: [
      { label: '상부장 LED 간접 조명 (m)', qty: 3.6, unitPrice: 65_000 },
      { label: '아일랜드 매립 콘센트', qty: 2, unitPrice: 140_000 },
      { label: '식탁 펜던트 조명 제외', qty: 1, unitPrice: -120_000 },
    ],
  });
}
