import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

const SMTP_TIMEOUT_MS = 15_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, ...content }) {
      // A string would be parsed as an address list; an object is exactly one recipient.
      await transport.sendMail({ ...content, from: MAIL_FROM, to: { name: '', address: to } });
    },
  };
}
