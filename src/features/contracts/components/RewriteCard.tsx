import type { RewriteRequest } from '@meokjul/domain/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { toneOf } from '../../../theme';

export function RewriteCard({ request }: { request: RewriteRequest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, reason, staffReply, createdAt } = request;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text role="heading" variant="strong">
            {t('contracts.rewrite.request')}
          </Text>
          <Text variant="caption" color="subtle">
            {format.moment(createdAt)}
          </Text>
        </View>
        <Badge
          label={t(`contracts.rewrite.status.${status}`)}
          tone={toneOf[status]}
        />
      </View>
      <Text selectable>{reason}</Text>
      {staffReply ? (
        <View className="gap-1 rounded-xl bg-muted p-3">
          <Text variant="caption" color="subtle">
            {t('contracts.rewrite.answer')}
          </Text>
          <Text selectable>{staffReply}</Text>
        </View>
      ) : null}
    </Card>
  );
}
