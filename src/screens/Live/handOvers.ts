import type {RosterEntry} from '../../../domain/model';
import type {Standing} from '../../../domain/timing';

export interface HandOver {
  label: string;
  chipId: string;
  taker: RosterEntry;
}

export interface HandOverGroup {
  title: string;
  handOvers: HandOver[];
}

/** Where an athlete's chips can go, to those without one first. Or, if they have none, whose they can take. */
export function handOversOf(
  {athlete, chipIds}: Standing,
  standings: readonly Standing[],
): HandOverGroup[] {
  // Not by rank: the buttons must not move under a finger when a time comes in.
  const others = standings
    .filter(other => other.athlete.athleteId !== athlete.athleteId)
    .sort(
      (a, b) =>
        a.chipIds.length - b.chipIds.length ||
        a.athlete.name.localeCompare(b.athlete.name),
    );

  const taking: HandOverGroup = {
    title: 'Take a chip from',
    handOvers: others.flatMap(other =>
      other.chipIds.map(chipId => ({
        label: `${other.athlete.name} · ${chipId}`,
        chipId,
        taker: athlete,
      })),
    ),
  };
  const giving = chipIds.map(chipId => ({
    title: `Hand chip ${chipId} to`,
    handOvers: others.map(({athlete: taker}) => ({
      label: taker.name,
      chipId,
      taker,
    })),
  }));
  return (chipIds.length > 0 ? giving : [taking]).filter(
    ({handOvers}) => handOvers.length > 0,
  );
}
