import type {Metric} from '../../../domain/model';
import type {Scene} from './useScene';

/** The figures that stand in columns at the right of a team's rows. */
export interface Columns {
  leadHeading: string;
  leadWidth: number;
  /** Those that find no room go on the row's second line. */
  beside: Extract<Metric, 'gap' | 'best'>[];
  besideWidth: number;
}

const NAME_ROOM = 170;

export function columnsFor(
  {workout: {exercise}, format}: Scene,
  width: number,
  fontScale: number,
): Columns {
  const {mode, segments, metrics} = exercise;
  const isLong = format.timeFormat === 'mm:ss.hh';
  const leadWidth = isLong ? 112 : 76;
  const besideWidth = (isLong ? 76 : 46) * fontScale;
  const wanted = (['gap', 'best'] as const).filter(metric =>
    metrics.includes(metric),
  );
  const fits =
    NAME_ROOM * fontScale + leadWidth + wanted.length * besideWidth <= width;
  const headings = {
    lap: 'Last',
    split: 'Split',
    intermediate: segments.length > 1 ? 'Interm.' : 'Last',
  };
  return {
    leadHeading: headings[mode],
    leadWidth,
    beside: fits ? wanted : [],
    besideWidth,
  };
}
