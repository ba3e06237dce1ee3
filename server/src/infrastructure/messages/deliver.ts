import { isEmail } from '@meokjul/domain/addresses';
import type { Context } from '../context';
import { defineJob, enqueue } from '../jobs';

interface Letter {
  /** An e-mail address, or a phone number, which gets only the text. */
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; storageKey: string }[];
  /** After this moment it is no longer worth sending. */
  expiresAt?: string;
}

const KEY_PURPOSE = 'queued letters';

export const deliverLetter = defineJob({
  name: 'deliver-letter',
  async run(
    { keys, clock, mailer, sms, files },
    { sealed }: { sealed: string },
  ) {
    const { to, subject, text, attachments, expiresAt }: Letter = JSON.parse(
      keys.decrypt(KEY_PURPOSE, Buffer.from(sealed, 'base64')).toString(),
    );
    if (expiresAt && new Date(expiresAt) < clock.now()) {
      return;
    }
    if (isEmail(to)) {
      await mailer.send({
        to,
        subject,
        text,
        attachments: attachments?.map(({ filename, storageKey }) => ({
          filename,
          path: files.pathOf(storageKey),
        })),
      });
    } else {
      await sms?.send(to, text);
    }
  },
});

/** Queues a mail or an SMS. It waits encrypted, since it may hold a sign-in code. */
export const sendLetter = (context: Context, letter: Letter) =>
  enqueue(context, deliverLetter, {
    sealed: context.keys
      .encrypt(KEY_PURPOSE, Buffer.from(JSON.stringify(letter)))
      .toString('base64'),
  });
