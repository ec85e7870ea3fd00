import type { ReadRow, Specimen } from "@lab-tracker/core";
import { doubtsAbout } from "../doubts";

import { isFlag, isNumeric, isValueLabel } from "../layout/kinds";
import { has, is, lineOf, textOf, type Token } from "../layout/model";
import { isNameless } from "../layout/nameless";
import { nameOf } from "../layout/naming";
import { applicableRange } from "./bands";
import { lineBoxOf } from "./boxes";
import type { Measurement } from "./measurements";
import { nameFromOcr, testsFor } from "./names";
import type { Patient } from "./patient";
import type { PrintedRange } from "./printed-ranges";
import { quantitiesOf, type Notation } from "./quantities";
import { unitFromOcr } from "./units";

/** What the rest of the report says about a row. */
export interface Surroundings {
  patient: Patient;
  notation: Notation;
  /** The units that other rows print. */
  units: string[];
  specimen: Specimen;
  testDate: string | null;
}

/** A result in words runs from its label to the next number or flag in its cell: `Dark yellow`, `Positive (++)`. */
function valueTextOf(value: Token, fields: Token[]): string {
  if (isNumeric(value)) return value.text;
  const own = fields.filter(({ cell }) => cell === value.cell);
  const at = own.indexOf(value);
  const belongs = (token: Token, index: number) => {
    if (token.bracketed) return token.text.includes("+") || (index < at && token.text.length === 1);
    if (!is(token, "word") || isValueLabel(token)) return false;
    // Before the result, `A` is a blood group.
    return index < at ? !isFlag(token) || token.text === "A" : !isFlag(token) && !has(token, "verdict");
  };
  const start = own.findLastIndex((token, index) => index < at && !belongs(token, index)) + 1;
  const end = own.findIndex((token, index) => index > at && !belongs(token, index));
  return textOf(own.slice(start, end < 0 ? undefined : end)).replace(/[.,]$/, "");
}

function rangeTextOf(ranges: PrintedRange[]): string | null {
  const limits = ({ tokens }: PrintedRange) => tokens.map(({ text }) => text).join(" - ");
  const labelled = (range: PrintedRange) =>
    `${textOf(range.label.filter((token) => !is(token, "unit")))} ${limits(range)}`.trim();
  return ranges.map(ranges.length > 1 ? labelled : limits).join("; ") || null;
}

export function rowOf(measurement: Measurement, surroundings: Surroundings): ReadRow {
  const { patient, notation, units, specimen, testDate } = surroundings;
  const { candidate, value, ranges, flag } = measurement;
  const { page } = lineOf(candidate);
  const isOcr = page.source === "ocr";
  const printedName = isNameless(candidate) ? "Unnamed result" : nameOf(candidate);
  const rawName = isOcr ? nameFromOcr(printedName) : printedName;
  const tests = testsFor(rawName);
  const printedUnit = measurement.unit.length === 1 ? measurement.unit[0]!.text : textOf(measurement.unit);
  const unit = (isOcr && printedUnit ? unitFromOcr(printedUnit, tests, units) : printedUnit) || null;
  const range = applicableRange(ranges, value, patient);
  const { ambiguousNumeral, ...numbers } = quantitiesOf(value, range, unit, notation);
  const row = {
    page: page.number,
    box: lineBoxOf(value, range?.tokens, [...candidate.name.flat(), ...measurement.unit]),
    rawName,
    ...numbers,
    valueText: numbers.value === null ? valueTextOf(value, candidate.fields) : null,
    unit,
    rangeText: rangeTextOf(ranges),
    flag: flag?.text ?? null,
    specimen,
    testDate,
  };
  return { ...row, doubts: doubtsAbout({ ...measurement, row, isOcr, range, tests, printedUnit, ambiguousNumeral }) };
}
