import { DAY } from '@meokjul/domain/seoul';
import { PASSWORD } from '../../dev/server/people';
import { photo } from '../support/photos';
import {
  answer,
  button,
  expect,
  fill,
  goOnline,
  restart,
  shown,
  signInAs,
  tab,
  tap,
  test,
} from './support';
import { diskOf, logsOf, openLogs, writeOffline } from './support/unsent';

test('an expired sign-in keeps unsent work for its author, and the next user sees and sends nothing of it', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '창전동 현장' });
  const colleague = await server.person('staff');
  const page = await phone(site.staff);
  await writeOffline(page, site, [photo]);
  server.clock.advance(91 * DAY);
  await goOnline(page);
  await expect(shown(page, '로그인이 만료되었습니다')).toBeVisible();
  await expect
    .poll(async () => (await diskOf(page)).texts)
    .not.toContain('창전동');

  await signInAs(page, colleague);
  await openLogs(page, site);
  await tap(page, '일지 쓰기');
  await fill(page, { '작업 내용': '동료의 일지', '작업 인원': '1' });
  await tap(page, '일지 올리기');
  await expect(button(page, /동료의 일지/)).toBeVisible();
  await expect(shown(page, /지하 방수를/)).toBeHidden();
  expect(await logsOf(site)).toHaveLength(1);
  await tap(page, '뒤로');
  await tab(page, '마이페이지').click();
  await tap(page, '로그아웃');
  await answer(page, '로그아웃');

  await signInAs(page, site.staff);
  await expect
    .poll(() => logsOf(site))
    .toMatchObject([
      { authorId: site.staff.id, photoIds: [expect.any(String)] },
      { authorId: colleague.id },
    ]);
});

test('signing out warns of unsent work, and leaves nothing of the user on the phone', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '대흥동 현장' });
  const page = await phone(site.staff);
  await writeOffline(page, site, [photo]);
  expect(await diskOf(page)).toEqual({
    files: 1,
    texts: expect.stringContaining('지하 방수를'),
  });
  await tap(page, '뒤로');
  await tab(page, '마이페이지').click();
  await tap(page, '로그아웃');
  await expect(page.getByRole('dialog')).toContainText(
    '보내지 않은 항목이 1건',
  );
  await answer(page, '삭제하고 로그아웃');
  await expect(button(page, '로그인')).toBeVisible();
  await expect
    .poll(() => diskOf(page))
    .toEqual({
      files: 0,
      texts: expect.not.stringMatching(`지하 방수를|대흥동|${site.staff.id}`),
    });
});

test('deleting the account also drops its unsent and half-written work', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '염리동 현장' });
  const page = await phone(site.staff);
  await writeOffline(page, site, [photo.subarray(0, 400)]);
  await tab(page, '채팅').click();
  await fill(page, { 메시지: '쓰다 만 글' });
  await goOnline(page);
  await expect(button(page, '보내지 못한 항목 1건')).toBeVisible();
  await tap(page, '뒤로');
  await tab(page, '마이페이지').click();
  await tap(page, '계정 삭제');
  await fill(page, { '현재 비밀번호': PASSWORD });
  await page.getByRole('checkbox').click();
  // The socket tells of the end first, as if the sign-in had merely expired.
  await page.route('**/api/me', async route => {
    const response = await route.fetch();
    await expect(button(page, '로그인')).toBeVisible();
    await route.fulfill({ response });
  });
  await tap(page, '계정 영구 삭제');
  await expect
    .poll(() => diskOf(page))
    .toEqual({
      files: 0,
      texts: expect.not.stringMatching(`지하 방수를|쓰다 만|${site.staff.id}`),
    });
  await expect(shown(page, '로그인이 만료')).toBeHidden();
});

test('storage that cannot be read says so, and a retry finds the unsent work', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '아현동 현장' });
  const page = await phone(site.staff);
  await writeOffline(page, site, [photo]);
  await page.addInitScript(() => {
    const storage = new Proxy(sessionStorage, {
      get: (real, name) => real[name]?.bind?.(real) ?? real[name],
      ownKeys(real) {
        if (!real.mended) {
          throw new Error('The disk cannot be read');
        }
        return Reflect.ownKeys(real);
      },
    });
    Object.defineProperty(window, 'sessionStorage', { value: storage });
  });
  await restart(page);
  await expect(shown(page, '저장된 내용을 열지 못했습니다')).toBeVisible();
  await page.evaluate(() => sessionStorage.setItem('mended', 'yes'));
  await tap(page, '다시 시도');
  await expect(button(page, '전송 대기 1건')).toBeVisible();
});
