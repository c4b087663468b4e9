import type {Detection, Workout} from '../model';
import type {Attribution} from '../timing/attribution';
import {byReceiverOrder, UNKNOWN} from '../timing/attribution';
import {byTime, StintLog} from '../timing/StintLog';

/** Of a chip that nobody wore, the passes of the runs that were given to an athlete. */
function givenPasses({passes, runs}: StintLog): Detection[] {
  const runFrom = new Map(runs.map(run => [run.start, run]));
  let given = false;
  return passes.filter(pass => {
    const run = runFrom.get(pass);
    given = run ? run.athleteId !== null : given;
    return given;
  });
}

/** A workout's detections without those of unknown chips, which may be another club's. */
export function athletesPasses(
  {exercise}: Workout,
  {stints, marks, recipients}: Attribution,
  detections: readonly Detection[],
): Detection[] {
  const worn: Detection[] = [];
  const perhapsGiven: Detection[] = [];
  for (const pass of detections) {
    const firstWorn = stints
      .get(pass.chipId)
      ?.find(({athleteId}) => athleteId !== null);
    if (firstWorn && byReceiverOrder(firstWorn.after, pass) < 0) {
      worn.push(pass);
    } else if (recipients.has(pass.chipId)) {
      perhapsGiven.push(pass);
    }
  }

  const logs = new Map(
    [...recipients.keys()].map(chipId => [
      chipId,
      new StintLog(UNKNOWN, exercise, marks),
    ]),
  );
  perhapsGiven.sort(byTime).forEach(pass => logs.get(pass.chipId)?.add(pass));
  return worn.concat([...logs.values()].flatMap(givenPasses));
}
