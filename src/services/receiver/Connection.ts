import type {Listener, Unsubscribe} from '../observable';
import type {
  LinkState,
  Platform,
  RadioState,
  ReceiverDevice,
  ReceiverTransport,
} from '../ports';
import {throwIfAborted} from './abort';
import {findReceiver} from './findReceiver';
import {LinkError, wrongReceiver, unreachable} from './LinkError';
import type {FrameEvents, Link} from './openLink';
import {openLink} from './openLink';
import type {MutableReceiverState} from './state';

const FIRST_BACKOFF_MS = 500;
const LONGEST_BACKOFF_MS = 8000;
const PATIENCE_MS = 12_000;
const RETRIES_OUTSIDE_SESSION = 4;
/** A link that drops sooner than this after it was made has failed, and does not reset the backoff. */
const STEADY_MS = 1000;
const WORTH_RETRYING: LinkState[] = [
  'unsupported',
  'denied',
  'bluetoothOff',
  'reconnecting',
];

interface Parts extends Pick<Platform, 'clock' | 'permissions'> {
  transport: ReceiverTransport;
  state: MutableReceiverState;
  events: FrameEvents & {onLink: Listener<Link>};
}

export interface Attempt {
  /** A screen may ask for permission, a tap may also open a chooser, and the app may do neither. */
  by: 'tap' | 'screen' | 'app';
  device?: ReceiverDevice | null;
  userChooses?: boolean;
}

/** Makes the link and keeps it up. Each attempt calls off the one before it. */
export class Connection {
  inSession = false;
  remembered?: Promise<ReceiverDevice | undefined>;
  private current = new AbortController();
  private phase: 'down' | 'trying' | 'up' | 'released' = 'down';
  private phaseBeganAt = 0;
  private retries = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private radioWatch?: Unsubscribe;

  constructor(private readonly parts: Parts) {}

  get isTrying(): boolean {
    return this.phase === 'trying';
  }

  begin(attempt: Attempt): Promise<void> {
    this.retries = 0;
    this.parts.state.update({problem: null});
    return this.run(attempt);
  }

  retry(): void {
    const {link, device} = this.parts.state.get();
    const wanted = this.inSession || WORTH_RETRYING.includes(link);
    if (this.phase === 'released' || (this.phase === 'down' && wanted)) {
      void this.begin({by: 'app', device});
    }
  }

  release(): void {
    this.enter('released');
    this.parts.state.update({link: 'idle', problem: null});
  }

  private enter(phase: 'down' | 'trying' | 'released'): AbortSignal {
    clearTimeout(this.timer);
    this.current.abort();
    this.current = new AbortController();
    this.phase = phase;
    this.phaseBeganAt = this.parts.clock.now();
    return this.current.signal;
  }

  private async run(attempt: Attempt): Promise<void> {
    const {transport, state, events, clock} = this.parts;
    const signal = this.enter('trying');
    const onDrop = (cause?: unknown): void => {
      if (!signal.aborted) {
        this.recover(cause);
      }
    };
    try {
      await this.checkAccess(attempt);
      const device = attempt.device ?? (await this.find(attempt, signal));
      throwIfAborted(signal);
      const again = this.inSession || this.retries > 0;
      state.update({
        link: again ? 'reconnecting' : 'connecting',
        device,
      });
      // In a session the attempt stays open: iOS then wakes the app when the receiver is back.
      if (!this.inSession) {
        this.timer = setTimeout(onDrop, PATIENCE_MS);
      }
      const link = await openLink(
        transport,
        device.id,
        {...events, onDrop},
        signal,
      );
      throwIfAborted(signal);
      clearTimeout(this.timer);
      this.phase = 'up';
      this.phaseBeganAt = clock.now();
      this.remembered = Promise.resolve(device);
      events.onLink(link);
      state.update({link: 'connected', nearby: [], problem: null});
    } catch (error) {
      onDrop(error);
    }
  }

  private async checkAccess({by}: Attempt): Promise<void> {
    const {permissions, transport} = this.parts;
    const allowed = await (by === 'app'
      ? permissions.hasBluetooth()
      : permissions.requestBluetooth());
    // On iOS the first use of the radio raises the prompt, so it waits for the user's answer.
    if (allowed || by !== 'app') {
      this.radioWatch ??= transport.onRadio(radio => this.takeRadio(radio));
    }
    const radio = allowed ? await transport.radio() : 'denied';
    if (radio !== 'on') {
      throw new LinkError(radio);
    }
  }

  private async find(
    {by, userChooses = false}: Attempt,
    signal: AbortSignal,
  ): Promise<ReceiverDevice> {
    const {transport, state} = this.parts;
    const remembered = await this.remembered;
    throwIfAborted(signal);
    const scans = transport.hasChooser
      ? by === 'tap'
      : !this.inSession || !remembered;
    if (!scans) {
      if (remembered && (this.inSession || state.get().device)) {
        return remembered;
      }
      throw new LinkError('idle');
    }
    state.update({link: 'scanning', device: null, nearby: []});
    const onChoice = (nearby: ReceiverDevice[]): void => {
      if (!signal.aborted) {
        state.update({link: 'choosing', nearby});
      }
    };
    const search = {remembered, userChooses, onChoice};
    const found = await findReceiver(transport, search, signal);
    // Another receiver would look like ours restarted, and pour all it holds into the session.
    // Names are compared because a browser's ids do not outlast a reload.
    if (this.inSession && remembered && found.name !== remembered.name) {
      throw wrongReceiver(remembered);
    }
    return found;
  }

  private takeRadio(radio: RadioState): void {
    if (this.phase === 'released') {
      return;
    }
    if (radio === 'on') {
      this.retry();
    } else {
      this.recover(new LinkError(radio));
    }
  }

  private recover(cause: unknown): void {
    const {state, clock} = this.parts;
    const {device} = state.get();
    const lastedMs = Math.max(0, clock.now() - this.phaseBeganAt);
    const wasUp = this.phase === 'up';
    if (wasUp && lastedMs >= STEADY_MS) {
      this.retries = 0;
    }
    const known = cause instanceof LinkError ? cause : null;
    const isRecovering = wasUp || this.retries > 0;
    const goesOn =
      this.inSession ||
      (!known && isRecovering && this.retries < RETRIES_OUTSIDE_SESSION);
    this.enter('down');
    if (goesOn) {
      this.runAgain({by: 'app', device}, lastedMs);
    }
    const {link, problem} =
      known ?? (goesOn ? new LinkError('reconnecting') : unreachable(device));
    state.update({
      link,
      problem: problem ?? state.get().problem,
      batteryPercent: null,
    });
  }

  /**
   * Android runs no timer while its screen is off. So the first retry needs none, and neither
   * does one whose wait has gone by while the attempt before it timed out.
   */
  private runAgain(attempt: Attempt, waitedMs: number): void {
    const backoffMs =
      this.retries &&
      Math.min(FIRST_BACKOFF_MS * 2 ** (this.retries - 1), LONGEST_BACKOFF_MS);
    this.retries += 1;
    if (waitedMs >= backoffMs) {
      void this.run(attempt);
    } else {
      this.timer = setTimeout(() => this.run(attempt), backoffMs - waitedMs);
    }
  }
}
