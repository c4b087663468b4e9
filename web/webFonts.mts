import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import subsetFont from 'subset-font';
import type {Plugin} from 'vite';
import {fonts} from '../src/utils/fonts.ts';
import {ICON_NAMES} from '../src/utils/icons.ts';

const MODULE_ID = 'virtual:fonts.css';
const RESOLVED_ID = `\0${MODULE_ID}`;
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';

const require = createRequire(import.meta.url);

const range = (first: number, last: number): string =>
  String.fromCodePoint(
    ...Array.from({length: last - first + 1}, (_, index) => first + index),
  );

// Latin letters, punctuation and signs. The browser's own fonts draw other scripts.
const LATIN = range(0x20, 0x24f) + range(0x2010, 0x2265);

async function fontFace(
  family: string,
  file: string | URL,
  characters: string,
): Promise<string> {
  const woff2 = await subsetFont(await readFile(file), characters, {
    targetFormat: 'woff2',
  });
  const source = `data:font/woff2;base64,${woff2.toString('base64')}`;
  return `@font-face {font-family: '${family}'; src: url(${source}) format('woff2');}`;
}

const textFace = (family: string): Promise<string> =>
  fontFace(
    family,
    new URL(`../assets/fonts/${family}.ttf`, import.meta.url),
    LATIN,
  );

function iconFace(): Promise<string> {
  const glyphs = require(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`);
  return fontFace(
    'MaterialDesignIcons',
    require.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`),
    String.fromCodePoint(...ICON_NAMES.map(name => glyphs[name])),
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
    const faces = [...Object.values(fonts).map(textFace), iconFace()];
    return (await Promise.all(faces)).join('\n');
  },
});
