import type {Frame} from './frame';
import {centred, keepClear, px, textWidth, underAxis} from './frame';
import {niceTicks} from './ticks';
import type {ChartLabel, Drawing, Series} from './types';

const COLUMN_WIDTH = 3;
const MOST_NAMES = 8;
const DOT_RADIUS = 4;
const EXCLUDED_MARK_HEIGHT = 12;

/** Names at round places along the axis, in full where they fit. */
function placeNames(
  {points, namesAt}: Series,
  frame: Frame,
  xOf: (index: number) => number,
): ChartLabel[] {
  const nameWidth = textWidth(
    `  ${namesAt(points.length - 1)[1]}`,
    frame.fontSize,
  );
  const gaps = Math.max(
    1,
    Math.min(MOST_NAMES, (frame.right - frame.left) / (1.5 * nameWidth)),
  );
  const places = niceTicks(1, points.length, gaps).filter(Number.isInteger);
  const named = (form: 0 | 1): ChartLabel[] =>
    places.map(place =>
      underAxis(frame, namesAt(place - 1)[form], xOf(place - 1)),
    );
  return named(keepClear(named(0), frame.fontSize) ? 0 : 1);
}

/**
 * For more points than bars have room for: a line through the average of each narrow column, in a
 * band from its lowest value to its highest. The drawing's size depends on the width alone.
 */
export function drawBand(series: Series, frame: Frame): Drawing {
  const {points} = series;
  const {fontSize, yOf} = frame;
  const width = Math.max(1, frame.right - frame.left - 2 * DOT_RADIUS);
  const xOf = (index: number): number =>
    px(frame.left + DOT_RADIUS + (width * (index + 0.5)) / points.length);
  const perColumn = Math.ceil((points.length * COLUMN_WIDTH) / width);

  const highs: string[] = [];
  const lows: string[] = [];
  const averages: string[] = [];
  const marks: string[] = [];
  for (let first = 0; first < points.length; first += perColumn) {
    const column = points.slice(first, first + perColumn);
    const x = xOf(first + (column.length - 1) / 2);
    const values = column.flatMap(({value, role}) =>
      role === 'excluded' ? [] : (value ?? []),
    );
    if (values.length > 0) {
      highs.push(`${x} ${yOf(values.reduce((a, b) => Math.max(a, b)))}`);
      lows.push(`${x} ${yOf(values.reduce((a, b) => Math.min(a, b)))}`);
      averages.push(
        `${x} ${yOf(values.reduce((a, b) => a + b) / values.length)}`,
      );
    }
    if (column.some(({role}) => role === 'excluded')) {
      marks.push(`M${x} ${frame.bottom}v${-EXCLUDED_MARK_HEIGHT}`);
    }
  }

  const drawing: Drawing = {shapes: [], labels: placeNames(series, frame, xOf)};
  if (marks.length > 0) {
    drawing.shapes.push({role: 'excluded', path: marks.join('')});
  }

  const fastestIndex = points.findIndex(({role}) => role === 'fastest');
  const fastestValue = points[fastestIndex]?.value;
  if (fastestValue) {
    const [x, y] = [xOf(fastestIndex), yOf(fastestValue)];
    const arc = `a${DOT_RADIUS} ${DOT_RADIUS} 0 0 0`;
    drawing.shapes.push(
      {role: 'range', path: `M${[...highs, ...lows.reverse()].join('L')}Z`},
      {role: 'trend', path: `M${averages.join('L')}`},
      {
        role: 'fastest',
        path: `M${px(x - DOT_RADIUS)} ${y}${arc} ${2 * DOT_RADIUS} 0${arc} ${-2 * DOT_RADIUS} 0`,
      },
    );
    // The figure goes on the side of the dot where no other lap can be.
    const aboveAll = y <= (frame.top + frame.bottom) / 2;
    drawing.labels.push(
      centred(frame, {
        role: 'fastest',
        text: series.figureAt(fastestIndex),
        x,
        y: aboveAll ? y - 2 * DOT_RADIUS : y + DOT_RADIUS + fontSize,
      }),
    );
  }
  return drawing;
}
