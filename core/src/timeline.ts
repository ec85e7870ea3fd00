import { needsDetails, type HealthDocument, type Records, type Reminder, type Result } from "./records";
import { descending, groupBy } from "./sorting";

export type TimelineItem = { id: string; date: string } & (
  | { kind: "document"; document: HealthDocument; results: Result[] }
  | { kind: "panel"; results: Result[] }
  | { kind: "reminder"; reminder: Reminder }
);

/** A document stands for its results of the same day. All others form one panel for each day. */
function placeResults(documents: HealthDocument[], results: Result[]) {
  const dates = new Map(documents.map((document) => [document.id, needsDetails(document) ? null : document.eventDate]));
  const byDocument = groupBy(results, ({ documentId, takenOn }) =>
    documentId !== null && dates.get(documentId) === takenOn ? documentId : null,
  );
  return { byDocument, panels: groupBy(byDocument.get(null) ?? [], ({ takenOn }) => takenOn) };
}

export function panelOn(date: string, { documents, results }: Pick<Records, "documents" | "results">) {
  return placeResults(documents, results).panels.get(date) ?? [];
}

const dueAtOf = (item: TimelineItem) => (item.kind === "reminder" ? item.reminder.dueAt : "");

/** Everything by when it happened, latest first. `localDate` gives the day that a reminder falls on for the reader. */
export function timelineOf(
  { documents, results, reminders }: Pick<Records, "documents" | "results" | "reminders">,
  localDate: (moment: string) => string,
): TimelineItem[] {
  const { byDocument, panels } = placeResults(documents, results);
  const items: TimelineItem[] = [];
  for (const document of documents) {
    const { id, type, eventDate: date } = document;
    if (type && date) items.push({ kind: "document", id, date, document, results: byDocument.get(id) ?? [] });
  }
  for (const [date, results] of panels) items.push({ kind: "panel", id: date, date, results });
  for (const reminder of reminders) {
    items.push({ kind: "reminder", id: reminder.id, date: localDate(reminder.dueAt), reminder });
  }
  return items.sort(
    (a, b) => descending(a.date, b.date) || descending(dueAtOf(a), dueAtOf(b)) || descending(a.id, b.id),
  );
}

/** Sorted items under the first day of their month. */
export const byMonth = (items: TimelineItem[]) => groupBy(items, ({ date }) => `${date.slice(0, 7)}-01`);

/** Latest first, after those that have no date yet. */
export function sortDocuments(documents: HealthDocument[]) {
  const dateOf = ({ eventDate }: HealthDocument) => eventDate ?? "9999";
  return [...documents].sort((a, b) => descending(dateOf(a), dateOf(b)) || descending(a.uploadedAt, b.uploadedAt));
}

/** Open reminders by due time, so that overdue ones stay on top, and done ones from the last done. */
export function sortReminders(reminders: Reminder[]) {
  const soonestFirst = [...reminders].sort((a, b) => descending(b.dueAt, a.dueAt) || descending(a.id, b.id));
  return {
    upcoming: soonestFirst.filter(({ completedAt }) => completedAt === null),
    done: soonestFirst
      .filter(({ completedAt }) => completedAt !== null)
      .sort((a, b) => descending(a.completedAt ?? "", b.completedAt ?? "")),
  };
}

export const isOverdue = ({ dueAt, completedAt }: Reminder, now: string) => completedAt === null && dueAt <= now;
