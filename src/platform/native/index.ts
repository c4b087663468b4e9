// Gives Hermes the `crypto.getRandomValues` that ids are made from.
import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform as System} from 'react-native';
import type {Platform} from '../../services/ports';
import {createReceiver} from '../../services/receiver';
import {createBluetooth} from './bluetooth';
import {files} from './files';
import {createForegroundService} from './foregroundService';
import {createKeepAwake} from './keepAwake';
import {keystore} from './keystore';
import {createNetwork} from './network';
import {createNotifier} from './notifier';
import {permissions} from './permissions';
import {speech} from './speech';
import {createWatchLink} from './watchLink';

/** The phone's adapters. A port that the entry point hands in takes its adapter's place. */
export function createNativePlatform(
  serverUrl: string,
  given: Partial<Platform> = {},
): Platform {
  const clock = {now: () => Date.now()};
  return {
    clock,
    files,
    foregroundService:
      System.OS === 'android' ? createForegroundService() : undefined,
    keepAwake: createKeepAwake(),
    keystore,
    network: createNetwork(serverUrl),
    notifier: createNotifier(),
    openStorage: createAsyncStorage,
    permissions,
    receiver: createReceiver(createBluetooth(), {clock, permissions}),
    speech,
    watch: createWatchLink(),
    ...given,
  };
}
