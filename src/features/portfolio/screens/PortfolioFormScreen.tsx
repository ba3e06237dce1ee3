import { typedDuration } from '@meokjul/domain/portfolio';
import { useTranslation } from 'react-i18next';
import {
  AreaField,
  CheckboxField,
  FormScreen,
  TextField,
} from '../../../components';
import type { ScreenProps } from '../../../routes';
import { PhotosField } from '../../media';
import { SpaceTypeField } from '../components/SpaceTypeField';
import { usePortfolioForm } from '../hooks/usePortfolioForm';

export function PortfolioFormScreen({
  route,
  navigation,
}: ScreenProps<'PortfolioForm'>) {
  const { item } = route.params;
  const { t } = useTranslation();
  const { form, uploads } = usePortfolioForm(item);
  return (
    <FormScreen
      form={form}
      unsaved={uploads.changed}
      title={t(item ? 'portfolio.edit' : 'portfolio.create')}
      submitLabel={t('common.save')}
      doneMessage={t('common.saved')}
      onDone={
        item
          ? undefined
          : ({ id }) => navigation.replace('PortfolioItem', { itemId: id })
      }
    >
      <TextField
        name="title"
        label={t('portfolio.title')}
        hint={t('portfolio.titleHint')}
        placeholder={t('portfolio.titleExample')}
      />
      <SpaceTypeField name="spaceType" />
      <AreaField name="areaM2" />
      <TextField
        name="durationDays"
        label={t('portfolio.duration')}
        placeholder={t('portfolio.durationExample')}
        echo={typed => {
          const count = typedDuration.safeParse(typed).data;
          return count ? t('portfolio.days', { count }) : undefined;
        }}
      />
      <TextField
        optional
        multiline
        name="description"
        label={t('portfolio.description')}
      />
      <PhotosField label={t('portfolio.photos')} uploads={uploads} />
      <CheckboxField
        name="published"
        label={t('portfolio.publish')}
        hint={t('portfolio.publishHint')}
      />
    </FormScreen>
  );
}
