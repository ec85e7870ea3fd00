import type { Records } from "../records";
import { createBiomarker, deleteBiomarker, editBiomarker, mergeBiomarkers } from "./biomarkers";
import type { Changes, CommandContext } from "./changes";
import { createDocument, deleteDocument, discardReview, editDocument, moveDocument } from "./documents";
import { createProfile, deleteProfile, editProfile } from "./profiles";
import { completeReminder, createReminder, deleteReminder, editReminder, reopenReminder } from "./reminders";
import { createResult, deleteResult, editResult } from "./results";
import { saveResults } from "./save";

export { applyChanges, Refusal, type Changes, type CommandContext } from "./changes";

/** Every write, as a pure function of the records it needs. Outboxes store these names, so they must not change. */
export const commands = {
  createProfile,
  editProfile,
  deleteProfile,
  createDocument,
  editDocument,
  discardReview,
  moveDocument,
  deleteDocument,
  createBiomarker,
  editBiomarker,
  mergeBiomarkers,
  deleteBiomarker,
  createResult,
  editResult,
  deleteResult,
  saveResults,
  createReminder,
  editReminder,
  completeReminder,
  reopenReminder,
  deleteReminder,
};

export type CommandName = keyof typeof commands;
export type CommandInput<Name extends CommandName> = Parameters<(typeof commands)[Name]>[1];

const byName: {
  [Name in CommandName]: (records: Records, input: CommandInput<Name>, context: CommandContext) => Changes;
} = commands;

export function runCommand<Name extends CommandName>(
  name: Name,
  records: Records,
  input: CommandInput<Name>,
  context: CommandContext,
): Changes {
  return byName[name](records, input, context);
}
