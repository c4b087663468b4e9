import {analyse} from 'chardet';
import iconv from 'iconv-lite';
import {IMPORT_LIMITS} from './limits';

/** The legacy encodings that spreadsheets write, the most common first, with labels for the user. */
const CODE_PAGES = {
  'windows-1252': 'Western European',
  macintosh: 'Western European (Mac)',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  'windows-1253': 'Greek',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-874': 'Thai',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'iso-8859-2': 'Central European (ISO)',
  'iso-8859-15': 'Western European (ISO)',
  cp850: 'Western European (MS-DOS)',
};

export const DEFAULT_CODE_PAGE = 'windows-1252';

/** chardet's lowest confidence for well-formed Unicode. */
const MIN_UNICODE_CONFIDENCE = 80;
/** Enough for a first and a last name on every row. */
const MAX_COMPARED_WORD_COUNT = 2 * IMPORT_LIMITS.rows;
const SAMPLE_WORD_COUNT = 4;
const SAMPLE_MAX_LENGTH = 60;

/** iconv-lite's output for a byte sequence that the encoding does not define. */
export const REPLACEMENT_CHARACTER = '\ufffd';

export interface CodePageOption {
  codePage: string;
  label: string;
  /** Words of the file as `codePage` decodes them. */
  sample: string;
}

/** chardet's guesses of a code page are ignored: on lists of names they are often wrong. */
const detectUnicode = (bytes: Uint8Array): string | undefined =>
  analyse(bytes).find(
    ({name, confidence}) =>
      /^(ASCII|UTF)/.test(name) && confidence >= MIN_UNICODE_CONFIDENCE,
  )?.name;

/** `codePage` applies only if `bytes` is not Unicode. */
export const decodeText = (bytes: Uint8Array, codePage: string): string =>
  iconv.decode(bytes, detectUnicode(bytes) ?? codePage);

const getNonAsciiWords = (text: string): Set<string> =>
  new Set(
    text
      .split(/[ \t\r\n,;|"]+/)
      .filter(word => /[\u0080-\uffff]/.test(word))
      .slice(0, MAX_COMPARED_WORD_COUNT),
  );

/** Returns one option for each distinct decoding of `bytes`, or none if it is Unicode. */
export function listCodePageOptions(bytes: Uint8Array): CodePageOption[] {
  if (detectUnicode(bytes)) {
    return [];
  }
  const decodings = Object.entries(CODE_PAGES)
    .map(([codePage, label]) => ({
      codePage,
      label,
      text: iconv.decode(bytes, codePage),
    }))
    .filter(({text}) => !text.includes(REPLACEMENT_CHARACTER))
    .filter(
      ({text}, index, all) =>
        all.findIndex(other => other.text === text) === index,
    )
    .map(({text, ...option}) => ({...option, words: getNonAsciiWords(text)}))
    .filter(({words}) => words.size > 0);

  const countDecodingsWith = (word: string): number =>
    decodings.filter(({words}) => words.has(word)).length;

  // The words that the fewest decodings share tell the options apart best.
  return decodings.map(({words, ...option}) => ({
    ...option,
    sample: [...words]
      .map(word => ({word, count: countDecodingsWith(word)}))
      .sort((a, b) => a.count - b.count)
      .slice(0, SAMPLE_WORD_COUNT)
      .map(({word}) => word)
      .join(', ')
      .slice(0, SAMPLE_MAX_LENGTH),
  }));
}
