import {formatTime} from '../../../domain/format';
import type {TimeFormat} from '../../../domain/model';
import {byReceiverOrder} from '../../../domain/timing';
import type {WatchSession} from '../../../domain/watch';
import type {Observable} from '../observable';
import type {Receiver} from '../ports';
import type {LiveSession, Recorder} from '../recorder';

export interface GlanceSources {
  recorder: Recorder;
  receiver: Receiver;
  timeFormat: Observable<TimeFormat>;
}

/** What someone who is not looking at the app is told of a session. */
export type Glance = Omit<WatchSession, 'lapSerial'>;

export function glanceAt(
  {workout, standings}: LiveSession,
  {receiver, timeFormat}: GlanceSources,
): Glance {
  const {athlete, latestCountedLap, bestLap} = standings.reduce((a, b) =>
    byReceiverOrder(
      a.latestCountedLap?.pass ?? null,
      b.latestCountedLap?.pass ?? null,
    ) < 0
      ? b
      : a,
  );
  const written = (lap: typeof bestLap): string =>
    formatTime(lap && lap.lapMs, timeFormat.get(), workout.resolutionMs);

  return {
    latest: written(latestCountedLap),
    best: written(bestLap),
    athlete: latestCountedLap && standings.length > 1 ? athlete.name : '',
    receiverLost: receiver.getState().link !== 'connected',
  };
}

export function onGlanceChange(
  {recorder, receiver, timeFormat}: GlanceSources,
  listener: () => void,
): void {
  const whileLive = () => recorder.live.get() && listener();
  recorder.live.subscribe(listener);
  receiver.onState(whileLive);
  timeFormat.subscribe(whileLive);
}
