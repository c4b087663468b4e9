import {useEffect, useState} from 'react';
import type {WatchSession} from '../domain/watch';
import {isWatchMessage, WATCH_SILENCE_MS} from '../domain/watch';
import type {WatchPlatform} from '../src/services/ports';

export type IdleReason = 'noSession' | 'silent' | 'otherVersion';

/** The phone's session, or why there is none to show. */
export function usePhone(platform: WatchPlatform): WatchSession | IdleReason {
  const [heard, setHeard] = useState<WatchSession | IdleReason>('noSession');

  useEffect(() => {
    let silence: ReturnType<typeof setTimeout> | undefined;
    // A lap that was there before the watch looked is not news.
    let lapSerial = Infinity;

    const unsubscribe = platform.onMessage(message => {
      clearTimeout(silence);
      if (!isWatchMessage(message)) {
        setHeard('otherVersion');
        return;
      }
      const {session} = message;
      setHeard(session ?? 'noSession');
      if (session) {
        silence = setTimeout(() => setHeard('silent'), WATCH_SILENCE_MS);
        if (session.lapSerial > lapSerial) {
          platform.buzz();
        }
      }
      lapSerial = session?.lapSerial ?? Infinity;
    });

    return () => {
      clearTimeout(silence);
      unsubscribe();
    };
  }, [platform]);

  // Left alone, Wear OS goes back to the watch face in the middle of a run.
  const live = typeof heard === 'object';
  useEffect(
    () => (live ? platform.keepAwake.hold() : undefined),
    [live, platform],
  );

  return heard;
}
