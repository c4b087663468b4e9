import type {SMTPServerOptions} from 'smtp-server';
import {type MailCatcher, startMailCatcher} from '../../dev/mail/catcher';
import {localSettings} from '../../dev/server/localSettings';
import {createMailer} from '../../server/mail/mailer';
import {signUpCodeMail} from '../../server/mail/messages';

const PASSWORD = 'p@ss/w:rd#1';
// smtp-server's built-in certificate is self-signed.
const TRUST_ANY_CERTIFICATE = '?tls.rejectUnauthorized=false';
const WITHOUT_TLS = {disabledCommands: ['STARTTLS']};

const createSettings = (SMTP_URL: string) =>
  localSettings({DATABASE_URL: 'postgres://unused', SMTP_URL});

describe('with credentials in SMTP_URL', () => {
  let catcher: MailCatcher;
  let receivedPasswords: unknown[];

  afterEach(() => catcher.close());

  async function sendMail(serverOptions: SMTPServerOptions, query = '') {
    receivedPasswords = [];
    catcher = await startMailCatcher({
      disabledCommands: [],
      allowInsecureAuth: true,
      logger: false,
      onAuth({username, password}, _session, done) {
        receivedPasswords.push(password);
        done(null, {user: username});
      },
      ...serverOptions,
    });
    const scheme = serverOptions.secure ? 'smtps' : 'smtp';
    const {host} = new URL(catcher.url);
    const url = `${scheme}://lapbeam:${encodeURIComponent(PASSWORD)}@${host}${query}`;
    await createMailer(createSettings(url)).send(
      'mara@example.com',
      signUpCodeMail('123456'),
    );
  }

  test.each([
    ['implicit TLS', {secure: true}],
    ['STARTTLS', {secure: false}],
  ])('the mailer authenticates over %s', async (_name, serverOptions) => {
    await sendMail(serverOptions, TRUST_ANY_CERTIFICATE);
    expect(receivedPasswords).toEqual([PASSWORD]);
    expect(catcher.mails).toMatchObject([{to: 'mara@example.com'}]);
  });

  test.each([
    ['an untrusted certificate', {secure: true}],
    ['no TLS', WITHOUT_TLS],
  ])('a server with %s receives no password', async (_name, serverOptions) => {
    await expect(sendMail(serverOptions)).rejects.toMatchObject({
      code: 'unavailable',
    });
    expect(receivedPasswords).toEqual([]);
  });

  test('requireTLS=false allows plaintext authentication', async () => {
    await sendMail(WITHOUT_TLS, '?requireTLS=false');
    expect(receivedPasswords).toEqual([PASSWORD]);
  });
});

test('a password that makes SMTP_URL unparsable is reported at start', () => {
  expect(() =>
    createSettings('smtps://lapbeam:pass/word@127.0.0.1:465'),
  ).toThrow(
    new Error('Set SMTP_URL to a valid URL, with its password percent-encoded'),
  );
});
