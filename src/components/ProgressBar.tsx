import { View } from 'react-native';
import type { ColorName } from '../theme';

export const ProgressBar = ({
  pct,
  label,
  color = 'primary',
}: {
  pct: number;
  label: string;
  color?: ColorName;
}) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(pct)}
    className="h-2 overflow-hidden rounded-full bg-muted"
  >
    <View
      className={`h-full rounded-full bg-${color}`}
      style={{ width: `${pct}%` }}
    />
  </View>
);
