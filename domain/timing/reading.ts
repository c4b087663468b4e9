import type {ExercisePlan, Metric} from '../model';
import {speedMps} from './course';
import type {Activity, AthleteFigures, Lap} from './results';

/** The newest time of an athlete, of the kind that the exercise's mode puts first. */
export interface Reading {
  metric: Extract<Metric, 'lapTime' | 'split' | 'intermediate'>;
  timeMs: number;
  speedMps: number | null;
  /** It may still be under way. */
  lap: Lap;
}

type Course = Pick<ExercisePlan, 'mode' | 'segments'>;

function readLap({mode, segments}: Course, lap: Lap | null): Reading | null {
  if (!lap || lap.excluded) {
    return null;
  }
  const reached = lap.segmentSplitsMs.findLastIndex(each => each !== null);
  const splitMs = lap.segmentSplitsMs[reached] ?? null;
  const segmentMs = lap.segmentsMs[reached] ?? null;
  const segmentMps = speedMps(segments[reached]?.distanceM ?? null, segmentMs);

  if (mode === 'intermediate' && segmentMs !== null) {
    return {metric: mode, timeMs: segmentMs, speedMps: segmentMps, lap};
  }
  if (mode === 'split' && splitMs !== null) {
    return {
      metric: mode,
      timeMs: splitMs,
      speedMps: lap.speedMps ?? segmentMps,
      lap,
    };
  }
  return lap.lapMs === null
    ? null
    : {metric: 'lapTime', timeMs: lap.lapMs, speedMps: lap.speedMps, lap};
}

export const readingOf = (
  course: Course,
  {latestLap, latestCountedLap}: AthleteFigures,
): Reading | null =>
  readLap(course, latestLap) ?? readLap(course, latestCountedLap);

export interface Stopwatch {
  state: 'running' | 'resting';
  /** In whole seconds: only a pass gives a time that is exact. */
  elapsedMs: number;
}

/** How long a run or a rest has lasted at `clockMs`. In lap mode, each lap starts it again. */
export function stopwatchAt(
  {underWay, restingSinceMs}: Activity,
  clockMs: number,
  mode: Course['mode'],
): Stopwatch | null {
  const since = (fromMs: number): number =>
    Math.floor(Math.max(0, clockMs - fromMs) / 1000) * 1000;
  if (underWay && clockMs <= (underWay.expiresMs ?? Infinity)) {
    const lapStartMs = mode === 'lap' ? underWay.lapStartMs : null;
    return {
      state: 'running',
      elapsedMs: since(lapStartMs ?? underWay.runStartMs),
    };
  }
  return restingSinceMs === null
    ? null
    : {state: 'resting', elapsedMs: since(restingSinceMs)};
}
