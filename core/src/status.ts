import type { Measurement, ResultStatus } from "./records";

/** One bound is a range, and a value on a bound is inside it. */
export function rangeStatus({
  value,
  refLow,
  refHigh,
}: Pick<Measurement, "value" | "refLow" | "refHigh">): ResultStatus {
  if (value === null || (refLow === null && refHigh === null)) return "unknown";
  if (refLow !== null && value < refLow) return "low";
  if (refHigh !== null && value > refHigh) return "high";
  return "normal";
}
