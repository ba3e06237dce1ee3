import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { boxLook, IconButton } from '../../../components';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

/** A whole number that is stepped or typed, and is always within its range. */
export function Stepper({ label, value, min, max, step = 1, onChange }: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  // What the box holds while it is no number yet.
  const [unfinished, setUnfinished] = useState<string>();

  function set(wanted: number) {
    setUnfinished(undefined);
    onChange(Math.min(max, Math.max(min, wanted)));
  }

  function read(typed: string) {
    if (/^-?\d+$/.test(typed)) {
      set(Number(typed));
    } else if (/^-?$/.test(typed)) {
      setUnfinished(typed);
    }
  }

  return (
    <View className={boxLook(undefined, focused)}>
      <IconButton
        icon="Minus"
        label={t('schedule.less', { label })}
        disabled={value <= min}
        onPress={() => set((Math.ceil(value / step) - 1) * step)}
      />
      <TextInput
        aria-label={label}
        value={unfinished ?? String(value)}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        onChangeText={read}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setUnfinished(undefined);
        }}
        className="min-h-12 w-[3rem] p-0 text-center font-semibold text-[1rem] text-foreground"
      />
      <IconButton
        icon="Plus"
        label={t('schedule.more', { label })}
        disabled={value >= max}
        onPress={() => set((Math.floor(value / step) + 1) * step)}
      />
    </View>
  );
}
