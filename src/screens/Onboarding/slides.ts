import type {FC} from 'react';
import type {BluetoothAccess} from '../../hooks/useBluetoothAccess';
import type {IconName} from '../../utils';
import {ChipPicture} from './art/ChipPicture';
import {FinishPicture} from './art/FinishPicture';
import {ReceiverPicture} from './art/ReceiverPicture';
import {TransmittersPicture} from './art/TransmittersPicture';

interface Hint {
  icon: IconName;
  message: string;
  error?: boolean;
}

interface Slide {
  Picture: FC;
  title: string;
  text: string;
  /** `bluetooth` stands for the one of BLUETOOTH_HINTS that applies. */
  hint: Hint | 'bluetooth';
}

const idea = (message: string): Hint => ({
  icon: 'lightbulb-on-outline',
  message,
});

export const SLIDES: readonly Slide[] = [
  {
    Picture: TransmittersPicture,
    title: 'Place the transmitters',
    text: 'Put one at the start, one at the finish and one wherever you want a split. The chip on the athlete’s belt does the timing.',
    hint: idea(
      'Running laps? One transmitter on the start line is all you need.',
    ),
  },
  {
    Picture: ChipPicture,
    title: 'Clip on the chip',
    text: 'Each athlete wears one at the waist, in the same place on every run. Its ID tells Lapbeam whose time it is.',
    hint: idea('Short of chips? Athletes can hand one on between runs.'),
  },
  {
    Picture: ReceiverPicture,
    title: 'Connect by Bluetooth',
    text: 'The receiver collects the times from the chips. Lapbeam needs Bluetooth to hear it, and uses it for nothing else.',
    hint: 'bluetooth',
  },
  {
    Picture: FinishPicture,
    title: 'Time your first run',
    text: 'Choose an exercise and who runs, then start the session. Each time shows at once and is saved, even offline.',
    hint: idea(
      'An account is optional. It syncs your workouts and lets you share them.',
    ),
  },
];

export const BLUETOOTH_HINTS: Record<BluetoothAccess, Hint> = {
  unasked: {
    icon: 'bluetooth',
    message:
      'Your device will ask you next. Lapbeam never looks up where you are.',
  },
  allowed: {
    icon: 'check-circle',
    message:
      'Bluetooth is allowed. Switch the receiver on and keep it near you.',
  },
  refused: {
    icon: 'bluetooth-off',
    message:
      'No session can start until you allow Bluetooth in this device’s settings.',
    error: true,
  },
  askedOnConnect: {
    icon: 'bluetooth',
    message: 'Your browser will ask which receiver to use when you connect.',
  },
  unsupported: {
    icon: 'bluetooth-off',
    message:
      'This browser has no Bluetooth. Time with the phone app, Chrome or Edge.',
  },
};
