import { monthNamed } from "../languages/vocabulary";

export type DateOrder = "dayFirst" | "monthFirst";

/** What a printed date means in each order of day and month. An order that gives no real date is left out. */
export type DateReadings = Partial<Record<DateOrder, string>>;

/** Two-digit years up to this one are in the 2000s. */
const LAST_SHORT_YEAR = 49;
const MONTH_FIRST_REGIONS = ["US", "PR", "GU", "VI", "AS", "MP", "PH", "FM", "MH", "PW", "CA"];

const YEAR_FIRST = /((?:19|20)\d\d)([-/.])(\d\d?|\p{L}{3})\2(\d\d?)/uy;
/** The year may run into a time when OCR loses the space. */
const YEAR = String.raw`((?:19|20)\d\d(?=\d\d?:\d\d|\D|$)|\d\d(?=\d\d:\d\d|$|[^\d:]|:\D|:$))(?![.,]\d{1,2}(?![\d:]))`;
const NUMERIC = new RegExp(String.raw`(\d\d?)([-/.]|\. | / )(\d\d?)\2${YEAR}`, "y");
const DAY_THEN_MONTH = new RegExp(
  String.raw`(\d\d?)(?:st|nd|rd|th|er|º)?[-/. ]{0,3}(?:de |of )?(\p{L}{3,12}?)[-/., ]{0,3}(?:del? )?${YEAR}`,
  "iuy",
);
const MONTH_THEN_DAY = new RegExp(
  String.raw`(\p{L}{3,10})[-/. ]{0,2}(\d\d?)(?:st|nd|rd|th)?(?:[-/, ]{1,2}|(?=20\d\d))${YEAR}`,
  "uy",
);

function isoDate(yearText = "", monthText = "", dayText = ""): string | undefined {
  const century = yearText.length > 2 ? 0 : Number(yearText) > LAST_SHORT_YEAR ? 1900 : 2000;
  const month = Number(monthText) || monthNamed(monthText);
  if (!month) return undefined;
  const date = new Date(Date.UTC(century + Number(yearText), month - 1, Number(dayText)));
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : undefined;
}

const certain = (date: string | undefined): DateReadings => ({ dayFirst: date, monthFirst: date });

const FORMS: [RegExp, (parts: string[]) => DateReadings][] = [
  [YEAR_FIRST, ([, year, , month, day]) => certain(isoDate(year, month, day))],
  [
    NUMERIC,
    ([, first, separator = "", second, year]) => {
      const dayFirst = isoDate(year, second, first);
      // Nobody who puts the month first writes a date with full stops.
      return separator.startsWith(".") && dayFirst
        ? certain(dayFirst)
        : { dayFirst, monthFirst: isoDate(year, first, second) };
    },
  ],
  [DAY_THEN_MONTH, ([, day, month, year]) => certain(isoDate(year, month, day))],
  [MONTH_THEN_DAY, ([, month, day, year]) => certain(isoDate(year, month, day))],
];

/** The date that starts at this place in the text. */
export function dateAt(text: string, start: number): { end: number; readings: DateReadings } | undefined {
  for (const [pattern, read] of FORMS) {
    pattern.lastIndex = start;
    const parts = pattern.exec(text);
    const readings = parts && read(parts);
    if (readings?.dayFirst || readings?.monthFirst) return { end: pattern.lastIndex, readings };
  }
  return undefined;
}

export const readingsOf = (text: string) => dateAt(text, 0)?.readings ?? {};

export const isAmbiguous = ({ dayFirst, monthFirst }: DateReadings) =>
  dayFirst !== undefined && monthFirst !== undefined && dayFirst !== monthFirst;

/** The order that a report's dates prove, as `25/03/2024` does. */
export function provenOrder(dates: DateReadings[]): DateOrder | undefined {
  const dayFirst = dates.filter((date) => !date.monthFirst).length;
  const monthFirst = dates.filter((date) => !date.dayFirst).length;
  if (dayFirst === monthFirst) return undefined;
  return dayFirst > monthFirst ? "dayFirst" : "monthFirst";
}

/** Intl formats a locale that it lacks, such as en-EG, as American, so the region decides. */
export function orderInLocale(locale: string): DateOrder {
  return MONTH_FIRST_REGIONS.includes(new Intl.Locale(locale).maximize().region ?? "") ? "monthFirst" : "dayFirst";
}
