import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge, IconButton } from '../../../components';
import { useScreens, type ProjectTabProps } from '../../../routes';
import { useProject } from '../../projects';

/** Leads to a project's unread messages from its header, since the Chat chip may be scrolled out of sight. */
export function UnreadButton({ projectId }: ProjectTabProps) {
  const { t } = useTranslation();
  const screens = useScreens();
  const count = useProject(projectId).data?.unreadCount;
  return count ? (
    <View>
      <IconButton
        icon="MessageCircle"
        label={t('chat.newMessages', { count })}
        onPress={() =>
          screens.navigate('Project', { projectId, screen: 'Chat' })
        }
      />
      <View
        aria-hidden
        className="pointer-events-none absolute right-0 top-0.5"
      >
        <CountBadge count={count} />
      </View>
    </View>
  ) : null;
}
