import { formatNumber, type Change, type Measurement } from "@lab-tracker/core";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { decimalMark, locale } from "@/lib/device/locale";

// The app speaks English, so months do too. The phone's region decides their place, and the clock.
const dateLocale = locale.startsWith("en") ? locale : "en-GB";

/** A calendar date is read and written in UTC, so that no time zone can move it. */
function dateFormatter(options: Intl.DateTimeFormatOptions) {
  const formatter = new Intl.DateTimeFormat(dateLocale, { ...options, timeZone: "UTC" });
  return (date: string) => formatter.format(new Date(date));
}

/** "2025-03-01" as "1 March 2025". */
export const formatDate = dateFormatter({ day: "numeric", month: "long", year: "numeric" });
export const formatShortDate = dateFormatter({ day: "numeric", month: "short", year: "numeric" });
export const formatMonth = dateFormatter({ month: "long", year: "numeric" });

/** The calendar date and the "HH:mm" clock time of a moment, where the phone is. */
export const localDate = (moment: Date | string) => lightFormat(new Date(moment), "yyyy-MM-dd");
export const localTime = (moment: Date | string) => lightFormat(new Date(moment), "HH:mm");
export const localMoment = (date: string, time: string) => parseISO(`${date}T${time}`);
export const today = () => localDate(new Date());

const clock = new Intl.DateTimeFormat(dateLocale, { hour: "numeric", minute: "2-digit", timeZone: "UTC" });

export const formatTime = (time: string) => clock.format(new Date(`2000-01-01T${time}:00Z`));
export const formatMoment = (moment: string) =>
  `${formatShortDate(localDate(moment))}, ${formatTime(localTime(moment))}`;

export const formatDecimal = (value: number) => formatNumber(value, decimalMark);

export function formatValue({ value, valueText }: Pick<Measurement, "value" | "valueText">) {
  return value === null ? (valueText ?? "") : formatDecimal(value);
}

/** A power of ten gets a times sign, or "6.4 10^3/uL" would read as one number. */
export const formatUnit = (unit: string) => (/^10/.test(unit) ? `×${unit}` : unit);
export const withUnit = (text: string, unit: string | null) => (unit ? `${text} ${formatUnit(unit)}` : text);
export const formatMeasurement = (measurement: Measurement) => withUnit(formatValue(measurement), measurement.unit);

/** "70–99", "≤ 200" or "≥ 40"; empty without a bound. */
export function formatRange({ refLow, refHigh }: Pick<Measurement, "refLow" | "refHigh">) {
  if (refLow === null) return refHigh === null ? "" : `≤ ${formatDecimal(refHigh)}`;
  if (refHigh === null) return `≥ ${formatDecimal(refLow)}`;
  return `${formatDecimal(refLow)}${refLow < 0 ? " to " : "–"}${formatDecimal(refHigh)}`;
}

const signOf = (value: number) => (value > 0 ? "+" : value < 0 ? "−" : "");

const formatDelta = (delta: number) => signOf(delta) + formatDecimal(Math.abs(delta));
const formatPercent = (percent: number) =>
  `${signOf(percent)}${Math.abs(percent).toFixed(1).replace(".", decimalMark)}%`;

/** "Δ +18 (+20.0%)". */
export const formatChange = ({ delta, percent }: Change) =>
  `Δ ${formatDelta(delta)}${percent === null ? "" : ` (${formatPercent(percent)})`}`;

export function formatSize(bytes: number) {
  const kilobytes = Math.max(1, Math.round(bytes / 1024));
  return kilobytes < 1024 ? `${kilobytes} KB` : `${formatDecimal(Math.round(kilobytes / 102.4) / 10)} MB`;
}

export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? "" : "s"}`;

/** The parts that are there, as one line. */
export const joinFacts = (...facts: (string | false | null | undefined)[]) => facts.filter(Boolean).join(" · ");
