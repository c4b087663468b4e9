import type {
  AthleteSummary,
  Detection,
  PassRef,
  TimingRules,
  Workout,
} from '../model';
import {passKey} from '../model';
import {AthleteBook} from './AthleteBook';
import type {Attribution} from './attribution';
import {attribute, byReceiverOrder, UNKNOWN} from './attribution';
import {lapDistanceM} from './course';
import type {
  AthleteFigures,
  Lap,
  PassOutcome,
  Standing,
  UnknownChip,
} from './results';
import {counts} from './results';
import {shownGapMs} from './rounding';
import {countLeading} from './sorted';
import {rankAthletes} from './standings';
import type {Logged} from './StintLog';
import {byTime, StintLog} from './StintLog';

export type TimingSetup = Pick<
  Workout,
  'roster' | 'corrections' | 'resolutionMs'
> & {exercise: TimingRules};

interface Chip {
  /** In the receiver's order, the first from the start of the workout. */
  stints: StintLog[];
  /** Of every athlete who may have one of its runs. */
  books: AthleteBook[];
  lastHeard: PassRef | null;
  /** Identifies duplicate detections. */
  seqsByEpoch: Map<number, Set<number>>;
}

/**
 * A workout's results, as a pure function of its set of detections: their order and repeats
 * change nothing. After a change of roster or corrections, make a new one.
 */
export class Timing {
  private readonly attribution: Attribution;
  private readonly books = new Map<string | null, AthleteBook>();
  private readonly chips = new Map<string, Chip>();
  private readonly fastestByLapNumber = new Map<number, number>();

  constructor(
    private readonly setup: TimingSetup,
    detections: readonly Detection[] = [],
  ) {
    const distanceM = lapDistanceM(setup.exercise.segments);
    for (const athlete of setup.roster) {
      this.books.set(athlete.athleteId, new AthleteBook(athlete, distanceM));
    }
    this.attribution = attribute(setup.roster, setup.corrections);
    for (const chipId of this.attribution.stints.keys()) {
      this.addChip(chipId);
    }
    const passes = detections.filter(detection => this.isNew(detection));
    inTimeOrder(passes).forEach(pass => this.record(pass));
  }

  /** One cheap step. A pass that comes late recomputes only its athlete. */
  add(detection: Detection): PassOutcome {
    if (!this.isNew(detection)) {
      return {kind: 'ignored', athleteId: null, reason: 'repeat'};
    }
    this.fastestByLapNumber.clear();
    const {step, athleteId} = this.record(detection);
    if (athleteId === null) {
      return {kind: 'ignored', athleteId, reason: 'unknownChip'};
    }
    if (step.kind === 'ignored') {
      return {...step, athleteId};
    }
    if (step.kind === 'start') {
      return {kind: 'start', athleteId};
    }
    return {
      kind: step.kind,
      athleteId,
      lap: this.lapEndingWith(step.trip.lastPass, athleteId),
    };
  }

  /** Every row of an athlete's table. The next `add` may change the list in place. */
  lapsOf(athleteId: string): readonly Lap[] {
    return this.books.get(athleteId)?.laps ?? [];
  }

  /** In the roster's order. */
  athletes(): AthleteFigures[] {
    return Array.from(this.books.values(), ({figures}) => figures);
  }

  standings(): Standing[] {
    return rankAthletes(
      this.athletes(),
      this.setup.exercise.rankBy,
      this.setup.resolutionMs,
    );
  }

  /** To the fastest lap of the same number, or for a lone athlete to their own best. */
  lapGapMs(lap: Lap): number | null {
    return counts(lap)
      ? shownGapMs(
          lap.lapMs,
          this.timeToBeatMs(lap.number),
          this.setup.resolutionMs,
        )
      : null;
  }

  /** The chips with passes that belong to nobody. */
  unknownChips(): UnknownChip[] {
    return [...this.chips]
      .flatMap(
        ([
          chipId,
          {
            stints: [first],
          },
        ]) =>
          first?.stint.athleteId === null && first.passes.length > 0
            ? {
                chipId,
                passCount: first.passes.length,
                hidden: this.isChipHidden(chipId),
              }
            : [],
      )
      .sort((a, b) => (a.chipId < b.chipId ? -1 : 1));
  }

  isChipHidden(chipId: string): boolean {
    return this.attribution.hiddenChips.has(chipId);
  }

  /** The pass that a hand-over of this chip names. Null if the chip has not been heard. */
  lastPassOf(chipId: string): PassRef | null {
    const pass = this.chips.get(chipId)?.lastHeard;
    return pass ? {epoch: pass.epoch, chipId, seq: pass.seq} : null;
  }

  /** What a workout caches, so that lists and progress need no detections. */
  summary(): AthleteSummary[] {
    return this.athletes()
      .flatMap(
        ({athlete: {athleteId}, lapCount, bestLap, slowestMs, averageMs}) =>
          bestLap && slowestMs !== null && averageMs !== null
            ? {athleteId, lapCount, bestMs: bestLap.lapMs, slowestMs, averageMs}
            : [],
      )
      .sort((a, b) => a.bestMs - b.bestMs);
  }

  private isNew({chipId, epoch, seq}: Detection): boolean {
    const {seqsByEpoch} = this.getChip(chipId);
    const seqs = seqsByEpoch.get(epoch) ?? new Set();
    if (seqs.has(seq)) {
      return false;
    }
    seqsByEpoch.set(epoch, seqs.add(seq));
    return true;
  }

  private getChip(chipId: string): Chip {
    return this.chips.get(chipId) ?? this.addChip(chipId);
  }

  private record(
    pass: Detection,
  ): Pick<Logged, 'step'> & {athleteId: string | null} {
    const chip = this.getChip(pass.chipId);
    if (byReceiverOrder(chip.lastHeard, pass) < 0) {
      chip.lastHeard = pass;
    }
    const begun = countLeading(
      chip.stints,
      ({stint}) => byReceiverOrder(stint.after, pass) < 0,
    );
    const log = chip.stints[begun - 1] as StintLog;
    const {step, run, rewritten} = log.add(pass);
    const athleteId = (run ?? log.stint).athleteId;
    if (rewritten) {
      chip.books.forEach(book => book.forgetLaps());
    } else if (run && 'trip' in step) {
      this.books.get(athleteId)?.enter(run, step.trip);
    }
    this.books.get(log.stint.athleteId)?.forgetFigures();
    return {step, athleteId};
  }

  private addChip(chipId: string): Chip {
    const {stints, marks, recipients} = this.attribution;
    const logs = (stints.get(chipId) ?? [UNKNOWN]).map(
      stint => new StintLog(stint, this.setup.exercise, marks),
    );
    const athleteIds = new Set([
      ...logs.map(({stint}) => stint.athleteId),
      ...(recipients.get(chipId) ?? []),
    ]);
    const books = [...athleteIds].flatMap(id => this.books.get(id) ?? []);
    books.forEach(book => book.follow(chipId, logs));
    const chip = {stints: logs, books, lastHeard: null, seqsByEpoch: new Map()};
    this.chips.set(chipId, chip);
    return chip;
  }

  private lapEndingWith(pass: PassRef, athleteId: string): Lap {
    const key = passKey(pass);
    const lap = this.lapsOf(athleteId).findLast(
      each => passKey(each.pass) === key,
    );
    if (!lap) {
      throw new Error(`The pass ${key} was counted, but is in no lap`);
    }
    return lap;
  }

  private timeToBeatMs(lapNumber: number): number {
    let fastestMs = this.fastestByLapNumber.get(lapNumber);
    if (fastestMs === undefined) {
      fastestMs = Infinity;
      for (const book of this.books.values()) {
        const rival =
          this.books.size === 1
            ? book.figures.bestLap
            : book.laps[lapNumber - 1];
        if (rival && counts(rival)) {
          fastestMs = Math.min(fastestMs, rival.lapMs);
        }
      }
      this.fastestByLapNumber.set(lapNumber, fastestMs);
    }
    return fastestMs;
  }
}

/** A receiver's detections are nearly always in order, and sorting is slow without a JIT. */
function inTimeOrder(passes: Detection[]): Detection[] {
  const ordered = passes.every(
    (pass, index) => byTime(passes[index - 1] ?? pass, pass) <= 0,
  );
  return ordered ? passes : passes.sort(byTime);
}
