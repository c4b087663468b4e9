import {createTransport} from 'nodemailer';
import {ApiError} from '../../domain/api';
import type {Settings} from '../settings';

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has taken the mail. Replies go to support unless `replyTo` says otherwise. */
  send(to: string, content: MailContent, replyTo?: string): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({
  SMTP_URL,
  MAIL_FROM,
  SUPPORT_EMAIL,
}: Settings): Mailer {
  const {username, searchParams} = new URL(SMTP_URL);
  const transport = createTransport({
    url: SMTP_URL,
    // By default, nodemailer sends credentials in plaintext to a server without STARTTLS.
    requireTLS: username !== '' && !searchParams.has('requireTLS'),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(to, content, replyTo = SUPPORT_EMAIL) {
      try {
        await transport.sendMail({from: MAIL_FROM, to, replyTo, ...content});
      } catch (cause) {
        throw Object.assign(
          new ApiError(
            'unavailable',
            'We could not send the e-mail just now. Try again in a few minutes.',
          ),
          {cause},
        );
      }
    },
  };
}
