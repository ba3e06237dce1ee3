import type { Page } from '@playwright/test';
import { enter } from '../../server/src/features/chat/test/fixtures';
import { photo } from '../support/photos';
import {
  answer,
  button,
  expect,
  field,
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
import { alertsOf, withTray } from './support/alerts';
import { waitForFrame } from './support/socketFrames';
import { diskOf, logsOf, openLogs } from './support/unsent';

const SUMMARY = '욕실 타일을 절반 붙였습니다.';

const countKeptFiles = async (page: Page) => (await diskOf(page)).files;

/** Fills a new log's form with text and two photos, and waits until its draft is on disk. */
async function writeDraft(page: Page) {
  await tap(page, '일지 쓰기');
  await fill(page, { '작업 내용': SUMMARY, '작업 인원': '3' });
  await page.getByRole('radio', { name: '흐림' }).click();
  await pickFiles(page, '앨범에서 선택', { '1.jpg': photo, '2.jpg': photo });
  await expect
    .poll(() => diskOf(page))
    .toEqual({ files: 2, texts: expect.stringContaining('2.jpg') });
}

const expectNoDraftOnDisk = (page: Page) =>
  expect
    .poll(() => diskOf(page))
    .toEqual({ files: 0, texts: expect.not.stringContaining('drafts/') });

test('a log drafted offline survives a restart, and its draft is deleted once it is posted', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '초안 복원 현장' });
  const page = await phone(site.staff);
  await openLogs(page, site);
  await expect(shown(page, '아직 일지가 없습니다')).toBeVisible();
  await goOffline(page);
  await writeDraft(page);

  await restart(page);
  await openLogs(page, site);
  await tap(page, /^작성 중인 일지/);
  await expect(field(page, '작업 내용')).toHaveValue(SUMMARY);
  await tap(page, '일지 올리기');
  await goOnline(page);

  await expect
    .poll(() => logsOf(site))
    .toMatchObject([
      {
        summary: SUMMARY,
        workerCount: 3,
        weather: 'cloudy',
        photoIds: [expect.any(String), expect.any(String)],
      },
    ]);
  await expectNoDraftOnDisk(page);
});

test('discarding a restored draft deletes it', async ({ server, phone }) => {
  const site = await server.site({ name: '초안 삭제 현장' });
  const page = await phone(site.staff);
  await openLogs(page, site);
  await writeDraft(page);
  await page.reload();
  await openLogs(page, site);
  await tap(page, '일지 쓰기');

  await tap(page, '뒤로');
  await answer(page, '그만두기');

  await expectNoDraftOnDisk(page);
  await expect(shown(page, '아직 일지가 없습니다')).toBeVisible();
});

test('removing a photo from the form deletes its copy', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '초안 사진 현장' });
  const page = await phone(site.staff);
  await openLogs(page, site);
  await writeDraft(page);

  await tap(page, '사진 1 빼기');

  await expect.poll(() => countKeptFiles(page)).toBe(1);
});

test('a draft is not restored in another project', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '초안 있는 현장' });
  const otherSite = await server.site({ name: '초안 없는 현장' });
  const page = await phone(site.staff);
  await openLogs(page, site);
  await writeDraft(page);
  await page.reload();

  await openLogs(page, otherSite);
  await tap(page, '일지 쓰기');

  await expect(field(page, '작업 내용')).toHaveValue('');
  await expect(shown(page, '현장 사진 0/30')).toBeVisible();
});

test('signing out warns of a draft and deletes it', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '초안 로그아웃 현장' });
  const page = await phone(site.staff);
  await openLogs(page, site);
  await writeDraft(page);
  await page.reload();

  await tab(page, '마이페이지').click();
  await tap(page, '로그아웃');
  await answer(page, '삭제하고 로그아웃');

  await expect(button(page, '로그인')).toBeVisible();
  await expectNoDraftOnDisk(page);
});

test('a draft that is posted from a second form is gone from the first', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '초안 중복 현장' });
  const customerSocket = await enter(
    server.url,
    site.customer,
    site.project.roomId,
  );
  const page = await phone(site.staff, withTray);
  await waitForFrame(page, { type: 'ready' });
  await openLogs(page, site);
  await writeDraft(page);

  // The alert opens the project again, on top of the first form.
  await customerSocket.say('오늘 일지는요?');
  await alertsOf(page).click();
  await tab(page, '일지').click();
  await tap(page, /^작성 중인 일지/);
  await tap(page, '일지 올리기');
  await expect(button(page, '사진 2/2')).toBeVisible();
  await tap(page, '뒤로');

  await expect(field(page, '작업 내용')).toHaveValue('');
});
