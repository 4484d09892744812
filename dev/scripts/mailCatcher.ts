import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: Date;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Newest first. */
  messages: CaughtMail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps each message in memory. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.unshift({ to, subject, text, receivedAt: new Date() });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
