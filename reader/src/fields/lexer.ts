import { phraseAt } from "../languages/vocabulary";
import { has, is, type Lexeme, type TokenKind } from "../layout/model";
import { dateAt } from "./dates";
import { isKnownTest } from "./names";
import { withRanges } from "./range-lexer";

const MAX_UNIT_WORDS = 5;
const LONGEST_UNIT = 32;

const TOKEN_START = /[\p{L}\p{N}<>≤≥%‰/*↑↓▲▼⬆⬇!+~#×-]|(?<![\p{L}\p{N}.)])[.,](?=\d)|(?<=\d ?)\.{2,3}/gu;
const RATIO = /(\d+(?:[.,]\d+)?)(?::| : )(\d+(?:[.,]\d+)?)(?::\d\d)?(?: ?[ap]m\b)?|1\/\d{2,4}(?![\d/\p{L}])/iuy;
/** Not where the group is the start of a range, as in `140 135 - 145`. */
const SPACED_NUMBER = /[1-9]\d{0,2}(?: \d{3})+(?:[.,]\d+)?(?![\d.,]| ?- ?\d{1,3}(?![\d]| \d{3}))/y;
const NUMBER = /(?:(?<![\p{L}\p{N}.%)])[-+])?(?:\d(?:\.\d+)?[eE][-+]?\d\d?(?![\d/])|\d+(?:[.,'’]\d+)*|[.,]\d+)/uy;
/** `8.7010^12/L` lost a space. */
const NUMBER_BEFORE_POWER = /\d+(?:[.,]\d+)?(?=10[*^~]\d)/y;
/** `2+`, or under the limit of detection. */
const GRADE = /< ?(?:[dD][lL]|LO[DQ])\b|[1-4]\+(?![\d\p{L}])|\+[1-4]\+/uy;
const POWER_OF_TEN =
  /[xX×] ?(?:10|E\d)|\* ?10[\^*Ee³⁶⁹]|10(?:[*Ee~]\d|\^|~ \d\d? ?\/|[²³⁶⁹¹]|(?:[369]|12)\/\p{L}| (?:[369]|12) ?\/)|1000\//uy;
const MARK = /[<>≤≥](?: ?(?:or|ou|o|\/) ?=| ?=)?|\++(?:\/-)?|-+|\*+|!+|\.{2,3}|[↑↓▲▼⬆⬇]+|[~#%]/iy;
/** Stops short of a decimal number that lost the space before it. */
const WORD = /[\p{L}\p{N}][\p{L}\p{M}]*(?:-?(?!\d+[.,]\d)\d+[\p{L}\p{M}]*|\d(?=\p{L}))*(?:(?<=\p{L})\+{1,2}(?!\d))?/uy;
const WORD_WITH_DIGITS = /\d+(?:[.,]\d+(?=-\p{Lu}|\p{L})|)-?\p{L}[\p{L}\p{M}\p{N}]*/uy;
/** A telephone or file number. */
const CODE = /\d+(?:-\d+){2,}(?![.,]?\d)|0\d+-\d{3,}/y;
const UNIT_END = /(?<=[^\s()\]])(?:[\s)\],;:([]|\.?$)|(?<=[lL%])[\d<>]/g;
const UNIT_SHAPE = /[\p{L}\d^*~.%]*\/[\p{L}][\p{L}\p{N}./^]*(?![^\s)\],;])/uy;

function endOf(pattern: RegExp, text: string, start: number): number | undefined {
  pattern.lastIndex = start;
  return pattern.test(text) ? pattern.lastIndex : undefined;
}

/** Tells whether a text is a unit. OCR text may be one with a look-alike in it. */
type UnitTest = (text: string) => boolean;

/** Where the lexer stands. */
interface Cursor {
  text: string;
  start: number;
  previous: Lexeme | undefined;
  isUnit: UnitTest;
}

/** The end of the longest known unit that starts here. */
function unitEnd({ text, start, isUnit }: Cursor): number | undefined {
  const ends = [...text.slice(start, start + LONGEST_UNIT).matchAll(UNIT_END)].slice(0, MAX_UNIT_WORDS);
  return ends
    .map(({ index }) => start + index)
    .findLast((end) => !/[([]/.test(text.slice(start, end)) && isUnit(text.slice(start, end)));
}

/** A unit follows a number, a flag or a bracket, or starts a cell. Within a name only an unmistakable one counts. */
function unitAt(cursor: Cursor): number | undefined {
  const { text, start, previous } = cursor;
  if (/\p{L}/u.test(text.charAt(start - 1)) || text[start] === "*") return undefined;
  const followsValue = is(previous, "number", "mark") || has(previous, "highFlag", "lowFlag", "otherFlag");
  const shapeEnd = endOf(UNIT_SHAPE, text, start);
  const isExpected = !previous || followsValue || /[([]/.test(text.charAt(start - 1));
  if (!isExpected && !shapeEnd && !/[%x×1]/.test(text.charAt(start))) return undefined;
  const end = unitEnd(cursor);
  // `Index` and `Ratio` also start names.
  const startsCell = !previous || (previous.start === 0 && !is(previous, "number"));
  if (end && startsCell && /^\p{L}+$/u.test(text.slice(start, end)) && endOf(/[ :]+\p{L}{2}/uy, text, end))
    return undefined;
  const fillsCell = !previous && shapeEnd === text.length && /^\P{Lu}/u.test(text);
  return (
    end ??
    ((is(previous, "number") || fillsCell) && !phraseAt(text, start)?.terms.includes("noResult") ? shapeEnd : undefined)
  );
}

function numberEnd(text: string, start: number): number | undefined {
  const end = endOf(NUMBER_BEFORE_POWER, text, start) ?? endOf(NUMBER, text, start);
  const spacedEnd = endOf(SPACED_NUMBER, text, start);
  // The digits of `CA 125 410` are not one number.
  return spacedEnd && !(start > 0 && isKnownTest(text.slice(0, end))) ? spacedEnd : end;
}

function numericAt(cursor: Cursor): Lexeme | undefined {
  const { text, start, previous } = cursor;
  const lexeme = (kind: TokenKind, end: number): Lexeme => ({ kind, start, end, terms: [] });
  const powerEnd = endOf(POWER_OF_TEN, text, start);
  if (powerEnd)
    return lexeme("unit", unitEnd(cursor) ?? endOf(/[^\s)]*(?:(?: \d\d?)? ?\/ ?[^\s)]+)?/y, text, powerEnd)!);
  const codeEnd = endOf(CODE, text, start);
  if (codeEnd) return { ...lexeme("word", codeEnd), terms: ["detail"] };
  const gradeEnd = endOf(GRADE, text, start);
  if (gradeEnd) return { ...lexeme("word", gradeEnd), terms: ["description"] };
  RATIO.lastIndex = start;
  const ratio = RATIO.exec(text);
  if (ratio) return { ...lexeme("ratio", RATIO.lastIndex), low: ratio[1], high: ratio[2] };

  const end = numberEnd(text, start);
  if (!end) return undefined;
  const number = lexeme("number", end);
  const wordEnd = endOf(WORD_WITH_DIGITS, text, start);
  if (
    !wordEnd ||
    wordEnd <= end ||
    endOf(POWER_OF_TEN, text, end) ||
    unitAt({ ...cursor, start: end, previous: number })
  )
    return number;
  // `25-OH` and `1ère` are words; `12H` and `3to5` start with a number.
  const isFlagged = /^(?:[HL]{1,2}|High|Low)$/.test(text.slice(end, wordEnd));
  const isLinked = /^(?:to|a|à|bis|até) ?\d/.test(text.slice(end));
  return isFlagged || isLinked || has(previous, "to", "under", "over") ? number : lexeme("word", wordEnd);
}

function lexemeAt(cursor: Cursor): Lexeme | undefined {
  const { text, start, previous } = cursor;
  const date = dateAt(text, start);
  if (date) return { kind: "date", start, end: date.end, terms: [] };
  const numeric = numericAt(cursor);
  if (numeric) return numeric;

  const phrase = phraseAt(text, start);
  const unit = unitAt(cursor);
  if (unit && unit >= (phrase?.end ?? 0)) {
    return {
      kind: "unit",
      start,
      end: unit,
      terms: unit === phrase?.end && !text.slice(start, unit).includes("/") ? phrase.terms : [],
    };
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
export function lex(text: string, isUnit: UnitTest): Lexeme[] {
  const lexemes: Lexeme[] = [];
  for (let position = 0; position < text.length;) {
    TOKEN_START.lastIndex = position;
    const start = TOKEN_START.exec(text)?.index;
    if (start === undefined) break;
    const lexeme = lexemeAt({ text, start, previous: lexemes.at(-1), isUnit });
    if (lexeme) lexemes.push(lexeme);
    position = lexeme?.end ?? start + 1;
  }
  return withRanges(lexemes, text);
}
