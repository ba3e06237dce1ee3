import { instalmentsOf, totalsOf } from '@meokjul/domain/contractAmounts';
import {
  isWhole,
  MAX_INSTALMENTS,
  typedPercent,
} from '@meokjul/domain/contracts';
import { vatModes } from '@meokjul/domain/contractStatus';
import { typedMoney } from '@meokjul/domain/money';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  ChoiceField,
  IconButton,
  Section,
  TextField,
} from '../../../../components';
import { useFormat } from '../../../../i18n/format';
import type { TypedContract } from '../../hooks/useContractForm';
import { Totals } from '../Totals';

/** The instalments as typed so far. A share that cannot be read counts as none. */
export const useShares = <Values,>(
  control?: Control<TypedContract, unknown, Values>,
) =>
  useWatch({ control, name: 'instalments' }).map(({ label, percent }) => ({
    label,
    percent: typedPercent.safeParse(percent).data ?? 0,
  }));

function InstalmentRows({ total }: { total: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fields, append, remove } = useFieldArray<
    TypedContract,
    'instalments'
  >({ name: 'instalments' });
  const shares = useShares();
  const due = total > 0 && isWhole(shares) ? instalmentsOf(total, shares) : [];
  return (
    <Section title={t('contracts.instalments')}>
      <Card className="gap-3 py-4 pl-4">
        {fields.map(({ id }, at) => {
          const place = at + 1;
          return (
            <View key={id} className="flex-row">
              <View className="flex-1 flex-row flex-wrap gap-2">
                <View className="max-w-full grow basis-[7rem]">
                  <TextField
                    name={`instalments.${at}.label`}
                    label={t('contracts.form.instalment', { place })}
                  />
                </View>
                <View className="max-w-full grow basis-[7rem]">
                  <TextField
                    name={`instalments.${at}.percent`}
                    label={t('contracts.form.percent', { place })}
                    hint={due[at] && format.won(due[at].amount)}
                    inputMode="decimal"
                  />
                </View>
              </View>
              <IconButton
                icon="X"
                color="subtle"
                label={t('contracts.form.removeInstalment', { place })}
                disabled={fields.length === 1}
                onPress={() => remove(at)}
                className="mt-7"
              />
            </View>
          );
        })}
      </Card>
      <Button
        compact
        variant="tinted"
        icon="Plus"
        label={t('contracts.form.addInstalment')}
        disabled={fields.length >= MAX_INSTALMENTS}
        onPress={() =>
          append({ label: '', percent: '' }, { shouldFocus: false })
        }
      />
    </Section>
  );
}

/** VAT, the totals that follow from the items, and how the total is paid. */
export function Payments() {
  const { t } = useTranslation();
  const [items, vat = 'included'] = useWatch<TypedContract, ['items', 'vat']>({
    name: ['items', 'vat'],
  });
  const totals = totalsOf(
    items.map(item => ({
      amount: typedMoney.safeParse(item.amount).data ?? 0,
    })),
    vat,
  );
  return (
    <>
      <ChoiceField
        name="vat"
        label={t('contracts.vat.title')}
        choices={vatModes.map(value => ({
          value,
          label: t(`contracts.vat.${value}`),
        }))}
      />
      <Card>
        <Totals of={totals} />
      </Card>
      <InstalmentRows total={totals.total} />
    </>
  );
}
