import type {Listener} from '../observable';
import type {ReceiverDevice, ReceiverTransport} from '../ports';
import {LinkError} from './LinkError';

/** Long, since Android allows only five scan starts in 30 s. */
const SCAN_MS = 30_000;
/** Time for a second receiver to show, before the first is taken for the only one. */
const SETTLE_MS = 1000;

interface Search {
  remembered: ReceiverDevice | undefined;
  userChooses: boolean;
  onChoice: Listener<ReceiverDevice[]>;
}

/**
 * Scans for the receiver that can be taken without asking: the remembered one, or on first use
 * the only one. Any other may be a neighbour's, so it is offered through `onChoice`.
 */
export async function findReceiver(
  transport: ReceiverTransport,
  {remembered, userChooses, onChoice}: Search,
  signal: AbortSignal,
): Promise<ReceiverDevice> {
  const nearby = new Map<string, ReceiverDevice>();
  const scan = new AbortController();
  const timers = transport.hasChooser
    ? []
    : [setTimeout(() => scan.abort(), SCAN_MS)];
  let offering = userChooses;
  let taken: ReceiverDevice | undefined;

  const take = (device: ReceiverDevice): void => {
    taken = device;
    scan.abort();
  };
  const offer = (): void => {
    offering = true;
    onChoice([...nearby.values()]);
  };
  const onFound = (device: ReceiverDevice): void => {
    if (nearby.get(device.id)?.name === device.name) {
      return;
    }
    nearby.set(device.id, device);
    const isRemembered = device.id === remembered?.id;
    if (transport.hasChooser || (isRemembered && !userChooses)) {
      take(device);
    } else if (offering) {
      offer();
    } else {
      const settle = (): void =>
        nearby.size === 1 && !remembered ? nearby.forEach(take) : offer();
      timers.push(setTimeout(settle, SETTLE_MS));
    }
  };

  signal.addEventListener('abort', () => scan.abort());
  try {
    await transport.scan(onFound, scan.signal);
  } finally {
    timers.forEach(timer => clearTimeout(timer));
  }
  if (taken) {
    return taken;
  }
  if (nearby.size > 0) {
    offer();
    throw new LinkError('choosing');
  }
  throw new LinkError(transport.hasChooser ? 'idle' : 'notFound');
}
