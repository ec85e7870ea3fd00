import type { Term } from "../languages/language";
import { cellsAround } from "../layout/adjacent-cells";
import { has, is, mentions, type Cell, type Line, type Token } from "../layout/model";

const SPECIFIC_LABELS = [
  "unrelatedDate",
  "collectedDate",
  "receivedDate",
  "reportedDate",
  "printedDate",
] as const satisfies Term[];
const LONGEST_LABEL = 7;

/** What a date is the date of. `results` is for one that heads a column of values or stands in a row. */
export type DateKind = (typeof SPECIFIC_LABELS)[number] | "plainDate" | "results" | "unlabelled";

const isDate = (token: Token) => is(token, "date");

function kindIn(tokens: Token[]): DateKind | undefined {
  const label = tokens.slice(tokens.findLastIndex(isDate) + 1).slice(-LONGEST_LABEL);
  const nearest = label.findLast((token) => has(token, ...SPECIFIC_LABELS));
  return SPECIFIC_LABELS.find((term) => has(nearest, term)) ?? (mentions(label, "plainDate") ? "plainDate" : undefined);
}

/** A cell that has its own answer labels nothing else. */
const isLabel = (cell: Cell | undefined): cell is Cell =>
  cell !== undefined && !cell.tokens.some(isDate) && !/: ?[\p{L}\d]/u.test(cell.text);

/** A date's label stands before it in its cell, or in the cell to its left, above it or below it. */
export function kindOfDate(token: Token, lines: Line[]): DateKind {
  const { cell } = token;
  const { columns, isHeader } = cell.line;
  const column = isHeader && columns.find(({ date }) => date === token);
  const isBesideCurrent = columns.some(({ role, date }) => role === "value" && !date);
  if (column) return column.role === "previous" || isBesideCurrent ? "unrelatedDate" : "results";

  const before = cell.tokens.slice(0, cell.tokens.indexOf(token));
  const { left, above, below } = cellsAround(cell, lines);
  if (mentions(before, "previousHeading")) return "unrelatedDate";
  return (
    [before, ...[left, above, below].filter(isLabel).map(({ tokens }) => tokens)].map(kindIn).find(Boolean) ??
    "unlabelled"
  );
}
