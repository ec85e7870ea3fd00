import { isUnit } from "@lab-tracker/core";
import { phraseAt } from "../languages/vocabulary";
import { has, is, type Lexeme, type TokenKind } from "../layout/model";
import { dateAt } from "./dates";
import { isKnownTest } from "./names";
import { withRanges } from "./range-lexer";

const MAX_UNIT_WORDS = 5;

const TOKEN_START = /[\p{L}\p{N}<>≤≥%‰/*↑↓▲▼⬆⬇!+~#×-]|(?<![\p{L}\p{N}.)])[.,](?=\d)|(?<=\d ?)\.{2,3}/gu;
const RATIO = /(\d+(?:[.,]\d+)?) ?: ?(\d+(?:[.,]\d+)?)(?::\d\d)?(?: ?[ap]m\b)?|1\/\d{2,4}(?![\d/\p{L}])/iuy;
/** Not where the group is the start of a range, as in `140 135 - 145`. */
const SPACED_NUMBER = /[1-9]\d{0,2}(?: \d{3})+(?:[.,]\d+)?(?![\d.,]| ?- ?\d{1,3}(?![\d]| \d{3}))/y;
const NUMBER = /(?:(?<![\p{L}\p{N}.%)])[-+])?(?:\d+(?:[.,'’]\d+)*|[.,]\d+)/uy;
const GRADE = /[1-4]\+(?![\d\p{L}])|\+[1-4]\+/uy;
const POWER_OF_TEN = /[x×*] ?10|10(?:[\^*Ee~]\d|[²³⁶⁹¹]|(?:[369]|12)\/\p{L}| (?:[369]|12) ?\/)|1000\//uy;
const MARK = /[<>≤≥](?: ?(?:or|ou|o|\/) ?=| ?=)?|\++(?:\/-)?|-+|\*+|!+|\.{2,3}|[↑↓▲▼⬆⬇]+|[~#%]/iy;
/** Stops short of a decimal number that lost the space before it. */
const WORD = /[\p{L}\p{N}][\p{L}\p{M}]*(?:-?(?!\d+[.,]\d)\d+[\p{L}\p{M}]*|\d(?=\p{L}))*(?:(?<=\p{L})\+{1,2}(?!\d))?/uy;
const WORD_WITH_DIGITS = /\d+(?:[.,]\d+)?-?\p{L}[\p{L}\p{M}\p{N}]*/uy;
const UNIT_SHAPE = /[\p{L}\d^*~.%]*\/[\p{L}][\p{L}\p{N}./^]*(?![^\s)\],;])/uy;

function endOf(pattern: RegExp, text: string, start: number): number | undefined {
  pattern.lastIndex = start;
  return pattern.test(text) ? pattern.lastIndex : undefined;
}

/** The end of the longest known unit that starts here. */
function unitEnd(text: string, start: number): number | undefined {
  const ends = [...text.slice(start, start + 32).matchAll(/(?<=[^\s(])(?:[\s)\],;:(]|$)|(?<=[lL%])[\d<>]/g)];
  const candidates = ends.slice(0, MAX_UNIT_WORDS).map(({ index }) => start + index);
  return candidates.findLast((end) => isUnit(text.slice(start, end)));
}

/** A unit follows a number, a flag or a bracket, or starts a cell. Within a name only an unmistakable one counts. */
function unitAt(text: string, start: number, previous: Lexeme | undefined): number | undefined {
  const afterNumber = is(previous, "number", "mark") || has(previous, "highFlag", "lowFlag", "otherFlag");
  const shapeEnd = endOf(UNIT_SHAPE, text, start);
  const expected = !previous || afterNumber || /[([]/.test(text.charAt(start - 1));
  if (!expected && !(text[start - 1] === " " && (shapeEnd || /[%x×1]/.test(text.charAt(start))))) return undefined;
  return (
    unitEnd(text, start) ??
    (is(previous, "number") && !phraseAt(text, start)?.terms.includes("noResult") ? shapeEnd : undefined)
  );
}

function numberEnd(text: string, start: number): number | undefined {
  const end = endOf(NUMBER, text, start);
  const spacedEnd = endOf(SPACED_NUMBER, text, start);
  // The digits of `CA 125 410` are not one number.
  return spacedEnd && !(start > 0 && isKnownTest(text.slice(0, end))) ? spacedEnd : end;
}

function numericAt(text: string, start: number, previous: Lexeme | undefined): Lexeme | undefined {
  const lexeme = (kind: TokenKind, end: number): Lexeme => ({ kind, start, end, terms: [] });
  const powerEnd = endOf(POWER_OF_TEN, text, start);
  if (powerEnd) return lexeme("unit", unitEnd(text, start) ?? endOf(/\S+/y, text, powerEnd) ?? powerEnd);
  const gradeEnd = endOf(GRADE, text, start);
  if (gradeEnd) return { ...lexeme("word", gradeEnd), terms: ["description"] };
  RATIO.lastIndex = start;
  const ratio = RATIO.exec(text);
  if (ratio) return { ...lexeme("ratio", RATIO.lastIndex), low: ratio[1], high: ratio[2] };

  const end = numberEnd(text, start);
  if (!end) return undefined;
  const number = lexeme("number", end);
  const wordEnd = endOf(WORD_WITH_DIGITS, text, start);
  if (!wordEnd || endOf(POWER_OF_TEN, text, end) || unitAt(text, end, number)) return number;
  // `25-OH` and `1ère` are words; `12H` and `3to5` start with a number.
  const isFlagged = /^(?:[HL]{1,2}|High|Low)$/.test(text.slice(end, wordEnd));
  const isLinked = /^(?:to|a|à|bis|até)\d/.test(text.slice(end));
  return isFlagged || isLinked || has(previous, "to", "under", "over") ? number : lexeme("word", wordEnd);
}

function lexemeAt(text: string, start: number, previous: Lexeme | undefined): Lexeme | undefined {
  const date = dateAt(text, start);
  if (date) return { kind: "date", start, end: date.end, terms: [] };
  const numeric = numericAt(text, start, previous);
  if (numeric) return numeric;

  const phrase = phraseAt(text, start);
  const unit = unitAt(text, start, previous);
  if (unit && unit >= (phrase?.end ?? 0)) {
    return { kind: "unit", start, end: unit, terms: unit === phrase?.end ? phrase.terms : [] };
  }
  const mark = endOf(MARK, text, start);
  if (mark) return { kind: "mark", start, end: mark, terms: [] };
  const glued = /^(?:to|a|à|bis|até|hasta|upto)(?=\d)/i.exec(text.slice(start, start + 6))?.[0];
  if (glued && (glued.length > 2 || is(previous, "number"))) {
    return { kind: "word", start, end: start + glued.length, terms: phraseAt(glued, 0)?.terms ?? [] };
  }
  const word = endOf(WORD, text, start);
  if (!word) return undefined;
  return phrase && phrase.end >= word
    ? { kind: "word", start, ...phrase }
    : { kind: "word", start, end: word, terms: [] };
}

/** Cuts a cell's text into numbers, ranges, dates, units, known phrases and other words. */
export function lex(text: string): Lexeme[] {
  const lexemes: Lexeme[] = [];
  for (let position = 0; position < text.length;) {
    TOKEN_START.lastIndex = position;
    const start = TOKEN_START.exec(text)?.index;
    if (start === undefined) break;
    const lexeme = lexemeAt(text, start, lexemes.at(-1));
    if (lexeme) lexemes.push(lexeme);
    position = lexeme?.end ?? start + 1;
  }
  return withRanges(lexemes, text);
}
