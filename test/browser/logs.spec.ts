import {
  postLog,
  sitePhoto,
} from '../../server/src/features/work-logs/test/fixtures';
import { photo, picture } from '../support/photos';
import {
  answer,
  button,
  expect,
  fill,
  pickFiles,
  shown,
  tab,
  tap,
  test,
} from './support';

async function openLogs(page, name) {
  await tap(page, new RegExp(name));
  await tab(page, '일지').click();
}

test('acceptance 4: a log with three photos appears on top, with a notification and no reload', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '서교동 현장' });
  await postLog(site);
  const [staff, customer] = await Promise.all([
    phone(site.staff),
    phone(site.customer),
  ]);
  await Promise.all(
    [staff, customer].map(page => openLogs(page, '서교동 현장')),
  );

  await tap(staff, '일지 쓰기');
  await fill(staff, {
    '작업 내용': '거실 목공을 마쳤습니다.',
    '작업 인원': '4명',
  });
  const sideways = await picture(200, 100)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await pickFiles(staff, '앨범에서 선택', {
    'a.jpg': sideways,
    'b.jpg': photo,
    'c.jpg': photo,
  });
  await tap(staff, '일지 올리기');

  await expect(button(customer, /마쳤습니다/)).toContainText([
    '거실 목공',
    '철거',
  ]);
  await expect(button(customer, /^사진 \d\/3$/).locator('img')).toHaveCount(3);
  await expect(button(customer, '사진 1/3').locator('img')).toHaveJSProperty(
    'naturalHeight',
    200,
  );
  await tap(customer, '뒤로');
  await tab(customer, '알림, 새 항목 2개').click();
  await tap(customer, /새 작업 일지.*거실 목공.*읽지 않음/);
  await expect(shown(customer, '현장 사진 (3)')).toBeVisible();
  await tap(customer, '뒤로');
  await expect(tab(customer, '알림, 새 항목 1개')).toBeVisible();
});

test('staff add photos past a refused camera and a failed upload, then edit and delete the log', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '상수동 현장' });
  await postLog(site);
  const page = await phone(site.staff, { at: '?deny=camera' });
  await openLogs(page, '상수동 현장');
  await tap(page, /철거를/);
  await tap(page, '일지 관리');
  await answer(page, /^사진 추가/);
  await tap(page, '사진 찍기');
  await expect(button(page, '설정 열기')).toBeVisible();
  await page.route('**/api/media', route => route.abort(), { times: 1 });
  await pickFiles(page, '앨범에서 선택', { 'a.jpg': photo });
  await tap(page, '사진 1 다시 올리기');
  await pickFiles(page, '앨범에서 선택', { 'cut.jpg': photo.subarray(0, 400) });
  await expect(page.getByRole('alert')).toContainText(
    '사진 2: 파일이 손상되어',
  );
  await tap(page, '사진 2 빼기');
  await tap(page, '일지에 추가');
  await expect(button(page, '사진 1/1')).toBeVisible();

  await tap(page, '일지 관리');
  await answer(page, /^일지 수정/);
  await fill(page, { '작업 내용': '철거와 반출' });
  await tap(page, '저장');
  await expect(shown(page, /^수정됨$/)).toBeVisible();
  await tap(page, '일지 관리');
  await answer(page, /^일지 삭제/);
  await answer(page, '일지 삭제');
  await expect(shown(page, '아직 일지가 없습니다')).toBeVisible();
});

test("the form offers Seoul's date on a phone in another zone", async ({
  server,
  phone,
}) => {
  const { staff } = await server.site({ name: '공덕동 현장' });
  const page = await phone(staff, { timezoneId: 'America/Los_Angeles' });
  await openLogs(page, '공덕동 현장');
  await page.clock.setSystemTime('2026-03-10T08:30+09:00');
  await tap(page, '일지 쓰기');
  await expect(button(page, '작업일: 2026년 3월 10일 (화)')).toBeVisible();
});

test('Home takes one request, and each page of logs one', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  for (let day = 1; day <= 25; day++) {
    await postLog(site, { summary: `작업 ${day}번째` });
  }
  const page = await phone(site.customer);
  const asked = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => new URL(name).pathname)
        .filter(path => path.includes('/projects'))
        .sort(),
    );
  await expect(button(page, /망원동/)).toBeVisible();
  expect(await asked()).toEqual(['/api/projects']);
  await openLogs(page, '망원동');
  await button(page, /작업 25번째/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(button(page, /작업 1번째/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
  const logs = `/api/projects/${site.project.id}/logs`;
  expect(await asked()).toEqual([
    '/api/projects',
    logs,
    logs,
    `/api/projects/${site.project.id}/stages`,
  ]);
});

test('the viewer swipes, pinches and double-taps', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  await postLog(site, {
    photoIds: await Promise.all([site, site].map(sitePhoto)),
  });
  const page = await phone(site.customer);
  await openLogs(page, '망원동');
  await tap(page, '사진 1/2');
  const screen = await page.context().newCDPSession(page);
  const touch = (type, xs = []) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ x, y: 420, id })),
    });
  async function slide(from: number[], to: number[]) {
    await touch('touchStart', from);
    for (let step = 1; step <= 10; step++) {
      await touch(
        'touchMove',
        from.map((x, finger) => x + ((to[finger] - x) * step) / 10),
      );
    }
    await touch('touchEnd');
  }
  const width = async () =>
    Math.round(
      (
        await page
          .getByRole('img', { name: /^사진/ })
          .locator('img')
          .first()
          .boundingBox()
      ).width,
    );

  await expect.poll(width).toBe(390);
  await slide([330], [60]);
  await expect(shown(page, '2 / 2')).toBeVisible();
  await slide([170, 220], [60, 330]);
  await expect.poll(width).toBeGreaterThan(700);
  await Promise.all([
    touch('touchStart', [200]),
    touch('touchEnd'),
    touch('touchStart', [200]),
    touch('touchEnd'),
  ]);
  await expect.poll(width).toBe(390);
});
