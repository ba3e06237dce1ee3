import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { usePalette } from '../../theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { boxLook } from './Field';

const PAUSE_MS = 250;

/** Reports its words once typing pauses. `onSearch` must keep its identity. */
export function SearchBox({
  label,
  onSearch,
}: {
  label: string;
  onSearch(words: string): void;
}) {
  const { t } = useTranslation();
  const { subtle } = usePalette();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);
  function clear() {
    input.current?.clear();
    setTyped('');
  }
  return (
    <View className={`${boxLook()} pl-4`}>
      <Icon name="Search" />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={subtle}
        returnKeyType="search"
        autoCorrect={false}
        onChangeText={setTyped}
        className="min-h-12 min-w-0 flex-1 px-3 font-regular text-[1rem] text-foreground"
      />
      {typed ? (
        <IconButton
          icon="X"
          color="subtle"
          label={t('common.clearSearch')}
          onPress={clear}
        />
      ) : null}
    </View>
  );
}
