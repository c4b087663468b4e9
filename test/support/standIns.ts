import {createEmitter, createObservable} from '../../src/services/observable';
import type {
  Network,
  NotifierMessage,
  PickedFile,
  TextFile,
} from '../../src/services/ports';

/** Stands still until a test moves it. */
export function createTestClock(nowMs = Date.UTC(2026, 4, 12, 16, 30)) {
  const clock = {
    nowMs,
    now: () => clock.nowMs,
    advance(byMs: number) {
      clock.nowMs += byMs;
    },
  };
  return clock;
}

export function createTestFiles() {
  const files = {
    sentTexts: [] as TextFile[],
    sentPdfs: [] as {baseName: string; html: string}[],
    /** What the user picks next; null cancels. */
    toPick: null as PickedFile | null,
    offer(name: string, content: string | Uint8Array) {
      const bytes = new Uint8Array(Buffer.from(content));
      files.toPick = {name, sizeBytes: bytes.length, read: async () => bytes};
    },
    async sendText(file: TextFile) {
      files.sentTexts.push(file);
    },
    async sendPdf(report: {baseName: string; html: string}) {
      files.sentPdfs.push(report);
    },
    pickCsv: async () => files.toPick,
  };
  return files;
}

export function createTestKeepAwake() {
  const holds = new Set<object>();
  return {
    isHeld: () => holds.size > 0,
    hold() {
      const hold = {};
      holds.add(hold);
      return () => {
        holds.delete(hold);
      };
    },
  };
}

export function createTestKeystore() {
  const keystore = {
    secret: null as string | null,
    read: async () => keystore.secret,
    async write(secret: string) {
      keystore.secret = secret;
    },
    async clear() {
      keystore.secret = null;
    },
  };
  return keystore;
}

const unreachable = () =>
  Promise.reject(new TypeError('Network request failed'));

/** Without `serve`, or while `online` is false, no request gets through. */
export function createTestNetwork(serve: Network['request'] = unreachable) {
  const network = {
    online: createObservable(true),
    serve,
    request: (path: string, init: RequestInit): Promise<Response> =>
      network.online.get() ? network.serve(path, init) : unreachable(),
  };
  return network;
}

export function createTestNotifier() {
  const {subscribe, emit} = createEmitter<NotifierMessage>();
  const notifier = {
    registered: false,
    shown: [] as NotifierMessage[],
    async register() {
      notifier.registered = true;
    },
    async notify(message: NotifierMessage) {
      notifier.shown.push(message);
    },
    onMessage: subscribe,
    /** As when the user opens a notification. */
    emit,
  };
  return notifier;
}

export function createTestPermissions() {
  const permissions = {
    /** `undecided` becomes `granted` at the prompt. */
    bluetooth: 'granted' as 'granted' | 'denied' | 'undecided',
    settingsOpened: 0,
    hasBluetooth: async () => permissions.bluetooth === 'granted',
    async requestBluetooth() {
      if (permissions.bluetooth === 'undecided') {
        permissions.bluetooth = 'granted';
      }
      return permissions.hasBluetooth();
    },
    async openSettings() {
      permissions.settingsOpened += 1;
    },
  };
  return permissions;
}

export function createTestSpeech() {
  const speech = {
    said: [] as string[],
    stops: 0,
    async say(words: string) {
      speech.said.push(words);
    },
    stop() {
      speech.stops += 1;
    },
  };
  return speech;
}
