import {join} from 'node:path';
import {startMailCatcher} from './mail/catcher';
import {databaseAdvice} from './server/databaseAdvice';
import {databaseUrl, environment} from './server/environment';
import {sameOrigin} from './server/sameOrigin';
import {startDevServer} from './server/startDevServer';
import {TEST_LOGINS} from './server/testLogins';

const port = Number(environment.DEV_PORT || 5173);
const host = environment.DEV_HOST || '127.0.0.1';

const WITH_ACCOUNTS = [
  'Test logins (a private window is a second device):',
  ...TEST_LOGINS.map(
    ({email, password}) => `    ${email.padEnd(20)} ${password}`,
  ),
  '',
  'Mail, with its sign-up and reset codes, shows in the panel beside the app.',
].join('\n');

const withoutAccounts = (error: Error): string =>
  `It runs offline, without accounts, sync or sharing.\n${databaseAdvice(error)}`;

async function main(): Promise<void> {
  const catcher = await startMailCatcher();
  const {server, note} = await startDevServer(databaseUrl, catcher.url).then(
    started => ({server: started, note: WITH_ACCOUNTS}),
    error => ({server: null, note: withoutAccounts(error)}),
  );

  const {createServer} = await import('vite');
  const vite = await createServer({
    configFile: join(__dirname, 'vite.config.mts'),
    clearScreen: false,
    server: {host, port},
    plugins: [sameOrigin(server?.url, catcher.mails)],
  });
  await vite.listen().catch((error: Error) => {
    throw new Error(
      `${error.message}. To use another, put DEV_PORT=${port + 1} in .env.`,
    );
  });
  console.log(`\nLapbeam is at http://localhost:${port}\n\n${note}\n`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
