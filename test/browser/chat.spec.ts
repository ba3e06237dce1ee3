import AxeBuilder from '@axe-core/playwright';
import { chatRoutes } from '@meokjul/domain/chat';
import type { Page } from '@playwright/test';
import { enter, fillRoom } from '../../server/src/features/chat/test/fixtures';
import { photo } from '../support/photos';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  pickFiles,
  restart,
  shown,
  tab,
  tap,
  test,
} from './support';

const rows = (page: Page) => page.getByTestId('message');
const row = (page: Page, hasText: string) => rows(page).filter({ hasText });

async function openChat(page: Page, name: string) {
  await tap(page, new RegExp(name));
  await tab(page, '채팅').click();
}

async function write(page: Page, text: string) {
  await field(page, '메시지').fill(text);
  await tap(page, '보내기');
}

test('acceptance 10: messages written offline are pending, outlive a restart, and are sent once and in order', async ({
  server,
  phone,
}) => {
  const { customer, staff, project } = await server.site();
  const office = await enter(server.url, staff, project.roomId);
  await office.say('오늘 타일이 들어옵니다');
  const page = await phone(customer);
  await openChat(page, project.name);
  await expect(row(page, '오늘 타일')).toBeVisible();

  await goOffline(page);
  await write(page, '몇 시에요?');
  await expect(row(page, '몇 시에요?')).toContainText('전송 대기');
  await goOnline(page);
  await expect(row(page, '몇 시에요?')).toContainText('전송됨');

  await goOffline(page);
  await write(page, '지하 주차장입니다');
  await office.say('두 시입니다');
  await restart(page);
  await openChat(page, project.name);
  await expect(row(page, '오늘 타일')).toBeVisible();
  await expect(row(page, '지하 주차장입니다')).toContainText('전송 대기');
  await expect(field(page, '메시지')).toHaveValue('');
  await write(page, '곧 올라갑니다');

  await goOnline(page);
  await expect(row(page, '곧 올라갑니다')).toContainText('전송됨');
  const texts = [
    '곧 올라갑니다',
    '지하 주차장입니다',
    '두 시입니다',
    '몇 시에요?',
    '오늘 타일이 들어옵니다',
  ];
  await expect(rows(page)).toContainText(texts);
  await expect(rows(page)).toHaveCount(texts.length);
  const { items } = await staff.call(chatRoutes.history, {
    params: { id: project.roomId },
  });
  expect(items.map(item => item.text)).toEqual(texts);
});

test('unread counts lead to the room, reading clears them, and photos and refusals show', async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '대화하는 현장' });
  const [staff, customer] = await Promise.all([
    phone(site.staff),
    phone(site.customer),
  ]);
  await openChat(staff, site.project.name);
  await expect(shown(staff, '아직 대화가 없습니다')).toBeVisible();
  await write(staff, '안녕하세요');
  await tap(staff, '사진 보내기');
  await pickFiles(staff, '앨범에서 선택', {
    'broken.jpg': Buffer.from('no picture'),
    'tiles.jpg': photo,
  });
  await expect(row(staff, '전송 실패').getByRole('alert')).toContainText(
    '사진만 올릴 수 있습니다',
  );
  await tap(staff, '다시 보내기');
  await tap(staff, '삭제');
  await expect(rows(staff)).toHaveCount(2);

  await expect(tab(customer, '홈, 새 항목 2개')).toBeVisible();
  await expect(tab(customer, '알림, 새 항목 1개')).toBeVisible();
  await tap(customer, /새 메시지 2개/);
  await expect(tab(customer, '채팅')).toContainText('2');
  await tap(customer, '새 메시지 2개');
  await expect(row(customer, '안녕하세요')).toContainText('박소장');
  await expect(
    button(customer, '박소장 님이 보낸 사진').locator('img'),
  ).toBeVisible();
  await expect(rows(staff).first()).toContainText('읽음');

  await tab(customer, '개요').click();
  await write(staff, '하나 더');
  await expect(button(customer, '새 메시지 1개')).toBeVisible();
  await expect(row(staff, '하나 더')).toContainText('전송됨');
  await tap(customer, '새 메시지 1개');
  await expect(row(customer, '하나 더')).toContainText('여기부터 새 메시지');
  await expect(row(staff, '하나 더')).toContainText('읽음');

  await write(customer, '가'.repeat(4001));
  await expect(shown(customer, '4,000자까지')).toBeVisible();
  await field(customer, '메시지').fill('쓰다 만 글');
  const { violations } = await new AxeBuilder({ page: customer })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);

  await tap(customer, '뒤로');
  await expect(tab(customer, '홈')).toBeVisible();
  await expect(tab(customer, '새 항목')).toHaveCount(0);
  await expect(shown(customer, '새 메시지')).toBeHidden();
  await openChat(customer, site.project.name);
  await expect(field(customer, '메시지')).toHaveValue('쓰다 만 글');
  await restart(customer);
  await openChat(customer, site.project.name);
  await expect(field(customer, '메시지')).toHaveValue('쓰다 만 글');
});

test('a long room scrolls back with no jump and a bounded number of rows, and typing renders none', async ({
  server,
  phone,
}) => {
  const { customer, staff, project } = await server.site();
  await fillRoom(server, project.roomId, staff.id, 10_000);
  const page = await phone(customer);
  let letPageThrough: () => void;
  const olderPageAsked = new Promise<void>(asked =>
    page.route(/before=9951/, route => {
      letPageThrough = () => route.continue();
      asked();
    }),
  );
  await openChat(page, project.name);
  await expect(row(page, '#10000')).toBeVisible();

  const list = page.getByRole('group', { name: '대화 내용' });
  const scrollBackTo = (text: string) =>
    expect(async () => {
      await list.evaluate(node => node.scrollBy(0, 500));
      await expect(row(page, text)).toBeAttached({ timeout: 50 });
    }).toPass({ intervals: [20], timeout: 60_000 });
  const placeOf = async (text: string) =>
    Math.round((await row(page, text).boundingBox()).y);

  await scrollBackTo('#9951');
  await row(page, '#9960').scrollIntoViewIfNeeded();
  await olderPageAsked;
  const place = await placeOf('#9960');
  letPageThrough();
  await expect(row(page, '#9950')).toBeAttached();
  expect(await placeOf('#9960')).toBe(place);

  await (await enter(server.url, staff, project.roomId)).say('새 소식');
  await expect(button(page, '새 메시지 1개')).toBeVisible();
  expect(await placeOf('#9960')).toBe(place);

  // React keeps an element's latest props on its node, so the same object means no render.
  const listProps = () =>
    list.evaluateHandle(
      node =>
        node[Object.keys(node).find(key => key.startsWith('__reactProps'))],
    );
  await expect(async () => {
    await field(page, '메시지').clear();
    const before = await listProps();
    await field(page, '메시지').pressSequentially('typing');
    expect(
      await page.evaluate(
        ([one, other]) => one && one === other,
        [before, await listProps()],
      ),
    ).toBe(true);
  }).toPass({ timeout: 20_000 });

  await scrollBackTo('#9500');
  expect(await rows(page).count()).toBeLessThan(200);
  await tap(page, '새 메시지 1개');
  await expect(row(page, '새 소식')).toBeInViewport();
});
