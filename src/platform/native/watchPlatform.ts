import {Vibration} from 'react-native';
import {watchEvents} from 'react-native-wear-connectivity';
import type {WatchPlatform} from '../../services/ports';
import {createKeepAwake} from './keepAwake';

const BUZZ_MS = 200;

export const createWatchPlatform = (): WatchPlatform => ({
  onMessage(listener) {
    const unsubscribe = watchEvents.on('message', listener);
    return () => unsubscribe();
  },
  buzz: () => Vibration.vibrate(BUZZ_MS),
  keepAwake: createKeepAwake(),
});
