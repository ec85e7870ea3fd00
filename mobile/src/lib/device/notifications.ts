import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type { ReminderScheduler } from "@/lib/notifications/scheduler";

const CHANNEL_ID = "reminders";

// Without a handler, a notification that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once the app has a channel. */
async function ensureChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// Android reports "denied" before it has ever asked, so what counts is whether it can still ask.
const toPermission = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus) =>
  granted ? "granted" : canAskAgain ? "undetermined" : "denied";

export const scheduler: ReminderScheduler = {
  async schedule({ id, profileId, title, body, dueAt }) {
    await ensureChannel();
    return Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { id, profileId } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(dueAt), channelId: CHANNEL_ID },
    });
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
  permissionStatus: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await ensureChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null) {
      const { id, profileId } = response?.notification.request.content.data ?? {};
      if (typeof id !== "string" || typeof profileId !== "string") return;
      // It would otherwise be opened again at the next sign-in.
      Notifications.clearLastNotificationResponse();
      listener({ id, profileId });
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};

/** Null where the app cannot open them. */
export const openNotificationSettings: (() => Promise<void>) | null = () => Linking.openSettings();
