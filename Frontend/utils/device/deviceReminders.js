import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { logFailure } from '../state/deviceLog';

const CHANNEL = 'calls';

async function askToNotify(channelName) {
  // Android shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

function openLinkOf(response) {
  const url = response?.notification.request.content.data?.url;
  if (!url) return;
  Notifications.clearLastNotificationResponse();
  Linking.openURL(url).catch(logFailure('device', 'open reminder'));
}

/** The phone's scheduled notifications. They are local: no push service is involved. */
export const deviceReminders = {
  /** Leaves exactly these set: `[{ id, at, title, body, url }]`, `at` on the device's clock. */
  async replaceAll(reminders, channelName) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (reminders.length === 0 || !(await askToNotify(channelName))) return;
    for (const { id, at, title, body, url } of reminders) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { url } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      });
    }
  },

  /** Shows reminders while the app is open too, and opens the link of one that is tapped. */
  listen() {
    const shown = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };
    Notifications.setNotificationHandler({
      handleNotification: async () => ({ ...shown, shouldSetBadge: false }),
    });
    openLinkOf(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(openLinkOf);
    return () => subscription.remove();
  },
};
