import {createEmitter} from '../../services/observable';
import type {Notifier, NotifierMessage} from '../../services/ports';

// Safari on an iPhone has no notifications outside an installed app.
const permission = (): NotificationPermission =>
  'Notification' in window ? Notification.permission : 'denied';

export function createNotifier(): Notifier {
  const opened = createEmitter<NotifierMessage>();

  function show(message: NotifierMessage): void {
    const {id, title, body} = message;
    const notification = new Notification(title, {body, tag: id});
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      opened.emit(message);
    });
  }

  return {
    onMessage: opened.subscribe,
    async register() {
      if (permission() === 'default') {
        await Notification.requestPermission();
      }
    },
    async notify(message) {
      if (permission() !== 'granted') {
        return;
      }
      try {
        show(message);
      } catch {
        // Chrome on Android lets no page construct a notification. The inbox's badge remains.
      }
    },
  };
}
