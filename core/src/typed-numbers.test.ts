import fc from "fast-check";
import { expect, test } from "vitest";
import { formatNumber, parseTypedNumber, parseTypedValue } from "./typed-numbers";

test.each([
  ["6,4", 6.4],
  [" 6.4 ", 6.4],
  ["−1.2", -1.2],
  ["+3", 3],
  [",5", 0.5],
  ["0,125", 0.125],
  ["-0", 0],
  ["６．４", 6.4],
  ["4 700 000", 4_700_000],
  ["4\u202f700\u202f000", 4_700_000],
  ["1,50,000", 150_000],
  ["1.234,5", 1234.5],
  ["1,234.5", 1234.5],
  ["7'200", 7200],
])("%j is %d with either decimal mark", (typed, value) => {
  expect(parseTypedValue(typed, ".")).toEqual({ value });
  expect(parseTypedValue(typed, ",")).toEqual({ value });
});

test.each(["<0,5", "1:64", "2-4", "negative", "++", "1+", "≥ 90"])("%j stays text", (typed) => {
  expect(parseTypedValue(` ${typed} `)).toEqual({ valueText: typed });
});

test("a mark that could group thousands is a decimal mark only where it is the user's own", () => {
  expect(parseTypedValue("1.020", ".")).toEqual({ value: 1.02 });
  expect(parseTypedValue("1,250", ",")).toEqual({ value: 1.25 });
  expect(parseTypedValue("7,200", ".")).toEqual({ error: "7,200 can be read two ways. Type 7200 or 7.200." });
  expect(parseTypedValue("7.200", ",")).toEqual({ error: "7.200 can be read two ways. Type 7200 or 7,200." });
});

test.each(["", "6 4", "6..4", "1,2,3", "5.6 mg/dL", "5,6%", "1234567890123456"])("%j gets a message", (typed) => {
  expect(parseTypedValue(typed)).toEqual({ error: expect.any(String) });
});

test("a bound cannot be text", () => {
  expect(parseTypedNumber("<5")).toEqual({ error: "Type a number, such as 6.4." });
});

test("a shown number typed back is the same number", () => {
  const digits = fc.integer({ min: -1e9, max: 1e9 });
  fc.assert(
    fc.property(digits, fc.nat(9), fc.constantFrom(".", ","), (whole, decimals, mark) => {
      const value = Number(`${whole}e-${decimals}`);
      expect(parseTypedValue(formatNumber(value, mark), mark)).toEqual({ value });
    }),
    { seed: 1, numRuns: 500 },
  );
});
