import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useOfflineReason } from '../../infrastructure';
import { useScreens } from '../../routes';
import { Button } from '../Button';
import { Failure } from '../Notice';
import { Page } from '../Page';
import { ActionBar, PushedScreen } from '../Screen';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { DiscardGuard } from './DiscardGuard';
import type { SubmitForm } from './useSubmitForm';

interface FormProps<Typed extends FieldValues, Values, Result> {
  form: SubmitForm<Typed, Values, Result>;
  submitLabel: string;
  /** Why it cannot be sent yet. The button is disabled, and says this. */
  blocked?: string;
  children: ReactNode;
}

/** Fields with their button right under them, as one part of a screen or a dialog. */
export const InlineForm = <Typed extends FieldValues, Values, Result>({
  form,
  submitLabel,
  blocked,
  destructive,
  children,
}: FormProps<Typed, Values, Result> & { destructive?: boolean }) => (
  <View className="gap-4">
    <FormProvider {...form.fields}>{children}</FormProvider>
    <Failure error={form.failure} />
    {blocked ? (
      <Text variant="note" color="subtle" className="text-center">
        {blocked}
      </Text>
    ) : null}
    <Button
      variant={destructive ? 'destructive' : 'primary'}
      label={submitLabel}
      busy={form.busy}
      disabled={Boolean(blocked)}
      onPress={form.submit}
    />
  </View>
);

interface ScreenProps<Result> {
  title: string;
  /** Unsaved work outside the form's own fields, such as photos. */
  unsaved?: boolean;
  /** Called when the user confirms leaving with unsaved work. */
  onDiscard?(): void;
  /** For a form that hands its work to the outbox. Any other is disabled offline, and says so. */
  worksOffline?: boolean;
  doneMessage?: string;
  /** Where to go once it is sent. Back, unless set. */
  onDone?(result: Result): void;
}

/** A whole screen for one form, with its button in a bar and a question before it is abandoned. */
export function FormScreen<Typed extends FieldValues, Values, Result>({
  form,
  title,
  submitLabel,
  unsaved = false,
  onDiscard,
  blocked,
  worksOffline,
  doneMessage,
  onDone,
  children,
}: FormProps<Typed, Values, Result> & ScreenProps<Result>) {
  const screens = useScreens();
  const offlineReason = useOfflineReason();
  const obstacle = (!worksOffline && offlineReason) || blocked;
  const finish = useEffectEvent(() => {
    if (doneMessage) {
      showToast(doneMessage);
    }
    (onDone ?? (() => screens.goBack()))(form.result as Result);
  });
  // In an effect, so that the guard below has stood down before the screen is left.
  useEffect(() => {
    if (form.sent) {
      finish();
    }
  }, [form.sent]);

  return (
    <PushedScreen title={title}>
      <Page>
        <FormProvider {...form.fields}>{children}</FormProvider>
      </Page>
      <ActionBar note={obstacle}>
        <Failure error={form.failure} />
        <Button
          label={submitLabel}
          busy={form.busy || form.sent}
          disabled={Boolean(obstacle)}
          onPress={form.submit}
        />
      </ActionBar>
      <DiscardGuard
        unsaved={(form.fields.formState.isDirty || unsaved) && !form.sent}
        onDiscard={onDiscard}
      />
    </PushedScreen>
  );
}
