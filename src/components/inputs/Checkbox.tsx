import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FieldFrame, useField, type FieldProps } from './Field';

/** The box alone, for a row that is itself the checkbox. */
export const CheckMark = ({ checked }: { checked: boolean }) => (
  <View
    className={`h-6 w-6 items-center justify-center rounded-md border-2 ${checked ? 'border-primary bg-primary' : 'border-outline bg-card'}`}
  >
    {checked && <Icon name="Check" size={16} color="on-solid" />}
  </View>
);

export function CheckboxField({ name, label, hint }: FieldProps) {
  const { value, setValue, frame } = useField<boolean>(name);
  return (
    <FieldFrame {...frame} hint={hint}>
      <Pressable
        role="checkbox"
        aria-checked={value}
        onPress={() => setValue(!value)}
        className="min-h-12 flex-row items-center gap-3 active:opacity-70"
      >
        <CheckMark checked={value} />
        <Text className="flex-1">{label}</Text>
      </Pressable>
    </FieldFrame>
  );
}
