import type {Markup} from './markup';
import {markup, typed} from './markup';

/** In rows of one line. It leaves room to spare on iOS, which prints larger than a browser. */
const PAGE_ROWS = 44;
const TITLE_ROWS = 4;
const FEWEST_ROWS = 3;
/** As many wide letters as a name's column holds on one line. */
const NAME_LINE_LENGTH = 26;

interface TableRow {
  rank?: number | null;
  name: string;
  figures: string[];
  isBest: boolean;
}

export interface Table {
  title: string;
  columns: {heading: string; unit: string}[];
  rows: TableRow[];
}

const heightOf = ({name}: TableRow): number =>
  Math.ceil(name.length / NAME_LINE_LENGTH);

const rowMarkup = ({rank, name, figures, isBest}: TableRow): Markup =>
  markup`<tr class="${isBest ? 'best' : ''}"><th scope="row">${
    rank !== undefined && markup`<span class="rank">${rank ?? '–'}</span> `
  }${typed(name)}</th>${figures.map(figure => markup`<td>${figure}</td>`)}</tr>`;

const partMarkup = (
  {title, columns, rows}: Table,
  startsPage: boolean,
): Markup => markup`
  <section class="${startsPage ? 'page' : ''}">
    <h2>${title}</h2>
    <table>
      <thead><tr>
        <th scope="col">Athlete</th>
        ${columns.map(({heading, unit}) => markup`<th scope="col">${heading} <small>${unit}</small></th>`)}
      </tr></thead>
      <tbody>${rows.map(rowMarkup)}</tbody>
    </table>
  </section>`;

/**
 * Cuts tables into pages, each part under its own header, because WebKit does not repeat a header
 * in print. `rowsTaken` is how much of the first page is already filled.
 */
export function pagedTables(tables: Table[], rowsTaken: number): Markup[] {
  const parts: {table: Table; startsPage: boolean}[] = [];
  let room = PAGE_ROWS - rowsTaken;
  for (const {title, columns, rows} of tables) {
    let part: Table | null = null;
    for (const row of rows) {
      if (!part || room < heightOf(row)) {
        const startsPage = room < TITLE_ROWS + FEWEST_ROWS;
        room = (startsPage ? PAGE_ROWS : room) - TITLE_ROWS;
        part = {title: part ? `${title}, continued` : title, columns, rows: []};
        parts.push({table: part, startsPage});
      }
      part.rows.push(row);
      room -= heightOf(row);
    }
  }
  return parts.map(({table, startsPage}) => partMarkup(table, startsPage));
}
