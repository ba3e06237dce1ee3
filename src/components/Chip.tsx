import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  selected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox' | 'tab';
  icon?: IconName;
  count?: number;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'radio',
  icon,
  count,
}: Props) {
  const color = selected ? 'on-solid' : 'subtle';
  return (
    <Pressable
      role={role}
      {...(role === 'tab'
        ? { 'aria-selected': selected }
        : { 'aria-checked': selected })}
      onPress={() => onPress()}
      className="min-h-12 max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={`flex-row items-center gap-1.5 rounded-full border py-2 ${role === 'tab' ? 'px-[13px]' : 'px-4'} ${
          selected ? 'border-primary bg-primary' : 'border-border bg-card'
        }`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} className="shrink">
          {label}
        </Text>
        <CountBadge count={count} />
      </View>
    </Pressable>
  );
}

/** One line of filter chips that scrolls sideways. */
export const ChipStrip = ({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) => (
  <View>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row gap-2 px-6"
      >
        {children}
      </View>
    </ScrollView>
  </View>
);
