import { descending } from "@lab-tracker/core";
import type { DueReminder, ReminderScheduler } from "./scheduler";

/** iOS keeps 64 waiting notifications, and drops the rest. */
export const MOST_SCHEDULED = 60;

/** Keeps a scheduler's notifications equal to the open reminders. Calls take effect one after another. */
export function createPlanner(scheduler: ReminderScheduler) {
  // Each `localNotificationId`, under everything that its notification says. It stays on the device that made it.
  const planned = new Map<string, string>();
  let isRebuilt = false;
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn(work: () => Promise<void>) {
    const turn = lastTurn.then(work, work);
    lastTurn = turn;
    return turn;
  }

  async function clear() {
    await scheduler.cancelAll();
    planned.clear();
    isRebuilt = true;
  }

  async function plan(reminders: DueReminder[]) {
    // What an earlier run of the app scheduled may have changed since, on another device.
    if (!isRebuilt) await clear();
    const now = new Date().toISOString();
    const keyed = reminders.map((reminder) => ({ reminder, key: JSON.stringify(reminder) }));
    const coming = keyed
      .filter(({ reminder }) => reminder.dueAt > now)
      .sort((a, b) => descending(b.reminder.dueAt, a.reminder.dueAt))
      .slice(0, MOST_SCHEDULED);
    // One that has just fallen due may not have been delivered yet, so it is left alone.
    const kept = new Set([...coming, ...keyed.filter(({ reminder }) => reminder.dueAt <= now)].map(({ key }) => key));

    for (const [key, localNotificationId] of planned) {
      if (kept.has(key)) continue;
      await scheduler.cancel(localNotificationId);
      planned.delete(key);
    }
    for (const { reminder, key } of coming) {
      if (!planned.has(key)) planned.set(key, await scheduler.schedule(reminder));
    }
  }

  return { plan: (reminders: DueReminder[]) => inTurn(() => plan(reminders)), clear: () => inTurn(clear) };
}
