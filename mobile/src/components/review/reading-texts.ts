import { FREE_READINGS_PER_MONTH } from "@lab-tracker/core";
import { formatDate } from "@/lib/format";

export const FAILED_TITLE = "Could not read this report";
export const LIMIT_TITLE = "Monthly limit reached";

export function limitMessage(resetsOn: string | undefined) {
  const when = resetsOn ? `from ${formatDate(resetsOn)}` : "next month";
  return `The free plan reads ${FREE_READINGS_PER_MONTH} reports a month. This one is kept, and can be read ${when}. You can enter its results manually now.`;
}

/** The server's reason, unless it only repeats the title. */
export function failureMessage(reason: string | undefined) {
  const cause = reason?.replace(new RegExp(`^${FAILED_TITLE}[.:]?\\s*`), "");
  return `${cause ? `${cause} ` : ""}The file is kept, and no reading was used.`;
}
