import { accountRoutes } from '@meokjul/domain/accounts';
import { DAY, MINUTE } from '@meokjul/domain/seoul';
import { PASSWORD } from '../../dev/server/people';
import { newEmail, newPhone } from '../support/server';
import { answer, button, expect, fill, shown, tab, tap, test } from './support';

test('acceptance 1: a new sign-up reads the terms and lands on the empty Home', async ({
  server,
  phone,
}) => {
  const page = await phone();
  const email = newEmail();
  await tap(page, '회원가입');
  await fill(page, { 이메일: email });
  await tap(page, '인증번호 받기');
  await fill(page, {
    인증번호: await server.codeSentTo(email),
    비밀번호: 'short',
    이름: '정하린',
  });
  await tap(page, '가입하고 시작하기');
  await expect(page.getByRole('alert')).toHaveText([
    '8자 이상 입력해 주세요.',
    '가입하려면 동의가 필요합니다.',
  ]);
  await tap(page, '이용약관');
  await expect(shown(page, '서비스의 내용')).toBeVisible();
  await tap(page, '뒤로');
  await fill(page, { 비밀번호: PASSWORD });
  await page.getByRole('checkbox').click();
  await tap(page, '가입하고 시작하기');
  await expect(shown(page, '아직 진행 중인 공사가 없습니다')).toBeVisible();
  await tap(page, '견적 문의');
  await expect(button(page, '문의 보내기')).toBeVisible();
  await tap(page, '뒤로');
  await tap(page, '포트폴리오');
  await expect(button(page, '공간 유형: 전체')).toBeVisible();
});

test('a phone code signs a newcomer up, after a wrong code and a name', async ({
  server,
  phone,
}) => {
  const page = await phone();
  const number = newPhone();
  await tab(page, '휴대전화로 로그인').click();
  await fill(page, { '휴대전화 번호': number.replace('+82', '0') });
  await tap(page, '인증번호 받기');
  const code = await server.codeSentTo(number);
  await fill(page, { 인증번호: code === '000000' ? '111111' : '000000' });
  await tap(page, '로그인');
  await expect(page.getByRole('alert')).toContainText('인증번호가 맞지 않거나');
  await fill(page, { 인증번호: code });
  await tap(page, '로그인');
  await fill(page, { 이름: '이도윤' });
  await page.getByRole('checkbox').click();
  await tap(page, '가입하고 시작하기');
  await expect(shown(page, '이도윤 님, 안녕하세요')).toBeVisible();
});

test('sign-in explains an unreachable server and a wrong password, and a reset gets in', async ({
  server,
  phone,
}) => {
  const { email } = await server.person();
  const page = await phone(undefined, { locale: 'en-GB' });
  await fill(page, { 'E-mail': email, Password: 'forgotten' });
  await page.route('**/auth/login', route => route.abort(), { times: 1 });
  await tap(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText(
    'Cannot reach the server',
  );
  await tap(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('is incorrect');
  await tap(page, 'Forgot password');
  await tap(page, 'Send me a code');
  await fill(page, {
    Code: await server.codeSentTo(email),
    'New password': 'remembered now',
  });
  await tap(page, 'Set password and sign in');
  await expect(shown(page, 'No projects yet')).toBeVisible();
});

test('an expired token is refreshed once, and an ended sign-in returns to the form', async ({
  server,
  phone,
}) => {
  const { customer } = await server.site();
  const page = await phone(customer);
  await expect(button(page, /망원동/)).toBeVisible();
  const refreshes = [];
  page.on(
    'request',
    request =>
      request.url().endsWith('/auth/refresh') && refreshes.push(request),
  );
  server.clock.advance(16 * MINUTE);
  await tap(page, /망원동/);
  await tab(page, '일지').click();
  await expect(shown(page, '공사가 시작되면')).toBeVisible();
  expect(refreshes).toHaveLength(1);

  server.clock.advance(91 * DAY);
  await page.reload();
  await expect(shown(page, '로그인이 만료되었습니다')).toBeVisible();
  await expect(button(page, '로그인')).toBeVisible();
});

test('My page changes the language, for mail too, and signs out for good', async ({
  server,
  phone,
}) => {
  const person = await server.person();
  const page = await phone(person);
  await tab(page, '마이페이지').click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect
    .poll(async () => (await person.call(accountRoutes.me)).language)
    .toBe('en');
  await tap(page, 'Sign out');
  await answer(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});
