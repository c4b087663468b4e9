import iconv from 'iconv-lite';
import type {PickedFile} from '../ports';
import {DEFAULT_CODE_PAGE, detectUnicode} from './encoding';
import {BYTES_IN_MB, IMPORT_LIMITS} from './limits';
import {isMyFreelapHeader} from './myFreelap/columns';
import type {WorkoutFile} from './myFreelap/readMyFreelap';
import {readMyFreelap} from './myFreelap/readMyFreelap';
import {ImportRefusal} from './problems';
import {rosterScore} from './roster/headings';
import type {RosterFile} from './roster/readRoster';
import {readRoster} from './roster/readRoster';
import {readTable} from './table';

export type ImportFile = RosterFile | WorkoutFile;

interface ImportSource {
  isUnicode: boolean;
  /** Throws an `ImportRefusal` if none of the file can be used. `codePage` is ignored for Unicode. */
  parse: (codePage?: string) => ImportFile;
}

const NOT_CSV_MESSAGE =
  'This is not a CSV file. If it is a workbook or a document, save or export it as CSV, and choose that file.';
/** Above any roster's, since a list of times may name its athletes too. */
const TIMES_SCORE = 100;
/** How zipped workbooks (Excel, Numbers, OpenDocument), old Excel files and PDFs begin. */
const DOCUMENT_SIGNATURES = ['PK\x03\x04', '\xd0\xcf\x11\xe0', '%PDF'];

const isLapList = (keys: string[]): boolean =>
  keys.includes('lap') && keys.includes('split');

const headerScore = (keys: string[]): number =>
  isMyFreelapHeader(keys) || isLapList(keys) ? TIMES_SCORE : rosterScore(keys);

function checkSize(sizeBytes: number): void {
  if (sizeBytes > IMPORT_LIMITS.sizeBytes) {
    throw new ImportRefusal(
      `This file is larger than ${IMPORT_LIMITS.sizeBytes / BYTES_IN_MB} MB, the most that can be imported at once. Check that it is the right one, or split it.`,
    );
  }
}

function readText(text: string, fileName: string): ImportFile {
  if (text.trim() === '') {
    throw new ImportRefusal('This file is empty. Save or export it again.');
  }
  const table = readTable(text, headerScore);
  if (!table) {
    throw new ImportRefusal(
      'This file is neither a roster nor a MyFreelap export. A roster needs a column headed Name, or First name and Last name. A MyFreelap export has the columns N, ID and TIME.',
    );
  }
  if (isLapList(table.keys)) {
    throw new ImportRefusal(
      'This file has a row for each lap, which cannot be imported. Choose a roster, or a MyFreelap export with a row for each run.',
    );
  }
  return isMyFreelapHeader(table.keys)
    ? readMyFreelap(table, fileName)
    : readRoster(table);
}

/** Rejects with an `ImportRefusal` if the file is too large, or is binary. */
export async function readImportSource(
  file: PickedFile,
): Promise<ImportSource> {
  checkSize(file.sizeBytes);
  const bytes = await file.read();
  // Some document providers report no size.
  checkSize(bytes.length);
  const prefix = String.fromCharCode(...bytes.subarray(0, 16));
  if (DOCUMENT_SIGNATURES.includes(prefix.slice(0, 4))) {
    throw new ImportRefusal(NOT_CSV_MESSAGE);
  }
  const unicodeEncoding = detectUnicode(bytes);
  const isBinary = !unicodeEncoding && prefix.includes('\0');
  if (isBinary) {
    throw new ImportRefusal(NOT_CSV_MESSAGE);
  }
  return {
    isUnicode: unicodeEncoding !== undefined,
    parse: (codePage = DEFAULT_CODE_PAGE) =>
      readText(iconv.decode(bytes, unicodeEncoding ?? codePage), file.name),
  };
}
