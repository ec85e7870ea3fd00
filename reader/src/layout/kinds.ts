import { roughly } from "../fields/numbers";
import type { Term } from "../languages/language";
import { beside, has, is, type Token } from "./model";

/** Labels of one range among several. */
export const BAND_TERMS: Term[] = ["usualBand", "otherBand", "male", "female", "adult", "subgroup", "years"];
const FLAG_TERMS: Term[] = ["highFlag", "lowFlag", "otherFlag"];
const RESULT_TERMS: Term[] = ["verdict", "description", "noResult"];
const LABEL_TERMS: Term[] = ["nameHeading", "valueHeading", "previousHeading", "unitHeading", "rangeHeading"];
const SMALL_TERMS: Term[] = ["flagHeading", "connector", "thatIs", "daysOrMonths", "to", "under", "over"];
const FIELD_TERMS = new Set([...BAND_TERMS, ...FLAG_TERMS, ...RESULT_TERMS, ...LABEL_TERMS, ...SMALL_TERMS]);

type Maybe = Token | undefined;

export const isNumeric = (token: Maybe) => is(token, "number", "bound", "interval", "ratio");
export const isRange = (token: Maybe) => is(token, "interval", "bound");
export const isUnit = (token: Maybe) => is(token, "unit");
export const isTextResult = (token: Maybe) => has(token, "verdict", "description");

export const isFlag = (token: Maybe) =>
  has(token, ...FLAG_TERMS) || (token?.kind === "mark" && /^[-+*!↑↓▲▼⬆⬇]+$/.test(token.text));

/** A word that is not part of the vocabulary of values, ranges, flags and their labels. */
export const isPlainWord = (token: Maybe) =>
  token?.kind === "word" && !token.terms.some((term) => FIELD_TERMS.has(term));

/** Says that there is no result, as "pending" or a lone dash does. */
export const isBlank = (token: Token) => has(token, "noResult") || /^-+$/.test(token.cell.text);

/** Too long to be a measurement. */
export const isCode = (token: Token) => /^\d{8,}$/.test(token.text);

/** Such as `Result:` before a value. */
export const isValueLabel = (token: Maybe) => has(token, "valueHeading") && token?.start === 0;

export const endsInColon = (token: Token) => /^[ .)]*[:=]/.test(token.cell.text.slice(token.end));

/** Whether nothing but flags, or a label, comes before the token in its cell. */
export function opensCell(token: Token): boolean {
  const previous = beside(token, -1);
  if (!previous || isValueLabel(previous) || endsInColon(previous)) return true;
  return isFlag(previous) && previous.text.length <= 2 && opensCell(previous);
}

/** The first token after this one that is not a flag. */
export const nextField = (token: Token, tokens: Token[]) =>
  tokens.slice(tokens.indexOf(token) + 1).find((other) => !isFlag(other) || isUnit(other));

const meet = (high?: string, low?: string) => Math.abs(roughly(low) / roughly(high) - 1) <= 0.05;

/** Whether one range starts about where the other ends, as neighbouring bands do. */
export const adjoin = (a: Token, b: Token) => meet(a.high, b.low) || meet(b.high, a.low);
