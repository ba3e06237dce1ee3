import { useEffect, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { CheckMark, RowGroup, Text, useReveal } from '../../../components';
import { useOnline } from '../../../infrastructure';
import type { Consent } from '../hooks/useConsent';
import type { OfContract } from '../hooks/useContract';
import { useContractWords } from '../hooks/useContractWords';
import { Totals } from './Totals';

interface TickProps {
  ref?: Ref<View>;
  label: string;
  price?: string;
  checked: boolean;
  /** Highlights the row with these words. */
  warning?: string;
  onPress(): void;
}

function TickRow({ ref, label, price, checked, warning, onPress }: TickProps) {
  const online = useOnline();
  return (
    <Pressable
      ref={ref}
      role="checkbox"
      aria-checked={checked}
      disabled={!online}
      onPress={() => onPress()}
      className={`min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-3 px-4 py-3 active:opacity-70 ${warning ? 'bg-danger-fill' : 'bg-card'}`}
    >
      <View className="shrink grow basis-1/2 flex-row items-center gap-3">
        <View className={online ? 'opacity-100' : 'opacity-40'}>
          <CheckMark checked={checked} />
        </View>
        <Text variant={price ? 'body' : 'strong'} className="flex-1">
          {label}
        </Text>
      </View>
      {price ? (
        <Text tabular variant="strong" className="max-w-full">
          {price}
        </Text>
      ) : null}
      {warning ? (
        <Text variant="note" color="on-danger" className="w-full pl-9">
          {warning}
        </Text>
      ) : null}
    </Pressable>
  );
}

/** The items, each with its consent checkbox. A reminder scrolls to the first that is unticked. */
export function ConsentList({
  contract,
  consent,
}: OfContract & { consent: Consent }) {
  const { t } = useTranslation();
  const words = useContractWords();
  const reveal = useReveal();
  const firstMissing = useRef<View>(null);
  const { ticked, reminders } = consent;
  const missing = contract.items.filter(item => !ticked.includes(item.id));

  useEffect(() => {
    if (reminders > 0) {
      reveal(firstMissing.current);
      AccessibilityInfo.announceForAccessibility(t('contracts.consent.hint'));
    }
  }, [reminders, reveal, t]);

  return (
    <RowGroup>
      <TickRow
        label={t('contracts.consent.all')}
        checked={consent.isComplete}
        onPress={consent.toggleAll}
      />
      {contract.items.map(item => (
        <TickRow
          key={item.id}
          ref={item === missing[0] ? firstMissing : undefined}
          label={item.label}
          price={words.price(item.amount)}
          checked={!missing.includes(item)}
          warning={
            reminders > 0 && missing.includes(item)
              ? t('contracts.consent.missing')
              : undefined
          }
          onPress={() => consent.toggle(item.id)}
        />
      ))}
      <Totals of={contract} />
    </RowGroup>
  );
}
