import { isUnit, rangeStatus, type CatalogueTest, type Doubt, type ReadRow } from "@lab-tracker/core";
import type { Measurement } from "../fields/measurements";
import type { PrintedRange } from "../fields/printed-ranges";
import { isUsualUnit, looksTheSame } from "../fields/units";
import { support } from "../layout/columns";
import { FIRM_EVIDENCE } from "../layout/evidence";
import { isNumeric, isTextResult } from "../layout/kinds";
import { beside, has, is, lineOf, textOf, type Token } from "../layout/model";
import type { Candidate } from "../layout/page";

/** A row, and how it came to be read so. */
export interface Reasoning extends Omit<Measurement, "value" | "flag"> {
  row: Omit<ReadRow, "doubts">;
  candidate: Candidate;
  value: Token;
  flag?: Token;
  range?: PrintedRange;
  tests: CatalogueTest[];
  ambiguousNumeral?: string;
}

type Check = (reasoning: Reasoning) => string | false | null | undefined;

const LEAST_CONFIDENCE = 0.6;
/** A value this many times beyond its range may have lost or gained a separator. */
const FAR_OFF = 5;

const isOcr = ({ candidate }: Reasoning) => lineOf(candidate).page.source === "ocr";
const digitsOf = (text: string) => text.replace(/,/g, ".").replace(/[^\d.<>]|\.(?!\d)/g, "");

function misread(tokens: Token[] = []): string | undefined {
  const words = tokens.flatMap((token) => token.words);
  const disputed = words.find(
    ({ text, secondRead }) => secondRead !== undefined && digitsOf(secondRead) !== digitsOf(text),
  );
  if (disputed) return `This was read once as ${disputed.text} and once as ${disputed.secondRead}.`;
  return words.some(({ confidence = 1 }) => confidence < LEAST_CONFIDENCE) ? "This was hard to read." : undefined;
}

const contradictsFlag: Check = ({ row, flag }) => {
  const status = rangeStatus(row);
  const says =
    has(flag, "highFlag") || /^[+↑▲⬆]/.test(flag?.text ?? "")
      ? "high"
      : has(flag, "lowFlag") || /^[-↓▼⬇]/.test(flag?.text ?? "")
        ? "low"
        : undefined;
  const isOnLimit = row.value === (says === "high" ? row.refHigh : row.refLow);
  return (
    says &&
    status !== "unknown" &&
    status !== says &&
    !isOnLimit &&
    `The report flags this as ${says}, but the value and the range do not agree.`
  );
};

const offByPowerOfTen: Check = (reasoning) => {
  const { value, refLow, refHigh } = reasoning.row;
  if (!value || (reasoning.flag && !isOcr(reasoning))) return false;
  const isFar = (refHigh && value > FAR_OFF * refHigh) || (refLow && value < refLow / FAR_OFF);
  const fitsShifted = [0.001, 0.01, 0.1, 10, 100, 1000].some(
    (factor) => rangeStatus({ value: value * factor, refLow, refHigh }) === "normal",
  );
  const isWhole =
    isOcr(reasoning) &&
    !/[.,]/.test(reasoning.value.text) &&
    /[.,]/.test(reasoning.row.rangeText ?? "") &&
    value > 2 * (refHigh ?? Infinity);
  return (
    ((isFar && (fitsShifted || isOcr(reasoning))) || isWhole) &&
    "The value is far from its range. Check the decimal point."
  );
};

/** Digits in the column of ranges that did not make a range, or that touch the one that was read. */
const unreadRange: Check = ({ candidate, range, ranges, value, unit }) => {
  const [first] = range?.tokens ?? [];
  const touches =
    first &&
    [beside(first, -1), beside(first, -2), beside(first, 1)].some(
      (token) =>
        token !== value &&
        is(token, "number") &&
        Math.min(Math.abs(token!.end - first.start), Math.abs(token!.start - first.end)) <= 1 &&
        !/\s/.test(first.cell.text.slice(Math.min(token!.end, first.end), Math.max(token!.start, first.start))),
    );
  const isStray = (token: Token) =>
    token !== value &&
    !unit.includes(token) &&
    !is(token, "unit", "date") &&
    /\d/.test(token.text) &&
    support(candidate.findColumn(token, token.cell.line), "range") >= 0.5;
  return (touches || (ranges.length === 0 && candidate.fields.some(isStray))) && "The printed range could not be read.";
};

/** OCR can miss a whole cell, which shows as a gap in a column that the neighbours fill. */
const isGapIn = (role: "unit" | "range", reasoning: Reasoning) =>
  isOcr(reasoning) && is(reasoning.value, "number") && reasoning.candidate.neighboursHave(role);

const CHECKS: Record<Exclude<Doubt["field"], "date">, Check[]> = {
  name: [
    (reasoning) => {
      const words = reasoning.candidate.name.flat().flatMap((token) => token.words);
      const isUnsure = words.some(({ confidence = 1 }) => confidence < LEAST_CONFIDENCE);
      return isUnsure && reasoning.tests.length === 0 && "The name was hard to read.";
    },
  ],
  value: [
    ({ value }) => misread([value]),
    ({ value, row }) =>
      row.value === null &&
      (is(value, "number") || (!isNumeric(value) && !isTextResult(value) && /\d/.test(value.text))) &&
      "This could not be read as a number.",
    ({ ambiguousNumeral }) =>
      ambiguousNumeral && `The separator in ${ambiguousNumeral} could mark decimals or thousands.`,
    contradictsFlag,
    offByPowerOfTen,
    ({ candidate }) => candidate.evidence < FIRM_EVIDENCE && "This may not be a test result.",
  ],
  unit: [
    ({ row, unit }) =>
      row.unit &&
      !looksTheSame(textOf(unit).replace(/[()[\],]/g, ""), row.unit.replace(/[()[\],]/g, "")) &&
      `The unit was read as ${textOf(unit)} and corrected.`,
    (reasoning) =>
      reasoning.row.unit && isOcr(reasoning) && !isUnit(reasoning.row.unit) && "This unit is not a known one.",
    (reasoning) => {
      const { row, tests } = reasoning;
      const hasUnits = tests.some(({ units }) => units.length > 0);
      if (!row.unit) return (hasUnits || tests.length === 0) && isGapIn("unit", reasoning) && "No unit was found.";
      return isOcr(reasoning) && hasUnits && !isUsualUnit(row.unit, tests) && "This is an unusual unit for the test.";
    },
  ],
  range: [
    ({ ranges, range }) =>
      (ranges.length > 1 || (ranges.length === 1 && !range)) &&
      (range
        ? "Several ranges are printed. Check that this one applies."
        : "Several ranges are printed. Enter the one that applies."),
    ({ range }) => misread(range?.tokens),
    ({ range, row }) =>
      range &&
      ((range.low && row.refLow === null) || (range.high && row.refHigh === null)) &&
      "The printed range could not be read.",
    ({ range }) => range?.guessed && "These numbers were taken to be the range.",
    unreadRange,
    (reasoning) => reasoning.ranges.length === 0 && isGapIn("range", reasoning) && "No range was found.",
  ],
};

/** What the user should check in a row: at most one reason for each field, the most telling. */
export function doubtsAbout(reasoning: Reasoning): Doubt[] {
  return Object.entries(CHECKS).flatMap(([field, checks]) => {
    const reason = checks.map((check) => check(reasoning)).find(Boolean);
    return reason ? [{ field: field as Doubt["field"], reason }] : [];
  });
}
