import type {Detection} from '../model';
import {inOneStretch} from '../model';
import {speedMps} from './course';
import type {AthleteFigures, CountedLap, Lap} from './results';
import {counts} from './results';
import type {Trip} from './RunTracker';
import {insertSorted} from './sorted';
import type {OwnedRun} from './StintLog';

const LAPS_FOR_MEDIAN = 3;
const ascending = (a: number, b: number): number => a - b;
const between = (
  fromMs?: number | null,
  toMs?: number | null,
): number | null =>
  typeof fromMs === 'number' && typeof toMs === 'number' ? toMs - fromMs : null;

type Place = Pick<Lap, 'number' | 'run' | 'numberInRun' | 'restMs'>;
export type Totals = Omit<AthleteFigures, 'athlete' | 'chipIds' | 'activity'>;

/** One athlete's numbered laps and running totals. It only ever grows at its end. */
export class AthleteLedger {
  readonly laps: Lap[] = [];
  private last: {run: OwnedRun; trip: Trip; lap: Lap} | null = null;
  /** The laps of the last run that came before its last one and are not excluded. */
  private lapsBehind = 0;
  private latestCountedLap: CountedLap | null = null;
  private bestLap: CountedLap | null = null;
  private furthest: Totals['furthest'] = null;
  private sumMs = 0;
  private sortedMs: number[] = [];
  private unsortedMs: number[] = [];

  constructor(private readonly lapDistanceM: number | null) {}

  get lastRun(): OwnedRun | undefined {
    return this.last?.run;
  }

  /** Enters a new trip, or the last one again after it has gained a pass. */
  enter(run: OwnedRun, trip: Trip): Lap {
    const lap = this.toLap(run, trip, this.placeOf(run, trip));
    this.laps[lap.number - 1] = lap;
    if (this.last?.run !== run) {
      this.lapsBehind = 0;
    } else if (this.last.trip !== trip && !this.last.lap.excluded) {
      this.lapsBehind += 1;
    }
    this.last = {run, trip, lap};
    if (!lap.excluded) {
      this.advance(lap, trip.lastPass.tMs - run.start.tMs);
    }
    if (counts(lap)) {
      this.count(lap);
    }
    return lap;
  }

  totals(): Totals {
    const sortedMs = this.sortTimes();
    const lapCount = sortedMs.length;
    const middle = (lapCount - 1) / 2;
    const middleSumMs =
      (sortedMs[Math.floor(middle)] ?? 0) + (sortedMs[Math.ceil(middle)] ?? 0);
    return {
      latestLap: this.last?.lap ?? null,
      latestCountedLap: this.latestCountedLap,
      bestLap: this.bestLap,
      slowestMs: sortedMs.at(-1) ?? null,
      averageMs: lapCount > 0 ? this.sumMs / lapCount : null,
      medianMs: lapCount >= LAPS_FOR_MEDIAN ? middleSumMs / 2 : null,
      lapCount,
      distanceM: lapCount * (this.lapDistanceM ?? 0) || null,
      furthest: this.furthest,
    };
  }

  /** The pass from which the athlete's rest counts. */
  get lastPass(): Detection | undefined {
    return this.last?.trip.lastPass;
  }

  private placeOf(run: OwnedRun, trip: Trip): Place {
    if (!this.last) {
      return {number: 1, run: 1, numberInRun: 1, restMs: null};
    }
    const {lap, trip: lastTrip} = this.last;
    if (lastTrip === trip) {
      return lap;
    }
    const number = lap.number + 1;
    if (this.last.run === run) {
      return {
        number,
        run: lap.run,
        numberInRun: lap.numberInRun + 1,
        restMs: null,
      };
    }
    // Runs overlap only where one was given to an athlete who was running at the time.
    const restMs = run.start.tMs - lastTrip.lastPass.tMs;
    const rested = inOneStretch(lastTrip.lastPass, run.start) && restMs > 0;
    return {
      number,
      run: lap.run + 1,
      numberInRun: 1,
      restMs: rested ? restMs : null,
    };
  }

  private toLap(run: OwnedRun, trip: Trip, place: Place): Lap {
    const {stampsMs, lastPass} = trip;
    const endsMs = stampsMs.slice(1);
    const splitMs = between(run.start.tMs, endsMs.at(-1));
    const lapMs = between(stampsMs[0], endsMs.at(-1));
    const exclusions = run.exclusions?.get(trip);
    const lapExcluded = exclusions ? 'lap' : null;
    return {
      number: place.number,
      run: place.run,
      numberInRun: place.numberInRun,
      pass: {epoch: lastPass.epoch, chipId: lastPass.chipId, seq: lastPass.seq},
      lapMs,
      splitMs,
      restMs: place.restMs,
      distanceM: lapMs === null ? null : this.lapDistanceM,
      speedMps: speedMps(this.lapDistanceM, lapMs),
      hr: (splitMs !== null && lastPass.hr) || null,
      segmentsMs: endsMs.map((endMs, index) => between(stampsMs[index], endMs)),
      segmentSplitsMs: endsMs.map(endMs => between(run.start.tMs, endMs)),
      excluded: run.excluded ? 'run' : lapExcluded,
      corrections: exclusions?.concat(run.corrections) ?? run.corrections,
    };
  }

  private advance({segmentSplitsMs}: Lap, splitMs: number): void {
    const segments =
      this.lapsBehind * segmentSplitsMs.length +
      segmentSplitsMs.lastIndexOf(splitMs) +
      1;
    const {furthest} = this;
    if (
      !furthest ||
      (segments - furthest.segments || furthest.splitMs - splitMs) > 0
    ) {
      this.furthest = {segments, splitMs};
    }
  }

  private count(lap: CountedLap): void {
    this.latestCountedLap = lap;
    if (!this.bestLap || lap.lapMs < this.bestLap.lapMs) {
      this.bestLap = lap;
    }
    this.sumMs += lap.lapMs;
    this.unsortedMs.push(lap.lapMs);
  }

  /** Live, one time arrives between readings; from storage, all of them do. */
  private sortTimes(): number[] {
    const [onlyMs, second] = this.unsortedMs;
    if (second !== undefined) {
      // A typed array sorts numerically without calling a comparator.
      const allMs = new Float64Array(this.sortedMs.concat(this.unsortedMs));
      this.sortedMs = Array.from(allMs.sort());
    } else if (onlyMs !== undefined) {
      insertSorted(this.sortedMs, onlyMs, ascending);
    }
    this.unsortedMs = [];
    return this.sortedMs;
  }
}
