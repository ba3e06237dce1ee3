import { readFile } from 'node:fs/promises';
import { MINUTE } from '@meokjul/domain/seoul';
import {
  planPdf,
  uploadPlan,
} from '../../server/src/features/drawings/test/fixtures';
import { photo } from '../support/photos';
import {
  answer,
  button,
  expect,
  pickFiles,
  shown,
  tab,
  tap,
  test,
} from './support';

async function openDrawings(page) {
  await tap(page, /도면 현장/);
  await tab(page, '도면').click();
  return page;
}

const widthOf = async locator =>
  Math.round((await locator.boundingBox())?.width);

test('acceptance 12: Download saves the PDF and opens the share sheet, and a failed one saves nothing', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '도면 현장' });
  const pdf = await planPdf();
  await uploadPlan(site, pdf, '안방 평면도.pdf');
  const page = await openDrawings(await phone(site.customer));
  const saved = [];
  page.on('download', download => saved.push(download));

  await page.route(/size=full/, route => route.abort(), { times: 1 });
  await tap(page, '안방 평면도 1차 다운로드');
  await expect(page.getByRole('alert')).toContainText('저장하지 못했습니다');

  // The retry also meets an access token that has run out.
  server.clock.advance(16 * MINUTE);
  await tap(page, '다시 다운로드');
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    '안방 평면도.pdf',
  );
  await expect
    .poll(() => saved.map(file => file.suggestedFilename()))
    .toEqual(['안방 평면도.pdf']);
  expect(await readFile(await saved[0].path())).toEqual(pdf);
  await answer(page, 'Done');

  await tap(page, /^안방 평면도.*PDF/);
  await expect(shown(page, '1 / 2쪽')).toBeVisible();
  const sheet = page.locator('canvas').first();
  await sheet.dblclick();
  await expect.poll(() => widthOf(sheet)).toBe(3 * 390);
});

test('staff revise a drawing and withdraw the revision, and the customer sees each at once', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '주방 도면 현장' });
  await uploadPlan(site, photo, '주방 도면.jpg');
  const [staff, customer] = await Promise.all([
    phone(site.staff),
    phone(site.customer).then(openDrawings),
  ]);
  await tap(staff, /주방 도면 현장/);
  await tab(staff, '도면').click();
  await tap(staff, '주방 도면 1차 관리');
  await answer(staff, /^수정본 올리기/);
  await staff.route('**/media', () => {}, { times: 1 });
  await pickFiles(staff, '파일 선택', { 'wrong.jpg': photo });
  await Promise.all([
    staff.waitForRequest('**/media'),
    tap(staff, '올리고 고객에게 알리기'),
  ]);
  await tap(staff, '파일 빼기');
  await expect(shown(staff, '올릴 파일을 먼저 골라 주세요')).toBeVisible();
  await pickFiles(staff, '파일 선택', {
    'locked.pdf': await planPdf({ userPassword: 'secret' }),
  });
  await tap(staff, '올리고 고객에게 알리기');
  await expect(staff.getByRole('alert')).toContainText('암호가 걸린 PDF');
  await pickFiles(staff, '다른 파일 선택', { 'final.pdf': await planPdf() });
  await expect(shown(staff, '주방 도면 2차로 올라갑니다')).toBeVisible();
  await staff.route('**/media', route => route.abort(), { times: 1 });
  await tap(staff, '올리고 고객에게 알리기');
  await expect(staff.getByRole('alert')).toContainText(
    '서버에 연결할 수 없습니다',
  );
  await tap(staff, '올리고 고객에게 알리기');

  await expect(button(customer, '주방 도면 2차 다운로드')).toBeVisible();
  await tap(customer, '이전 도면 1개');
  await tap(customer, /^주방 도면.*JPG/);
  const viewer = customer.getByRole('img', { name: '주방 도면 1차' });
  await viewer.dblclick({ delay: 30 });
  await expect.poll(() => widthOf(viewer.locator('img'))).toBe(2.5 * 390);
  await tap(customer, '뒤로');

  await tap(staff, '주방 도면 2차 관리');
  await answer(staff, /^이 도면 삭제 잘못/);
  await answer(staff, '이 도면 삭제');
  await expect(button(customer, '주방 도면 2차 다운로드')).toBeHidden();
  await expect(button(customer, '주방 도면 1차 다운로드')).toBeVisible();
});
