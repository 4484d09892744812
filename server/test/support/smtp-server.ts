import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  messageId: string;
  subject: string;
  text: string;
}

/** Mail to this domain gets a permanent refusal. */
export const REJECTED_DOMAIN = 'rejected.test';

/** An SMTP server on loopback that keeps its port and its mail across restarts. */
export class TestSmtpServer {
  readonly receivedMail: ReceivedMail[] = [];
  private server: SMTPServer | undefined;
  private port = 0;

  /** STARTTLS uses smtp-server's self-signed certificate. */
  constructor(private readonly options = { offersStartTls: false }) {}

  get url(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  listMailTo(recipient: string): ReceivedMail[] {
    return this.receivedMail.filter((mail) => mail.recipient === recipient);
  }

  async start(): Promise<this> {
    this.server = new SMTPServer({
      disabledCommands: this.options.offersStartTls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo({ address }, _session, done) {
        done(address.endsWith(REJECTED_DOMAIN) ? new Error(`No mailbox for ${address}`) : null);
      },
      onData: (stream, { envelope }, done) => {
        const recipient = envelope.rcptTo.map(({ address }) => address).join();
        simpleParser(stream).then(({ messageId = '', subject = '', text = '' }) => {
          this.receivedMail.push({ recipient, messageId, subject, text });
          done();
        }, done);
      },
    });
    this.server.on('error', (error: NodeJS.ErrnoException) => {
      // A killed client resets its connection.
      if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') throw error;
    });
    const listener = this.server.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
    return this;
  }

  async stop(): Promise<void> {
    const { server } = this;
    this.server = undefined;
    if (server) await new Promise<void>((resolve) => server.close(resolve));
  }
}
