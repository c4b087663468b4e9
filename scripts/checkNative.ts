// The steps of the native builds that need neither Xcode nor the Android SDK.
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from '../package.json';
import {
  expectNone,
  expectNoStandIns,
  run,
  runNode,
  sourcesOf,
  withScratchFolder,
} from './checking';

interface NativeApp {
  name: string;
  platform: 'android' | 'ios';
  entry: string;
  /** The command from which its native build learns what to link. */
  autolinking: string[];
}

interface Autolinking {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

const CLI = 'node_modules/react-native/cli.js';

const APPS: NativeApp[] = [
  {
    name: 'Android',
    platform: 'android',
    entry: 'index.js',
    autolinking: [CLI, 'config'],
  },
  {
    name: 'iOS',
    platform: 'ios',
    entry: 'index.js',
    autolinking: [CLI, 'config'],
  },
  {
    name: 'Wear OS',
    platform: 'android',
    entry: 'watch/index.js',
    autolinking: ['watch/autolinking.js'],
  },
];

const HERMESC_FOLDERS: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDERS[process.platform]}/hermesc`;

const nativeLibraries = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(join('node_modules', name)).some(
      file => file === 'android' || file.endsWith('.podspec'),
    ),
);

function expectLinked(
  {name, platform, autolinking}: NativeApp,
  sources: string[],
): void {
  const linked: Autolinking = JSON.parse(runNode(...autolinking));
  const used = nativeLibraries.filter(library =>
    sources.some(source => source.startsWith(`node_modules/${library}/`)),
  );
  expectNone(
    `The ${name} app imports native libraries that it does not link`,
    used.filter(library => !linked.dependencies[library]?.platforms[platform]),
  );
  console.log(
    `Autolinking: all ${used.length} native libraries that it imports`,
  );
}

function checkApp(app: NativeApp, folder: string): void {
  console.log(`\n${app.name}`);
  const bundle = join(folder, 'bundle.js');
  const bytecode = join(folder, 'bundle.hbc');

  runNode(
    CLI,
    'bundle',
    `--platform=${app.platform}`,
    `--entry-file=${app.entry}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  const sources = sourcesOf(`${bundle}.map`);
  expectNoStandIns(app.entry, sources);
  expectLinked(app, sources);

  // -O0 skips the optimizer, which takes most of the time and is not needed to find syntax errors.
  run(HERMESC, ['-O0', '-w', '-emit-binary', '-out', bytecode, bundle]);
  console.log('Hermes: compiled to bytecode');
}

withScratchFolder(folder => {
  runNode(CLI, 'codegen', `--outputPath=${folder}`);
  console.log('Codegen: done for Android and iOS');
  APPS.forEach(app => checkApp(app, folder));
});
