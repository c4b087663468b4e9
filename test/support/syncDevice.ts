import type {RecordKind} from '../../domain/model';
import {RECORD_KINDS} from '../../domain/model';
import {createApiClient} from '../../src/services/api/client';
import {createObservable} from '../../src/services/observable';
import type {DeviceStore} from '../../src/services/storage';
import {createSync} from '../../src/services/sync';
import type {Backend, TestUser} from './backend';
import {launchStore} from './launchStore';
import {MemoryDisk} from './MemoryDisk';
import {createTestNetwork} from './standIns';

type Send = () => Promise<Response>;

/** A signed-in device with the real store and sync, on a network that a test can meddle with. */
export class SyncDevice {
  readonly disk = new MemoryDisk();
  readonly network = createTestNetwork((path, init) => this.send(path, init));
  readonly requests: {line: string; body: string}[] = [];
  clockErrorMs = 0;
  /** Stands between the device and the server. `line` is like `POST /sync/push`. */
  intercept = (send: Send, _line: string) => send();
  store!: DeviceStore;
  sync!: ReturnType<typeof createSync>;

  constructor(
    public url: string,
    readonly user: TestUser,
  ) {}

  /** Starts the app, killing it first if it runs. */
  async launch() {
    const clock = {now: () => Date.now() + this.clockErrorMs};
    const store = await launchStore(this.disk, this.user.id, clock);
    const account = {
      state: createObservable({status: 'signedIn' as const, user: this.user}),
      client: createObservable(
        createApiClient(this.network, this.user.credentials),
      ),
    };
    this.store = store;
    this.sync = createSync({account, store, clock});
    return this;
  }

  get records() {
    return this.store.records.get();
  }

  find<Kind extends RecordKind>(kind: Kind, id: string) {
    return this.records[kind].find(record => record.id === id);
  }

  all() {
    return RECORD_KINDS.flatMap(kind =>
      this.records[kind].map(record => ({kind, record})),
    );
  }

  edit(kind: RecordKind, id: string, changes: object) {
    return this.store.save({[kind]: [{...this.find(kind, id), ...changes}]});
  }

  /** Meddles with the nth matching request from now, and with no other. */
  once(pattern: RegExp, meddle: (send: Send) => Promise<Response>, nth = 1) {
    let matches = 0;
    this.intercept = (send, line) =>
      pattern.test(line) && ++matches === nth ? meddle(send) : send();
  }

  private send(path: string, init: RequestInit) {
    const line = `${init.method} ${path}`;
    this.requests.push({line, body: String(init.body ?? '')});
    return this.intercept(() => fetch(this.url + path, init), line);
  }
}

export const loseRequest = () =>
  Promise.reject(new TypeError('Network request failed'));

export const loseReply = (send: Send) =>
  send()
    .then(reply => reply.text())
    .then(loseRequest);

export async function devicesOfOneCoach(backend: Backend, count = 2) {
  const user = await backend.signUp();
  return Promise.all(
    Array.from({length: count}, () =>
      new SyncDevice(backend.server.url, user).launch(),
    ),
  );
}

export async function syncInTurn(...devices: SyncDevice[]) {
  for (const device of devices) {
    await device.sync.run();
  }
}
