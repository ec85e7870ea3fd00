import type { CatalogueTest, ReadRow } from "@lab-tracker/core";
import type { Measurement } from "../fields/measurements";
import type { PrintedRange } from "../fields/printed-ranges";
import { is, type Token } from "../layout/model";

/** A row, and how it came to be read so. */
export interface Reasoning extends Measurement {
  row: Omit<ReadRow, "doubts">;
  isOcr: boolean;
  /** The one of `ranges` that was chosen. */
  range?: PrintedRange;
  tests: CatalogueTest[];
  printedUnit: string;
  ambiguousNumeral?: string;
}

/** Gives the reason for a doubt, in words for the user, if there is one. */
export type Check = (reasoning: Reasoning) => string | false | undefined;

const LEAST_CONFIDENCE = 0.6;
/** A column counts as filled when this share of the nearest rows have something in it. */
const FILLED = 0.6;

const digitsOf = (text: string) => text.replace(/,/g, ".").replace(/[^\d.<>]|\.(?!\d)/g, "");

export const isHardToRead = (tokens: Token[]) =>
  tokens.some(({ words }) => words.some(({ confidence = 1 }) => confidence < LEAST_CONFIDENCE));

/** OCR's own misgivings about numbers. */
export function misread(tokens: Token[]): string | false {
  const disputed = tokens
    .flatMap(({ words }) => words)
    .find(({ text, secondRead }) => secondRead !== undefined && digitsOf(secondRead) !== digitsOf(text));
  if (disputed) return `This was read once as ${disputed.text} and once as ${disputed.secondRead}.`;
  return isHardToRead(tokens) && "This was hard to read.";
}

/** OCR can miss a whole cell, which shows as a gap in a column that the neighbours fill. */
export function leavesGapIn(role: "unit" | "range", { isOcr, value, candidate }: Reasoning): boolean {
  if (!isOcr || !is(value, "number")) return false;
  const wholeLine = { ...value, left: -Infinity, right: Infinity };
  return (candidate.findColumn(wholeLine, value.cell.line).neighbours[role] ?? 0) > FILLED;
}
