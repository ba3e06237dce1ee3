import { EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createPhoneAlerts } from '../../../src/infrastructure/alerts/phoneAlerts';
import { createPhoneNetwork } from '../../../src/infrastructure/network/phoneNetwork';
import { answers, becomeAndroid, setSignal } from '../phone';
import { getService } from '../support/services';

describe('the keychain', () => {
  test('forgets what an earlier install left, and keeps the rest to this device', async () => {
    await setGenericPassword('sign-in', 'from before');
    expect(await getService('secureStore').read()).toBeNull();
    await getService('secureStore').write('new');
    expect(await getService('secureStore').read()).toBe('new');
    expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
      'this device only',
    );
  });

  test('that cannot be decrypted starts the app signed out', async () => {
    getGenericPassword.mockRejectedValueOnce(new Error());
    await getService('session').restore();
    expect(getService('session').store.getState()).toMatchObject({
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
    await getService('alerts').show(alert);
    becomeAndroid();
    await getService('alerts').show(alert);
    expect(native.displayNotification.mock.calls).toMatchObject([
      [{ body: '<b>' }],
      [{ body: '&#60;b&#62;' }],
    ]);
  });

  test('say when they were refused', async () => {
    native.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: 0,
    });
    expect(await getService('alerts').isAllowed()).toBe(false);
    expect(await getService('alerts').isAllowed()).toBe(true);
  });
});

describe('the network', () => {
  test('is probed at our own server, and is never offline while that is unknown', async () => {
    const heard = jest.fn();
    getService('network').watch(heard);
    await waitFor(() => expect(answers[0]).toMatch(/^200 HEAD \/health/));
    expect(heard).not.toHaveBeenCalledWith(false);
    setSignal(false);
    expect(heard).toHaveBeenLastCalledWith(false);
  });

  test('is offline where the phone has a link but something else answers', async () => {
    const heard = jest.fn();
    createPhoneNetwork(`${getService('serverUrl')}/elsewhere`).watch(heard);
    await waitFor(() => expect(heard).toHaveBeenLastCalledWith(false));
  });
});
