import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { FieldFrame, Icon, ProgressBar } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useOnline } from '../../../infrastructure';
import type { Photo, PhotoUploads } from '../hooks/usePhotoUploads';
import { MediaImage } from './MediaImage';
import { PhotoButtons } from './PhotoButtons';

/** Prefers the local file, since the server deletes an upload that stays unattached. */
function Thumbnail({ photo: { id, file } }: { photo: Photo }) {
  const [isUndecodable, setIsUndecodable] = useState(false);
  if (file && !isUndecodable) {
    return (
      <Image
        source={{ uri: file.uri }}
        resizeMethod="resize"
        onError={() => setIsUndecodable(true)}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return id ? <MediaImage id={id} /> : null;
}

function Tile({
  photo,
  place,
  uploads,
}: {
  photo: Photo;
  place: number;
  uploads: PhotoUploads;
}) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <View className="pr-3 pt-3">
      <View
        className={`h-20 w-20 overflow-hidden rounded-xl border bg-muted ${photo.error ? 'border-destructive' : 'border-border'}`}
      >
        <Thumbnail photo={photo} />
        {photo.error || (photo.waiting && online) ? (
          <Pressable
            role="button"
            aria-label={t('media.retry', { place })}
            onPress={() => uploads.retry(photo)}
            className="flex-1 justify-end bg-scrim/60 p-3 active:opacity-70"
          >
            <Icon name="RotateCw" size={24} color="paper" />
          </Pressable>
        ) : photo.waiting ? (
          <View
            accessible
            role="img"
            aria-label={t('offline.photoWaits', { place })}
            className="absolute bottom-1.5 left-1.5 rounded-full bg-scrim/60 p-1"
          >
            <Icon name="Clock" size={16} color="paper" />
          </View>
        ) : (
          !photo.id && (
            <View className="flex-1 justify-end bg-scrim/40 p-2">
              <ProgressBar
                pct={photo.pct ?? 0}
                label={t('media.uploading', { place })}
              />
            </View>
          )
        )}
      </View>
      <Pressable
        role="button"
        aria-label={t('media.remove', { place })}
        onPress={() => uploads.remove(photo)}
        className="absolute right-0 top-0 h-12 w-12 items-end p-1 active:opacity-70"
      >
        <View className="rounded-full bg-foreground p-1">
          <Icon name="X" size={16} color="background" />
        </View>
      </Pressable>
    </View>
  );
}

/** The photos of a form, each with its progress, retry and remove. */
export function PhotosField({
  label,
  uploads,
}: {
  label: string;
  uploads: PhotoUploads;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { photos, max } = uploads;
  const reasons = photos.map(photo =>
    photo.error ? format.failure(photo.error) : '',
  );
  const failures = [...new Set(reasons.filter(Boolean))].map(reason =>
    t('media.failed', {
      reason,
      places: reasons
        .flatMap((other, index) => (other === reason ? index + 1 : []))
        .join(', '),
    }),
  );
  return (
    <FieldFrame
      label={`${label} ${photos.length}/${max}`}
      error={failures.join('\n')}
    >
      <PhotoButtons limit={max - photos.length} onPick={uploads.add} />
      {photos.length > 0 && (
        <View className="flex-row flex-wrap">
          {photos.map((photo, index) => (
            <Tile
              key={photo.key}
              photo={photo}
              place={index + 1}
              uploads={uploads}
            />
          ))}
        </View>
      )}
    </FieldFrame>
  );
}
