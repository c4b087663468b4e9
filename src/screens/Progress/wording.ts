import {countOf, type Formatter, SPORT_LABELS} from '../../../domain/format';
import type {Exercise, ExercisePlan} from '../../../domain/model';
import {
  type Discipline,
  disciplineKey,
  type Period,
} from '../../../domain/progress';
import {lapDistanceM, stopsOf, transmitterCount} from '../../../domain/timing';
import type {Option} from '../../components';

const PERIOD_LABELS: Record<Period, string> = {
  week: '7 days',
  month: '1 mo',
  quarter: '3 mo',
  year: '1 yr',
  all: 'All',
};

export const periodOptions = (...periods: Period[]): Option<Period>[] =>
  periods.map(value => ({value, label: PERIOD_LABELS[value]}));

const MOST_SEGMENTS_LISTED = 3;

/** `30 + 70 m`, or without distances `course 1–2–3`. */
function courseOf({segments}: ExercisePlan, format: Formatter): string {
  const total = format.distanceWithUnit(lapDistanceM(segments));
  if (segments.length === 0 || segments.length > MOST_SEGMENTS_LISTED) {
    return total || countOf(transmitterCount(segments), 'transmitter');
  }
  return total
    ? `${segments.map(({distanceM}) => format.distance(distanceM)).join(' + ')} ${format.distanceUnit}`
    : `course ${stopsOf(segments).join('–')}`;
}

/** The exercise's present name, and as detail what sets the discipline apart from it. */
export function disciplineOption(
  {key: value, exerciseId, exercise}: Omit<Discipline, 'workouts'>,
  library: ReadonlyMap<string, Exercise>,
  format: Formatter,
): Option<string> {
  const present = library.get(exerciseId ?? '');
  const course = courseOf(exercise, format);
  if (!present) {
    return {
      value,
      label: exercise.name,
      detail: `${exerciseId ? 'Deleted' : 'Imported'}, ${course}`,
    };
  }
  const isEdited = value !== disciplineKey({exerciseId, exercise: present});
  const before =
    present.sport === exercise.sport ? course : SPORT_LABELS[exercise.sport];
  return {
    value,
    label: present.name,
    detail: isEdited ? `Was ${before}` : undefined,
  };
}
