import { readFile } from "node:fs/promises";
import fc from "fast-check";
import { expect, test } from "vitest";
import { analyse } from "./analyse";
import { FAMILIES, generateReport } from "./generator";
import { typewritten } from "./layout/typewritten";
import { loadPages } from "./pages";

const rounded = (_, value) => (typeof value === "number" ? Number(value.toFixed(4)) : value);

test.each(["two-page-report", "earlier-report", "prescription"])("the sample %s reads as recorded", async (name) => {
  const { pages } = await loadPages([await readFile(new URL(`../../samples/${name}.pdf`, import.meta.url))]);
  const { rows, ...rest } = analyse(pages, { locale: "en-US" });
  const lines = [rest, ...rows].map((line) => JSON.stringify(line, rounded));
  await expect(`${lines.join("\n")}\n`).toMatchFileSnapshot(`golden/${name}.jsonl`);
});

const squeezed = (text) => (text ?? "").normalize("NFKC").toLowerCase().replace(/[\s^]/g, "");

const isRight = (row, answer) =>
  row.value === answer.value &&
  squeezed(row.valueText) === squeezed(answer.valueText) &&
  squeezed(row.unit) === squeezed(answer.unit) &&
  (answer.date === undefined || row.testDate === answer.date) &&
  ((row.refLow === answer.refLow && row.refHigh === answer.refHigh) || (answer.rangeHard && row.doubts.length > 0));

test.each(FAMILIES.filter(({ heldOut }) => !heldOut).map(({ name }) => name))(
  "%s: nine rows in ten are found, and none is wrong without a doubt",
  (family) =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 1e6 }), async (seed) => {
        const { pdf, key } = await generateReport({ family, seed });
        const { rows, date } = analyse((await loadPages([pdf])).pages, { locale: key.locale });
        const required = key.rows.filter(({ optional }) => !optional);
        const missed = required.filter((answer) => !rows.some((row) => isRight(row, answer)));
        expect(missed.length, JSON.stringify(missed)).toBeLessThanOrEqual(required.length / 10);
        expect(
          rows.filter((row) => row.doubts.length === 0 && !key.rows.some((answer) => isRight(row, answer))),
        ).toEqual([]);
        if (required.length > 0) expect(date).toBe(key.date);
        else expect(rows).toEqual([]);
      }),
      { seed: 1, numRuns: 3, endOnFailure: true },
    ),
);

test("neither the order of the words nor the size of the page changes a reading", async () => {
  const { pages } = await loadPages([(await generateReport({ family: "side-by-side", seed: 1 })).pdf]);
  const scaled = (word) => ({
    ...word,
    left: word.left * 4,
    right: word.right * 4,
    top: word.top * 4,
    bottom: word.bottom * 4,
  });
  const changed = pages.map((page) => ({
    ...page,
    width: page.width * 4,
    height: page.height * 4,
    words: page.words.map(scaled).reverse(),
  }));
  expect(analyse(changed, { locale: "en-US" })).toEqual(analyse(pages, { locale: "en-US" }));
});

test("any jumble of a report's words gives well-formed rows", () => {
  const pieces =
    `Glucose Hb Test Result: Range Previous Value Date Male mg/dL % x10^3/uL 12 0.5 1,250 -3 1.2.3 3-5 <5 1:80 - + * ( ) [
    : ... | negative N/A H L to bis 1/2/2020 30' Urine`.split(/\s+/);
  const gaps = fc.constantFrom("", " ", " ", "    ", "    ", "\n");
  const texts = fc.array(
    fc.tuple(
      fc.oneof(
        { weight: 9, arbitrary: fc.constantFrom(...pieces) },
        { weight: 1, arbitrary: fc.string({ unit: "grapheme", maxLength: 3 }) },
      ),
      gaps,
    ),
    { maxLength: 80, size: "max" },
  );
  fc.assert(
    fc.property(texts, fc.constantFrom("text", "ocr"), (parts, source) => {
      for (const row of analyse([typewritten(parts.flat().join(""), source)], { locale: "en-US" }).rows) {
        expect(row.rawName).not.toBe("");
        expect(row.value === null ? row.valueText : Number.isFinite(row.value)).toBeTruthy();
        expect(row.refLow ?? -Infinity).toBeLessThanOrEqual(row.refHigh ?? Infinity);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
