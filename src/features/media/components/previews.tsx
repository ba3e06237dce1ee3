import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Text } from '../../../components';
import { useService } from '../../../infrastructure';
import { useZoomPager } from '../hooks/useZoomPager';

/** Enough to read the dimensions on an A1 sheet. On a phone, a double tap on a PDF goes half way there. */
const MAX_ZOOM = 8;

interface Props {
  uri: string;
  title: string;
  onError(): void;
}

export function PdfPreview({ uri, onError }: Props) {
  const { t } = useTranslation();
  const PdfView = useService('PdfView');
  const [place, setPlace] = useState<{ page: number; total: number }>();
  return (
    <View className="flex-1 bg-border">
      <PdfView
        uri={uri}
        maxZoom={MAX_ZOOM}
        onPage={(page, total) => setPlace({ page, total })}
        onError={onError}
      />
      {place && place.total > 1 && (
        <View className="pointer-events-none absolute bottom-4 self-center rounded-full bg-ink/80 px-3 py-1.5">
          <Text variant="tag" color="paper" tabular>
            {t('files.page', place)}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ImagePreview({ uri, title, onError }: Props) {
  const [{ width, height }, setFrame] = useState({ width: 1, height: 1 });
  const { gesture, zoomStyle } = useZoomPager({
    count: 1,
    first: 0,
    width,
    height,
    maxZoom: MAX_ZOOM,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={title}
        collapsable={false}
        onLayout={event => setFrame(event.nativeEvent.layout)}
        className="flex-1 overflow-hidden bg-border"
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="none"
            onError={onError}
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
