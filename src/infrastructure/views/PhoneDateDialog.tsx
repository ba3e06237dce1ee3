import { dayParts } from '@meokjul/domain/seoul';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Platform, View } from 'react-native';
import { usePalette } from '../../theme';
import type { DateDialogProps } from './views';

// The pickers work in the phone's own zone, so days cross over as local fields, never as ISO instants.
function toDate(day: string) {
  const { year, month, date } = dayParts(day);
  return new Date(year, month - 1, date, 12);
}

const toDay = (date: Date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);

const rangeOf = (day: string, latest?: string) => ({
  value: toDate(day),
  maximumDate: latest ? toDate(latest) : undefined,
});

function AndroidDateDialog({
  day,
  latest,
  onPick,
  onDismiss,
}: DateDialogProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...rangeOf(day, latest),
      mode: 'date',
      onValueChange: (_, date) => onPick(toDay(date)),
      onDismiss,
    }),
  );
  useEffect(() => {
    open();
    // It is the system's dialog, and would outlive a screen that a notification or a sign-out closes.
    return () => {
      DateTimePickerAndroid.dismiss('date').catch(() => {});
    };
  }, []);
  return null;
}

function IosDateDialog({
  title,
  day,
  latest,
  onPick,
  onDismiss,
}: DateDialogProps) {
  const { t, i18n } = useTranslation();
  const { primary, subtle } = usePalette();
  const [chosen, setChosen] = useState(day);
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View className="flex-1 items-center justify-center bg-scrim/60">
        <View className="rounded-3xl bg-card p-2" aria-label={title}>
          <DateTimePicker
            {...rangeOf(chosen, latest)}
            mode="date"
            display="inline"
            locale={i18n.language}
            accentColor={primary}
            onValueChange={(_, date) => setChosen(toDay(date))}
          />
          <View className="flex-row justify-end gap-4 p-2">
            <Button
              title={t('common.cancel')}
              color={subtle}
              onPress={onDismiss}
            />
            <Button
              title={t('common.choose')}
              color={primary}
              onPress={() => onPick(chosen)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const PhoneDateDialog = (props: DateDialogProps) =>
  Platform.OS === 'ios' ? (
    <IosDateDialog {...props} />
  ) : (
    <AndroidDateDialog {...props} />
  );
