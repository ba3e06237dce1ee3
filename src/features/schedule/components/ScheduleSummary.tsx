import { lastPlannedDay } from '@meokjul/domain/stagePlan';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Notice, Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useIsStaff } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { ProgressSummary } from '../../projects';
import type { Schedule } from '../hooks/useSchedule';
import { stageColors } from '../stageColors';

const { not_started: plannedColor, ...actualColors } = stageColors;

const Key = ({ label, colors }: { label: string; colors: string[] }) => (
  <View className="flex-row items-center gap-1.5">
    <View className="h-1.5 w-9 flex-row gap-0.5">
      {colors.map(color => (
        <View key={color} className={`flex-1 rounded-full bg-${color}`} />
      ))}
    </View>
    <Text variant="caption" color="subtle">
      {label}
    </Text>
  </View>
);

/** The overall bar, when the work should end, and the key to the bars below. */
export function ScheduleSummary({ project, stages }: Schedule) {
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const isStaff = useIsStaff();
  const open = stages.filter(stage => stage.status !== 'done');
  const end = lastPlannedDay(open);
  return (
    <View className="gap-3 px-6 pt-4">
      <Card className="gap-3 p-5">
        <ProgressSummary project={project} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="note" color="subtle">
            {t('schedule.doneCount', {
              done: stages.length - open.length,
              total: stages.length,
            })}
          </Text>
          {end ? (
            <Text variant="note" color="subtle">
              {t('schedule.endsOn', { day: format.shortDay(end) })}
            </Text>
          ) : null}
        </View>
      </Card>
      {isStaff && end && end > project.endDate ? (
        <Notice
          tone="warning"
          message={t('schedule.pastProjectEnd', {
            day: format.shortDay(project.endDate),
          })}
        >
          <Button
            compact
            variant="outline"
            label={t('projects.edit')}
            onPress={() => screens.navigate('ProjectForm', { project })}
          />
        </Notice>
      ) : null}
      <View
        aria-hidden
        className="flex-row flex-wrap justify-end gap-x-4 pr-1 pt-1"
      >
        <Key label={t('schedule.planned')} colors={[plannedColor]} />
        <Key
          label={t('schedule.actual')}
          colors={Object.values(actualColors)}
        />
      </View>
    </View>
  );
}
