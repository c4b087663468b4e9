import {analyse} from 'chardet';

export interface CodePageOption {
  codePage: string;
  label: string;
}

export const DEFAULT_CODE_PAGE = 'windows-1252';

/** The legacy encodings that spreadsheets write, the most common first. */
export const CODE_PAGE_OPTIONS: CodePageOption[] = [
  {codePage: DEFAULT_CODE_PAGE, label: 'Western European'},
  {codePage: 'windows-1250', label: 'Central European'},
  {codePage: 'windows-1251', label: 'Cyrillic'},
  {codePage: 'macintosh', label: 'Western European (Mac)'},
  {codePage: 'windows-1254', label: 'Turkish'},
  {codePage: 'windows-1257', label: 'Baltic'},
  {codePage: 'windows-1253', label: 'Greek'},
  {codePage: 'windows-1255', label: 'Hebrew'},
  {codePage: 'windows-1256', label: 'Arabic'},
  {codePage: 'windows-874', label: 'Thai'},
  {codePage: 'shift_jis', label: 'Japanese'},
  {codePage: 'euc-kr', label: 'Korean'},
  {codePage: 'gb18030', label: 'Simplified Chinese'},
  {codePage: 'big5', label: 'Traditional Chinese'},
  {codePage: 'iso-8859-2', label: 'Central European (ISO)'},
  {codePage: 'iso-8859-15', label: 'Western European (ISO)'},
  {codePage: 'cp850', label: 'Western European (MS-DOS)'},
];

/** chardet's lowest confidence for well-formed Unicode. */
const MIN_UNICODE_CONFIDENCE = 80;

/** iconv-lite's output for a byte sequence that the encoding does not define. */
export const REPLACEMENT_CHARACTER = '\ufffd';

/** chardet's guesses of a code page are ignored: on lists of names they are often wrong. */
export const detectUnicode = (bytes: Uint8Array): string | undefined =>
  analyse(bytes).find(
    ({name, confidence}) =>
      /^(ASCII|UTF)/.test(name) && confidence >= MIN_UNICODE_CONFIDENCE,
  )?.name;
