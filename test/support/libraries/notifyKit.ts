import {Platform} from 'react-native';
import type {Notification} from 'react-native-notify-kit';
import {PERMISSIONS, systemPermissions} from './permissions';
import {perTest} from './perTest';

export const AndroidImportance = {LOW: 2};
export const AndroidVisibility = {PUBLIC: 1};
export const AuthorizationStatus = {DENIED: 0, AUTHORIZED: 1};
export const EventType = {PRESS: 1, DELIVERED: 3};

type Observer = (event: {
  type: number;
  detail: {notification: Notification};
}) => void;

const ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
};

const rendered = (words = '') =>
  Platform.OS === 'android'
    ? words
        .replace(/<[^>]*>/g, '')
        .replace(/&#?\w+;/g, entity => ENTITIES[entity] ?? entity)
    : words;

export const notifications = perTest(() => ({
  app: 'foreground' as 'foreground' | 'background' | 'closed',
  userAllows: true,
  allowed: false,
  channels: new Set<string | undefined>(),
  tray: new Map<string | undefined, Notification>(),
  observers: {} as Record<string, Observer>,
  initial: null as {notification: Notification} | null,
  runner: async () => {},
  /** The id of the foreground service's notification, while the service runs. */
  service: undefined as string | undefined,
  /** JavaScript timers run with the screen off only while this is true. */
  taskRunning: false,
  crashed: false,

  /** As the user reads them. */
  shown() {
    return [...this.tray.values()].map(({title, body}) => ({
      title: rendered(title),
      body: rendered(body),
    }));
  },
  press(id: string) {
    const detail = {notification: this.tray.get(id)!};
    if (this.app === 'closed') {
      this.initial = detail;
    } else {
      this.observers[this.app]?.({type: EventType.PRESS, detail});
    }
  },
}));

function startService({id}: Notification) {
  if (notifications.app !== 'foreground') {
    throw new Error('ForegroundServiceStartNotAllowedException');
  }
  // A SecurityException on Android's main thread, which no JavaScript can catch.
  notifications.crashed =
    systemPermissions.androidApiLevel >= 34 &&
    !systemPermissions.granted.has(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  notifications.service = id;
  notifications.taskRunning = true;
  void notifications.runner().then(() => (notifications.taskRunning = false));
}

const settings = async () => ({
  authorizationStatus: Number(notifications.allowed),
});

export default {
  getNotificationSettings: settings,
  requestPermission() {
    notifications.allowed = notifications.userAllows;
    return settings();
  },
  async createChannel({id = ''}) {
    notifications.channels.add(id);
  },
  async displayNotification(notification: Notification) {
    const {id, android} = notification;
    if (Platform.OS === 'ios' && !notifications.allowed) {
      throw new Error('Notifications are not allowed for this application');
    }
    if (android?.asForegroundService && !notifications.service) {
      startService(notification);
    }
    if (
      notifications.allowed &&
      notifications.channels.has(android?.channelId)
    ) {
      notifications.tray.set(id, notification);
      notifications.observers[notifications.app]?.({
        type: EventType.DELIVERED,
        detail: {notification},
      });
    }
  },
  /** Answers once. */
  async getInitialNotification() {
    const {initial} = notifications;
    notifications.initial = null;
    return initial;
  },
  onForegroundEvent: (observer: Observer) =>
    (notifications.observers.foreground = observer),
  onBackgroundEvent: (observer: Observer) =>
    (notifications.observers.background = observer),
  registerForegroundService: (runner: () => Promise<void>) =>
    (notifications.runner = runner),
  /** Leaves the task running: only its own promise ends that. */
  async stopForegroundService() {
    notifications.tray.delete(notifications.service);
    notifications.service = undefined;
  },
};
