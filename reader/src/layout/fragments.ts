import { testsFor } from "../fields/names";
import { support, type ColumnFinder } from "./columns";
import { isNaming, isNumeric, isRange, isTextResult, isValueLabel } from "./kinds";
import { has, is, mentions, type Cell, type Line, type Token } from "./model";

const isValueLike = (token: Token) => is(token, "number", "bound") || isTextResult(token);
const holdsField = (cell: Cell) =>
  cell.tokens.some((token, at) => (at > 0 || !isNaming(cell.tokens)) && (isNumeric(token) || isTextResult(token)));

/** Whether a naming cell starts another test, or is a method, a note or a result in words of the test before it. */
function startsTest(cell: Cell, earlier: Cell[], later: Cell[], findColumn: ColumnFinder): boolean {
  const column = findColumn(cell.tokens[0]!, cell.line);
  if (support(column, "name") > 0.5 || cell.tokens[0]!.start > 1) return true;
  if (support(column, "value", "unit", "range") >= 0.5 && !testsFor(cell.text).length) return false;
  if (![cell, ...later].some(holdsField)) return !cell.line.columns.length || support(column, "other") === 0;
  if (!earlier.some(holdsField) || (column.header.other ?? 0) > 0) return false;

  const nextName = later.findIndex(({ tokens }) => isNaming(tokens));
  const own = [cell, ...(nextName < 0 ? later : later.slice(0, nextName))].flatMap(({ tokens }) => tokens).slice(1);
  const isMeasured = own.some((token, at) => is(token, "number") && (is(own[at + 1], "unit") || own.some(isRange)));
  return isMeasured || cell.text.includes(":") || (own.some(isValueLike) && testsFor(cell.text).length > 0);
}

/** A labelled field starts afresh unless it continues a test: cards set their labels side by side. */
function startsField(cell: Cell, earlier: Cell[]): boolean {
  const [label] = cell.tokens;
  const before = earlier.flatMap(({ tokens }) => tokens);
  if (isValueLabel(label)) return true;
  return has(label, "rangeHeading") && (mentions(before, "rangeHeading") || !earlier.some(holdsField));
}

/** Cuts a line where one test ends and something else begins, as between tables side by side. */
export function fragmentsOf(line: Line, findColumn: ColumnFinder): Token[][] {
  const fragments: Cell[][] = [];
  for (const [index, cell] of line.cells.entries()) {
    const current = fragments.at(-1);
    const starts =
      !current ||
      startsField(cell, current) ||
      (isNaming(cell.tokens) && startsTest(cell, current, line.cells.slice(index + 1), findColumn));
    if (starts) fragments.push([cell]);
    else current.push(cell);
  }
  return fragments.map((cells) => cells.flatMap(({ tokens }) => tokens));
}
