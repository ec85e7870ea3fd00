import { headerRole } from "./columns";
import { overlapOf } from "./geometry";
import { columnsIn, mergeHeadings, withoutLoneLimit } from "./headings";
import { isNumeric, isRange, isTextResult, isUnit } from "./kinds";
import { is, mentions, type Cell, type Column, type Line, type Role } from "./model";
import { isNaming } from "./naming";

const TELLING_ROLES: Role[] = ["name", "value", "previous", "unit", "range", "low"];
/** How many lines may stand between two parts of one header, such as its dates and its other headings. */
const HEADER_DEPTH = 4;
/** A header's first row comes within this many lines. */
const FIRST_ROWS = 10;
/** The distance, in heights of the type, within which a line continues the headings above or below it. */
const WRAP_DISTANCE = 1.9;
const LONGEST_FIELD = 5;

const holdsMeasure = ({ tokens: [first, second], tokens }: Cell) =>
  tokens.length < LONGEST_FIELD &&
  (isRange(first) || (is(first, "number") && (isUnit(second) || /[.,]/.test(first!.text))));
const isMeasured = ({ cells }: Line) => cells.some(holdsMeasure);

const isNamedRow = ({ cells: [name, ...rest] }: Line) =>
  isNaming(name!.tokens) &&
  rest.some(({ tokens }) => tokens.length <= LONGEST_FIELD && (isNumeric(tokens[0]) || isTextResult(tokens[0])));

/** Whether a line names the roles of columns. Filled-in labels and numbers make it likelier to be a patient's details. */
function headsRoles(line: Line, columns: Column[], linesBelow: Line[]): boolean {
  const roles = new Set(columns.map(headerRole));
  const isFilledIn = line.cells.some(
    ({ text, tokens }, at) => /(?<!\d): ?[\p{L}\d]/u.test(text) || (at > 0 && is(tokens[0], "number")),
  );
  if (TELLING_ROLES.filter((role) => roles.has(role)).length < (isFilledIn ? 3 : 2)) return false;
  const isMostlyHeadings =
    columns.length < 3
      ? columns.every(({ role, date }) => role ?? date)
      : columns.filter(headerRole).length >= columns.length / 2;
  // A menu can read "Results" and "Range" too.
  return isMostlyHeadings && (roles.has("name") || linesBelow.some(isNamedRow));
}

const labelsOtherDate = ({ tokens }: Cell) =>
  tokens.length <= LONGEST_FIELD &&
  mentions(tokens, "receivedDate", "reportedDate", "printedDate", "unrelatedDate") &&
  !mentions(tokens, "valueHeading", "previousHeading");

/** Dates or units side by side head columns only if values stand under them: a patient's details can look the same. */
function headsValues(line: Line, columns: Column[], lineAbove: Line | undefined, linesBelow: Line[]): boolean {
  const areUnits = columns.every(({ unit }) => unit) && !lineAbove?.tokens.some((token) => is(token, "number"));
  const heads = areUnits ? columns : columns.filter(({ date }) => date);
  if (heads.length < 2 || [line, lineAbove].some((labels) => labels?.cells.slice(1).some(labelsOtherDate)))
    return false;

  const between = columns.slice(columns.indexOf(heads[0]!), columns.indexOf(heads.at(-1)!));
  const areAdjacent = between.every(({ date, unit, role }) => date ?? unit ?? (role && role !== "date"));
  const isUnder = (head: Column, cell: Cell) =>
    /^[<>*] ?\d|^\d[\d.,]*(?: |$)/.test(cell.text) && overlapOf(cell, head) > -cell.size;
  const isRow = ({ cells }: Line) => heads.filter((head) => cells.some((cell) => isUnder(head, cell))).length > 1;
  const leavesRoomForNames = ({ cells, size }: Line) => heads[0]!.left > cells[0]!.left + 2 * size;
  return areAdjacent && linesBelow.some(isRow) && linesBelow.some(leavesRoomForNames);
}

/** Whether a line just above or below a header holds the rest of its headings, and not the table's title. */
function continuesHeader(line: Line | undefined, columns: Column[], header: Line): boolean {
  if (line?.page !== header.page || line.isHeader || Math.abs(line.level - header.level) > WRAP_DISTANCE * header.size)
    return false;
  const isTitle = line.cells.length === 1 && line.cells[0]!.left < header.cells[0]!.right && header.cells.length > 2;
  return !isTitle && columns.length > 0 && columns.every(({ role, date, unit }) => role ?? date ?? unit);
}

/** Tells every line which header it stands under. A header holds until the next, or until a page framed anew by OCR. */
export function assignHeaders(lines: Line[]) {
  const headings = lines.map((line) => (isMeasured(line) ? [] : line.cells.flatMap(columnsIn)));
  let columns: Column[] = [];
  let depth = Infinity;
  let hadRoles = false;
  for (const [index, line] of lines.entries()) {
    if (line.page.source === "ocr" && line.index === 0) columns = [];
    const linesBelow = lines.slice(index + 1, index + FIRST_ROWS);
    // Under "Component", "Ref range & units" says what stands under each name.
    const isSubtitle = depth === 0 && line.cells.length === 1;
    const hasRoles = !isSubtitle && headsRoles(line, headings[index]!, linesBelow);
    if (!line.isHeader && (hasRoles || headsValues(line, headings[index]!, lines[index - 1], linesBelow))) {
      const parts = [index - 1, index, index + 1].filter(
        (at) => at === index || continuesHeader(lines[at], headings[at] ?? [], line),
      );
      const own = withoutLoneLimit(parts.map((at) => headings[at]!).reduce(mergeHeadings));
      columns = depth <= HEADER_DEPTH && hasRoles !== hadRoles ? mergeHeadings(columns, own) : own;
      [hadRoles, depth] = [hasRoles, 0];
      for (const at of parts) lines[at]!.isHeader = true;
    } else if (!line.isHeader) depth = isMeasured(line) ? Infinity : depth + 1;
    line.columns = columns;
  }
}
