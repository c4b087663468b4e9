import {systemPermissions} from '../support/libraries';
import {Platform} from 'react-native';
import {createNativePlatform} from '../../src/platform/native';
import {testStorage} from '../support/storageSuite';

const createPlatform = () => createNativePlatform('https://club.example');

test('only Android has a watch and a foreground service, and nothing prompts at launch', () => {
  const {watch, foregroundService} = createPlatform();
  const android = Platform.OS === 'android';
  expect([!!watch, !!foregroundService]).toEqual([android, android]);
  expect(systemPermissions.prompts).toBe(0);
});

describe('storage on a phone', () =>
  testStorage(name => createPlatform().openStorage(name)));
