import type {Detection} from '../../../domain/model';
import type {Listener, Unsubscribe} from '../observable';

export interface ReceiverDevice {
  id: string;
  name: string;
}

export type LinkState =
  /** This device or browser has no Bluetooth that the app can use. */
  | 'unsupported'
  | 'idle'
  | 'denied'
  | 'bluetoothOff'
  | 'scanning'
  /** The user has to pick one of `nearby`. */
  | 'choosing'
  | 'notFound'
  | 'connecting'
  | 'connected'
  | 'reconnecting'
  /** `problem` says why. */
  | 'failed';

export interface ReceiverState {
  link: LinkState;
  /** The receiver that is connected, or being reached. */
  device: ReceiverDevice | null;
  nearby: readonly ReceiverDevice[];
  batteryPercent: number | null;
  /** Passes that the receiver is known to have heard, and that have yet to arrive. */
  awaitedPasses: number;
  /** For the user: why `link` is `failed`. It stays while a session goes on `reconnecting`. */
  problem: string | null;
}

/** How far a session has got in the receiver's detections. It is stored with them. */
export interface ReceiverCursor {
  bootId: number;
  epoch: number;
  /** The first seq that is missing. */
  nextSeq: number;
  lostPasses: number;
}

/** No promise of a receiver rejects: how an attempt ended shows in its state. */
export interface Receiver {
  /** For a tap on Connect or Reconnect. Asks for permission, and in a browser opens its chooser. */
  connect(): Promise<void>;
  /** For a screen that needs the receiver: as `connect`, but it opens no chooser. */
  autoConnect(): Promise<void>;
  /** Lets go of the receiver, and lists those nearby for `choose`. A session keeps its own. */
  findOthers(): Promise<void>;
  choose(device: ReceiverDevice): Promise<void>;
  /** Names the receiver of an earlier launch, which is then taken without asking. */
  remember(device: Promise<ReceiverDevice | undefined>): void;
  /** For an app that leaves the screen: outside a session, drops the link to spare the batteries. */
  release(): void;
  /** For an app that resumes: at once tries a link that was lost, barred or released. No prompt. */
  retry(): void;

  getState(): ReceiverState;
  onState(listener: Listener<ReceiverState>): Unsubscribe;
  /** Every pass, once and in the receiver's order. Outside a session too, while connected. */
  onDetection(listener: Listener<Detection>): Unsubscribe;
  /** Ends each burst of detections, be it one pass or a catch-up, with the cursor after it. */
  onCursor(listener: Listener<ReceiverCursor>): Unsubscribe;

  /** Takes passes from now on, and keeps the link up until `endSession`. */
  startSession(firstEpoch: number): void;
  /** As `startSession`, but first fetches all that came after a stored cursor. */
  resumeSession(cursor: ReceiverCursor): void;
  /** Ends a burst that is under way, then the session. */
  endSession(): void;
  /** The time on the receiver's clock. Null before it has been heard. */
  clockMs(): number | null;
}
