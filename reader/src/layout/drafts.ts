import { familiarity, isKnownTest } from "../fields/names";
import { isRepairableUnit } from "../fields/units";
import { best, weigh } from "../weighing";
import { support, type ColumnFinder } from "./columns";
import { isFlag, isNaming, isNumeric, isPlainWord, isRange, isTextResult, opensCell } from "./kinds";
import { beside, byCell, has, is, mentions, textOf, type Draft, type Token } from "./model";

const VALUE_WEIGHTS = {
  number: 2,
  bound: 0.5,
  resultInWords: 1.5,
  titre: 0.5,
  otherRatio: -3,
  interval: -2.5,
  otherText: -2.5,
  opensCell: 1.5,
  beforeUnit: 1,
  beforeRange: 1.5,
  afterKnownName: 1,
  inValueColumn: 3,
  inOtherColumn: -3,
  inBrackets: -3,
  inSentence: -2.5,
  afterRangeLabel: -4,
  looksLikeCode: -4,
  /** For each value that could have been read before this one. */
  passedOver: -1.5,
};
const LEAST_VALUE_SCORE = 1;

const NAME_WEIGHTS = { familiar: 3, inNameColumn: 3, inOtherColumn: -3, method: -2, length: 0.02, nearest: 0.3 };

/** A lone dash in the column of values says that there is none. */
export const isBlank = (token: Token) => has(token, "noResult") || /^-+$/.test(token.cell.text);
const isPluses = (token: Token) => is(token, "mark") && token.text.startsWith("+");
const isTitre = (token: Token) => is(token, "ratio") && /^1 ?[:/]/.test(token.text);

/** The digits of `CA 19-9` and `HIV 1 and 2` make no range: they fall, or only count. */
const isInName = (token: Token) =>
  is(token, "interval") && /^\d+\D+\d$/.test(token.text) && Number(token.high) <= Number(token.low) + 1;

/** The name at the start of a cell, without the unit, range, flag or label that follows it there. */
export function nameIn(tokens: Token[]): Token[] {
  const rangeAt = tokens.findIndex(
    (token, at) => at > 0 && isRange(token) && (token.bracketed || !isInName(token)) && !isPlainWord(tokens[at + 1]),
  );
  const name = rangeAt < 0 ? [...tokens] : tokens.slice(0, rangeAt);
  const isField = (token: Token) =>
    (is(token, "unit") &&
      isRepairableUnit(token.text) &&
      (token.text.includes("/") || (token.bracketed && !/^[A-Z][a-z]?$/.test(token.text)))) ||
    (is(token, "mark") && !/[%#]/.test(token.text) && token.cell.text[token.start - 1] === " ") ||
    is(token, "date") ||
    (rangeAt >= 0 && (has(token, "rangeHeading") || (token.bracketed && isFlag(token))));
  while (name.length > 1 && isField(name.at(-1)!)) name.pop();
  return name;
}

/** Of the cells before a value, the one that names the test and not its code, section or method. */
function nameAmong(tokens: Token[], findColumn: ColumnFinder): Token[] | undefined {
  const names = byCell(tokens).filter(isNaming).map(nameIn);
  if (names.length < 2) return names[0];
  return best(names, (name) => {
    const column = findColumn(name[0]!, name[0]!.cell.line);
    return weigh(NAME_WEIGHTS, {
      familiar: familiarity(textOf(name)),
      inNameColumn: column.header.name,
      inOtherColumn: support(column, "other", "unit"),
      method: mentions(name, "method", "blood", "urine") && !name.some((token) => token.terms.length === 0),
      length: Math.min(textOf(name).length, 20),
      nearest: name === names[0],
    });
  });
}

function couldBeValue(token: Token): boolean {
  if (isNumeric(token) || isTextResult(token) || isBlank(token)) return true;
  if (isPluses(token))
    return !token.cell.line.tokens.some(
      (other) =>
        (is(other, "number") || isTextResult(other)) && Math.abs(other.left - token.left) < 4 * token.cell.size,
    );
  return is(token, "word") && opensCell(token) && !isFlag(token) && token.cell.tokens.length <= 5;
}

function valueScore(token: Token, fragment: Token[], findColumn: ColumnFinder): number {
  const at = fragment.indexOf(token);
  const [earlier, later] = [fragment.slice(0, at), fragment.slice(at + 1)];
  const column = findColumn(token, token.cell.line);
  const inWords = isTextResult(token) || isBlank(token) || isPluses(token);
  const next = later.find((other) => !isFlag(other) || is(other, "unit"));
  const firstName = earlier.findIndex(isPlainWord);
  const rivals = earlier.slice(firstName + 1).filter((other) => opensCell(other) && !other.bracketed);
  const previous = beside(token, -1);
  return weigh(VALUE_WEIGHTS, {
    number: is(token, "number"),
    bound: is(token, "bound"),
    resultInWords: inWords,
    titre: isTitre(token),
    otherRatio: is(token, "ratio") && !isTitre(token),
    interval: is(token, "interval"),
    otherText: is(token, "word") && !inWords,
    opensCell: opensCell(token),
    beforeUnit: isNumeric(token) && is(next, "unit"),
    beforeRange:
      is(token, "interval", "bound") &&
      later.some((other) => isRange(other) || isTextResult(other)) &&
      !rivals.some(isNumeric),
    afterKnownName: !opensCell(token) && isKnownTest(textOf(nameIn(earlier.filter(({ cell }) => cell === token.cell)))),
    inValueColumn: support(column, "value"),
    inOtherColumn: Math.max(
      0,
      support(column, "range", "low", "high", "previous", "other", "unit", "flag") - support(column, "value"),
    ),
    inBrackets: token.bracketed && !opensCell(token),
    inSentence: isPlainWord(beside(token, 1)) && !(inWords && opensCell(token)) && !is(token, "word"),
    afterRangeLabel:
      has(previous, "rangeHeading", "previousHeading") || (!is(token, "number") && previous?.text === "N"),
    looksLikeCode: is(token, "number") && /^0\d+$|^\d{8,}$/.test(token.text),
    passedOver: rivals.reduce(
      (sum, rival) =>
        sum +
        (is(rival, "number") ? 1 : Number(is(rival, "bound") || isTextResult(rival) || has(rival, "noResult")) * 0.7),
      0,
    ),
  });
}

/** The likeliest value among some of a fragment's tokens. */
export function valueAmong(candidates: Token[], fragment: Token[], findColumn: ColumnFinder): Token | undefined {
  return best(candidates.filter(couldBeValue), (token) => valueScore(token, fragment, findColumn), LEAST_VALUE_SCORE);
}

/** Reads a fragment as a name followed by a value. */
export function draftOf(fragment: Token[], findColumn: ColumnFinder): Draft | undefined {
  const firstName = byCell(fragment)
    .find(isNaming)
    ?.find((token) => !isNumeric(token) && !is(token, "mark"));
  const value = firstName && valueAmong(fragment.slice(fragment.indexOf(firstName) + 1), fragment, findColumn);
  const name = value && nameAmong(fragment.slice(0, fragment.indexOf(value)), findColumn);
  if (!value || !name) return undefined;
  const start = fragment.indexOf(name[0]!);
  // Left of the name stand row numbers and codes, but also dates, flags and sometimes the range.
  const fields = fragment.filter(
    (token, at) => !name.includes(token) && (at > start || !is(token, "number", "word", "ratio")),
  );
  return { name: [name], value, fields, attached: [] };
}
