import { postLog } from '../../server/src/features/work-logs/test/fixtures';
import {
  button,
  expect,
  goOffline,
  goOnline,
  restart,
  tab,
  tap,
  test,
} from './support';

async function openLogs(page) {
  await tap(page, /망원동/);
  await tab(page, '일지').click();
}

test('projects and logs stay readable after a cold start with no network', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  await postLog(site);
  const page = await phone(site.customer);
  await openLogs(page);
  await expect(button(page, /철거를/)).toBeVisible();

  await goOffline(page);
  await restart(page);
  await postLog(site, { summary: '방수를 시작했습니다.' });
  await openLogs(page);
  await expect(button(page, /철거를/)).toBeVisible();
  await expect(button(page, /방수를/)).toBeHidden();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  await goOnline(page);
  await expect(button(page, /방수를/)).toBeVisible();
});
