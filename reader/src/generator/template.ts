import type { Answer } from "./key";
import type { Measurement } from "./measure";
import type { Dated, Result } from "./results";

const FIELD = /\{([\w.]+)\}/g;

const follow = (from: unknown, path: string) =>
  path.split(".").reduce((part, step) => (step ? (part as Record<string, unknown> | undefined)?.[step] : part), from);

/**
 * Replaces each `{field}` or `{path.to.field}` with what the result holds, else with what `otherwise` gives.
 * A part between « and » is dropped when one of its fields is missing.
 */
export function fillTemplate(template: string, result: Result | undefined, otherwise: (key: string) => unknown) {
  const find = (path: string) => follow(result, path) ?? otherwise(path);
  const isComplete = (part: string) => [...part.matchAll(FIELD)].every(([, path = ""]) => find(path) !== undefined);
  return template
    .replace(/«([^»]*)»/g, (_, part) => (isComplete(part) ? part : ""))
    .replace(FIELD, (_, path) => String(find(path) ?? ""))
    .trim();
}

/**
 * The key's rows for a result, worked out from the templates that print it, so that a key holds what is on the page
 * and nothing else. With `historyDate`, earlier values are results in their own right and every row has a date.
 */
export function answersFor(result: Result, templates: string[], historyDate?: string): Answer[] {
  const fields = new Set([...templates.join().matchAll(FIELD)].map(([, path = ""]) => path));
  const paths = [...fields].filter((field) => field.endsWith("value")).map((field) => field.slice(0, -"value".length));
  return paths.flatMap((path) => {
    const measurement = follow(result, path) as (Measurement & Partial<Dated> & Partial<Result>) | undefined;
    if (!measurement?.answer) return [];
    const { isoDate, name = result.name } = measurement;
    const isPrinted = (field: string) => fields.has(isoDate ? field : path + field);
    const otherName = isPrinted("short") ? result.short : result.bareName;
    const date = isoDate ?? historyDate;
    return {
      name,
      ...measurement.answer,
      ...(otherName && { nameAlso: [otherName] }),
      ...(!isPrinted("unit") && { unit: null }),
      ...(!isPrinted("range") && !isPrinted("low") && { refLow: null, refHigh: null }),
      ...(date && { date }),
      ...((path === "converted." || (isoDate && !historyDate)) && { optional: true }),
    };
  });
}
