import type { Term } from "../languages/language";
import { around, overlapOf } from "./geometry";
import { has, is, type Cell, type Column, type Role, type Token } from "./model";

/** Where a heading names several roles, as "Previous result" does, the first in this list holds. */
const HEADINGS: [Role, Term][] = [
  ["previous", "previousHeading"],
  ["range", "rangeHeading"],
  ["unit", "unitHeading"],
  ["value", "valueHeading"],
  ["value", "countHeading"],
  ["low", "lowHeading"],
  ["high", "highHeading"],
  ["flag", "flagHeading"],
  ["name", "nameHeading"],
  ["other", "otherHeading"],
  ["date", "plainDate"],
];
const UNDATED_ROLES: (Role | undefined)[] = ["name", "unit", "range", "low", "high", "flag"];
const LONGEST_HEADING = 7;

const roleOf = (tokens: Token[]) => HEADINGS.find(([, term]) => tokens.some((token) => has(token, term)))?.[0];
const isLimit = ({ role }: Column) => role === "low" || role === "high";

function columnHeadedBy(tokens: Token[]): Column {
  const role = tokens.length > LONGEST_HEADING ? undefined : roleOf(tokens);
  const isLabelled = !role && tokens.some((token) => is(token, "word"));
  const date = isLabelled ? undefined : tokens.find((token) => is(token, "date"));
  const unit = tokens.find((token) => is(token, "unit") && token.terms.length === 0);
  return { ...around(tokens), tokens, role, unit, date };
}

/** Narrow columns run their headings together, so a cell of nothing but headings or dates is cut up again. */
export function columnsIn({ tokens }: Cell): Column[] {
  const roles = tokens.map((token) => roleOf([token]));
  const distinct = new Set(roles.filter(Boolean)).size;
  const isRunOfHeadings = distinct > 3 || (distinct > 1 && roles.every(Boolean) && !roles.includes("previous"));
  const isRunOfDates = tokens.filter((token) => is(token, "date")).length > 1;
  return isRunOfHeadings || isRunOfDates ? tokens.map((token) => columnHeadedBy([token])) : [columnHeadedBy(tokens)];
}

/** A heading's second line narrows its first: "Previous" over "Result", or "Range" over "Min". */
function narrowed(upper: Column, lower: Column): Column {
  const role = isLimit(lower) ? lower.role : HEADINGS.find(([one]) => one === upper.role || one === lower.role)?.[0];
  const date = UNDATED_ROLES.includes(role) ? undefined : (lower.date ?? upper.date);
  return { ...lower, role, date, unit: lower.unit ?? upper.unit, tokens: [...upper.tokens, ...lower.tokens] };
}

/** The columns of a header with two lines. Where one heading spans several on the other line, each is a column. */
export function mergeHeadings(upper: Column[], lower: Column[]): Column[] {
  const touching = (column: Column, others: Column[]) => others.filter((other) => overlapOf(other, column) > 0);
  const fromLower = lower.flatMap((column) => {
    const over = touching(column, upper);
    if (over.length === 0) return [column];
    if (over.length > 1)
      return over.map((part) => (column.role === "previous" ? { ...part, role: column.role } : part));
    const isOnlyOne = touching(over[0]!, lower).length === 1;
    return [{ ...narrowed(over[0]!, column), ...around(isOnlyOne ? [over[0]!, column] : [column]) }];
  });
  return [...upper.filter((column) => touching(column, lower).length === 0), ...fromLower].sort(
    (a, b) => a.left - b.left,
  );
}

/** "From" or "High" alone heads no limit. */
export function withoutLoneLimit(columns: Column[]): Column[] {
  const isLone = new Set(columns.filter(isLimit).map(({ role }) => role)).size === 1;
  return columns.map((column) => (isLone && isLimit(column) ? { ...column, role: undefined } : column));
}
