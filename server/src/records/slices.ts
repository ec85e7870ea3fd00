import {
  COLLECTIONS,
  resultIdForRow,
  type Collection,
  type CommandInput,
  type CommandName,
  type Records,
} from "@lab-tracker/core";
import { eq, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { OwnerScope } from "../db/owners";
import { biomarkers, documents, reminders, results } from "../db/schema";
import { inProfile, selectRecords, withIds } from "./queries";

/** Which records of each collection a command looks at. It sees none of a collection that is left out. */
type Slice = Partial<Record<Collection, SQL>>;

const only =
  (collection: Collection) =>
  ({ id }: { id: string }): Slice => ({ [collection]: withIds(collection, id) });

const aroundDocument = ({ id }: { id: string }): Slice => ({
  documents: withIds("documents", id),
  results: eq(results.documentId, id),
  reminders: eq(reminders.linkedDocumentId, id),
});

const ofBiomarker = (column: SQLWrapper, id: string) =>
  sql`(select ${column} from ${biomarkers} where ${withIds("biomarkers", id)})`;

const aroundBiomarker = ({ id, intoId }: { id: string; intoId?: string }): Slice => ({
  biomarkers: withIds("biomarkers", id, intoId),
  results: eq(results.biomarkerId, ofBiomarker(biomarkers.id, id)),
  reminders: eq(reminders.linkedBiomarkerId, ofBiomarker(biomarkers.id, id)),
});

const ofReminder = (column: SQLWrapper, id: string) =>
  sql`(select ${column} from ${reminders} where ${eq(reminders.id, id)})`;

/** The reminder with its links, both those it has and those it is given. */
const aroundReminder = (input: CommandInput<"editReminder">): Slice => ({
  reminders: withIds("reminders", input.id),
  documents: or(
    withIds("documents", input.linkedDocumentId),
    eq(documents.id, ofReminder(reminders.linkedDocumentId, input.id)),
  ),
  biomarkers: or(
    withIds("biomarkers", input.linkedBiomarkerId),
    eq(biomarkers.id, ofReminder(reminders.linkedBiomarkerId, input.id)),
  ),
});

const SLICES: { [Name in CommandName]: (input: CommandInput<Name>) => Slice } = {
  createProfile: only("profiles"),
  editProfile: only("profiles"),
  deleteProfile: ({ id }) => Object.fromEntries(COLLECTIONS.map((name) => [name, inProfile(name, id)])),

  createDocument: only("documents"),
  editDocument: (input) => (input.moveResults ? aroundDocument(input) : only("documents")(input)),
  discardReview: only("documents"),
  moveDocument: aroundDocument,
  deleteDocument: aroundDocument,

  createBiomarker: ({ id, profileId }) => ({
    biomarkers: or(inProfile("biomarkers", profileId), withIds("biomarkers", id)),
  }),
  editBiomarker: ({ id }) => ({ biomarkers: eq(biomarkers.profileId, ofBiomarker(biomarkers.profileId, id)) }),
  mergeBiomarkers: aroundBiomarker,
  deleteBiomarker: aroundBiomarker,

  createResult: ({ id, biomarkerId, documentId }) => ({
    results: withIds("results", id),
    biomarkers: withIds("biomarkers", biomarkerId),
    documents: withIds("documents", documentId),
  }),
  editResult: only("results"),
  deleteResult: () => ({}),
  saveResults: ({ profileId, documentId, rows }) => ({
    documents: withIds("documents", documentId),
    biomarkers: or(inProfile("biomarkers", profileId), withIds("biomarkers", ...rows.map((row) => row.biomarkerId))),
    results: withIds("results", ...rows.map((row) => resultIdForRow(row.id))),
  }),

  createReminder: aroundReminder,
  editReminder: aroundReminder,
  completeReminder: ({ id }) => ({ reminders: eq(reminders.seriesId, ofReminder(reminders.seriesId, id)) }),
  reopenReminder: only("reminders"),
  deleteReminder: () => ({}),
};

export async function loadSlice<Name extends CommandName>(scope: OwnerScope, name: Name, input: CommandInput<Name>) {
  const slice = SLICES[name](input);
  const lists = [];
  for (const collection of COLLECTIONS) {
    const where = slice[collection];
    lists.push([collection, where ? await selectRecords(scope, collection, where) : []]);
  }
  return Object.fromEntries(lists) as Records;
}
