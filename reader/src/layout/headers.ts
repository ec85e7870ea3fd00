import type { Term } from "../languages/language";
import { headerRole } from "./columns";
import { around, overlapOf } from "./geometry";
import { isNumeric, isRange, isTextResult } from "./kinds";
import { isNaming } from "./naming";
import { has, is, mentions, type Cell, type Column, type Line, type Role, type Token } from "./model";

/** Where a heading names several roles, as "Previous result" does, the first in this list holds. */
const HEADINGS: [Role, Term][] = [
  ["previous", "previousHeading"],
  ["range", "rangeHeading"],
  ["unit", "unitHeading"],
  ["value", "valueHeading"],
  ["low", "lowHeading"],
  ["high", "highHeading"],
  ["flag", "flagHeading"],
  ["name", "nameHeading"],
  ["other", "otherHeading"],
  ["date", "plainDate"],
];
const TELLING_ROLES: Role[] = ["name", "value", "previous", "unit", "range", "low"];
const DATED_ROLES: Role[] = ["value", "previous", "date", "other"];
const LONGEST_HEADING = 7;
/** How many lines may stand between two parts of one header, such as its dates and its other headings. */
const HEADER_DEPTH = 4;
const FIRST_ROWS = 10;
/** The distance, in heights of the type, within which a line continues the headings above or below it. */
const WRAP_DISTANCE = 1.9;

const roleOf = (tokens: Token[]) => HEADINGS.find(([, term]) => tokens.some((token) => has(token, term)))?.[0];
const rankOf = (role: Role | undefined) => (role ? HEADINGS.findIndex(([other]) => other === role) : Infinity);

function columnOf(tokens: Token[]): Column {
  const date = tokens.find((token) => is(token, "date"));
  const unit = tokens.find((token) => is(token, "unit") && token.terms.length === 0);
  const isLabelled = date && tokens.some((token) => is(token, "word") && !roleOf([token]));
  const role = tokens.length > LONGEST_HEADING ? undefined : roleOf(tokens);
  // "Test result" heads values, but "Test name", "Test method" and "Test date" do not.
  return { ...around(tokens), tokens, role, unit, date: isLabelled && !role ? undefined : date };
}

/** Narrow columns run their headings together, so a cell of nothing but headings or dates is cut up again. */
function columnsIn({ tokens }: Cell): Column[] {
  const roles = tokens.map((token) => roleOf([token]));
  const dates = tokens.filter((token) => is(token, "date"));
  if (dates.length > 1) return tokens.map((token) => columnOf([token]));
  const distinct = new Set(roles.filter(Boolean)).size;
  const isRun = distinct > 3 || (distinct > 1 && roles.every(Boolean) && !roles.includes("previous"));
  return isRun ? tokens.map((token) => columnOf([token])) : [columnOf(tokens)];
}

const isMeasured = ({ cells }: Line) =>
  cells.some(
    ({ tokens }) =>
      tokens.length <= 4 &&
      (isRange(tokens[0]) || (is(tokens[0], "number") && (is(tokens[1], "unit") || /[.,]/.test(tokens[0]!.text)))),
  );

/** Dates or units side by side head columns only if values stand under them: a patient's details can look the same. */
function headsValues(columns: Column[], lineAbove: Line | undefined, linesBelow: Line[]): boolean {
  const areUnits = columns.every(({ unit }) => unit) && !lineAbove?.tokens.some((token) => is(token, "number"));
  const dated = areUnits ? columns : columns.filter(({ date }) => date);
  const holdsValue = (column: Column, { cells }: Line) =>
    cells.some((cell) => /^[<>*] ?\d|^\d[\d.,]*(?: |$)/.test(cell.text) && overlapOf(cell, column) > -cell.size);
  const isRow = (line: Line) => dated.filter((column) => holdsValue(column, line)).length > 1;
  const leavesRoomForNames = (line: Line) => dated[0]!.left > line.cells[0]!.left + 2 * line.size;
  const between = columns.slice(columns.indexOf(dated[0]!), columns.indexOf(dated.at(-1)!));
  const areAdjacent = between.every(({ date, unit, role }) => date ?? unit ?? (role && role !== "date"));
  return dated.length > 1 && areAdjacent && linesBelow.some(isRow) && linesBelow.some(leavesRoomForNames);
}

const isNamedRow = ({ cells }: Line) =>
  isNaming(cells[0]!.tokens) &&
  cells.slice(1).some(({ tokens }) => tokens.length <= 5 && (isNumeric(tokens[0]) || isTextResult(tokens[0])));

function headsRoles(line: Line, columns: Column[], linesBelow: Line[]): boolean {
  const roles = new Set(columns.map(headerRole));
  const headed = columns.filter(headerRole).length;
  const hasLabels = line.cells.some(({ text }) => /: ?[\p{L}\d]/u.test(text.replace(/\d:\d/g, "")));
  const hasNumbers = line.cells.some(({ tokens }, index) => index > 0 && is(tokens[0], "number"));
  if (columns.length < 3 && columns.some(({ role, date }) => !role && !date)) return false;
  const telling = TELLING_ROLES.filter((role) => roles.has(role)).length;
  if (telling < (hasLabels || hasNumbers ? 3 : 2) || headed < columns.length / 2) return false;
  // A menu can read "Results" and "Range" too.
  return roles.has("name") || linesBelow.some(isNamedRow);
}

function merged(upper: Column[], lower: Column[]): Column[] {
  const columns = [...upper];
  for (const column of lower) {
    const under = columns.filter((other) => overlapOf(other, column) > 0);
    const [other] = under;
    const spansSeveral = other && lower.filter((sibling) => overlapOf(other, sibling) > 0).length > 1;
    if (!other) columns.push(column);
    else if (under.length > 1)
      under.forEach((part) => (part.role = column.role === "previous" ? "previous" : part.role));
    else {
      const keepsOwn = rankOf(column.role) < rankOf(other.role) || column.role === "low" || column.role === "high";
      const role = keepsOwn ? column.role : other.role;
      const joined = {
        ...column,
        role,
        date: role && !DATED_ROLES.includes(role) ? undefined : (column.date ?? other.date),
        unit: column.unit ?? other.unit,
        tokens: [...other.tokens, ...column.tokens],
      };
      if (spansSeveral) columns.push(joined);
      else columns[columns.indexOf(other)] = { ...joined, ...around([other, column]) };
    }
  }
  const isReplaced = (column: Column) =>
    upper.includes(column) && lower.filter((part) => overlapOf(part, column) > 0).length > 1;
  return columns.filter((column) => !isReplaced(column)).sort((a, b) => a.left - b.left);
}

/** Dates of birth, receipt or printing have their labels beside or above them. */
const isLabelled = (...lines: (Line | undefined)[]) =>
  lines.some((line) =>
    line?.cells
      .slice(1)
      .some(
        ({ tokens }) =>
          tokens.length < 6 &&
          mentions(tokens, "receivedDate", "reportedDate", "printedDate", "unrelatedDate") &&
          !mentions(tokens, "valueHeading", "previousHeading"),
      ),
  );

/** "From" or "High" alone heads no limit. */
function withoutLoneLimit(columns: Column[]): Column[] {
  const limits = columns.filter(({ role }) => role === "low" || role === "high");
  return new Set(limits.map(({ role }) => role)).size === 1
    ? columns.map((column) => (limits.includes(column) ? { ...column, role: undefined } : column))
    : columns;
}

/** Tells every line of a report which header it stands under. A header holds until the next, across pages too. */
export function assignHeaders(lines: Line[]) {
  const headings = lines.map((line) => (isMeasured(line) ? [] : line.cells.flatMap(columnsIn)));
  const continues = (index: number, header: Line) => {
    const [line, columns = []] = [lines[index], headings[index]];
    if (line?.page !== header.page || Math.abs(line.level - header.level) > WRAP_DISTANCE * header.size) return false;
    const isTitle = line.cells.length === 1 && line.cells[0]!.left < header.cells[0]!.right && header.cells.length > 2;
    return (
      !isTitle && columns.length > 0 && columns.every(({ role, date, unit }) => role ?? date ?? unit) && !line.isHeader
    );
  };

  let columns: Column[] = [];
  let depth = Infinity;
  let hadRoles = false;
  for (const [index, line] of lines.entries()) {
    if (line.page.source === "ocr" && line.index === 0) columns = [];
    const linesBelow = lines.slice(index + 1, index + FIRST_ROWS);
    // Under "Component", "Ref range & units" says what stands under each name.
    const isSubtitle = depth === 0 && line.cells.length === 1;
    const hasRoles = !isSubtitle && headsRoles(line, headings[index]!, linesBelow);
    const hasDates = !isLabelled(line, lines[index - 1]) && headsValues(headings[index]!, lines[index - 1], linesBelow);
    if (!line.isHeader && (hasRoles || hasDates)) {
      const parts = [index - 1, index, index + 1].filter((at) => at === index || continues(at, line));
      const own = withoutLoneLimit(parts.map((at) => headings[at]!).reduce(merged));
      const completes = depth <= HEADER_DEPTH && hasRoles !== hadRoles;
      columns = completes ? merged(columns, own) : own;
      hadRoles = hasRoles;
      for (const at of parts) lines[at]!.isHeader = true;
      depth = 0;
    } else if (!line.isHeader) depth = isMeasured(line) ? Infinity : depth + 1;
    line.columns = columns;
  }
}
