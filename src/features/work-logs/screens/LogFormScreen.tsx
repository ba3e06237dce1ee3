import { seoulDay } from '@meokjul/domain/seoul';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  DateField,
  FormScreen,
  Notice,
  TextField,
} from '../../../components';
import type { ScreenProps } from '../../../routes';
import { PhotosField } from '../../media';
import { useLogForm } from '../hooks/useLogForm';
import { useQueuedMessage } from '../hooks/useLogOutbox';
import { useWeathers } from '../hooks/useWeathers';

function LogForm({ route }: ScreenProps<'LogForm'>) {
  const { log } = route.params;
  const { t } = useTranslation();
  const { form, uploads, unsaved, isRestored, deleteDraft } = useLogForm(
    route.params,
  );
  const queuedMessage = useQueuedMessage();
  const weathers = useWeathers(log?.weather);
  return (
    <FormScreen
      form={form}
      worksOffline={!log}
      unsaved={unsaved}
      onDiscard={deleteDraft}
      title={t(log ? 'logs.edit' : 'logs.write')}
      submitLabel={t(log ? 'common.save' : 'logs.post')}
      doneMessage={log ? t('common.saved') : queuedMessage}
    >
      {isRestored && <Notice tone="info" message={t('logs.draftRestored')} />}
      <DateField
        name="date"
        label={t('logs.date')}
        latest={seoulDay(Date.now())}
      />
      <TextField
        multiline
        name="summary"
        label={t('logs.summary')}
        placeholder={t('logs.summaryExample')}
      />
      <TextField
        name="workerCount"
        label={t('logs.workerCount')}
        placeholder={t('logs.workerExample')}
        inputMode="numeric"
      />
      <ChoiceField
        optional
        name="weather"
        label={t('logs.weather')}
        choices={weathers}
      />
      <PhotosField label={t('logs.photos')} uploads={uploads} />
    </FormScreen>
  );
}

/**
 * A new log's form unmounts while another screen covers it, and reloads the draft on return.
 * A second form for the same project may have edited or posted that draft in between.
 */
export function LogFormScreen(props: ScreenProps<'LogForm'>) {
  const { log, unsentId } = props.route.params;
  const isFocused = useIsFocused();
  return isFocused || log || unsentId ? <LogForm {...props} /> : null;
}
