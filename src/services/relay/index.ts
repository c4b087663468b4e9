import type {TimeFormat} from '../../../domain/model';
import type {Services} from '../createServices';
import type {Observable} from '../observable';
import {relayToWatch} from './relayToWatch';
import {runInForeground} from './runInForeground';

/** Carries each session to the watch and to the lock screen. It needs no screen to be mounted. */
export function relaySessions(
  {platform, recorder}: Pick<Services, 'platform' | 'recorder'>,
  timeFormat: Observable<TimeFormat>,
): void {
  const {foregroundService, receiver, watch} = platform;
  if (!receiver) {
    return;
  }
  const sources = {recorder, receiver, timeFormat};
  if (watch) {
    relayToWatch(watch, sources);
  }
  if (foregroundService) {
    runInForeground(foregroundService, sources);
  }
}
