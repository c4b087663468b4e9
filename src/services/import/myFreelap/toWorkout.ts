import moment from 'moment';
import type {
  Athlete,
  Correction,
  Detection,
  ExercisePlan,
  RosterEntry,
  Sport,
  Workout,
} from '../../../../domain/model';
import {derivedId} from '../../../../domain/model';
import {stopsOf, Timing} from '../../../../domain/timing';
import type {TimedRun, WorkoutFile} from './readMyFreelap';
import {MYFREELAP_RESOLUTION_MS} from './runs';

/** A run with its athlete, under a chip id that exists only in this workout. */
export interface OwnedRun extends TimedRun {
  athlete: Athlete;
  chipId: string;
}

type Links = Pick<Workout, 'exercise' | 'exerciseId' | 'teamId' | 'teamName'>;

/** From figures alone, so that no encoding, order of rows or new title makes it another workout. */
export const workoutIdOf = ({
  localDate,
  localTime,
  runs,
}: WorkoutFile): string =>
  derivedId(
    'import',
    'workout',
    localDate,
    localTime,
    runs
      .map(({timeMs}) => timeMs)
      .sort((a, b) => a - b)
      .join(),
  );

export function exerciseOf(
  {exerciseName, legDistancesM}: WorkoutFile,
  sport: Sport,
): ExercisePlan {
  const hasLegs = legDistancesM.length > 1;
  return {
    name: exerciseName || 'MyFreelap exercise',
    sport,
    mode: 'split',
    segments: legDistancesM.map((distanceM, index) => ({
      fromTx: index + 1,
      toTx: index + 2,
      distanceM,
    })),
    metrics: [
      'lapTime',
      ...(hasLegs ? (['intermediate'] as const) : []),
      'best',
      'gap',
      ...(legDistancesM.includes(null) ? [] : (['distance', 'speed'] as const)),
      'ranking',
    ],
    rankBy: 'best',
    lapsPerRun: null,
    restAfterS: null,
  };
}

/** The file has no start times. An epoch for each run keeps the rests between them blank. */
function passesOf(
  {chipId, timeMs, splitsMs}: OwnedRun,
  epoch: number,
  stops: number[],
): Detection[] {
  const finish = stops.length - 1;
  const stampsMs = splitsMs.length === finish ? [0, ...splitsMs] : [0];
  stampsMs[finish] = timeMs;
  return stops.flatMap((transmitterId, seq) => {
    const tMs = stampsMs[seq];
    return tMs === undefined ? [] : {epoch, chipId, seq, transmitterId, tMs};
  });
}

export function toWorkout(
  file: WorkoutFile,
  runs: readonly OwnedRun[],
  links: Links,
): {workout: Workout; detections: Detection[]} {
  const {localDate, localTime} = file;
  const stops = stopsOf(links.exercise.segments);
  const detections = runs.flatMap((run, epoch) => passesOf(run, epoch, stops));
  const roster = new Map<string, RosterEntry>(
    runs.map(({athlete: {id, name, maxHr}, chipId}) => [
      id,
      {athleteId: id, name, chipId, maxHr},
    ]),
  );
  const setup = {
    ...links,
    roster: [...roster.values()],
    resolutionMs: detections.every(
      ({tMs}) => tMs % MYFREELAP_RESOLUTION_MS === 0,
    )
      ? MYFREELAP_RESOLUTION_MS
      : 1,
    corrections: runs.flatMap(({onCourse, chipId}, epoch): Correction[] =>
      onCourse
        ? []
        : [{kind: 'excludeRun', pass: {epoch, chipId, seq: stops.length - 1}}],
    ),
  };
  const startedAt = moment(`${localDate}T${localTime}`).valueOf();
  return {
    detections,
    workout: {
      ...setup,
      id: workoutIdOf(file),
      title: file.title || links.exercise.name,
      note: '',
      startedAt,
      endedAt: startedAt + runs.reduce((sumMs, {timeMs}) => sumMs + timeMs, 0),
      localDate,
      localTime,
      detectionCount: detections.length,
      summary: new Timing(setup, detections).summary(),
    },
  };
}
