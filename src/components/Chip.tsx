import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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

/** Chips to choose from, on as many lines as they need. */
export const ChipGroup = ({
  label,
  multiple,
  children,
}: {
  label: string;
  multiple?: boolean;
  children: ReactNode;
}) => (
  <View
    role={multiple ? 'group' : 'radiogroup'}
    aria-label={label}
    className="flex-row flex-wrap gap-x-2"
  >
    {children}
  </View>
);

interface FilterProps<Choice extends string> {
  label: string;
  choices: readonly Choice[];
  /** Unset while nothing is filtered out. */
  chosen?: Choice;
  nameOf(choice: Choice): string;
  counts?: Record<Choice, number>;
  onChoose(choice?: NoInfer<Choice>): void;
}

/** One line of chips that scrolls sideways: "All", and then each choice. */
export function FilterChips<Choice extends string>({
  label,
  choices,
  chosen,
  nameOf,
  counts,
  onChoose,
}: FilterProps<Choice>) {
  const { t } = useTranslation();
  return (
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
          {[undefined, ...choices].map(choice => (
            <Chip
              key={String(choice)}
              label={choice ? nameOf(choice) : t('common.all')}
              count={choice && counts?.[choice]}
              selected={choice === chosen}
              onPress={() => onChoose(choice)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
