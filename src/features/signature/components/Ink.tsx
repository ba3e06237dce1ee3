import {
  penWidth,
  strokePath,
  type Signature,
} from '@meokjul/domain/signature';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../../theme';

/** Strokes over the whole of their parent. `viewBox` scales a part of them to fit it. */
export const Ink = ({
  drawn,
  viewBox,
}: {
  drawn: Signature;
  viewBox?: string;
}) => (
  <View className="pointer-events-none absolute inset-0">
    <Svg width="100%" height="100%" viewBox={viewBox}>
      <Path
        d={drawn.strokes.map(strokePath).join('')}
        fill="none"
        stroke={usePalette().ink}
        strokeWidth={penWidth(drawn)}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);
