import { expect, test } from "vitest";
import { rowsIn } from "../layout/typewritten";

test("of tiers, the sufficient one is taken, with a doubt", () => {
  expect(
    rowsIn(`
    Vitamin D 24 ng/mL
      Deficient      < 20
      Insufficient   20 - 29
      Sufficient     30 - 100`),
  ).toEqual(["Vitamin D = 24 ng/mL [30, 100] ?range"]);
});

test.each([
  ["Sex: Male", " [13, 17]"],
  ["Sex: F", " [12, 15]"],
  ["", ""],
])("a range for each sex, given '%s'", (patient, range) => {
  expect(rowsIn(`${patient}\nHemoglobin   13.2 g/dL   Men: 13-17\n                         Women: 12-15`)).toEqual([
    `Hemoglobin = 13.2 g/dL${range} ?range`,
  ]);
});

test("a range for each age", () => {
  expect(
    rowsIn("Age: 9 years\nPhosphate   4.4 mg/dL   Adults 2.5-4.5\n                        1-17 years 3.0-5.4"),
  ).toEqual(["Phosphate = 4.4 mg/dL [3, 5.4] ?range"]);
});

test("phases of a cycle are left to the user", () => {
  expect(rowsIn("Estradiol   80 pg/mL   Follicular 20-145\n                       Luteal 55-215")).toEqual([
    "Estradiol = 80 pg/mL ?range",
  ]);
});

test("bands in a table further down are left to the user", () => {
  const page = `
  Estimated GFR    57   mL/min

  Stages of kidney function, by the usual classification
  Stage     Clearance     Meaning
  G1        >90           Normal function
  G2        60-89         Slightly reduced function`;
  expect(rowsIn(page)).toEqual(["Estimated GFR = 57 mL/min ?range"]);
});
