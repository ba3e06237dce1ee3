import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Card, Icon, Text } from '../../../../components';
import { usePalette } from '../../../../theme';

const tips = [
  ['cover', 'EyeOff'],
  ['corners', 'ScanLine'],
  ['light', 'Sun'],
] as const;

/** A card inside a viewfinder, with the end of its number covered. */
function Drawing() {
  const { card, border, outline, primary, accent } = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 144">
      <Path
        d="M2 26V12A10 10 0 0 1 12 2h14M194 2h14a10 10 0 0 1 10 10v14M218 118v14a10 10 0 0 1-10 10h-14M26 142H12a10 10 0 0 1-10-10v-14"
        fill="none"
        stroke={primary}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect
        x={16}
        y={14}
        width={188}
        height={116}
        rx={9}
        fill={card}
        stroke={outline}
      />
      <Rect x={30} y={32} width={48} height={10} rx={3} fill={outline} />
      <Path
        d="M30 61h46"
        stroke={outline}
        strokeWidth={10}
        strokeDasharray="6 2"
      />
      <Path d="M79 61h5" stroke={outline} strokeWidth={2} />
      <Rect x={87} y={52} width={54} height={18} rx={3} fill={primary} />
      <Path
        d="M33 86h96M33 97h64M70 116h80"
        stroke={border}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect x={149} y={30} width={42} height={54} rx={5} fill={accent} />
      <Circle cx={170} cy={51} r={9} fill={outline} />
      <Path d="M154 84a16 19 0 0 1 32 0z" fill={outline} />
    </Svg>
  );
}

export function CardGuide() {
  const { t } = useTranslation();
  return (
    <Card>
      <View aria-hidden className="h-40 bg-muted p-4">
        <Drawing />
      </View>
      <View className="gap-3 p-4">
        {tips.map(([tip, icon]) => (
          <View key={tip} className="flex-row gap-3">
            <Icon name={icon} color="primary" />
            <Text variant="note" className="flex-1">
              {t(`idCheck.tips.${tip}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
