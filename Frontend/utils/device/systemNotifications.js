import * as Notifications from 'expo-notifications';

// The phone's notifications. All are local: no push service is involved. Each is
// `{ id, title, body, notice }`, where `notice` is what a tap on it opens.

const contentOf = ({ title, body, notice }) => ({ title, body, sound: true, data: { notice } });

function permissionOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

export const systemNotifications = {
  /** granted, askable or denied. The web twin can also say unavailable. */
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  ask: async () => permissionOf(await Notifications.requestPermissionsAsync()),

  /** Android lists these in its settings, and shows its permission prompt only once one exists. */
  async nameChannels(names) {
    for (const [id, name] of Object.entries(names)) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(id, { name, importance });
    }
  },

  /** Shows one at once, in place of any with its `id`. */
  raise: (notification) =>
    Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: contentOf(notification),
      trigger: { channelId: 'news' },
    }),

  /** Leaves only these waiting, each until its `at` on the device's clock. Null on the web. */
  async schedule(reminders) {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      const isWanted = reminders.some(({ id }) => id === identifier);
      if (!isWanted) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    // One whose time has passed is left as it is: it has rung, or Android has yet to deliver it.
    for (const reminder of reminders.filter(({ at }) => at > Date.now())) {
      await Notifications.scheduleNotificationAsync({
        identifier: reminder.id,
        content: contentOf(reminder),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.at,
          channelId: 'calls',
        },
      });
    }
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Gives `onTap` the `notice` of each one that is tapped, the one that opened the app included. */
  listen(onTap) {
    const shown = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };
    Notifications.setNotificationHandler({
      handleNotification: async () => ({ ...shown, shouldSetBadge: false }),
    });
    function relay(response) {
      const notice = response?.notification.request.content.data?.notice;
      if (!notice) return;
      Notifications.clearLastNotificationResponse();
      onTap(notice);
    }
    relay(Notifications.getLastNotificationResponse());
    Notifications.addNotificationResponseReceivedListener(relay);
  },
};
