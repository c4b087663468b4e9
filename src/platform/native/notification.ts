import escapeHtml from 'escape-html';
import {Platform} from 'react-native';
import type {AndroidChannel, Notification} from 'react-native-notify-kit';
import notifee from 'react-native-notify-kit';

// Android reads a notification's words as HTML.
const asText = (words = ''): string =>
  Platform.OS === 'android' ? escapeHtml(words) : words;

export async function displayNotification(
  channel: AndroidChannel,
  {title, body, android, ...rest}: Notification,
): Promise<void> {
  // Android drops a notification whose channel does not exist yet.
  await notifee.createChannel(channel);
  await notifee.displayNotification({
    ...rest,
    title: asText(title),
    body: asText(body),
    android: {...android, channelId: channel.id, smallIcon: 'ic_notification'},
  });
}
