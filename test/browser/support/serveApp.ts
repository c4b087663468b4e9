import {execSync} from 'node:child_process';
import type {FullConfig} from '@playwright/test';
import {startMailCatcher} from '../../../dev/mail/catcher';
import {createScratchDatabase} from '../../../dev/server/databases';
import {environment} from '../../../dev/server/environment';
import {sameOrigin} from '../../../dev/server/sameOrigin';
import {startDevServer} from '../../../dev/server/startDevServer';

const configFile = 'dev/vite.config.mts';
/** `development` is slower, but React logs its warnings, which fail a test. */
const buildMode = environment.TEST_BUILD_MODE || 'production';
/** In development, React Navigation warns about minified component names. */
const minifier = buildMode === 'production' ? 'oxc' : 'false';

/** Serves what `npm run dev` does, on a database of its own. Returns its teardown. */
export default async function serveApp({projects}: FullConfig) {
  const address = new URL(projects[0].use.baseURL!);
  // With TEST_PORT at a running `npm run dev`, a test starts without the build.
  if (environment.TEST_PORT && (await fetch(address).catch(() => null))) {
    return;
  }
  execSync(
    `npx vite build --config ${configFile} --mode ${buildMode} --minify ${minifier} --logLevel error`,
    {
      env: {...process.env, NODE_ENV: buildMode},
      stdio: 'inherit',
    },
  );

  const started: (() => Promise<void>)[] = [];
  const stop = async () => {
    for (const close of started.reverse()) {
      await close();
    }
  };
  try {
    const database = await createScratchDatabase();
    const catcher = await startMailCatcher();
    started.push(database.drop, catcher.close);
    const server = await startDevServer(database.url, catcher.url);
    started.push(server.close);
    const {preview} = await import('vite');
    const site = await preview({
      configFile,
      logLevel: 'error',
      preview: {host: address.hostname, port: Number(address.port)},
      plugins: [sameOrigin(server.url, catcher.mails)],
    });
    started.push(() => site.close());
    return stop;
  } catch (error) {
    await stop();
    throw error;
  }
}
