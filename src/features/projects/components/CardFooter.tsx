import { MOST_UNREAD } from '@meokjul/domain/chat';
import type { Project } from '@meokjul/domain/projects';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Meta } from '../../../components';
import { useFormat } from '../../../i18n/format';

/** The latest log's date, and what awaits the user. */
export function CardFooter({
  project: { latestLogDate, pendingActions, unreadCount },
}: {
  project: Project;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-border px-4 py-3">
      <Meta
        icon="ClipboardList"
        text={
          latestLogDate
            ? t('projects.latestLog', { day: format.recentDay(latestLogDate) })
            : t('projects.noLogs')
        }
      />
      <View className="max-w-full flex-row flex-wrap gap-2">
        {unreadCount > 0 && (
          <Badge
            tone="info"
            label={
              unreadCount < MOST_UNREAD
                ? t('chat.newMessages', { count: unreadCount })
                : t('chat.manyNewMessages')
            }
          />
        )}
        {pendingActions[0] && (
          <Badge
            tone="warning"
            label={
              pendingActions.length > 1
                ? t('projects.waiting', { count: pendingActions.length })
                : t(`documents.pendingBadge.${pendingActions[0].kind}`)
            }
          />
        )}
      </View>
    </View>
  );
}
