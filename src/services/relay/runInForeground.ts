import type {ForegroundService} from '../ports';
import type {Glance, GlanceSources} from './glance';
import {glanceAt, onGlanceChange} from './glance';
import {paced} from './paced';

function inWords({athlete, latest, best, receiverLost}: Glance): string {
  if (receiverLost) {
    return 'Receiver lost. Move closer, and keep Bluetooth on.';
  }
  return latest
    ? `${athlete || 'Latest lap'} ${latest} · Best ${best}`
    : 'Timing. No lap yet.';
}

/** Runs the service for as long as a session does. */
export function runInForeground(
  service: ForegroundService,
  sources: GlanceSources,
): void {
  const update = paced(() => {
    const session = sources.recorder.live.get();
    if (session) {
      const {title, startedAt} = session.workout;
      void service.show({
        title,
        startedAt,
        body: inWords(glanceAt(session, sources)),
      });
    } else {
      void service.stop();
    }
  });
  onGlanceChange(sources, update);
}
