import {niceTicks} from '../chart/ticks';
import type {Mark} from './marks';
import {better} from './marks';

interface TrendPoint {
  mark: Mark;
  x: number;
  y: number;
}

export interface TrendChart {
  /** SVG path data through every mark, and around the area under it. */
  line: string;
  area: string;
  ticks: {timeMs: number; y: number}[];
  /** Each has an equal share of the width. Where marks crowd, it is the best of its share. */
  points: TrendPoint[];
}

const NARROWEST_SHARE = 24;
/** Keeps two hundredths from looking like a collapse. */
const LEAST_SPAN_MS = 200;
const MARGIN = 0.18;
const TICK_GAPS = 5;

/** Marks, oldest first, at even steps across a plot of this size. Faster is lower. */
export function trendChart(
  marks: readonly Mark[],
  width: number,
  height: number,
): TrendChart {
  const timesMs = marks.map(({shownMs}) => shownMs);
  const [bestMs, slowestMs] = [Math.min(...timesMs), Math.max(...timesMs)];
  const spanMs = Math.max(LEAST_SPAN_MS, slowestMs - bestMs) * (1 + 2 * MARGIN);
  const topMs = (bestMs + slowestMs + spanMs) / 2;
  const yOf = (timeMs: number): number => ((topMs - timeMs) / spanMs) * height;

  const step = width / marks.length;
  const all = marks.map((mark, index) => ({
    mark,
    x: (index + 0.5) * step,
    y: yOf(mark.shownMs),
  }));
  const shares = Math.min(marks.length, Math.floor(width / NARROWEST_SHARE));
  const points: TrendPoint[] = [];
  for (const point of all) {
    const share = Math.floor((point.x / width) * shares);
    if (better(points[share]?.mark, point.mark) === point.mark) {
      points[share] = point;
    }
  }

  const line = `M${all.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return {
    line,
    area: `${line}V${height}H${(step / 2).toFixed(1)}Z`,
    ticks: niceTicks(Math.max(0, topMs - spanMs), topMs, TICK_GAPS).map(
      timeMs => ({timeMs, y: yOf(timeMs)}),
    ),
    points,
  };
}
