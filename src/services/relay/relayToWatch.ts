import {counts} from '../../../domain/timing';
import {WATCH_HEARTBEAT_MS, watchMessage} from '../../../domain/watch';
import type {WatchLink} from '../ports';
import type {GlanceSources} from './glance';
import {glanceAt, onGlanceChange} from './glance';
import {paced} from './paced';

export function relayToWatch(link: WatchLink, sources: GlanceSources): void {
  let lapSerial = 0;
  let heartbeat: ReturnType<typeof setTimeout> | undefined;

  const send = paced(() => {
    const session = sources.recorder.live.get();
    clearTimeout(heartbeat);
    if (session) {
      heartbeat = setTimeout(send, WATCH_HEARTBEAT_MS);
    }
    link.send(
      watchMessage(session && {...glanceAt(session, sources), lapSerial}),
    );
  });

  onGlanceChange(sources, send);
  sources.recorder.onFinish(({lap}) => {
    if (counts(lap)) {
      lapSerial++;
    }
  });
}
