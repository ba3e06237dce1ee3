import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useService } from '../../../infrastructure';

// ASCII only and no closing punctuation, since Korean particles follow an address with no space.
const WEB_ADDRESS = /(https?:\/\/[!-~]*[\w/=#-])/;
const PHOTO_WIDTH = 208;

export function TextBubble({ text, own }: { text: string; own: boolean }) {
  const device = useService('device');
  return (
    <View
      className={`max-w-full rounded-2xl border px-3.5 py-2 ${
        own ? 'border-primary bg-primary' : 'border-border bg-card'
      }`}
    >
      <Text selectable color={own ? 'on-solid' : 'foreground'}>
        {text.split(WEB_ADDRESS).map((part, place) =>
          place % 2 ? (
            <Text
              key={place}
              role="link"
              color={own ? 'on-solid' : 'primary'}
              className="underline"
              onPress={() => device.openUrl(part).catch(() => {})}
            >
              {part}
            </Text>
          ) : (
            part
          ),
        )}
      </Text>
    </View>
  );
}

/** A photo's place. It has its size before the photo loads, so nothing moves when it does. */
export function PhotoFrame({
  ratio,
  children,
}: {
  ratio?: number | null;
  children: ReactNode;
}) {
  const size = {
    width: PHOTO_WIDTH,
    aspectRatio: Math.min(2, Math.max(0.75, ratio ?? 4 / 3)),
  };
  return (
    <View
      className="max-w-full overflow-hidden rounded-2xl border border-border bg-muted"
      style={size}
    >
      {children}
    </View>
  );
}

/** Bubbles on their sender's side, with small print at their foot. */
export const BubbleRow = ({
  own,
  aside,
  children,
}: {
  own: boolean;
  aside: ReactNode;
  children: ReactNode;
}) => (
  <View
    className={`flex-wrap items-end gap-x-1.5 ${own ? 'flex-row-reverse' : 'flex-row'}`}
  >
    <View className={`max-w-[76%] gap-1 ${own ? 'items-end' : 'items-start'}`}>
      {children}
    </View>
    <View className={own ? 'items-end' : 'items-start'}>{aside}</View>
  </View>
);
