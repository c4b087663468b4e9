import type {
  Detection,
  ExercisePlan,
  RosterEntry,
  Sport,
} from '../../domain/model';
import {isClosed, lapDistanceM} from '../../domain/timing';
import type {Random} from './random';
import {between, seededRandom} from './random';

/** A club athlete's top speed, and their time over a leg whose length is not given. */
const PACES: Record<Sport, {topMps: number; legS: number}> = {
  trackAndField: {topMps: 9.2, legS: 32},
  alpineSkiing: {topMps: 14, legS: 22},
  crossCountrySkiing: {topMps: 8, legS: 55},
  swimming: {topMps: 1.95, legS: 34},
  mountainBiking: {topMps: 10, legS: 42},
  bmx: {topMps: 12, legS: 11},
  cycling: {topMps: 17, legS: 20},
  motocross: {topMps: 20, legS: 95},
  karting: {topMps: 22, legS: 48},
  skating: {topMps: 13, legS: 36},
  iceHockey: {topMps: 9, legS: 15},
  teamSports: {topMps: 8.8, legS: 12},
};
const STANDING_START_S = 1;
const SHORTEST_LEG_MS = 100;
/** Any shorter, and the engine would take the lap for a bounce. */
const SHORTEST_CLOSED_LAP_MS = 1500;
const WHERE_UNSET = [{fromTx: 1, toTx: 1, distanceM: null}];

export interface PlannedPass extends Omit<Detection, 'epoch' | 'seq'> {
  endsLap: boolean;
}

export interface Effort {
  exercise: ExercisePlan;
  athlete: RosterEntry;
  chipId: string;
  /** Multiplies every time: above 1 is an athlete out of form. */
  form: number;
  random: Random;
}

/** A race starts together, laps in file, and an open course one at a time. */
export function startGapMs({segments, rankBy}: ExercisePlan): number {
  if (rankBy === 'total') {
    return 0;
  }
  return isClosed(segments) ? 1500 : 9000;
}

/** One run at the athlete's own pace: from `startMs`, or after a run that ended at `afterMs`. */
export function planRun(
  {exercise, athlete, chipId, form, random}: Effort,
  when: {startMs: number} | {afterMs: number},
): PlannedPass[] {
  const {lapsPerRun, restAfterS} = exercise;
  const closed = isClosed(exercise.segments);
  const legs = legsOf(exercise);
  const talent = between(seededRandom(athlete.athleteId), 0.94, 1.08);
  const lapCount = closed ? (lapsPerRun ?? (restAfterS ? 4 : 1)) : 1;
  const neverRests = closed && !lapsPerRun && !restAfterS;
  const passes: PlannedPass[] = [];
  let tMs = 'startMs' in when ? when.startMs : when.afterMs;

  const pass = (
    transmitterId: number,
    strain: number,
    endsLap: boolean,
  ): void => {
    const hr = Math.round(
      (athlete.maxHr ?? 195) * (strain + between(random, -0.03, 0.03)),
    );
    passes.push({chipId, transmitterId, tMs: Math.round(tMs), hr, endsLap});
  };

  if ('startMs' in when || !neverRests) {
    const restS = between(random, 90, 150) + ((closed && restAfterS) || 0);
    tMs += 'afterMs' in when ? restS * 1000 : 0;
    pass(exercise.segments[0]?.fromTx ?? 1, 0.62, false);
  }
  for (let lap = 0; lap < lapCount; lap += 1) {
    const slowness = form * talent * between(random, 0.98, 1.03);
    for (const leg of legs) {
      const endsLap = leg === legs.at(-1);
      tMs += leg.usualMs * slowness * between(random, 0.99, 1.01);
      pass(leg.toTx, endsLap ? 0.9 : 0.82, endsLap);
    }
  }
  return passes;
}

function legsOf({
  sport,
  segments,
  restAfterS,
}: ExercisePlan): {toTx: number; usualMs: number}[] {
  const {topMps, legS} = PACES[sport];
  const closed = isClosed(segments);
  const fatigue = Math.max(1, (lapDistanceM(segments) ?? 0) / 100) ** 0.12;
  const speedMps = topMps / fatigue / (closed ? 1.25 : 1);
  const legs = (segments.length > 0 ? segments : WHERE_UNSET).map(
    ({toTx, distanceM}, index) => {
      const startS = index === 0 && !closed ? STANDING_START_S : 0;
      const usualS = distanceM ? distanceM / speedMps + startS : legS;
      return {toTx, usualMs: Math.max(usualS * 1000, SHORTEST_LEG_MS)};
    },
  );
  // A lap has to fit the exercise's own limit, or it would give no time.
  const lapMs = legs.reduce((sumMs, {usualMs}) => sumMs + usualMs, 0);
  const longestMs = (restAfterS ?? Infinity) * 800;
  const fittedMs = Math.max(
    Math.min(lapMs, longestMs),
    closed ? SHORTEST_CLOSED_LAP_MS : 0,
  );
  return legs.map(leg => ({...leg, usualMs: (leg.usualMs * fittedMs) / lapMs}));
}
