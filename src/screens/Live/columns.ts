import type {Metric} from '../../../domain/model';
import type {Scene} from './useScene';

/** The figures that stand in columns at the right of a team's rows. */
export interface Columns {
  leadHeading: string;
  leadWidth: number;
  /** Those that find no room go on the row's second line. */
  beside: Extract<Metric, 'gap' | 'best'>[];
  besideWidth: number;
  /** True if the row is wide enough for the other metrics between the name and the columns. */
  isSingleLine: boolean;
}

const RANK_AND_NAME_MIN_WIDTH = 138;
const SINGLE_LINE_MIN_WIDTH = 340;
const WIDE_COLUMNS_MIN_WIDTH = 700;

export function columnsFor(
  {workout: {exercise}, format}: Scene,
  width: number,
  fontScale: number,
): Columns {
  const {mode, segments, metrics} = exercise;
  const isLong = format.timeFormat === 'mm:ss.hh';
  const leadWidth = isLong ? 112 : 76;
  const shortTimeWidth = width / fontScale >= WIDE_COLUMNS_MIN_WIDTH ? 64 : 46;
  const besideWidth = (isLong ? 76 : shortTimeWidth) * fontScale;
  const beside = (['gap', 'best'] as const).filter(metric =>
    metrics.includes(metric),
  );
  const remainingWidth =
    (width - leadWidth - beside.length * besideWidth) / fontScale;
  const headings = {
    lap: 'Last',
    split: 'Split',
    intermediate: segments.length > 1 ? 'Interm.' : 'Last',
  };
  return {
    leadHeading: headings[mode],
    leadWidth,
    beside: remainingWidth >= RANK_AND_NAME_MIN_WIDTH ? beside : [],
    besideWidth,
    isSingleLine: remainingWidth >= SINGLE_LINE_MIN_WIDTH,
  };
}
