import type {Listener, Unsubscribe} from '../observable';
import type {ReceiverDevice} from './receiver';

export type RadioState = 'on' | 'bluetoothOff' | 'denied' | 'unsupported';

export interface LinkEvents {
  onStatus: Listener<Uint8Array>;
  onDetection: Listener<Uint8Array>;
  onDrop(): void;
}

export interface ByteLink {
  readStatus(): Promise<Uint8Array>;
  writeControl(frame: Uint8Array): Promise<void>;
}

/**
 * Bytes to and from a receiver, with no knowledge of what they mean. Aborting a signal ends the
 * scan or closes the link, and nothing more is heard from it. The caller aborts every link,
 * also one that failed or dropped, before it opens the next.
 */
export interface ReceiverTransport {
  /** Whether `scan` opens the platform's own chooser, which only a tap may do. */
  hasChooser: boolean;
  radio(): Promise<RadioState>;
  onRadio(listener: Listener<RadioState>): Unsubscribe;
  /** May report a receiver many times. Resolves on abort, or when a chooser closes. */
  scan(onFound: Listener<ReceiverDevice>, signal: AbortSignal): Promise<void>;
  /** Connects and subscribes. It may wait for as long as the receiver is out of reach. */
  open(
    deviceId: string,
    events: LinkEvents,
    signal: AbortSignal,
  ): Promise<ByteLink>;
}
