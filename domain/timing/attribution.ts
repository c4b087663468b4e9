import type {Correction, PassRef, RosterEntry} from '../model';
import {passKey} from '../model';

export interface PassMarks {
  lapExcluded?: boolean;
  runExcluded?: boolean;
  runGivenTo?: string;
}

/** A stretch of a workout in which one athlete wears a chip. */
export interface Stint {
  /** The last pass before it; null for the stint that the workout begins with. */
  after: PassRef | null;
  /** Null while the chip is unknown. */
  athleteId: string | null;
}

/** The roster and the corrections, indexed for the questions that each pass raises. */
export interface Attribution {
  /** Each chip's stints in order, the first from the start of the workout. */
  stints: Map<string, Stint[]>;
  marks: Map<string, PassMarks>;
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
  const marks = new Map<string, PassMarks>();
  const hiddenChips = new Set<string>();
  const athleteIds = new Set(roster.map(({athleteId}) => athleteId));

  const addStint = (chipId: string, stint: Stint): void => {
    const others = (
      stints.get(chipId) ?? [{after: null, athleteId: null}]
    ).filter(({after}) => byReceiverOrder(after, stint.after) !== 0);
    stints.set(
      chipId,
      [...others, stint].sort((a, b) => byReceiverOrder(a.after, b.after)),
    );
  };
  const mark = (pass: PassRef, added: PassMarks): void => {
    marks.set(passKey(pass), {...marks.get(passKey(pass)), ...added});
  };

  for (const {athleteId, chipId} of roster) {
    if (chipId !== null) {
      addStint(chipId, {after: null, athleteId});
    }
  }
  for (const correction of corrections) {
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
      case 'excludeLap':
        mark(correction.pass, {lapExcluded: true});
        break;
      case 'excludeRun':
        mark(correction.pass, {runExcluded: true});
        break;
      case 'giveRun':
        mark(correction.pass, {runGivenTo: correction.athleteId});
        break;
    }
  }
  return {stints, marks, hiddenChips};
}
