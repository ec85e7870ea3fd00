export type NotificationPermission = "granted" | "denied" | "undetermined";

/** Which reminder a notification is about. */
export interface ReminderAddress {
  id: string;
  profileId: string;
}

export interface DueReminder extends ReminderAddress {
  title: string;
  body: string;
  dueAt: string;
}

export interface ReminderScheduler {
  /** Gives the notification's id on this device. */
  schedule(reminder: DueReminder): Promise<string>;
  cancel(localNotificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  permissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports taps on notifications, the one that started the app included, until the returned function is called. */
  onOpen(listener: (reminder: ReminderAddress) => void): () => void;
}
