import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {environment} from '../../../dev/server/environment';

const findOnPath = (command: string) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map(directory => join(directory, command))
    .find(path => existsSync(path));

/**
 * Selects an installed browser, so Playwright downloads none: `CHROMIUM_PATH`, else the first of
 * `commands` that is on the PATH, else Google Chrome.
 */
function getLaunchOptions(commands: string[]) {
  const executablePath =
    environment.CHROMIUM_PATH || commands.map(findOnPath).find(Boolean);
  return executablePath ? {executablePath} : {channel: 'chrome'};
}

export const launchOptions = getLaunchOptions(['chromium']);

/** The headless shell is faster, because it starts no browser UI for a context. */
export const headlessLaunchOptions = getLaunchOptions([
  'chromium-headless-shell',
  'chromium',
]);
