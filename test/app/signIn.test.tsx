import { screen } from '@testing-library/react-native';
import { launch, newPhone, signIn } from './support/launch';

test('a wrong password is shown inline, the right one opens Home, and a restart stays signed in', async () => {
  const phone = newPhone();
  const app = launch(phone);
  await signIn('customer', 'not right');
  expect(
    await screen.findByText('이메일 또는 비밀번호가 맞지 않습니다.'),
  ).toBeOnTheScreen();

  await signIn('customer');
  expect(await screen.findByText('망원동 한강뜰 아파트')).toBeOnTheScreen();
  expect(screen.getByText('84.97㎡ (25.7평)')).toBeOnTheScreen();
  expect(screen.getByText('가구·주방')).toBeOnTheScreen();
  expect(screen.getByText('75%')).toBeOnTheScreen();

  app.unmount();
  launch(phone);
  expect(await screen.findByText('망원동 한강뜰 아파트')).toBeOnTheScreen();
});

test('a prospect sees the empty Home', async () => {
  launch();
  await signIn('prospect');
  expect(
    await screen.findByText('아직 진행 중인 공사가 없습니다'),
  ).toBeOnTheScreen();
});
