import type {LinkState, ReceiverDevice} from '../ports';

/** Ends an attempt to connect in a state that the user can act on. */
export class LinkError extends Error {
  constructor(
    readonly link: LinkState,
    readonly problem: string | null = null,
  ) {
    super(problem ?? link);
  }
}

export const unreachable = (device: ReceiverDevice | null): LinkError =>
  new LinkError(
    'failed',
    device
      ? `${device.name} does not answer. Check that it is on and close by, then connect again.`
      : 'Lapbeam could not look for receivers. Wait half a minute, then try again.',
  );

export const wrongReceiver = ({name}: ReceiverDevice): LinkError =>
  new LinkError(
    'failed',
    `This session runs on ${name}. Choose that receiver, or stop the session to use another.`,
  );
