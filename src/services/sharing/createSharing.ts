import type {ShareBody} from '../../../domain/api';
import type {ExercisePlan, Workout} from '../../../domain/model';
import {packBatches} from '../../../domain/packing';
import {takeSnapshot} from '../../../domain/sharing';
import type {Account} from '../account';
import {signedInClient} from '../account';
import {sharesApi} from '../api/shares.api';
import type {LocalStore} from '../storage';

/** Each resolves with the words to show the sender, or rejects with an error fit to show. */
export interface Sharing {
  shareExercise(email: string, exercise: ExercisePlan): Promise<string>;
  /** The workout need not have synced. */
  shareWorkout(
    email: string,
    workout: Workout,
    options: {withHeartRate: boolean},
  ): Promise<string>;
}

export function createSharing(account: Account, store: LocalStore): Sharing {
  const send = async (body: ShareBody): Promise<string> =>
    (await sharesApi(signedInClient(account)).send(body)).message;

  return {
    shareExercise: (email, payload) => send({email, kind: 'exercise', payload}),
    async shareWorkout(email, original, options) {
      const {workout, detections} = takeSnapshot(
        {
          workout: original,
          detections: await store.loadDetections(original.id, {final: true}),
        },
        options,
      );
      return send({
        email,
        kind: 'workout',
        payload: {workout, batches: packBatches(detections), ...options},
      });
    },
  };
}
