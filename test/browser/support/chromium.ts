import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {environment} from '../../../dev/server/environment';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .map(folder => join(folder, 'chromium'))
  .find(file => existsSync(file));

const executablePath = environment.CHROMIUM_PATH || onPath;

/** Launches the browser that is installed, so Playwright downloads none. */
export const launchOptions = executablePath
  ? {executablePath}
  : {channel: 'chrome'};
