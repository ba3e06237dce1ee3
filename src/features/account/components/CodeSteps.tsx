import { email, phone, showAddress } from '@meokjul/domain/addresses';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import {
  Button,
  Failure,
  InlineForm,
  showToast,
  TextField,
  useSubmitForm,
} from '../../../components';
import { EmailField, PhoneField } from './fields';

const kinds = {
  email: { AddressField: EmailField, schema: z.object({ address: email }) },
  phone: { AddressField: PhoneField, schema: z.object({ address: phone }) },
};

interface Props {
  kind: keyof typeof kinds;
  initial?: string;
  hint: string;
  requestCode(address: string): Promise<unknown>;
  /** The form that takes the code, shown once one has been sent. */
  children(address: string): ReactNode;
}

/** Proving an address: ask for it, send a code there, then take the code. */
export function CodeSteps({
  kind,
  initial = '',
  hint,
  requestCode,
  children,
}: Props) {
  const { t } = useTranslation();
  const { AddressField, schema } = kinds[kind];
  const [sentTo, setSentTo] = useState<string>();
  const form = useSubmitForm({
    schema,
    initial: { address: initial },
    send: ({ address }) => requestCode(address).then(() => setSentTo(address)),
  });
  const resend = useMutation({
    mutationFn: requestCode,
    onSuccess: () => showToast(t('account.resent')),
  });

  return sentTo ? (
    <View className="gap-2">
      {children(sentTo)}
      <Failure error={resend.error} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          compact
          variant="plain"
          label={t('account.resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate(sentTo)}
        />
        <Button
          compact
          variant="plain"
          label={t('account.changeAddress')}
          onPress={() => setSentTo(undefined)}
        />
      </View>
    </View>
  ) : (
    <InlineForm form={form} submitLabel={t('account.sendCode')}>
      <AddressField name="address" hint={hint} onSubmitEditing={form.submit} />
    </InlineForm>
  );
}

export function CodeField({
  sentTo,
  onSubmit,
}: {
  sentTo: string;
  onSubmit?(): void;
}) {
  const { t } = useTranslation();
  return (
    <TextField
      name="code"
      label={t('account.code')}
      hint={t('account.codeSent', { address: showAddress(sentTo) })}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      onSubmitEditing={onSubmit}
    />
  );
}
