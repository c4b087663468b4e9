import {useEffect, useEffectEvent, useState} from 'react';
import {useAppSelector, useServices} from '../core';
import {selectReceiver} from '../screens/NewSession/receiver.slice';
import type {ReceiverDevice, ReceiverState} from '../services/ports';

export interface ChipListener {
  /** Null until `start`, and again once a chip has been heard. */
  receiver: ReceiverState | null;
  start: () => void;
  stop: () => void;
  choose: (device: ReceiverDevice) => void;
}

/** Takes the next chip that the receiver hears. Null on a device that cannot reach one. */
export function useChipListener(
  onChip: (chipId: string) => void,
): ChipListener | null {
  const {receiver} = useServices().platform;
  const [listening, setListening] = useState(false);
  const state = useAppSelector(root =>
    listening ? selectReceiver(root) : null,
  );
  const onHeard = useEffectEvent(onChip);

  useEffect(() => {
    if (!listening || !receiver) {
      return undefined;
    }
    const unsubscribe = receiver.onDetection(({chipId}) => {
      unsubscribe();
      setListening(false);
      onHeard(chipId);
    });
    return unsubscribe;
  }, [listening, receiver]);

  return receiver
    ? {
        receiver: state,
        start() {
          setListening(true);
          if (receiver.getState().link !== 'connected') {
            void receiver.connect();
          }
        },
        stop: () => setListening(false),
        choose: device => receiver.choose(device),
      }
    : null;
}
