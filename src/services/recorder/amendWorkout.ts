import type {Workout} from '../../../domain/model';
import {isRunning} from '../../../domain/model';
import {Timing} from '../../../domain/timing';
import {workoutSchema} from '../../../domain/validation';
import type {LocalStore} from '../storage';
import type {Amended, Amendment} from './types';

export const timesDiffer = (a: Workout, b: Workout): boolean =>
  a.roster !== b.roster || a.corrections !== b.corrections;

/** Checks and saves a change. A finished workout has its cached summary derived again. */
export async function amendWorkout(
  store: LocalStore,
  workoutId: string,
  amendment: Amendment,
  seen: Amended = {},
): Promise<void> {
  const amendLatest = (): {before: Workout; after: Workout} => {
    const before = store.records.get().workout.find(({id}) => id === workoutId);
    if (!before) {
      throw new Error('This workout has been deleted.');
    }
    const changes = Object.entries(amendment(before)).map(([field, value]) => [
      field,
      workoutSchema.validateSyncAt(field, {[field]: value}),
    ]);
    return {before, after: {...before, ...Object.fromEntries(changes)}};
  };

  let {before, after} = amendLatest();
  if (!isRunning(after) && timesDiffer(before, after)) {
    const detections = await store.loadDetections(workoutId, {final: true});
    // Sync, or another amendment, may have changed the workout while they loaded.
    ({before, after} = amendLatest());
    after.summary = new Timing(after, detections).summary();
  }
  // No other device knows of a running workout.
  const basedOn = isRunning(after) ? [] : [{...before, ...seen}];
  const write = store.save({workout: [after], basedOn});
  // `write` stays pending while storage fails, which must not block a running session.
  if (!isRunning(after)) {
    await write;
  }
}
