import { quantityKind, sameUnit } from "@lab-tracker/core";
import { columnOf, isPrevious, roleAt } from "../layout/columns";
import { overlapOf } from "../layout/geometry";
import { isBlank, isPlainWord, isRange, isTextResult, isUnit, nextField, opensCell } from "../layout/kinds";
import { beside, is, lineOf, type Token } from "../layout/model";
import type { Candidate } from "../layout/page";
import { valueAmong } from "../layout/values";
import { flagFor } from "./flags";
import { roughly } from "./numbers";
import { rangesIn, type PrintedRange } from "./printed-ranges";
import { unitFor } from "./printed-units";

/** A value within this factor of a range could be its value. */
const NEAR_FACTOR = 2;

/** One value of a candidate, with the tokens that describe it. */
export interface Measurement {
  candidate: Candidate;
  value: Token;
  unit: Token[];
  ranges: PrintedRange[];
  flag?: Token;
  date?: Token;
}

/** In a table with a column for each date, the values besides the candidate's own. */
function otherDatedValues(candidate: Candidate): Token[] {
  const { fields, findColumn, value } = candidate;
  return lineOf(candidate)
    .columns.filter((column) => column.date && column.role !== "previous" && column !== columnOf(value))
    .flatMap((column) => {
      const under = fields.filter((token) => columnOf(token) === column && token.cell !== value.cell && !isUnit(token));
      const near = under.filter((token) => overlapOf(token, column) > -token.cell.size);
      return valueAmong(near, near, findColumn) ?? valueAmong(under, under, findColumn) ?? [];
    })
    .filter((token) => is(token, "number", "bound") || isTextResult(token));
}

/** A second quantity on the line, such as a count after a percentage. A previous result has the same unit. */
function secondQuantity({ fields, value }: Candidate): Token | undefined {
  const unitAfter = (token: Token) => [nextField(token, fields), columnOf(token)?.unit].find(isUnit);
  const firstUnit = unitAfter(value) ?? fields.find((token) => isUnit(token) && token.left < value.left);
  const hasTwoRanges = fields.filter((token) => is(token, "interval")).length === 2;
  return fields.slice(fields.indexOf(value) + 1).find((token) => {
    const role = roleAt(token);
    if (!is(token, "number") || isPrevious(token) || role === "low" || role === "high") return false;
    const unit = unitAfter(token);
    if (unit && firstUnit) return !sameUnit(unit.text, firstUnit.text) && !isPlainWord(beside(token, -1));
    const headsPercent =
      [value, token].filter((one) => quantityKind(columnOf(one)?.unit?.text) === "percent").length === 1;
    if (headsPercent && role === "value" && roleAt(value) === "value") return true;
    return hasTwoRanges && opensCell(token) && token.left < fields.findLast(isRange)!.left;
  });
}

const isInPercent = (token: Token) =>
  quantityKind([nextField(token, token.cell.line.tokens), columnOf(token)?.unit].find(isUnit)?.text) === "percent";

function isNear({ text }: Token, { low, high }: PrintedRange): boolean {
  const value = roughly(text);
  return !(value < roughly(low) / NEAR_FACTOR) && !(value > roughly(high) * NEAR_FACTOR);
}

/** Two quantities take their ranges in order. A single range goes by its place, its unit or its size. */
function shareRanges(ranges: PrintedRange[], first: Token, second: Token): [PrintedRange[], PrintedRange[]] {
  const onLine = ranges.filter(({ tokens }) => tokens[0]!.cell.line === second.cell.line);
  if (onLine.length === 2) return [onLine.slice(0, 1), onLine.slice(1)];
  const isFirst = (range: PrintedRange) => {
    const [token] = range.tokens;
    if (token!.left < second.left) return true;
    if (isUnit(beside(token!, 1))) return isInPercent(token!) !== isInPercent(second);
    return isNear(first, range) && !isNear(second, range);
  };
  return [onLine.filter(isFirst), onLine.filter((range) => !isFirst(range))];
}

function dateOf(value: Token, { fields }: Candidate): Token | undefined {
  const isOwn = (token: Token) => roleAt(token) === "date" || (token.left < value.left && roleAt(token) !== "previous");
  return columnOf(value)?.date ?? fields.find((token) => is(token, "date") && isOwn(token));
}

/** The tokens from a value's cell up to the next value's. The first value also has those before it. */
function shareOf(value: Token, values: Token[], fields: Token[]): Token[] {
  const startOf = (token: Token) =>
    opensCell(token) ? fields.findIndex(({ cell }) => cell === token.cell) : fields.indexOf(token);
  const next = values[values.indexOf(value) + 1];
  return fields.slice(value === values[0] ? 0 : startOf(value), next && startOf(next));
}

/** The results that a candidate holds: usually one, but one for each date or each quantity on its line. */
export function measurementsOf(candidate: Candidate): Measurement[] {
  const { fields, attached } = candidate;
  const dated = otherDatedValues(candidate);
  const second = dated.length === 0 ? secondQuantity(candidate) : undefined;
  const values = [candidate.value, ...(second ? [second] : dated)].sort(
    (a, b) => fields.indexOf(a) - fields.indexOf(b),
  );
  const ranges = rangesIn([fields, ...attached], values);
  const shares = second && shareRanges(ranges, candidate.value, second);

  return values
    .map((value, index) => {
      const own = shareOf(value, values, fields);
      const ownRanges = shares?.[index] ?? ranges;
      // A unit printed after a range goes with that range.
      const beforeRanges = own.filter((token) => !isRange(beside(token, -1)));
      const described = second ? [...beforeRanges, ...ownRanges.flatMap(({ tokens }) => tokens[0]!.cell.tokens)] : own;
      const unit = unitFor(value, second || own.some(isUnit) ? described : fields, candidate);
      return { candidate, value, unit, ranges: ownRanges, flag: flagFor(value, own), date: dateOf(value, candidate) };
    })
    .filter(({ value }) => !isBlank(value) && !isPrevious(value));
}
