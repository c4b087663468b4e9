import {
  countOf,
  type Formatter,
  joinDetails,
  MODE_LABELS,
} from '../../../domain/format';
import type {Athlete, ExercisePlan} from '../../../domain/model';
import {lapDistanceM, transmitterCount} from '../../../domain/timing';

export const chipLabel = ({chipId}: Athlete): string =>
  chipId ? `Chip ${chipId}` : 'No chip';

export const exerciseDetail = (
  {mode, segments}: ExercisePlan,
  format: Formatter,
): string =>
  joinDetails(
    MODE_LABELS[mode],
    format.distanceWithUnit(lapDistanceM(segments)) ||
      countOf(transmitterCount(segments), 'transmitter'),
  );
