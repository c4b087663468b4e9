import notifee, {
  AndroidImportance,
  AndroidVisibility,
} from 'react-native-notify-kit';
import type {ForegroundService, SessionNotice} from '../../services/ports';
import {createSerialQueue} from '../../services/serialQueue';
import {displayNotification} from './notification';
import {permissions} from './permissions';

const CHANNEL = {
  id: 'session',
  name: 'Running session',
  importance: AndroidImportance.LOW,
  vibration: false,
};

const display = ({title, body, startedAt}: SessionNotice): Promise<void> =>
  displayNotification(CHANNEL, {
    id: 'session',
    title,
    body,
    android: {
      asForegroundService: true,
      onlyAlertOnce: true,
      showChronometer: true,
      timestamp: startedAt,
      visibility: AndroidVisibility.PUBLIC,
    },
  });

export function createForegroundService(): ForegroundService {
  let shown: SessionNotice | null = null;
  let asked = false;
  let endTask = () => {};
  const enqueue = createSerialQueue();

  // With the screen off, JavaScript timers run only while this task does.
  notifee.registerForegroundService(async () => {
    if (shown) {
      await new Promise<void>(resolve => (endTask = resolve));
    }
  });

  // In order, so that a late change cannot start a stopped service again. Android refuses to
  // start one from the background: timing goes on, and the next notice tries again.
  const enqueueIgnoringErrors = (step: () => Promise<void>): Promise<void> =>
    enqueue(step).catch(() => {});

  // The service runs without this permission, but unseen.
  async function askToBeSeen(): Promise<void> {
    await notifee.requestPermission();
    await enqueueIgnoringErrors(async () =>
      shown ? display(shown) : undefined,
    );
  }

  async function show(notice: SessionNotice): Promise<void> {
    // Android 14 ends an app that starts this type of service without Bluetooth permission.
    if (!(await permissions.hasBluetooth())) {
      return;
    }
    shown = notice;
    await display(notice);
    if (!asked) {
      asked = true;
      askToBeSeen().catch(() => {});
    }
  }

  async function stop(): Promise<void> {
    if (shown) {
      shown = null;
      await notifee.stopForegroundService();
      endTask();
    }
  }

  return {
    show: notice => enqueueIgnoringErrors(() => show(notice)),
    stop: () => enqueueIgnoringErrors(stop),
  };
}
