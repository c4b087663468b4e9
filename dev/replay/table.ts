import {createFormatter} from '../../domain/format';
import {DEFAULT_SETTINGS} from '../../domain/model';
import type {ReplayedAthlete} from './replay';

const COLUMN_WIDTH = 10;
const row = (cells: string[], tail: string): string =>
  `${cells.map(cell => cell.padStart(COLUMN_WIDTH)).join('')}   ${tail}`.trimEnd();

/** The results for people: each athlete by rank, over a table of their laps. */
export function toTable(
  athletes: ReplayedAthlete[],
  resolutionMs: number,
): string {
  const {time, gap, speed} = createFormatter(DEFAULT_SETTINGS, resolutionMs);
  const lastPlace = athletes.length + 1;
  return [...athletes]
    .sort((a, b) => (a.rank ?? lastPlace) - (b.rank ?? lastPlace))
    .map(({rank, name, chipId, bestMs, slowestMs, averageMs, gapMs, laps}) => {
      const who = chipId ? `${name} (${chipId})` : name;
      const heading =
        rank === null
          ? `${who}: no time`
          : `${rank}. ${who}: best ${time(bestMs)}, slowest ${time(slowestMs)}, average ${time(averageMs)}, gap ${gap(gapMs)}`;
      const rows = laps.map((lap, index) =>
        row(
          [
            String(index + 1),
            time(lap.lapMs),
            time(lap.splitMs),
            time(lap.restMs),
            gap(lap.gapMs),
            speed(lap.speedMps),
          ],
          lap.segmentsMs.map(segmentMs => time(segmentMs) || '–').join('  '),
        ),
      );
      const header = row(
        ['Lap', 'Time', 'Split', 'Rest', 'Gap', 'm/s'],
        'Intermediates',
      );
      return [heading, ...(rows.length > 0 ? [header, ...rows, ''] : [])].join(
        '\n',
      );
    })
    .join('\n');
}
