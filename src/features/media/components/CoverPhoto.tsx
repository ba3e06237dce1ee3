import type { ImageSize } from '@meokjul/domain/media';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components';
import { useService } from '../../../infrastructure';
import { usePalette } from '../../../theme';
import { MediaImage } from './MediaImage';

interface Props {
  id?: string | null;
  size?: ImageSize;
  className: string;
  /** Lies on the dark end of the gradient, so its text is `paper`. */
  children: ReactNode;
}

/** A photo under a gradient, as the head of a card. */
export function CoverPhoto({
  id,
  size = 'preview',
  className,
  children,
}: Props) {
  const Gradient = useService('Gradient');
  const { scrim } = usePalette();
  return (
    <View className={`justify-end bg-outline ${className}`}>
      {id ? (
        <MediaImage id={id} size={size} />
      ) : (
        <View className="absolute right-4 top-4 opacity-30">
          <Icon name="House" size={72} color="paper" />
        </View>
      )}
      <Gradient
        colors={(id ? ['00', '00', '4D', '99'] : ['59', 'BF']).map(
          alpha => scrim + alpha,
        )}
      />
      {children}
    </View>
  );
}

/** Text at the foot of a CoverPhoto. Interiors are mostly white, so it gets a shade that grows with it. */
export function CoverCaption({
  className,
  children,
}: Pick<Props, 'className' | 'children'>) {
  const Gradient = useService('Gradient');
  const { scrim } = usePalette();
  return (
    <View>
      <View className="h-10">
        <Gradient colors={[`${scrim}00`, `${scrim}66`]} />
      </View>
      <View className={`bg-scrim/40 ${className}`}>{children}</View>
    </View>
  );
}
