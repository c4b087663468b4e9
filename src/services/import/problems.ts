const MOST_LINES_CITED = 10;
const LONGEST_QUOTE = 40;

/** The file as a whole cannot be imported. The message is for the user. */
export class ImportRefusal extends Error {}

/** One row cannot be read. Thrown inside `readRows`, which adds the line. */
export class RowError extends Error {}

export interface RowProblem {
  /** From 1, as a text editor counts. */
  line: number;
  message: string;
}

/** A cell as a message cites it. */
export const quoted = (cell: string): string =>
  `“${cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell}”`;

/** Reads every row, so that the user learns of all the wrong ones at once. Null skips a row. */
export function readRows<Row extends {line: number}, Value>(
  rows: readonly Row[],
  read: (row: Row) => Value | null,
): {values: Value[]; problems: RowProblem[]} {
  const values: Value[] = [];
  const problems: RowProblem[] = [];
  for (const row of rows) {
    try {
      const value = read(row);
      if (value !== null) {
        values.push(value);
      }
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      problems.push({line: row.line, message: error.message});
    }
  }
  return {values, problems};
}

/** One note for all of these rows, or none if there are none. */
export function noteOn(
  rows: readonly {line: number}[],
  remark: string,
): string[] {
  const lines = rows
    .slice(0, MOST_LINES_CITED)
    .map(({line}) => line)
    .join(', ');
  const more =
    rows.length > MOST_LINES_CITED
      ? ` and ${rows.length - MOST_LINES_CITED} more`
      : '';
  return lines
    ? [`${rows.length > 1 ? 'Lines' : 'Line'} ${lines}${more}: ${remark}`]
    : [];
}
