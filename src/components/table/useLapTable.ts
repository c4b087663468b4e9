import {useMemo} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {isEachLapARun} from '../../../domain/timing';
import {size, space, useFontScale} from '../../utils';
import {useCardWidth} from '../cards/useCardWidth';
import {
  digitsIn,
  type LapColumn,
  lapColumns,
  type LapTableSubject,
} from './lapColumns';

export const ROW_PADDING = space.sm;
export const FIGURE_SIZE = {leading: 16, plain: 14, small: 12};
export const MARK_SIZE = 14;
/** Of a digit, as a share of the font's size. */
const DIGIT_WIDTH = 0.6;
const NAME_WIDTH = 68;
/** Of the word Rest and its space. */
const REST_WIDTH = 30;

export interface LapTable extends LapTableSubject {
  /** What names a row: `both` has a column for the run and one for the lap. */
  naming: 'run' | 'lap' | 'both';
  lapNumberWidth: number;
  columns: (LapColumn & {width: number})[];
  /** The columns that found no room. Their figures go on a line below. */
  overflow: LapColumn[];
  onLayout: (event: LayoutChangeEvent) => void;
}

function namingOf({exercise, laps}: LapTableSubject): LapTable['naming'] {
  if (isEachLapARun(exercise)) {
    return 'run';
  }
  return (laps.at(-1)?.run ?? 1) > 1 ? 'both' : 'lap';
}

const roomFor = ({digits, leads}: LapColumn): number =>
  space.sm +
  digits * DIGIT_WIDTH * FIGURE_SIZE[leads ? 'leading' : 'plain'] +
  (leads ? MARK_SIZE : 0);

function nameWidthOf({exercise, laps, format}: LapTableSubject): number {
  const longestRestMs = exercise.metrics.includes('rest')
    ? laps.reduce((most, {restMs}) => Math.max(most, restMs ?? 0), 0)
    : 0;
  const digits = digitsIn(format.time(longestRestMs || null));
  return Math.max(
    NAME_WIDTH,
    REST_WIDTH + digits * DIGIT_WIDTH * FIGURE_SIZE.small,
  );
}

function layOut(
  subject: LapTableSubject,
  width: number,
  scale: number,
): Omit<LapTable, 'onLayout'> {
  const naming = namingOf(subject);
  const maxLapNumber = subject.laps.at(-1)?.number ?? 0;
  const lapNumberWidth =
    naming === 'both' ? Math.max(24, String(maxLapNumber).length * 9) : 0;
  const all = lapColumns(subject);
  const fitting: LapColumn[] = [];
  let room =
    (width - 2 * (ROW_PADDING + size.outline)) / scale -
    nameWidthOf(subject) -
    lapNumberWidth;
  for (const column of all) {
    if (column.leads || roomFor(column) <= room) {
      fitting.push(column);
      room -= roomFor(column);
    }
  }
  const spare = Math.max(0, room) / (fitting.length + 1);
  return {
    ...subject,
    naming,
    lapNumberWidth: lapNumberWidth * scale,
    columns: fitting.map(column => ({
      ...column,
      width: (roomFor(column) + spare) * scale,
    })),
    overflow: all.filter(column => !fitting.includes(column)),
  };
}

/** Fits one athlete's laps to the width of the table's `LapTableHead`. */
export function useLapTable({
  exercise,
  format,
  laps,
  figures,
  gapOf,
}: LapTableSubject): LapTable {
  const [width, onLayout] = useCardWidth();
  const scale = useFontScale();
  return useMemo(
    () => ({
      ...layOut({exercise, format, laps, figures, gapOf}, width, scale),
      onLayout,
    }),
    [exercise, format, laps, figures, gapOf, width, scale, onLayout],
  );
}
