import { useEffect, useRef, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useOfflineReason } from '../../infrastructure';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Failure } from '../Notice';
import { Text } from '../Text';
import type { SubmitForm } from './useSubmitForm';

interface Props<Typed extends FieldValues, Values, Result> {
  form: SubmitForm<Typed, Values, Result>;
  visible: boolean;
  title: string;
  body: string;
  submitLabel: string;
  destructive?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a dialog, whose buttons stay above the keyboard. It is disabled offline. */
export function FormDialog<Typed extends FieldValues, Values, Result>({
  form,
  body,
  submitLabel,
  destructive,
  children,
  ...dialog
}: Props<Typed, Values, Result>) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const scrollRef = useRef<ScrollView>(null);
  const { errors, submitCount } = form.fields.formState;
  const hasErrors = Object.keys(errors).length > 0;
  // The error is below its field, where the keyboard may have pushed it out of view.
  useEffect(() => {
    if (hasErrors) {
      scrollRef.current?.scrollToEnd();
    }
  }, [hasErrors, submitCount]);

  const footer = (
    <>
      <Failure error={form.failure} />
      {offlineReason ? (
        <Text variant="note" color="subtle" className="text-center">
          {offlineReason}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          variant="outline"
          label={t('common.cancel')}
          disabled={form.busy}
          onPress={dialog.onClose}
          className="grow"
        />
        <Button
          variant={destructive ? 'destructive' : 'primary'}
          label={submitLabel}
          busy={form.busy}
          disabled={Boolean(offlineReason)}
          onPress={form.submit}
          className="grow"
        />
      </View>
    </>
  );
  return (
    <Dialog {...dialog} footer={footer} scrollRef={scrollRef}>
      <Text color="subtle">{body}</Text>
      <FormProvider {...form.fields}>{children}</FormProvider>
    </Dialog>
  );
}
