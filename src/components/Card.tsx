import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?(): void;
  /** Padding is the caller's, so that a photo can reach the edge. */
  className?: string;
}

const look = 'overflow-hidden rounded-2xl border border-border bg-card';

export const Card = ({ children, onPress, className = '' }: Props) =>
  onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${look} active:opacity-80 ${className}`}
    >
      {children}
    </Pressable>
  ) : (
    <View className={`${look} ${className}`}>{children}</View>
  );
