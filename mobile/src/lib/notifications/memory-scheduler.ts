import type { DueReminder, ReminderAddress, ReminderScheduler } from "./scheduler";

/** Keeps what is scheduled in memory, until a test or a browser's clock fires it. */
export function createMemoryScheduler() {
  const scheduled = new Map<string, DueReminder>();
  const listeners = new Set<(reminder: ReminderAddress) => void>();
  let count = 0;

  const scheduler: ReminderScheduler = {
    async schedule(reminder) {
      const localNotificationId = `notification-${++count}`;
      scheduled.set(localNotificationId, reminder);
      return localNotificationId;
    },
    cancel: async (localNotificationId) => void scheduled.delete(localNotificationId),
    cancelAll: async () => scheduled.clear(),
    permissionStatus: async () => "granted",
    requestPermission: async () => "granted",
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  /** Delivers what is due by then, each with a way to tap it. */
  function fire(now: string) {
    return [...scheduled]
      .filter(([, { dueAt }]) => dueAt <= now)
      .map(([localNotificationId, reminder]) => {
        scheduled.delete(localNotificationId);
        return { ...reminder, tap: () => listeners.forEach((listener) => listener(reminder)) };
      });
  }

  return { ...scheduler, scheduled, fire };
}
