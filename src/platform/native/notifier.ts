import type {Event, Notification} from 'react-native-notify-kit';
import notifee, {AuthorizationStatus, EventType} from 'react-native-notify-kit';
import type {Listener} from '../../services/observable';
import {createEmitter} from '../../services/observable';
import type {Notifier, NotifierMessage} from '../../services/ports';
import {displayNotification} from './notification';

const CHANNEL = {id: 'shares', name: 'Shared with you'};

/** A press on a running session's notification comes the same way, and holds no message. */
function deliver(
  pressed: Notification | undefined,
  listener: Listener<NotifierMessage>,
): void {
  const message = pressed?.data?.message;
  if (typeof message === 'string') {
    listener(JSON.parse(message));
  }
}

const pressedMessages = createEmitter<NotifierMessage>();

async function handleEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    deliver(detail.notification, pressedMessages.emit);
  }
}

/** Call from the entry point: Android runs the handler in a headless task, which renders nothing. */
export function registerBackgroundNotificationHandler(): void {
  notifee.onBackgroundEvent(handleEvent);
}

export function createNotifier(): Notifier {
  notifee.onForegroundEvent(handleEvent);

  return {
    async register() {
      await notifee.requestPermission();
    },

    async notify(message) {
      const {authorizationStatus} = await notifee.getNotificationSettings();
      if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
        await displayNotification(CHANNEL, {
          ...message,
          data: {message: JSON.stringify(message)},
        });
      }
    },

    onMessage(handler) {
      // The press that started the app came before anything listened.
      void notifee
        .getInitialNotification()
        .then(initial => deliver(initial?.notification, handler));
      return pressedMessages.subscribe(handler);
    },
  };
}
