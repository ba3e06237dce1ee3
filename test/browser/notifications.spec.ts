import { DAY } from '@meokjul/domain/seoul';
import { postLog } from '../../server/src/features/work-logs/test/fixtures';
import {
  button,
  expect,
  restart,
  shown,
  signInAs,
  tab,
  tap,
  test,
} from './support';

/** Wide enough for the system's tray to stand beside the phone. */
const withTray = { viewport: { width: 1000, height: 844 } };

const alertsOf = page =>
  page.getByLabel('System notifications').getByRole('button');

/** Launches the app afresh, and waits until its socket is ready for news. */
async function listening(page) {
  const ready = new Promise(resolve =>
    page.on('websocket', socket =>
      socket.on(
        'framereceived',
        ({ payload }) => payload.includes('"ready"') && resolve(page),
      ),
    ),
  );
  await restart(page);
  return ready;
}

test('a tap on a system alert opens its target, after sign-in if that has ended', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  const page = await listening(await phone(site.customer, withTray));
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
  const page = await listening(
    await phone(site.customer, { ...withTray, at: '?deny=alerts' }),
  );
  await tab(page, '알림').click();
  await postLog(site);
  await expect(button(page, /새 작업 일지.*읽지 않음/)).toBeVisible();
  await expect(alertsOf(page)).toHaveCount(0);
  await tap(page, '모두 읽음');
  await expect(shown(page, '새 알림이 없습니다')).toBeVisible();
  await tap(page, '설정에서 알림 켜기');
  await expect(shown(page, '기기 알림이 꺼져')).toBeHidden();
});
