import type { Project } from '@meokjul/domain/projects';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton, Notice } from '../../../components';
import { usePalette } from '../../../theme';
import { PhotoButtons } from '../../media';
import { useComposer } from '../hooks/useComposer';

const MOST_PHOTOS_AT_ONCE = 10;

/** What is typed lives here alone, so typing renders nothing above it. */
export function Composer({
  project,
  onSend,
}: {
  project: Project;
  onSend(): void;
}) {
  const { t } = useTranslation();
  const { subtle, primary } = usePalette();
  const { input, box, blank, fault, onType, sendText, sendPhotos } =
    useComposer(project, onSend);
  const [attaching, setAttaching] = useState(false);
  const [focused, setFocused] = useState(false);
  return (
    <View className="gap-2 border-t border-border bg-background px-3 py-2">
      {fault ? <Notice tone="danger" message={fault} /> : null}
      {attaching && (
        <PhotoButtons
          limit={MOST_PHOTOS_AT_ONCE}
          onPick={photos => {
            setAttaching(false);
            sendPhotos(photos);
          }}
        />
      )}
      <View className="flex-row items-end gap-1.5">
        <IconButton
          icon={attaching ? 'X' : 'ImagePlus'}
          label={t(attaching ? 'common.close' : 'chat.attach')}
          color="subtle"
          onPress={() => setAttaching(!attaching)}
        />
        <TextInput
          key={box.key}
          ref={input}
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          defaultValue={box.text}
          onChangeText={onType}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={subtle}
          cursorColor={primary}
          maxFontSizeMultiplier={2}
          textAlignVertical="center"
          className={`max-h-[144px] min-h-12 min-w-0 flex-1 rounded-3xl border bg-card px-4 py-[11px] font-regular text-base text-foreground ${
            focused ? 'border-primary' : 'border-outline'
          }`}
        />
        <IconButton
          icon="ArrowUp"
          label={t('chat.send')}
          color="on-solid"
          disabled={blank}
          onPress={sendText}
          className="bg-primary"
        />
      </View>
    </View>
  );
}
