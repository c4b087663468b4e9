import {perTest} from './perTest';

/** One switch: the library counts nothing. */
export const screenLock = perTest(() => ({keptAwake: false}));

export function activateKeepAwake() {
  screenLock.keptAwake = true;
}

export function deactivateKeepAwake() {
  screenLock.keptAwake = false;
}
