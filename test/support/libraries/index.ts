// Import this before any adapter. It puts a double in place of each device library, and gives a
// test the phone behind them, which is new for each test.
import './asyncStorage';
import {bluetooth} from './blePlx';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fs';
import {keychain} from './keychain';
import {connection} from './netinfo';
import {notifications} from './notifyKit';
import {systemPermissions} from './permissions';
import {shareSheet} from './share';
import {voice} from './speech';
import {screenLock} from './keepAwake';
import {wearable} from './wearConnectivity';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fs'));
jest.mock('@mhpdev/react-native-speech', () => require('./speech'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./asyncStorage'),
);
jest.mock('@react-native-community/netinfo', () => require('./netinfo'));
jest.mock('@react-native-documents/picker', () => require('./documentPicker'));
jest.mock('@sayem314/react-native-keep-awake', () => require('./keepAwake'));
jest.mock('react-native-ble-plx', () => require('./blePlx'));
jest.mock('react-native-html-to-pdf', () => require('./htmlToPdf'));
jest.mock('react-native-keychain', () => require('./keychain'));
jest.mock('react-native-notify-kit', () => require('./notifyKit'));
jest.mock('react-native-permissions', () => require('./permissions'));
jest.mock('react-native-share', () => require('./share'));
jest.mock('react-native-wear-connectivity', () =>
  require('./wearConnectivity'),
);

export {
  bluetooth,
  connection,
  documentPicker,
  fileSystem,
  keychain,
  notifications,
  screenLock,
  shareSheet,
  systemPermissions,
  voice,
  wearable,
};
