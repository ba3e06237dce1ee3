import { notificationRoutes } from '@meokjul/domain/notifications';
import { stageRoutes } from '@meokjul/domain/stages';
import { logRoutes } from '@meokjul/domain/workLogs';
import { projectRoutes } from '@meokjul/domain/projects';
import { enter } from '../../server/src/features/chat/test/fixtures';
import { postLog } from '../../server/src/features/work-logs/test/fixtures';
import { photo } from '../support/photos';
import {
  answer,
  button,
  expect,
  fill,
  goOffline,
  goOnline,
  pickFiles,
  restart,
  shown,
  tab,
  tap,
  test,
} from './support';
import { diskOf, logsOf, openLogs, writeOffline } from './support/unsent';

const addStage = site =>
  site.staff.call(stageRoutes.add, {
    params: site.params,
    body: {
      name: '타일 시공',
      plannedStart: '2026-03-02',
      plannedEnd: '2026-03-05',
    },
  });

test('projects, logs and the schedule stay readable after a cold start with no network, until access ends', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '합정동 현장' });
  await postLog(site);
  await addStage(site);
  const page = await phone(site.customer);
  await page.clock.setSystemTime('2026-03-10T15:20+09:00');
  await openLogs(page, site);
  await expect(button(page, /철거를/)).toBeVisible();
  await tab(page, '일정').click();
  await expect(shown(page, '타일 시공').first()).toBeVisible();

  await goOffline(page);
  await page.clock.setSystemTime('2026-03-11T09:00+09:00');
  await restart(page);
  await postLog(site, { summary: '방수를 시작했습니다.' });
  await tap(page, /합정동/);
  await tab(page, '일정').click();
  await expect(shown(page, '타일 시공').first()).toBeVisible();
  await tab(page, '일지').click();
  await expect(button(page, /철거를/)).toBeVisible();
  await expect(
    shown(page, /^오프라인 · 어제 오후 3:2\d에 받은 내용$/),
  ).toBeVisible();
  await expect(button(page, /방수를/)).toBeHidden();

  await goOnline(page);
  await expect(button(page, /방수를/)).toBeVisible();
  await expect(shown(page, /^오프라인/)).toBeHidden();

  await site.staff.call(projectRoutes.edit, {
    params: site.params,
    body: { customerIds: [] },
  });
  await expect
    .poll(async () => (await diskOf(page)).texts)
    .not.toMatch(/철거를|타일 시공/);
});

test('opening a project is enough to read its other tabs offline, each with its own age', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '상수동 현장' });
  await postLog(site);
  await addStage(site);
  const office = await enter(server.url, site.staff, site.project.roomId);
  await office.say('자재는 지하에 있습니다');
  const page = await phone(site.customer);
  await page.clock.setSystemTime('2026-03-10T15:20+09:00');
  await tap(page, /상수동/);
  await expect
    .poll(async () => (await diskOf(page)).texts)
    .toMatch(/^(?=.*workerCount)(?=.*plannedStart)(?=.*senderName)/);

  await page.clock.setSystemTime('2026-03-11T09:00+09:00');
  await site.staff.call(projectRoutes.edit, {
    params: site.params,
    body: { name: '상수동 지하' },
  });
  await restart(page);
  await expect(button(page, /상수동 지하/)).toBeVisible();
  await goOffline(page);
  await tap(page, /상수동/);
  for (const [name, text] of [
    ['일지', /철거를/],
    ['일정', '타일 시공'],
    ['채팅', '자재는 지하에'],
  ]) {
    await tab(page, name).click();
    await expect(shown(page, text).first()).toBeVisible();
    await expect(shown(page, /^오프라인 · 어제 오후 3:2/)).toBeVisible();
  }
});

test('a log with five photos, written offline, survives a restart and reaches the customer once', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '성산동 지하' });
  const page = await phone(site.staff);
  await writeOffline(page, site, Array(5).fill(photo));

  await restart(page);
  await tap(page, '새 현장');
  await expect(button(page, '현장 만들기')).toBeDisabled();
  await expect(shown(page, '오프라인에서는 할 수 없습니다')).toBeVisible();
  await tap(page, '전송 대기 1건');
  await expect(shown(page, /^성산동 지하 · /)).toBeVisible();
  await expect(shown(page, '사진 5장 중 0장 올림')).toBeVisible();
  expect(await logsOf(site)).toEqual([]);

  await goOnline(page);
  await expect(shown(page, '모두 보냈습니다')).toBeVisible();
  const customer = await phone(site.customer);
  await openLogs(customer, site);
  await expect(button(customer, /지하 방수를/)).toHaveCount(1);
  expect((await logsOf(site))[0].photoIds).toHaveLength(5);
  expect(
    (await site.customer.call(notificationRoutes.list)).items,
  ).toMatchObject([{ event: 'log_posted' }]);
  expect((await diskOf(page)).files).toBe(0);
});

test('a log that the server refuses says why, and is put right with nothing retyped', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '연희동 현장' });
  const page = await phone(site.staff);
  await writeOffline(page, site, [photo, photo.subarray(0, 400), photo]);
  await goOnline(page);
  await expect(page.getByRole('alert')).toContainText('파일이 손상되어');
  await expect(button(page, '보내지 못한 항목 1건')).toBeVisible();

  await tap(page, '수정');
  await expect(page.getByRole('alert')).toContainText(
    '사진 2: 파일이 손상되어',
  );
  await tap(page, '사진 2 빼기');
  await tap(page, '일지 올리기');
  await expect(button(page, /^사진 \d\/2$/)).toHaveCount(2);
  await expect(shown(page, /보내지 못/)).toHaveCount(0);
  expect(await logsOf(site)).toMatchObject([
    { summary: '지하 방수를 마쳤습니다.', workerCount: 3 },
  ]);

  await test.step('photos for a log that is deleted meanwhile go into a new one', async () => {
    await tap(page, /지하 방수를/);
    await goOffline(page);
    await tap(page, '일지 관리');
    await answer(page, /^사진 추가/);
    await pickFiles(page, '앨범에서 선택', { 'late.jpg': photo });
    await tap(page, '일지에 추가');
    await expect(shown(page, '일지에 추가할 사진')).toBeVisible();
    await site.staff.call(logRoutes.remove, {
      params: (await logsOf(site))[0],
    });
    await goOnline(page);
    await tap(page, '보내지 못한 항목 1건');
    await tap(page, '새 일지에 넣기');
    await fill(page, { '작업 내용': '남은 사진', '작업 인원': '1' });
    await tap(page, '일지 올리기');
    await expect
      .poll(() => logsOf(site))
      .toMatchObject([
        { summary: '남은 사진', photoIds: [expect.any(String)] },
      ]);
  });
});
