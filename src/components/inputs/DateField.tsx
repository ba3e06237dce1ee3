import { seoulDay } from '@meokjul/domain/seoul';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useService } from '../../infrastructure';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { boxLook, FieldFrame, useField, type FieldProps } from './Field';

/** A day as YYYY-MM-DD, or '' while none is chosen. */
export function DateField({
  name,
  latest,
  ...labels
}: FieldProps & { latest?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const DateDialog = useService('DateDialog');
  const { value, setValue, frame } = useField<string>(name);
  const [asking, setAsking] = useState(false);
  const shown = value ? format.fullDay(value) : t('common.chooseDay');
  return (
    <FieldFrame {...frame} {...labels}>
      <Pressable
        role="button"
        aria-label={`${labels.label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setAsking(true);
        }}
        className={`${boxLook(frame.error, asking)} gap-2 px-4 py-3 active:opacity-70`}
      >
        <Text color={value ? 'foreground' : 'subtle'} className="flex-1">
          {shown}
        </Text>
        <Icon name="Calendar" />
      </Pressable>
      {asking && (
        <DateDialog
          title={labels.label}
          day={value || seoulDay(Date.now())}
          latest={latest}
          onDismiss={() => setAsking(false)}
          onPick={day => {
            setAsking(false);
            setValue(day);
          }}
        />
      )}
    </FieldFrame>
  );
}
