import { invitationRoutes } from '@meokjul/domain/invitations';
import { portfolioRoutes } from '@meokjul/domain/portfolio';
import { monthFrom, requestRoutes } from '@meokjul/domain/quoteRequests';
import type { Page } from '@playwright/test';
import { contractInReview } from '../../server/src/features/inbox/test/fixtures';
import { addItem } from '../../server/src/features/portfolio/test/fixtures';
import { sendRequest } from '../../server/src/features/quote-requests/test/fixtures';
import { photo } from '../support/photos';
import {
  answer,
  button,
  chooseDay,
  expect,
  fill,
  goOffline,
  goOnline,
  pickFiles,
  shown,
  tab,
  tap,
  test,
} from './support';

const choice = (page: Page, name: string) => page.getByRole('radio', { name });

async function fillRequest(page: Page, lowest: string, highest: string) {
  await fill(page, {
    면적: '84',
    지역: '서울 은평구',
    '최소 예산': lowest,
    '최대 예산': highest,
  });
  await choice(page, '다음 달').click();
}

test('acceptance 2: a request waits for a connection, is sent, and is listed as received', async ({
  server,
  phone,
}) => {
  const prospect = await server.person();
  const page = await phone(prospect);
  await tap(page, '견적 문의');
  await choice(page, '아파트').click();
  await fillRequest(page, '30,000,000', '40,000,000');
  await expect(shown(page, '삼천만 원')).toBeVisible();

  await goOffline(page);
  await expect(button(page, '문의 보내기')).toBeDisabled();
  await expect(shown(page, '오프라인에서는 할 수 없습니다')).toBeVisible();
  await goOnline(page);
  await pickFiles(
    page,
    '앨범에서 선택',
    Object.fromEntries(
      Array.from({ length: 11 }, (_, place) => [`${place}.jpg`, photo]),
    ),
  );
  await expect(shown(page, '참고 사진 10/10')).toBeVisible();
  await tap(page, '문의 보내기');
  await expect(shown(page, '문의를 보냈습니다')).toBeVisible();
  await tap(page, '내 문의 보기');
  await expect(button(page, /아파트 84㎡/)).toContainText('접수됨');

  const { items } = await prospect.call(requestRoutes.list);
  expect(items).toMatchObject([
    {
      areaM2: 84,
      budgetMin: 30_000_000,
      budgetMax: 40_000_000,
      startMonth: monthFrom(new Date(), 1),
    },
  ]);
  expect(items[0].referenceFileIds).toHaveLength(10);
  await tap(page, '뒤로');
  await expect(button(page, '내 문의')).toBeVisible();
});

test('acceptance 3: a reversed budget is not sent, and a doubtful one is asked about', async ({
  server,
  phone,
}) => {
  const { customer } = await server.site();
  const page = await phone(customer);
  const posts = [];
  page.on(
    'request',
    request =>
      request.url().endsWith('/quote-requests') &&
      posts.push(request.postDataJSON()),
  );
  await tap(page, /^새 견적 문의/);
  await choice(page, '주택').click();
  await fillRequest(page, '5천만', '4천만');
  await tap(page, '문의 보내기');
  await expect(page.getByRole('alert')).toHaveText(
    '최대 예산이 최소 예산보다 적습니다.',
  );

  await fill(page, { '최소 예산': '3000' });
  await expect(page.getByRole('alert')).toHaveText([/만 원 단위인가요/]);
  await tap(page, '30,000,000원');
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(posts).toEqual([]);
  await tap(page, '문의 보내기');
  await expect(shown(page, '문의를 보냈습니다')).toBeVisible();
  expect(posts).toMatchObject([
    { budgetMin: 30_000_000, budgetMax: 40_000_000 },
  ]);
});

test('staff work through the Inbox: an answer, a project and an invitation', async ({
  server,
  phone,
}) => {
  const { staff, params } = await server.site();
  const prospect = await server.person('customer', { displayName: '정하린' });
  const [office, home] = [await phone(staff), await phone(prospect)];
  await tab(office, '업무함').click();
  await tap(home, '내 문의');
  await expect(shown(home, '보낸 문의가 없습니다')).toBeVisible();
  const request = await sendRequest(prospect, { region: '경기 파주시' });

  await tap(office, /정하린 · 경기 파주시/);
  await tap(office, '답변하기');
  await fill(office, {
    '답변 내용': '부가세 포함입니다.',
    '견적 금액': '3천8백만',
  });
  await expect(button(office, '답변 보내기')).toBeVisible();
  await (
    await server.person('staff')
  ).call(requestRoutes.answer, {
    params: request,
    body: { status: 'reviewing', staffReply: '곧 연락드리겠습니다.' },
  });
  await expect(shown(office, '곧 연락드리겠습니다.')).toBeVisible();
  await tap(office, '먼저 나간 답변 대신 보내기');
  await expect(button(home, /38,000,000원.*부가세 포함입니다/)).toContainText(
    '견적 완료',
  );
  await tap(office, '현장으로 만들기');
  await chooseDay(office, '착공일', '2030-03-04');
  await chooseDay(office, '준공 예정일', '2030-04-05');
  await tap(office, '현장 만들기');
  await tap(home, /현장 개설/);
  await tap(home, '현장 보기');
  await expect(
    home.getByRole('heading', { name: '경기 파주시 아파트' }),
  ).toBeVisible();

  await expect(tab(office, '개요')).toBeVisible();
  await tap(office, '뒤로');
  await tap(office, '뒤로');
  const { email } = await server.person('customer', { displayName: '오세린' });
  await staff.call(invitationRoutes.invite, {
    params,
    body: { address: email },
  });
  await expect(tab(office, '업무함, 새 항목')).toBeVisible();
  await expect(button(office, /경기 파주시/)).toBeHidden();
  await tap(office, /오세린.*초대한 고객/);
  await expect(button(office, '초대 취소')).toBeVisible();
});

test('a waiting ID review opens the review for an admin, and the contract for other staff', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '부암동 주택' });
  await contractInReview(server, site);
  for (const [person, name] of [
    [await server.person('admin'), '본인 확인 검토'],
    [site.staff, '계약서'],
  ]) {
    const page = await phone(person);
    await tab(page, '업무함').click();
    await tap(page, /부암동 주택.*신분증 검토/);
    await expect(
      page.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
  }
});

test('staff publish their work, and a prospect filters it and asks for the like', async ({
  server,
  phone,
}) => {
  const [staff, prospect] = [
    await server.person('staff'),
    await server.person(),
  ];
  const { title } = await addItem(staff, { title: '합정동 복층 아파트' });
  const [office, home] = [await phone(staff), await phone(prospect)];
  await tab(home, '포트폴리오').click();
  await tab(office, '포트폴리오').click();
  await tap(office, '시공 사례 등록');
  await fill(office, { 제목: '연남동 카페', 면적: '13평', '공사 기간': '3주' });
  await choice(office, '상가').click();
  await pickFiles(office, '앨범에서 선택', { 'a.jpg': photo, 'b.jpg': photo });
  await expect(shown(office, '사진 2/30')).toBeVisible();
  await tap(office, '저장');
  await expect(shown(office, '비공개 사례입니다')).toBeVisible();
  await expect(button(home, new RegExp(title))).toBeVisible();
  await expect(button(home, /연남동 카페/)).toBeHidden();

  const newest = async () => (await staff.call(portfolioRoutes.list)).items[0];
  const [first, second] = (await newest()).photoIds;
  await tap(office, '사례 관리');
  await answer(office, /^대표 사진 고르기/);
  await choice(office, '사진 2/2').click();
  await expect.poll(newest).toMatchObject({ photoIds: [second, first] });
  await tap(office, '사례 관리');
  await answer(office, /^사례 수정/);
  await fill(office, { 설명: '바를 길게 놓았습니다.' });
  await office.getByRole('checkbox', { name: '고객에게 공개' }).click();
  await tap(office, '저장');

  await expect(button(home, /연남동 카페/)).toBeVisible();
  await tap(home, '공간 유형: 전체');
  await choice(home, '상가').click();
  await expect(button(home, new RegExp(title))).toBeHidden();
  await tap(home, /연남동 카페/);
  await expect(shown(home, /^21일$/)).toBeVisible();
  await expect(shown(home, '바를 길게 놓았습니다.')).toBeVisible();
  await tap(home, '이 사례로 견적 문의');
  await fillRequest(home, '2천만', '3천만');
  await tap(home, '문의 보내기');
  await tap(home, '닫기');
  expect((await prospect.call(requestRoutes.list)).items).toMatchObject([
    { spaceType: 'shop', portfolioItem: { title: '연남동 카페' } },
  ]);

  await tap(office, '사례 관리');
  await answer(office, /^비공개로 전환/);
  await expect(shown(home, '볼 수 없는 내용입니다')).toBeVisible();
});
