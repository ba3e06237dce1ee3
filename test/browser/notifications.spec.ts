import { DAY } from '@meokjul/domain/seoul';
import { requestRoutes } from '@meokjul/domain/quoteRequests';
import { enter } from '../../server/src/features/chat/test/fixtures';
import {
  contractAt,
  issue,
  showingId,
} from '../../server/src/features/contracts/test/fixtures';
import { uploadPlan } from '../../server/src/features/drawings/test/fixtures';
import { issueQuote } from '../../server/src/features/extra-quotes/test/fixtures';
import { sendRequest } from '../../server/src/features/quote-requests/test/fixtures';
import { photo } from '../support/photos';
import { postLog } from '../../server/src/features/work-logs/test/fixtures';
import { button, expect, shown, signInAs, tab, tap, test } from './support';
import { alertsOf, withTray } from './support/alerts';
import { waitForFrame } from './support/socketFrames';

test('a tap on a system alert opens its target, after sign-in if that has ended', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  const page = await phone(site.customer, withTray);
  await waitForFrame(page, { type: 'ready' });
  await postLog(site, { summary: '첫째 일지' });
  await postLog(site, { summary: '둘째 일지' });
  await postLog(site, { summary: '셋째 일지' });
  await expect(alertsOf(page)).toHaveText([
    /셋째/,
    /둘째/,
    '새 작업 일지가 올라왔습니다망원동 아파트 · 첫째 일지',
  ]);
  await alertsOf(page).first().click();
  await expect(shown(page, /^셋째 일지$/)).toBeVisible();
  await tap(page, '뒤로');
  await expect(tab(page, '알림, 새 항목 2개')).toBeVisible();

  server.clock.advance(91 * DAY);
  await alertsOf(page).first().click();
  await expect(shown(page, '로그인이 만료되었습니다')).toBeVisible();
  await expect(alertsOf(page)).toHaveCount(0);
  await signInAs(page, site.customer);
  await expect(shown(page, /^둘째 일지$/)).toBeVisible();
  await tap(page, '뒤로');
  await expect(tab(page, '알림, 새 항목 1개')).toBeVisible();
});

test('with alerts denied the list still works, and says how to turn them on', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  const page = await phone(site.customer, { ...withTray, at: '?deny=alerts' });
  await waitForFrame(page, { type: 'ready' });
  await tab(page, '알림').click();
  await postLog(site);
  await expect(button(page, /새 작업 일지.*읽지 않음/)).toBeVisible();
  await expect(alertsOf(page)).toHaveCount(0);
  await tap(page, '모두 읽음');
  await expect(shown(page, '새 알림이 없습니다')).toBeVisible();
  await tap(page, '설정에서 알림 켜기');
  await expect(shown(page, '기기 알림이 꺼져')).toBeHidden();
});

test('a chat message raises an alert that opens its room', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  const staffSocket = await enter(server.url, site.staff, site.project.roomId);
  const page = await phone(site.customer, withTray);
  await waitForFrame(page, { type: 'ready' });

  await staffSocket.say('내일 뵙겠습니다');
  await expect(alertsOf(page)).toHaveText([/내일 뵙겠습니다/]);
  await alertsOf(page).click();
  await expect(page.getByTestId('message')).toContainText('내일 뵙겠습니다');
});

test('a room that is on screen has no alert', async ({ server, phone }) => {
  const site = await server.site();
  const staffSocket = await enter(server.url, site.staff, site.project.roomId);
  const page = await phone(site.customer, withTray);
  await waitForFrame(page, { type: 'ready' });
  await tap(page, /망원동/);
  await staffSocket.say('내일 뵙겠습니다');
  await expect(alertsOf(page)).toHaveText([/내일 뵙겠습니다/]);

  await tab(page, '채팅').click();
  await expect(alertsOf(page)).toHaveCount(0);

  // Reading the room would dismiss an unexpected alert at once, so record every state of the tray.
  const trayHistory = await page
    .getByLabel('System notifications')
    .evaluateHandle(tray => {
      const texts = [];
      new MutationObserver(() => texts.push(tray.textContent)).observe(tray, {
        childList: true,
      });
      return texts;
    });
  await staffSocket.say('두 시입니다');
  // Notifications arrive in order: once the log's alert shows, the message's has been handled.
  await postLog(site);
  await expect(alertsOf(page)).toHaveText([/새 작업 일지/]);
  expect((await trayHistory.jsonValue()).join()).not.toContain('두 시입니다');
});

test('each notification in the list opens its target, and a superseded contract its successor', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  await contractAt(server, site, 'sent');
  await issue(site, { items: [{ label: '고친 항목', amount: 5_000_000 }] });
  await issueQuote(site);
  await uploadPlan(site, photo, '안방.jpg', { title: '안방 평면도' });
  await site.staff.call(requestRoutes.answer, {
    params: await sendRequest(site.customer),
    body: { status: 'reviewing', staffReply: '곧 연락드리겠습니다.' },
  });
  const page = await phone(site.customer, {
    viewport: { width: 390, height: 1200 },
  });
  await tab(page, '알림').click();
  for (const [row, target] of [
    [/^서명할 계약서/, shown(page, '고친 항목')],
    [/^확인할 추가 견적/, shown(page, '방수 보강')],
    [/^새 도면/, page.getByRole('tab', { name: '도면', selected: true })],
    [/^견적 문의에 답변/, shown(page, '서울 은평구')],
  ]) {
    await button(page, row).last().click();
    await expect(target.first()).toBeVisible();
    await tap(page, '뒤로');
  }
  await expect(tab(page, '알림, 새 항목 1개')).toBeVisible();
});

test('an ID that waits for review takes an admin to the review, and other staff to the contract', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  const admin = await server.person('admin');
  const contract = await contractAt(server, site, 'consented');
  server.idVerifier.script('suspect', 'suspect', 'suspect');
  for (let attempt = 0; attempt < 3; attempt++) {
    await site.customer.call(...(await showingId(site.customer, contract)));
  }
  for (const [person, name] of [
    [admin, '본인 확인 검토'],
    [site.staff, '계약서'],
  ]) {
    const page = await phone(person);
    await tab(page, '알림').click();
    await tap(page, /읽지 않음/);
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
  }
});
