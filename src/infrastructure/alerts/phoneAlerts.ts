import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import palette from '../../theme/palette.json';
import type { Alerts } from './alerts';

const CHANNEL_ID = 'news';

/** Android reads a notification's texts as HTML. */
const asText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`)
    : text;

export function createPhoneAlerts(): Alerts {
  const tapped = createStore<string | null>(() => null);
  const heard = new Set<unknown>();

  // A tap can come by any of three ways, and one that launches the app comes by two.
  function hear(notification?: Notification) {
    const payload = notification?.data?.payload;
    if (typeof payload === 'string' && !heard.has(payload)) {
      heard.add(payload);
      tapped.setState(payload);
    }
  }
  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      hear(detail.notification);
    }
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  notifee.getInitialNotification().then(first => hear(first?.notification));

  return {
    tapped,
    async requestPermission() {
      await notifee.requestPermission();
    },
    async isAllowed() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return (
        authorizationStatus !== AuthorizationStatus.DENIED &&
        !(await notifee.isChannelBlocked(CHANNEL_ID))
      );
    },
    async show({ id, title, body, channelName, payload }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title: asText(title),
        body: asText(body),
        data: { payload },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: palette.light.primary,
          // Without it, a tap does not open the app.
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },
    dismiss: id => notifee.cancelDisplayedNotification(id),
    dismissAll: () => notifee.cancelDisplayedNotifications(),
  };
}
