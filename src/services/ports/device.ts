export interface Clock {
  /** Unix milliseconds. */
  now(): number;
}

export interface Permissions {
  /** Whether Bluetooth may be used. Never prompts. */
  hasBluetooth(): Promise<boolean>;
  /** Prompts, where the system still allows it. */
  requestBluetooth(): Promise<boolean>;
  /** Absent in a browser, which lets no page open its settings. */
  openSettings?(): Promise<void>;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  hold(): () => void;
}

export interface Speech {
  /** Resolves when the words have been said, or cut off. */
  say(words: string): Promise<void>;
  stop(): void;
}

export interface SessionNotice {
  title: string;
  body: string;
  /** Unix milliseconds. */
  startedAt: number;
}

/** Keeps the app running with the screen off, behind a notification. Neither call rejects. */
export interface ForegroundService {
  /** Starts the service, or changes its notification. */
  show(notice: SessionNotice): Promise<void>;
  stop(): Promise<void>;
}
