import type { Href } from "expo-router";
import { countOf } from "@/lib/format";
import type { Entry } from "@/lib/sync/entry";

const LABELS: Record<Exclude<Entry["name"], "saveResults">, string> = {
  upload: "Upload a document",
  read: "Read a report",
  createProfile: "Add a profile",
  editProfile: "Edit a profile",
  deleteProfile: "Delete a profile",
  createDocument: "Add a document",
  editDocument: "Edit a document",
  discardReview: "Discard a review",
  moveDocument: "Move a document",
  deleteDocument: "Delete a document",
  createBiomarker: "Add a biomarker",
  editBiomarker: "Edit a biomarker",
  mergeBiomarkers: "Merge two biomarkers",
  deleteBiomarker: "Delete a biomarker",
  createResult: "Add a result",
  editResult: "Edit a result",
  deleteResult: "Delete a result",
  createReminder: "Add a reminder",
  editReminder: "Edit a reminder",
  completeReminder: "Mark a reminder done",
  reopenReminder: "Reopen a reminder",
  deleteReminder: "Delete a reminder",
};

export const labelOf = (entry: Entry) =>
  entry.name === "saveResults" ? `Save ${countOf(entry.input.rows.length, "result")}` : LABELS[entry.name];

/** The screen on which a refused create or edit can be corrected. */
export function correctionRoute(entry: Entry) {
  const kind = /^(?:create|edit)(\w+)/.exec(entry.name)?.[1]?.toLowerCase();
  return kind && "id" in entry.input ? (`/${kind}/${entry.input.id}` as Href) : undefined;
}
