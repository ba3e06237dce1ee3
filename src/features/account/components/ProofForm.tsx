import { showAddress } from '@meokjul/domain/addresses';
import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Failure, Text, type SubmitForm } from '../../../components';
import type { useProof } from '../hooks/useProof';
import { CodeField } from './CodeSteps';
import { PasswordField } from './fields';

interface Props<Typed extends FieldValues, Values, Result> {
  proof: ReturnType<typeof useProof>;
  form: SubmitForm<Typed, Values, Result>;
  submitLabel: string;
  destructive?: boolean;
  /** The action's own fields. */
  children?: ReactNode;
}

/** The form of an action that needs the password or a code. */
export function ProofForm<Typed extends FieldValues, Values, Result>({
  proof: { step, sending, address, backToPassword },
  form,
  submitLabel,
  destructive,
  children,
}: Props<Typed, Values, Result>) {
  const { t } = useTranslation();
  const sendCode = { busy: sending.isPending, onPress: sending.mutate };
  if (step === 'unsent') {
    return (
      <View className="gap-4">
        <Text color="subtle">
          {t('myPage.codeGoesTo', { address: showAddress(address) })}
        </Text>
        <Failure error={sending.error} />
        <Button {...sendCode} label={t('account.sendCode')} />
      </View>
    );
  }
  return (
    <View className="gap-4">
      <FormProvider {...form.fields}>
        {step === 'sent' ? (
          <CodeField sentTo={address} />
        ) : (
          <PasswordField label={t('myPage.currentPassword')} />
        )}
        {children}
      </FormProvider>
      <Failure error={form.failure ?? sending.error} />
      <Button
        variant={destructive ? 'destructive' : 'primary'}
        label={submitLabel}
        busy={form.busy || form.sent}
        onPress={form.submit}
      />
      <View className="-mt-2 flex-row flex-wrap justify-center">
        <Button
          {...sendCode}
          compact
          variant="plain"
          label={t(step === 'sent' ? 'account.resend' : 'myPage.useCode')}
        />
        {step === 'sent' && backToPassword && (
          <Button
            compact
            variant="plain"
            label={t('myPage.usePassword')}
            onPress={backToPassword}
          />
        )}
      </View>
    </View>
  );
}
