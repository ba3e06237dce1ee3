import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from '../../../components';
import type { Parcel } from '../../../infrastructure';

const MOST_SHOWN = 5;

/** A parcel's photos from the phone's own copies, and how far their upload has come. */
export function ParcelPhotos({ photos, pct }: Pick<Parcel, 'photos' | 'pct'>) {
  const { t } = useTranslation();
  const hidden = photos.length - MOST_SHOWN;
  const progress = t('offline.photosSent', {
    total: photos.length,
    sent: photos.filter(photo => photo.id).length,
  });
  return (
    <View className="gap-2">
      <View aria-hidden className="-m-0.5 flex-row">
        {photos.slice(0, MOST_SHOWN).map(({ key, file }, index) => (
          <View key={key} className="w-1/5 p-0.5">
            <View className="aspect-square overflow-hidden rounded-lg bg-muted">
              <Image
                source={{ uri: file.uri }}
                resizeMethod="resize"
                style={StyleSheet.absoluteFill}
              />
              {hidden > 0 && index === MOST_SHOWN - 1 && (
                <View className="flex-1 items-center justify-center bg-scrim/60">
                  <Text variant="label" color="paper">
                    +{hidden}
                  </Text>
                </View>
              )}
            </View>
          </View>
        ))}
      </View>
      {pct !== undefined && <ProgressBar pct={pct} label={progress} />}
      <Text variant="caption" color="subtle">
        {progress}
      </Text>
    </View>
  );
}
