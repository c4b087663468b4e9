import {formatCount} from '../../../domain/format';
import type {Files} from '../ports';
import {toCsv} from './csv';
import type {DecimalMark} from './decimalMark';
import {decimalMarkOf} from './decimalMark';
import {baseNameOf} from './fileName';
import {toHtml} from './html/toHtml';
import type {ReportRequest} from './report';
import {createReport} from './report';

/** 500 pages. A web view holds them all in memory while it prints. */
const MOST_PDF_LAPS = 20_000;

/** The message is for the user. */
export class ExportRefusal extends Error {}

export interface CsvRequest extends ReportRequest {
  /** The user's choice. Without one, the device's locale decides. */
  decimalMark?: DecimalMark | null;
}

export async function exportCsv(
  files: Files,
  request: CsvRequest,
): Promise<void> {
  await files.sendText({
    name: `${baseNameOf(request.workout)}.csv`,
    mimeType: 'text/csv',
    text: toCsv(createReport(request), request.decimalMark ?? decimalMarkOf()),
  });
}

export async function exportPdf(
  files: Files,
  request: ReportRequest,
): Promise<void> {
  const report = createReport(request);
  if (report.rows.length > MOST_PDF_LAPS) {
    throw new ExportRefusal(
      `A PDF holds at most ${formatCount(MOST_PDF_LAPS)} laps, and this workout has ${formatCount(report.rows.length)}. Export it as CSV.`,
    );
  }
  await files.sendPdf({
    baseName: baseNameOf(request.workout),
    html: toHtml(report),
  });
}
