import type {Observable, Unsubscribe} from '../../src/services/observable';
import {createObservable} from '../../src/services/observable';
import type {Permissions, RadioState, Receiver} from '../../src/services/ports';
import {createReceiver} from '../../src/services/receiver';
import type {LiveSession} from '../../src/services/recorder';
import type {FieldMemory} from './Field';
import {Field} from './Field';
import type {HeardPass, ReceiverMemory} from './SimulatedReceiver';
import {SimulatedReceiver} from './SimulatedReceiver';
import {createSimulatedTransport} from './transport';

const BEAT_MS = 1000;
const TICK_MS = 100;
/** Where waits are skipped, this much is left of one after a finish, and as much before the next. */
const UNSKIPPED_MS = 2000;

const DEFAULT_SWITCHES = {
  /** Only typed passes are sent. */
  manual: false,
  skipsWaits: true,
  inReach: true,
  secondReceiver: false,
  bluetoothOn: true,
  permitted: true,
};
export type Switches = typeof DEFAULT_SWITCHES;

/** Plain JSON, from which a simulator goes on where another left off. */
export interface SimulatorMemory {
  switches: Switches;
  receivers: ReceiverMemory[];
  field: FieldMemory;
}

/** Two receivers, the phone's radio, and athletes who run. It needs nothing of a browser. */
export class Simulator {
  readonly switches = createObservable(DEFAULT_SWITCHES);
  /** The stand-ins for an entry point to hand to its platform. */
  readonly ports: {permissions: Permissions; receiver: Receiver};
  private readonly own = new SimulatedReceiver({
    id: 'sim-1',
    name: 'Trackside 1',
  });
  private readonly second = new SimulatedReceiver({
    id: 'sim-2',
    name: 'Trackside 2',
  });
  private readonly receivers = [this.own, this.second];
  private readonly radio = createObservable<RadioState>('on');
  private readonly field = new Field();
  private lastFinishAt = Date.now();

  constructor(memory?: SimulatorMemory) {
    const isPermitted = async (): Promise<boolean> =>
      this.switches.get().permitted;
    const permissions = {
      hasBluetooth: isPermitted,
      requestBluetooth: isPermitted,
    };
    const transport = createSimulatedTransport(this.receivers, this.radio);
    this.ports = {
      permissions,
      receiver: createReceiver(transport, {clock: Date, permissions}),
    };

    this.receivers.forEach((receiver, index) => {
      receiver.memory = memory?.receivers[index] ?? receiver.memory;
    });
    this.field.memory = memory?.field ?? this.field.memory;
    this.flip(memory?.switches ?? {});
  }

  get memory(): SimulatorMemory {
    return {
      switches: this.switches.get(),
      receivers: this.receivers.map(({memory}) => memory),
      field: this.field.memory,
    };
  }

  /** Switches the receivers on, and sends out the athletes of whichever session runs. */
  run(session: Observable<LiveSession | null>): Unsubscribe {
    const timers = [
      setInterval(() => this.receivers.forEach(each => each.beat()), BEAT_MS),
      setInterval(() => this.tick(session.get()), TICK_MS),
    ];
    return () => timers.forEach(timer => clearInterval(timer));
  }

  flip(change: Partial<Switches>): void {
    const switches = {...this.switches.get(), ...change};
    const power = switches.bluetoothOn ? 'on' : 'bluetoothOff';
    this.switches.set(switches);
    this.radio.set(switches.permitted ? power : 'denied');
    this.own.inReach.set(switches.inReach);
    this.second.inReach.set(switches.inReach && switches.secondReceiver);
    if (switches.manual) {
      this.field.recall();
    }
  }

  /** A pass at the present moment, or at `tMs`, to which the clock is then set. */
  send({tMs, ...pass}: Omit<HeardPass, 'tMs'> & {tMs?: number}): void {
    if (tMs !== undefined) {
      this.setClocks(tMs);
    }
    this.hear({...pass, tMs: tMs ?? this.own.clockMs});
  }

  restart(): void {
    this.field.recall();
    this.receivers.forEach(receiver => receiver.restart());
  }

  private hear(pass: HeardPass): void {
    this.receivers.forEach(receiver => receiver.hear(pass));
  }

  private setClocks(toMs: number): void {
    this.receivers.forEach(receiver => receiver.setClock(toMs));
  }

  private tick(session: LiveSession | null): void {
    const {manual, skipsWaits} = this.switches.get();
    if (!session || manual) {
      this.lastFinishAt = Date.now();
      return;
    }
    // The clock leaps, so the times stay true to the course while nobody has to wait for them.
    const leapToMs = this.field.nextFinishMs - UNSKIPPED_MS;
    const hasWaited = Date.now() - this.lastFinishAt >= UNSKIPPED_MS;
    if (
      skipsWaits &&
      hasWaited &&
      leapToMs > this.own.clockMs &&
      leapToMs < Infinity
    ) {
      this.setClocks(leapToMs);
    }
    for (const {endsLap, ...pass} of this.field.advance(
      session,
      this.own.clockMs,
    )) {
      this.hear(pass);
      if (endsLap) {
        this.lastFinishAt = Date.now();
      }
    }
  }
}
