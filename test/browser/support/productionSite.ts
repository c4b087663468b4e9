import {execSync, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {startMailCatcher} from '../../../dev/mail/catcher';
import {createScratchDatabase} from '../../../dev/server/databases';

export const RELEASE_SERVER_PATH = 'dist/server/main.js';

export function buildRelease() {
  execSync('npm run build', {
    env: {...process.env, NODE_ENV: 'production'},
    stdio: 'pipe',
  });
}

/** Runs the server at `bundlePath` as `npm run serve` does, on a free port and a new database. */
export async function startBuiltServer(bundlePath: string) {
  const database = await createScratchDatabase();
  const catcher = await startMailCatcher();
  const server = spawn(process.execPath, [bundlePath], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: catcher.url,
      MAIL_FROM: 'Lapbeam <no-reply@example.com>',
      SUPPORT_EMAIL: 'support@example.com',
      TOKEN_SECRET: randomUUID(),
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  const exited = once(server, 'exit');

  async function stop() {
    server.kill();
    await exited;
    await catcher.close();
    await database.drop();
  }

  const [firstLine] = await Promise.race([
    once(createInterface(server.stdout), 'line'),
    exited,
  ]);
  const url = String(firstLine).match(/http:[^"]+/)?.[0];
  if (!url) {
    await stop();
    throw new Error('The built server did not start');
  }
  return {url, databaseUrl: database.url, mails: catcher.mails, stop};
}
