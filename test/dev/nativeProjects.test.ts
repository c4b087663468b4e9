// What android/ and ios/ repeat from elsewhere, and so can fall behind on.
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dependencies, version} from '../../package.json';
import {darkColors, lightColors} from '../../src/utils/colors';

const read = (path: string) => readFileSync(path, 'utf8');
const matches = (path: string, pattern: RegExp) =>
  [...read(path).matchAll(pattern)].map(([, found]) => found);
const permissionsIn = (manifest: string) =>
  matches(manifest, /<uses-permission\s+android:name="([^"]+)"/g);

test('the Android app decides on every permission that a library brings', () => {
  const brought = Object.keys(dependencies)
    .flatMap(name =>
      ['', 'New'].map(
        suffix =>
          `node_modules/${name}/android/src/main/AndroidManifest${suffix}.xml`,
      ),
    )
    .filter(existsSync)
    .flatMap(permissionsIn);
  const decided = permissionsIn('android/app/src/main/AndroidManifest.xml');

  expect(brought).toContain('android.permission.BLUETOOTH_SCAN');
  expect(brought.filter(permission => !decided.includes(permission))).toEqual(
    [],
  );
});

test('the iOS app has each usage string that the Bluetooth request looks for', () => {
  const wanted = matches(
    'node_modules/react-native-permissions/ios/Bluetooth/RNPermissionHandlerBluetooth.mm',
    /@"(NS\w+UsageDescription)"/g,
  );
  expect(matches('ios/Lapbeam/Info.plist', /<key>(NSBluetooth\w+)</g)).toEqual(
    wanted,
  );
});

test('the iOS app registers every font', () => {
  expect(matches('ios/Lapbeam/Info.plist', /<string>fonts\/(.+)</g)).toEqual(
    readdirSync('assets/fonts').filter(name => name.endsWith('.ttf')),
  );
});

test("the iOS app has the project's version", () => {
  expect(matches('ios/Settings.xcconfig', /MARKETING_VERSION = (.+)/g)).toEqual(
    [version],
  );
});

test("the launch screens have the app's page colours", () => {
  const pages = [lightColors.page, darkColors.page];
  const android = ['values', 'values-night'].flatMap(folder =>
    matches(`android/app/src/main/res/${folder}/themes.xml`, /"page">(.+)</g),
  );
  const ios = [0, 1].map(theme => {
    const {colors} = JSON.parse(
      read('ios/Lapbeam/Images.xcassets/Page.colorset/Contents.json'),
    );
    const {red, green, blue} = colors[theme].color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });
  expect({android, ios}).toEqual({android: pages, ios: pages});
});
