import type {Correction, PassRef, RosterEntry} from '../model';
import {passKey} from '../model';
import type {LapCorrection} from './results';

/** A correction of the lap or run that a pass is in. */
export interface Mark {
  correction: LapCorrection;
  /** Its place among the workout's corrections. */
  order: number;
}

/** A stretch of a workout in which one athlete wears a chip. */
export interface Stint {
  /** The last pass before it; null for the stint that the workout begins with. */
  after: PassRef | null;
  /** Null while the chip is unknown. */
  athleteId: string | null;
}

export const UNKNOWN: Stint = {after: null, athleteId: null};

/** The roster and the corrections, indexed for the questions that each pass raises. */
export interface Attribution {
  /** Each chip's stints in order, the first from the start of the workout. */
  stints: Map<string, Stint[]>;
  /** By `passKey`. */
  marks: Map<string, Mark[]>;
  /** For each chip, the athletes who were given one of its runs. */
  recipients: Map<string, string[]>;
  hiddenChips: Set<string>;
}

/** Orders passes as the receiver numbered them, with "from the start" before all. */
export function byReceiverOrder(a: PassRef | null, b: PassRef | null): number {
  return a && b
    ? a.epoch - b.epoch || a.seq - b.seq
    : Number(!!a) - Number(!!b);
}

/** Where two corrections disagree, the later one holds. */
export function attribute(
  roster: readonly RosterEntry[],
  corrections: readonly Correction[],
): Attribution {
  const stints = new Map<string, Stint[]>();
  const marks = new Map<string, Mark[]>();
  const recipients = new Map<string, string[]>();
  const hiddenChips = new Set<string>();
  const athleteIds = new Set(roster.map(({athleteId}) => athleteId));

  const addStint = (chipId: string, stint: Stint): void => {
    const others = (stints.get(chipId) ?? [UNKNOWN]).filter(
      ({after}) => byReceiverOrder(after, stint.after) !== 0,
    );
    stints.set(
      chipId,
      [...others, stint].sort((a, b) => byReceiverOrder(a.after, b.after)),
    );
  };

  for (const {athleteId, chipId} of roster) {
    if (chipId !== null) {
      addStint(chipId, {after: null, athleteId});
    }
  }
  for (const [order, correction] of corrections.entries()) {
    if ('athleteId' in correction && !athleteIds.has(correction.athleteId)) {
      continue;
    }
    switch (correction.kind) {
      case 'assignChip':
        addStint(correction.chipId, {
          after: null,
          athleteId: correction.athleteId,
        });
        break;
      case 'handOver':
        addStint(correction.pass.chipId, {
          after: correction.pass,
          athleteId: correction.athleteId,
        });
        break;
      case 'hideChip':
        hiddenChips.add(correction.chipId);
        break;
      case 'giveRun':
        append(recipients, correction.pass.chipId, correction.athleteId);
        append(marks, passKey(correction.pass), {correction, order});
        break;
      default:
        append(marks, passKey(correction.pass), {correction, order});
    }
  }
  return {stints, marks, recipients, hiddenChips};
}

export function append<Key, T>(lists: Map<Key, T[]>, key: Key, item: T): void {
  lists.set(key, [...(lists.get(key) ?? []), item]);
}
