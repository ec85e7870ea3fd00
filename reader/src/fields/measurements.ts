import { quantityKind, repairUnit, sameUnit } from "@lab-tracker/core";
import { columnAt, roleAt, support } from "../layout/columns";
import { isBlank, valueAmong } from "../layout/drafts";
import { overlapOf } from "../layout/geometry";
import { isFlag, isNumeric, isPlainWord, isRange, isTextResult, opensCell } from "../layout/kinds";
import { beside, has, is, lineOf, type Token } from "../layout/model";
import type { Candidate } from "../layout/page";
import { rangesIn, type PrintedRange } from "./printed-ranges";

/** One value of a candidate, with the tokens that describe it. */
export interface Measurement {
  value: Token;
  unit: Token[];
  ranges: PrintedRange[];
  flag?: Token;
  date?: Token;
}

const columnOf = (token: Token) => columnAt(token, token.cell.line);
const isOld = (token: Token) => roleAt(token) === "previous" && overlapOf(columnOf(token)!, token.cell) > 0;

/** In a table with a column for each date, the value in each. */
function datedValues({ fields, findColumn, value }: Candidate): Token[] {
  const columns = value.cell.line.columns.filter(({ date, role }) => date && role !== "previous");
  if (columns.length === 0) return [];
  const values = columns.flatMap((column) => {
    const under = fields.filter((token) => columnOf(token) === column && !is(token, "unit"));
    const found = under.includes(value) ? value : valueAmong(under, under, findColumn);
    return found && (found === value || is(found, "number", "bound") || isTextResult(found)) ? [found] : [];
  });
  return values.includes(value) ? values : [value, ...values];
}

/** A second quantity on the line, such as a count after a percentage. A previous result has the same unit. */
function secondValue({ fields, value }: Candidate): Token | undefined {
  const unitAfter = (token: Token) => {
    const next = fields.slice(fields.indexOf(token) + 1).find((other) => !isFlag(other) || is(other, "unit"));
    return is(next, "unit") ? next!.text : columnOf(token)?.unit?.text;
  };
  const firstUnit = unitAfter(value) ?? fields.find((token) => is(token, "unit") && token.left < value.left)?.text;
  const hasTwoRanges = fields.filter((token) => is(token, "interval")).length === 2;
  return fields.slice(fields.indexOf(value) + 1).find((token) => {
    if (!is(token, "number") || isOld(token) || ["low", "high"].includes(roleAt(token) ?? "")) return false;
    const unit = unitAfter(token);
    if (unit && firstUnit) return !sameUnit(unit, firstUnit) && !isPlainWord(beside(token, -1));
    return hasTwoRanges && opensCell(token) && token.left < fields.findLast(isRange)!.left;
  });
}

/** A unit that the lexicon lacks is known by its column, or by standing right after the value. */
function unknownUnit(tokens: Token[], { value, findColumn }: Candidate): Token[] {
  const token = tokens.find((other) => {
    const isFlagHere = isFlag(other) && support(findColumn(other, other.cell.line), "unit") < 1;
    if (other === value || isRange(other) || isFlagHere || isBlank(other) || is(other, "date") || isTextResult(other))
      return false;
    if (beside(other, -1) && beside(other, -1) !== value && !isFlag(beside(other, -1))) return false;
    const rest = other.cell.text.slice(other.start);
    if (rest.length > 16 || /^[\d\s.,:/+-]*$/.test(rest)) return false;
    const column = findColumn(other, other.cell.line);
    const isRepairable = other.cell.line.page.source === "ocr" && repairUnit(rest) !== null;
    return (
      isRepairable ||
      (support(column, "unit") > 0.5 && support(column, "range", "other") < 0.5) ||
      /^\S*\/\S+$/.test(rest)
    );
  });
  return token ? token.cell.tokens.slice(token.cell.tokens.indexOf(token)).filter((other) => !isRange(other)) : [];
}

/** With the words that narrow it in its cell, as in `mg/g creatinine`. */
function withQualifier(unit: Token): Token[] {
  const rest = unit.cell.tokens.slice(unit.cell.tokens.indexOf(unit) + 1);
  const qualifies = (token: Token) =>
    !token.bracketed && !isFlag(token) && !isRange(token) && !has(token, "method", "rangeHeading");
  const continues =
    rest.length > 0 &&
    rest.length <= 2 &&
    rest.every(qualifies) &&
    (rest[0]!.start === unit.end || (is(rest[0], "word") && !beside(unit, -1)));
  return continues ? [unit, ...rest] : [unit];
}

function unitFor(value: Token, own: Token[], candidate: Candidate): Token[] {
  const isFit = (token: Token) => is(token, "unit") && !isOld(token) && !(isFlag(token) && token.text.length === 1);
  const after = own.slice(own.indexOf(value) + 1);
  const onLine = [...after, ...own].find(isFit);
  if (onLine) return withQualifier(onLine);
  const unknown = isNumeric(value) ? unknownUnit(own, candidate) : [];
  if (unknown.length > 0) return unknown;
  const inName = candidate.name.flat().find((token) => isFit(token) && token.bracketed && /[/%]/.test(token.text));
  const unit = candidate.attached.flat().find(isFit) ?? columnOf(value)?.unit ?? inName;
  return unit && isNumeric(value) ? [unit] : [];
}

function flagFor(value: Token, own: Token[]): Token | undefined {
  const isLoneFlag = (token: Token) =>
    token !== value &&
    isFlag(token) &&
    !isOld(token) &&
    (token.cell === value.cell || token.cell.tokens.every((other) => isFlag(other) || is(other, "unit"))) &&
    !(token.text.startsWith("-") && token.cell !== value.cell && roleAt(token) !== "flag") &&
    !(
      token.cell !== value.cell &&
      (roleAt(token) === "range" || (isTextResult(token) && !isNumeric(value)) || token.cell.text.endsWith(":"))
    );
  return own.find((token) => isLoneFlag(token) && token.cell === value.cell) ?? own.find(isLoneFlag);
}

/** Two quantities take their ranges in order, or by where they stand when there is only one. */
function shareRanges(ranges: PrintedRange[], [first, second]: [Token, Token]): [PrintedRange[], PrintedRange[]] {
  const isBefore = (range: PrintedRange) => range.tokens[0]!.left < second.left;
  const onLine = ranges.filter(({ tokens }) => tokens[0]!.cell.line === first.cell.line);
  if (onLine.length === 2) return [[onLine[0]!], [onLine[1]!]];
  const [only] = onLine;
  const unit = only && beside(only.tokens[0]!, 1);
  const isPercent = (token: Token | undefined) => is(token, "unit") && quantityKind(token!.text) === "percent";
  if (only && isPercent(unit) && !isPercent(beside(second, 1))) return [[only], []];
  return [onLine.filter(isBefore), onLine.filter((range) => !isBefore(range))];
}

/** The results that a candidate holds: usually one, but one for each date or each quantity on its line. */
export function measurementsOf(candidate: Candidate): Measurement[] {
  const { value, fields, attached } = candidate;
  const dated = datedValues(candidate);
  if (dated.length > 1 || columnOf(value)?.date) {
    const ranges = rangesIn([fields, ...attached], [value, ...dated]);
    const unit = unitFor(value, fields, candidate);
    const values = dated.length > 0 ? dated : [value];
    const measurements = values
      .filter((token) => !isBlank(token) && !isOld(token))
      .map((token) => {
        const own = values.length > 1 ? fields.filter((other) => columnOf(other) === columnOf(token)) : fields;
        return { value: token, unit, ranges, flag: flagFor(token, own), date: columnOf(token)?.date };
      });
    if (dated.length !== 1 || !secondValue(candidate)) return measurements;
  }
  if (isBlank(value) || isOld(value)) return [];

  const date = fields.find(
    (token) =>
      is(token, "date") && (roleAt(token) === "date" || (token.left < value.left && roleAt(token) !== "previous")),
  );
  const second = secondValue(candidate);
  const ranges = rangesIn([fields, ...attached], second ? [value, second] : [value]);
  if (!second || lineOf(candidate) !== second.cell.line) {
    return [{ value, unit: unitFor(value, fields, candidate), ranges, flag: flagFor(value, fields), date }];
  }
  const shares = shareRanges(ranges, [value, second]);
  const at = fields.indexOf(second);
  return [fields.slice(0, at), fields.slice(at)].map((own, index) => {
    const token = index === 0 ? value : second;
    return {
      value: token,
      unit: unitFor(token, own, candidate),
      ranges: shares[index]!,
      flag: flagFor(token, own),
      date,
    };
  });
}
