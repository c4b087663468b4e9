import type {Athlete} from '../../../../domain/model';
import {nameKey} from '../../../../domain/search';
import {
  chipIdField,
  maxHrField,
  nameField,
} from '../../../../domain/validation';
import {checked, headingKey} from '../cells';
import {ImportRefusal, quoted, readRows, RowError} from '../problems';
import type {Row, Table} from '../table';
import {cellAt, checkWidth, columnOf, nameless} from '../table';
import type {Findings} from '../types';
import {ROSTER_HEADINGS, rosterScore} from './headings';

const NO_VALUE = /^([-–—?]+|n\/a|none|tb[acd])$/i;
const SUMMARY_ROW = /^((grand )?totals?|average)( ?:.*| \d+.*)?$/i;
const SPREADSHEET_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;
const MOST_COLUMNS_CITED = 12;

export interface RosterRow extends Omit<Athlete, 'id'> {
  line: number;
  teamName: string | null;
}

export interface RosterFile extends Findings {
  kind: 'roster';
  rows: RosterRow[];
}

/** Beside one part of a name, a Name column is the other part (Nom, Prénom), or else the whole. */
function fullName(name: string, first: string, last: string): string {
  if (first && last) {
    return `${first} ${last}`;
  }
  const part = first || last;
  const isWhole =
    part &&
    name !== part &&
    ` ${nameKey(name)} `.includes(` ${nameKey(part)} `);
  return isWhole ? name : [first, name, last].filter(Boolean).join(' ');
}

function readChipId(cell: string): string | null {
  if (/^\d([.,]\d+)?e\+\d+$/i.test(cell)) {
    throw new RowError(
      `Chip ${quoted(cell)} was shortened by a spreadsheet. Format the column as text, and type the chip again.`,
    );
  }
  return checked('Chip', cell.replace(/^(\d+)[.,]0$/, '$1'), chipIdField);
}

export function readRoster(table: Table): RosterFile {
  const columns = {
    name: columnOf(table, ROSTER_HEADINGS.name),
    firstName: columnOf(table, ROSTER_HEADINGS.firstName),
    lastName: columnOf(table, ROSTER_HEADINGS.lastName),
    chip: columnOf(table, ROSTER_HEADINGS.chip),
    team: columnOf(table, ROSTER_HEADINGS.team),
    maxHr: columnOf(table, ROSTER_HEADINGS.maxHr),
  };
  const used = Object.values(columns);
  const headerKeys = new Set(table.keys);

  const readRow = (row: Row): RosterRow | null => {
    const cell = (kind: keyof typeof columns): string => {
      const text = cellAt(row, columns[kind]);
      if (SPREADSHEET_ERROR.test(text)) {
        throw new RowError(
          `${quoted(text)} is a spreadsheet’s error. Mend or empty the cell.`,
        );
      }
      return text.replace(NO_VALUE, '');
    };
    const name = fullName(cell('name'), cell('firstName'), cell('lastName'));
    const keys = used.map(column => headingKey(cellAt(row, column)));
    const repeatsHeader = Object.values(ROSTER_HEADINGS).every(
      (headings, kind) =>
        used[kind] === -1 || headings.includes(keys[kind] ?? ''),
    );
    if (repeatsHeader || SUMMARY_ROW.test(name)) {
      return null;
    }
    if (
      keys.filter(key => key && headerKeys.has(key)).length > 1 &&
      rosterScore(keys)
    ) {
      throw new RowError(
        'A second table, with its columns in another order, starts here. Give it a file of its own.',
      );
    }
    checkWidth(row, table);
    if (!/[\p{L}\p{N}]/u.test(name)) {
      throw nameless(row, 'name');
    }
    const team = cell('team');
    // East Asian keyboards type full-width digits.
    const chip = cell('chip').normalize('NFKC');
    const maxHr = cell('maxHr').normalize('NFKC');
    return {
      line: row.line,
      name: checked('Name', name, nameField),
      chipId: chip ? readChipId(chip) : null,
      maxHr: maxHr
        ? checked(
            'Maximum heart rate',
            maxHr.replace(/,0{1,2}$| ?bpm$/i, ''),
            maxHrField,
          )
        : null,
      teamName: team ? checked('Team', team, nameField) : null,
    };
  };

  const {values: rows, problems} = readRows(table.rows, readRow);
  if (rows.length + problems.length === 0) {
    throw new ImportRefusal(
      `There are no athletes under the headings on line ${table.header.line}.`,
    );
  }
  const unread = table.header.cells.filter(
    (heading, column) => heading && !used.includes(column),
  );
  const cited = unread.slice(0, MOST_COLUMNS_CITED).map(quoted).join(', ');
  const more = unread.length > MOST_COLUMNS_CITED ? ' and more' : '';
  return {
    kind: 'roster',
    rows,
    problems,
    notes: cited ? [`Columns that are not imported: ${cited}${more}.`] : [],
  };
}
