import { z } from 'zod';
import {
  FormDialog,
  showToast,
  TextField,
  useSubmitForm,
  type TextFieldProps,
} from '../../../components';
import { useContractCache } from '../hooks/useContract';

interface Props<Note> {
  visible: boolean;
  onClose(): void;
  projectId: string;
  title: string;
  hint: string;
  field: Omit<TextFieldProps, 'name'>;
  schema: z.ZodType<Note>;
  submitLabel: string;
  doneMessage: string;
  send(note: Note, clientId: string): Promise<unknown>;
}

/** Asks for one text and takes a step on a contract with it. Closing it keeps what was typed. */
export function NoteDialog<Note>({
  projectId,
  hint,
  field,
  schema,
  doneMessage,
  send,
  ...dialog
}: Props<Note>) {
  const cache = useContractCache(projectId);
  const form = useSubmitForm({
    schema: z.object({ note: schema as z.ZodType }),
    initial: { note: '' },
    async send({ note }, clientId): Promise<void> {
      await send(note as Note, clientId).finally(cache.reload);
      form.fields.reset();
      dialog.onClose();
      showToast(doneMessage);
    },
  });
  return (
    <FormDialog {...dialog} form={form} body={hint}>
      <TextField multiline name="note" {...field} />
    </FormDialog>
  );
}
