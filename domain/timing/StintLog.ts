import type {Detection, TimingRules} from '../model';
import {passKey} from '../model';
import type {Mark, Stint} from './attribution';
import {append} from './attribution';
import type {LapCorrection} from './results';
import type {Position, Run, Step, Trip} from './RunTracker';
import {RunTracker} from './RunTracker';
import {insertSorted} from './sorted';

export const byTime = (a: Detection, b: Detection): number =>
  a.epoch - b.epoch || a.tMs - b.tMs || a.seq - b.seq;

/** A run with the user's corrections applied. */
export interface OwnedRun extends Run {
  athleteId: string | null;
  /** The `order` of the correction that gave it to its athlete. */
  givenAt: number;
  excluded: boolean;
  corrections: LapCorrection[];
  exclusions?: Map<Trip, LapCorrection[]>;
}

export interface Logged {
  step: Step;
  /** The run to which the pass added a time. */
  run?: OwnedRun;
  /** Whether anything but the end of the last run changed. */
  rewritten: boolean;
}

/** The passes of one stint in the order they happened, and the runs that they make. */
export class StintLog {
  readonly passes: Detection[] = [];
  /** Only runs with a trip: a start that nothing follows is no run. */
  runs: OwnedRun[] = [];
  private tracker: RunTracker;

  constructor(
    readonly stint: Stint,
    private readonly rules: TimingRules,
    private readonly marks: ReadonlyMap<string, Mark[]>,
  ) {
    this.tracker = new RunTracker(rules);
  }

  get position(): Position | null {
    return this.tracker.position;
  }

  add(pass: Detection): Logged {
    const place = insertSorted(this.passes, pass, byTime);
    if (place === this.passes.length - 1) {
      return this.step(pass);
    }
    this.tracker = new RunTracker(this.rules);
    this.runs = [];
    this.passes.slice(0, place).forEach(earlier => this.step(earlier));
    const logged = this.step(pass);
    this.passes.slice(place + 1).forEach(later => this.step(later));
    return {...logged, rewritten: true};
  }

  private step(pass: Detection): Logged {
    const step = this.tracker.step(pass);
    if (step.kind === 'ignored' || step.kind === 'start') {
      return {step, rewritten: false};
    }
    let run = this.runs.at(-1);
    if (run?.start !== step.run.start) {
      run = {
        ...step.run,
        athleteId: this.stint.athleteId,
        givenAt: -1,
        excluded: false,
        corrections: [],
      };
      this.runs.push(run);
    }
    const marks =
      this.marks.size > 0 ? this.marks.get(passKey(pass)) : undefined;
    if (!marks) {
      return {step, run, rewritten: false};
    }
    for (const mark of marks) {
      apply(mark, run, step.trip);
    }
    return {step, run, rewritten: true};
  }
}

function apply({correction, order}: Mark, run: OwnedRun, trip: Trip): void {
  if (correction.kind === 'excludeLap') {
    append((run.exclusions ??= new Map()), trip, correction);
    return;
  }
  run.corrections.push(correction);
  if (correction.kind === 'excludeRun') {
    run.excluded = true;
  } else if (order > run.givenAt) {
    run.givenAt = order;
    run.athleteId = correction.athleteId;
  }
}
