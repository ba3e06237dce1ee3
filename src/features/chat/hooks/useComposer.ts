import { messageText } from '@meokjul/domain/chat';
import type { Project } from '@meokjul/domain/projects';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useFormat } from '../../../i18n/format';
import {
  newClientId,
  useOutbox,
  type LocalFile,
} from '../../../infrastructure';
import { messageParcel } from '../client/courier';

/** The box is uncontrolled, since writing a value back breaks Hangul in mid-syllable. */
export function useComposer(
  project: Pick<Project, 'id' | 'roomId'>,
  onSend: () => void,
) {
  const format = useFormat();
  const outbox = useOutbox();
  const input = useRef<TextInput>(null);
  const getDraftText = () =>
    outbox.drafts.get<string>(project.roomId)?.body ?? '';
  const [box, setBox] = useState({ key: 0, text: getDraftText() });
  const [blank, setBlank] = useState(!box.text.trim());
  const [fault, setFault] = useState<string>();

  function onType(typed: string) {
    if (typed.trim()) {
      outbox.drafts.save(project.roomId, { body: typed, photos: [] });
    } else {
      outbox.drafts.remove(project.roomId);
    }
    setBlank(!typed.trim());
    setFault(undefined);
  }

  async function post(content: { text?: string; photo?: LocalFile }) {
    onSend();
    try {
      await outbox.add(messageParcel(newClientId(), project, content));
    } catch (error) {
      if (content.text) {
        onType([content.text, getDraftText()].join('\n').trim());
        setBox(({ key }) => ({ key: key + 1, text: getDraftText() }));
      }
      setFault(format.failure(error));
    }
  }

  return {
    input,
    box,
    blank,
    fault,
    onType,
    sendText() {
      const { data, error } = messageText.safeParse(getDraftText());
      if (error) {
        setFault(getDraftText() && format.fieldIssue(error.issues[0]!.message));
      } else {
        // The message reaches the disk before its draft leaves it.
        post({ text: data });
        input.current?.clear();
        onType('');
      }
    },
    sendPhotos: (photos: LocalFile[]) =>
      photos.forEach(photo => post({ photo })),
  };
}
