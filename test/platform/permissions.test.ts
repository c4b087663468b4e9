import {bluetooth, systemPermissions} from '../support/libraries';
import {Platform} from 'react-native';
import {permissions} from '../../src/platform/native/permissions';

const systems =
  Platform.OS === 'ios'
    ? [{name: 'iOS', apiLevel: 0, asked: ['BLUETOOTH']}]
    : [
        {name: 'Android 11', apiLevel: 30, asked: ['ACCESS_FINE_LOCATION']},
        {
          name: 'Android 12',
          apiLevel: 31,
          asked: ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'],
        },
      ];

test.each(systems)(
  '$name is asked for what Bluetooth needs, and only when the user acts',
  async ({apiLevel, asked}) => {
    systemPermissions.androidApiLevel = apiLevel;
    expect(await permissions.hasBluetooth()).toBe(false);
    expect(systemPermissions.prompts).toBe(0);

    expect(await permissions.requestBluetooth()).toBe(true);
    expect(await permissions.hasBluetooth()).toBe(true);
    expect([...systemPermissions.granted]).toEqual(
      asked.map(name => `${Platform.OS}.permission.${name}`),
    );
  },
);

test('Bluetooth that is switched off is not taken for a refusal', async () => {
  bluetooth.state.set('PoweredOff');
  expect(await permissions.requestBluetooth()).toBe(true);
});

test("after refusals, the way on is the system's settings", async () => {
  systemPermissions.userAllows = false;
  for (let attempt = 0; attempt < 3; attempt++) {
    expect(await permissions.requestBluetooth()).toBe(false);
  }
  await permissions.openSettings!();
  expect(systemPermissions.settingsOpened).toBe(true);
});
