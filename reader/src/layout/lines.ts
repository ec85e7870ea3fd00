import { isKnownTest } from "../fields/names";
import { isKnownUnit, isRepairableUnit } from "../fields/units";
import { phraseAt } from "../languages/vocabulary";
import { overlapOf } from "./geometry";
import { cutLists } from "./lists";
import { lex } from "../fields/lexer";
import { plainCharacters, repairDigits, repairLabel } from "../fields/look-alikes";
import type { PageWords } from "../types";
import { median } from "../weighing";
import { has, is, type Cell, type Lexeme, type Line, type Token } from "./model";
import { phraseLines, phraseOf, type Phrase } from "./phrases";

const textOf = (phrase: Phrase | undefined) => phrase?.words.map(({ text }) => text).join(" ") ?? "";

const LONGEST_NAME = 7;
const LONE_NUMBER = /^[([]? ?-?\d[\d.,]*$/;
const LINK = /^(?:[-~àa]|to|bis)$/;

/** How many of the next phrases continue this one: limits set in columns of their own are still one range. */
function continuations(line: Phrase[], index: number): number {
  const [text = "", next = "", third = ""] = [0, 1, 2].map((offset) => textOf(line[index + offset]));
  if (/^(?:[<>≤≥]=?|[([:])$/.test(text) && next) return 1;
  if (/^[([]? ?\d[\d.,]* ?-$/.test(text) && /^\d[\d.,]*(?![\d.,]| ?-)/.test(next)) return 1;
  if (!LONE_NUMBER.test(text)) return 0;
  const rises = (high: string) => parseFloat(text.replace(",", ".").replace(/[([]/, "")) < parseFloat(high);
  const limit = (rest: string) => /^\+?\d[\d.,]*(?![\d.,]| ?- ?\d)/.exec(rest)?.[0].replace(",", ".") ?? "";
  const hasValue = line.some((phrase, at) => (at < index || at > index + 2) && /^[<>*+ ]*\d/.test(textOf(phrase)));
  if (LINK.test(next) && limit(third) && hasValue) return 2;
  const followsValue = line.slice(0, index).some((phrase) => /^[<>*+ ]*\d/.test(textOf(phrase)));
  return next.startsWith("-") && rises(limit(next.slice(1).trim())) && followsValue ? 1 : 0;
}

function withSpreadRangesJoined(line: Phrase[]): Phrase[] {
  const joined = [...line];
  for (let index = 0; index < joined.length; index++) {
    const count = continuations(joined, index);
    if (count === 0) continue;
    const parts = joined.slice(index, index + count + 1);
    joined.splice(index--, count + 1, phraseOf(parts.flatMap(({ words }) => words)));
  }
  return joined;
}

function endsMidRange(phrase: Phrase): boolean {
  const text = textOf(phrase);
  if (phrase.words.length > 5) return false;
  if (/\d ?(?:-| (?:to|a|à|bis))$|^[<>≤≥]$/.test(text)) return true;
  const opening = phraseAt(text, 0);
  return (
    opening?.end === text.length && text.length > 4 && opening.terms.some((term) => term === "under" || term === "over")
  );
}

/** A narrow column breaks a range after its dash. The rest moves up to join it. */
function joinWrappedRanges(lines: Phrase[][]) {
  for (const [index, line] of lines.entries()) {
    for (const [at, upper] of line.entries()) {
      // A dash after the first number of a row is its flag.
      const isValue =
        upper === line.find((other) => /^[<>*]? ?\d/.test(textOf(other))) && /[\d/%]/.test(textOf(line[at + 1]));
      if (!endsMidRange(upper) || isValue) continue;
      const isRest = (lower: Phrase) =>
        overlapOf(upper, lower) > 0 && lower.level - upper.level < 1.7 * upper.size && /^\d/.test(textOf(lower));
      const below = lines.slice(index + 1, index + 3).find((other) => other.some(isRest));
      const [rest] = below?.splice(below.findIndex(isRest), 1) ?? [];
      if (rest) line[at] = { ...upper, words: [...upper.words, ...rest.words] };
    }
  }
}

/** In a cell that is a test's whole name, as `CA 19-9` or `C-Reactive Protein` is, nothing is a value. */
function lexemesOf(text: string, { source }: PageWords): Lexeme[] {
  const lexemes = lex(text, source === "ocr" ? isRepairableUnit : isKnownUnit);
  const isValueLike = (lexeme: Lexeme) => !is(lexeme, "word", "unit", "mark") || has(lexeme, "verdict", "description");
  const mayBeName = is(lexemes[0], "word") && lexemes.length <= LONGEST_NAME && lexemes.slice(1).some(isValueLike);
  if (!mayBeName || !isKnownTest(text)) return lexemes;
  return lexemes.map((lexeme) => (isValueLike(lexeme) ? { ...lexeme, kind: "word", terms: [] } : lexeme));
}

function cellOf(phrase: Phrase, line: Line): Cell {
  const { words, left, top, right, bottom, size } = phrase;
  const text = textOf(phrase);
  const cell: Cell = { left, top, right, bottom, size, text, line, tokens: [], bold: words[0]?.bold ?? false };
  let offset = 0;
  const spans = words.map((word) => ({ word, start: offset, end: (offset += word.text.length + 1) - 1 }));
  const xAt = ({ word, start }: (typeof spans)[number], position: number) =>
    word.left + ((word.right - word.left) * (position - start)) / word.text.length;

  cell.tokens = lexemesOf(text, line.page).map(({ kind, start, end, terms, low, high }): Token => {
    const covered = spans.filter((span) => span.start < end && span.end > start);
    const [first, last] = [covered[0]!, covered.at(-1)!];
    const opened = Math.max(text.lastIndexOf("(", start), text.lastIndexOf("[", start));
    return {
      kind,
      start,
      end,
      terms,
      low,
      high,
      cell,
      text: text.slice(start, end),
      words: covered.map(({ word }) => word),
      bracketed: opened > Math.max(text.lastIndexOf(")", start), text.lastIndexOf("]", start)),
      left: first === last ? xAt(first, start) : Math.min(xAt(first, start), last.word.left),
      right: Math.max(xAt(last, end), first === last ? -Infinity : first.word.right),
      top: first.word.top,
      bottom: first.word.bottom,
    };
  });
  return cell;
}

/** A page as lines of cells of typed tokens. */
export function linesOf(page: PageWords): Line[] {
  const words = page.words
    .map((word) => ({ ...word, text: plainCharacters(word.text) }))
    .filter(({ text }) => text !== "")
    .map((word) => (page.source === "ocr" ? repairLabel(repairDigits(word)) : word));
  const rows = phraseLines({ ...page, words }).map(withSpreadRangesJoined);
  joinWrappedRanges(rows);
  const lines = rows.map((phrases) => {
    const level = median(phrases.map((phrase) => phrase.level))!;
    const size = median(phrases.map((phrase) => phrase.size))!;
    const line: Line = { page, index: 0, level, size, cells: [], tokens: [], columns: [], isHeader: false };
    const cells = phrases.flatMap((phrase) => cutLists(cellOf(phrase, line)));
    line.cells = cells.filter(({ tokens }) => tokens.length > 0);
    line.tokens = line.cells.flatMap(({ tokens }) => tokens);
    return line;
  });
  return lines.filter(({ cells }) => cells.length > 0).map((line, index) => Object.assign(line, { index }));
}
