import { isKnownTest } from "../fields/names";
import { unitStrength } from "../fields/units";
import { best, weigh } from "../weighing";
import { isPrevious, roleAt, support, type ColumnFinder } from "./columns";
import {
  isBlank,
  isCode,
  isFlag,
  isNumeric,
  isPlainWord,
  isRange,
  isTextResult,
  isUnit,
  nextField,
  opensCell,
} from "./kinds";
import { beside, has, is, textOf, type Token } from "./model";
import { nameIn } from "./naming";

/** What speaks for and against a token being the value of its line. */
const WEIGHTS = {
  number: 2,
  resultInWords: 1.5,
  bound: 0.5,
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
  completesName: -3,
  /** In `positive  86 IU/mL` the word is a verdict on the number. */
  judgesNumber: -4.5,
  afterRangeLabel: -4,
  code: -4,
  leadingZero: -3,
  /** For each value that could have been read before this one. */
  passedOver: -1.5,
};
const LEAST_SCORE = 1;
const LONGEST_TEXT_RESULT = 5;
/** In heights of the type: a plus this near a result is its flag. */
const FLAG_REACH = 4;

const isTitre = (token: Token) => is(token, "ratio") && /^1 ?[:/]/.test(token.text);

function isGrade(token: Token): boolean {
  if (!is(token, "mark") || !(token.text.startsWith("+") || token.cell.text === "(-)")) return false;
  const isNear = (other: Token) => Math.abs(other.left - token.left) < FLAG_REACH * token.cell.size;
  return !token.cell.line.tokens.some((other) => (is(other, "number") || isTextResult(other)) && isNear(other));
}

const isInWords = (token: Token) => isTextResult(token) || isBlank(token) || isGrade(token);

const isOtherText = (token: Token) =>
  is(token, "word") && !isFlag(token) && token.cell.tokens.length <= LONGEST_TEXT_RESULT && opensCell(token);

/** Also true of the last word of a result such as `Dark yellow`. */
export function standsApart(token: Token): boolean {
  const { tokens, line } = token.cell;
  return opensCell(token) || (isTextResult(token) && tokens.length <= 3 && token.cell !== line.cells[0]);
}

/** From 0 to 1: how much an earlier token looks like the value. */
function rivalry(token: Token): number {
  const unit = beside(token, 1);
  const isMeasured = isUnit(unit) && unitStrength(unit!.text) > 0;
  if (token.bracketed || !(isMeasured || opensCell(token))) return 0;
  if (is(token, "number")) return 1;
  return is(token, "bound") || isTextResult(token) || has(token, "noResult") ? 0.7 : 0;
}

function scoreOf(token: Token, fragment: Token[], findColumn: ColumnFinder): number {
  const at = fragment.indexOf(token);
  const [earlier, later] = [fragment.slice(0, at), fragment.slice(at + 1)];
  const rivals = earlier.slice(earlier.findIndex(isPlainWord) + 1);
  const column = findColumn(token, token.cell.line);
  const inValueColumn = support(column, "value");
  const inOtherColumn = support(column, "range", "low", "high", "previous", "other", "unit", "flag") - inValueColumn;
  const [inWords, isApart] = [isInWords(token), standsApart(token)];
  const beforeUnit = isNumeric(token) && isUnit(nextField(token, fragment));
  const previous = beside(token, -1);
  const lead = earlier.filter(({ cell }) => cell === token.cell);
  const endsClause = token.cell.tokens.length <= 3 || token.cell.text[token.end] === ",";
  return weigh(WEIGHTS, {
    number: is(token, "number"),
    resultInWords: inWords,
    bound: is(token, "bound"),
    titre: isTitre(token),
    otherRatio: is(token, "ratio") && !isTitre(token),
    interval: is(token, "interval"),
    otherText: is(token, "word") && !inWords,
    opensCell: isApart,
    beforeUnit,
    beforeRange:
      isRange(token) &&
      later.some((other) => isRange(other) || isTextResult(other)) &&
      !rivals.some((rival) => isNumeric(rival) && opensCell(rival)),
    afterKnownName: !isApart && isKnownTest(textOf(nameIn(lead))),
    inValueColumn,
    inOtherColumn: token.cell !== fragment[0]!.cell && Math.max(0, inOtherColumn),
    inBrackets: token.bracketed && !opensCell(token),
    inSentence: isPlainWord(beside(token, 1)) && !is(token, "word") && !(isApart && endsClause),
    completesName: !isApart && !beforeUnit && is(token, "number") && isKnownTest(textOf([...lead, token])),
    judgesNumber:
      has(token, "verdict") &&
      is(later[0], "number") &&
      isUnit(later[1]) &&
      roleAt(later[0]!) !== "range" &&
      !isPrevious(later[0]!),
    afterRangeLabel: has(previous, "rangeHeading", "previousHeading") || (isRange(token) && previous?.text === "N"),
    code: isCode(token),
    // `02` is a laboratory's code, unless a unit makes it a count.
    leadingZero: /^0\d+$/.test(token.text) && !beforeUnit,
    passedOver: rivals.reduce((sum, rival) => sum + rivalry(rival), 0),
  });
}

/** The likeliest value among some of a fragment's tokens. */
export function valueAmong(candidates: Token[], fragment: Token[], findColumn: ColumnFinder): Token | undefined {
  const possible = candidates.filter((token) => isNumeric(token) || isInWords(token) || isOtherText(token));
  return best(possible, (token) => scoreOf(token, fragment, findColumn), LEAST_SCORE);
}
