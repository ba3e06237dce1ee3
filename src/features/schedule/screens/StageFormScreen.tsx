import { stageRoutes, type Stage } from '@meokjul/domain/stages';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ConfirmDialog,
  DateField,
  FormScreen,
  showToast,
  TextField,
  useOpen,
} from '../../../components';
import { useService } from '../../../infrastructure';
import { useScreens, type ScreenProps } from '../../../routes';
import { ProgressFields } from '../components/ProgressFields';
import { ScheduleLoader } from '../components/ScheduleLoader';
import { ShiftField } from '../components/ShiftField';
import { useScheduleChanged, type Schedule } from '../hooks/useSchedule';
import { useStageForm } from '../hooks/useStageForm';

const Rule = () => <View className="my-1 h-px bg-border" />;

function RemoveStage({ stage: { id, projectId, name } }: { stage: Stage }) {
  const { t } = useTranslation();
  const api = useService('api');
  const screens = useScreens();
  const changed = useScheduleChanged(projectId);
  const fields = useFormContext();
  const question = useOpen();
  return (
    <>
      <Button
        variant="outline"
        icon="Trash2"
        label={t('schedule.remove')}
        onPress={question.open}
      />
      <ConfirmDialog
        {...question.props}
        destructive
        title={t('schedule.removeTitle', { name })}
        body={t('schedule.removeBody')}
        confirmLabel={t('schedule.remove')}
        onConfirm={async () => {
          await api(stageRoutes.remove, { params: { id } });
          // Edits to a stage that is gone are not worth a question on leaving.
          fields.reset();
        }}
        onDone={() => {
          screens.goBack();
          changed();
          showToast(t('schedule.removed'));
        }}
      />
    </>
  );
}

function StageForm({
  schedule,
  stageId,
  title,
}: {
  schedule: Schedule;
  stageId?: string;
  title: string;
}) {
  const { t } = useTranslation();
  const [stage] = useState(schedule.stages.find(({ id }) => id === stageId));
  const form = useStageForm(schedule, stage);
  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t('common.save')}
      doneMessage={t('common.saved')}
    >
      <TextField
        name="name"
        label={t('schedule.name')}
        placeholder={t('schedule.nameExample')}
      />
      {stage && (
        <>
          <ProgressFields stage={stage} />
          <Rule />
        </>
      )}
      <DateField name="plannedStart" label={t('schedule.plannedStart')} />
      <DateField name="plannedEnd" label={t('schedule.plannedEnd')} />
      {stage && (
        <>
          <ShiftField stages={schedule.stages} stageId={stage.id} />
          <Rule />
          <RemoveStage stage={stage} />
        </>
      )}
    </FormScreen>
  );
}

export function StageFormScreen({ route }: ScreenProps<'StageForm'>) {
  const { projectId, stageId } = route.params;
  const { t } = useTranslation();
  const title = t(stageId ? 'schedule.edit' : 'schedule.add');
  return (
    <ScheduleLoader projectId={projectId} title={title}>
      {schedule => (
        <StageForm schedule={schedule} stageId={stageId} title={title} />
      )}
    </ScheduleLoader>
  );
}
