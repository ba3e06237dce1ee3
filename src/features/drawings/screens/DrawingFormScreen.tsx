import {
  drawingFields,
  drawingTitle,
  kindsOfDrawing,
  revisionsOf,
} from '@meokjul/domain/drawings';
import { invalidField } from '@meokjul/domain/errors';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  FormScreen,
  TextField,
  useSubmitForm,
} from '../../../components';
import { useChanged } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { FileField, useFileUpload } from '../../media';
import { useDrawings } from '../hooks/useDrawings';
import { KnownTitles } from '../components/KnownTitles';

export function DrawingFormScreen({ route }: ScreenProps<'DrawingForm'>) {
  const { projectId, kind = 'floor_plan', title = '' } = route.params;
  const { t } = useTranslation();
  const changed = useChanged();
  const upload = useFileUpload({ kind, projectId });
  const form = useSubmitForm({
    schema: drawingFields,
    initial: { kind, title },
    async send(fields) {
      // Taking the file out while it is on its way cancels the upload.
      if (!(await upload.finish(fields))) {
        throw invalidField('file', 'required');
      }
      changed({ type: 'project.changed', projectId, subject: 'drawings' });
    },
  });
  const known = revisionsOf(
    useDrawings(projectId).data ?? [],
    form.fields.watch('kind'),
  ).map(({ latest }) => latest);
  const filedAs = drawingTitle(
    form.fields.watch('title'),
    upload.chosen?.name ?? '',
  );
  const previous = known.find(drawing => drawing.title === filedAs);
  const outcome = previous
    ? t('drawings.becomesRevision', {
        title: filedAs,
        revision: previous.revision + 1,
      })
    : t('drawings.becomesNew', { title: filedAs });

  return (
    <FormScreen
      // A failed upload is explained beside its file.
      form={{ ...form, failure: null }}
      unsaved={upload.changed}
      blocked={upload.chosen?.file ? undefined : t('drawings.needsFile')}
      title={t('drawings.upload')}
      submitLabel={t('drawings.submit')}
      doneMessage={t('drawings.uploaded')}
    >
      <FileField
        upload={upload}
        label={t('drawings.file')}
        hint={t('drawings.fileHint')}
      />
      <ChoiceField
        name="kind"
        label={t('drawings.kind')}
        choices={kindsOfDrawing.map(value => ({
          value,
          label: t(`drawings.kinds.${value}`),
        }))}
      />
      <TextField
        optional
        name="title"
        label={t('drawings.title')}
        placeholder={t('drawings.titleExample')}
        hint={filedAs ? outcome : t('drawings.titleHint')}
      />
      <KnownTitles
        titles={known.map(drawing => drawing.title)}
        chosen={filedAs}
        onChoose={choice =>
          form.fields.setValue('title', choice, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </FormScreen>
  );
}
