import { isKnownTest } from "../fields/names";
import type { Term } from "../languages/language";
import { beside, has, is, textOf, type Token } from "./model";

/** Labels of one range among several. */
export const BAND_TERMS: Term[] = ["usualBand", "otherBand", "male", "female", "adult", "subgroup", "years"];
const FLAG_TERMS: Term[] = ["highFlag", "lowFlag", "otherFlag"];
const FIELD_TERMS: Term[] = [
  ...FLAG_TERMS,
  ...BAND_TERMS,
  ...([
    "verdict",
    "description",
    "noResult",
    "rangeHeading",
    "valueHeading",
    "previousHeading",
    "unitHeading",
  ] as const),
  ...([
    "flagHeading",
    "lowHeading",
    "highHeading",
    "connector",
    "thatIs",
    "daysOrMonths",
    "to",
    "under",
    "over",
  ] as const),
];

export const isNumeric = (token: Token | undefined) => is(token, "number", "bound", "interval", "ratio");
export const isRange = (token: Token | undefined) => is(token, "interval", "bound");
export const isFlag = (token: Token | undefined) =>
  has(token, ...FLAG_TERMS) || (is(token, "mark") && /^[-+*!↑↓▲▼⬆⬇]+$/.test(token!.text));
export const isTextResult = (token: Token | undefined) => has(token, "verdict", "description");

/** A word that is not part of the vocabulary of values, ranges and flags. */
export const isPlainWord = (token: Token | undefined) => is(token, "word") && !has(token, ...FIELD_TERMS);

/** Whether nothing but flags, or a label and its colon, comes before the token in its cell. */
export function opensCell(token: Token): boolean {
  const previous = beside(token, -1);
  if (!previous || isValueLabel(previous) || /[:=]/.test(token.cell.text.slice(previous.end, token.start))) return true;
  return isFlag(previous) && previous.text.length <= 2 && opensCell(previous);
}

/** Whether a cell starts with what could be the name of a test. */
export function isNaming(tokens: Token[]): boolean {
  const [first, second] = tokens;
  if (!first) return false;
  if (isNumeric(first) && !isPlainWord(second)) return false;
  if (isRange(first) || is(first, "date")) return false;
  const firstNumber = tokens.findIndex((token, index) => index > 0 && isNumeric(token));
  const lead = firstNumber < 0 ? tokens : tokens.slice(0, firstNumber);
  const isUnitWithNote = is(first, "unit") && first.text.includes("/");
  // A method stands in brackets under a name.
  if (lead.some((token) => isPlainWord(token) && !token.bracketed) && !isUnitWithNote) return true;
  // `K`, `Mg` and `Seg` are also a band, a unit and a unit.
  return /^[A-Z]/.test(first.text) && !isTextResult(first) && isKnownTest(textOf(lead));
}

/** Such as `Result:` before a value. */
export const isValueLabel = (token: Token | undefined) => has(token, "valueHeading") && token!.start === 0;
