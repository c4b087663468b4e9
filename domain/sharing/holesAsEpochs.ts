import type {PassRef} from '../model';
import {byReceiverOrder} from '../timing/attribution';
import type {WorkoutSnapshot} from './snapshot';

/** Packing passes anew forgets where some were unreadable, so each hole begins an epoch instead. */
export function holesAsEpochs(original: WorkoutSnapshot): WorkoutSnapshot {
  const {workout, detections} = original;
  const afterHoles = detections.filter(
    (pass, index) => pass.unreadBefore !== detections[index - 1]?.unreadBefore,
  );
  if (afterHoles.length === 0) {
    return original;
  }
  const moved = (pass: PassRef): PassRef => {
    const hole = afterHoles.findLast(
      first => byReceiverOrder(first, pass) <= 0,
    );
    return {...pass, epoch: pass.epoch + (hole?.unreadBefore ?? 0)};
  };
  const corrections = workout.corrections.map(each =>
    'pass' in each ? {...each, pass: moved(each.pass)} : each,
  );
  return {
    workout: {...workout, corrections},
    detections: detections.map(({unreadBefore = 0, ...pass}) => ({
      ...pass,
      epoch: pass.epoch + unreadBefore,
    })),
  };
}
