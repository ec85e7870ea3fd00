import type { CommandInput, CommandName } from "@lab-tracker/core";
import type { WriteRequest } from "./client";
import { requestsFor } from "./collection";

const profiles = requestsFor("profiles");
const documents = requestsFor("documents");
const biomarkers = requestsFor("biomarkers");
const results = requestsFor("results");
const reminders = requestsFor("reminders");

const REQUESTS: { [Name in CommandName]: (input: CommandInput<Name>) => WriteRequest } = {
  createProfile: ({ ownerId, ...input }) => profiles.create(input, "documents", "biomarkers", "results", "reminders"),
  editProfile: profiles.edit,
  deleteProfile: profiles.remove,

  createDocument: documents.create,
  editDocument: (input) => (input.moveResults ? documents.edit(input, "results") : documents.edit(input)),
  discardReview: (input) => documents.act("discard", input),
  moveDocument: (input) => documents.act("move", input, "reminders"),
  deleteDocument: (input) => ({
    ...documents.remove(input, "results", "reminders"),
    params: { results: input.keepResults ? "keep" : "delete" },
  }),

  createBiomarker: biomarkers.create,
  editBiomarker: biomarkers.edit,
  mergeBiomarkers: (input) => biomarkers.act("merge", input, "results", "reminders"),
  deleteBiomarker: (input) => biomarkers.remove(input, "results", "reminders"),

  createResult: (input) => results.create(input, "biomarkers"),
  editResult: results.edit,
  deleteResult: results.remove,
  saveResults: (input) => ({ ...results.create(input, "biomarkers", "documents"), url: "/results/save" }),

  createReminder: reminders.create,
  editReminder: reminders.edit,
  completeReminder: (input) => reminders.act("complete", input),
  reopenReminder: (input) => reminders.act("reopen", input),
  deleteReminder: reminders.remove,
};

export const requestOf = <Name extends CommandName>(name: Name, input: CommandInput<Name>) => REQUESTS[name](input);
