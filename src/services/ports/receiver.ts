import type {Detection} from '../../../domain/model';
import type {Listener, Unsubscribe} from '../observable';

export interface ReceiverDevice {
  id: string;
  name: string;
}

export interface ReceiverState {
  link:
    | 'idle'
    | 'denied'
    | 'bluetoothOff'
    | 'scanning'
    | 'connecting'
    | 'connected'
    | 'reconnecting';
  device: ReceiverDevice | null;
}

/** How far a session has got in the receiver's detections. It is stored with them. */
export interface ReceiverCursor {
  bootId: number;
  epoch: number;
  /** The first seq that is missing. */
  nextSeq: number;
  lostPasses: number;
}

export interface Receiver {
  connect(): Promise<void>;
  onDetection(listener: Listener<Detection>): Unsubscribe;
  onState(listener: Listener<ReceiverState>): Unsubscribe;
}
