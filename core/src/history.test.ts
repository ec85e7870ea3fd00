import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { changeBetween, historyOf, summarizeBiomarkers, unitsInUse } from "./history";
import { chartOf } from "./history-chart";

const at = (value, unit = "mg/dL") => ({ value, unit });
const result = (takenOn, value, more = {}) => ({
  id: takenOn,
  biomarkerId: "b",
  createdAt: "2027-01-01T00:00:00.000Z",
  refLow: null,
  refHigh: null,
  takenOn,
  ...at(value),
  ...more,
});
const biomarker = { id: "b", name: "Ferritin", defaultUnit: "mg/dL" };
const plot = (...results) => chartOf(biomarker, historyOf(biomarker, results));

describe("change", () => {
  test.each([
    [108, 90, { delta: 18, percent: 20, trend: "rising" }],
    [0.3, 0.1, { delta: 0.2, percent: 200, trend: "rising" }],
    [5.6, 5.8, { delta: -0.2, percent: -3.4, trend: "falling" }],
    [4.2, 4.2, { delta: 0, percent: 0, trend: "steady" }],
    [3, 0, { delta: 3, percent: null, trend: "rising" }],
    [79.8, 80, { delta: -0.2, percent: -0.3, trend: "falling" }],
    [3e-7, 1e-7, { delta: 2e-7, percent: 200, trend: "rising" }],
  ])("%d after %d", (current, previous, change) => {
    expect(changeBetween(at(current), at(previous))).toEqual(change);
  });

  test("is absent across units, for a text, and for a first result", () => {
    expect(changeBetween(at(2.35, "mmol/L"), at(94, "mg/L"))).toBeNull();
    expect(changeBetween(at(null), at(1))).toBeNull();
    expect(changeBetween(at(1), undefined)).toBeNull();
  });

  test("is there across spellings of one unit", () => {
    expect(changeBetween(at(2, "uIU/ml"), at(1, "mIU/L"))?.delta).toBe(1);
  });

  test("never has float noise", () => {
    const thousandths = fc.integer({ min: -1e9, max: 1e9 });
    const exact = (a, b) => changeBetween(at(a / 1000), at(b / 1000)).delta === (a - b) / 1000;
    fc.assert(fc.property(thousandths, thousandths, exact), { seed: 1 });
  });
});

test("the latest result is the last taken, and on one day the last saved", () => {
  const corrected = result("2026-03-01", 5.6, { id: "0", createdAt: "2027-01-02T00:00:00.000Z" });
  const results = [result("2026-03-01", 5.8), corrected, result("2025-01-01", 9, { createdAt: "2028" })];
  const others = [
    { id: "z", name: "Zinc" },
    { id: "e", name: "éosinophiles" },
  ];
  expect(summarizeBiomarkers([biomarker, ...others], results)).toMatchObject([
    { biomarker: { id: "e" }, latest: undefined, change: null },
    { latest: corrected, change: { delta: -0.2 } },
    { biomarker: { id: "z" } },
  ]);
});

test("each unit is offered once as the default", () => {
  const history = ["mg/dl", "mmol/L", "mmol/l"].map((unit) => ({ unit }));
  expect(unitsInUse(biomarker, history)).toEqual(["mg/dL", "mmol/L"]);
});

describe("chart", () => {
  test("plots only numbers in the default unit, oldest first, and counts the rest", () => {
    const { chart, leftOut } = plot(
      result("2026-03-01", 108, { unit: "mg/dl" }),
      result("2026-02-01", 5.5, { unit: "mmol/L" }),
      result("2026-01-15", null),
      result("2026-01-01", 90),
    );
    expect(chart.points).toMatchObject([{ time: Date.UTC(2026, 0, 1), value: 90 }, { value: 108 }]);
    expect(leftOut).toEqual({ texts: 1, otherUnits: 1 });
    expect(plot(result("2026-01-15", null)).chart).toBeNull();
  });

  test("the band steps halfway between results whose ranges differ, and breaks where there is none", () => {
    const { chart } = plot(
      result("2026-01-01", 18, { refLow: 10, refHigh: 120 }),
      result("2026-01-03", 18, { refLow: 10, refHigh: 120 }),
      result("2026-01-05", 18, { refLow: 30, refHigh: 150 }),
      result("2026-01-09", 90),
    );
    expect(chart.band).toEqual([
      { from: chart.times[0], to: Date.UTC(2026, 0, 4), low: 10, high: 120 },
      { from: Date.UTC(2026, 0, 4), to: Date.UTC(2026, 0, 7), low: 30, high: 150 },
    ]);
  });

  test("a far bound does not flatten the line, but the nearest one always shows", () => {
    const range = { refLow: 30, refHigh: 400 };
    const { chart } = plot(result("2026-01-01", 41, range), result("2026-03-01", 24, range));
    expect(chart.values[1]).toBeLessThan(50);
    expect(chart.band).toMatchObject([{ low: 30, high: chart.values[1] }]);
    expect(plot(result("2026-01-01", 2, range)).chart.values[1]).toBeGreaterThan(30);
  });

  test("a one-sided range reaches the edge", () => {
    const { chart } = plot(result("2026-01-01", 62, { refLow: 40 }), result("2026-02-01", 62, { refHigh: 70 }));
    expect(chart.band).toMatchObject([
      { low: 40, high: chart.values[1] },
      { low: chart.values[0], high: 70 },
    ]);
  });

  test.each([0, 7, -2])("a lone %d has axes with room around it", (value) => {
    const { times, values } = plot(result("2026-01-01", value)).chart;
    expect(times[1]).toBeGreaterThan(times[0]);
    expect(values[0]).toBeLessThanOrEqual(value);
    expect(values[1]).toBeGreaterThan(value);
  });
});
