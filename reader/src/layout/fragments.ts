import { roleAt, support, type ColumnFinder } from "./columns";
import { leadingValue } from "./drafts";
import { isNumeric, isRange, isTextResult, isUnit, isValueLabel } from "./kinds";
import { has, is, mentions, type Cell, type Line } from "./model";
import { isNaming, namesKnownTest } from "./naming";

const tokensOf = (cells: Cell[]) => cells.flatMap(({ tokens }) => tokens);
const namesTest = ({ tokens }: Cell) => isNaming(tokens);
const holdsField = (cell: Cell) =>
  cell.tokens.slice(Number(namesTest(cell))).some((token) => isNumeric(token) || isTextResult(token));

/** A name may follow its value, but so may a method. */
const namesLeadingValue = (cell: Cell) =>
  cell.line.columns.some(({ role }) => role === "name")
    ? roleAt(cell.tokens[0]!) === "name"
    : namesKnownTest(cell) || !mentions(cell.tokens, "method");

/** Whether a naming cell is followed by a value of its own. */
function hasOwnValue(cell: Cell, later: Cell[]): boolean {
  const nextName = later.findIndex(namesTest);
  const own = tokensOf([cell, ...(nextName < 0 ? later : later.slice(0, nextName))]).slice(1);
  if (own.some((token, at) => is(token, "number") && (isUnit(own[at + 1]) || own.some(isRange)))) return true;
  return own.some((token) => is(token, "number", "bound") || isTextResult(token)) && namesKnownTest(cell);
}

/** Whether a naming cell starts another test, or is a method, a note or a result in words of the test before it. */
function startsTest(cell: Cell, earlier: Cell[], later: Cell[], findColumn: ColumnFinder): boolean {
  const [first] = cell.tokens;
  const wasCutFromList = first!.start > 0 && earlier.at(-1)!.text === cell.text;
  if (wasCutFromList) return true;
  if (!earlier.some(namesTest) && leadingValue(tokensOf(earlier)))
    return !namesLeadingValue(cell) || hasOwnValue(cell, later);

  const column = findColumn(first!, cell.line);
  const gap = { ...cell, left: earlier.at(-1)!.right, right: cell.left };
  const passesValues = earlier.some(holdsField) || (findColumn(gap, cell.line).neighbours.value ?? 0) > 0;
  if (support(column, "name") > 0.5 && passesValues) return true;
  if (support(column, "value", "unit", "range") >= 0.5 && !namesKnownTest(cell)) return false;
  if (![cell, ...later].some(holdsField)) return cell.line.columns.length === 0 || support(column, "other") === 0;
  if (!earlier.some(holdsField) || column.header.other) return false;
  return cell.text.includes(":") || hasOwnValue(cell, later);
}

/** A labelled field starts afresh unless it continues a test: cards set their labels side by side. */
function startsField({ tokens: [label] }: Cell, earlier: Cell[]): boolean {
  if (isValueLabel(label)) return true;
  return has(label, "rangeHeading") && (mentions(tokensOf(earlier), "rangeHeading") || !earlier.some(holdsField));
}

/** Cuts a line where one test ends and something else begins, as between tables side by side. */
export function fragmentsOf(line: Line, findColumn: ColumnFinder) {
  const fragments: Cell[][] = [];
  for (const [index, cell] of line.cells.entries()) {
    const current = fragments.at(-1);
    const starts =
      !current ||
      startsField(cell, current) ||
      (namesTest(cell) && startsTest(cell, current, line.cells.slice(index + 1), findColumn));
    if (starts) fragments.push([cell]);
    else current.push(cell);
  }
  return fragments.map(tokensOf);
}
