import type {Formatter, LapNoun} from '../format';
import {countOf, formatCount, getInitials} from '../format';
import type {Lap, Standing} from '../timing';
import {counts} from '../timing';
import {drawBand} from './band';
import {drawBars} from './bars';
import {frameFor} from './frame';
import {measureFor} from './measure';
import type {Chart, ChartSize, Point, Series} from './types';

const NARROWEST_SLOT = 6;
const BAND_MARGIN = 0.25;

interface Subject {
  laps: readonly Lap[];
  lapNoun: LapNoun;
  /** Follows the measure's name in the title. */
  caption: string;
  groupOf(lap: Lap, index: number): number;
  namesAt: Series['namesAt'];
}

const hasRoomForBars = (count: number, {width}: ChartSize): boolean =>
  count * NARROWEST_SLOT <= width;

/** Excluded laps set the scale only where none counts: a bad read must not flatten the rest. */
function axisRange(
  points: Point[],
  fromZero: boolean,
): [number, number] | null {
  const anyCounts = points.some(({role}) => role === 'fastest');
  let [low, high] = [Infinity, 0];
  for (const {value, role} of points) {
    if (value !== null && !(anyCounts && role === 'excluded')) {
      low = Math.min(low, value);
      high = Math.max(high, value);
    }
  }
  if (high === 0) {
    return null;
  }
  const margin = Math.max(high - low, high / 50) * BAND_MARGIN;
  return fromZero ? [0, high] : [Math.max(0, low - margin), high + margin];
}

function createChart(
  {laps, lapNoun, caption, groupOf, namesAt}: Subject,
  format: Formatter,
  size: ChartSize,
): Chart | null {
  const measure = measureFor(laps, format);
  const counted = laps.filter(counts);
  const fastest = counted.reduce(
    (best, lap) => (best && best.lapMs <= lap.lapMs ? best : lap),
    counted[0],
  );
  const points = laps.map((lap, index): Point => ({
    value: measure.valueOf(lap),
    role: lap.excluded ? 'excluded' : lap === fastest ? 'fastest' : 'lap',
    group: groupOf(lap, index),
  }));
  const asBars = hasRoomForBars(laps.length, size);
  const range = axisRange(points, asBars);
  if (!range) {
    return null;
  }
  const figureOf = (lap?: Lap): string => (lap ? measure.figureOf(lap) : '');
  const frame = frameFor(range, measure.onClock, size);
  const {shapes, labels} = (asBars ? drawBars : drawBand)(
    {points, namesAt, figureAt: index => figureOf(laps[index])},
    frame,
  );
  const title = `${measure.name} ${caption}`;
  return {
    ...size,
    title,
    unit: measure.unit,
    lowerIsFaster: measure.lowerIsFaster,
    description: fastest
      ? `${title}: the fastest of ${countOf(counted.length, lapNoun)} is ${figureOf(fastest)} ${measure.unit}`
      : `${title}: no ${lapNoun} counts`,
    shapes: [...frame.shapes, ...shapes],
    labels: [...frame.labels, ...labels],
  };
}

/** One athlete's laps, grouped by run. Null where no lap has a time. */
export function createLapChart(
  laps: readonly Lap[],
  lapNoun: LapNoun,
  format: Formatter,
  size: ChartSize,
): Chart | null {
  const hasSeveralRuns = laps[0]?.run !== laps.at(-1)?.run;
  const byRun =
    lapNoun === 'run' || (hasSeveralRuns && hasRoomForBars(laps.length, size));
  const groupOf = (lap?: Lap): number => (byRun ? lap?.run : lap?.number) ?? 0;
  const namesAt: Series['namesAt'] = index => {
    const number = formatCount(groupOf(laps[index]));
    return [`${byRun ? 'Run' : 'Lap'} ${number}`, number];
  };
  return createChart(
    {laps, lapNoun, caption: `per ${lapNoun}`, groupOf, namesAt},
    format,
    size,
  );
}

/** Each athlete's best lap in the order of the standings, under their name, initials or rank. */
export function createTeamChart(
  standings: readonly Standing[],
  lapNoun: LapNoun,
  format: Formatter,
  size: ChartSize,
): Chart | null {
  const timed = standings.filter(({bestLap}) => bestLap);
  return createChart(
    {
      laps: timed.flatMap(({bestLap}) => bestLap ?? []),
      lapNoun,
      caption: `of best ${lapNoun}, by rank`,
      groupOf: (_, index) => index,
      namesAt: index => {
        const name = timed[index]?.athlete.name ?? '';
        return [name, getInitials(name), String(timed[index]?.rank)];
      },
    },
    format,
    size,
  );
}
