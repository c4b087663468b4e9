import type {Detection} from '../model';
import {inOneStretch} from '../model';
import type {Activity} from './results';
import type {Position} from './RunTracker';

/** `positions` are those of the chips that the athlete holds; `lastPass` ends their latest lap. */
export function activityOf(
  positions: readonly Position[],
  lastPass: Detection | undefined,
): Activity | null {
  const latest = [...positions]
    .sort(
      (a, b) => a.run.start.epoch - b.run.start.epoch || a.lastMs - b.lastMs,
    )
    .at(-1);
  const overtaken =
    latest &&
    lastPass &&
    (lastPass.epoch - latest.run.start.epoch || lastPass.tMs - latest.lastMs) >
      0;
  if (!latest || overtaken) {
    return lastPass
      ? {epoch: lastPass.epoch, underWay: null, restingSinceMs: lastPass.tMs}
      : null;
  }
  const {run, lapStartMs, expiresMs} = latest;
  return {
    epoch: run.start.epoch,
    underWay: {runStartMs: run.start.tMs, lapStartMs, expiresMs},
    restingSinceMs:
      lastPass && inOneStretch(lastPass, run.start) ? lastPass.tMs : null,
  };
}
