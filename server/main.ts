import {join} from 'node:path';
import {createApp} from './app';
import {webApp} from './http/webApp';
import {readSettings} from './settings';

const SHUTDOWN_GRACE_MS = 25_000;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const app = createApp(settings);
  app.register(webApp, {root: join(__dirname, '../web')});
  await app.listen({host: settings.HOST, port: settings.PORT});

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      app.log.info({signal}, 'finishing open requests, then stopping');
      setTimeout(() => process.exit(1), SHUTDOWN_GRACE_MS).unref();
      await app.close();
    });
  }
}

main().catch((error: Error) => {
  console.error(`Lapbeam cannot start.\n${error.message}`);
  process.exit(1);
});
