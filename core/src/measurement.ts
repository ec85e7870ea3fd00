import type { ReadRow } from "./reading";
import type { Measurement } from "./records";

type LooseMeasurement = { [Field in keyof Measurement]?: Measurement[Field] | null };

export const MEASUREMENT_FIELDS = ["value", "valueText", "unit", "refLow", "refHigh"] as const;

export function toMeasurement({ value, valueText, unit, refLow, refHigh }: LooseMeasurement): Measurement {
  return {
    value: value ?? null,
    valueText: valueText ?? null,
    unit: unit ?? "",
    refLow: refLow ?? null,
    refHigh: refHigh ?? null,
  };
}

/** A message for each field that keeps the measurement from being stored. */
export function measurementFaults({ value, valueText, refLow, refHigh }: Measurement) {
  const faults: Partial<Record<keyof Measurement, string>> = {};
  if (value === null && valueText === null) faults.value = "Enter a value.";
  if (value !== null && valueText !== null) faults.value = "A result is a number or a text, not both.";
  if (refLow !== null && refHigh !== null && refLow > refHigh) faults.refHigh = "The high bound is below the low one.";
  return faults;
}

/** Whether the user changed what the reader found. A row without a date of its own takes any. */
export function differsFromReading(saved: LooseMeasurement & { name: string; takenOn: string }, read: ReadRow) {
  const [after, before] = [toMeasurement(saved), toMeasurement(read)];
  return (
    saved.name !== read.rawName ||
    saved.takenOn !== (read.testDate ?? saved.takenOn) ||
    MEASUREMENT_FIELDS.some((field) => after[field] !== before[field])
  );
}
