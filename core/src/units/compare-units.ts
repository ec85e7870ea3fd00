import { foldUnit, parseUnit } from "./parse-unit";

export const QUANTITY_KINDS = ["percent", "amount"] as const;
export type QuantityKind = (typeof QUANTITY_KINDS)[number];

type PrintedUnit = string | null | undefined;

export function isUnit(text: string): boolean {
  return parseUnit(text) !== undefined;
}

/** Equal for spellings between which no number changes. It is for comparing, not for showing or storing. */
export function unitKey(unit: PrintedUnit): string {
  if (!unit) return "";
  // `SEG` or `MG` is too doubtful to count as a unit on a page, but here it is known to be one.
  return parseUnit(unit) ?? parseUnit(unit.toLowerCase()) ?? foldUnit(unit);
}

export function sameUnit(a: PrintedUnit, b: PrintedUnit): boolean {
  return a === b || unitKey(a) === unitKey(b);
}

/** A share of a whole, or anything else. `mg%` is an amount: it means mg/dL. */
export function quantityKind(unit: PrintedUnit): QuantityKind {
  return /^[%‰]/.test(unitKey(unit)) ? "percent" : "amount";
}
