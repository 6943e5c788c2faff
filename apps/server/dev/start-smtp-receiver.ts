import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../src/mail/create-mailer';

interface SmtpReceiver {
  url: string;
  close: () => Promise<void>;
}

/** Listens on a free loopback port, and passes each mail to `onMail` instead of delivering it. */
export async function startSmtpReceiver(onMail: (mail: Mail) => void): Promise<SmtpReceiver> {
  const receiver = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map((recipient) => recipient.address).join(', ');
      buffer(stream)
        .then((message) => PostalMime.parse(message))
        .then(({ subject = '', text = '' }) => onMail({ to, subject, text }))
        .then(() => done(), done);
    },
  });
  const listener = receiver.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => receiver.close(resolve)),
  };
}
