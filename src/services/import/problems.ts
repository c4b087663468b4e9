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
