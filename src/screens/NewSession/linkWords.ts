import type {LinkState} from '../../services/ports';

interface LinkWords {
  /** Fits the medallion. */
  short: string;
  status: string;
  /** What to do, where the app cannot get on by itself. */
  advice?: string;
  isBusy?: boolean;
}

export const LINK_WORDS: Record<LinkState, LinkWords> = {
  connected: {short: 'Ready', status: 'Connected'},
  idle: {short: 'No receiver', status: 'Not connected'},
  scanning: {short: 'Searching', status: 'Searching…', isBusy: true},
  connecting: {short: 'Pairing', status: 'Connecting…', isBusy: true},
  reconnecting: {short: 'Pairing', status: 'Reconnecting…', isBusy: true},
  choosing: {
    short: 'Choose',
    status: 'Choose your receiver',
    advice: 'Receivers nearby show here. Lapbeam remembers the one you pick.',
  },
  notFound: {
    short: 'No receiver',
    status: 'No receiver found',
    advice: 'Switch the receiver on and bring it closer.',
  },
  failed: {
    short: 'No receiver',
    status: 'Could not connect',
    advice: 'Switch the receiver off and on, then try again.',
  },
  bluetoothOff: {
    short: 'Off',
    status: 'Bluetooth is off',
    advice: 'Switch Bluetooth on, and Lapbeam connects by itself.',
  },
  denied: {
    short: 'No access',
    status: 'Bluetooth is not allowed',
    advice:
      'Lapbeam needs Bluetooth to hear the receiver. Allow it in your settings.',
  },
  unsupported: {
    short: 'No Bluetooth',
    status: 'Bluetooth is not available here',
    advice:
      'To time a session, use the phone app, or Chrome or Edge on a device with Bluetooth. Your workouts and library work here too.',
  },
};

/** A page cannot open the browser's settings, so it says where they are. */
export const BROWSER_STEPS = [
  'Select the icon at the left of the address bar.',
  'Open Site settings, and allow Bluetooth devices.',
  'Come back here and try again.',
];
