import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {KeepAwake} from '../../services/ports';

export function createKeepAwake(): KeepAwake {
  // The library is one switch, which the first screen to leave would turn off for all.
  const holds = new Set<() => void>();

  return {
    hold() {
      const release = () => {
        holds.delete(release);
        if (holds.size === 0) {
          deactivateKeepAwake();
        }
      };
      holds.add(release);
      activateKeepAwake();
      return release;
    },
  };
}
