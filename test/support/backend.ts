import type {FastifyInstance} from 'fastify';
import type {MailCatcher} from '../../dev/mail/catcher';
import {startMailCatcher} from '../../dev/mail/catcher';
import {codeIn} from '../../dev/mail/caughtMail';
import type {ScratchDatabase} from '../../dev/server/databases';
import {createScratchDatabase} from '../../dev/server/databases';
import {localSettings} from '../../dev/server/localSettings';
import {createApp} from '../../server/app';
import {hashPassword} from '../../server/auth/passwords';
import {refreshSession, startSession} from '../../server/auth/sessions';
import type {Db} from '../../server/db/database';
import {openDatabase} from '../../server/db/database';
import {createApiClient} from '../../src/services/api/client';
import {callTo, networkTo} from './http';

export const PASSWORD = 'correct horse battery';

export type Instance = Awaited<ReturnType<Backend['start']>>;
export type TestUser = Awaited<ReturnType<Backend['signUp']>>;

/** The real server on a database of its own, with a real SMTP server to catch its mail. */
export class Backend {
  database!: ScratchDatabase;
  db!: Db;
  catcher!: MailCatcher;
  /** The first instance. `start` adds more. */
  server!: Instance;
  /** Every line that any instance has logged. */
  logs: string[] = [];
  private apps: FastifyInstance[] = [];
  private passwordHash = '';
  private addresses = 0;

  /** `fill` may give the database its contents before the server first sees it. */
  async open(fill?: (db: Db) => Promise<void>) {
    this.database = await createScratchDatabase();
    this.catcher = await startMailCatcher();
    this.db = openDatabase(this.database.url, {warn() {}});
    await fill?.(this.db);
    this.passwordHash = await hashPassword(PASSWORD);
    this.server = await this.start();
  }

  async close() {
    await Promise.all(this.apps.map(app => app.close()));
    await this.db?.destroy();
    await this.catcher?.close();
    await this.database?.drop();
  }

  settings(overrides = {}) {
    return localSettings({
      DATABASE_URL: this.database.url,
      SMTP_URL: this.catcher.url,
      LOG_LEVEL: 'info',
      ...overrides,
    });
  }

  /** Starts an instance on a free port. `prepare` may add hooks before it listens. */
  async start(overrides = {}, prepare?: (app: FastifyInstance) => unknown) {
    const settings = this.settings(overrides);
    const app = createApp(settings, {write: line => this.logs.push(line)});
    this.apps.push(app);
    prepare?.(app);
    const url = await app.listen({host: settings.HOST, port: settings.PORT});
    return {app, url, call: callTo(url)};
  }

  newEmail() {
    return `coach${++this.addresses}@example.com`;
  }

  /** A signed-in user, made without mail or hashing. `call` and `client` carry their token. */
  async signUp(displayName = 'Mara Velden') {
    const context = {db: this.db, settings: this.settings()};
    const row = await this.db
      .insertInto('users')
      .values({
        email: this.newEmail(),
        display_name: displayName,
        password_hash: this.passwordHash,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    let session = await startSession(context, row);
    const credentials = {
      accessToken: () => session.accessToken,
      async renew() {
        session = await refreshSession(context, session.refreshToken);
        return session.accessToken;
      },
    };
    const {user, ...tokens} = session;
    return {
      ...user,
      ...tokens,
      password: PASSWORD,
      credentials,
      client: createApiClient(networkTo(this.server.url), credentials),
      call: callTo(this.server.url, tokens.accessToken),
    };
  }

  lastMailTo(email: string) {
    return this.catcher.mails.find(({to}) => to === email)!;
  }

  codeFor(email: string) {
    return codeIn(this.lastMailTo(email))!;
  }
}

/** A backend that is open for all the tests of a file. */
export function backendForTests() {
  const backend = new Backend();
  beforeAll(() => backend.open(), 60_000);
  afterAll(() => backend.close(), 60_000);
  return backend;
}
