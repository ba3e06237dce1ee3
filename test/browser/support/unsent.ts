import { logRoutes } from '@meokjul/domain/workLogs';
import { expect } from '@playwright/test';
import { fill, pickFiles, shown, tab, tap } from './actions';
import { goOffline } from './signal';

export async function openLogs(page, { project }) {
  await tap(page, new RegExp(project.name));
  await tab(page, '일지').click();
}

/** Leaves a log in the outbox of a phone that is offline. */
export async function writeOffline(page, site, photos: Buffer[]) {
  await openLogs(page, site);
  await expect(shown(page, '아직 일지가 없습니다')).toBeVisible();
  await goOffline(page);
  await tap(page, '일지 쓰기');
  await fill(page, {
    '작업 내용': '지하 방수를 마쳤습니다.',
    '작업 인원': '3',
  });
  await pickFiles(
    page,
    '앨범에서 선택',
    Object.fromEntries(photos.map((bytes, place) => [`${place}.jpg`, bytes])),
  );
  await expect(
    page.getByRole('img', { name: /연결되면 올립니다/ }),
  ).toHaveCount(photos.length);
  await tap(page, '일지 올리기');
  await expect(shown(page, '연결되면 자동으로 올립니다')).toBeVisible();
}

export const logsOf = async ({ customer, params }) =>
  (await customer.call(logRoutes.list, { params })).items;

/** The texts on the phone's disk, and how many files it keeps. */
export const diskOf = page =>
  page.evaluate(async () => {
    const result = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const disk = await result(indexedDB.open(sessionStorage.disk));
    return {
      texts: JSON.stringify(sessionStorage),
      files: await result(disk.transaction('kept').objectStore('kept').count()),
    };
  });
