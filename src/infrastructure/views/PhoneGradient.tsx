import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from './views';

export const PhoneGradient = ({ colors }: GradientProps) => (
  <LinearGradient
    colors={colors}
    style={StyleSheet.absoluteFill}
    pointerEvents="none"
  />
);
