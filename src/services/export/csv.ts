import Papa from 'papaparse';
import type {Lap} from '../../../domain/timing';
import type {DecimalMark} from './decimalMark';
import type {Column, Report} from './report';

/** Without it, Excel reads the file in the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** No figure is signed, so only a name can match. Some spreadsheets take full-width signs too. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;
const ANY_SEPARATOR = /[,;\t]/;

/** A spreadsheet reads the pace `2:05` as two hours. A time's hundredths already rule that out. */
const withHours = (pace: string): string =>
  /^\d+:\d+$/.test(pace) ? `0:${pace.padStart(5, '0')}` : pace;

export function toCsv(report: Report, decimalMark: DecimalMark): string {
  const columns = [...report.columns, ...report.intermediateColumns];
  const cellOf = ({unit, figureOf}: Column, lap: Lap): string =>
    unit === 'min/km'
      ? withHours(figureOf(lap))
      : figureOf(lap).replace('.', decimalMark);
  const delimiter = decimalMark === ',' ? ';' : ',';
  const escapeCells = (cells: string[]): string =>
    Papa.unparse([cells], {
      delimiter,
      escapeFormulae: FORMULA_START,
      // Else a spreadsheet that expects the other separator would find a formula in `A;=1+1`.
      quotes: (cell: string, column: number) =>
        column === 0 && ANY_SEPARATOR.test(cell),
    });

  const header = escapeCells([
    'Athlete',
    ...columns.map(({heading, unit}) =>
      unit ? `${heading} (${unit})` : heading,
    ),
  ]);
  const escapedNames = new Map(
    report.standings.map(({athlete: {name}}) => [name, escapeCells([name])]),
  );
  // A numeric cell contains only digits, colons and `decimalMark`, so it needs no escaping.
  const lines = report.rows.map(({name, lap}) =>
    [
      escapedNames.get(name),
      ...columns.map(column => cellOf(column, lap)),
    ].join(delimiter),
  );
  return `${BYTE_ORDER_MARK}${[header, ...lines].join('\r\n')}\r\n`;
}
