import type {Athlete, Exercise, ExercisePlan} from '../../../../domain/model';
import {LIMITS} from '../../../../domain/model';
import {nameKey} from '../../../../domain/search';
import {isClosed} from '../../../../domain/timing';
import type {RecordLists} from '../../storage/types';
import {importedId, matcher} from '../matching';
import {readRows, RowError} from '../problems';
import type {ImportChoices, Plan, Planned} from '../types';
import type {WorkoutFile} from './readMyFreelap';
import type {OwnedRun} from './toWorkout';
import {exerciseOf, toWorkout, workoutIdOf} from './toWorkout';

const SAME_START =
  'You already have another workout that began at this time. If it is an earlier export of this one, delete it after the import.';

/** An athlete who is not in the library joins it, so that their progress has a place. */
function findAthletes(
  file: WorkoutFile,
  library: readonly Athlete[],
): Pick<Plan, 'athletes' | 'problems'> & {runs: OwnedRun[]} {
  const findAthlete = matcher('athlete', library);
  const athletes: Planned<Athlete>[] = [];
  const owners = new Map<string, Pick<OwnedRun, 'athlete' | 'chipId'>>();

  const enrol = (name: string): Pick<OwnedRun, 'athlete' | 'chipId'> => {
    const known = findAthlete(name);
    const athlete = known ?? {
      id: importedId('athlete', name),
      name,
      chipId: null,
      maxHr: null,
    };
    const otherSpelling = [...owners.values()].find(
      owner => owner.athlete.id === athlete.id,
    );
    if (otherSpelling) {
      return otherSpelling;
    }
    if (athletes.length === LIMITS.rosterSize) {
      throw new RowError(
        `A workout has at most ${LIMITS.rosterSize} athletes. Move ${name} to another file.`,
      );
    }
    athletes.push({status: known ? 'present' : 'new', record: athlete});
    return {athlete, chipId: `MF${athletes.length}`};
  };

  const {values: runs, problems} = readRows(file.runs, run => {
    const owner = owners.get(run.name) ?? enrol(run.name);
    owners.set(run.name, owner);
    return {...run, ...owner};
  });
  return {athletes, runs, problems};
}

const hasCourseOf = (
  {legDistancesM}: WorkoutFile,
  {segments}: Exercise,
): boolean =>
  !isClosed(segments) &&
  segments.length === legDistancesM.length &&
  segments.every(({distanceM}, index) => distanceM === legDistancesM[index]);

/** Without its time limit, which would drop a slow run that the file holds. */
const planOf = ({
  name,
  sport,
  mode,
  segments,
  metrics,
  rankBy,
}: Exercise): ExercisePlan => ({
  name,
  sport,
  mode,
  segments,
  metrics,
  rankBy,
  lapsPerRun: null,
  restAfterS: null,
});

export function planWorkout(
  file: WorkoutFile,
  library: RecordLists,
  {exerciseId, sport = 'trackAndField'}: ImportChoices,
): Plan {
  const nothing = {
    athletes: [],
    teams: [],
    workout: null,
    detections: [],
    fittingExercises: [],
    problems: [],
    notes: [],
  };
  const workoutId = workoutIdOf(file);
  const present = library.workout.find(({id}) => id === workoutId);
  if (present) {
    return {...nothing, workout: {status: 'present', record: present}};
  }
  const {athletes, runs, problems} = findAthletes(file, library.athlete);
  if (runs.length === 0) {
    return {...nothing, problems};
  }

  const fittingExercises = library.exercise.filter(exercise =>
    hasCourseOf(file, exercise),
  );
  const chosen = fittingExercises.find(({id}) => id === exerciseId);
  const teams = library.team.filter(
    ({name}) => nameKey(name) === nameKey(file.teamName),
  );
  const team = teams.length === 1 ? teams[0] : undefined;
  const {workout, detections} = toWorkout(file, runs, {
    exercise: chosen ? planOf(chosen) : exerciseOf(file, sport),
    exerciseId: chosen?.id ?? null,
    teamId: team?.id ?? null,
    teamName: team?.name ?? (file.teamName || null),
  });
  const hasTwin = library.workout.some(
    ({localDate, localTime}) =>
      localDate === file.localDate && localTime === file.localTime,
  );
  return {
    athletes,
    teams: [],
    workout: {status: 'new', record: workout},
    detections,
    fittingExercises,
    problems,
    notes: hasTwin ? [SAME_START] : [],
  };
}
