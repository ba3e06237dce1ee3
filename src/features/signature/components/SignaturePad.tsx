import { isEnoughInk, type Signature } from '@meokjul/domain/signature';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Button, Notice, Text } from '../../../components';
import { usePen, type Pen } from '../hooks/usePen';
import { Ink } from './Ink';

/** Longer than the pause between two strokes of a name. */
const PAUSE_MS = 900;

/** It lies over the pad, so that nothing moves when it comes or goes. */
function TooShort() {
  const { t } = useTranslation();
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue ? (
    <View className="pointer-events-none absolute inset-x-2 bottom-2">
      <Notice tone="warning" message={t('fields.signature_too_short')} />
    </View>
  ) : null;
}

/** All that is redrawn while a finger moves. Its children show while none does. */
function StrokeUnderWay({ pen, children }: { pen: Pen; children: ReactNode }) {
  const stroke = useStore(pen.wet);
  return stroke.length > 0 ? (
    <Ink drawn={{ ...pen.dry.getState(), strokes: [stroke] }} />
  ) : (
    children
  );
}

interface Props {
  initial?: Signature;
  /** Called as the pad appears, after each stroke and on clearing: with null until there is enough for a signature. */
  onChange(signature: Signature | null): void;
}

export function SignaturePad({ initial, onChange }: Props) {
  const { t } = useTranslation();
  const { pen, gesture } = usePen(initial);
  const drawn = useStore(pen.dry);
  const isBlank = drawn.strokes.length === 0;
  const signature = isEnoughInk(drawn) ? drawn : null;

  const report = useEffectEvent(onChange);
  useEffect(() => {
    report(signature);
  }, [signature]);

  return (
    <View className="gap-1">
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('signature.pad')}
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 &&
            pen.dry.setState({ width: layout.width, height: layout.height })
          }
          className="h-56 justify-center overflow-hidden rounded-2xl border border-outline bg-paper"
        >
          <View className="pointer-events-none absolute inset-x-6 bottom-10 h-px bg-ink opacity-20" />
          <Ink drawn={drawn} />
          <StrokeUnderWay pen={pen}>
            {isBlank ? (
              <View className="pointer-events-none px-6 opacity-60">
                <Text color="ink" className="text-center">
                  {t('signature.prompt')}
                </Text>
              </View>
            ) : (
              !signature && <TooShort key={drawn.strokes.length} />
            )}
          </StrokeUnderWay>
        </View>
      </GestureDetector>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <Text variant="note" color="subtle" className="shrink grow basis-1/2">
          {t('signature.hint')}
        </Text>
        <Button
          compact
          variant="plain"
          icon="Eraser"
          label={t('signature.clear')}
          disabled={isBlank}
          onPress={pen.clear}
        />
      </View>
    </View>
  );
}
