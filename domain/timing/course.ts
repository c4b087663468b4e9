import type {Segment, TimingRules} from '../model';

/** The transmitters in the order they are passed. A closed course names its first one twice. */
export const stopsOf = (segments: readonly Segment[]): number[] =>
  segments[0] ? [segments[0].fromTx, ...segments.map(({toTx}) => toTx)] : [];

/** A course without segments is closed: it is laps on whichever transmitter is passed first. */
export const isClosed = (segments: readonly Segment[]): boolean =>
  segments[0]?.fromTx === segments.at(-1)?.toTx;

export const isEachLapARun = ({segments, lapsPerRun}: TimingRules): boolean =>
  !isClosed(segments) || lapsPerRun === 1;

export const transmitterCount = (segments: readonly Segment[]): number =>
  Math.max(1, new Set(stopsOf(segments)).size);

/** The length of a lap, known only when every segment has a distance. */
export function lapDistanceM(segments: readonly Segment[]): number | null {
  let totalM = 0;
  for (const {distanceM} of segments) {
    if (distanceM === null) {
      return null;
    }
    totalM += distanceM;
  }
  return totalM || null;
}

export const speedMps = (
  distanceM: number | null,
  timeMs: number | null,
): number | null => (distanceM && timeMs ? (distanceM * 1000) / timeMs : null);
