import type { PendingAction, Project } from '@meokjul/domain/projects';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useScreens } from '../../../routes';

const icons = {
  consent: 'ListChecks',
  sign: 'PenLine',
  approve: 'ReceiptText',
} as const;

/** What awaits the customer. Each row opens its contract or its quote. */
export function PendingRows({
  project: { id: projectId, pendingActions },
}: {
  project: Project;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useScreens();
  const open = ({ kind, targetId }: PendingAction) =>
    kind === 'approve'
      ? navigate('ExtraQuote', { projectId, quoteId: targetId })
      : navigate('Contract', { projectId, contractId: targetId });
  return pendingActions.length > 0 ? (
    <View className="gap-2">
      {pendingActions.map(action => (
        <Pressable
          key={action.targetId}
          role="button"
          onPress={() => open(action)}
          className="min-h-14 flex-row items-center gap-3 rounded-2xl bg-warning-fill px-4 py-3 active:opacity-70"
        >
          <Icon name={icons[action.kind]} size={24} color="on-warning" />
          <View className="flex-1">
            <Text variant="strong" color="on-warning">
              {t(`documents.pending.${action.kind}`, { number: action.number })}
            </Text>
            <Text tabular variant="note" color="on-warning">
              {format.won(action.total)}
            </Text>
          </View>
          <Icon name="ChevronRight" color="on-warning" />
        </Pressable>
      ))}
    </View>
  ) : null;
}
