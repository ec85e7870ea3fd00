import { MEASUREMENT_FIELDS } from "./measurement";

/** When each field of a record was last edited, in milliseconds on the server's clock. */
export type EditTimes = Record<string, number>;

// Fields that make sense only together win or lose together. The first one names the group.
const GROUPS: readonly (readonly string[])[] = [MEASUREMENT_FIELDS, ["repeat", "repeatMonths"], ["dueAt", "timeZone"]];

const groupOf = (field: string) => GROUPS.find((group) => group.includes(field)) ?? [field];
const clockOf = (field: string) => groupOf(field)[0] ?? field;

/** The fields of a form that differ from the record, each with the rest of its group. */
export function changedFields<Form extends object>(record: object, form: Form): Partial<Form> {
  const before: Record<string, unknown> = { ...record };
  const entries = Object.entries(form);
  const changed = new Set(entries.filter(([field, value]) => value !== before[field]).map(([field]) => clockOf(field)));
  return Object.fromEntries(entries.filter(([field]) => changed.has(clockOf(field)))) as Partial<Form>;
}

/** Per field the later edit wins: gives the part of an edit that stands, and the record's new edit times. */
export function settleEdit<Edit extends object>(edit: Edit, editedAt: number, times: EditTimes) {
  const standing = Object.entries(edit).filter(
    ([field, value]) => value !== undefined && editedAt >= (times[clockOf(field)] ?? -Infinity),
  );
  return {
    edit: Object.fromEntries(standing) as Partial<Edit>,
    times: { ...times, ...Object.fromEntries(standing.map(([field]) => [clockOf(field), editedAt])) },
  };
}
