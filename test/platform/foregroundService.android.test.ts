import {notifications, systemPermissions} from '../support/libraries';
import {createForegroundService} from '../../src/platform/native/foregroundService';
import {createNotifier} from '../../src/platform/native/notifier';
import {permissions} from '../../src/platform/native/permissions';
import {settled} from '../support/settled';

const notice = {title: '200 m <laps>', body: 'Latest 30.66', startedAt: 1};
const running = {service: 'session', taskRunning: true, crashed: false};
const stopped = {service: undefined, taskRunning: false, crashed: false};

beforeEach(() => permissions.requestBluetooth());

test('timers run, behind one notification that follows the session, until it stops', async () => {
  const service = createForegroundService();
  await service.show(notice);
  await settled();
  expect(notifications.shown()).toEqual([
    {title: notice.title, body: 'Latest 30.66'},
  ]);

  notifications.app = 'background';
  await service.show({...notice, body: 'Latest 29.84'});
  expect(notifications.shown()).toEqual([
    {title: notice.title, body: 'Latest 29.84'},
  ]);
  expect(notifications).toMatchObject(running);

  await service.stop();
  await settled();
  expect(notifications.shown()).toEqual([]);
  expect(notifications).toMatchObject(stopped);
});

test('a session stopped as it starts leaves nothing behind', async () => {
  const service = createForegroundService();
  void service.show(notice);
  void service.stop();
  await settled();
  expect(notifications).toMatchObject(stopped);
});

test('it runs for a user who refuses notifications', async () => {
  notifications.userAllows = false;
  await createForegroundService().show(notice);
  await settled();
  expect(notifications).toMatchObject(running);
});

test('a session resumed without Bluetooth permission does not crash the app', async () => {
  systemPermissions.granted.clear();
  await createForegroundService().show(notice);
  expect(notifications).toMatchObject(stopped);
});

test('refused in the background, it starts once the app is in front', async () => {
  const service = createForegroundService();
  notifications.app = 'background';
  await service.show(notice);
  expect(notifications).toMatchObject(stopped);

  notifications.app = 'foreground';
  await service.show(notice);
  await settled();
  expect(notifications).toMatchObject(running);
});

test('a press on its notification does not open the shared inbox', async () => {
  const onOpened = jest.fn();
  createNotifier().onMessage(onOpened);
  await createForegroundService().show(notice);
  await settled();
  notifications.press('session');
  expect(onOpened).not.toHaveBeenCalled();
});
