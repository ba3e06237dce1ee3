import { stageRoutes } from '@meokjul/domain/stages';
import {
  answer,
  button,
  expect,
  field,
  fill,
  shown,
  tab,
  tap,
  test,
} from './support';

test("staff update, shift, add, reorder and remove stages, and the customer's screens follow", async ({
  server,
  phone,
}) => {
  const site = await server.site({ name: '공정표 현장' });
  await site.staff.call(stageRoutes.layOut, {
    params: site.params,
    body: {
      startDate: '2026-03-02',
      stages: ['철거', '목공', '도배'].map(name => ({ name, days: 2 })),
    },
  });
  const [staff, customer] = await Promise.all([
    phone(site.staff),
    phone(site.customer),
  ]);
  for (const page of [staff, customer]) {
    await tap(page, /공정표 현장/);
    await tab(page, '일정').click();
  }
  const overall = customer.getByRole('progressbar', { name: '전체 진행률' });

  await tap(staff, /^철거/);
  await staff.getByRole('radio', { name: '완료' }).click();
  await expect(field(staff, '진행률 (%)')).toHaveValue('100');
  await fill(staff, { '진행률 (%)': '65' });
  await staff.getByRole('radio', { name: '지연' }).click();
  await fill(staff, { '뒤 공정 미루기 (작업일)': '3' });
  await expect(
    shown(staff, /남은 공정 2개가 .*3월 9일에 시작해/),
  ).toBeVisible();
  await tap(staff, '저장');
  await expect(overall).toHaveAttribute('aria-valuenow', '22');
  await expect(shown(customer, /^계획 3월/)).toHaveText([
    '계획 3월 2~3일',
    '계획 3월 9~10일',
    '계획 3월 11~12일',
  ]);

  await tap(staff, '공정 추가');
  await fill(staff, { 공정명: '중문' });
  await tap(staff, '저장');
  await tap(staff, '순서 바꾸기');
  await tap(staff, '중문 위로');
  await tap(staff, '저장');
  await tap(staff, /^목공 시작 전/);
  await fill(staff, { 공정명: '고치다 만 이름' });
  await tap(staff, '공정 삭제');
  await answer(staff, '공정 삭제');
  await expect(button(staff, '공정 추가')).toBeVisible();
  await expect(shown(customer, /^(목공|중문|도배)$/)).toHaveText([
    '중문',
    '도배',
  ]);

  await tap(customer, '뒤로');
  await tap(staff, /^철거/);
  await fill(staff, { '진행률 (%)': '100' });
  await tap(staff, '저장');
  await expect(button(customer, /공정표 현장/)).toContainText(/중문.*33%/);
});
