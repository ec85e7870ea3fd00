import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { loadPages } from "../pages";
import { FAMILIES, generateReport, LANGUAGES, photograph, tableReport } from ".";

const squeeze = (text) => text.normalize("NFKC").replace(/\s/g, "");
const textOf = (page) => page.words.map((word) => word.text).join(" ");

/** Every number in a text, under both conventions for the decimal mark. */
const numbersIn = (text) =>
  [...text.matchAll(/\d[\d.,]*\d|\d/g), ...text.matchAll(/(?=(\b\d{1,3} \d{3}))/g)].flatMap((match) => {
    const digits = match[1] ?? match[0];
    return [Number(digits.replace(/[, ]/g, "")), Number(digits.replace(/[. ]/g, "").replace(",", "."))];
  });

describe.each(FAMILIES)("$name", ({ name }) => {
  test("prints everything in its key, on the page that the key names", async () => {
    const { pdf, key } = await generateReport({ family: name, seed: 1 });
    const { pages } = await loadPages([pdf]);
    expect(pages.map((page) => page.source)).toEqual(Array(key.pages).fill("text"));
    expect(squeeze(textOf(pages[0]))).toContain(squeeze(key.patientName));
    for (const page of pages) {
      const [text, numbers] = [squeeze(textOf(page)), numbersIn(textOf(page))];
      for (const row of key.rows.filter((row) => row.page === page.number)) {
        for (const part of [...row.name.split(" "), row.valueText ?? "", row.unit ?? ""])
          expect(text).toContain(squeeze(part));
        for (const number of [row.value, row.refLow, row.refHigh].filter((number) => number !== null))
          expect(numbers).toContain(Math.abs(number));
      }
    }
  });
});

describe("generateReport", () => {
  test("gives the same bytes for the same seed, and others for another", async () => {
    const [first, again, other] = await Promise.all(
      [7, 7, 8].map((seed) => generateReport({ family: "polish-min-max", seed })),
    );
    expect(again).toEqual(first);
    expect(other.key.rows).not.toEqual(first.key.rows);
  });

  test.each(LANGUAGES)("prints in %s when asked", async (language) => {
    const { key } = await generateReport({ family: "plain-table", seed: 1, language });
    expect(key.locale).toMatch(new RegExp(`^${language}-`));
  });

  test("spreads a given number of rows over a given number of pages", async () => {
    const { key } = await generateReport({ family: "plain-table", seed: 1, rowCount: 200, pageCount: 10 });
    expect([key.rows.length, key.pages]).toEqual([200, 10]);
  });

  test("names the cause when it cannot print what is asked", async () => {
    await expect(generateReport({ family: "none", seed: 1 })).rejects.toThrow('No family is named "none"');
    await expect(generateReport({ family: "german-befund", seed: 1, language: "tr" })).rejects.toThrow('in "tr"');
  });
});

test("tableReport fits 300 rows in 10 pages, exactly as given", async () => {
  const rows = Array.from({ length: 300 }, (_, index) => ({
    name: `Sód ${index}`,
    value: "≤1,5",
    unit: "µg",
    range: "1-2",
  }));
  const { pages } = await loadPages([await tableReport({ patientName: "Alex Sample", date: "1 May 2026", rows })]);
  expect(pages.length).toBeLessThanOrEqual(10);
  expect(pages.flatMap((page) => page.words).filter((word) => word.text === "≤1,5")).toHaveLength(300);
});

test("photograph gives a repeatable JPEG of the page asked for", async () => {
  const { pdf } = await generateReport({ family: "thermal-slip", seed: 1 });
  const photo = await photograph(pdf, { seed: 1 });
  expect(await sharp(photo).metadata()).toMatchObject({ format: "jpeg", height: 2200 });
  expect(Buffer.compare(await photograph(pdf, { seed: 1 }), photo)).toBe(0);
  await expect(photograph(pdf, { seed: 1, page: 2 })).rejects.toThrow("no page 2");
});
