import type {
  Athlete,
  Detection,
  Exercise,
  ExercisePlan,
  RosterEntry,
  Segment,
  Team,
  Workout,
} from '../../domain/model';
import {newId, RECEIVER_RESOLUTION_MS} from '../../domain/model';
import {Timing} from '../../domain/timing';

/** `course('1→2→3', 30, 70)` */
export function course(
  path: string,
  ...distancesM: (number | null)[]
): Segment[] {
  const stops = path.split('→').map(Number);
  return stops.slice(1).map((toTx, index) => ({
    fromTx: stops[index],
    toTx,
    distanceM: distancesM[index] ?? null,
  }));
}

/** `passes('1@0 2@12500')`: one chip's passes as transmitter@time, numbered from `seq`. */
export const passes = (
  script: string,
  {chipId = 'A1', epoch = 0, seq = 0} = {},
): Detection[] =>
  script.split(' ').map((pass, index) => {
    const [transmitterId, tMs] = pass.split('@').map(Number);
    return {epoch, chipId, seq: seq + index, transmitterId, tMs};
  });

export const anAthlete = (changes: Partial<Athlete> = {}): Athlete => ({
  id: newId(),
  name: 'Mara Velden',
  chipId: 'A1',
  maxHr: null,
  ...changes,
});

export const aTeam = (
  athletes: Athlete[],
  changes: Partial<Team> = {},
): Team => ({
  id: newId(),
  name: 'Sprint squad',
  athleteIds: athletes.map(({id}) => id),
  ...changes,
});

export const aPlan = (changes: Partial<ExercisePlan> = {}): ExercisePlan => ({
  name: '100 m laps',
  sport: 'trackAndField',
  mode: 'split',
  segments: course('1→1', 100),
  metrics: ['lapTime', 'split', 'best', 'speed', 'ranking'],
  rankBy: 'best',
  lapsPerRun: null,
  restAfterS: null,
  ...changes,
});

export const anExercise = (changes: Partial<Exercise> = {}): Exercise => ({
  id: newId(),
  ...aPlan(),
  ...changes,
});

export const rosterOf = (athletes: Athlete[]): RosterEntry[] =>
  athletes.map(({id, name, chipId, maxHr}) => ({
    athleteId: id,
    name,
    chipId,
    maxHr,
  }));

/** A finished workout whose count and summary agree with the detections. */
export function aWorkout(
  changes: Partial<Workout> = {},
  detections: Detection[] = [],
): Workout {
  const startedAt = changes.startedAt ?? Date.UTC(2027, 3, 22, 16, 30);
  const workout = {
    id: newId(),
    title: 'Speed day',
    note: '',
    exerciseId: null,
    exercise: aPlan(),
    teamId: null,
    teamName: null,
    roster: rosterOf([anAthlete()]),
    startedAt,
    endedAt: startedAt + 600_000,
    localDate: new Date(startedAt).toISOString().slice(0, 10),
    localTime: new Date(startedAt).toISOString().slice(11, 16),
    resolutionMs: RECEIVER_RESOLUTION_MS,
    corrections: [],
    detectionCount: detections.length,
    ...changes,
  };
  return {summary: new Timing(workout, detections).summary(), ...workout};
}
