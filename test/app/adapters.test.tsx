import { accountRoutes } from '@meokjul/domain/accounts';
import { EventType } from '@notifee/react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { request } from 'react-native-permissions';
import Share from 'react-native-share';
import { downloader } from '../../src/features/media/downloader';
import { createPhoneAlerts } from '../../src/infrastructure/alerts/phoneAlerts';
import { createResolver } from '../../src/infrastructure/di/container';
import { serviceFactories } from '../../src/infrastructure/di/services';
import { Unreachable } from '../../src/infrastructure/http/send';
import { createPhoneNetwork } from '../../src/infrastructure/network/phoneNetwork';
import {
  answers,
  becomeAndroid,
  fs,
  namesIn,
  pickedPhoto,
  readUri,
  setSignal,
  writeFile,
} from './phone';
import { newSite, PASSWORD, ports, press } from './support/launch';

const { CacheDir, DocumentDir, LegacyDownloadDir } = fs.dirs;

let get: ReturnType<typeof createResolver>;
beforeEach(() => {
  get = createResolver({ ...ports, ...serviceFactories });
});

describe('the photo picker', () => {
  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'failed'],
    [{ assets: [{}] }, 'failed'],
  ])('reads %j as %s', async (reply, outcome) => {
    launchCamera.mockResolvedValueOnce(reply);
    expect(await get('photoPicker').pick('camera', 1)).toEqual({ outcome });
  });

  test.each([
    ['blocked', 'denied'],
    ['unavailable', 'failed'],
  ])("does not open an iPhone's camera that is %s", async (status, outcome) => {
    request.mockResolvedValueOnce(status);
    expect(await get('photoPicker').pick('camera', 1)).toEqual({ outcome });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('asks Android for no permission, and holds it to the limit and the size', async () => {
    becomeAndroid();
    const assets = [pickedPhoto(), pickedPhoto(), pickedPhoto()];
    launchCamera.mockResolvedValueOnce({ didCancel: true });
    launchImageLibrary.mockResolvedValueOnce({ assets });
    await get('photoPicker').pick('camera', 1);
    expect(await get('photoPicker').pick('gallery', 2)).toMatchObject({
      files: [{ uri: assets[0].uri }, { uri: assets[1].uri }],
    });
    expect(request).not.toHaveBeenCalled();
    expect(launchImageLibrary.mock.lastCall).toMatchObject([
      { maxWidth: 2560, maxHeight: 2560 },
    ]);
  });
});

describe('the document picker', () => {
  test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['ASYNC_OP_IN_PROGRESS', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'failed'],
  ])('reads %s as %s', async (code, outcome) => {
    pick.mockRejectedValueOnce(Object.assign(new Error(), { code }));
    expect(await get('documentPicker').pick(['pdf'])).toEqual({ outcome });
  });

  test("gives its own copy of a provider's nameless file, or fails if that cannot be made", async () => {
    pick.mockResolvedValue([
      { uri: 'content://drive/1', name: null, type: null, size: null },
    ]);
    keepLocalCopy
      .mockResolvedValueOnce([{ status: 'success', localUri: 'file:///copy' }])
      .mockResolvedValueOnce([{ status: 'error' }]);
    expect(await get('documentPicker').pick(['pdf'])).toMatchObject({
      file: { uri: 'file:///copy', type: 'application/octet-stream' },
    });
    expect(await get('documentPicker').pick(['pdf'])).toEqual({
      outcome: 'failed',
    });
  });
});

describe('a download', () => {
  const cached = () => namesIn(`${CacheDir}/files`);
  const download = (fileId: string) =>
    get(downloader)(
      { fileId, fileName: '', mime: 'application/pdf' },
      'full',
      () => {},
    );

  async function drawingId(tokens = {}) {
    const { customer, added } = await newSite('drawing');
    const signIn = await get('api')(accountRoutes.logIn, {
      body: { email: customer.email, password: PASSWORD },
    });
    await get('session').begin({ ...signIn, ...tokens });
    answers.length = 0;
    return added.id;
  }

  test('that meets a 401 renews the token once, keeps only the real file, and is not fetched again', async () => {
    const id = await drawingId({ accessToken: 'dead' });
    const uri = await download(id).done;
    expect(await download(id).done).toBe(uri);
    expect(answers.map(line => line.split(' /')[0])).toEqual([
      '401 GET',
      '200 POST',
      '200 GET',
    ]);
    expect(readUri(uri).toString('latin1', 0, 5)).toBe('%PDF-');
    expect(cached()).toHaveLength(1);
  });

  test('that is refused, cancelled or cut off leaves nothing behind', async () => {
    const id = await drawingId();
    await expect(
      download('00000000-0000-4000-8000-000000000000').done,
    ).rejects.toMatchObject({ code: 'not_found' });

    const transfer = download(id);
    setImmediate(transfer.stop);
    await expect(transfer.done).rejects.toBeInstanceOf(Unreachable);

    setSignal(false);
    await expect(download(id).done).rejects.toBeInstanceOf(Unreachable);
    expect(cached()).toEqual([]);
  });
});

describe('a cached file', () => {
  const file = {
    uri: `file://${CacheDir}/1.pdf`,
    name: '1층 평면도.pdf',
    mime: 'application/pdf',
  };
  beforeEach(() => {
    writeFile(`${CacheDir}/1.pdf`, Buffer.from('plan'));
  });

  test('is saved on an iPhone beside its namesake', async () => {
    await get('downloads').save(file);
    expect(await get('downloads').save(file)).toBe('saved');
    expect(namesIn(DocumentDir)).toEqual([file.name, '1층 평면도 (2).pdf']);
  });

  test('goes through the media store from Android 10, and says when that fails', async () => {
    becomeAndroid(29);
    expect(await get('downloads').save(file)).toBe('saved');
    BlobUtil.MediaCollection.copyToMediaStore.mockRejectedValueOnce(
      new Error(),
    );
    expect(await get('downloads').save(file)).toBe('failed');
    expect(request).not.toHaveBeenCalled();
  });

  test('needs permission on Android 9', async () => {
    becomeAndroid(28);
    request.mockResolvedValueOnce('denied').mockResolvedValueOnce('granted');
    expect(await get('downloads').save(file)).toBe('denied');
    expect(await get('downloads').save(file)).toBe('saved');
    expect(namesIn(LegacyDownloadDir)).toEqual([file.name]);
  });

  test('is shared from the cache under its own name, also the second time', async () => {
    await get('downloads').share(file);
    await get('downloads').share(file);
    const [{ url, failOnCancel }] = Share.open.mock.lastCall;
    expect(url).toBe(`${file.uri}.shared/${encodeURI(file.name)}`);
    expect(String(readUri(url))).toBe('plan');
    expect(failOnCancel).toBe(false);
  });
});

describe('local files', () => {
  test('are kept out of the Files app, of backups and of a cache wipe', async () => {
    const files = get('localFiles');
    await files.keep('a.jpg', pickedPhoto());
    await files.keep('b.jpg', pickedPhoto());
    await files.wipeCache();
    expect(namesIn('/app/Library/unsent')).toEqual(['a.jpg', 'b.jpg']);
    expect(namesIn('/app/tmp')).toEqual([]);
    expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
      '/app/Library/unsent',
    );
  });

  test("forget a photo with the copy that Android's picker hides, and refuse to upload what is gone", async () => {
    becomeAndroid();
    writeFile(`${CacheDir}/other`, Buffer.alloc(1));
    const [photo] = [pickedPhoto(CacheDir), pickedPhoto(CacheDir)];
    await get('localFiles').forgetPicked(photo);
    expect(namesIn(CacheDir)).toEqual(['other']);
    await expect(get('localFiles').formPart(photo)).rejects.toMatchObject({
      code: 'file_damaged',
    });
  });
});

describe('the keychain', () => {
  test('forgets what an earlier install left, and keeps the rest to this device', async () => {
    await setGenericPassword('sign-in', 'from before');
    expect(await get('secureStore').read()).toBeNull();
    await get('secureStore').write('new');
    expect(await get('secureStore').read()).toBe('new');
    expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
      'this device only',
    );
  });

  test('that cannot be decrypted starts the app signed out', async () => {
    getGenericPassword.mockRejectedValueOnce(new Error());
    await get('session').restore();
    expect(get('session').store.getState()).toMatchObject({
      restored: true,
      signIn: null,
    });
  });
});

describe('alerts', () => {
  const native = NativeModules.NotifeeApiModule;
  const shown = (payload: string) => ({ notification: { data: { payload } } });
  const emit = (type: EventType, payload: string) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type,
      detail: shown(payload),
    });

  test('report once the tap that launched the app, and no dismissal', async () => {
    native.getInitialNotification.mockResolvedValueOnce(shown('first'));
    const taps = [];
    createPhoneAlerts().tapped.subscribe(payload => taps.push(payload));
    await waitFor(() => expect(taps).toEqual(['first']));
    emit(EventType.PRESS, 'second');
    emit(EventType.PRESS, 'first');
    emit(EventType.DISMISSED, 'third');
    expect(taps).toEqual(['first', 'second']);
  });

  test('keep a message from being read as HTML on Android alone', async () => {
    const alert = {
      id: '1',
      title: '채팅',
      body: '<b>',
      channelName: '소식',
      payload: '{}',
    };
    await get('alerts').show(alert);
    becomeAndroid();
    await get('alerts').show(alert);
    expect(native.displayNotification.mock.calls).toMatchObject([
      [{ body: '<b>' }],
      [{ body: '&#60;b&#62;' }],
    ]);
  });

  test('say when they were refused', async () => {
    native.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: 0,
    });
    expect(await get('alerts').isAllowed()).toBe(false);
    expect(await get('alerts').isAllowed()).toBe(true);
  });
});

describe('the network', () => {
  test('is probed at our own server, and is never offline while that is unknown', async () => {
    const heard = jest.fn();
    get('network').watch(heard);
    await waitFor(() => expect(answers[0]).toMatch(/^200 HEAD \/health/));
    expect(heard).not.toHaveBeenCalledWith(false);
    setSignal(false);
    expect(heard).toHaveBeenLastCalledWith(false);
  });

  test('is offline where the phone has a link but something else answers', async () => {
    const heard = jest.fn();
    createPhoneNetwork(`${get('serverUrl')}/elsewhere`).watch(heard);
    await waitFor(() => expect(heard).toHaveBeenLastCalledWith(false));
  });
});

describe('the date dialog', () => {
  const props = {
    title: '작업일',
    day: '2026-03-10',
    onPick: jest.fn(),
    onDismiss: jest.fn(),
  };
  const justAfterMidnight = new Date(2026, 2, 1, 0, 5);

  test("on an iPhone gives the phone's own day, once it is confirmed", async () => {
    const DateDialog = get('DateDialog');
    render(<DateDialog {...props} />);
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp: justAfterMidnight.getTime() },
    });
    expect(props.onPick).not.toHaveBeenCalled();
    await press('선택');
    expect(props.onPick).toHaveBeenCalledWith('2026-03-01');
  });

  test('on Android opens once, and closes with its screen', () => {
    becomeAndroid();
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    const dismiss = jest
      .spyOn(DateTimePickerAndroid, 'dismiss')
      .mockResolvedValue(true);
    const DateDialog = get('DateDialog');
    render(<DateDialog {...props} />).rerender(<DateDialog {...props} />);
    expect(open).toHaveBeenCalledTimes(1);
    open.mock.lastCall[0].onValueChange({}, justAfterMidnight);
    expect(props.onPick).toHaveBeenCalledWith('2026-03-01');
    screen.unmount();
    expect(dismiss).toHaveBeenCalledWith('date');
  });
});
