import type {FastifyPluginAsync} from 'fastify';
import type {Db} from './db/database';
import type {Mailer} from './mail/mailer';
import type {Settings} from './settings';

export interface Context {
  db: Db;
  mailer: Mailer;
  settings: Settings;
}

export type Routes = FastifyPluginAsync<Context>;
