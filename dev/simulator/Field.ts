import type {RosterEntry} from '../../domain/model';
import type {LiveSession} from '../../src/services/recorder';
import type {PlannedPass} from '../samples/running';
import {planRun, startGapMs} from '../samples/running';

const FIRST_START_MS = 800;

interface Runner {
  athleteId: string;
  chipId: string;
  /** The rest of the present run. Never empty. */
  ahead: PlannedPass[];
}

export interface FieldMemory {
  workoutId: string | null;
  runners: Runner[];
}

type Wearer = {athlete: RosterEntry; chipId: string};

/** An athlete who came without a chip borrows a spare, which the coach then has to assign. */
function wearersOf({workout, standings}: LiveSession): Wearer[] {
  const worn = new Set(standings.flatMap(({chipIds}) => chipIds));
  return workout.roster.flatMap((athlete, index) => {
    const own = standings.find(
      each => each.athlete.athleteId === athlete.athleteId,
    );
    const spare = `SPARE${index + 1}`;
    const borrows = !athlete.chipId && !own?.latestLap && !worn.has(spare);
    const chipId = own?.chipIds[0] ?? (borrows ? spare : null);
    return chipId ? {athlete, chipId} : [];
  });
}

/** The athletes of a session, out on its course. */
export class Field {
  memory: FieldMemory = {workoutId: null, runners: []};

  get nextFinishMs(): number {
    return Math.min(
      ...this.memory.runners.map(
        ({ahead}) => ahead.find(({endsLap}) => endsLap)?.tMs ?? Infinity,
      ),
    );
  }

  /** Everyone goes back to the start. */
  recall(): void {
    this.memory.runners = [];
  }

  /** The passes that have happened by `clockMs` and were not yet told, in order. */
  advance(session: LiveSession, clockMs: number): PlannedPass[] {
    const {id: workoutId, exercise} = session.workout;
    const out = this.memory.workoutId === workoutId ? this.memory.runners : [];
    const due: PlannedPass[] = [];
    let starters = 0;

    const runners = wearersOf(session).map(({athlete, chipId}) => {
      const {athleteId} = athlete;
      const effort = {exercise, athlete, chipId, form: 1, random: Math.random};
      let ahead =
        out.find(each => each.athleteId === athleteId && each.chipId === chipId)
          ?.ahead ??
        planRun(effort, {
          startMs: clockMs + FIRST_START_MS + starters++ * startGapMs(exercise),
        });
      for (let pass = ahead[0]; pass && pass.tMs <= clockMs; pass = ahead[0]) {
        due.push(pass);
        ahead =
          ahead.length > 1
            ? ahead.slice(1)
            : planRun(effort, {afterMs: pass.tMs});
      }
      return {athleteId, chipId, ahead};
    });

    this.memory = {workoutId, runners};
    return due.sort((a, b) => a.tMs - b.tMs);
  }
}
