export interface CaughtMail {
  id: number;
  to: string;
  from: string;
  replyTo: string;
  subject: string;
  text: string;
  html: string;
  /** Unix milliseconds. */
  receivedAt: number;
}

/** Where the development server lists the caught mail, newest first. */
export const MAILBOX_PATH = '/__mail';

export const codeIn = (mail: CaughtMail): string | undefined =>
  mail.text.match(/^\d{6}$/m)?.[0];
