import { createTransport } from 'nodemailer';
import { isOnThisMachine, type Settings } from '../settings';

export interface Mailer {
  send(mail: {
    to: string;
    subject: string;
    text: string;
    attachments?: { filename: string; path: string }[];
  }): Promise<void>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: !isOnThisMachine(SMTP_URL),
    ignoreTLS: isOnThisMachine(SMTP_URL),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
