import { stageRoutes, type Stage } from '@meokjul/domain/stages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import {
  Card,
  FormScreen,
  IconButton,
  LoadedScreen,
  Text,
  useSubmitForm,
} from '../../../components';
import { useService } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import {
  useSchedule,
  useScheduleChanged,
  type Schedule,
} from '../hooks/useSchedule';
import { useSpanWords } from '../hooks/useSpanWords';

/** A stage that a colleague removes meanwhile drops out, and one that they add goes last. */
const inOrder = (stages: Stage[], ids: string[]) => [
  ...ids.flatMap(id => stages.filter(stage => stage.id === id)),
  ...stages.filter(stage => !ids.includes(stage.id)),
];
const idsOf = (stages: Stage[]) => stages.map(stage => stage.id);

function StageOrder({ project, stages }: Schedule) {
  const { t } = useTranslation();
  const inWords = useSpanWords();
  const api = useService('api');
  const changed = useScheduleChanged(project.id);
  const [lastMoved, setLastMoved] = useState<string>();
  const form = useSubmitForm({
    schema: stageRoutes.reorder.body,
    initial: { stageIds: idsOf(stages) },
    send: ({ stageIds }) =>
      api(stageRoutes.reorder, {
        params: { id: project.id },
        body: { stageIds: idsOf(inOrder(stages, stageIds)) },
      }).finally(changed),
  });
  const ordered = inOrder(stages, form.fields.watch('stageIds'));

  function move({ id, name }: Stage, place: number) {
    const ids = idsOf(ordered).filter(other => other !== id);
    ids.splice(place, 0, id);
    form.fields.setValue('stageIds', ids, { shouldDirty: true });
    setLastMoved(id);
    AccessibilityInfo.announceForAccessibility(
      t('schedule.movedTo', { name, place: place + 1 }),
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
        {ordered.map((stage, place) => (
          <View
            key={stage.id}
            className={`-mt-px flex-row flex-wrap items-center justify-end border-t border-border py-2 pl-4 pr-1 ${stage.id === lastMoved ? 'bg-muted' : 'bg-card'}`}
          >
            <View className="shrink grow basis-[8rem]">
              <Text variant="strong">
                {place + 1}. {stage.name}
              </Text>
              <Text variant="caption" color="subtle">
                {inWords(stage.plannedStart, stage.plannedEnd)}
              </Text>
            </View>
            <IconButton
              icon="ArrowUp"
              label={t('schedule.moveUp', { name: stage.name })}
              disabled={place === 0}
              onPress={() => move(stage, place - 1)}
            />
            <IconButton
              icon="ArrowDown"
              label={t('schedule.moveDown', { name: stage.name })}
              disabled={place === ordered.length - 1}
              onPress={() => move(stage, place + 1)}
            />
          </View>
        ))}
      </Card>
    </FormScreen>
  );
}

export function StageOrderScreen({ route }: ScreenProps<'StageOrder'>) {
  const { t } = useTranslation();
  return (
    <LoadedScreen
      query={useSchedule(route.params.projectId)}
      title={t('schedule.reorder')}
    >
      {schedule => <StageOrder {...schedule} />}
    </LoadedScreen>
  );
}
