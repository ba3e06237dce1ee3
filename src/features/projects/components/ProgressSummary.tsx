import type { Project } from '@meokjul/domain/projects';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ProgressBar, Text } from '../../../components';

/** The current stage and the overall percent, over a bar. */
export function ProgressSummary({
  project: { currentStage, progressPct },
}: {
  project: Project;
}) {
  const { t } = useTranslation();
  const color = progressPct === 100 ? 'success' : 'primary';
  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-3">
        <View className="flex-1">
          <Text variant="caption" color="subtle">
            {t('projects.currentStage')}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong" className="shrink">
              {currentStage?.name ?? t('projects.noStages')}
            </Text>
            {currentStage?.status === 'delayed' && (
              <Badge tone="danger" label={t('projects.delayed')} />
            )}
          </View>
        </View>
        <Text variant="sheetTitle" color={color} tabular>
          {progressPct}%
        </Text>
      </View>
      <ProgressBar
        pct={progressPct}
        color={color}
        label={t('projects.progress')}
      />
    </View>
  );
}
