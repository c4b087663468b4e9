/** The phone repeats itself this often during a session, so the watch can tell that it is there. */
export const WATCH_HEARTBEAT_MS = 3000;
/** Three heartbeats may be lost before the watch stops showing a session. */
export const WATCH_SILENCE_MS = 4 * WATCH_HEARTBEAT_MS + 1000;

// Phone and watch are updated apart. Raise this when the old watch app could misread a message.
const VERSION = 1;

/** The whole of what the watch shows, with times already written the user's way. */
export interface WatchSession {
  /** Rises with a new lap, but not with a correction. */
  lapSerial: number;
  /** Empty, like `best`, until a lap counts. */
  latest: string;
  /** Of the athlete of the latest lap. */
  best: string;
  /** Empty unless several athletes are timed. */
  athlete: string;
  receiverLost: boolean;
}

export interface WatchMessage {
  version: typeof VERSION;
  session: WatchSession | null;
}

export const watchMessage = (session: WatchSession | null): WatchMessage => ({
  version: VERSION,
  session,
});

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

const isSession = (value: unknown): value is WatchSession =>
  isObject(value) &&
  typeof value.lapSerial === 'number' &&
  typeof value.latest === 'string' &&
  typeof value.best === 'string' &&
  typeof value.athlete === 'string' &&
  typeof value.receiverLost === 'boolean';

export const isWatchMessage = (value: unknown): value is WatchMessage =>
  isObject(value) &&
  value.version === VERSION &&
  (value.session === null || isSession(value.session));
