import type { Transaction } from '../../infrastructure/context';
import { sendLetter } from '../../infrastructure/messages/deliver';
import { readUser } from '../accounts';
import { keyOf } from '../media';
import type { MediaRow } from '../media/tables';

// Base64 adds a third, and mail servers commonly stop at 10 MB.
const MAX_ATTACHED_BYTES = 7_000_000;

const wording = {
  ko: {
    subject: (title: string) => `[먹줄] 서명을 마친 문서: ${title}`,
    attached:
      '서명하신 문서의 봉인된 사본을 첨부합니다. 파일을 그대로 보관해 주세요. 먹줄 앱의 문서 탭에서도 다운로드할 수 있습니다.',
    tooLarge:
      '서명하신 문서의 봉인된 사본이 준비되었습니다. 파일이 커서 첨부하지 못했으니 먹줄 앱의 문서 탭에서 다운로드해 보관해 주세요.',
  },
  en: {
    subject: (title: string) => `[Meokjul] Your signed document: ${title}`,
    attached:
      'The sealed copy of the document that you signed is attached. Please keep the file as it is. It is also on the Documents tab of the Meokjul app.',
    tooLarge:
      'The sealed copy of the document that you signed is ready. It is too large to attach, so please download it from the Documents tab of the Meokjul app, and keep it.',
  },
};

/** Sends the signer their sealed copy, where they have an e-mail address. */
export async function mailCopy(
  tx: Transaction,
  {
    signerId,
    title,
    reference,
  }: { signerId: string; title: string; reference: string },
  file: MediaRow,
) {
  const { email, language } = await readUser(tx.db, signerId);
  if (!email) {
    return;
  }
  const { subject, attached, tooLarge } = wording[language];
  const fits = file.sizeBytes <= MAX_ATTACHED_BYTES;
  await sendLetter(tx, {
    to: email,
    subject: subject(title),
    text: `${title}\n${reference}\n\n${fits ? attached : tooLarge}`,
    attachments: fits
      ? [{ filename: file.fileName, storageKey: keyOf(file) }]
      : [],
  });
}
