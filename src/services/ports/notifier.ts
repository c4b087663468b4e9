import type {Listener, Unsubscribe} from '../observable';

export interface NotifierMessage {
  id: string;
  title: string;
  body: string;
}

export interface Notifier {
  /** Asks for permission to notify. A refusal is no error. */
  register(): Promise<void>;
  notify(message: NotifierMessage): Promise<void>;
  /** Hears each message that the user opens. */
  onMessage(handler: Listener<NotifierMessage>): Unsubscribe;
}
