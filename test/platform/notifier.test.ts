import {notifications} from '../support/libraries';
import {browser} from '../support/libraries/browser';
import {
  createNotifier as createPhoneNotifier,
  registerBackgroundNotificationHandler,
} from '../../src/platform/native/notifier';
import {createNotifier as createWebNotifier} from '../../src/platform/web/notifier';
import {settled} from '../support/settled';

const title = 'From <b>Ruben</b>';
const body = 'Starts &amp; hurdles';
const message = {id: 'share-1', title, body};

describe.each([
  {
    on: 'a phone',
    create: createPhoneNotifier,
    system: notifications,
    shown: () => notifications.shown(),
    press: (id: string) => notifications.press(id),
  },
  {
    on: 'the web',
    create: createWebNotifier,
    system: browser,
    shown: () => [...browser.notifications.values()],
    press: (id: string) =>
      browser.notifications.get(id)!.dispatchEvent(new Event('click')),
  },
])('notifications on $on', ({create, system, shown, press}) => {
  test('a message reads as it was typed, and is heard only when opened', async () => {
    const notifier = create();
    const onOpened = jest.fn();
    notifier.onMessage(onOpened);
    await notifier.register();
    await notifier.notify(message);
    expect(shown()).toMatchObject([{title, body}]);
    expect(onOpened).not.toHaveBeenCalled();

    press(message.id);
    expect(onOpened.mock.calls).toEqual([[message]]);
  });

  test('after a refusal, nothing is shown and nothing fails', async () => {
    system.userAllows = false;
    const notifier = create();
    await notifier.register();
    await notifier.notify(message);
    expect(shown()).toEqual([]);
  });
});

test.each(['background', 'closed'] as const)(
  'a phone hears, once, a message opened while the app is: %s',
  async app => {
    registerBackgroundNotificationHandler();
    const notifier = createPhoneNotifier();
    const onOpened = jest.fn();
    await notifier.register();
    await notifier.notify(message);
    notifier.onMessage(onOpened);

    notifications.app = app;
    notifications.press(message.id);
    createPhoneNotifier().onMessage(onOpened);
    createPhoneNotifier().onMessage(onOpened);
    await settled();
    expect(onOpened.mock.calls).toEqual([[message]]);
  },
);
