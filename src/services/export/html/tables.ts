import type {Column, Report} from '../report';
import {timeUnitOf} from '../report';
import type {Table} from './pagedTables';

/** Three segments, each with its time and speed, fill the width of a page. */
const INTERMEDIATE_COLUMNS_A_PAGE = 6;

function standingsTable({workout, format, standings}: Report): Table {
  const isRace = workout.exercise.rankBy === 'total';
  const timeHeadings = [
    ...(isRace ? ['Total'] : []),
    'Best',
    'Slowest',
    'Average',
    'Gap',
  ];
  return {
    title: 'Standings',
    columns: [
      {heading: 'Laps', unit: ''},
      ...timeHeadings.map(heading => ({heading, unit: timeUnitOf(format)})),
    ],
    rows: standings.map(standing => ({
      rank: standing.rank,
      name: standing.athlete.name,
      figures: [
        String(standing.lapCount),
        ...(isRace ? [format.time(standing.rankedMs)] : []),
        format.time(standing.bestLap?.lapMs ?? null),
        format.time(standing.slowestMs),
        format.time(standing.averageMs),
        format.gap(standing.gapMs || null),
      ],
      isBest: standing.rank === 1,
    })),
  };
}

export function tablesOf(report: Report): Table[] {
  const {standings, columns, intermediateColumns, rows} = report;
  const lapTable = (title: string, shown: Column[]): Table => ({
    title,
    columns: shown,
    rows: rows.map(({name, lap, isBest}) => ({
      name,
      figures: shown.map(({figureOf}) => figureOf(lap)),
      isBest,
    })),
  });
  const tables = [
    ...(standings.length > 1 ? [standingsTable(report)] : []),
    lapTable('Laps', columns),
  ];
  const lapNumber = columns.slice(0, 1);
  for (
    let first = 0;
    first < intermediateColumns.length;
    first += INTERMEDIATE_COLUMNS_A_PAGE
  ) {
    const shown = intermediateColumns.slice(
      first,
      first + INTERMEDIATE_COLUMNS_A_PAGE,
    );
    tables.push(lapTable('Intermediates', [...lapNumber, ...shown]));
  }
  return tables;
}
