import { columnOf, isPrevious, support } from "../layout/columns";
import { isBlank, isFlag, isNumeric, isPlainWord, isRange, isTextResult, isUnit } from "../layout/kinds";
import { beside, has, is, type Token } from "../layout/model";
import type { Candidate } from "../layout/page";
import { isRepairableUnit } from "./units";

const LONGEST_UNKNOWN_UNIT = 16;
const MOST_QUALIFIERS = 2;

const restOfCell = (token: Token) => token.cell.tokens.slice(token.cell.tokens.indexOf(token) + 1);
const isOwnUnit = (token: Token) => isUnit(token) && !isPrevious(token) && !(isFlag(token) && token.text.length === 1);

/** A unit that the lexicon lacks is known by its column or by its slash. */
function isUnknownUnit(token: Token, { value, findColumn }: Candidate): boolean {
  const previous = beside(token, -1);
  const text = token.cell.text.slice(token.start);
  if (token === value || isRange(token) || isBlank(token) || is(token, "date") || isTextResult(token)) return false;
  if (previous && ((previous !== value && !isFlag(previous)) || token.cell.text[previous.end] === ",")) return false;
  if (text.length > LONGEST_UNKNOWN_UNIT || /^[\d\s.,:/+*-]*$/.test(text)) return false;
  const column = findColumn(token, token.cell.line);
  const isOcr = token.cell.line.page.source === "ocr";
  // OCR can leave only the `L` of `fL`.
  if (isFlag(token)) return isOcr && support(column, "unit") === 1;
  if (support(column, "unit") > 0.5 && support(column, "range", "other") < 0.5) return true;
  return /^\S*\/\S+$/.test(text) || (isOcr && isRepairableUnit(text));
}

/** With the words that narrow it in its cell, as in `mg/g creatinine`. */
function withQualifiers(unit: Token): Token[] {
  const rest = restOfCell(unit);
  const qualifies = (token: Token) =>
    !token.bracketed && !isFlag(token) && !isRange(token) && !has(token, "method", "rangeHeading");
  if (rest.length > MOST_QUALIFIERS || !rest.every(qualifies)) return [unit];
  return rest[0]?.start === unit.end || (is(rest[0], "word") && !beside(unit, -1)) ? [unit, ...rest] : [unit];
}

/** A value's unit: on its line, or else on a line nearby, in its column's heading or in its name. */
export function unitFor(value: Token, tokens: Token[], candidate: Candidate): Token[] {
  const onLine = [...tokens.slice(tokens.indexOf(value) + 1), ...tokens].find(isOwnUnit);
  if (onLine) return withQualifiers(onLine);
  if (!isNumeric(value)) return [];
  const unknown = tokens.find((token) => isUnknownUnit(token, candidate));
  if (unknown) return [unknown, ...restOfCell(unknown).filter((token) => !isRange(token))];

  // Under a row with a range of its own, further ranges are a note, and may be in another unit.
  const hasRange = tokens.some((token) => token !== value && isRange(token) && !columnOf(token)?.date);
  const nearby = candidate.attached
    .filter((piece) => !(hasRange && piece.some(isRange)) && piece.filter(isPlainWord).length <= MOST_QUALIFIERS)
    .flat();
  const inName = candidate.name.flat().filter((token) => token.bracketed && /[/%]/.test(token.text));
  const unit = nearby.find(isOwnUnit) ?? columnOf(value)?.unit ?? inName.find(isOwnUnit);
  return unit ? [unit] : [];
}
