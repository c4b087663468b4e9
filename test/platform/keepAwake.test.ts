import {screenLock} from '../support/libraries';
import {browser} from '../support/libraries/browser';
import {createKeepAwake} from '../../src/platform/native/keepAwake';
import {keepAwake as webKeepAwake} from '../../src/platform/web/keepAwake';
import {settled} from '../support/settled';

test.each([
  {
    on: 'a phone',
    keepAwake: createKeepAwake(),
    awake: () => screenLock.keptAwake,
  },
  {
    on: 'the web',
    keepAwake: webKeepAwake,
    awake: () => browser.wakeLocks.size > 0,
  },
])(
  'on $on, the screen stays on until the last hold ends',
  async ({keepAwake, awake}) => {
    const leaveLive = keepAwake.hold();
    const leaveFullScreen = keepAwake.hold();
    leaveFullScreen();
    leaveFullScreen();
    await settled();
    expect(awake()).toBe(true);

    leaveLive();
    await settled();
    expect(awake()).toBe(false);
  },
);

test('a page that comes back into view keeps the screen on again, until released', async () => {
  const release = webKeepAwake.hold();
  browser.setVisible(false);
  browser.setVisible(true);
  expect(browser.wakeLocks.size).toBe(1);

  release();
  browser.setVisible(true);
  await settled();
  expect(browser.wakeLocks.size).toBe(0);
});
