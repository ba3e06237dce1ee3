import { versionRoutes } from '@meokjul/domain/appVersion';
import { chatRoutes } from '@meokjul/domain/chat';
import { projectRoutes } from '@meokjul/domain/projects';
import { requestRoutes } from '@meokjul/domain/quoteRequests';
import { MINUTE } from '@meokjul/domain/seoul';
import { logRoutes } from '@meokjul/domain/workLogs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { getGenericPassword } from 'react-native-keychain';
import { request } from 'react-native-permissions';
import Share from 'react-native-share';
import {
  answers,
  disk,
  exchange,
  fs,
  namesIn,
  pickedPhoto,
  readUri,
  setSignal,
} from './phone';
import {
  answer,
  drawSignature,
  elsewhere,
  launch,
  newSite,
  press,
  see,
  signIn,
  type,
} from './support/launch';

const SITE = /망원동 아파트/;

async function open(who, tab: RegExp, site = SITE) {
  launch();
  await signIn(who);
  await press(site);
  await press(tab, 'tab');
}

/** Staff see every test's project, so this one gets a name of its own. */
async function openLogsAsStaff() {
  const { staff, params } = await newSite('log');
  const send = await elsewhere(staff);
  await send(projectRoutes.edit, { params, body: { name: staff.email } });
  await open(staff, /일지/, new RegExp(staff.email));
  return { send, params };
}

test('a wrong password is shown and spoken, the right one opens Home, and a restart stays signed in', async () => {
  const { customer } = await newSite();
  const app = launch();
  await signIn(customer, 'not right');
  const refusal = '이메일 또는 비밀번호가 맞지 않습니다.';
  await see(refusal);
  await waitFor(() =>
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith(refusal, { queue: true }),
  );

  await signIn(customer);
  await see(SITE);
  await see('84㎡ (25.4평)');

  app.unmount();
  launch();
  await see(SITE);
});

test('staff post a log with photos past a refused camera, and delete it by way of two dialogs', async () => {
  const { send, params } = await openLogsAsStaff();
  const newestLog = async () =>
    (await send(logRoutes.list, { params })).items[0];

  await press('일지 쓰기');
  await type('작업 내용', '거실 목공을 마쳤습니다.');
  await type('작업 인원', '4');
  request.mockResolvedValueOnce('blocked');
  await press('사진 찍기');
  await press('설정 열기');
  expect(Linking.openSettings).toHaveBeenCalled();
  launchImageLibrary.mockResolvedValueOnce({
    assets: [pickedPhoto(), pickedPhoto(), pickedPhoto()],
  });
  await press('앨범에서 선택');
  await see(/3\/30/);
  await press('일지 올리기');
  await press(/, 거실 목공을 마쳤습니다/);
  const log = await newestLog();
  expect(log).toMatchObject({
    summary: '거실 목공을 마쳤습니다.',
    workerCount: 4,
  });
  expect(log.photoIds).toHaveLength(3);
  await waitFor(() => expect(namesIn('/app/Library/unsent')).toEqual([]));

  await press('일지 관리');
  await answer(/^일지 삭제/);
  await screen.findByRole('button', { name: '취소' });
  await answer('일지 삭제');
  await screen.findByRole('button', { name: '일지 쓰기' });
  expect((await newestLog()).id).not.toBe(log.id);
});

test('staff open the photo viewer, the schedule and the contract form, which asks before it is dropped', async () => {
  await openLogsAsStaff();
  await press('사진 1/1');
  await press('닫기');
  await press(/일정/, 'tab');
  await press(/문서/, 'tab');
  await press('문서 발행');
  await answer(/^계약서/);
  fireEvent.changeText(await screen.findByDisplayValue('김고객'), '김서연');
  await press('뒤로');
  await answer('그만두기');
  expect(
    await screen.findByRole('button', { name: '문서 발행' }),
  ).toBeVisible();
});

test('chat written with no signal shows as pending, and then arrives in order with its photos', async () => {
  const { customer, staff, project } = await newSite();
  const send = await elsewhere(staff);
  await open(customer, /채팅/);
  await type('메시지', '안녕하세요');
  await press('보내기');
  await see('전송됨');

  const pending = () => screen.queryAllByText('전송 대기').length;
  setSignal(false);
  await type('메시지', '타일은 이 색으로 할게요');
  await press('보내기');
  launchImageLibrary.mockResolvedValueOnce({
    assets: [pickedPhoto(), pickedPhoto()],
  });
  await press('사진 보내기');
  await press('앨범에서 선택');
  await waitFor(() => expect(pending()).toBe(3));

  setSignal(true);
  await waitFor(() => expect(pending()).toBe(0));
  const { items } = await send(chatRoutes.history, {
    params: { id: project.roomId },
  });
  expect(items).toMatchObject([
    { imageId: expect.any(String) },
    { imageId: expect.any(String) },
    { text: '타일은 이 색으로 할게요' },
    { text: '안녕하세요' },
  ]);
});

test('a prospect sends a quote request once its budget is the right way round', async () => {
  const { added: prospect } = await newSite('prospect');
  launch();
  await signIn(prospect);
  await see('아직 진행 중인 공사가 없습니다');
  await press('견적 문의');
  await press('아파트', 'radio');
  await type('면적', '84');
  await type('지역', '서울 은평구');
  await type('최소 예산', '3천만');
  await type('최대 예산', '2천만');
  await press(/다음 달/, 'radio');
  await press('문의 보내기');
  await see('최대 예산이 최소 예산보다 적습니다.');

  await type('최대 예산', '40,000,000');
  await press('문의 보내기');
  await see('문의를 보냈습니다');
  const send = await elsewhere(prospect);
  expect((await send(requestRoutes.list, {})).items[0]).toMatchObject({
    status: 'received',
    areaM2: 84,
    budgetMin: 30_000_000,
    budgetMax: 40_000_000,
  });
});

test('a customer consents, shows an ID and signs, and the ID photo leaves the phone', async () => {
  await open((await newSite('contract')).customer, /개요/);
  await press(/계약 항목에 동의해 주세요/);
  await press('모든 항목에 동의', 'checkbox');
  await screen.findByRole('checkbox', {
    name: '모든 항목에 동의',
    checked: true,
  });
  await press('서명하기');

  launchCamera.mockResolvedValueOnce({ assets: [pickedPhoto()] });
  await press('사진 찍기');
  await press('이 사진으로 확인받기');
  await drawSignature();
  expect(namesIn('/app/tmp')).toEqual([]);
  await press('다음');
  await press(/전자서명으로 계약하는 데 동의/, 'checkbox');
  await press(/계약에 서명$/);
  await see('계약이 체결되었습니다');

  await press('서명본 다운로드');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  expect(readUri(Share.open.mock.lastCall[0].url).includes('/ByteRange')).toBe(
    true,
  );
});

test('a customer approves an extra quote with a signature, and its buttons go', async () => {
  await open((await newSite('quote')).customer, /개요/);
  await press(/추가 견적 1호를 확인해 주세요/);
  await press('승인');
  await drawSignature();
  await press('1,650,000원 승인');
  await see('김고객 님이 서명하고 승인했습니다');
  expect(screen.queryByRole('button', { name: /^(승인|거절)$/ })).toBeNull();
});

test('a drawing is shown and saved, and signing out wipes all but the saved copy', async () => {
  await open((await newSite('drawing')).customer, /도면/);
  await press(/PDF/);
  await press('다운로드');
  await see('파일 앱에 저장했습니다');
  const { source, trustAllCerts } = screen.UNSAFE_getByType('Pdf').props;
  const [saved] = namesIn(fs.dirs.DocumentDir);
  const bytes = disk.get(`${fs.dirs.DocumentDir}/${saved}`);
  expect(saved).toBe('1층 평면도.pdf');
  expect(bytes.toString('latin1', 0, 5)).toBe('%PDF-');
  expect(readUri(source.uri)).toBe(bytes);
  expect(trustAllCerts).toBe(false);

  await press('뒤로');
  await press('뒤로');
  await press('마이페이지', 'tab');
  await press('로그아웃');
  await answer('로그아웃');
  await screen.findByLabelText('비밀번호');
  await waitFor(() => expect(namesIn(fs.dirs.CacheDir)).toEqual([]));
  expect(await getGenericPassword()).toBe(false);
  expect(namesIn(fs.dirs.DocumentDir)).toEqual([saved]);
});

test('an image that fails under an old token is asked for again under a new one', async () => {
  const { customer } = await newSite('log');
  launch();
  await signIn(customer);
  await see(SITE);
  const cover = () => screen.UNSAFE_getByType('Image');
  const [before] = cover().props.source;

  const later = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() + 20 * MINUTE);
  fireEvent(cover(), 'error');
  later.mockRestore();

  await waitFor(() =>
    expect(cover().props.source[0].headers).not.toEqual(before.headers),
  );
  const [after] = cover().props.source;
  expect(answers.filter(line => line.includes('/refresh'))).toHaveLength(1);
  expect(await exchange('GET', after.uri, after.headers).done).toMatchObject({
    status: 200,
    headers: { 'content-type': 'image/jpeg' },
  });
});

test('below the minimum version, the only way on is to the store', async () => {
  const storeUrls = {
    ios: 'https://apps.example/meokjul',
    android: 'https://play.example/meokjul',
  };
  const send = await elsewhere((await newSite('admin')).added);
  await send(versionRoutes.save, {
    body: { minVersion: '0.10.0', recommendedVersion: '1.0.0', storeUrls },
  });
  getVersion.mockReturnValue('0.9.0');
  launch();
  await press('App Store에서 업데이트');
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(storeUrls.ios),
  );
  expect(screen.getAllByRole('button', { hidden: true })).toHaveLength(1);
});
