import { is, type Line, type Token } from "../layout/model";
import { best } from "../weighing";
import { kindOfDate, type DateKind } from "./date-labels";
import { isAmbiguous, orderInLocale, provenOrder, readingsOf, type DateOrder } from "./dates";
import type { Measurement } from "./measurements";

/** How near each kind of date is to the day that the sample was taken. */
const RANKS: Record<DateKind, number> = {
  collectedDate: 6,
  results: 5,
  receivedDate: 4,
  plainDate: 3.5,
  reportedDate: 3,
  unlabelled: 2,
  printedDate: 1,
  unrelatedDate: -Infinity,
};
const IN_PROSE_PENALTY = 2.5;
const PROSE_TOKENS = 14;
const DAY = 86_400_000;
/** The dates of one report lie within this span of each other. */
const USUAL_SPAN = 14 * DAY;
/** An unlabelled date this much older than the newest is a date of birth. */
const BIRTH_SPAN = 365 * DAY;

interface PrintedDate {
  token: Token;
  kind: DateKind;
}

interface SettledDate extends PrintedDate {
  day: string;
}

/** The dates of a report, settled. */
export interface Calendar {
  date: string | null;
  doubt: string | null;
  /** A result may have a date of its own, on its line, over its column or over its section. */
  dateOf(measurement: Measurement): string | null;
}

const positionOf = ({ cell: { line } }: Token) => line.page.number * 1e4 + line.index;
const isOpen = ({ text }: Token) => isAmbiguous(readingsOf(text));

/** The order in which a report's own dates lie close together, if only one does. */
function closerOrder(dates: PrintedDate[]): DateOrder | undefined {
  const own = dates.filter(({ kind }) => RANKS[kind] >= RANKS.reportedDate && kind !== "results");
  const close = (["dayFirst", "monthFirst"] as const).filter((order) => {
    const times = own.map(({ token }) => Date.parse(readingsOf(token.text)[order] ?? ""));
    return Math.max(...times) - Math.min(...times) <= USUAL_SPAN;
  });
  return close.length === 1 ? close[0] : undefined;
}

function printedDates(lines: Line[], measurements: Measurement[]): PrintedDate[] {
  const resultLines = new Set(measurements.map(({ value }) => value.cell.line));
  const inRows = new Set(measurements.map(({ date }) => date).filter((date) => date && !date.cell.line.isHeader));
  const kindOf = (token: Token): DateKind => {
    if (inRows.has(token)) return "results";
    // Any other bare date in a row is a previous result's.
    return resultLines.has(token.cell.line) && token.start === 0 ? "unrelatedDate" : kindOfDate(token, lines);
  };
  return lines
    .flatMap(({ tokens }) => tokens.filter((token) => is(token, "date")))
    .map((token) => ({ token, kind: kindOf(token) }));
}

/** A report with results of several days is as new as its newest. */
function reportDate(dates: SettledDate[], hasSeveralDays: boolean): SettledDate | undefined {
  const newestFirst = dates.toSorted((a, b) => b.day.localeCompare(a.day));
  const isBirth = ({ kind, day }: SettledDate) =>
    kind === "unlabelled" && Date.parse(newestFirst[0]!.day) - Date.parse(day) > BIRTH_SPAN;
  const rankOf = ({ token, kind }: SettledDate) =>
    RANKS[kind] - (token.cell.tokens.length > PROSE_TOKENS ? IN_PROSE_PENALTY : 0);
  const newestResults = hasSeveralDays ? newestFirst.find(({ kind }) => kind === "results") : undefined;
  return (
    newestResults ??
    best(
      dates.filter((date) => !isBirth(date)),
      rankOf,
      0,
    )
  );
}

/** A column of dates may print each date only on the first of its rows. */
function dateAbove(value: Token, measurements: Measurement[]): Token | undefined {
  const { columns } = value.cell.line;
  if (!columns.some(({ role }) => role === "date")) return undefined;
  const isAbove = (date: Token) =>
    !date.cell.line.isHeader && date.cell.line.columns === columns && positionOf(date) < positionOf(value);
  return measurements.findLast(({ date }) => date && isAbove(date))?.date;
}

/** In a file of several samples, each collection date either heads its results or follows them. */
function sectionDate(value: Token, collected: Token[], firstValue: Token): Token | undefined {
  return collected.some((date) => positionOf(date) <= positionOf(firstValue))
    ? collected.findLast((date) => positionOf(date) <= positionOf(value))
    : collected.find((date) => positionOf(date) >= positionOf(value));
}

export function calendarOf(lines: Line[], measurements: Measurement[], locale: string): Calendar {
  const printed = printedDates(lines, measurements);
  const proven = provenOrder(printed.map(({ token }) => readingsOf(token.text)));
  const order = proven ?? closerOrder(printed) ?? orderInLocale(locale);
  const dayOf = ({ text }: Token) => {
    const readings = readingsOf(text);
    return readings[order] ?? readings.dayFirst ?? readings.monthFirst!;
  };

  const resultDates = measurements.flatMap(({ date }) => date ?? []);
  const resultDays = new Set(resultDates.map(dayOf));
  const chosen = reportDate(
    printed.map((date) => ({ ...date, day: dayOf(date.token) })),
    resultDays.size > 1,
  );
  const collected = printed.filter(({ kind }) => kind === "collectedDate").map(({ token }) => token);
  // One date for all results, soon after the collection, is when they were ready.
  const isCompletion = (day: string) => {
    const delay = chosen?.kind === "collectedDate" ? Date.parse(day) - Date.parse(chosen.day) : NaN;
    return resultDays.size === 1 && delay > 0 && delay <= USUAL_SPAN;
  };

  const open = proven ? undefined : [...(chosen ? [chosen.token] : []), ...resultDates].find(isOpen);
  const unlabelled = chosen?.kind === "unlabelled" ? "The report does not say what this is the date of." : null;
  return {
    date: chosen?.day ?? null,
    doubt: open ? `The report does not show whether ${open.text} puts the day or the month first.` : unlabelled,
    dateOf({ value, date }) {
      const own = date ?? dateAbove(value, measurements);
      if (own && !isCompletion(dayOf(own))) return dayOf(own);
      const section = resultDays.size === 0 ? sectionDate(value, collected, measurements[0]!.value) : undefined;
      return section && chosen?.kind === "collectedDate" ? dayOf(section) : (chosen?.day ?? null);
    },
  };
}
