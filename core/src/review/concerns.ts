import { foldText } from "../names";
import type { Doubt, ReadRow } from "../reading";
import type { Measurement, Result } from "../records";
import type { DecimalMark } from "../typed-numbers";
import { sameUnit } from "../units";
import type { ParsedRow } from "./parse-rows";
import { toTypedMeasurement, toTypedRow, type TypedRow } from "./typed-row";

/** Something that the user must confirm or correct before the row is saved. */
export interface Concern extends Doubt {
  /** Changes with what was asked, so that a confirmation covers nothing else. */
  key: string;
  settled: boolean;
}

export type OpenConcern = Omit<Concern, "settled">;

// A lost decimal point multiplies by ten, and the true value will have moved a little as well.
const JUMP_RATIO = 7;

const TYPED_FIELDS: Record<Doubt["field"], (keyof TypedRow)[]> = {
  name: ["name", "biomarkerId"],
  value: ["value"],
  unit: ["unit"],
  range: ["refLow", "refHigh"],
  date: ["takenOn"],
};

/** The reader's doubts. Editing the doubted field settles one. */
export function readingConcerns(read: ReadRow, typed: TypedRow, decimalMark: DecimalMark): Concern[] {
  if (read.doubts.length === 0) return [];
  const asRead = toTypedRow(read, decimalMark);
  return read.doubts.map((doubt) => ({
    ...doubt,
    key: `doubt ${doubt.field} ${doubt.reason}`,
    settled: TYPED_FIELDS[doubt.field].some((field) => typed[field] !== asRead[field]),
  }));
}

export function guessConcern({ isGuess, biomarker }: ParsedRow): OpenConcern[] {
  if (!isGuess || !biomarker) return [];
  const reason = `This name fits more than one biomarker. Unless a unit says otherwise, it joins ${biomarker.name}.`;
  return [{ field: "unit", reason, key: `guess ${biomarker.id}` }];
}

const comparableText = (text: string | null) => text && foldText(text).replace(/\s/g, "").replaceAll(",", ".");

export function sameReading(a: Measurement, b: Measurement) {
  return a.value === b.value && comparableText(a.valueText) === comparableText(b.valueText) && sameUnit(a.unit, b.unit);
}

/** From a history that runs newest first: the last result before the date or, failing that, the first one after it. */
export function nearestResult(history: Result[], date: string): Result | undefined {
  return history.find(({ takenOn }) => takenOn < date) ?? history.filter(({ takenOn }) => takenOn > date).at(-1);
}

const shown = (measurement: Measurement, decimalMark: DecimalMark) =>
  toTypedMeasurement(measurement, decimalMark).value;

export function jumpConcern(row: Measurement, nearest: Result | undefined, decimalMark: DecimalMark): OpenConcern[] {
  if (!row.value || !nearest?.value || !sameUnit(row.unit, nearest.unit)) return [];
  const ratio = Math.abs(row.value / nearest.value);
  const times = Math.max(ratio, 1 / ratio);
  if (times < JUMP_RATIO) return [];
  const size = `About ${Number(times.toPrecision(1))} times ${ratio > 1 ? "larger" : "smaller"}`;
  const reason = `${size} than the saved ${shown(nearest, decimalMark)}. A digit or the decimal point may be wrong.`;
  return [{ field: "value", reason, key: `jump ${row.value} ${nearest.value}` }];
}

/** Another value for the same test, day and unit: a corrected report, perhaps, or a test made twice. */
export function sameDayConcern(
  row: Measurement,
  others: Measurement[],
  where: "already saved" | "also listed here",
  decimalMark: DecimalMark,
): OpenConcern[] {
  const other = others.find(({ unit }) => sameUnit(unit, row.unit));
  if (!other) return [];
  const [value, otherValue] = [shown(row, decimalMark), shown(other, decimalMark)];
  const reason = `${otherValue} is ${where} for this test on the same day. Saving keeps both.`;
  return [{ field: "value", reason, key: `same day ${value} ${otherValue}` }];
}
