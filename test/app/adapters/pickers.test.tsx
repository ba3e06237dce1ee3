import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { becomeAndroid, pickedPhoto } from '../phone';
import { press } from '../support/launch';
import { getService } from '../support/services';

describe('the photo picker', () => {
  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'failed'],
    [{ assets: [{}] }, 'failed'],
  ])('reads %j as %s', async (reply, outcome) => {
    launchCamera.mockResolvedValueOnce(reply);
    expect(await getService('photoPicker').pick('camera', 1)).toEqual({
      outcome,
    });
  });

  test.each([
    ['blocked', 'denied'],
    ['unavailable', 'failed'],
  ])("does not open an iPhone's camera that is %s", async (status, outcome) => {
    request.mockResolvedValueOnce(status);
    expect(await getService('photoPicker').pick('camera', 1)).toEqual({
      outcome,
    });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('asks Android for no permission, and holds it to the limit and the size', async () => {
    becomeAndroid();
    const assets = [pickedPhoto(), pickedPhoto(), pickedPhoto()];
    launchCamera.mockResolvedValueOnce({ didCancel: true });
    launchImageLibrary.mockResolvedValueOnce({ assets });
    await getService('photoPicker').pick('camera', 1);
    expect(await getService('photoPicker').pick('gallery', 2)).toMatchObject({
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
    expect(await getService('documentPicker').pick(['pdf'])).toEqual({
      outcome,
    });
  });

  test("gives its own copy of a provider's nameless file, or fails if that cannot be made", async () => {
    pick.mockResolvedValue([
      { uri: 'content://drive/1', name: null, type: null, size: null },
    ]);
    keepLocalCopy
      .mockResolvedValueOnce([{ status: 'success', localUri: 'file:///copy' }])
      .mockResolvedValueOnce([{ status: 'error' }]);
    expect(await getService('documentPicker').pick(['pdf'])).toMatchObject({
      file: { uri: 'file:///copy', type: 'application/octet-stream' },
    });
    expect(await getService('documentPicker').pick(['pdf'])).toEqual({
      outcome: 'failed',
    });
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
    const DateDialog = getService('DateDialog');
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
    const DateDialog = getService('DateDialog');
    render(<DateDialog {...props} />).rerender(<DateDialog {...props} />);
    expect(open).toHaveBeenCalledTimes(1);
    open.mock.lastCall[0].onValueChange({}, justAfterMidnight);
    expect(props.onPick).toHaveBeenCalledWith('2026-03-01');
    screen.unmount();
    expect(dismiss).toHaveBeenCalledWith('date');
  });
});
