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
          className="min-h-14 rounded-2xl bg-warning-fill px-4 py-3 active:opacity-70"
        >
          <View className="flex-row items-center gap-2">
            <Icon name={icons[action.kind]} color="on-warning" />
            <Text variant="strong" color="on-warning" className="flex-1">
              {t(`documents.pending.${action.kind}`, { number: action.number })}
            </Text>
            <Icon name="ChevronRight" color="on-warning" />
          </View>
          <Text tabular variant="note" color="on-warning" className="ml-7">
            {format.won(action.total)}
          </Text>
        </Pressable>
      ))}
    </View>
  ) : null;
}
