import { accountRoutes } from '@meokjul/domain/accounts';
import { showAddress } from '@meokjul/domain/addresses';
import { DEFAULT_TERMS } from '@meokjul/domain/contractTerms';
import { firmRoutes } from '@meokjul/domain/firm';
import { sampleFirm } from '../../dev/sample/cast';
import { PASSWORD } from '../../dev/server/people';
import { contractAt } from '../../server/src/features/contracts/test/fixtures';
import { newEmail, newPhone } from '../support/server';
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

test('a phone-only customer moves to e-mail: adds one, changes its password and removes the number', async ({
  server,
  phone,
}) => {
  const person = await server.person('customer', {
    email: undefined,
    phone: newPhone(),
  });
  const page = await phone(person);
  const email = newEmail();
  await tab(page, '마이페이지').click();
  await tap(page, `휴대전화 번호 ${showAddress(person.phone)}`);
  await expect(shown(page, '유일한 로그인 방법')).toBeVisible();
  await tap(page, '뒤로');

  await tap(page, '이메일 등록되지 않음');
  await fill(page, { 이메일: email });
  await tap(page, '인증번호 받기');
  const code = await server.codeSentTo(email);
  await fill(page, {
    인증번호: code === '000000' ? '111111' : '000000',
    비밀번호: 'first words',
  });
  await tap(page, '저장');
  await expect(page.getByRole('alert')).toContainText('인증번호가 맞지 않거나');
  await fill(page, { 인증번호: code });
  await tap(page, '저장');

  await tap(page, /^휴대전화 번호/);
  await tap(page, '번호 삭제');
  await tap(page, '인증번호 받기');
  await fill(page, { 인증번호: await server.codeSentTo(email) });
  await tap(page, '번호 삭제');
  await expect(button(page, '휴대전화 번호 등록되지 않음')).toBeVisible();
  expect((await server.takeMessageTo(email)).text).toContain(
    '번호가 바뀌었습니다',
  );

  await tap(page, '비밀번호 변경');
  await fill(page, {
    '현재 비밀번호': 'forgotten',
    '새 비밀번호': 'second words',
  });
  await tap(page, '비밀번호 변경');
  await expect(page.getByRole('alert')).toHaveText('비밀번호가 맞지 않습니다.');
  await tap(page, '비밀번호 대신 인증번호로 확인');
  await fill(page, { 인증번호: await server.codeSentTo(email) });
  await tap(page, '비밀번호 변경');
  await expect(button(page, `이메일 ${email}`)).toBeVisible();
  const { user } = await server.nobody.call(accountRoutes.logIn, {
    body: { email, password: 'second words' },
  });
  expect(user).toMatchObject({ id: person.id, phone: null });
});

test("an admin edits their own profile and the firm's, which a customer then reads", async ({
  server,
  phone,
}) => {
  const admin = await server.person('admin');
  await admin.call(firmRoutes.save, {
    body: { ...sampleFirm, terms: '우리 회사의 조건' },
  });
  const page = await phone(admin);
  await tab(page, '마이페이지').click();
  await page.getByRole('switch', { checked: true }).click();
  await tap(page, '내 정보 수정');
  await fill(page, { 이름: '강민석', 직함: '대표이사' });
  await tap(page, '저장');
  await expect(shown(page, '대표이사')).toBeVisible();
  expect(await admin.call(accountRoutes.me)).toMatchObject({
    displayName: '강민석',
    reminders: false,
  });

  await tap(page, /^회사 정보 수정/);
  await fill(page, { 사업자등록번호: '123 45 67899' });
  await expect(shown(page, '검증 숫자가 맞지 않습니다')).toBeVisible();
  await fill(page, { 사업자등록번호: '0001234560' });
  await tap(page, '기본 문안으로 되돌리기');
  await answer(page, '기본 문안으로 되돌리기');
  await expect(field(page, '기본 계약 조건')).toHaveValue(DEFAULT_TERMS);
  await tap(page, '저장');
  await expect(page.getByRole('switch', { checked: false })).toBeVisible();
  expect((await admin.call(firmRoutes.read)).terms).toBeNull();

  const customer = await phone(await server.person());
  await tab(customer, '마이페이지').click();
  await tap(customer, `회사 정보 ${sampleFirm.name}`);
  await expect(shown(customer, '000-12-34560')).toBeVisible();
  await expect(shown(customer, sampleFirm.licenceNumber)).toBeVisible();
});

test('a customer downloads their signed contract, then deletes the account', async ({
  server,
  phone,
}) => {
  const site = await server.site();
  await contractAt(server, site, 'signed');
  await server.jobsDone();
  const page = await phone(site.customer);
  await tab(page, '마이페이지').click();
  await tap(page, '계정 삭제');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, /: 공사 계약서/),
  ]);
  expect(download.suggestedFilename()).toMatch(/계약서.*\.pdf$/);
  await answer(page, 'Done');

  await fill(page, { '현재 비밀번호': PASSWORD });
  await tap(page, '계정 영구 삭제');
  await expect(page.getByRole('alert')).toHaveText('필수 항목입니다.');
  await page.getByRole('checkbox').click();
  await tap(page, '계정 영구 삭제');
  await expect(button(page, '로그인')).toBeVisible();
  await expect(shown(page, '로그인이 만료')).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toContain(site.customer.id);
  expect((await site.customer.request(accountRoutes.me)).status).toBe(401);
});
