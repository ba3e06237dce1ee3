import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../i18n/format';
import type { Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useSpoken } from './useSpoken';

const icons: Record<Tone, IconName> = {
  neutral: 'Info',
  info: 'Info',
  success: 'CircleCheck',
  warning: 'TriangleAlert',
  danger: 'CircleAlert',
};

interface Props {
  tone: Tone;
  message: string;
  icon?: IconName;
  /** What to do about it, such as a button. */
  children?: ReactNode;
}

export const Notice = ({
  tone,
  message,
  icon = icons[tone],
  children,
}: Props) => (
  <View
    role={tone === 'danger' ? 'alert' : undefined}
    aria-live="polite"
    className={`gap-3 rounded-xl p-3 bg-${tone}-fill`}
  >
    <View className="flex-row gap-2">
      <Icon name={icon} color={`on-${tone}`} />
      <Text variant="note" color={`on-${tone}`} className="flex-1">
        {message}
      </Text>
    </View>
    {children}
  </View>
);

/** Why the last attempt failed, or nothing if it did not. */
export function Failure({ error }: { error: unknown }) {
  const format = useFormat();
  const message = error ? format.failure(error) : undefined;
  useSpoken(message);
  return message ? <Notice tone="danger" message={message} /> : null;
}
