import type {Platform} from '../../services/ports';
import {createReceiver} from '../../services/receiver';
import {createBluetooth} from './bluetooth';
import {files} from './files';
import {keepAwake} from './keepAwake';
import {createNetwork} from './network';
import {createNotifier} from './notifier';
import {permissions} from './permissions';
import {createSpeech} from './speech';
import {openStorage} from './storage';

/** The browser's adapters. A port that the entry point hands in takes its adapter's place. */
export function createWebPlatform(given: Partial<Platform> = {}): Platform {
  const clock = {now: () => Date.now()};
  const bluetooth = createBluetooth();
  return {
    clock,
    files,
    keepAwake,
    network: createNetwork(),
    notifier: createNotifier(),
    openStorage,
    permissions,
    receiver: bluetooth && createReceiver(bluetooth, {clock, permissions}),
    speech: createSpeech(),
    ...given,
  };
}
