import type { ReadRow } from "@lab-tracker/core";
import { analyse } from "../analyse";
import type { PageWords, Word } from "../types";

const PITCH = 6;
const TYPE_SIZE = 10;
const LEADING = 13;
const PAGE = { width: 900, height: 900 };

/** For tests: a page typed in a fixed-width font. A line that starts with `#` is bold. */
export function typewritten(text: string, source: PageWords["source"] = "text", number = 1): PageWords {
  const words = text.split("\n").flatMap((line, row) =>
    [...line.replace(/^( *)#/, "$1 ").matchAll(/\S+/g)].map(({ 0: word, index }): Word => {
      const [left, top, width] = [index * PITCH, row * LEADING, word.length * PITCH];
      const box = {
        x: left / PAGE.width,
        y: top / PAGE.height,
        width: width / PAGE.width,
        height: TYPE_SIZE / PAGE.height,
      };
      return { text: word, left, top, right: left + width, bottom: top + TYPE_SIZE, box, bold: /^ *#/.test(line) };
    }),
  );
  return { number, source, ...PAGE, words };
}

export const analyseText = (text: string, locale = "en-US") => analyse([typewritten(text)], { locale });

/** `Glucose = 88 mg/dL [70, 99]`, then the specimen unless it is blood, and `?field` for each doubt. */
export function summary({ rawName, value, valueText, unit, refLow, refHigh, specimen, doubts }: ReadRow): string {
  const range = (refLow ?? refHigh) === null ? "" : `[${refLow ?? ""}, ${refHigh ?? ""}]`;
  const parts = [rawName, "=", value ?? `"${valueText}"`, unit, range, specimen === "blood" ? "" : `in ${specimen}`];
  return [...parts, ...doubts.map(({ field }) => `?${field}`)].filter((part) => part !== "" && part !== null).join(" ");
}

export const rowsIn = (text: string, locale?: string) => analyseText(text, locale).rows.map(summary);
