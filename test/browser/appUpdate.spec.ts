import { versionRoutes } from '@meokjul/domain/appVersion';
import { chatRoutes } from '@meokjul/domain/chat';
import { MINUTE } from '@meokjul/domain/seoul';
import type { Page, Route } from '@playwright/test';
import { enter } from '../../server/src/features/chat/test/fixtures';
import { postLog } from '../../server/src/features/work-logs/test/fixtures';
import { button, expect, field, fill, shown, tab, tap, test } from './support';
import { alertsOf, withTray } from './support/alerts';
import { waitForFrame } from './support/socketFrames';

const installed = '?version=1.0.0';
const storeUrls = {
  ios: 'https://apps.example/meokjul',
  android: 'https://play.example/meokjul',
};

const setPolicy = async (
  server,
  minVersion: string,
  recommendedVersion: string,
) =>
  (await server.person('admin')).call(versionRoutes.save, {
    body: { minVersion, recommendedVersion, storeUrls },
  });

const returnToApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** The address that a button hands to the system, which is kept from opening it. */
async function openedBy(page: Page, name: string) {
  await page.evaluate(() => {
    window.open = url => sessionStorage.setItem('opened', url);
  });
  await tap(page, name);
  return (await page.waitForFunction(() => sessionStorage.opened)).jsonValue();
}

test.afterEach(({ server }) => setPolicy(server, '0', '0'));

test('acceptance 11: below the minimum, the notice blocks every screen, also with no network', async ({
  server,
  phone,
}) => {
  const { customer } = await server.site();
  await setPolicy(server, '1.2.0', '1.10.0');
  const page = await phone(customer, { at: installed });
  await expect(page.locator('#root')).toContainText(
    /업데이트가 필요합니다.*1\.0\.0.*1\.2\.0.*1\.10\.0/s,
  );
  expect(await openedBy(page, 'Google Play에서 업데이트')).toBe(
    storeUrls.android,
  );

  const asked = [];
  await page.route('**/api/**', route => {
    asked.push(new URL(route.request().url()).pathname);
    return route.abort();
  });
  await page.reload();
  await expect(page.getByRole('button', { includeHidden: true })).toHaveText([
    'Google Play에서 업데이트',
  ]);
  await expect.poll(() => asked).toEqual(['/api/app-version-policy']);

  await page.unrouteAll();
  await setPolicy(server, '1.0', '1');
  await returnToApp(page);
  await expect(button(page, /망원동/)).toBeVisible();

  await setPolicy(server, '2', '2');
  await returnToApp(page);
  await expect(page.getByRole('button', { includeHidden: true })).toHaveText([
    'Google Play에서 업데이트',
  ]);
});

test('a recommended update can be put off, and a half-filled form survives it', async ({
  server,
  phone,
}) => {
  const page = await phone(undefined, { at: `${installed}&store=ios` });
  await fill(page, { 이메일: 'half@typed' });
  await setPolicy(server, '1.0.0', '1.1.0');
  await returnToApp(page);
  expect(await openedBy(page, 'App Store에서 업데이트')).toBe(storeUrls.ios);
  await expect(field(page, '이메일')).toBeHidden();
  await tap(page, '나중에');
  await Promise.all([
    page.waitForResponse('**/app-version-policy'),
    returnToApp(page),
  ]);
  await fill(page, { 비밀번호: 'still here' });
  await expect(field(page, '이메일')).toHaveValue('half@typed');
});

test('a tapped alert waits behind the notice, and a room under it is not read', async ({
  server,
  phone,
}) => {
  const { customer, staff, project } = await server.site();
  const office = await enter(server.url, staff, project.roomId);
  const unread = async () => (await customer.call(chatRoutes.unread)).count;
  const page = await phone(customer, { ...withTray, at: installed });
  await waitForFrame(page, { type: 'ready' });
  await office.say('내일 뵙겠습니다');
  await expect(alertsOf(page)).toHaveCount(1);
  await setPolicy(server, '2', '2');
  await returnToApp(page);
  await expect(shown(page, '업데이트가 필요합니다')).toBeVisible();
  await alertsOf(page).click();
  await expect(field(page, '메시지')).toBeHidden();

  await setPolicy(server, '1', '2');
  await returnToApp(page);
  await expect(page.getByText('새 메시지 1개')).toBeAttached();
  expect(await unread()).toBe(1);
  await tap(page, '나중에');
  await expect(shown(page, /^내일 뵙겠습니다$/)).toBeVisible();
  await waitForFrame(page, { type: 'room.unread', count: 0 });

  await setPolicy(server, '1', '3');
  await returnToApp(page);
  await expect(button(page, '나중에')).toBeVisible();
  await office.say('두 시입니다');
  await expect(alertsOf(page)).toHaveText([/두 시입니다/]);
  expect(await unread()).toBe(1);
  await tap(page, '나중에');
  await expect.poll(unread).toBe(0);
});

test('an alert tapped at launch waits for the update check, although a policy is saved', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  const page = await phone(site.customer, { ...withTray, at: installed });
  await waitForFrame(page, { type: 'ready' });
  await postLog(site, { summary: '철거 완료' });
  await expect(alertsOf(page)).toHaveCount(1);
  await setPolicy(server, '2', '2');

  // With the clock paused, the held request cannot time out.
  await page.clock.pauseAt(Date.now() + MINUTE);
  const heldRequest = new Promise<Route>(resolve =>
    page.route('**/app-version-policy', resolve, { times: 1 }),
  );
  await page.reload();
  await expect(tab(page, '마이페이지')).toBeVisible();
  await alertsOf(page).click();
  await (await heldRequest).continue();
  await expect(shown(page, '업데이트가 필요합니다')).toBeVisible();
  await page.clock.resume();

  await setPolicy(server, '1', '1');
  await returnToApp(page);
  await expect(shown(page, /^철거 완료$/)).toBeVisible();
});

test('with no policy yet, a server that never answers does not keep the user out', async ({
  phone,
}) => {
  const page = await phone();
  await expect(button(page, '로그인')).toBeVisible();
  await page.evaluate(() => sessionStorage.clear());
  await page.route('**/app-version-policy', () => {});
  await page.reload();
  await expect(button(page, '로그인')).toBeVisible();
});

test('an admin sets the policy, but cannot lock out their own app', async ({
  server,
  phone,
}) => {
  const page = await phone(await server.person('admin'), {
    at: '?version=1.10.0',
  });
  await tab(page, '마이페이지').click();
  await tap(page, /^앱 버전 정책/);
  await fill(page, { '최소 버전': '1.11', '권장 버전': '1.11' });
  await tap(page, '저장');
  await expect(page.getByRole('alert')).toContainText('이 기기도 막힙니다');
  await fill(page, { '최소 버전': '1.9.1' });
  await tap(page, '저장');
  await expect(shown(page, '저장했습니다')).toBeVisible();
  expect(await server.nobody.call(versionRoutes.read)).toMatchObject({
    minVersion: '1.9.1',
    recommendedVersion: '1.11',
  });
});
