import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useReveal } from '../Page';
import { Text } from '../Text';
import { useSpoken } from '../useSpoken';

export interface FieldProps {
  /** The field's path in the surrounding form. */
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
}

/** Joins a control to the surrounding form. Spread `frame` on its FieldFrame. */
export function useField<Value>(name: string) {
  const { field, fieldState } = useController({ name });
  const format = useFormat();
  const reveal = useReveal();
  const ref = useRef<View>(null);
  // The form "focuses" its first faulty field, which here means scrolling to it.
  useImperativeHandle(field.ref, () => ({ focus: () => reveal(ref.current) }));
  const issue = fieldState.error?.message;
  return {
    value: field.value as Value,
    setValue: field.onChange as (value: Value) => void,
    frame: { ref, error: issue && format.fieldIssue(issue) },
  };
}

/** The box that a text or a date is shown in. */
export const boxLook = (error?: string, focused?: boolean) =>
  `min-h-12 flex-row items-center rounded-xl border bg-card ${
    error ? 'border-destructive' : focused ? 'border-primary' : 'border-outline'
  }`;

interface FrameProps
  extends
    Partial<Omit<FieldProps, 'name'>>,
    Partial<ReturnType<typeof useField>['frame']> {
  children: ReactNode;
}

/** A label above a control, and its fault or its hint below. */
export function FieldFrame({
  ref,
  label,
  hint,
  optional,
  error,
  children,
}: FrameProps) {
  const { t } = useTranslation();
  useSpoken(error);
  return (
    <View ref={ref} collapsable={false} className="gap-1.5">
      {label ? (
        <Text variant="label">
          {label}
          {optional && (
            <Text
              variant="note"
              color="subtle"
            >{` (${t('common.optional')})`}</Text>
          )}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="note"
          color="destructive"
        >
          {error}
        </Text>
      ) : hint ? (
        <Text variant="note" color="subtle">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
