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
  Notice,
  RowGroup,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { useService } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { ScheduleLoader } from '../components/ScheduleLoader';
import { StageLabel } from '../components/StageLabel';
import { Stepper } from '../components/Stepper';
import type { Schedule } from '../hooks/useSchedule';
import { useScheduleForm } from '../hooks/useScheduleForm';

function TemplateForm({ project }: Pick<Schedule, 'project'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const api = useService('api');
  const [daysAt, setDaysAt] = useState<Record<number, number>>();
  const trades = stageTemplate(language).map(({ name, days }, index) => ({
    name,
    days: daysAt?.[index] ?? days,
  }));
  const stages = trades.filter(({ days }) => days > 0);
  const form = useScheduleForm(project.id, {
    schema: stageRoutes.layOut.body,
    initial: { startDate: project.startDate },
    send: ({ startDate }, clientId) =>
      api(stageRoutes.layOut, {
        params: { id: project.id },
        body: { startDate, stages, clientId },
      }),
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
          {trades.map(({ name, days }, index) => (
            <View
              key={name}
              className="flex-row flex-wrap items-center gap-2 py-2 pl-4 pr-2"
            >
              <StageLabel
                name={name}
                plan={plans.find(plan => plan.name === name)}
              />
              <Stepper
                label={t('schedule.daysOf', { name })}
                value={days}
                min={0}
                max={MAX_WORKING_DAYS}
                onChange={count => setDaysAt({ ...daysAt, [index]: count })}
              />
            </View>
          ))}
        </RowGroup>
      </FieldFrame>
    </FormScreen>
  );
}

export function TemplateScreen({ route }: ScreenProps<'ScheduleTemplate'>) {
  const { t } = useTranslation();
  return (
    <ScheduleLoader {...route.params} title={t('schedule.template')}>
      {({ project }) => <TemplateForm project={project} />}
    </ScheduleLoader>
  );
}
