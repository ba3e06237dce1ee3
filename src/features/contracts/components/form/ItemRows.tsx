import { MAX_CONTRACT_ITEMS, type ItemFields } from '@meokjul/domain/contracts';
import { withCommas } from '@meokjul/domain/numbers';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  MoneyField,
  Section,
  TextField,
  useOpen,
} from '../../../../components';
import type { TypedContract } from '../../hooks/useContractForm';
import { PasteSheet } from './PasteSheet';

export function ItemRows() {
  const { t } = useTranslation();
  const { getValues } = useFormContext<TypedContract>();
  const { fields, append, remove, replace } = useFieldArray<
    TypedContract,
    'items'
  >({ name: 'items' });
  const pasting = useOpen();
  const filledRows = () =>
    getValues('items').filter(row => `${row.label}${row.amount}`.trim());
  const addPasted = (items: ItemFields[]) =>
    replace([
      ...filledRows(),
      ...items.map(item => ({ ...item, amount: withCommas(item.amount) })),
    ]);

  return (
    <Section title={t('contracts.items')} count={fields.length}>
      {fields.map(({ id }, at) => {
        const place = at + 1;
        return (
          <Card key={id} className="gap-3 p-4">
            <TextField
              name={`items.${at}.label`}
              label={t('contracts.form.item', { place })}
              placeholder={t('contracts.form.itemExample')}
            />
            <MoneyField
              name={`items.${at}.amount`}
              label={t('contracts.form.itemAmount', { place })}
              placeholder={t('contracts.form.amountExample')}
            />
            {fields.length > 1 && (
              <IconButton
                icon="X"
                color="subtle"
                label={t('contracts.form.removeItem', { place })}
                onPress={() => remove(at)}
                className="absolute right-0 top-0"
              />
            )}
          </Card>
        );
      })}
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="tinted"
          icon="Plus"
          label={t('contracts.form.addItem')}
          disabled={fields.length >= MAX_CONTRACT_ITEMS}
          onPress={() =>
            append({ label: '', amount: '' }, { shouldFocus: false })
          }
          className="grow"
        />
        <Button
          compact
          variant="tinted"
          icon="ClipboardPaste"
          label={t('contracts.paste.open')}
          onPress={pasting.open}
          className="grow"
        />
      </View>
      <PasteSheet
        {...pasting.props}
        room={MAX_CONTRACT_ITEMS - filledRows().length}
        onAdd={addPasted}
      />
    </Section>
  );
}
