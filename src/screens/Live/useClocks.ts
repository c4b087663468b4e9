import {formatElapsed} from '../../../domain/format';
import type {Workout} from '../../../domain/model';
import {
  type Activity,
  type Stopwatch,
  stopwatchAt,
} from '../../../domain/timing';
import {useAppSelector, useServices} from '../../core';
import {useTicking} from './useTicking';

/** How long the session has run. */
export function useElapsed({startedAt}: Workout): string {
  const {clock} = useServices().platform;
  return useTicking(() => formatElapsed(clock.now() - startedAt));
}

/** An athlete's running time or rest. */
export function useStopwatch(
  {exercise}: Workout,
  activity: Activity | null,
): Stopwatch | null {
  const {receiver} = useServices().platform;
  const epoch = useAppSelector(({live}) => live?.epoch);
  return useTicking(() => {
    const clockMs = receiver?.clockMs() ?? null;
    return activity && activity.epoch === epoch && clockMs !== null
      ? stopwatchAt(activity, clockMs, exercise.mode)
      : null;
  });
}
