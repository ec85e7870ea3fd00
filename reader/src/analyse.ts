import type { ReadRow } from "@lab-tracker/core";
import type { Findings, PageWords, Word } from "./types";

const RESULT_LINE = /^(\p{L}.*?) (\d+(?:[.,]\d+)?) (\S+) (\d+(?:[.,]\d+)?) ?[-–] ?(\d+(?:[.,]\d+)?)$/u;
const toNumber = (text = "") => Number(text.replace(",", "."));

function rowsOf(page: PageWords): ReadRow[] {
  const lines: Word[][] = [];
  for (const word of page.words.toSorted((a, b) => a.top - b.top)) {
    const line = lines.at(-1);
    if (line?.[0] && (word.top + word.bottom) / 2 < line[0].bottom) line.push(word);
    else lines.push([word]);
  }
  return lines.flatMap((line) => {
    const words = line.toSorted((a, b) => a.left - b.left);
    const [, rawName, value, unit, low, high] = RESULT_LINE.exec(words.map((word) => word.text).join(" ")) ?? [];
    if (!rawName || !unit || !words[0]) return [];
    const range = { refLow: toNumber(low), refHigh: toNumber(high), rangeText: `${low}-${high}` };
    const rest = { valueText: null, flag: null, specimen: "blood" as const, testDate: null, doubts: [] };
    return [{ page: page.number, box: words[0].box, rawName, value: toNumber(value), unit, ...range, ...rest }];
  });
}

/** Finds the results in a report's positioned words. */
export const analyse: (pages: PageWords[], options: { locale: string }) => Findings = (pages) => ({
  rows: pages.flatMap(rowsOf),
  date: null,
  dateDoubt: null,
  patientName: null,
});
