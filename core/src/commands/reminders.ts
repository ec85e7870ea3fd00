import { occurrenceId } from "../ids";
import type { Records, Reminder } from "../records";
import { nextDueAt } from "../repeats";
import type { ReminderCreate, ReminderEdit } from "../schemas";
import { edited, found, withId, type Changes, type CommandContext, type WithId } from "./changes";
import { biomarkerLink, documentLink } from "./links";

type ReminderRecords = Pick<Records, "documents" | "biomarkers" | "reminders">;

function putReminder(records: ReminderRecords, reminder: Reminder, context: CommandContext): Changes {
  const { profileId, linkedDocumentId, linkedBiomarkerId, repeat, repeatMonths } = reminder;
  const settled = {
    ...reminder,
    repeatMonths: repeat === "months_n" ? repeatMonths : null,
    linkedDocumentId: documentLink(records, profileId, linkedDocumentId, context)?.id ?? null,
    linkedBiomarkerId: biomarkerLink(records, profileId, linkedBiomarkerId, context)?.id ?? null,
  };
  return { put: { reminders: [settled] } };
}

export function createReminder(records: ReminderRecords, input: WithId<ReminderCreate>, context: CommandContext) {
  const { id, profileId, title, category, dueAt, repeat = "none", repeatMonths = null, timeZone = "UTC" } = input;
  if (withId(records.reminders, id) || context.wasDeleted(id)) return {};
  const reminder: Reminder = {
    id,
    profileId,
    title,
    category,
    dueAt,
    repeat,
    repeatMonths,
    linkedDocumentId: input.linkedDocumentId ?? null,
    linkedBiomarkerId: input.linkedBiomarkerId ?? null,
    completedAt: null,
    seriesId: id,
    occurrence: 0,
    anchorAt: dueAt,
    timeZone,
    createdAt: context.now,
  };
  return putReminder(records, reminder, context);
}

export function editReminder(records: ReminderRecords, { id, ...edit }: WithId<ReminderEdit>, context: CommandContext) {
  const before = found(withId(records.reminders, id), "reminder");
  const after = edited(before, edit);
  if (after.dueAt !== before.dueAt || after.repeat !== before.repeat) after.anchorAt = after.dueAt;
  return putReminder(records, after, context);
}

/** Marks it done and, if it repeats, makes its one successor. */
export function completeReminder(
  { reminders }: Pick<Records, "reminders">,
  { id, completedAt }: { id: string; completedAt?: string },
  { now, wasDeleted }: CommandContext,
): Changes {
  const reminder = found(withId(reminders, id), "reminder");
  if (reminder.completedAt !== null) return {};
  const done = { ...reminder, completedAt: completedAt ?? now };

  const dueAt = nextDueAt(reminder);
  const occurrence = reminder.occurrence + 1;
  const nextId = occurrenceId(reminder.seriesId, occurrence);
  if (dueAt === null || withId(reminders, nextId) || wasDeleted(nextId)) return { put: { reminders: [done] } };
  return { put: { reminders: [done, { ...reminder, id: nextId, occurrence, dueAt, createdAt: now }] } };
}

/** Undoes a wrong tap on "done". A successor that was made stays. */
export function reopenReminder({ reminders }: Pick<Records, "reminders">, { id }: { id: string }): Changes {
  return { put: { reminders: [{ ...found(withId(reminders, id), "reminder"), completedAt: null }] } };
}

export function deleteReminder(_records: unknown, { id }: { id: string }): Changes {
  return { remove: { reminders: [id] } };
}
