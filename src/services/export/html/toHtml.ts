import {SPORT_LABELS, whoTrained} from '../../../../domain/format';
import {formatFullDate} from '../../../../domain/format/dates';
import type {Workout} from '../../../../domain/model';
import type {Report} from '../report';
import {renderChart} from './chart';
import type {Markup} from './markup';
import {markup, typed} from './markup';
import {pagedTables} from './pagedTables';
import {STYLES} from './styles';
import {summaryOf} from './summary';
import {tablesOf} from './tables';

/** The height of the title, summary and chart, in table rows. */
const OPENING_ROWS = 20;
/** The height of the warning about unreadable passes, in table rows. */
const WARNING_ROWS = 2;

function aboutOf(workout: Workout): Markup {
  const {name, sport} = workout.exercise;
  return markup`${typed(whoTrained(workout))} · ${typed(name)} · ${SPORT_LABELS[sport]} · ${formatFullDate(workout)}`;
}

/** A whole page, to be printed on A4. It loads nothing and runs nothing. */
export function toHtml(report: Report): string {
  const {missingPassesWarning} = report;
  const {title, note} = report.workout;
  const openingRows = OPENING_ROWS + (missingPassesWarning ? WARNING_ROWS : 0);
  return markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        <header><i>Lap<span>beam</span></i><h1>${typed(title)}</h1></header>
        <p class="about">${aboutOf(report.workout)}</p>
        ${missingPassesWarning ? markup`<p class="warning">${missingPassesWarning}</p>` : ''}
        ${summaryOf(report)}
        ${renderChart(report)}
        ${pagedTables(tablesOf(report), openingRows)}
        ${note && markup`<h2>Note</h2><p class="note">${note}</p>`}
      </body>
    </html>`.source;
}
