import { contractRoutes } from '@meokjul/domain/contracts';
import { mediaRoutes } from '@meokjul/domain/media';
import type { Page } from '@playwright/test';
import {
  contractAt,
  fillFirm,
  REASON,
  reread,
  showingId,
  withSpouse,
} from '../../server/src/features/contracts/test/fixtures';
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
import { drawSignature, sendIdPhoto, signaturePad } from './support/signing';

const CONFIRM = '48,000,000원 계약에 서명';

const checkbox = (page: Page, name: string) =>
  page.getByRole('checkbox', { name });

async function openOldestContract(page: Page) {
  await tab(page, '알림').click();
  await button(page, /서명할 계약서가 도착했습니다/)
    .last()
    .click();
  return page;
}

async function drawAndAgree(page: Page) {
  await drawSignature(page);
  await tap(page, '다음');
  await expect(shown(page, '일금 사천팔백만 원정')).toBeVisible();
  await expect(button(page, CONFIRM)).toBeDisabled();
  await checkbox(page, '전자서명').click();
}

test('acceptance 5 and 7: an unticked item blocks signing; with consent, an ID and a signature the contract is signed and read-only', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  const contract = await contractAt(server, site, 'sent');
  const page = await openOldestContract(await phone(site.customer));

  await checkbox(page, '철거 공사').click();
  await checkbox(page, '입주 청소').click();
  await shown(page, '사업자등록번호').scrollIntoViewIfNeeded();
  const unticked = checkbox(page, '목공사');
  await expect(unticked).not.toBeInViewport();
  await tap(page, '서명하기');
  await expect(unticked).toBeInViewport({ ratio: 1 });
  await expect(checkbox(page, '이 항목에 동의해야')).toHaveText(/목공사/);
  await unticked.click();
  await tap(page, '서명하기');

  let giveVerdict;
  server.idVerifier.script(
    'error',
    new Promise(resolve => (giveVerdict = resolve)),
  );
  const copy = await sendIdPhoto(page);
  await expect(shown(page, '사진이 흐립니다')).toBeVisible();
  await expect(shown(page, '오늘 남은 횟수 3회')).toBeVisible();
  await expect(page.evaluate(uri => fetch(uri), copy)).rejects.toThrow(
    'Failed to fetch',
  );
  const submitted = server.idVerifier.submissions.length;
  await sendIdPhoto(page);
  await expect
    .poll(() => server.idVerifier.submissions.length)
    .toBe(submitted + 1);

  // The app is closed in mid-check, and resumes there.
  await page.reload();
  await tap(await openOldestContract(page), '서명하기');
  await expect(shown(page, '신분증을 확인하고 있습니다')).toBeVisible();
  giveVerdict('pass');
  await expect(button(page, '다음')).toBeDisabled();
  await drawAndAgree(page);
  await tap(page, CONFIRM);
  await tap(page, '계약서 보기');

  await expect(button(page, '서명본 다운로드')).toBeVisible();
  await expect(shown(page, /^서명 완료$/)).toBeVisible();
  await expect(
    page.getByRole('checkbox').or(button(page, /서명하기|재작성 요청/)),
  ).toHaveCount(0);
  expect(await reread(site.customer, contract)).toMatchObject({
    status: 'signed',
    signedAt: expect.any(String),
  });
});

test('acceptance 6: a suspect ID keeps the signature locked, a fourth attempt is refused, and an admin decides', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '검토할 현장' });
  const contract = await contractAt(server, site, 'consented');
  const page = await openOldestContract(await phone(site.customer));
  await tap(page, '서명하기');

  server.idVerifier.script('suspect', 'suspect', 'suspect');
  for (const left of [2, 1]) {
    await sendIdPhoto(page);
    await expect(shown(page, `오늘 남은 횟수 ${left}회`)).toBeVisible();
    await expect(shown(page, '다시 찍어 주세요')).toBeVisible();
    await expect(
      signaturePad(page).or(shown(page, /위조|의심|덧붙/)),
    ).toHaveCount(0);
  }
  await sendIdPhoto(page);
  await expect(shown(page, '담당자가 확인하고 있습니다')).toBeVisible();
  await expect(button(page, '사진 찍기')).toHaveCount(0);
  const fourth = await site.customer.request(
    ...(await showingId(site.customer, contract)),
  );
  expect(fourth.status).toBe(429);

  const admin = await phone(await server.person('admin'));
  await tab(admin, '업무함').click();
  await tap(admin, /검토할 현장/);
  await expect(admin.getByAltText('번호를 가린 신분증 사진')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  await expect(admin.getByRole('img', { name: '덧붙인 흔적' })).toBeVisible();
  await tap(admin, '승인');
  await answer(admin, '본인 확인 승인');
  await expect(signaturePad(page)).toBeVisible();
});

test('offline nothing can be signed, and a lost reply to Confirm ends on the signed screen', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  await contractAt(server, site, 'id_verified');
  // So small that the pad's page scrolls.
  const viewport = { width: 320, height: 568 };
  const page = await openOldestContract(
    await phone(site.customer, { viewport }),
  );
  async function expectDisabledOffline(...controls) {
    await expect(controls[0]).toBeEnabled();
    await goOffline(page);
    for (const control of controls) {
      await expect(control).toBeDisabled();
    }
    await expect(
      shown(page, '오프라인에서는 할 수 없습니다').last(),
    ).toBeVisible();
    await goOnline(page);
  }

  await expectDisabledOffline(
    button(page, '서명하기'),
    button(page, '재작성 요청'),
    checkbox(page, '목공사'),
  );
  await tap(page, '재작성 요청');
  await expectDisabledOffline(button(page, '요청 보내기'));
  await answer(page, '취소');
  await tap(page, '서명하기');
  await drawAndAgree(page);
  await expectDisabledOffline(button(page, CONFIRM));

  // With the socket silent too, only the app's own second look can learn the outcome.
  await page.routeWebSocket(/\/ws$/, () => {});
  await page.route('**/contracts/*/sign', async route => {
    await route.fetch();
    await route.abort();
  });
  await page.reload();
  await tap(await openOldestContract(page), '서명하기');
  await drawAndAgree(page);
  await tap(page, CONFIRM);
  await expect(shown(page, '계약이 체결되었습니다')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('acceptance 8: a rewrite request reaches the inbox, is declined, then accepted, and the old notification opens what changed', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '고칠 현장' });
  const contract = await contractAt(server, site, 'sent');
  const [page, staff] = await Promise.all([
    phone(site.customer).then(openOldestContract),
    phone(site.staff),
  ]);
  async function askForRewrite() {
    await fill(page, { '고칠 내용': REASON });
    await answer(page, '요청 보내기');
    await expect(shown(page, '재작성 요청됨')).toBeVisible();
    await tap(staff, /고칠 현장.*타일 금액이 다릅니다/);
  }

  await tab(staff, '업무함').click();
  await tap(page, '재작성 요청');
  await fill(page, { '고칠 내용': '금액이 달라요' });
  await answer(page, '요청 보내기');
  await expect(page.getByRole('alert')).toHaveText('10자 이상 입력해 주세요.');
  await askForRewrite();
  expect((await reread(site.staff, contract)).status).toBe('rewrite_requested');
  await tap(staff, '거절');
  await fill(staff, { '고객에게 보낼 답변': '상담 때와 같습니다.' });
  await answer(staff, '답변 보내고 거절');
  await expect(shown(page, '상담 때와 같습니다.')).toBeVisible();
  await tap(staff, '뒤로');

  await tap(page, '재작성 요청');
  await askForRewrite();
  await tap(page, '뒤로');
  await tap(staff, '수락하고 새로 작성');
  await expect(field(staff, '항목 2 금액')).toHaveValue('40,000,000');
  await fill(staff, { '항목 2 금액': '3천5백만' });
  await tap(staff, '발행하고 고객에게 보내기');

  await expect(button(page, /서명할 계약서가 도착했습니다/)).toHaveCount(2);
  await openOldestContract(page);
  await expect(shown(page, '공사 계약서 (제2판)')).toBeVisible();
  await expect(
    shown(page, '목공사이전40,000,000원변경35,000,000원'),
  ).toBeVisible();
});

test('staff paste rows, attach a PDF, preview, save a draft and issue it', async ({
  server,
  phone,
}) => {
  await fillFirm(server);
  const site = await withSpouse(server);
  const listed = async person =>
    (await person.call(contractRoutes.list, { params: site.params })).items;
  const page = await phone(site.staff);
  await tap(page, /이배우/);
  await tab(page, '문서').click();
  await tap(page, /아직 계약서가 없습니다/);

  await page.getByRole('radio', { name: '이배우' }).click();
  await tap(page, '엑셀에서 붙여넣기');
  await fill(page, {
    '복사한 행':
      '견적서\n\n항목\t금액\n철거\t1,200,000원\n도배\t300만\n합계\t4,200,000',
  });
  await expect(shown(page, '6행 · 합계 또는 세금')).toBeVisible();
  await answer(page, '항목 2개 넣기');
  await page.getByRole('radio', { name: '별도' }).click();
  await tap(page, '2회차 삭제');
  await expect(button(page, '발행하고 고객에게 보내기')).toBeDisabled();
  await fill(page, { '2회차 비율(%)': '80' });
  await expect(shown(page, '3,696,000원')).toBeVisible();

  const [reply] = await Promise.all([
    page.waitForResponse('**/contracts/preview'),
    tap(page, '미리보기'),
  ]);
  await expect(page.getByRole('heading', { name: '(미리보기)' })).toBeVisible();
  await tap(page, '뒤로');
  const anyPdf = await site.staff.call(mediaRoutes.fetch, {
    params: await reply.json(),
  });
  await pickFiles(page, '파일 선택', { '시방서.pdf': anyPdf });
  await tap(page, '임시 저장');
  await tap(page, /공사 계약서.*임시 저장/);
  expect(await listed(site.customer)).toEqual([]);

  await tap(page, '이어서 작성');
  await tap(page, '발행하고 고객에게 보내기');
  await expect(button(page, /공사 계약서.*동의 대기/)).toBeVisible();
  expect(await listed(site.staff)).toMatchObject([
    {
      status: 'sent',
      signerId: site.spouse.id,
      signerName: '이배우',
      total: 4_620_000,
      items: [{ label: '철거' }, { label: '도배' }],
      instalments: [
        { percent: 10 },
        { label: '중도금', percent: 80 },
        { percent: 10 },
      ],
      attachmentName: '시방서.pdf',
    },
  ]);
});
