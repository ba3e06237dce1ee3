import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface SentMessage {
  to: string;
  /** Unset for an SMS. */
  subject?: string;
  text: string;
  attachments: { filename: string; content: Buffer }[];
}

/** A mail server and an SMS webhook on loopback, which keep what they are sent. */
export async function startMessageSink() {
  const sentMessages: SentMessage[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      const { subject, text = '', attachments } = await simpleParser(stream);
      sentMessages.push({
        to: session.envelope.rcptTo.map(({ address }) => address).join(),
        subject,
        text,
        attachments,
      });
      done();
    },
  });
  // A server that is stopped in mid-mail resets its connection.
  smtp.on('error', () => {});
  const sms = createServer(async (request, response) => {
    sentMessages.push({ ...(await json(request)), attachments: [] });
    response.end();
  });
  const [smtpPort, smsPort] = await Promise.all(
    [smtp.server, sms].map(async server => {
      await once(server.listen(0, '127.0.0.1'), 'listening');
      return server.address().port;
    }),
  );
  return {
    sentMessages,
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      MAIL_FROM: '먹줄 <portal@meokjul.example>',
      SMS_DRIVER: 'webhook',
      SMS_URL: `http://127.0.0.1:${smsPort}`,
    },
    close() {
      smtp.close();
      sms.close();
    },
  };
}
