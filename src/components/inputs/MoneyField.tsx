import { fieldIssue } from '@meokjul/domain/fields';
import {
  amountIfManMeant,
  amountInEnglish,
  amountInWords,
  readMoney,
} from '@meokjul/domain/money';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Button } from '../Button';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'echo'> {
  /** The price of a whole job, where `3000` may mean 3,000만. */
  lumpSum?: boolean;
}

/**
 * Won as Koreans type it, echoed in digits and words. Where 만 may have been left out, it offers both readings.
 * Its schema is `typedMoney`, `typedSignedMoney` or, with `lumpSum`, `typedLumpSum`.
 */
export function MoneyField({ lumpSum, ...field }: Props) {
  const { name } = field;
  const { t } = useTranslation();
  const format = useFormat();
  const { getFieldState, setValue } = useFormContext();
  const { error } = getFieldState(name, useFormState({ name }));
  const typed: string = useWatch({ name }) ?? '';
  const amount = readMoney(typed);
  const readings =
    error?.message === fieldIssue('money_unit_unclear')
      ? [amountIfManMeant(typed, lumpSum), amount]
          .filter(reading => reading !== null)
          .map(format.won)
      : [];

  return (
    <View className="gap-2">
      <TextField
        autoCorrect={false}
        autoCapitalize="none"
        {...field}
        echo={() =>
          amount === null
            ? undefined
            : t('money.echo', {
                digits: format.won(amount),
                korean: amountInWords(amount),
                english: amountInEnglish(amount),
              })
        }
      />
      {readings.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {readings.map(reading => (
            <Button
              key={reading}
              compact
              variant="tinted"
              label={reading}
              onPress={() =>
                setValue(name, reading, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
              className="grow"
            />
          ))}
        </View>
      )}
    </View>
  );
}
