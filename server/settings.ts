import {number, object, string, ValidationError} from 'yup';
import type {InferType, StringSchema} from 'yup';

const SHORTEST_SECRET = 32;
const PORT_RULE = 'the port to listen on, like 8080';
const SMTP_SCHEME = /^smtps?:\/\/./;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const setting = (form: RegExp, rule: string): StringSchema<string> =>
  string()
    .trim()
    .required(rule)
    .matches(form, {message: rule, excludeEmptyString: true});

const settingsSchema = object({
  DATABASE_URL: setting(
    /^postgres(ql)?:\/\//,
    "PostgreSQL's address, like postgres://user:password@host:5432/lapbeam",
  ),
  SMTP_URL: setting(
    SMTP_SCHEME,
    "the mail server's address, like smtps://user:password@host:465",
  ).test(
    'url',
    'a valid URL, with its password percent-encoded',
    value => !SMTP_SCHEME.test(value) || URL.canParse(value),
  ),
  MAIL_FROM: setting(
    /\S@\S/,
    'the sender of mail, like Lapbeam <no-reply@example.com>',
  ),
  SUPPORT_EMAIL: setting(/\S@\S/, 'the address that receives the contact form'),
  TOKEN_SECRET: setting(
    new RegExp(`^.{${SHORTEST_SECRET}}`),
    `a random secret of at least ${SHORTEST_SECRET} characters`,
  ),
  PORT: number()
    .typeError(PORT_RULE)
    .required(PORT_RULE)
    .integer(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE),
  HOST: string().default('0.0.0.0'),
  /** Whose X-Forwarded-For is believed. Without it, all users behind a proxy share one rate limit. */
  TRUST_PROXY: string().default('loopback,uniquelocal'),
  LOG_LEVEL: string()
    .oneOf(LOG_LEVELS, `one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

export type Settings = InferType<typeof settingsSchema>;

/** Names every setting that is missing or wrong, and never repeats a value. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  try {
    return settingsSchema.validateSync(
      {...environment},
      {abortEarly: false, stripUnknown: true},
    );
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new Error(
        error.inner
          .map(({path, message}) => `Set ${path} to ${message}`)
          .join('\n'),
      );
    }
    throw error;
  }
}
