import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { IconButton, Text } from '../../../components';
import type { ScreenProps } from '../../../routes';
import { MediaImage } from '../components/MediaImage';
import { useZoomPager } from '../hooks/useZoomPager';

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>) {
  const { photoIds, index: first } = route.params;
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const total = photoIds.length;
  const { index, turnTo, gesture, rowStyle, zoomStyle } = useZoomPager({
    count: total,
    first,
    width,
    height,
  });

  return (
    <View className="flex-1 overflow-hidden bg-scrim">
      <StatusBar barStyle="light-content" />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('media.photo', { place: index + 1, total })}
          collapsable={false}
          className="flex-1"
        >
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, rowStyle]}>
              {photoIds.map(
                (id, place) =>
                  Math.abs(place - index) <= 1 && (
                    <View
                      key={id}
                      className="absolute inset-y-0"
                      style={{ left: place * width, width }}
                    >
                      <MediaImage id={id} fit="contain" />
                      {place === index && (
                        <MediaImage id={id} size="full" fit="contain" />
                      )}
                    </View>
                  ),
              )}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        className="absolute left-4 rounded-full bg-ink/80"
        style={{ top: top + 8 }}
      >
        <IconButton
          icon="X"
          color="paper"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
      {total > 1 && (
        <View
          className="absolute flex-row items-center gap-2 self-center rounded-full bg-ink/80"
          style={{ bottom: bottom + 24 }}
        >
          <IconButton
            icon="ChevronLeft"
            color="paper"
            label={t('media.previous')}
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <Text variant="label" color="paper" tabular>
            {index + 1} / {total}
          </Text>
          <IconButton
            icon="ChevronRight"
            color="paper"
            label={t('media.next')}
            disabled={index === total - 1}
            onPress={() => turnTo(index + 1)}
          />
        </View>
      )}
    </View>
  );
}
