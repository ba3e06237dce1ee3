import { useEffect, useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme';
import { boxLook, FieldFrame, useField, type FieldProps } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'value' | 'maxLength'> {
  /** Shows how the typed text is understood, in place of the hint. */
  echo?(typed: string): string | undefined;
  /** A button inside the box, at its right. */
  trailing?: ReactNode;
}

/** Uncontrolled, since writing a value back breaks Hangul in mid-syllable. A value set by code remounts it. */
export function TextField({
  name,
  label,
  hint,
  optional,
  echo,
  trailing,
  ...input
}: TextFieldProps) {
  const { value = '', setValue, frame } = useField<string | undefined>(name);
  const { subtle, primary } = usePalette();
  const [focused, setFocused] = useState(false);
  const [mounted, setMounted] = useState({ key: 0, value });
  const typed = useRef(value);
  useEffect(() => {
    if (value !== typed.current) {
      typed.current = value;
      setMounted(({ key }) => ({ key: key + 1, value }));
    }
  }, [value]);

  return (
    <FieldFrame
      {...frame}
      label={label}
      hint={echo?.(value) ?? hint}
      optional={optional}
    >
      <View className={boxLook(frame.error, focused)}>
        <TextInput
          key={mounted.key}
          aria-label={label}
          defaultValue={mounted.value}
          onChangeText={text => setValue((typed.current = text))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={subtle}
          cursorColor={primary}
          // iOS keeps the caret above the keyboard only in a box that grows, as one with no height of its own does.
          scrollEnabled={Boolean(input.style)}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-4 py-3 font-regular text-foreground ${input.multiline ? 'min-h-36 text-base' : 'min-h-12 text-[1rem]'}`}
          {...input}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
