import type { Notification } from '@meokjul/domain/notifications';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, Text, type IconName } from '../../../components';
import { useFormat } from '../../../i18n/format';

const icons: Record<Notification['type'], IconName> = {
  log: 'ClipboardList',
  drawing: 'Layers',
  chat: 'MessageCircle',
  contract: 'FileText',
  rewrite: 'FilePenLine',
  quote: 'ReceiptText',
  request: 'Inbox',
};

export function NotificationRow({
  notification,
  onOpen,
}: {
  notification: Notification;
  onOpen(): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, event, read, excerpt, projectName, createdAt } = notification;
  return (
    <Card onPress={onOpen} className="flex-row gap-3 p-4">
      <IconTile name={icons[type]} tone={read ? 'neutral' : 'info'} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" color={read ? 'subtle' : 'foreground'}>
          {t(`notifications.events.${event}`)}
        </Text>
        {excerpt ? (
          <Text
            variant="note"
            color={read ? 'subtle' : 'foreground'}
            numberOfLines={2}
          >
            {excerpt}
          </Text>
        ) : null}
        <Text variant="caption" color="subtle" className="mt-1">
          {[projectName, format.moment(createdAt)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {!read && (
        <View
          role="img"
          aria-label={t('notifications.isUnread')}
          className="mt-2 h-2 w-2 rounded-full bg-primary"
        />
      )}
    </Card>
  );
}
