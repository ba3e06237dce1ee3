import { View } from 'react-native';
import type { Tone } from '../theme';
import { Text } from './Text';

export const Badge = ({ label, tone }: { label: string; tone: Tone }) => (
  <View className={`max-w-full rounded-full px-2.5 py-1 bg-${tone}-fill`}>
    <Text variant="tag" color={`on-${tone}`}>
      {label}
    </Text>
  </View>
);

/** How many things are new. It shows nothing at zero. */
export const CountBadge = ({
  count,
  className = '',
}: {
  count?: number;
  className?: string;
}) =>
  count ? (
    <View
      className={`min-w-5 items-center rounded-full bg-destructive px-1.5 py-0.5 ${className}`}
    >
      <Text
        variant="count"
        color="on-solid"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  ) : null;
