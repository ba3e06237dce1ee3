import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@meokjul/domain/errors';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';
import { newClientId } from '../../infrastructure';

export interface SubmitFormOptions<Typed extends FieldValues, Values, Result> {
  /** From what the fields hold to what is sent. Build it from the route's own schema. */
  schema: z.ZodType<Values, Typed>;
  initial: NoInfer<Typed>;
  /** `clientId` stays the same until a send succeeds, so a retry cannot create twice. */
  send(values: Values, clientId: string): Promise<Result>;
}

/** A form that validates on submit, sends once, and puts the server's refusals beside their fields. */
export function useSubmitForm<Typed extends FieldValues, Values, Result>({
  schema,
  initial,
  send,
}: SubmitFormOptions<Typed, Values, Result>) {
  const fields = useForm<Typed, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
  const [clientId, setClientId] = useState(() => newClientId());
  const underWay = useRef(false);

  const faultsOf = (error: unknown) =>
    (error instanceof Refusal ? error.issues : []).filter(
      ([path]) => fields.getValues(path as Path<Typed>) !== undefined,
    );

  const sending = useMutation({
    mutationFn: (values: Values) => send(values, clientId),
    onSuccess: () => setClientId(newClientId()),
    onError: error =>
      faultsOf(error).forEach(([path, message], place) =>
        fields.setError(
          path as Path<Typed>,
          { message },
          { shouldFocus: place === 0 },
        ),
      ),
    onSettled: () => {
      underWay.current = false;
    },
  });

  const submit = fields.handleSubmit(values => {
    if (!underWay.current) {
      underWay.current = true;
      sending.mutate(values);
    }
  }, sending.reset);

  return {
    fields,
    clientId,
    submit: () => submit(),
    busy: sending.isPending,
    sent: sending.isSuccess,
    /** Something was typed that is neither sent nor on its way. */
    unsent:
      fields.formState.isDirty && !sending.isPending && !sending.isSuccess,
    result: sending.data,
    /** A failure that belongs to no field. */
    failure: faultsOf(sending.error).length > 0 ? null : sending.error,
  };
}
export type SubmitForm<Typed extends FieldValues, Values, Result> = ReturnType<
  typeof useSubmitForm<Typed, Values, Result>
>;

/** Only what an edit changed, so that it does not undo a colleague's change to another field. */
export const changedFields = <Values extends object>(
  before: Partial<Record<keyof Values, unknown>>,
  values: Values,
) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[name as keyof Values]),
    ),
  ) as Partial<Values>;
