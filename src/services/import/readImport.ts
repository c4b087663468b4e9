import type {PickedFile} from '../ports';
import {decodeText, DEFAULT_CODE_PAGE} from './encoding';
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

/** Rejects with an `ImportRefusal` if the file is too large, or is a binary document. */
export async function readImportBytes(picked: PickedFile): Promise<Uint8Array> {
  checkSize(picked.sizeBytes);
  const bytes = await picked.read();
  // Some document providers report no size.
  checkSize(bytes.length);
  if (
    DOCUMENT_SIGNATURES.includes(String.fromCharCode(...bytes.subarray(0, 4)))
  ) {
    throw new ImportRefusal(
      'This is a workbook or a document, not a CSV file. Save or export it as CSV, and choose that file.',
    );
  }
  return bytes;
}

/** Throws an `ImportRefusal` if none of the file can be used. `codePage` is ignored for Unicode. */
export const parseImport = (
  bytes: Uint8Array,
  fileName: string,
  codePage = DEFAULT_CODE_PAGE,
): ImportFile => readText(decodeText(bytes, codePage), fileName);
