import type { Term } from "../languages/language";
import type { PageWords, Word } from "../types";
import type { Rect } from "./geometry";

/** A bound is `<5`, an interval `3-5`, a ratio `1:64` (or a time of day), and a mark a lone sign such as `*` or `++`. */
export type TokenKind = "number" | "bound" | "interval" | "ratio" | "date" | "unit" | "mark" | "word";

/** A stretch of a cell's text with one meaning. */
export interface Lexeme {
  kind: TokenKind;
  start: number;
  end: number;
  /** What the vocabulary says the text can be. Its place decides which of these it is. */
  terms: Term[];
  /** The limits of a bound, an interval or a ratio, as printed. */
  low?: string;
  high?: string;
}

export interface Token extends Lexeme, Rect {
  text: string;
  cell: Cell;
  words: Word[];
  bracketed: boolean;
}

/** Words on one line with no more than a space between them. */
export interface Cell extends Rect {
  text: string;
  tokens: Token[];
  line: Line;
  bold: boolean;
  /** The height of its type. */
  size: number;
}

export interface Line {
  page: PageWords;
  /** Counts down the page, from 0. */
  index: number;
  level: number;
  size: number;
  cells: Cell[];
  tokens: Token[];
  /** The header that this line stands under. */
  columns: Column[];
  isHeader: boolean;
  /** Whether it stands between a heading such as "Interpretation" and the next sure row. */
  isRemark: boolean;
}

export type Role = "name" | "value" | "previous" | "unit" | "range" | "low" | "high" | "flag" | "date" | "other";

export interface Column extends Rect {
  tokens: Token[];
  role?: Role;
  date?: Token;
  unit?: Token;
}

/** A name and a value that may be a result, with whatever is printed around them. */
export interface Draft {
  /** The name's tokens, line by line. */
  name: Token[][];
  value: Token;
  /** The value's neighbours on its line, from left to right, and the value itself. */
  fields: Token[];
  /** Ranges, units and flags from other lines. */
  attached: Token[][];
}

export const has = (token: Lexeme | undefined, ...terms: Term[]) =>
  token !== undefined && token.terms.some((term) => terms.includes(term));

export const mentions = (tokens: Token[], ...terms: Term[]) => tokens.some((token) => has(token, ...terms));

export const is = (token: Lexeme | undefined, ...kinds: TokenKind[]) =>
  token !== undefined && kinds.includes(token.kind);

/** The token so many places on in the same cell. */
export const beside = (token: Token, offset: number): Token | undefined =>
  token.cell.tokens[token.cell.tokens.indexOf(token) + offset];

export const lineOf = (draft: Draft) => draft.value.cell.line;

/** The tokens of each cell apart. */
export function byCell(tokens: Token[]): Token[][] {
  return [...new Set(tokens.map(({ cell }) => cell))].map((cell) => tokens.filter((token) => token.cell === cell));
}

/** Tokens as printed, with the brackets and full stops that touch them. */
export function textOf(tokens: Token[]): string {
  const pieces = byCell(tokens).map((run) => {
    const { text } = run[0]!.cell;
    let [start, end] = [run[0]!.start, run.at(-1)!.end];
    while (/[(["]/.test(text.charAt(start - 1))) start--;
    while (/[)\].,"'’′]/.test(text.charAt(end))) end++;
    return text.slice(start, end);
  });
  return pieces.join(" ");
}
