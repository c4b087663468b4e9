import type {Platform, Receiver, ReceiverTransport} from '../ports';
import type {Status} from './codec';
import type {Attempt} from './Connection';
import {Connection} from './Connection';
import {Feed} from './Feed';
import {ReceiverClock} from './ReceiverClock';
import {createReceiverState} from './state';

/** The receiver of docs/receiver-protocol.md, over any transport. It does nothing until asked. */
export function createReceiver(
  transport: ReceiverTransport,
  {clock, permissions}: Pick<Platform, 'clock' | 'permissions'>,
): Receiver {
  const state = createReceiverState();
  const isConnected = (): boolean => state.get().link === 'connected';
  const feed = new Feed(isConnected);
  const receiverClock = new ReceiverClock(clock);

  const onStatus = (status: Status): void => {
    receiverClock.take(status.clockMs);
    feed.takeStatus(status);
    state.update({
      batteryPercent: status.batteryPercent,
      awaitedPasses: feed.awaitedPasses,
    });
  };
  feed.cursors.subscribe(() =>
    state.update({awaitedPasses: feed.awaitedPasses}),
  );

  const connection: Connection = new Connection({
    transport,
    clock,
    permissions,
    state,
    events: {
      onStatus,
      onFrame: frame => feed.takeFrame(frame),
      onLink(link) {
        if (!connection.inSession) {
          feed.beginNow(0);
        }
        feed.takeLink(link);
        onStatus(link.firstStatus);
      },
    },
  });

  const holdLink = (): void => {
    connection.inSession = true;
    connection.retry();
  };

  const changeReceiver = async (how: Omit<Attempt, 'by'>): Promise<void> => {
    if (!connection.inSession || state.get().link === 'choosing') {
      await connection.begin({by: 'tap', ...how});
    }
  };

  return {
    async connect() {
      // A second tap must not spend another of Android's few scan starts.
      if (!isConnected() && state.get().link !== 'scanning') {
        await connection.begin({by: 'tap'});
      }
    },
    async autoConnect() {
      if (!isConnected() && !connection.isTrying) {
        await connection.begin({by: 'screen'});
      }
    },
    findOthers: () => changeReceiver({userChooses: true}),
    choose: device => changeReceiver({device}),
    remember(device) {
      connection.remembered = device;
    },
    release() {
      if (isConnected() && !connection.inSession) {
        connection.release();
      }
    },
    retry: () => connection.retry(),

    getState: state.get,
    onState: state.subscribe,
    onDetection: feed.detections.subscribe,
    onCursor: feed.cursors.subscribe,

    startSession(firstEpoch) {
      holdLink();
      feed.beginNow(firstEpoch);
    },
    resumeSession(cursor) {
      holdLink();
      feed.beginAt(cursor);
    },
    endSession() {
      feed.endBurst();
      connection.inSession = false;
      if (state.get().link === 'reconnecting') {
        connection.release();
      }
    },
    clockMs: () => receiverClock.nowMs(),
  };
}
