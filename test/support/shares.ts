import type {Detection, Workout} from '../../domain/model';
import {packBatches} from '../../domain/packing';
import type {TestUser} from './backend';
import {aPlan, aWorkout, passes} from './builders';

export const exerciseShare = (email: string, payload: object = aPlan()) => ({
  email,
  kind: 'exercise',
  payload,
});

/** As a careless sender would post it: the workout as it is, and no snapshot. */
export const workoutShare = (
  email: string,
  detections: Detection[] = passes('1@0 1@12340 1@24900'),
  workout: Workout = aWorkout({}, detections),
) => ({
  email,
  kind: 'workout',
  payload: {workout, batches: packBatches(detections), withHeartRate: false},
});

export const inboxOf = async (user: TestUser) =>
  (await user.call('GET', '/shares?state=pending')).body.shares;

export const dataOf = async (user: TestUser) =>
  (await user.call('GET', '/me/export')).body;

export async function acceptAll(user: TestUser) {
  for (const {id} of await inboxOf(user)) {
    expect(
      (await user.call('PATCH', `/shares/${id}`, {state: 'accepted'})).status,
    ).toBe(200);
  }
}
