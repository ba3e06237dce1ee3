import { spaceTypes, type SpaceType } from '@meokjul/domain/portfolio';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit, Icon, IconButton, Text } from '../../../components';
import { usePalette } from '../../../theme';
import { spaceIcons } from '../spaceIcons';

// The sheet cannot fit itself to its content.
const CONTENT_HEIGHT = 436;
const CORNER = 24;

interface Props {
  /** Unset for every type. */
  chosen?: SpaceType;
  counts?: Record<SpaceType, number>;
  onChoose(choice?: SpaceType): void;
}

/** The button that names the space type on show, and the sheet that changes it. */
export function SpaceFilter({ chosen, counts, onChoose }: Props) {
  const { t } = useTranslation();
  const { card, outline, scrim } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const sheet = useRef<ComponentRef<typeof BottomSheet>>(null);
  const close = () => sheet.current?.close();
  const nameOf = (choice?: SpaceType) =>
    choice ? t(`portfolio.space.${choice}`) : t('common.all');
  const countOf = (choice?: SpaceType) =>
    counts &&
    spaceTypes
      .filter(type => !choice || type === choice)
      .reduce((sum, type) => sum + counts[type], 0);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('portfolio.filter', { choice: nameOf(chosen) })}
        onPress={() => sheet.current?.open()}
        className={`min-h-12 flex-row items-center gap-2 rounded-full border px-4 active:opacity-70 ${chosen ? 'border-accent bg-accent' : 'border-border bg-card'}`}
      >
        <Icon
          name="SlidersHorizontal"
          size={18}
          color={chosen ? 'on-accent' : 'foreground'}
        />
        <Text variant="label" color={chosen ? 'on-accent' : 'foreground'}>
          {nameOf(chosen)}
        </Text>
      </Pressable>
      <BottomSheet
        ref={sheet}
        draggable
        closeOnPressBack
        openDuration={200}
        height={Math.min(
          CONTENT_HEIGHT * Math.max(1, fontScale) + bottom,
          height * 0.85,
        )}
        customModalProps={{
          'aria-label': t('portfolio.spaceType'),
          statusBarTranslucent: true,
        }}
        customStyles={{
          wrapper: { backgroundColor: `${scrim}99` },
          draggableIcon: { backgroundColor: outline },
          container: {
            backgroundColor: card,
            borderTopLeftRadius: CORNER,
            borderTopRightRadius: CORNER,
            paddingBottom: bottom,
          },
        }}
      >
        <View className="flex-row items-center pl-6 pr-3">
          <Text role="heading" variant="sheetTitle" className="flex-1">
            {t('portfolio.spaceType')}
          </Text>
          <IconButton icon="X" label={t('common.close')} onPress={close} />
        </View>
        <ScrollView>
          <FontScaleLimit region="content">
            <View
              role="radiogroup"
              aria-label={t('portfolio.spaceType')}
              className="px-3 pb-4"
            >
              {[undefined, ...spaceTypes].map(choice => {
                const checked = choice === chosen;
                const color = checked ? 'on-accent' : 'subtle';
                return (
                  <Pressable
                    key={String(choice)}
                    role="radio"
                    aria-checked={checked}
                    onPress={() => {
                      onChoose(choice);
                      close();
                    }}
                    className={`min-h-14 flex-row items-center gap-3 rounded-xl px-3 active:opacity-70 ${checked ? 'bg-accent' : 'bg-card'}`}
                  >
                    <Icon
                      name={choice ? spaceIcons[choice] : 'LayoutGrid'}
                      color={color}
                    />
                    <Text
                      variant="strong"
                      color={checked ? color : 'foreground'}
                      className="flex-1"
                    >
                      {nameOf(choice)}
                    </Text>
                    {checked && <Icon name="Check" color={color} />}
                    <Text tabular variant="note" color={color}>
                      {countOf(choice)}
                    </Text>
                  </Pressable>
                );
              })}
            </View>
          </FontScaleLimit>
        </ScrollView>
      </BottomSheet>
    </>
  );
}
