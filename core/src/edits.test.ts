import fc from "fast-check";
import { expect, test } from "vitest";
import { changedFields, settleEdit } from "./edits";

test("a changed value brings its unit and range along, and nothing else", () => {
  const result = { value: 5.8, valueText: null, unit: "%", refLow: 4, refHigh: 5.6, takenOn: "2026-03-12" };
  const { takenOn, ...measurement } = { ...result, value: 5.6 };
  expect(changedFields(result, { ...measurement, takenOn })).toEqual(measurement);
  expect(changedFields(result, result)).toEqual({});
});

test("an old edit loses the fields that were edited since, and keeps the others", () => {
  const { times } = settleEdit({ title: "Today", unit: "g/L" }, 700, {});
  expect(settleEdit({ title: "Last week", note: "Fasting", value: 1 }, 0, times).edit).toEqual({ note: "Fasting" });
});

test("edits give the same record in whatever order they arrive", () => {
  const edits = fc.array(fc.record({ title: fc.string(), note: fc.string() }, { requiredKeys: [] }));
  const arrivals = edits.chain((list) => fc.shuffledSubarray([...list.entries()], { minLength: list.length }));
  fc.assert(
    fc.property(arrivals, (arrived) => {
      let [record, times] = [{}, {}];
      for (const [editedAt, edit] of arrived) {
        const settled = settleEdit(edit, editedAt, times);
        [record, times] = [{ ...record, ...settled.edit }, settled.times];
      }
      expect(record).toEqual(Object.assign({}, ...arrived.toSorted(([a], [b]) => a - b).map(([, edit]) => edit)));
    }),
    { seed: 1 },
  );
});
