import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';
import {type Plugin, runnerImport} from 'vite';
import type * as Fonts from '../src/utils/fonts';
import type * as Icons from '../src/utils/icons';

const MODULE_ID = 'virtual:fonts.css';
const RESOLVED_ID = `\0${MODULE_ID}`;
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';

const fromRoot = (path: string): string =>
  join(import.meta.dirname, '..', path);
const FONT_LIST = fromRoot('src/utils/fonts.ts');
const ICON_LIST = fromRoot('src/utils/icons.ts');

const require = createRequire(import.meta.url);

const range = (first: number, last: number): string =>
  String.fromCodePoint(
    ...Array.from({length: last - first + 1}, (_, index) => first + index),
  );

// Latin letters, punctuation and signs.
const LATIN = range(0x20, 0x24f) + range(0x2010, 0x2265);

// Without this, a browser draws a Greek or Cyrillic name in its serif font.
const OTHER_SCRIPTS =
  "src: local('Arial'), local('Roboto'), local('Liberation Sans'); unicode-range: U+250-1FFF;";

async function fontFace(
  family: string,
  file: string,
  characters: string,
): Promise<string> {
  const woff2 = await subsetFont(await readFile(file), characters, {
    targetFormat: 'woff2',
  });
  const source = `data:font/woff2;base64,${woff2.toString('base64')}`;
  return `@font-face {font-family: '${family}'; src: url(${source}) format('woff2');}`;
}

async function textFaces(): Promise<string> {
  const {module} = await runnerImport<typeof Fonts>(FONT_LIST);
  const faces = Object.values(module.fonts).flatMap(family => [
    `@font-face {font-family: '${family}'; ${OTHER_SCRIPTS}}`,
    fontFace(family, fromRoot(`assets/fonts/${family}.ttf`), LATIN),
  ]);
  return (await Promise.all(faces)).join('');
}

async function iconFace(): Promise<string> {
  const {module} = await runnerImport<typeof Icons>(ICON_LIST);
  const glyphs = require(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`);
  return fontFace(
    'MaterialDesignIcons',
    require.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`),
    String.fromCodePoint(...module.ICON_NAMES.map(name => glyphs[name])),
  );
}

/**
 * Serves the app's fonts, cut down to the glyphs in use, as one style sheet. They are inlined so
 * that the first screen never shows in a fallback font.
 */
export const webFonts = (): Plugin => ({
  name: 'lapbeam:fonts',
  resolveId: id => (id === MODULE_ID ? RESOLVED_ID : null),
  async load(id) {
    if (id !== RESOLVED_ID) {
      return null;
    }
    this.addWatchFile(ICON_LIST);
    return (await textFaces()) + (await iconFace());
  },
});
