import { Pressable } from 'react-native';
import { Icon } from './Icon';

export const FloatingButton = ({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    className="absolute bottom-6 right-6 h-14 w-14 items-center justify-center rounded-full bg-primary shadow-md active:opacity-80"
  >
    <Icon name="Plus" size={28} color="on-solid" />
  </Pressable>
);
