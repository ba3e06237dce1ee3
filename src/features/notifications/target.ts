import type { Role } from '@meokjul/domain/accounts';
import type { Notification } from '@meokjul/domain/notifications';
import type { ScreenParams } from '../../routes';

type Target = {
  [Name in keyof ScreenParams]: { name: Name; params: ScreenParams[Name] };
}[keyof ScreenParams];

/** The screen that a notification opens. */
export function targetOf(notification: Notification, role: Role): Target {
  const { type, event, targetId } = notification;
  // Only a request has no project.
  const projectId = notification.projectId ?? '';
  switch (type) {
    case 'log':
      return { name: 'Log', params: { projectId, logId: targetId } };
    case 'drawing':
      return { name: 'Project', params: { projectId, screen: 'Drawings' } };
    case 'chat':
      return { name: 'Project', params: { projectId, screen: 'Chat' } };
    case 'contract':
    case 'rewrite':
      return {
        name:
          event === 'id_review_needed' && role === 'admin'
            ? 'IdReview'
            : 'Contract',
        params: { projectId, contractId: targetId },
      };
    case 'quote':
      return { name: 'ExtraQuote', params: { projectId, quoteId: targetId } };
    case 'request':
      return { name: 'Request', params: { requestId: targetId } };
  }
}
