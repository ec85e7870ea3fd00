import { createMemoryScheduler } from "@/lib/notifications/memory-scheduler";
import type { ReminderScheduler } from "@/lib/notifications/scheduler";

// A browser cannot be handed a notification for later, so the page shows each one itself, while it is open.
const memory = createMemoryScheduler();

function showDue() {
  for (const { id, title, body, tap } of memory.fire(new Date().toISOString())) {
    // With one tag, several open tabs show one notification.
    const notification = new Notification(title, { body, tag: id, icon: "/icon-192.png" });
    notification.onclick = () => {
      window.focus();
      notification.close();
      tap();
    };
  }
}

async function permissionStatus() {
  // Safari on an iPhone has no notifications for pages.
  if (!("Notification" in window)) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

export const scheduler: ReminderScheduler = {
  ...memory,
  permissionStatus,
  requestPermission: () => Notification.requestPermission().then(permissionStatus),
  onOpen(listener) {
    // The clock is read each second, since a long timer runs late after the computer has slept.
    const clock = setInterval(showDue, 1000);
    const stopListening = memory.onOpen(listener);
    return () => {
      clearInterval(clock);
      stopListening();
    };
  },
};

export const openNotificationSettings = null;
