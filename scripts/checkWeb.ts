// Builds the server and the web app with source maps, and checks what went into them.
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {
  expectNoStandIns,
  runNode,
  sourcesOf,
  withScratchFolder,
} from './checking';

const BUILDS = [
  {script: 'build:server', entry: 'server/main.ts', folderFlag: '--outdir'},
  {script: 'build:web', entry: 'web/main.tsx', folderFlag: '--outDir'},
];

// On Windows `npm` is a batch file, which Node does not start.
const npm = process.env.npm_execpath;
if (!npm) {
  throw new Error('Run this as `npm run check:web`.');
}

for (const {script, entry, folderFlag} of BUILDS) {
  withScratchFolder(folder => {
    runNode(npm, 'run', script, '--', '--sourcemap', `${folderFlag}=${folder}`);
    const sources = readdirSync(folder, {recursive: true, encoding: 'utf8'})
      .filter(name => name.endsWith('.map'))
      .flatMap(name => sourcesOf(join(folder, name)));
    expectNoStandIns(entry, sources);
  });
}
