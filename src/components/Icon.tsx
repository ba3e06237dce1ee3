import { View } from 'react-native';
import { usePalette, type ColorName, type Tone } from '../theme';
import * as icons from './icons';

export type IconName = keyof typeof icons;

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'subtle',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  const Drawing = icons[name];
  return (
    <View aria-hidden>
      <Drawing size={size} color={usePalette()[color]} />
    </View>
  );
}

export const IconTile = ({
  name,
  tone = 'info',
}: {
  name: IconName;
  tone?: Tone;
}) => (
  <View
    className={`h-10 w-10 items-center justify-center rounded-xl bg-${tone}-fill`}
  >
    <Icon name={name} color={`on-${tone}`} />
  </View>
);
