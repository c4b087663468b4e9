import {type Formatter, SPORT_LABELS} from '../../../domain/format';
import type {Exercise, ExercisePlan} from '../../../domain/model';
import {
  type Discipline,
  disciplineKey,
  type Period,
} from '../../../domain/progress';
import {lapDistanceM, stopsOf} from '../../../domain/timing';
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

/** `30 + 70 m`, or without distances `course 1–2–3`. */
function courseOf({segments}: ExercisePlan, format: Formatter): string {
  return lapDistanceM(segments)
    ? `${segments.map(({distanceM}) => format.distance(distanceM)).join(' + ')} ${format.distanceUnit}`
    : `course ${stopsOf(segments).join('–')}`.trim();
}

/** The exercise's present name, and what sets this discipline apart from it as it is now. */
export function disciplineName(
  {key, exerciseId, exercise}: Omit<Discipline, 'workouts'>,
  library: ReadonlyMap<string, Exercise>,
  format: Formatter,
): string {
  const present = library.get(exerciseId ?? '');
  if (!present) {
    return `${exercise.name} (${exerciseId ? 'deleted' : 'imported'}, ${courseOf(exercise, format)})`;
  }
  if (key === disciplineKey({exerciseId, exercise: present})) {
    return present.name;
  }
  const sport =
    present.sport === exercise.sport ? '' : `${SPORT_LABELS[exercise.sport]}, `;
  return `${present.name} (was ${sport}${courseOf(exercise, format)})`;
}
