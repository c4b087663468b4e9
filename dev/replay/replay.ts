import type {Lap, Standing} from '../../domain/timing';
import {Timing} from '../../domain/timing';
import type {RecordedSession} from './session';

type ReplayedLap = Pick<
  Lap,
  'lapMs' | 'splitMs' | 'restMs' | 'speedMps' | 'segmentsMs' | 'segmentSplitsMs'
> & {
  gapMs: number | null;
  excluded?: true;
};

export interface ReplayedAthlete extends Pick<
  Standing,
  'rank' | 'gapMs' | 'slowestMs' | 'averageMs'
> {
  name: string;
  chipId: string | null;
  bestMs: number | null;
  laps: ReplayedLap[];
}

/** Every athlete's results, in the file's order. */
export function replay(session: RecordedSession): ReplayedAthlete[] {
  const timing = new Timing(session, session.detections);
  const places = new Map(
    session.roster.map((athlete, index) => [athlete, index]),
  );
  const placeOf = ({athlete}: Standing): number => places.get(athlete) ?? 0;
  return timing
    .standings()
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map(({athlete, rank, gapMs, bestLap, slowestMs, averageMs}) => ({
      name: athlete.name,
      chipId: session.chipIds?.get(athlete.athleteId) ?? athlete.chipId,
      rank,
      gapMs,
      bestMs: bestLap?.lapMs ?? null,
      slowestMs,
      averageMs,
      laps: timing.lapsOf(athlete.athleteId).map(lap => ({
        lapMs: lap.lapMs,
        splitMs: lap.splitMs,
        restMs: lap.restMs,
        gapMs: timing.lapGapMs(lap),
        speedMps: lap.speedMps,
        segmentsMs: lap.segmentsMs,
        segmentSplitsMs: lap.segmentSplitsMs,
        ...(lap.excluded && {excluded: true}),
      })),
    }));
}
