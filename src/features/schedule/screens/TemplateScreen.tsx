import {
  lastPlannedDay,
  layOut,
  stageTemplate,
} from '@meokjul/domain/stagePlan';
import { MAX_WORKING_DAYS, stageRoutes } from '@meokjul/domain/stages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  DateField,
  FieldFrame,
  FormScreen,
  LoadedScreen,
  Notice,
  RowGroup,
  Text,
  useSubmitForm,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { useService } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { Stepper } from '../components/Stepper';
import {
  useSchedule,
  useScheduleChanged,
  type Schedule,
} from '../hooks/useSchedule';
import { useSpanWords } from '../hooks/useSpanWords';

function TemplateForm({ project }: Pick<Schedule, 'project'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const inWords = useSpanWords();
  const api = useService('api');
  const changed = useScheduleChanged(project.id);
  const [daysAt, setDaysAt] = useState<Record<number, number>>();
  const trades = stageTemplate(language).map(({ name, days }, place) => ({
    name,
    days: daysAt?.[place] ?? days,
  }));
  const stages = trades.filter(({ days }) => days > 0);
  const form = useSubmitForm({
    schema: stageRoutes.layOut.body,
    initial: { startDate: project.startDate },
    send: ({ startDate }, clientId) =>
      api(stageRoutes.layOut, {
        params: { id: project.id },
        body: { startDate, stages, clientId },
      }).finally(changed),
  });
  const plans = layOut(form.fields.watch('startDate'), stages);
  const end = lastPlannedDay(plans);

  return (
    <FormScreen
      form={form}
      unsaved={Boolean(daysAt)}
      blocked={end ? undefined : t('schedule.needsStage')}
      title={t('schedule.template')}
      submitLabel={t('schedule.create', { count: stages.length })}
      doneMessage={t('schedule.created')}
    >
      <DateField
        name="startDate"
        label={t('schedule.firstDay')}
        hint={t('schedule.firstDayHint')}
      />
      {end ? (
        <Notice
          tone={end > project.endDate ? 'warning' : 'info'}
          icon="CalendarCheck"
          message={t('schedule.templateOutcome', {
            day: format.shortDay(end),
            due: format.shortDay(project.endDate),
          })}
        />
      ) : null}
      <FieldFrame label={t('schedule.templateDays')}>
        <Text variant="note" color="subtle">
          {t('schedule.templateDaysHint')}
        </Text>
        <RowGroup>
          {trades.map(({ name, days }, place) => {
            const plan = plans.find(other => other.name === name);
            return (
              <View
                key={name}
                className="flex-row flex-wrap items-center gap-2 py-2 pl-4 pr-2"
              >
                <View className="shrink grow basis-[5.5rem]">
                  <Text variant="strong" color={plan ? 'foreground' : 'subtle'}>
                    {name}
                  </Text>
                  <Text variant="caption" color="subtle">
                    {plan
                      ? inWords(plan.plannedStart, plan.plannedEnd)
                      : t('schedule.leftOut')}
                  </Text>
                </View>
                <Stepper
                  label={t('schedule.daysOf', { name })}
                  value={days}
                  min={0}
                  max={MAX_WORKING_DAYS}
                  onChange={count => setDaysAt({ ...daysAt, [place]: count })}
                />
              </View>
            );
          })}
        </RowGroup>
      </FieldFrame>
    </FormScreen>
  );
}

export function TemplateScreen({ route }: ScreenProps<'ScheduleTemplate'>) {
  const { t } = useTranslation();
  return (
    <LoadedScreen
      query={useSchedule(route.params.projectId)}
      title={t('schedule.template')}
    >
      {({ project }) => <TemplateForm project={project} />}
    </LoadedScreen>
  );
}
