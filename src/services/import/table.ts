import Papa from 'papaparse';
import {formatCount} from '../../../domain/format';
import {headingKey, tidy} from './cells';
import {IMPORT_LIMITS} from './limits';
import {ImportRefusal, quoted, RowError} from './problems';

// Tab is first so that it wins a tie: in a file of one column, a comma is part of the name.
const SEPARATORS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_LINES = 50;
const LONGEST_HEADER = 8_000;

export interface Row {
  line: number;
  cells: string[];
}

/** A file's rows, without the empty ones. */
export interface Table {
  above: Row[];
  header: Row;
  /** The header's cells in the form of `headingKey`. */
  keys: string[];
  rows: Row[];
}

/** How many known columns a row names, or 0 if it cannot be the header. */
export type HeaderScore = (keys: string[]) => number;

const parse = (
  text: string,
  delimiter: string,
  preview = 0,
): Papa.ParseResult<string[]> =>
  Papa.parse<string[]>(text, {delimiter, newline: '\n', preview});

const firstRow = (text: string, separator: string): string[] =>
  parse(text.slice(0, LONGEST_HEADER), separator, 1).data[0]?.map(tidy) ?? [];

const isFilled = ({cells}: Row): boolean => cells.some(Boolean);

/** The header tells the separator, since titles and decimal commas mislead a count of signs. */
function findHeader(
  lines: string[],
  score: HeaderScore,
): {index: number; separator: string} | null {
  let best = null;
  let bestScore = 0;
  for (
    let index = 0;
    index < Math.min(lines.length, HEADER_SEARCH_LINES);
    index++
  ) {
    // A quoted heading may be broken over lines.
    const text = lines.slice(index, index + HEADER_SEARCH_LINES).join('\n');
    for (const separator of SEPARATORS) {
      const cells = firstRow(text, separator);
      const known = score(cells.map(headingKey));
      // Of two readings with as many known columns, the one with more cells is the better.
      const total =
        known && known + cells.filter(Boolean).length / LONGEST_HEADER;
      if (total > bestScore) {
        best = {index, separator};
        bestScore = total;
      }
    }
  }
  return best;
}

function rowsOf(text: string, separator: string, firstLine: number): Row[] {
  const {data, errors} = parse(text, separator);
  const rows: Row[] = [];
  let line = firstLine;
  data.forEach((cells, index) => {
    if (index === errors[0]?.row) {
      throw new ImportRefusal(
        `Line ${line} has a quotation mark that is out of place or never closed. Mend it, and choose the file again.`,
      );
    }
    const joined = cells.join('');
    if (tidy(joined)) {
      rows.push({line, cells: cells.map(tidy)});
    }
    if (rows.length > IMPORT_LIMITS.rows + 1) {
      throw new ImportRefusal(
        `This file has more than ${formatCount(IMPORT_LIMITS.rows)} rows. Split it into smaller files.`,
      );
    }
    line += joined.split('\n').length;
  });
  return rows;
}

function tableIn(text: string, score: HeaderScore): Table | null {
  const lines = text.split('\n');
  const found = findHeader(lines, score);
  if (!found) {
    return null;
  }
  const {index, separator} = found;
  const [header, ...rows] = rowsOf(
    lines.slice(index).join('\n'),
    separator,
    index + 1,
  );
  const above = lines
    .slice(0, index)
    .map((line, place) => ({line: place + 1, cells: firstRow(line, separator)}))
    .filter(isFilled);
  return header
    ? {above, header, keys: header.cells.map(headingKey), rows}
    : null;
}

/** A spreadsheet that expected another separator saves each whole line as one quoted cell. */
const unquoteLines = (text: string): string =>
  parse(text, ',')
    .data.map(cells => cells.join(','))
    .join('\n');

/** Null where no row near the top can be the header. */
export function readTable(text: string, score: HeaderScore): Table | null {
  const plain = text.replace(/\r\n?/g, '\n');
  return tableIn(plain, score) ?? tableIn(unquoteLines(plain), score);
}

/** The place of the first of these headings that the table has, or -1. */
export function columnOf(
  {header, keys}: Table,
  headings: readonly string[],
): number {
  const heading = headings.find(each => keys.includes(each));
  if (heading === undefined) {
    return -1;
  }
  const column = keys.indexOf(heading);
  if (column !== keys.lastIndexOf(heading)) {
    throw new ImportRefusal(
      `Line ${header.line} has two columns called ${quoted(cellAt(header, column))}. Rename or remove one.`,
    );
  }
  return column;
}

export const cellAt = ({cells}: Row, column: number): string =>
  cells[column] ?? '';

/** A separator inside a value pushes every later value into the wrong column. */
export function checkWidth({cells}: Row, {header}: Table): void {
  const stray = cells.slice(header.cells.length).find(Boolean);
  if (stray) {
    throw new RowError(
      `${quoted(stray)} is beyond the last column. If a value holds a comma or a semicolon, put it in quotation marks.`,
    );
  }
}

export const nameless = ({cells}: Row, what: string): RowError =>
  new RowError(
    `The row with ${quoted(cells.filter(Boolean).join(', '))} has no ${what}. Add one, or remove the row.`,
  );
