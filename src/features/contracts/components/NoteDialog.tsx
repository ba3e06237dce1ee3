import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Dialog,
  InlineForm,
  showToast,
  Text,
  TextField,
  useSubmitForm,
  type TextFieldProps,
} from '../../../components';
import { useOfflineReason } from '../../../infrastructure';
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
  submitLabel,
  doneMessage,
  send,
  ...dialog
}: Props<Note>) {
  const { t } = useTranslation();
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
    <Dialog {...dialog}>
      <Text color="subtle">{hint}</Text>
      <InlineForm
        form={form}
        submitLabel={submitLabel}
        blocked={useOfflineReason()}
      >
        <TextField multiline name="note" {...field} />
      </InlineForm>
      <Button
        variant="outline"
        label={t('common.cancel')}
        onPress={dialog.onClose}
      />
    </Dialog>
  );
}
