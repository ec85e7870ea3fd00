import { biomarkerIdForRow, type Changes } from "@lab-tracker/core";
import { ApiError } from "../api/errors";
import type { Sync, SyncState } from "./engine";
import {
  describeCommand,
  heldEntries,
  isCommand,
  isUnsent,
  subjectOf,
  withDependents,
  type Command,
  type Entry,
  type Ties,
  type Work,
} from "./entry";

/** How long a form waits for the server's word before it moves on. */
const PATIENCE = 2500;

export function newEntry(
  { newId }: Sync,
  earlier: Entry[],
  work: Work & Ties & Pick<Entry, "title" | "documentFields">,
): Entry {
  const now = Date.now();
  // The clock orders entries between tabs. Counting keeps the order when it is set back.
  const order = Math.max(now, ...earlier.slice(-1).map((entry) => entry.order + 1));
  return { ...work, id: newId(), order, madeAt: now, editedAt: now, state: "pending" };
}

/** Runs the command on the records as they are shown, and gives its entry. Throws its refusal. */
export function commandEntry(sync: Sync, earlier: Entry[], command: Command) {
  const changes = sync.overlay.run(command, Date.now());
  const settled = withNewBiomarkerIds(command, changes);
  const entry = newEntry(sync, earlier, { ...settled, ...describeCommand(settled, sync.overlay.records, changes) });
  return { entry, changes };
}

/**
 * Stores the command, shows it and sends it. Waits briefly for the server: a refusal in that time is thrown and leaves
 * no entry, since the form still holds the edit.
 */
export async function submitCommand(sync: Sync, command: Command) {
  const { entry, replaced } = await sync.outbox.change((entries) => {
    const { entry: made, changes } = commandEntry(sync, entries, command);
    const replaced = entries.find((other) => isCorrectedBy(other, command));
    const entry = replaced ? corrected(replaced, made) : made;
    const remove = replaced ? [replaced] : command.name.startsWith("delete") ? madePointless(entries, changes) : [];
    return { put: [entry], remove, entry, replaced };
  });
  sync.wake();

  const answered = await answerTo(sync, entry);
  if (!answered?.failure) return;
  if (answered.state === "refused") {
    await sync.outbox.change(() => ({ remove: [answered], put: replaced ? [replaced] : [] }));
    // The refusal shows that this device's lists are behind.
    void sync.refresh();
  }
  throw new ApiError(answered.failure);
}

function answerTo({ state }: Sync, { id }: Entry) {
  return new Promise<Entry | undefined>((resolve) => {
    const timer = setTimeout(finish, PATIENCE);
    const stop = state.subscribe(check);
    check(state.getState());

    function check({ entries, online, trouble }: SyncState) {
      const entry = entries.find((each) => each.id === id);
      if (entry?.state !== "pending" || !online || trouble || heldEntries(entries).includes(entry)) finish(entry);
    }
    function finish(entry?: Entry) {
      clearTimeout(timer);
      stop();
      resolve(entry);
    }
  });
}

/** Names the biomarkers that a save makes, so that later entries find them even if the server has a twin. */
function withNewBiomarkerIds(command: Command, changes: Changes): Command {
  if (command.name !== "saveResults") return command;
  const made = new Set(changes.put?.biomarkers?.map(({ id }) => id));
  const rows = command.input.rows.map((row) => {
    const id = biomarkerIdForRow(row.id);
    return !row.biomarkerId && made.has(id) ? { ...row, biomarkerId: id } : row;
  });
  return { ...command, input: { ...command.input, rows } };
}

/** A refused create or edit is fixed by editing its record again. */
const isCorrectedBy = (entry: Entry, command: Command) =>
  entry.state === "refused" &&
  /^(create|edit)/.test(entry.name) &&
  command.name.startsWith("edit") &&
  subjectOf(entry) === subjectOf(command);

function corrected(refused: Entry, { id, input, editedAt, title }: Entry) {
  const edit = Object.fromEntries(Object.entries(input).filter(([, value]) => value !== undefined));
  return {
    ...refused,
    id,
    title,
    editedAt,
    input: { ...refused.input, ...edit },
    state: "pending",
    failure: undefined,
  } as Entry;
}

/** The uploads, readings and refused entries of records that the user is deleting. */
function madePointless(entries: Entry[], { remove = {} }: Changes) {
  const removed = new Set(Object.values(remove).flat());
  const isUnderRemoved = (entry: Entry) =>
    removed.has(subjectOf(entry) ?? "") || entry.profileIds.some((id) => removed.has(id));
  return entries
    .filter((entry) => isUnsent(entry) && isUnderRemoved(entry) && (entry.state === "refused" || !isCommand(entry)))
    .flatMap((entry) => withDependents(entries, entry));
}
