import { TZDate } from "@date-fns/tz";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import type { Reminder } from "./records";

type Schedule = Pick<Reminder, "dueAt" | "anchorAt" | "timeZone" | "repeat" | "repeatMonths">;

/** Steps from the anchor, so that a short month or a skipped hour does not shift the occurrences after it. */
export function nextDueAt({ dueAt, anchorAt, timeZone, repeat, repeatMonths }: Schedule): string | null {
  if (repeat === "none") return null;
  const anchor = new TZDate(anchorAt, timeZone);
  const due = new TZDate(dueAt, timeZone);
  const months = repeat === "months_n" ? (repeatMonths ?? 1) : 1;
  const next =
    repeat === "weekly"
      ? addWeeks(anchor, differenceInCalendarDays(due, anchor) / 7 + 1)
      : addMonths(anchor, differenceInCalendarMonths(due, anchor) + months);
  return new Date(next.getTime()).toISOString();
}
