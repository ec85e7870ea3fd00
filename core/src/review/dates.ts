import type { ReadRow } from "../reading";
import type { DocumentWithRows } from "../records";
import { isCalendarDate } from "../schemas";
import { editRows, type ReviewDraft } from "./draft";
import type { ReviewRow } from "./rows";

/** What is under review: a report's rows, or none when results are typed by hand. */
export interface ReviewSource extends Pick<DocumentWithRows, "rows" | "reportDate" | "reportDateDoubt"> {
  /** The document's date, or today's without a document. */
  eventDate: string;
  /** The date is the one that the form suggested, so the user may never have looked at it. */
  isDatePreset: boolean;
}

/** Stands for the report's own date, which rows without a date share. */
export const MAIN_DATE = "main";

const EARLIER_DATE_DOUBT = "The date of some earlier results could also put the day or the month first.";

export interface DateQuestion {
  /** `MAIN_DATE`, or another date as printed. */
  key: string;
  /** Null when the report shows no date. */
  printed: string | null;
  doubt: string | null;
  /** The likeliest first. */
  choices: string[];
}

export function dateKey(read: ReadRow | null, { reportDate }: ReviewSource) {
  return read?.testDate && read.testDate !== reportDate ? read.testDate : MAIN_DATE;
}

export function dateFor(key: string, source: ReviewSource, { dates }: ReviewDraft) {
  return dates[key] ?? (key === MAIN_DATE ? (source.reportDate ?? source.eventDate) : key);
}

/** Whether a doubt on this row's date is one on a date of the whole report, which is then asked about once. */
export const sharesDateDoubt = (read: ReadRow, source: ReviewSource) =>
  read.testDate !== null || source.reportDate === null;

/** The date with day and month changed over, where the doubt is about their order and that makes another date. */
function otherReading(date: string | null, doubt: string | null | undefined): string[] {
  const [year, month, day] = date?.split("-") ?? [];
  const swapped = `${year}-${day}-${month}`;
  return doubt && /\bmonth\b/i.test(doubt) && swapped !== date && isCalendarDate(swapped) ? [swapped] : [];
}

function questionOn(key: string, source: ReviewSource, rows: ReadRow[]): DateQuestion | null {
  const isMain = key === MAIN_DATE;
  const printed = isMain ? source.reportDate : key;
  // A report that leaves the order of day and month open leaves it open for its earlier dates too.
  const sharesOrder = otherReading(printed, source.reportDateDoubt).length > 0;
  const reportDoubt = isMain ? source.reportDateDoubt : sharesOrder ? EARLIER_DATE_DOUBT : null;
  const rowDoubts = rows.filter((row) => sharesDateDoubt(row, source)).flatMap((row) => row.doubts);
  const doubt = reportDoubt ?? rowDoubts.find(({ field }) => field === "date")?.reason ?? null;
  const isUnsettled = isMain && (printed ? printed !== source.eventDate : source.isDatePreset);
  if (!doubt && !isUnsettled) return null;

  const readings = printed ? [printed, ...otherReading(printed, doubt)] : [];
  return { key, printed, doubt, choices: [...new Set(isMain ? [...readings, source.eventDate] : readings)] };
}

/** What the user must answer before any result may be filed under these dates. */
export function dateQuestions(source: ReviewSource, draft: ReviewDraft): DateQuestion[] {
  const keys = new Set([MAIN_DATE, ...source.rows.map((row) => dateKey(row, source))]);
  return [...keys]
    .filter((key) => !draft.dates[key])
    .flatMap((key) => {
      const rows = source.rows.filter((row) => dateKey(row, source) === key);
      return questionOn(key, source, rows) ?? [];
    });
}

export const chooseDate = (draft: ReviewDraft, key: string, date: string): ReviewDraft => ({
  ...draft,
  dates: { ...draft.dates, [key]: date },
});

/** Gives these rows one date. */
export function redateRows(draft: ReviewDraft, rows: ReviewRow[], date: string): ReviewDraft {
  const withOwnDate = rows.filter((row) => row.typed.takenOn !== null);
  const keys = new Set(rows.filter((row) => row.typed.takenOn === null).map((row) => row.dateKey));
  return editRows(
    [...keys].reduce((dated, key) => chooseDate(dated, key, date), draft),
    withOwnDate.map((row) => [row.id, { takenOn: date }]),
  );
}
