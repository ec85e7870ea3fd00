import type { Box, ReadRow, Specimen } from "@lab-tracker/core";
import { doubtsAbout } from "../doubts/doubts";
import { nameOf } from "../layout/evidence";
import { around } from "../layout/geometry";
import { isFlag, isNumeric, isRange, isTextResult } from "../layout/kinds";
import { is, lineOf, textOf, type Token } from "../layout/model";
import type { Candidate } from "../layout/page";
import { applicableRange } from "./bands";
import type { Measurement } from "./measurements";
import { testsFor, tidyName, withoutFootnote } from "./names";
import type { DecimalMark } from "./numbers";
import type { Patient } from "./patient";
import { quantitiesOf } from "./quantities";
import { unitFromOcr } from "./units";

/** What the rest of the report says about a row. */
export interface Surroundings {
  patient: Patient;
  decimalMark: DecimalMark | undefined;
  specimen: Specimen;
  testDate: string | null;
}

function boxAround(tokens: Token[]): Box {
  const boxes = tokens.flatMap(({ words }) => words.map(({ box }) => box));
  const { left, top, right, bottom } = around(
    boxes.map(({ x, y, width, height }) => ({ left: x, top: y, right: x + width, bottom: y + height })),
  );
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** A result in words runs on to the next number or flag in its cell: `Positive (2+)`, `Dark yellow to amber`. */
function valueTextOf(value: Token): string {
  if (isNumeric(value)) return value.text;
  const rest = value.cell.tokens.slice(value.cell.tokens.indexOf(value) + 1);
  const end = rest.findIndex(
    (token) =>
      isRange(token) ||
      is(token, "unit") ||
      (!token.bracketed && (isFlag(token) || isTextResult(token))) ||
      (token.bracketed && !/\+/.test(token.text)),
  );
  return textOf([value, ...(end < 0 ? rest : rest.slice(0, end))]).replace(/[.,]$/, "");
}

const unitTextOf = (tokens: Token[]) => (tokens.length === 1 ? tokens[0]!.text : textOf(tokens));

export function rowOf(candidate: Candidate, measurement: Measurement, surroundings: Surroundings): ReadRow {
  const { patient, decimalMark, specimen, testDate } = surroundings;
  const { value, ranges, flag } = measurement;
  const { page } = lineOf(candidate);
  const printedName = tidyName(nameOf(candidate));
  const rawName = page.source === "ocr" ? withoutFootnote(printedName) : printedName;
  const tests = testsFor(rawName);
  const printedUnit = unitTextOf(measurement.unit);
  const unit = (page.source === "ocr" && printedUnit ? unitFromOcr(printedUnit, tests) : printedUnit) || null;
  const isOwn = ranges.length === 1 && candidate.fields.includes(ranges[0]!.tokens[0]!);
  const range = isOwn ? ranges[0] : applicableRange(ranges, patient);
  const { ambiguous, ...numbers } = quantitiesOf(value, range, unit, decimalMark);
  if (numbers.refLow !== null && numbers.refHigh !== null && numbers.refLow > numbers.refHigh)
    numbers.refLow = numbers.refHigh = null;

  const printed = ranges.map(({ label, tokens }) =>
    textOf([...label, ...tokens].sort((a, b) => a.cell.line.index - b.cell.line.index || a.left - b.left)),
  );
  const row = {
    page: page.number,
    box: boxAround([
      ...candidate.name.flat(),
      value,
      ...measurement.unit.filter(({ cell }) => !cell.line.isHeader),
      ...(range?.tokens ?? []),
    ]),
    rawName,
    ...numbers,
    valueText: numbers.value === null ? valueTextOf(value) : null,
    unit,
    rangeText:
      (ranges.length === 1 ? ranges[0]!.tokens.map(({ text }) => text).join(" - ") : printed.join("; ")) || null,
    flag: flag?.text ?? null,
    specimen,
    testDate,
  };
  return { ...row, doubts: doubtsAbout({ ...measurement, row, candidate, range, tests, ambiguousNumeral: ambiguous }) };
}
