import {
  isDoubtful,
  type Lap,
  type Reading,
  readingOf,
  type Standing,
} from '../../../domain/timing';
import {useAppSelector, useServices} from '../../core';
import {selectStanding} from './live.slice';
import type {Scene} from './useScene';

/** An athlete at this moment of the session. */
export interface AthleteNow {
  standing: Standing;
  reading: Reading | null;
  /** Of the reading's lap, or in a race to the leader. */
  gapMs: number | null;
  /** The reading's lap or else the best one, if it deserves a look. */
  doubtfulLap: Lap | undefined;
  /** The reading is of their best lap of this session. */
  isAtBest: boolean;
  hasPersonalBest: boolean;
}

/** Subscribes to one athlete, so that the others' passes draw nothing here. */
export function useAthleteNow(
  {workout, beatsBest}: Scene,
  athleteId: string,
): AthleteNow | null {
  const {recorder} = useServices();
  const standing = useAppSelector(state => selectStanding(state, athleteId));
  // Another athlete's lap can change this gap, and leave the standing as it is.
  const lapGapMs = useAppSelector(state => {
    const lap = selectStanding(state, athleteId)?.latestCountedLap;
    return lap ? recorder.lapGapMs(lap) : null;
  });
  if (!standing) {
    return null;
  }
  const {bestLap, medianMs} = standing;
  const reading = readingOf(workout.exercise, standing);
  const isRace =
    workout.exercise.rankBy === 'total' && workout.roster.length > 1;
  // Beside a time from the middle of a lap, the gap of the lap before would mislead.
  const readGapMs =
    reading?.lap === standing.latestCountedLap ? lapGapMs : null;
  return {
    standing,
    reading,
    gapMs: isRace ? standing.gapMs : readGapMs,
    doubtfulLap: [reading?.lap, bestLap]
      .flatMap(lap => lap ?? [])
      .find(lap => isDoubtful(lap, medianMs)),
    isAtBest: reading !== null && reading.lap.number === bestLap?.number,
    hasPersonalBest: beatsBest(athleteId, bestLap && bestLap.lapMs),
  };
}
