import Svg, { Path, Rect } from 'react-native-svg';
import mark from '../theme/mark.json';
import palette from '../theme/palette.json';

const { primary, paper } = palette.light;
const { side, corner, strokeWidth, lines, pin } = mark;

/** A house standing on a carpenter's ink line, pinned at one end. The phones' icons are drawn from the same mark. */
export const Logo = ({ size }: { size: number }) => (
  <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`} aria-hidden>
    <Rect width={side} height={side} rx={corner} fill={primary} />
    <Path
      d={lines}
      stroke={paper}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
    <Path d={pin} fill={paper} />
  </Svg>
);
