import {Platform} from 'react-native';
import {bluetooth} from './blePlx';
import {perTest} from './perTest';

export const {PERMISSIONS, RESULTS} = jest.requireActual(
  'react-native-permissions/mock',
);

export const systemPermissions = perTest(() => ({
  androidApiLevel: 36,
  userAllows: true,
  granted: new Set<string>(),
  prompts: 0,
  settingsOpened: false,
}));

if (Platform.OS === 'android') {
  Object.defineProperty(Platform, 'Version', {
    get: () => systemPermissions.androidApiLevel,
  });
}

/** Android 12 brought the Bluetooth permissions, and the manifest drops location from then on. */
const exists = (permission: string) =>
  permission.startsWith(Platform.OS) &&
  (Platform.OS === 'ios' ||
    permission.includes('BLUETOOTH') ===
      systemPermissions.androidApiLevel >= 31);

function statusOf(permission: string) {
  if (!exists(permission)) {
    return RESULTS.UNAVAILABLE;
  }
  return systemPermissions.granted.has(permission)
    ? RESULTS.GRANTED
    : RESULTS.DENIED;
}

export const checkMultiple = async (permissions: string[]) =>
  Object.fromEntries(permissions.map(each => [each, statusOf(each)]));

/** iOS prompts once and Android twice. After that, only the system's settings can allow it. */
export async function requestMultiple(permissions: string[]) {
  const missing = permissions.filter(each => statusOf(each) === RESULTS.DENIED);
  if (missing.length > 0) {
    if (systemPermissions.prompts >= (Platform.OS === 'ios' ? 1 : 2)) {
      return Object.fromEntries(missing.map(each => [each, RESULTS.BLOCKED]));
    }
    systemPermissions.prompts++;
    if (systemPermissions.userAllows) {
      missing.forEach(each => systemPermissions.granted.add(each));
    }
  }
  return Platform.OS === 'ios' && bluetooth.state.get() === 'PoweredOff'
    ? Object.fromEntries(permissions.map(each => [each, RESULTS.UNAVAILABLE]))
    : checkMultiple(permissions);
}

export async function openSettings() {
  systemPermissions.settingsOpened = true;
}
