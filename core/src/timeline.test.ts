import { expect, test } from "vitest";
import { byMonth, isOverdue, panelOn, sortDocuments, sortReminders, timelineOf } from "./timeline";

const document = (id, eventDate, type = "lab") => ({ id, type, eventDate, uploadedAt: "2027-01-05T10:00:00.000Z" });
const result = (id, takenOn, documentId = null) => ({ id, takenOn, documentId });
const reminder = (id, dueAt, completedAt = null) => ({ id, dueAt, completedAt });
const ids = (records) => records.map(({ id }) => id);
const eightHoursBehind = (moment) => new Date(Date.parse(moment) - 8 * 3600_000).toISOString().slice(0, 10);
const timeline = (records) => timelineOf({ documents: [], results: [], reminders: [], ...records }, eightHoursBehind);

test("items stand under the month they happened in, and drafts stay off", () => {
  const documents = [document("old", "2025-03-01"), document("draft", null, null), document("visit", "2026-04-02")];
  const reminders = [reminder("evening", "2026-05-01T03:00:00.000Z")];
  const months = [...byMonth(timeline({ documents, reminders }))].map(([month, items]) => [month, ids(items)]);
  expect(months).toEqual([
    ["2026-04-01", ["evening", "visit"]],
    ["2025-03-01", ["old"]],
  ]);
});

test("a report is one item, and results of other days or of no document form a panel for each day", () => {
  const records = {
    documents: [document("report", "2026-03-12")],
    results: [
      result("a", "2026-03-12", "report"),
      result("b", "2026-03-12", "report"),
      result("earlier", "2025-09-01", "report"),
      result("typed", "2025-09-01"),
    ],
  };
  expect(timeline(records).map(({ kind, date, results }) => [kind, date, ids(results)])).toEqual([
    ["document", "2026-03-12", ["a", "b"]],
    ["panel", "2025-09-01", ["earlier", "typed"]],
  ]);
  expect(ids(panelOn("2025-09-01", records))).toEqual(["earlier", "typed"]);
  expect(panelOn("2026-03-12", records)).toEqual([]);
});

test("documents without a date come first", () => {
  const documents = [document("old", "2020-01-01"), document("new", "2026-01-01"), document("draft", null)];
  expect(ids(sortDocuments(documents))).toEqual(["draft", "new", "old"]);
});

test("overdue reminders stay on top, and the last done leads the done", () => {
  const { upcoming, done } = sortReminders([
    reminder("later", "2027-06"),
    reminder("done first", "2026-02", "2026-03"),
    reminder("overdue", "2026-12"),
    reminder("done last", "2026-01", "2026-04"),
  ]);
  expect([ids(upcoming), ids(done)]).toEqual([
    ["overdue", "later"],
    ["done last", "done first"],
  ]);
  expect(ids([...upcoming, ...done].filter((each) => isOverdue(each, "2027-01")))).toEqual(["overdue"]);
});
