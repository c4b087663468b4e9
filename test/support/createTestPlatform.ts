import type {Platform} from '../../src/services/ports';
import {MemoryDisk} from './MemoryDisk';
import {createScriptedReceiver} from './scriptedReceiver';
import {
  createTestClock,
  createTestFiles,
  createTestKeepAwake,
  createTestKeystore,
  createTestNetwork,
  createTestNotifier,
  createTestPermissions,
  createTestSpeech,
} from './standIns';

/**
 * One launch of the app on a device in memory. To launch again on the same device, call
 * `disk.kill()` and hand `disk` and `keystore` to a new platform.
 */
export function createTestPlatform<
  Overrides extends Partial<Platform> & {disk?: MemoryDisk} = {},
>(overrides = {} as Overrides) {
  const disk = overrides.disk ?? new MemoryDisk();
  const permissions = createTestPermissions();
  return {
    disk,
    openStorage: disk.mount(),
    clock: createTestClock(),
    files: createTestFiles(),
    keepAwake: createTestKeepAwake(),
    keystore: createTestKeystore(),
    network: createTestNetwork(),
    notifier: createTestNotifier(),
    permissions,
    receiver: createScriptedReceiver(overrides.permissions ?? permissions),
    speech: createTestSpeech(),
    ...overrides,
  };
}
