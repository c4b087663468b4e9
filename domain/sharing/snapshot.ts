import type {Correction, Detection, ExercisePlan, Workout} from '../model';
import {newId} from '../model';
import {attribute} from '../timing/attribution';
import {athletesPasses} from './athletesPasses';
import {holesAsEpochs} from './holesAsEpochs';

export interface WorkoutSnapshot {
  workout: Workout;
  detections: readonly Detection[];
}

type Names = ReadonlyMap<string, string>;

/** In the order of the real ids, by which the engine orders runs that start together. */
function placeholdersFor(chipIds: Set<string>): Names {
  const digits = String(chipIds.size).length;
  return new Map(
    [...chipIds]
      .sort((a, b) => a.localeCompare(b))
      .map((chipId, index) => [
        chipId,
        `CHIP${String(index + 1).padStart(digits, '0')}`,
      ]),
  );
}

/** Null where the correction is about a chip or an athlete that the snapshot leaves out. */
function renameCorrection(
  correction: Correction,
  chips: Names,
  athletes: Names,
): Correction | null {
  const chipId = chips.get(
    'pass' in correction ? correction.pass.chipId : correction.chipId,
  );
  if (!chipId) {
    return null;
  }
  const renamed =
    'pass' in correction
      ? {
          ...correction,
          pass: {
            epoch: correction.pass.epoch,
            chipId,
            seq: correction.pass.seq,
          },
        }
      : {...correction, chipId};
  if (!('athleteId' in renamed)) {
    return renamed;
  }
  const athleteId = athletes.get(renamed.athleteId);
  return athleteId ? {...renamed, athleteId} : null;
}

function withoutHeartRateColumn(plan: ExercisePlan): ExercisePlan {
  const metrics = plan.metrics.filter(metric => metric !== 'heartRate');
  return {...plan, metrics: metrics.length > 0 ? metrics : ['lapTime']};
}

/**
 * A workout as another user may have it: the same names and times under new ids, with nothing
 * that points into the sender's library or at their hardware. The sender's device takes one so
 * that no more leaves it, and the server takes one of that, since it cannot trust a sender.
 */
export function takeSnapshot(
  original: WorkoutSnapshot,
  {withHeartRate}: {withHeartRate: boolean},
): WorkoutSnapshot {
  const {workout, detections} = holesAsEpochs(original);
  const attribution = attribute(workout.roster, workout.corrections);
  const passes = athletesPasses(workout, attribution, detections);
  const chipIds = new Set(attribution.stints.keys());
  passes.forEach(({chipId}) => chipIds.add(chipId));
  const chips = placeholdersFor(chipIds);
  const athletes = new Map(
    workout.roster.map(({athleteId}) => [athleteId, newId()]),
  );

  const withNewIds = <Entry extends {athleteId: string}>(
    entries: Entry[],
  ): Entry[] =>
    entries.flatMap(entry => {
      const athleteId = athletes.get(entry.athleteId);
      return athleteId ? [{...entry, athleteId}] : [];
    });

  return {
    workout: {
      ...workout,
      id: newId(),
      exerciseId: null,
      teamId: null,
      exercise: withHeartRate
        ? workout.exercise
        : withoutHeartRateColumn(workout.exercise),
      roster: withNewIds(workout.roster).map(entry => ({
        ...entry,
        chipId: chips.get(entry.chipId ?? '') ?? null,
        maxHr: null,
      })),
      corrections: workout.corrections.flatMap(
        correction => renameCorrection(correction, chips, athletes) ?? [],
      ),
      detectionCount: passes.length,
      summary: withNewIds(workout.summary),
    },
    detections: passes.map(({epoch, chipId, seq, transmitterId, tMs, hr}) => {
      const pass = {
        epoch,
        chipId: chips.get(chipId) ?? '',
        seq,
        transmitterId,
        tMs,
      };
      return withHeartRate && hr !== undefined ? {...pass, hr} : pass;
    }),
  };
}
