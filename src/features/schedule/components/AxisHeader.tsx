import type { TimeAxis } from '@meokjul/domain/timeAxis';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useSpanWords } from '../hooks/useSpanWords';

/**
 * The dates that every stage's bars are drawn against, as the top of the stages' card. Its labels keep
 * their size, since it stays on screen; each stage gives its dates in words.
 */
export function AxisHeader({
  axis: { labels, rules, todayAt },
}: {
  axis: TimeAxis;
}) {
  const { t } = useTranslation();
  const inWords = useSpanWords();
  return (
    <View aria-hidden className="bg-background px-6 pt-3">
      <View className="rounded-t-2xl border border-border bg-card pl-12 pr-4 pt-2.5">
        <View className="flex-row justify-between">
          {labels.map(day => (
            <Text
              key={day}
              variant="tab"
              color="subtle"
              allowFontScaling={false}
            >
              {inWords(day)}
            </Text>
          ))}
        </View>
        {todayAt !== null && (
          // The spacers keep the pill over its line, yet inside the card at either end.
          <View className="mt-1 flex-row">
            <View style={{ flexGrow: todayAt }} />
            <View className="rounded-sm bg-foreground px-1.5">
              <Text variant="tab" color="background" allowFontScaling={false}>
                {t('format.today')}
              </Text>
            </View>
            <View style={{ flexGrow: 100 - todayAt }} />
          </View>
        )}
        <View className="h-2">
          {rules.map(left => (
            <View
              key={left}
              className="absolute bottom-0 h-1.5 w-px bg-border"
              style={{ left: `${left}%` }}
            />
          ))}
          {todayAt !== null && (
            <View
              className="absolute inset-y-0 w-px bg-foreground"
              style={{ left: `${todayAt}%` }}
            />
          )}
        </View>
      </View>
    </View>
  );
}
