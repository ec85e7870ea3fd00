import {
  COLLECTIONS,
  type ApiErrorBody,
  type Changes,
  type CommandInput,
  type CommandName,
  type HealthDocument,
  type Records,
} from "@lab-tracker/core";

export type Command = { [Name in CommandName]: { name: Name; input: CommandInput<Name> } }[CommandName];

export type Work =
  | Command
  | { name: "upload"; input: { id: string; files: string[] } }
  | { name: "read"; input: { id: string; locale: string } };

/** The ids that tie an entry to others. */
export interface Ties {
  profileIds: string[];
  creates: string[];
  writes: string[];
  needs: string[];
}

/** One write in the outbox. This is a stored format: see FORMAT_VERSION. */
export type Entry = Work &
  Ties & {
    id: string;
    order: number;
    madeAt: number;
    /** The moment that its age counts from. See `keepLaterEditsLater`. */
    editedAt: number;
    /** What the user calls the record. */
    title: string;
    /** Accepted and void entries wait only for fresh lists. A void one met a deletion, and changed nothing. */
    state: "pending" | "refused" | "accepted" | "void";
    failure?: ApiErrorBody;
    /** What an accepted command did. */
    outcome?: Changes;
    /** What an upload or a reading does to its document. */
    documentFields?: Partial<HealthDocument>;
  };

export const isCommand = <W extends Work>(work: W): work is W & Command =>
  work.name !== "upload" && work.name !== "read";

export const isUnsent = ({ state }: Entry) => state === "pending" || state === "refused";

/** The record that the work is about. A save is about several. */
export const subjectOf = ({ input }: Work) => ("id" in input ? input.id : undefined);

/** The document that the work belongs to, if it is one of a scan's steps. */
export const scanOf = (work: Work) => (work.name === "saveResults" ? work.input.documentId : subjectOf(work));

export const findUnsent = (entries: Entry[], name: Work["name"], id: string | null | undefined) =>
  entries.find((entry) => entry.name === name && isUnsent(entry) && subjectOf(entry) === id);

/** Whether the server's lists may still lack a record that was made here. */
export const isUnconfirmed = (entries: Entry[], id: string) => entries.some(({ creates }) => creates.includes(id));

const LINKS = ["id", "profileId", "documentId", "biomarkerId", "intoId", "linkedDocumentId", "linkedBiomarkerId"];

function linksOf(input: object): string[] {
  const { rows = [] } = input as { rows?: object[] };
  const own = Object.entries(input).filter(([field, id]) => LINKS.includes(field) && typeof id === "string");
  return [...own.map(([, id]) => id as string), ...rows.flatMap(linksOf)];
}

const unique = (ids: string[]) => [...new Set(ids)];

/** A command's ties and title, from what it does to the records. */
export function describeCommand(command: Command, before: Records, changes: Changes): Ties & { title: string } {
  const subject = subjectOf(command);
  const put = COLLECTIONS.flatMap((collection): Records[keyof Records][number][] => changes.put?.[collection] ?? []);
  const removed = Object.values(changes.remove ?? {}).flat();
  const writes = new Set([...put.map(({ id }) => id), ...removed, ...(subject ? [subject] : [])]);
  const existing = COLLECTIONS.flatMap((collection) =>
    (before[collection] as typeof put).filter(({ id }) => writes.has(id)),
  );
  const existingIds = new Set(existing.map(({ id }) => id));
  const touched = [...put, ...existing];

  const record = touched.find(({ id }) => id === scanOf(command)) ?? touched[0];
  const named = record && "takenOn" in record ? before.biomarkers.find(({ id }) => id === record.biomarkerId) : record;
  // A biomarker that folds into its twin is still made here, as far as later entries know.
  const made = put.flatMap((each) => [each.id, ...("formerIds" in each ? each.formerIds : [])]);
  const known = new Set(before.biomarkers.flatMap(({ formerIds }) => formerIds));
  return {
    profileIds: unique(touched.map((each) => ("profileId" in each ? each.profileId : each.id))),
    creates: unique(made.filter((id) => !existingIds.has(id) && !known.has(id))),
    writes: [...writes],
    needs: unique(linksOf(command.input)),
    title: !named ? "" : "name" in named ? named.name : "title" in named ? named.title : "",
  };
}

/** An upload waits for its document, and a reading for the upload too. Neither holds up the document's edits. */
export function describeDocumentWork(name: "upload" | "read", { id, profileId, title }: HealthDocument) {
  const files = `${id}/files`;
  const ties = name === "upload" ? { creates: [files], needs: [id] } : { creates: [], needs: [id, files] };
  return { ...ties, profileIds: [profileId], writes: [], title };
}

/** An entry waits for an earlier one that makes what it needs or writes what it writes, if that one holds or waits. */
function waitingEntries(entries: Entry[], holds: (entry: Entry) => boolean) {
  const [created, written] = [new Set<string>(), new Set<string>()];
  return entries.filter(isUnsent).filter((entry) => {
    const waits = entry.needs.some((id) => created.has(id)) || entry.writes.some((id) => written.has(id));
    if (waits || holds(entry)) {
      for (const id of entry.creates) created.add(id);
      for (const id of entry.writes) written.add(id);
    }
    return waits && entry.state === "pending";
  });
}

/** The entries that can be sent now, in order. */
export function readyEntries(entries: Entry[]) {
  const waiting = new Set(waitingEntries(entries, isUnsent));
  return entries.filter((entry) => entry.state === "pending" && !waiting.has(entry));
}

/** The entries that cannot be sent until the user has dealt with a refused one. */
export const heldEntries = (entries: Entry[]) => waitingEntries(entries, ({ state }) => state === "refused");

/** The entry, and the unsent ones about a record that only it would have made. */
export function withDependents(entries: Entry[], first: Entry) {
  const created = new Set(first.creates);
  const dependents = entries.filter((entry) => {
    if (entry.order <= first.order || !isUnsent(entry) || !created.has(subjectOf(entry) ?? "")) return false;
    for (const id of entry.creates) created.add(id);
    return true;
  });
  return [first, ...dependents];
}
