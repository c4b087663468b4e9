import {type Formatter, lapName} from '../format';
import type {Correction, Workout} from '../model';
import type {Lap, Timing} from '../timing';

export interface CorrectionInWords {
  correction: Correction;
  title: string;
  detail: string;
}

/** A workout's corrections as its coach would tell them, the latest first. */
export function describeCorrections(
  {
    corrections,
    roster,
    exercise,
  }: Pick<Workout, 'corrections' | 'roster' | 'exercise'>,
  timing: Timing,
  format: Formatter,
): CorrectionInWords[] {
  const names = new Map(roster.map(({athleteId, name}) => [athleteId, name]));
  const places = new Map<Correction, {name: string; lap: Lap}>();
  for (const [athleteId, name] of names) {
    for (const lap of timing.lapsOf(athleteId)) {
      lap.corrections.forEach(each => places.set(each, {name, lap}));
    }
  }

  function wordsFor(correction: Correction): [title: string, detail: string] {
    const {chipId} = 'pass' in correction ? correction.pass : correction;
    const taker =
      ('athleteId' in correction && names.get(correction.athleteId)) ||
      'another athlete';
    // A lap is in nobody's table once its chip is unknown again.
    const {lap, name = `Chip ${chipId}`} = places.get(correction) ?? {};
    const withTime = (timeMs: number | null = null): string =>
      timeMs === null ? name : `${name} · ${format.time(timeMs)}`;
    switch (correction.kind) {
      case 'excludeLap':
        return [
          `${lap ? lapName(lap, exercise) : 'Lap'} excluded`,
          withTime(lap?.lapMs),
        ];
      case 'excludeRun':
        return [
          lap ? `Run ${lap.run} excluded` : 'Run excluded',
          withTime(lap?.splitMs),
        ];
      case 'giveRun':
        return [`Run given to ${taker}`, `Timed with chip ${chipId}`];
      case 'assignChip':
        return [`Chip ${chipId} assigned to ${taker}`, 'With all its passes'];
      case 'handOver':
        return [
          `Chip ${chipId} handed to ${taker}`,
          'Its earlier runs stayed where they were',
        ];
      case 'hideChip':
        return [`Chip ${chipId} hidden`, 'Its passes are kept'];
    }
  }

  return corrections
    .map(correction => {
      const [title, detail] = wordsFor(correction);
      return {correction, title, detail};
    })
    .reverse();
}
