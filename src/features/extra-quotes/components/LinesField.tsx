import { MAX_QUOTE_LINES } from '@meokjul/domain/extraQuotes';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  MoneyField,
  Text,
  TextField,
} from '../../../components';
import { blankLine } from '../hooks/useQuoteForm';
import { useTypedTotals } from '../hooks/useTypedTotals';
import { QuoteTotals } from './QuoteTotals';

function LineFields({ index, onRemove }: { index: number; onRemove?(): void }) {
  const { t } = useTranslation();
  const place = index + 1;
  const item = t('quotes.form.label', { place });
  const part = (name: 'qty' | 'unitPrice') => ({
    name: `lines.${index}.${name}`,
    label: t(`quotes.form.${name}`),
    'aria-label': `${item} ${t(`quotes.form.${name}`)}`,
  });
  return (
    <Card className="gap-3 p-4">
      <TextField
        name={`lines.${index}.label`}
        label={item}
        placeholder={t('quotes.form.labelExample')}
        trailing={
          onRemove && (
            <IconButton
              icon="Trash2"
              color="subtle"
              label={t('quotes.form.remove', { place })}
              onPress={onRemove}
            />
          )
        }
      />
      <View className="flex-row flex-wrap gap-3">
        <View className="grow basis-20">
          <TextField {...part('qty')} inputMode="decimal" selectTextOnFocus />
        </View>
        <View className="grow-[4] basis-40">
          <MoneyField {...part('unitPrice')} />
        </View>
      </View>
    </Card>
  );
}

// On its own, so that typing redraws the totals and not every line.
const TypedTotals = () => <QuoteTotals totals={useTypedTotals()} />;

export function LinesField() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: 'lines' });
  return (
    <View className="gap-3">
      <View className="gap-1">
        <Text role="heading" variant="label">
          {t('quotes.lines')}
        </Text>
        <Text variant="note" color="subtle">
          {t('quotes.form.linesHint')}
        </Text>
      </View>
      {fields.map(({ id }, index) => (
        <LineFields
          key={id}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_QUOTE_LINES && (
        <Button
          variant="tinted"
          icon="Plus"
          label={t('quotes.form.add')}
          onPress={() => append(blankLine, { shouldFocus: false })}
        />
      )}
      <Card>
        <TypedTotals />
      </Card>
    </View>
  );
}
