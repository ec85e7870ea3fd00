import { COLLECTIONS, type Collection, type Records, type RecordTypes } from "../records";

/** What a command does to the records. The server stores it; the phone lays it over its cache. */
export interface Changes {
  put?: Partial<Records>;
  remove?: Partial<Record<Collection, string[]>>;
}

export interface CommandContext {
  now: string;
  /** Whether a record with this id was deleted. Commands never bring one back. */
  wasDeleted: (id: string) => boolean;
}

/** A command's input with the record's id settled. */
export type WithId<Input> = Input & { id: string };

/** A command that cannot be carried out. The message is for the user. */
export class Refusal extends Error {
  constructor(
    readonly code: "not_found" | "invalid" | "conflict",
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
    this.name = "Refusal";
  }
}

export function found<Found>(record: Found | undefined, noun: string): Found {
  if (record === undefined) throw new Refusal("not_found", `This ${noun} no longer exists.`);
  return record;
}

export const withId = <R extends { id: string }>(records: R[], id: string | null | undefined) =>
  records.find((record) => record.id === id);

export const idsOf = (records: { id: string }[]) => records.map((record) => record.id);

/** The record with the edit's given fields. A field that is undefined was not edited. */
export function edited<R extends object>(record: R, edit: { [Field in keyof R]?: R[Field] }): R {
  return { ...record, ...Object.fromEntries(Object.entries(edit).filter(([, value]) => value !== undefined)) };
}

function changedList<C extends Collection>(list: RecordTypes[C][], collection: C, { put, remove }: Changes) {
  const written: RecordTypes[C][] = put?.[collection] ?? [];
  const removed = remove?.[collection] ?? [];
  if (written.length === 0 && removed.length === 0) return list;
  const byId = new Map([...list, ...written].map((record) => [record.id, record]));
  for (const id of removed) byId.delete(id);
  return [...byId.values()];
}

/** Lists that the changes leave alone keep their identity. */
export function applyChanges(records: Records, changes: Changes): Records {
  const lists = COLLECTIONS.map((collection) => [collection, changedList(records[collection], collection, changes)]);
  return Object.fromEntries(lists) as Records;
}
