import type {Settings} from '../../server/settings';
import {readSettings} from '../../server/settings';

/** For a server that only this computer can reach, on a free port. */
export const localSettings = (
  given: Record<string, string | undefined>,
): Settings =>
  readSettings({
    MAIL_FROM: 'Lapbeam <no-reply@lapbeam.test>',
    SUPPORT_EMAIL: 'support@lapbeam.test',
    TOKEN_SECRET: 'for development and tests, and nowhere else',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'warn',
    ...given,
  });
