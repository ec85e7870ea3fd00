import type { Term } from "../languages/language";
import { has, is, type Cell, type Line, type Token } from "../layout/model";
import { best } from "../weighing";
import { isAmbiguous, orderInLocale, provenOrder, readingsOf, type DateOrder } from "./dates";
import type { Measurement } from "./measurements";
import { cellBelow } from "./patient";

/** How near each kind of date is to the day that the sample was taken. */
const RANKS = {
  collectedDate: 6,
  column: 5,
  receivedDate: 4,
  plainDate: 3.5,
  reportedDate: 3,
  unlabelled: 2,
  printedDate: 1,
  unrelatedDate: -9,
};
const IN_PROSE_PENALTY = 2.5;
const LONGEST_LABEL = 7;
const SPECIFIC_LABELS = [
  "unrelatedDate",
  "collectedDate",
  "receivedDate",
  "reportedDate",
  "printedDate",
] as const satisfies Term[];
const DAY = 86_400_000;
/** The dates of one report lie within this many days of each other. */
const USUAL_SPAN = 14;

type DateKind = keyof typeof RANKS;

interface PrintedDate {
  token: Token;
  kind: DateKind;
}

/** The dates of a report, settled. */
export interface Calendar {
  date: string | null;
  doubt: string | null;
  /** A result may have a date of its own, on its line, over its column or over its section. */
  dateOf(measurement: Measurement): string | null;
}

function kindIn(tokens: Token[]): DateKind | undefined {
  const label = tokens.slice(tokens.findLastIndex((token) => is(token, "date")) + 1).slice(-LONGEST_LABEL);
  const nearest = label.findLast((token) => has(token, ...SPECIFIC_LABELS));
  const isOld = label.some((token) => has(token, "previousHeading") && token.text.length > 4);
  if (isOld) return "unrelatedDate";
  return (
    SPECIFIC_LABELS.find((term) => has(nearest, term)) ??
    (label.some((token) => has(token, "plainDate")) ? "plainDate" : undefined)
  );
}

/** A date's label stands before it in its cell, or in the cell to its left, above it or below it. */
function kindOf(token: Token, lines: Line[]): DateKind {
  const { cell } = token;
  const { cells, columns, isHeader } = cell.line;
  const column = isHeader && columns.find(({ date }) => date === token);
  const isBesideCurrent = columns.some(({ role, date }) => role === "value" && !date);
  if (column) return column.role === "previous" || isBesideCurrent ? "unrelatedDate" : "column";
  const isLabel = (other: Cell | undefined) =>
    other && !other.tokens.some((word) => is(word, "date")) && !/: ?[\p{L}\d]/u.test(other.text);
  const nearby = [cells[cells.indexOf(cell) - 1], cellBelow(cell, lines, -1), cellBelow(cell, lines)].filter(isLabel);
  const places = [cell.tokens.slice(0, cell.tokens.indexOf(token)), ...nearby.map((other) => other!.tokens)];
  return places.map(kindIn).find(Boolean) ?? "unlabelled";
}

/** The order in which a report's own dates lie close together, if only one does. */
function closerOrder(dates: PrintedDate[]): DateOrder | undefined {
  const recent = dates.filter(({ kind }) => RANKS[kind] >= RANKS.reportedDate && kind !== "column");
  const close = (["dayFirst", "monthFirst"] as const).filter((order) => {
    const times = recent.map(({ token }) => Date.parse(readingsOf(token.text)[order] ?? ""));
    return Math.max(...times) - Math.min(...times) <= USUAL_SPAN * DAY;
  });
  return close.length === 1 ? close[0] : undefined;
}

const positionOf = ({ page, index }: Line) => page.number * 1e4 + index;

/** In a file of several reports or samples, the collection date nearest before the line on its page, or else after. */
function sectionDate(line: Line, collected: PrintedDate[], resultLines: Line[]): Token | undefined {
  const at = ({ token }: PrintedDate) => positionOf(token.cell.line);
  const datesFollow = at(collected[0]!) > positionOf(resultLines[0]!);
  const found = datesFollow
    ? collected.find((date) => at(date) >= positionOf(line))
    : collected.findLast((date) => at(date) <= positionOf(line));
  return found?.token;
}

/** A column of dates may print each date only on the first of its rows. */
function dateAbove(line: Line, measurements: Measurement[]): Token | undefined {
  if (!line.columns.some(({ role }) => role === "date")) return undefined;
  const isAbove = (other: Line) => other.columns === line.columns && positionOf(other) < positionOf(line);
  return measurements.findLast(({ date }) => date && !date.cell.line.isHeader && isAbove(date.cell.line))?.date;
}

export function calendarOf(lines: Line[], measurements: Measurement[], locale: string): Calendar {
  const resultLines = measurements.map(({ value }) => value.cell.line);
  const resultDates = [...new Set(measurements.flatMap(({ date }) => date ?? []))];
  const tokens = lines.flatMap((line) => line.tokens.filter((token) => is(token, "date")));
  const isResultLine = new Set(resultLines);
  const dates = tokens
    .filter((token) => resultDates.includes(token) || !isResultLine.has(token.cell.line) || token.start > 0)
    .map((token): PrintedDate => ({
      token,
      kind: resultDates.includes(token) && !token.cell.line.isHeader ? "column" : kindOf(token, lines),
    }));

  const proven = provenOrder(tokens.map(({ text }) => readingsOf(text)));
  const order = () => proven ?? closerOrder(dates) ?? orderInLocale(locale);
  const settled = tokens.some(({ text }) => isAmbiguous(readingsOf(text))) ? order() : "dayFirst";
  const read = ({ text }: Token) =>
    readingsOf(text)[settled] ?? readingsOf(text).dayFirst ?? readingsOf(text).monthFirst!;

  // With several dated columns the report is as new as the newest. Of unlabelled dates the oldest is a birth date.
  const columnDates = new Set(resultDates.map(read));
  const rankOf = ({ token, kind }: PrintedDate) =>
    (columnDates.size > 1 && kind === "column" ? RANKS.collectedDate + 1 : RANKS[kind]) -
    (token.cell.tokens.length > 14 ? IN_PROSE_PENALTY : 0);
  const newestFirst = (date: PrintedDate) =>
    date.kind === "column" || date.kind === "unlabelled" ? Date.parse(read(date.token)) / 1e14 : 0;
  const newest = Math.max(...dates.map(({ token }) => Date.parse(read(token))));
  const isBirthDate = ({ token, kind }: PrintedDate) =>
    kind === "unlabelled" && newest - Date.parse(read(token)) > 365 * DAY;
  const chosen = best(
    dates.filter((date) => !isBirthDate(date)),
    (date) => rankOf(date) + newestFirst(date),
    0,
  );
  const date = chosen ? read(chosen.token) : null;
  const collected = dates.filter(({ kind }) => kind === "collectedDate");
  const hasSections = columnDates.size === 0 && new Set(collected.map(({ token }) => read(token))).size > 1;

  let doubt = null;
  if (chosen?.kind === "unlabelled") doubt = "The report does not say what this date is the date of.";
  const isOpen =
    !proven && [...(chosen ? [chosen.token] : []), ...resultDates].find(({ text }) => isAmbiguous(readingsOf(text)));
  if (isOpen) doubt = `The report does not show whether ${isOpen.text} puts the day or the month first.`;

  return {
    date,
    doubt,
    dateOf({ value, date: own }) {
      const token =
        own ??
        dateAbove(value.cell.line, measurements) ??
        (hasSections ? sectionDate(value.cell.line, collected, resultLines) : undefined);
      return token ? read(token) : date;
    },
  };
}
