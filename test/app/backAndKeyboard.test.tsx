import { versionRoutes } from '@meokjul/domain/appVersion';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
} from 'react-native';
import { getVersion } from 'react-native-device-info';
import { launchCamera } from 'react-native-image-picker';
import { becomeAndroid, namesIn, pickedPhoto } from './phone';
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

// Jest resolves React Native's iOS modules, whose BackHandler does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const exitApp = jest.spyOn(BackHandler, 'exitApp');

beforeEach(() => becomeAndroid());

const emitDeviceEvent = (name: string, event?: object) =>
  act(async () => DeviceEventEmitter.emit(name, event));

/** Android sends Back to an open modal's window, and to the activity only when there is none. */
function pressHardwareBack() {
  const modal = screen
    .UNSAFE_queryAllByType(Modal)
    .find(({ props }) => props.visible);
  return modal
    ? act(async () => modal.props.onRequestClose())
    : emitDeviceEvent('hardwareBackPress');
}

const waitForModalToClose = () =>
  waitFor(() => expect(screen.queryAllByTestId('modal').length).toBe(0));

async function launchAsCustomer(addition?: string) {
  const { customer } = await newSite(addition);
  launch();
  await signIn(customer);
}

describe('over a screen', () => {
  test('Back closes a dialog without confirming it', async () => {
    await launchAsCustomer();
    await press('마이페이지', 'tab');
    await press('로그아웃');
    await screen.findByText('로그아웃할까요?');

    await pressHardwareBack();

    await waitForModalToClose();
    await see('계정 삭제');
  });

  test('Back closes a sheet', async () => {
    await launchAsCustomer();
    await press('포트폴리오', 'tab');
    await press('공간 유형: 전체');
    await screen.findByTestId('modal');

    await pressHardwareBack();

    await waitForModalToClose();
    await see('저희가 완성한 공간');
  });
});

describe('in a form', () => {
  beforeEach(async () => {
    await launchAsCustomer();
    await press(/^새 견적 문의/);
    await screen.findByLabelText('지역');
  });

  test('Back leaves at once if nothing was entered', async () => {
    await pressHardwareBack();

    await see('내 공사');
  });

  test('Back asks before input is dropped, and leaves once that is confirmed', async () => {
    await type('지역', '서울 은평구');

    await pressHardwareBack();
    await answer('그만두기');

    await see('내 공사');
  });

  test('a second Back dismisses the question and keeps the input', async () => {
    await type('지역', '서울 은평구');
    await pressHardwareBack();
    await screen.findByText('작성을 그만둘까요?');

    await pressHardwareBack();

    await waitForModalToClose();
    expect(screen.getByLabelText('지역')).toHaveDisplayValue('서울 은평구');
  });
});

describe('in signing', () => {
  beforeEach(async () => {
    await launchAsCustomer('contract');
    await press(/망원동 아파트/);
    await press(/계약 항목에 동의해 주세요/);
    await press('모든 항목에 동의', 'checkbox');
    await screen.findByRole('checkbox', {
      name: '모든 항목에 동의',
      checked: true,
    });
    await press('서명하기');
    launchCamera.mockResolvedValueOnce({ assets: [pickedPhoto()] });
    await press('사진 찍기');
    await see('이 사진으로 확인받기');
  });

  test('Back from the ID photo returns to the guide and deletes the photo', async () => {
    await pressHardwareBack();

    await see('사진 찍기');
    await waitFor(() => expect(namesIn('/app/tmp')).toEqual([]));
  });

  test('Back from the confirmation returns to the pad with the signature kept', async () => {
    await press('이 사진으로 확인받기');
    await drawSignature();
    await press('다음');
    await see('최종 확인');

    await pressHardwareBack();

    expect(await screen.findByLabelText('서명란')).toBeVisible();
    expect(screen.getByRole('button', { name: '다음' })).toBeEnabled();
  });

  test('Back from the pad returns to the contract, and signing resumes at the pad', async () => {
    await press('이 사진으로 확인받기');
    await screen.findByLabelText('서명란');

    await pressHardwareBack();
    await press('서명하기');

    expect(await screen.findByLabelText('서명란')).toBeVisible();
  });
});

describe('on the update notice', () => {
  beforeAll(async () => {
    const send = await elsewhere((await newSite('admin')).added);
    await send(versionRoutes.save, {
      body: {
        minVersion: '0.10.0',
        recommendedVersion: '1.0.0',
        storeUrls: {
          ios: 'https://apps.example/meokjul',
          android: 'https://play.example/meokjul',
        },
      },
    });
  });

  test('Back exits the app and does not pass a required update', async () => {
    getVersion.mockReturnValue('0.9.0');
    launch();
    await see('업데이트가 필요합니다');

    await pressHardwareBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
    await see('업데이트가 필요합니다');
    expect(screen.queryByLabelText('비밀번호', { hidden: true })).toBeNull();
  });

  test('Back dismisses a recommended update', async () => {
    getVersion.mockReturnValue('0.11.0');
    launch();
    await see('새 버전이 나왔습니다');

    await pressHardwareBack();

    expect(await screen.findByLabelText('비밀번호')).toBeVisible();
    expect(exitApp).not.toHaveBeenCalled();
  });
});

describe('with the keyboard open in chat', () => {
  const keyboardFrame = { screenX: 0, screenY: 350, width: 360, height: 290 };

  beforeEach(async () => {
    await launchAsCustomer();
    await press(/망원동 아파트/);
    await press(/채팅/, 'tab');
    await screen.findByLabelText('메시지');
    await emitDeviceEvent('keyboardDidShow', { endCoordinates: keyboardFrame });
  });

  test('the screen is padded by the part of it that the keyboard covers', async () => {
    const container = screen
      .UNSAFE_getAllByType(KeyboardAvoidingView)
      .at(-1)
      .findByType('View');

    fireEvent(container, 'layout', {
      persist() {},
      nativeEvent: { layout: { x: 0, y: 24, width: 360, height: 568 } },
    });

    await waitFor(() =>
      expect(container).toHaveStyle({
        paddingBottom: 24 + 568 - keyboardFrame.screenY,
      }),
    );
  });

  test('the project tabs are hidden until the keyboard closes', async () => {
    expect(screen.queryAllByRole('tab').length).toBe(0);

    await emitDeviceEvent('keyboardDidHide');

    expect(screen.queryAllByRole('tab').length).toBe(6);
  });
});
