import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components';
import { useScreens } from '../../../routes';
import { MediaImage } from './MediaImage';

interface Props {
  photoIds: string[];
  columns?: number;
  /** Shows no more than this, and counts the rest on the last one. */
  most?: number;
}

/** Square thumbnails that open the viewer. */
export function PhotoGrid({
  photoIds,
  columns = 3,
  most = photoIds.length,
}: Props) {
  const { t } = useTranslation();
  const screens = useScreens();
  const hidden = photoIds.length - most;
  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {photoIds.slice(0, most).map((id, index) => (
        <View
          key={id}
          className="p-0.5"
          style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}
        >
          <Pressable
            role="button"
            aria-label={t('media.photo', {
              place: index + 1,
              total: photoIds.length,
            })}
            onPress={() => screens.navigate('PhotoViewer', { photoIds, index })}
            className="aspect-square overflow-hidden rounded-lg bg-muted active:opacity-70"
          >
            <MediaImage id={id} size={columns > 2 ? 'tile' : 'thumb'} />
            {hidden > 0 && index === most - 1 && (
              <View className="absolute inset-0 items-center justify-center bg-scrim/60">
                <Text variant="heading" color="paper">
                  +{hidden}
                </Text>
              </View>
            )}
          </Pressable>
        </View>
      ))}
    </View>
  );
}
