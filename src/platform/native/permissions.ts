import {Platform} from 'react-native';
import type {Permission, PermissionStatus} from 'react-native-permissions';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type {Permissions} from '../../services/ports';

const ANDROID_12 = 31;

function neededForBluetooth(): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  const {ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN} =
    PERMISSIONS.ANDROID;
  // Before Android 12, a scan finds nothing without the location permission.
  return Platform.Version >= ANDROID_12
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

const allGranted = (statuses: Record<string, PermissionStatus>): boolean =>
  Object.values(statuses).every(status => status === RESULTS.GRANTED);

const hasBluetooth = (): Promise<boolean> =>
  checkMultiple(neededForBluetooth()).then(allGranted);

export const permissions: Permissions = {
  hasBluetooth,
  async requestBluetooth() {
    // While Bluetooth is off, iOS answers a request with "unavailable", whatever the user allowed.
    await requestMultiple(neededForBluetooth());
    return hasBluetooth();
  },
  openSettings: () => openSettings('application'),
};
