import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';
import type {CaughtMail} from './caughtMail';

export interface MailCatcher {
  url: string;
  /** Newest first. A mail is here before its sender hears that it was taken. */
  mails: CaughtMail[];
  close(): Promise<void>;
}

/** A real SMTP server on a free local port, which delivers nothing. */
export async function startMailCatcher(
  options: SMTPServerOptions = {},
): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...options,
    onData(stream, {envelope}, done) {
      simpleParser(stream).then(mail => {
        mails.unshift({
          id: mails.length + 1,
          to: envelope.rcptTo.map(({address}) => address).join(', '),
          from: mail.from?.text ?? '',
          replyTo: mail.replyTo?.text ?? '',
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          receivedAt: Date.now(),
        });
        done();
      }, done);
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
