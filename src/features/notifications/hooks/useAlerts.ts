import type { Notification } from '@meokjul/domain/notifications';
import type { ServerFrame } from '@meokjul/domain/socket';
import {
  getFocusedRouteNameFromRoute,
  StackActions,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useService, useUser } from '../../../infrastructure';
import { useScreens, type ScreenParams } from '../../../routes';
import { useIsLaunchCheckDone, useIsUnderNotice } from '../../app-update';
import { targetOf } from '../target';
import { useAlertPermission } from './useAlertPermission';
import { useMarkRead } from './useNotifications';

/** Gives a test of whether a notification is about the chat room that is in front. */
function useIsRoomInFront() {
  const screens = useScreens();
  const underNotice = useIsUnderNotice();
  return ({ type, projectId }: Notification) => {
    const { routes, index } = screens.getState();
    const front = routes[index];
    return (
      type === 'chat' &&
      !underNotice &&
      front?.name === 'Project' &&
      (front.params as ScreenParams['Project']).projectId === projectId &&
      getFocusedRouteNameFromRoute(front) === 'Chat'
    );
  };
}

function useRaising() {
  const { t } = useTranslation();
  const alerts = useService('alerts');
  const connection = useService('connection');
  const session = useService('session');
  const isRoomInFront = useIsRoomInFront();

  async function raise(notification: Notification) {
    if (AppState.currentState === 'active' && isRoomInFront(notification)) {
      return;
    }
    const { targetId, event, projectName, excerpt } = notification;
    await alerts.show({
      id: targetId,
      title: t(`notifications.events.${event}`),
      body: [projectName, excerpt].filter(Boolean).join(' · '),
      channelName: t('notifications.channel'),
      payload: JSON.stringify(notification),
    });
  }

  const hear = useEffectEvent((frame: ServerFrame) => {
    if (frame.type === 'notification.new') {
      // The list is the complete record, so an alert that the system refuses loses nothing.
      raise(frame.notification).catch(() => {});
    } else if (frame.type === 'room.unread' && frame.count === 0) {
      alerts.dismiss(frame.roomId);
    }
  });

  useEffect(() => {
    const stopListening = connection.listen(frame => hear(frame));
    return () => {
      stopListening();
      if (!session.store.getState().signIn) {
        alerts.dismissAll();
      }
    };
  }, [alerts, connection, session]);
}

function useTaps() {
  const { tapped } = useService('alerts');
  const session = useService('session');
  const isRoomInFront = useIsRoomInFront();
  const markRead = useMarkRead();
  const screens = useScreens();
  const user = useUser();

  const follow = useEffectEvent(async (payload: string) => {
    const notification: Notification = JSON.parse(payload);
    if (notification.userId === user.id) {
      if (!isRoomInFront(notification)) {
        const { name, params } = targetOf(notification, user.role);
        screens.dispatch(StackActions.push(name, params));
      }
      await markRead(notification).catch(() => {});
    }
    // If that showed the sign-in to have ended, the tap waits for the next one.
    if (session.store.getState().signIn && tapped.getState() === payload) {
      tapped.setState(null);
    }
  });

  const waiting = useStore(tapped);
  const underNotice = useIsUnderNotice();
  const isLaunchCheckDone = useIsLaunchCheckDone();
  useEffect(() => {
    if (waiting && isLaunchCheckDone && !underNotice) {
      follow(waiting);
    }
  }, [waiting, isLaunchCheckDone, underNotice]);
}

/**
 * Raises a system alert for each notification, and opens the target of a tapped one.
 * Call it in the first screen behind sign-in, so that a tap waits for the update check and for that.
 */
export function useAlerts() {
  useAlertPermission();
  useRaising();
  useTaps();
}
