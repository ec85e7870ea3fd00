import {
  applyChanges,
  Refusal,
  runCommand,
  type Changes,
  type CommandName,
  type HealthDocument,
  type Records,
} from "@lab-tracker/core";
import { isCommand, type Command, type Entry } from "./entry";

export const NO_RECORDS: Records = { profiles: [], documents: [], biomarkers: [], results: [], reminders: [] };

/** Lays the outbox over the server's records. While those stay the same, only new entries are run. */
export class Overlay {
  records = NO_RECORDS;
  private base = NO_RECORDS;
  private commanded = NO_RECORDS;
  private applied = new Map<string, Changes>();
  private deleted = new Set<string>();

  update(base: Records, entries: Entry[]) {
    const live = entries.filter(({ state }) => state !== "void");
    const commands = live.filter(isCommand);
    if (base !== this.base || [...this.applied.keys()].some((id, at) => id !== commands[at]?.id)) {
      this.base = this.commanded = base;
      this.applied = new Map();
      this.deleted = new Set();
    }
    for (const entry of commands.slice(this.applied.size)) this.apply(entry);
    this.records = { ...this.commanded, documents: withDocumentFields(this.commanded.documents, live) };
  }

  /** What the command would do now. Throws its refusal. */
  run({ name, input }: Command, madeAt: number): Changes {
    const context = { now: new Date(madeAt).toISOString(), wasDeleted: (id: string) => this.deleted.has(id) };
    return runCommand<CommandName>(name, this.commanded, input, context);
  }

  changesOf({ id }: Entry): Changes {
    return this.applied.get(id) ?? {};
  }

  private apply(entry: Entry & Command) {
    // Fresh lists land one by one. An accepted command is not run on such a mixture: its outcome is repeated.
    const changes = entry.outcome ?? this.runIfPossible(entry);
    this.applied.set(entry.id, changes);
    for (const id of Object.values(changes.remove ?? {}).flat()) this.deleted.add(id);
    this.commanded = applyChanges(this.commanded, changes);
  }

  private runIfPossible(entry: Entry & Command) {
    try {
      return this.run(entry, entry.madeAt);
    } catch (error) {
      // Another device got there first. The server has the last word on the entry.
      if (error instanceof Refusal) return {};
      throw error;
    }
  }
}

function withDocumentFields(documents: HealthDocument[], entries: Entry[]) {
  const fields = new Map<string, Partial<HealthDocument>>();
  for (const entry of entries) {
    if (isCommand(entry) || !entry.documentFields) continue;
    fields.set(entry.input.id, { ...fields.get(entry.input.id), ...entry.documentFields });
  }
  if (fields.size === 0) return documents;
  return documents.map((document) =>
    fields.has(document.id) ? { ...document, ...fields.get(document.id) } : document,
  );
}
