import { useTranslation } from 'react-i18next';
import {
  AreaField,
  Card,
  ChoiceField,
  FormScreen,
  MoneyField,
  Row,
  TextField,
} from '../../../components';
import type { ScreenProps } from '../../../routes';
import { PhotosField } from '../../media';
import { SpaceTypeField } from '../../portfolio';
import { useRequestForm } from '../hooks/useRequestForm';
import { useStartMonths } from '../hooks/useStartMonths';

export function RequestFormScreen({
  route,
  navigation,
}: ScreenProps<'RequestForm'>) {
  const { portfolioItem } = route.params;
  const { t } = useTranslation();
  const { form, uploads } = useRequestForm(portfolioItem);
  const months = useStartMonths();
  return (
    <FormScreen
      form={form}
      unsaved={uploads.changed}
      title={t('requests.formTitle')}
      submitLabel={t('requests.send')}
      onDone={() => navigation.replace('RequestSent')}
    >
      {portfolioItem && (
        <Card>
          <Row
            icon="Images"
            title={portfolioItem.title}
            subtitle={t('requests.inspiration')}
          />
        </Card>
      )}
      <SpaceTypeField name="spaceType" />
      <AreaField name="areaM2" />
      <TextField
        name="region"
        label={t('requests.region')}
        placeholder={t('requests.regionExample')}
      />
      <MoneyField
        lumpSum
        name="budgetMin"
        label={t('requests.budgetMin')}
        placeholder={t('requests.budgetMinExample')}
      />
      <MoneyField
        lumpSum
        name="budgetMax"
        label={t('requests.budgetMax')}
        placeholder={t('requests.budgetMaxExample')}
      />
      <ChoiceField
        name="startMonth"
        label={t('requests.startMonth')}
        choices={months}
      />
      <TextField
        optional
        multiline
        name="notes"
        label={t('requests.notes')}
        placeholder={t('requests.notesExample')}
      />
      <PhotosField label={t('requests.photos')} uploads={uploads} />
    </FormScreen>
  );
}
