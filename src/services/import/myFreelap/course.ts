import {ImportRefusal} from '../problems';
import type {Columns} from './columns';
import type {Run} from './runs';

/** The distance column is in whole units, and the legs' headings are not. */
const DISTANCE_TOLERANCE_M = 1;

export interface Course {
  legDistancesM: (number | null)[];
  /** Whether a run went over this course, so that its time compares with the others'. */
  fits(run: Run): boolean;
}

/** A run of the commonest kind; of two kinds as common, the one with more legs. */
function usualRun(first: Run, runs: readonly Run[]): Run {
  const counts = new Map<string, number>();
  const kindOf = ({splitsMs, distanceM}: Run): string =>
    `${splitsMs.length} ${distanceM}`;
  const countOf = (run: Run): number => counts.get(kindOf(run)) ?? 0;
  runs.forEach(run => counts.set(kindOf(run), countOf(run) + 1));
  return runs.reduce(
    (usual, run) =>
      (countOf(run) - countOf(usual) ||
        run.splitsMs.length - usual.splitsMs.length) > 0
        ? run
        : usual,
    first,
  );
}

/** The file names no transmitters, so the course is the one that most runs took. */
export function findCourse(runs: readonly Run[], {legs}: Columns): Course {
  if (!runs[0]) {
    return {legDistancesM: [null], fits: () => false};
  }
  const {splitsMs, distanceM, line} = usualRun(runs[0], runs);
  const legCount = splitsMs.length;
  const headedM = legs.slice(0, legCount).map(leg => leg.distanceM);
  const sumM = headedM.reduce<number>((sum, legM) => sum + (legM ?? NaN), 0);
  if (
    legCount > 0 &&
    distanceM !== null &&
    Math.abs(sumM - distanceM) >= DISTANCE_TOLERANCE_M
  ) {
    throw new ImportRefusal(
      `The distance on line ${line} is not the sum of the legs’ distances in the headings. Mend whichever is wrong.`,
    );
  }
  return {
    legDistancesM: legCount > 1 ? headedM : [headedM[0] ?? distanceM],
    fits: run =>
      (run.distanceM ?? distanceM) === distanceM &&
      (run.splitsMs.length === legCount ||
        // Where one side gives no legs, the distance alone shows that the course is the same.
        (run.distanceM !== null &&
          Math.min(run.splitsMs.length, legCount) === 0)),
  };
}
