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
