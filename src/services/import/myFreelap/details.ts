import {nameKey} from '../../../../domain/search';
import moment from 'moment';
import {clipped, headingKey} from '../cells';
import {ImportRefusal, quoted} from '../problems';
import type {Table} from '../table';

const ISO_DATE = 'YYYY-MM-DD';
const MONTH_FIRST = ['M/D/YYYY', 'M/D/YY', 'M-D-YYYY', 'M-D-YY'];
const DAY_FIRST = [
  'D/M/YYYY',
  'D/M/YY',
  'D-M-YYYY',
  'D-M-YY',
  'D.M.YYYY',
  'D.M.YY',
];
const PLAIN = [
  'YYYY-M-D',
  'YYYY/M/D',
  'D-MMM-YY',
  'D-MMM-YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'MMM D, YYYY',
  'MMMM D, YYYY',
];
const CLOCKS = ['H:mm', 'H:mm:ss', 'h:mm A', 'h:mm:ss A', 'H[h]mm', 'H.mm'];
const DATE_IN_TEXT = /\d{4}-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-]\d{4}/;
const SEPARATOR_HINT = /^sep=|delimit|separat|trennzeichen/;

const HEADINGS = {
  date: ['date', 'datum', 'data', 'fecha'],
  time: ['time', 'heure', 'temps', 'zeit', 'uhrzeit', 'ora', 'hora'],
  exercise: ['exercise', 'exercice', 'ubung', 'esercizio', 'ejercicio'],
  team: ['team', 'equipe', 'mannschaft', 'squadra', 'equipo'],
};

/** What the lines above the runs say. A text that they lack is empty. */
export interface Details {
  title: string;
  exerciseName: string;
  teamName: string;
  localDate: string;
  localTime: string;
}

/** Every day that the text can mean, in the order of the formats. */
function daysIn(text: string, formats: string[]): string[] {
  // Strict parsing takes no leading zero for D and M.
  const bare = text
    .replace(/\b0(?=\d\D)/g, '')
    .replace(/^(\d{4}\D\d+\D)0/, '$1');
  const days = formats
    .map(format => moment(bare, format, 'en', true))
    .filter(day => day.isValid() && day.year() >= 2000 && day.year() < 2100);
  return [...new Set(days.map(day => day.format(ISO_DATE)))];
}

const dayNamedIn = (text: string): string | undefined =>
  daysIn(DATE_IN_TEXT.exec(text)?.[0] ?? '', [...PLAIN, ...DAY_FIRST])[0];

/**
 * MyFreelap in English writes the month first here, but a spreadsheet may have turned it round.
 * The day in the file's name or in the title, which is day first, settles it.
 */
function readDate(
  cell: string,
  witnesses: string[],
  inEnglish: boolean,
): {localDate: string; notes: string[]} {
  const named = witnesses.flatMap(text => dayNamedIn(text) ?? []);
  const readings = cell
    ? daysIn(cell, [...PLAIN, ...MONTH_FIRST, ...DAY_FIRST])
    : named.slice(0, 1);
  const confirmed = named.find(day => readings.includes(day));
  const localDate = confirmed ?? readings[0];
  if (!localDate || (!confirmed && readings.length > 1 && !inEnglish)) {
    throw new ImportRefusal(
      cell
        ? `The workout’s date, ${quoted(cell)}, is not clear. Write it with the year first, like 2026-03-24.`
        : 'This MyFreelap export has lost the lines with its date. Export the workout again.',
    );
  }
  const inDoubt = !confirmed && readings.length + named.length > 1;
  const note = `The date ${quoted(cell)} was read as ${moment(localDate).format('D MMMM YYYY')}. If that is wrong, write it with the year first.`;
  return {localDate, notes: inDoubt ? [note] : []};
}

function readClock(cell: string): string {
  const clock = moment.utc(
    cell.replace(/^0(?=\d)/, '') || '0:00',
    CLOCKS,
    'en',
    true,
  );
  if (!clock.isValid()) {
    throw new ImportRefusal(
      `The workout’s time of day, ${quoted(cell)}, is not clear. Write it like 16:30.`,
    );
  }
  return clock.format('HH:mm');
}

export function readDetails(
  {above, keys}: Table,
  fileName: string,
): Details & {notes: string[]} {
  const keysAbove = above.map(({cells}) => cells.map(headingKey));
  const labelled = keysAbove.findLastIndex(row =>
    row.some(key => HEADINGS.date.includes(key)),
  );
  const value = (kind: keyof typeof HEADINGS): string => {
    const column =
      keysAbove[labelled]?.findIndex(key => HEADINGS[kind].includes(key)) ?? -1;
    return above[labelled + 1]?.cells[column] ?? '';
  };
  // A spreadsheet that expected commas pads the title's line with them.
  const titleLine =
    above[labelled - 1]?.cells.find(Boolean)?.replace(/,+$/, '') ?? '';
  const title = SEPARATOR_HINT.test(nameKey(titleLine)) ? '' : titleLine;
  return {
    title: clipped(title),
    exerciseName: clipped(value('exercise')),
    teamName: clipped(value('team')),
    localTime: readClock(value('time')),
    ...readDate(value('date'), [fileName, title], keys.includes('time')),
  };
}
