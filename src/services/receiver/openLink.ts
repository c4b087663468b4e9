import type {Listener} from '../observable';
import type {ReceiverTransport} from '../ports';
import {throwIfAborted} from './abort';
import type {DetectionFrame, Status} from './codec';
import {
  decodeDetection,
  decodeStatus,
  encodeSendFrom,
  PROTOCOL_VERSION,
} from './codec';
import {LinkError} from './LinkError';

/** Three beats, and half of one for delay. */
const SILENCE_MS = 3500;

export interface FrameEvents {
  onStatus: Listener<Status>;
  onFrame: Listener<DetectionFrame>;
}

export interface Link {
  firstStatus: Status;
  askFrom(seq: number): void;
}

const refusalOf = (version: number): LinkError =>
  new LinkError(
    'failed',
    `This receiver uses protocol version ${version}, and Lapbeam uses version ${PROTOCOL_VERSION}. ` +
      `Update ${version > PROTOCOL_VERSION ? 'Lapbeam' : 'the receiver'}, then connect again.`,
  );

/** A link in frames instead of bytes, to a receiver whose version is ours and whose heart beats. */
export async function openLink(
  transport: ReceiverTransport,
  deviceId: string,
  events: FrameEvents & {onDrop(): void},
  signal: AbortSignal,
): Promise<Link> {
  // Until the first Status has named the boot, a seq means nothing.
  let greeted = false;
  let silence: ReturnType<typeof setTimeout> | undefined;
  const awaitBeat = (): void => {
    clearTimeout(silence);
    silence = setTimeout(events.onDrop, SILENCE_MS);
  };
  signal.addEventListener('abort', () => clearTimeout(silence));

  const bytes = await transport.open(
    deviceId,
    {
      onStatus(value) {
        const frame = decodeStatus(value);
        if (greeted && frame.kind === 'status') {
          awaitBeat();
          events.onStatus(frame.status);
        }
      },
      onDetection(value) {
        if (greeted) {
          events.onFrame(decodeDetection(value));
        }
      },
      onDrop: events.onDrop,
    },
    signal,
  );
  throwIfAborted(signal);
  awaitBeat();

  const first = decodeStatus(await bytes.readStatus());
  if (first.kind === 'otherVersion') {
    throw refusalOf(first.version);
  }
  if (first.kind === 'bad') {
    throw new Error('The Status frame is damaged');
  }
  greeted = true;
  return {
    firstStatus: first.status,
    askFrom(seq) {
      bytes.writeControl(encodeSendFrom(seq)).catch(events.onDrop);
    },
  };
}
