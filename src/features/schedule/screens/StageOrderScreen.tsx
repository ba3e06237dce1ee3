import { stageRoutes, type Stage } from '@meokjul/domain/stages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Card, FormScreen, IconButton, Text } from '../../../components';
import { useService } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { ScheduleLoader } from '../components/ScheduleLoader';
import { StageLabel } from '../components/StageLabel';
import type { Schedule } from '../hooks/useSchedule';
import { useScheduleForm } from '../hooks/useScheduleForm';

/** A stage that a colleague removes meanwhile drops out, and one that they add goes last. */
const inOrder = (stages: Stage[], ids: string[]) => [
  ...ids.flatMap(id => stages.filter(stage => stage.id === id)),
  ...stages.filter(stage => !ids.includes(stage.id)),
];
const idsOf = (stages: Stage[]) => stages.map(stage => stage.id);

function StageOrder({ project, stages }: Schedule) {
  const { t } = useTranslation();
  const api = useService('api');
  const [lastMoved, setLastMoved] = useState<string>();
  const form = useScheduleForm(project.id, {
    schema: stageRoutes.reorder.body,
    initial: { stageIds: idsOf(stages) },
    send: ({ stageIds }) =>
      api(stageRoutes.reorder, {
        params: { id: project.id },
        body: { stageIds: idsOf(inOrder(stages, stageIds)) },
      }),
  });
  const ordered = inOrder(stages, form.fields.watch('stageIds'));

  function move({ id, name }: Stage, index: number) {
    const ids = idsOf(ordered).filter(other => other !== id);
    ids.splice(index, 0, id);
    form.fields.setValue('stageIds', ids, { shouldDirty: true });
    setLastMoved(id);
    AccessibilityInfo.announceForAccessibility(
      t('schedule.movedTo', { name, place: index + 1 }),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('schedule.reorder')}
      submitLabel={t('common.save')}
      doneMessage={t('common.saved')}
    >
      <Text variant="note" color="subtle">
        {t('schedule.reorderHint')}
      </Text>
      <Card>
        {ordered.map((stage, index) => (
          <View
            key={stage.id}
            className={`-mt-px flex-row flex-wrap items-center justify-end border-t border-border py-2 pl-4 pr-1 ${stage.id === lastMoved ? 'bg-muted' : 'bg-card'}`}
          >
            <StageLabel name={`${index + 1}. ${stage.name}`} plan={stage} />
            <View className="flex-row">
              <IconButton
                icon="ArrowUp"
                label={t('schedule.moveUp', { name: stage.name })}
                disabled={index === 0}
                onPress={() => move(stage, index - 1)}
              />
              <IconButton
                icon="ArrowDown"
                label={t('schedule.moveDown', { name: stage.name })}
                disabled={index === ordered.length - 1}
                onPress={() => move(stage, index + 1)}
              />
            </View>
          </View>
        ))}
      </Card>
    </FormScreen>
  );
}

export function StageOrderScreen({ route }: ScreenProps<'StageOrder'>) {
  const { t } = useTranslation();
  return (
    <ScheduleLoader {...route.params} title={t('schedule.reorder')}>
      {schedule => <StageOrder {...schedule} />}
    </ScheduleLoader>
  );
}
