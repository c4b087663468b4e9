import {createObservable} from '../../src/services/observable';
import type {
  ByteLink,
  Clock,
  LinkEvents,
  ReceiverDevice,
} from '../../src/services/ports';
import type {Pass} from '../../src/services/receiver/codec';
import {decodeSendFrom, encodeDetection, encodeStatus} from './frames';

const BOOT_IDS = 2 ** 32;

export type HeardPass = Omit<Pass, 'seq'>;

/** All that a restart wipes. */
export interface ReceiverMemory {
  bootId: number;
  /** The Unix time at which its clock read zero. */
  zeroAt: number;
  oldestSeq: number;
  held: HeardPass[];
}

/** A receiver's firmware: it numbers and keeps passes, and serves one link in bytes. */
export class SimulatedReceiver {
  readonly inReach = createObservable(true);
  batteryPercent = 82;
  capacity = 10_000;
  memory: ReceiverMemory;
  private link: {events: LinkEvents; sendSeq: number} | null = null;

  constructor(
    readonly device: ReceiverDevice,
    private readonly clock: Clock = Date,
  ) {
    this.memory = this.boot();
    this.inReach.subscribe(() => this.dropLink());
  }

  get clockMs(): number {
    return this.clock.now() - this.memory.zeroAt;
  }

  get nextSeq(): number {
    return this.memory.oldestSeq + this.memory.held.length;
  }

  get isLinked(): boolean {
    return this.link !== null;
  }

  setClock(toMs: number): void {
    this.memory.zeroAt = this.clock.now() - toMs;
    this.beat();
  }

  hear(pass: HeardPass): void {
    const {memory} = this;
    if (memory.held.push(pass) > this.capacity) {
      memory.held.shift();
      memory.oldestSeq += 1;
    }
    this.send();
  }

  /** Its owner calls this once a second. */
  beat(): void {
    this.link?.events.onStatus(this.status());
  }

  restart(): void {
    this.memory = this.boot();
    this.dropLink();
  }

  dropLink(): void {
    const {link} = this;
    this.link = null;
    link?.events.onDrop();
  }

  accept(events: LinkEvents): ByteLink {
    this.dropLink();
    const link = {events, sendSeq: Infinity};
    this.link = link;
    const overTheAir = async (): Promise<void> => {
      await Promise.resolve();
      if (this.link !== link) {
        throw new Error('The link is down');
      }
    };
    return {
      readStatus: () => overTheAir().then(() => this.status()),
      writeControl: async frame => {
        await overTheAir();
        link.sendSeq = Math.max(decodeSendFrom(frame), this.memory.oldestSeq);
        this.send();
      },
    };
  }

  private boot(): ReceiverMemory {
    const bootId = Math.floor(Math.random() * BOOT_IDS);
    return {bootId, zeroAt: this.clock.now(), oldestSeq: 0, held: []};
  }

  private status(): Uint8Array {
    const {clockMs, nextSeq, batteryPercent} = this;
    return encodeStatus({...this.memory, clockMs, nextSeq, batteryPercent});
  }

  private send(): void {
    while (this.link) {
      const seq = this.link.sendSeq;
      const pass = this.memory.held[seq - this.memory.oldestSeq];
      if (!pass) {
        return;
      }
      this.link.sendSeq += 1;
      this.link.events.onDetection(encodeDetection({...pass, seq}));
    }
  }
}
