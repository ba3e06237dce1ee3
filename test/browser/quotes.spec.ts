import { readFile } from 'node:fs/promises';
import { quoteRoutes } from '@meokjul/domain/extraQuotes';
import { withCommas } from '@meokjul/domain/numbers';
import {
  contractAt,
  fillFirm,
} from '../../server/src/features/contracts/test/fixtures';
import { issueQuote } from '../../server/src/features/extra-quotes/test/fixtures';
import { photo } from '../support/photos';
import { pagesOf, verifySeal } from '../support/seals';
import {
  answer,
  button,
  expect,
  field,
  fill,
  goOffline,
  goOnline,
  pickFiles,
  shown,
  tab,
  tap,
  test,
} from './support';
import { drawSignature, signaturePad } from './support/signing';

const APPROVE = '1,650,000원 승인';

test.beforeAll(async ({ server }) => {
  await fillFirm(server);
});

async function openQuote(page) {
  await tap(page, /추가 견적 확인 필요/);
  await tap(page, /추가 견적 1호를 확인해 주세요/);
  await expect(button(page, '승인')).toBeEnabled();
}

test('acceptance 9: an extra quote shows its totals, and its buttons go once it is approved with a signature', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  const contract = await contractAt(server, site, 'signed');
  const newTotal = `${withCommas(contract.total + 1_650_000)}원`;
  await issueQuote(site);
  const page = await phone(site.customer, {
    viewport: { width: 360, height: 520 },
  });
  await openQuote(page);
  await expect(
    shown(page, '공급가액1,500,000원부가세 (10%)150,000원합계1,650,000원'),
  ).toBeVisible();

  await tap(page, '승인');
  await expect(shown(page, `승인 후 총 공사비${newTotal}`)).toBeVisible();
  await drawSignature(page, [[[100, 100]]]);
  await expect(shown(page, '서명이 너무 짧습니다')).toBeVisible();
  await expect(button(page, APPROVE)).toBeDisabled();

  // The page is taller than this phone, and an upward stroke must not scroll it.
  const before = await signaturePad(page).boundingBox();
  await drawSignature(page, [[180, 150, 120, 90, 60].map(y => [100, y])]);
  expect(await signaturePad(page).boundingBox()).toEqual(before);
  await tap(page, '다시 쓰기');
  await expect(shown(page, '여기에 손가락으로 서명해 주세요')).toBeVisible();

  await drawSignature(page);
  await tap(page, APPROVE);
  await expect(shown(page, '김고객 님이 서명하고 승인했습니다')).toBeVisible();
  await expect(button(page, /^(승인|거절)$/)).toHaveCount(0);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, '다운로드'),
  ]);
  const pdf = await readFile(await download.path());
  await verifySeal(pdf);
  expect((await pagesOf(pdf)).at(-1)).toContain('Browser preview, Meokjul');
  await answer(page, 'Done');

  await tap(page, '뒤로');
  await expect(button(page, /확인해 주세요/)).toHaveCount(0);
  await tab(page, '문서').click();
  await expect(shown(page, `총 공사비 · 부가세 포함${newTotal}`)).toBeVisible();
  await expect(button(page, /배관 교체.*승인 완료/)).toBeVisible();
});

test('staff issue a quote, the customer rejects it, and staff revise it and withdraw that', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '타일 바꾸는 집' });
  const [staff, customer] = await Promise.all([
    phone(site.staff),
    phone(site.customer),
  ]);
  await tap(staff, /타일 바꾸는 집/);
  await tab(staff, '문서').click();
  await tap(staff, '문서 발행');
  await answer(staff, /^추가 견적/);
  await tap(staff, '항목 추가');
  await tap(staff, '항목 추가');
  await fill(staff, {
    '변경 사유': '타일을 바꿉니다 👍',
    '항목 1': '지울 줄',
    '항목 2': '타일',
    '항목 2 수량': '1.15',
    '항목 2 단가': '12,350',
    '항목 3': '줄눈 제외',
    '항목 3 단가': '-1만',
  });
  await tap(staff, '항목 1 삭제');
  await expect(
    shown(staff, '공급가액4,203원부가세 (10%)420원합계4,623원'),
  ).toBeVisible();
  await pickFiles(staff, '앨범에서 선택', { 'wall.jpg': photo });
  await tap(staff, '고객에게 보내기');
  await expect(
    shown(staff, '넣을 수 없는 글자가 있습니다: 👍'),
  ).toBeInViewport();
  await fill(staff, { '변경 사유': '타일을 바꿉니다' });
  await tap(staff, '고객에게 보내기');
  await expect(shown(staff, '1.15 × 12,350원')).toBeVisible();

  await openQuote(customer);
  await expect(button(customer, '사진 1/1')).toBeVisible();
  await tap(customer, '거절');
  await answer(customer, '4,623원 견적 거절');
  await expect(customer.getByRole('dialog').getByRole('alert')).toBeVisible();
  await fill(customer, { '거절 사유': '원래 타일이 좋아요' });
  await answer(customer, '4,623원 견적 거절');
  await expect(shown(staff, '원래 타일이 좋아요')).toBeVisible();

  await tap(staff, '고쳐서 새로 발행');
  await expect(field(staff, '항목 2 단가')).toHaveValue('-10,000');
  await tap(staff, '고객에게 보내기');
  await tap(customer, '뒤로');
  await tap(customer, /추가 견적 2호를 확인해 주세요/);
  await tap(customer, '승인');
  await expect(signaturePad(customer)).toBeVisible();
  await tap(staff, '견적 철회');
  await answer(staff, '4,623원 견적 철회');
  await expect(shown(customer, '박소장 님이 철회했습니다')).toBeVisible();
  await expect(signaturePad(customer)).toHaveCount(0);
});

test('deciding is disabled offline, keeps its signature through a failure, and survives a lost reply', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  const params = await issueQuote(site);
  const page = await phone(site.customer);
  // With a silent socket, only the app's own second look can tell it what happened.
  await page.routeWebSocket(/\/ws$/, () => {});
  await page.reload();
  await openQuote(page);
  await goOffline(page);
  await expect(shown(page, '오프라인에서는 할 수 없습니다')).toBeVisible();
  await expect(button(page, '승인')).toBeDisabled();
  await expect(button(page, '거절')).toBeDisabled();
  await goOnline(page);
  await tap(page, '거절');
  await goOffline(page);
  await expect(
    page.getByRole('dialog').getByRole('button', { name: '거절' }),
  ).toBeDisabled();
  await goOnline(page);
  await answer(page, '취소');
  await tap(page, '승인');
  await drawSignature(page);
  await goOffline(page);
  await expect(button(page, APPROVE)).toBeDisabled();
  await goOnline(page);

  await page.route('**/decision', route => route.abort(), { times: 1 });
  await tap(page, APPROVE);
  await expect(shown(page, '서버에 연결할 수 없습니다')).toBeVisible();
  expect((await site.staff.call(quoteRoutes.read, { params })).status).toBe(
    'sent',
  );

  await page.route('**/decision', route =>
    route.fetch().then(() => route.abort()),
  );
  await tap(page, APPROVE);
  await expect(shown(page, '추가 견적을 승인했습니다')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(button(page, '승인본 PDF 보기')).toBeVisible();
});
