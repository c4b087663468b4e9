import type {Detection} from '../../domain/model';
import {createEmitter} from '../../src/services/observable';
import type {
  Permissions,
  Receiver,
  ReceiverCursor,
} from '../../src/services/ports';
import {createReceiverState} from '../../src/services/receiver/state';

type ScriptedPass = Omit<Detection, 'epoch' | 'seq'>;

const DEVICE = {id: 'scripted', name: 'Trackside 1'};

/** A receiver that replays the passes it is given, and can drop the link. It sets no timer. */
export function createScriptedReceiver(permissions: Permissions) {
  const state = createReceiverState();
  const detections = createEmitter<Detection>();
  const cursors = createEmitter<ReceiverCursor>();
  const held: ScriptedPass[] = [];
  let cursor = {bootId: 1, epoch: 0, nextSeq: 0, lostPasses: 0};
  let clockMs = 0;
  let inReach = true;

  function deliver() {
    if (state.get().link === 'connected') {
      for (const pass of held.splice(0)) {
        detections.emit({...pass, epoch: cursor.epoch, seq: cursor.nextSeq++});
      }
      cursors.emit({...cursor});
    }
  }

  function settle(allowed: boolean) {
    if (!allowed) {
      state.update({link: 'denied'});
    } else if (inReach) {
      state.update({link: 'connected', device: DEVICE, batteryPercent: 82});
      deliver();
    } else {
      state.update({link: state.get().device ? 'reconnecting' : 'notFound'});
    }
  }
  const connect = () => permissions.requestBluetooth().then(settle);
  const connectUnasked = () => permissions.hasBluetooth().then(settle);

  const receiver: Receiver = {
    connect,
    autoConnect: connect,
    choose: connect,
    findOthers: async () =>
      state.update({link: 'choosing', device: null, nearby: [DEVICE]}),
    remember() {},
    release() {},
    retry() {
      if (state.get().link !== 'idle') {
        void connectUnasked();
      }
    },
    getState: state.get,
    onState: state.subscribe,
    onDetection: detections.subscribe,
    onCursor: cursors.subscribe,
    startSession(epoch) {
      held.length = 0;
      cursor = {...cursor, epoch, lostPasses: 0};
      deliver();
      if (state.get().link === 'idle') {
        void connectUnasked();
      }
    },
    resumeSession(stored) {
      cursor = {...stored};
      void connectUnasked();
    },
    endSession() {},
    clockMs: () => clockMs,
  };

  return {
    ...receiver,
    /** One burst, numbered here: `play(passes('1@0 1@12340'))`. Held while the link is down. */
    play(script: readonly ScriptedPass[]) {
      script.forEach(pass => held.push(pass));
      clockMs = script.at(-1)?.tMs ?? clockMs;
      deliver();
    },
    /** The clock otherwise stands at the latest pass. */
    setClock(toMs: number) {
      clockMs = toMs;
    },
    setBatteryPercent(batteryPercent: number) {
      state.update({batteryPercent});
    },
    dropLink() {
      inReach = false;
      settle(true);
    },
    restoreLink() {
      inReach = true;
      settle(true);
    },
    /** As when the receiver no longer holds them. With none, as when it restarts. */
    losePasses(count: number) {
      cursor.epoch += 1;
      cursor.nextSeq += count;
      cursor.lostPasses += count;
      deliver();
    },
  };
}
