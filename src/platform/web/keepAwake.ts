import type {KeepAwake} from '../../services/ports';

export const keepAwake: KeepAwake = {
  hold() {
    let lock: Promise<WakeLockSentinel | null> | undefined;

    // A browser takes the lock back whenever the page is hidden. It refuses one on a low
    // battery, and timing goes on without it.
    const request = () => {
      if (document.visibilityState === 'visible') {
        lock = navigator.wakeLock?.request('screen').catch(() => null);
      }
    };
    request();
    document.addEventListener('visibilitychange', request);

    return () => {
      document.removeEventListener('visibilitychange', request);
      void lock?.then(sentinel => sentinel?.release());
    };
  },
};
