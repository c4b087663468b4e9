import moment from 'moment';
import type {Detection, Workout} from '../../domain/model';
import {derivedId} from '../../domain/model';
import {Timing} from '../../domain/timing';
import {newWorkout} from '../../src/services/recorder';
import type {Edits} from '../../src/services/storage';
import {createClub} from './club';
import type {Random} from './random';
import {between, pick, seededRandom} from './random';
import type {PlannedPass} from './running';
import {planRun, startGapMs} from './running';

const WORKOUTS_A_YEAR = 300;
const SOLO_SHARE = 0.25;
/** How much slower everyone is in the first workout than in the last. */
const IMPROVEMENT = 0.06;
const WARM_UP_MS = 60_000;

export interface SeasonOptions {
  seed?: number;
  workoutCount?: number;
  /** Of each of the four teams. */
  teamSize?: number;
  /** Exactly this many in every workout. Left out, each athlete does a handful of runs. */
  detectionsEach?: number;
  /** Unix milliseconds. The last workout is on the day before. */
  now?: number;
}

/** The detections of a workout's roster over its course. */
export function sampleDetections(
  {exercise, roster}: Pick<Workout, 'exercise' | 'roster'>,
  {random, form = 1, count}: {random: Random; form?: number; count?: number},
): Detection[] {
  const rounds = exercise.lapsPerRun ? 2 : Math.floor(between(random, 4, 8));
  const passes: PlannedPass[] = [];
  const endsMs: (number | undefined)[] = [];
  for (
    let round = 0;
    count === undefined ? round < rounds : passes.length < count;
    round += 1
  ) {
    roster.forEach((athlete, place) => {
      const afterMs = endsMs[place];
      const run = planRun(
        {
          exercise,
          athlete,
          chipId: athlete.chipId ?? `SPARE${place}`,
          form,
          random,
        },
        afterMs
          ? {afterMs}
          : {startMs: WARM_UP_MS + place * startGapMs(exercise)},
      );
      endsMs[place] = run.at(-1)?.tMs;
      passes.push(...run);
    });
  }
  return passes
    .sort((a, b) => a.tMs - b.tMs)
    .slice(0, count)
    .map(({chipId, transmitterId, tMs, hr}, seq) => ({
      epoch: 0,
      seq,
      chipId,
      transmitterId,
      tMs,
      hr,
    }));
}

/** A club and its workouts, ready for `store.save`. The same options give the same season. */
export function sampleSeason({
  seed = 1,
  workoutCount = 120,
  teamSize = 8,
  detectionsEach,
  now = Date.now(),
}: SeasonOptions = {}): Required<Omit<Edits, 'basedOn'>> {
  const random = seededRandom(seed);
  const club = createClub(seed, teamSize);
  const detections: Record<string, Detection[]> = {};

  const workouts = Array.from({length: workoutCount}, (_, index): Workout => {
    const {team, athletes, exercises} = pick(random, club);
    const who =
      random() < SOLO_SHARE
        ? {team: null, athletes: [pick(random, athletes)]}
        : {team, athletes};
    const toGo = workoutCount - 1 - index;
    const startedAt = moment(now)
      .subtract(1 + Math.floor((toGo * 365) / WORKOUTS_A_YEAR), 'days')
      .startOf('day')
      .add(Math.floor(between(random, 9, 19) * 12) * 5, 'minutes')
      .valueOf();
    const id = derivedId('sample', seed, 'workout', index);
    const workout = newWorkout(
      id,
      {...who, exercise: pick(random, exercises)},
      startedAt,
    );
    const form = 1 + (IMPROVEMENT * toGo) / workoutCount;
    const heard = sampleDetections(workout, {
      random,
      form,
      count: detectionsEach,
    });
    detections[id] = heard;
    return {
      ...workout,
      endedAt: startedAt + (heard.at(-1)?.tMs ?? 0) + WARM_UP_MS,
      detectionCount: heard.length,
      summary: new Timing(workout, heard).summary(),
    };
  });

  return {
    athlete: club.flatMap(({athletes}) => athletes),
    team: club.map(({team}) => team),
    exercise: club.flatMap(({exercises}) => exercises),
    workout: workouts,
    detections,
  };
}
