import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const variants = {
  primary: ['bg-primary', 'on-solid'],
  destructive: ['bg-destructive', 'on-solid'],
  outline: ['border border-border bg-card', 'foreground'],
  tinted: ['bg-accent', 'on-accent'],
  plain: ['', 'primary'],
} as const;

// A faded solid fill would make its label, which may hold an amount, unreadable.
const disabledSolid = ['bg-border', 'subtle'] as const;

const AMOUNT = /\d,\d{3}/;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** Smaller type, for an action beside other content. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  className = '',
}: ButtonProps) {
  const isSolid = variant === 'primary' || variant === 'destructive';
  const [variantClassName, color] =
    disabled && isSolid ? disabledSolid : variants[variant];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-xl active:opacity-70 ${
        compact ? 'px-3 py-2' : 'px-4 py-3.5'
      } ${variantClassName} ${disabled && !isSolid ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={compact ? 18 : 20} />
      )}
      <Text
        variant={compact ? 'label' : 'strong'}
        color={color}
        tabular={AMOUNT.test(label)}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
  className?: string;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'foreground',
  disabled,
  className = '',
}: IconButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className={`h-12 w-12 items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-30' : ''} ${className}`}
  >
    <Icon name={icon} size={22} color={color} />
  </Pressable>
);
