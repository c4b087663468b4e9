import type {Platform} from '../../services/ports';
import {files} from './files';
import {keepAwake} from './keepAwake';
import {createNetwork} from './network';
import {createNotifier} from './notifier';
import {permissions} from './permissions';
import {createSpeech} from './speech';
import {openStorage} from './storage';

/** The browser's adapters. A port that the entry point hands in takes its adapter's place. */
export function createWebPlatform(given: Partial<Platform> = {}): Platform {
  return {
    clock: {now: () => Date.now()},
    files,
    keepAwake,
    network: createNetwork(),
    notifier: createNotifier(),
    openStorage,
    permissions,
    speech: createSpeech(),
    ...given,
  };
}
