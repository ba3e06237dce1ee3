import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../../components';
import type { ScreenProps } from '../../../routes';
import { FirmUnfilled } from '../../firm';
import { PhotosField } from '../../media';
import { LinesField } from '../components/LinesField';
import { useQuoteForm } from '../hooks/useQuoteForm';

export function QuoteFormScreen({
  route,
  navigation,
}: ScreenProps<'ExtraQuoteForm'>) {
  const { projectId, earlier } = route.params;
  const { t } = useTranslation();
  const { form, uploads } = useQuoteForm(projectId, earlier);
  return (
    <FormScreen
      form={form}
      unsaved={uploads.changed}
      title={t('projects.issueQuote')}
      submitLabel={t('quotes.form.send')}
      doneMessage={t('quotes.form.sent')}
      onDone={({ id }) =>
        navigation.replace('ExtraQuote', { projectId, quoteId: id })
      }
    >
      <FirmUnfilled />
      <TextField
        multiline
        name="reason"
        label={t('quotes.reason')}
        placeholder={t('quotes.form.reasonExample')}
      />
      <LinesField />
      <TextField
        optional
        name="addedDays"
        label={t('quotes.form.addedDays')}
        placeholder="0"
        inputMode="numeric"
      />
      <PhotosField label={t('quotes.photos')} uploads={uploads} />
    </FormScreen>
  );
}
