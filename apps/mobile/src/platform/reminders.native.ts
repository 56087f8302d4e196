import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminders } from './reminders.types';

type Notifications = typeof ExpoNotifications;

const CHANNEL_ID = 'reminders';

let lastTurn: Promise<unknown> = Promise.resolve();

/** One at a time, or two renewals would both add theirs. The module loads on first use: it has side effects. */
function inTurn<Value>(work: (notifications: Notifications) => Promise<Value>): Promise<Value> {
  const turn = lastTurn.then(async () => work(await import('expo-notifications')));
  lastTurn = turn.catch(() => {});
  return turn;
}

async function nameChannel(notifications: Notifications, name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: notifications.AndroidImportance.DEFAULT,
  });
}

export const reminders: Reminders = {
  isSupported: true,

  askPermission: (channel) =>
    inTurn(async (notifications) => {
      // Android 13 asks only once the app has a channel.
      await nameChannel(notifications, channel);
      return (await notifications.requestPermissionsAsync()).granted;
    }),

  replaceAll: (momentsMs, { channel, title, body }) =>
    inTurn(async (notifications) => {
      await nameChannel(notifications, channel);
      await notifications.cancelAllScheduledNotificationsAsync();
      for (const date of momentsMs.filter((ms) => ms > Date.now())) {
        await notifications.scheduleNotificationAsync({
          content: { title, body },
          trigger: { type: notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
        });
      }
    }),

  cancelAll: () => inTurn((notifications) => notifications.cancelAllScheduledNotificationsAsync()),
};
