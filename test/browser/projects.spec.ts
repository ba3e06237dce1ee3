import {
  answer,
  button,
  chooseDay,
  expect,
  fill,
  shown,
  tap,
  test,
} from './support';

test('staff open a project, find it, invite a customer and remove them again', async ({
  server,
  phone,
}) => {
  const invitee = await server.person('customer', { displayName: '이도윤' });
  const [staff, customer] = await Promise.all([
    phone(await server.person('staff')),
    phone(invitee),
  ]);

  await tap(staff, '새 현장');
  await fill(staff, {
    현장명: '연남동 주택',
    '현장 주소': '서울 마포구 연남동',
    면적: '25.4평',
  });
  await expect(shown(staff, '83.97㎡')).toBeVisible();
  await chooseDay(staff, '착공일', '2027-03-02');
  await chooseDay(staff, '준공 예정일', '2027-03-01');
  await tap(staff, '현장 만들기');
  await expect(staff.getByRole('alert')).toHaveText(
    '종료일이 시작일보다 빠릅니다.',
  );
  await chooseDay(staff, '준공 예정일', '2027-04-09');
  await tap(staff, '현장 만들기');

  await tap(staff, '현장 관리');
  await answer(staff, /^현장 정보 수정/);
  await fill(staff, { 현장명: '연남동 벽돌집' });
  await tap(staff, '뒤로');
  await answer(staff, '계속 작성');
  await tap(staff, '저장');
  await expect(button(staff, '현장 관리')).toBeVisible();
  await tap(staff, '뒤로');
  await staff.getByRole('searchbox').fill('없는 현장');
  await expect(shown(staff, '조건에 맞는 현장이 없습니다')).toBeVisible();
  await staff.getByRole('searchbox').fill('벽돌');
  await tap(staff, /연남동 벽돌집/);

  await tap(staff, /초대하거나 내보내기/);
  await fill(staff, { '이메일 또는 휴대전화 번호': invitee.email });
  await tap(staff, '초대 보내기');
  await tap(staff, '이도윤 님 연결');
  await answer(staff, '이도윤 님 연결');
  await expect(button(customer, /연남동 벽돌집/)).toBeVisible();

  await tap(staff, '이도윤 님 내보내기');
  await answer(staff, '이도윤 님 내보내기');
  await expect(shown(customer, '아직 진행 중인 공사가 없습니다')).toBeVisible();
});
