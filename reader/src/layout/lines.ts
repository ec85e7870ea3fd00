import { lex } from "../fields/lexer";
import { plainCharacters, repairDigits, repairLabel } from "../fields/look-alikes";
import { isKnownTest } from "../fields/names";
import { isKnownUnit, isRepairableUnit } from "../fields/units";
import type { PageWords } from "../types";
import { median } from "../weighing";
import { withoutScales } from "./axes";
import { mendRanges } from "./broken-ranges";
import { cutLists } from "./lists";
import { has, is, type Cell, type Lexeme, type Line, type Token } from "./model";
import { phraseLines, wording, type Phrase } from "./phrases";

const LONGEST_NAME = 7;
/** Longer runs are signatures and encoded data. A name with its dotted line is shorter. */
const LONGEST_WORD = 250;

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
  const text = wording(phrase);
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
    .filter(({ text }) => text !== "" && text.length <= LONGEST_WORD)
    .map((word) => (page.source === "ocr" ? repairLabel(repairDigits(word)) : word));
  const rows = phraseLines({ ...page, words });
  mendRanges(rows);
  const lines = rows.map((phrases) => {
    const level = median(phrases.map((phrase) => phrase.level))!;
    const size = median(phrases.map((phrase) => phrase.size))!;
    const line: Line = {
      page,
      index: 0,
      level,
      size,
      cells: [],
      tokens: [],
      columns: [],
      isHeader: false,
      isRemark: false,
    };
    const cells = phrases.flatMap((phrase) => cutLists(cellOf(phrase, line)));
    line.cells = withoutScales(cells.filter(({ tokens }) => tokens.length > 0));
    line.tokens = line.cells.flatMap(({ tokens }) => tokens);
    return line;
  });
  return lines.filter(({ cells }) => cells.length > 0).map((line, index) => Object.assign(line, { index }));
}
