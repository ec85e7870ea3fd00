import { expect, test } from "vitest";
import { pdfOf, photoOf } from "../test-files";
import { turnedFrame } from "./frame";
import { restoreMarks } from "./marks";

const WIDTHS = { ".": 2.78, "-": 3.33, " ": 2.78 };

/** Prints `printed`, blurred, and checks against its ink what a recogniser is supposed to have made of it. "_" is a dropped character. */
async function restored(printed, read) {
  const photo = await photoOf(await pdfOf((write) => write(printed, 100, 200)), 840);
  const data = await photo.blur(1.3).extractChannel(0).raw().toBuffer();
  let x = 100;
  const characters = [...printed].map((character, index) => {
    const width = WIDTHS[character] ?? 5.56;
    x += width;
    return { text: read[index], x: 2 * (x - width / 2), confidence: 0.99 };
  });
  const sheet = { grey: { data, width: 840, height: 600 }, frame: turnedFrame(0) };
  const piece = { left: 200, right: 2 * x, baseline: 200, size: 20, strokes: [], paper: 255, ink: 110 };
  return restoreMarks(
    sheet,
    piece,
    characters.filter(({ text }) => text !== "_"),
  )
    .map(({ text }) => text)
    .join("");
}

test.each([
  ["3.56", "3_56"],
  ["1.110", "1_110"],
  ["33-73", "33.73"],
  ["1.0-4.0", "1.0_4.0"],
  ["1110", "1110"],
  ["2147", "2147"],
  ["4 700", "4 700"],
])("%s is restored from %s", async (printed, read) => expect(await restored(printed, read)).toBe(printed));
