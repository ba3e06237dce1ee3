import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Page, Text } from '../../../../components';

const steps = ['consent', 'capture', 'verify', 'draw', 'confirm'] as const;

/** A page of the signing flow, under a bar that shows how far along it is. */
export function Step({
  name,
  children,
}: {
  name: (typeof steps)[number];
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const step = steps.indexOf(name) + 1;
  return (
    <Page key={name}>
      <View aria-hidden className="flex-row gap-1.5">
        {steps.map((other, place) => (
          <View
            key={other}
            className={`h-1.5 flex-1 rounded-full ${place < step ? 'bg-primary' : 'bg-border'}`}
          />
        ))}
      </View>
      <View aria-live="polite">
        <Text variant="label" color="primary">
          {t('contracts.signing.stepOf', { step, all: steps.length })}
        </Text>
        <Text role="heading" variant="title">
          {t(`contracts.signing.steps.${name}`)}
        </Text>
      </View>
      {children}
    </Page>
  );
}
