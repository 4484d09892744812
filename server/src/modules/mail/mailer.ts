import { createTransport } from 'nodemailer';
import type { Config } from '../../config.js';

export interface Mail {
  id: string;
  recipient: string;
  subject: string;
  body: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

export const SMTP_CONNECTION_COUNT = 5;
const SMTP_TIMEOUT_MS = 15_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function createMailer(config: Config): Mailer {
  const { hostname } = new URL(config.publicUrl);
  const transport = createTransport({
    url: config.smtpUrl,
    // A local relay offers STARTTLS with a self-signed certificate, and loopback needs no TLS.
    ignoreTLS: LOOPBACK_HOSTS.includes(new URL(config.smtpUrl).hostname),
    pool: true,
    maxConnections: SMTP_CONNECTION_COUNT,
    // The queue in PostgreSQL does the retrying.
    maxRequeues: 0,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ id, recipient, subject, body }) {
      await transport.sendMail({
        // Stable across retries, so that a mailbox can discard a repeated delivery.
        messageId: `<${id}@${hostname}>`,
        from: config.mailFrom,
        to: { name: '', address: recipient },
        subject,
        text: body,
      });
    },
    close: () => transport.close(),
  };
}
