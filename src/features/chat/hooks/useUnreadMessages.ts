import { chatRoutes } from '@meokjul/domain/chat';
import { cacheKeys, useRouteQuery } from '../../../infrastructure';

/** Unread messages in all the rooms that notify the user. */
export const useUnreadMessages = () =>
  useRouteQuery(cacheKeys.unreadMessages, chatRoutes.unread, {}).data?.count;
