import {
  createFormatter,
  type Formatter,
  joinDetails,
} from '../../../domain/format';
import {formatDay} from '../../../domain/format/dates';
import type {Mark} from '../../../domain/progress';
import {lapDistanceM, speedMps} from '../../../domain/timing';
import {useFormatter} from '../../hooks/useFormatter';
import {useToday} from '../../hooks/useToday';

export interface MarkWords {
  today: string;
  /** In hundredths, for axes and for differences between workouts. */
  format: Formatter;
  /** As its own workout shows it. */
  time: (mark: Mark) => string;
  day: (mark: Mark) => string;
  dayAndSpeed: (mark: Mark) => string;
}

const HUNDREDTH_MS = 10;

export function useMarkWords(): MarkWords {
  const format = useFormatter(HUNDREDTH_MS);
  const today = useToday();
  const day = ({workout}: Mark): string => formatDay(workout.localDate, today);
  return {
    today,
    format,
    day,
    time: ({workout, bestMs}) =>
      createFormatter(format, workout.resolutionMs).time(bestMs),
    dayAndSpeed: mark =>
      joinDetails(
        day(mark),
        format.speedWithUnit(
          speedMps(lapDistanceM(mark.workout.exercise.segments), mark.bestMs),
        ),
      ),
  };
}
