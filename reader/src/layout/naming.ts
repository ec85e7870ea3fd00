import { isKnownTest, testsFor, tidyName } from "../fields/names";
import { isRepairableUnit } from "../fields/units";
import { endsInColon, isFlag, isNumeric, isPlainWord, isRange, isTextResult, isUnit } from "./kinds";
import { has, is, mentions, textOf, type Cell, type Draft, type Token } from "./model";

const TIME_POINT = /^(?:\+?\d{1,3} ?(?:['’′]|[Mm]in\p{L}*\.?|MIN|h|[Hh]rs?|[Hh]ours?)|\d\d?:\d\d)$/u;

export const nameOf = (draft: Draft) => tidyName(draft.name.map(textOf).join(" "));

/** The rows of a tolerance test are named by their time alone. */
const isTimePoint = ({ cell }: Token) =>
  TIME_POINT.test(cell.text) && cell === cell.line.cells[0] && is(cell.line.cells[1]?.tokens[0], "number");

/** Whether a cell's tokens start with what could be the name of a test. */
export function isNaming(tokens: Token[]): boolean {
  const [first, second] = tokens;
  if (!first) return false;
  if (isNumeric(first) && isTimePoint(first)) return true;
  if (isRange(first) || is(first, "date") || (isNumeric(first) && !isPlainWord(second))) return false;
  const firstNumber = tokens.findIndex((token, index) => index > 0 && isNumeric(token));
  const lead = firstNumber < 0 ? tokens : tokens.slice(0, firstNumber);
  const isUnitWithNote = isUnit(first) && first.text.includes("/");
  // What is wholly in brackets is a method or a note, though OCR may lose the opening one.
  if (/^[^(]*\)$/.test(first.cell.text) && mentions(tokens, "method")) return false;
  if (lead.some((token) => isPlainWord(token) && !token.bracketed) && !isUnitWithNote) return true;
  // `K` and `Mg` are also a band and a unit.
  return /^[A-Z%]/.test(first.text) && !isTextResult(first) && isKnownTest(textOf(lead));
}

/** The digits of `CA 19-9` and `HIV 1 and 2` make no range: they fall, or only count. */
const isPartOfName = (token: Token) =>
  !token.bracketed && /^\d+\D+\d$/.test(token.text) && Number(token.high) <= Number(token.low) + 1;

/** A bare symbol stays in the name, since `(Mg)` is rarely a unit. */
const isUnitOfName = (token: Token) =>
  isUnit(token) &&
  isRepairableUnit(token.text) &&
  (token.text.includes("/") || (token.bracketed && !/^[A-Z][a-z]?$/.test(token.text)));

const isLoneSign = (token: Token) =>
  is(token, "mark") && !/[%#]/.test(token.text) && token.cell.text[token.start - 1] === " ";

/** The name in a cell, without the label or flag before it, or the unit, range or flag after it. */
export function nameIn(tokens: Token[]): Token[] {
  const rangeAt = tokens.findIndex(
    (token, at) => at > 0 && isRange(token) && !isPartOfName(token) && !isPlainWord(tokens[at + 1]),
  );
  const name = tokens.slice(0, rangeAt < 0 ? undefined : rangeAt);
  const leadsToRange = (token: Token) =>
    rangeAt >= 0 && (has(token, "rangeHeading") || (token.bracketed && isFlag(token)));
  const isField = (token: Token) =>
    isUnitOfName(token) || isLoneSign(token) || is(token, "date") || leadsToRange(token);
  while (name.length > 1 && isField(name.at(-1)!)) name.pop();
  const [first, ...rest] = name;
  const isLabel = has(first, "nameHeading") && endsInColon(first!);
  const isOwnFlag =
    isFlag(first) && /^[A-Z] /.test(textOf(name)) && !isKnownTest(textOf(name)) && isKnownTest(textOf(rest));
  return rest.length > 0 && (isLabel || isOwnFlag) ? rest : name;
}

export const namesKnownTest = ({ tokens }: Cell) => testsFor(textOf(nameIn(tokens))).length > 0;
