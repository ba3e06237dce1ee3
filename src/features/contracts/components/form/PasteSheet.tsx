import { sumOfAmounts } from '@meokjul/domain/amounts';
import { MAX_CONTRACT_ITEMS, type ItemFields } from '@meokjul/domain/contracts';
import { readPastedItems, type LeftOutRow } from '@meokjul/domain/pastedItems';
import { useMemo } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AmountRow,
  Button,
  Dialog,
  Notice,
  RowGroup,
  Section,
  Text,
  TextField,
} from '../../../../components';
import { useContractWords } from '../../hooks/useContractWords';

const styles = StyleSheet.create({ rows: { maxHeight: 144 } });

function LeftOut({ rows }: { rows: LeftOutRow[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('contracts.paste.leftOut')} count={rows.length}>
      {rows.slice(0, MAX_CONTRACT_ITEMS).map(({ row, text, why }) => (
        <View key={row} accessible>
          <Text
            variant="caption"
            color={
              ['discount', 'unclear', 'no_label'].includes(why)
                ? 'warning'
                : 'subtle'
            }
          >
            {t('contracts.paste.row', {
              row,
              why: t(`contracts.paste.why.${why}`),
            })}
          </Text>
          <Text variant="note" numberOfLines={2}>
            {text}
          </Text>
        </View>
      ))}
    </Section>
  );
}

interface Props {
  visible: boolean;
  onClose(): void;
  /** How many more items the contract can take. */
  room: number;
  onAdd(items: ItemFields[]): void;
}

/** Takes rows from a spreadsheet, and shows how they were read before any is added. */
export function PasteSheet({ room, onAdd, ...dialog }: Props) {
  const { t } = useTranslation();
  const words = useContractWords();
  const fields = useForm({ defaultValues: { pasted: '' } });
  const pasted = useWatch({ control: fields.control, name: 'pasted' });
  const { items, leftOut } = useMemo(() => readPastedItems(pasted), [pasted]);
  const fits = items.length > 0 && items.length <= room;

  function add() {
    onAdd(items);
    fields.reset();
    dialog.onClose();
  }

  return (
    <Dialog
      sheet
      {...dialog}
      title={t('contracts.paste.open')}
      footer={
        <Button
          label={t('contracts.paste.add', { count: items.length })}
          disabled={!fits}
          onPress={add}
        />
      }
    >
      <FormProvider {...fields}>
        <TextField
          multiline
          style={styles.rows}
          autoCorrect={false}
          name="pasted"
          label={t('contracts.paste.field')}
          hint={t('contracts.paste.hint')}
        />
      </FormProvider>
      {items.length > room && (
        <Notice
          tone="danger"
          message={t('limits.too_many', { limit: MAX_CONTRACT_ITEMS })}
        />
      )}
      {items.length === 0 && leftOut.length > 0 && (
        <Notice tone="warning" message={t('contracts.paste.nothing')} />
      )}
      {leftOut.length > 0 && <LeftOut rows={leftOut} />}
      {fits && (
        <Section title={t('contracts.paste.found')} count={items.length}>
          <RowGroup>
            {items.map(({ label, amount }, index) => (
              <AmountRow
                key={index}
                label={label}
                amount={words.price(amount)}
              />
            ))}
            <AmountRow
              strong
              label={t('contracts.total')}
              amount={sumOfAmounts(items)}
            />
          </RowGroup>
        </Section>
      )}
    </Dialog>
  );
}
