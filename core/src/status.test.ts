import { expect, test } from "vitest";
import { rangeStatus } from "./status";

test.each([
  [69.9, 70, 99, "low"],
  [70, 70, 99, "normal"],
  [99, 70, 99, "normal"],
  [108, 70, 99, "high"],
  [7.1, null, 5, "high"],
  [62, 40, null, "normal"],
  [-1.2, -3, 3, "normal"],
  [1, null, 0, "high"],
  [5, null, null, "unknown"],
  [null, 0.4, 4, "unknown"],
])("%s in %s to %s is %s", (value, refLow, refHigh, status) => {
  expect(rangeStatus({ value, refLow, refHigh })).toBe(status);
});
