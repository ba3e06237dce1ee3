import Svg, { Circle, Path, Rect } from 'react-native-svg';
import palette from '../theme/palette.json';

const { primary, paper } = palette.light;

/** A house standing on a carpenter's ink line, pinned at one end. */
export const Logo = ({ size }: { size: number }) => (
  <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
    <Rect width={64} height={64} rx={16} fill={primary} />
    <Path
      d="M20 38V27l12-10 12 10v11M15 46h37"
      stroke={paper}
      strokeWidth={3.5}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
    <Circle cx={14.5} cy={46} r={4} fill={paper} />
  </Svg>
);
