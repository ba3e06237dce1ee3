import { MAX_LOG_PHOTOS } from '@meokjul/domain/workLogs';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, FormScreen, Text, useSubmitForm } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useOutbox } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { PhotosField, usePhotoUploads } from '../../media';
import type { UnsentPhotos } from '../delivery';
import { useQueuedMessage } from '../hooks/useLogOutbox';

export function AddPhotosScreen({ route }: ScreenProps<'AddPhotos'>) {
  const { id, projectId, date, summary, photoIds } = route.params.log;
  const { t } = useTranslation();
  const format = useFormat();
  const outbox = useOutbox();
  const queuedMessage = useQueuedMessage();
  const uploads = usePhotoUploads({
    kind: 'site_photo',
    projectId,
    max: MAX_LOG_PHOTOS - photoIds.length,
    canWait: true,
  });
  const form = useSubmitForm({
    schema: z.object({}),
    initial: {},
    send: async (_, clientId) =>
      outbox.add<UnsentPhotos>({
        id: clientId,
        kind: 'log-photos',
        lane: projectId,
        projectId,
        excerpt: summary,
        body: { logId: id },
        photos: uploads.handOver(),
      }),
  });
  return (
    <FormScreen
      form={form}
      worksOffline
      unsaved={uploads.photos.length > 0}
      blocked={
        uploads.photos.length === 0
          ? t(uploads.max > 0 ? 'logs.choosePhotos' : 'logs.addPhotosHint')
          : undefined
      }
      title={t('logs.addPhotos')}
      submitLabel={t('logs.addPhotosSubmit')}
      doneMessage={queuedMessage}
    >
      <Card className="gap-1 p-4">
        <Text variant="strong">{format.fullDay(date)}</Text>
        <Text variant="note" color="subtle" numberOfLines={2}>
          {summary}
        </Text>
      </Card>
      <PhotosField label={t('logs.photos')} uploads={uploads} />
    </FormScreen>
  );
}
