import { readFile } from "node:fs/promises";
import { PDFName, setTextRenderingMode, TextRenderingMode } from "pdf-lib";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { drawPages, loadPages } from ".";
import { photograph } from "../generator";
import { drawTable, LINES, linesOf, pdfOf, photoOf } from "./test-files";

const table = await pdfOf(drawTable);
const scan = await (await photoOf(table)).png().toBuffer();

async function expectTable(file, lines = LINES) {
  const { pages, unreadPages } = await loadPages([file]);
  expect(unreadPages).toEqual([]);
  expect(pages[0].source).toBe("ocr");
  expect(linesOf(pages[0])).toEqual(lines);
  return pages[0];
}

/** The picture is upright, and the first word's box is where that word is on an upright page. */
async function expectUpright(file) {
  const { box } = (await expectTable(file)).words.find(({ text }) => text === "Haemoglobin");
  expect(box.x).toBeCloseTo(30 / 420, 1);
  expect(box.y).toBeCloseTo(72 / 300, 1);
  const [{ jpeg, width, height }] = await drawPages([file]);
  expect(width / height).toBeCloseTo(420 / 300, 1);
  const word = { left: box.x * width, top: box.y * height, width: box.width * width, height: box.height * height };
  const pixels = await sharp(jpeg)
    .extract(Object.fromEntries(Object.entries(word).map(([side, at]) => [side, Math.round(at)])))
    .raw()
    .toBuffer();
  expect(pixels.filter((value) => value < 128).length / pixels.length).toBeGreaterThan(0.1);
}

describe("pictures", () => {
  test.each([
    [3, 180],
    [6, 270],
    [8, 90],
  ])("with EXIF orientation %i", async (orientation, angle) => {
    await expectUpright(await sharp(scan).rotate(angle).withMetadata({ orientation }).jpeg().toBuffer());
  });

  test.each([0, 90, 180, 270])("turned by %i degrees with no tag", async (angle) => {
    await expectUpright(await sharp(scan).rotate(angle).jpeg().toBuffer());
  });

  test.each([8, 35, 220])("askew by %i degrees", async (angle) => {
    await expectTable(await sharp(scan).rotate(angle, { background: "#654" }).jpeg().toBuffer());
  });

  test("with perspective, curl and shadow", async () => {
    const { words } = await expectTable(await photograph(table, { seed: 1 }));
    const lefts = ["13.6", "251", "0.87", "7"].map((value) => words.find(({ text }) => text === value).left);
    expect(Math.max(...lefts) - Math.min(...lefts)).toBeLessThan(0.4 * (words[0].bottom - words[0].top));
  });

  test("with a ruled grid", async () => {
    const ruled = await pdfOf((write, page) => {
      drawTable(write);
      for (let y = 114; y <= 234; y += 20) page.drawLine({ start: { x: 27, y }, end: { x: 400, y }, thickness: 0.7 });
      for (const x of [27, 167, 237, 317, 400])
        page.drawLine({ start: { x, y: 114 }, end: { x, y: 234 }, thickness: 0.7 });
    });
    await expectTable(await (await photoOf(ruled)).png().toBuffer());
  });

  test("400 pixels wide", async () => void (await expectTable(await sharp(scan).resize(400).png().toBuffer())));

  test("light on dark", async () => void (await expectTable(await sharp(scan).negate().png().toBuffer())));

  test("on a transparent ground", async () => void (await expectTable(await sharp(scan).unflatten().png().toBuffer())));

  test("as WebP", async () => void (await expectTable(await sharp(scan).webp().toBuffer())));

  test("as HEIC", async () => expectUpright(await readFile(new URL("test-table.heic", import.meta.url))));

  test("that are illegible are named, and blank ones are not", async () => {
    const create = { width: 600, height: 800, channels: 3, background: "white" } as const;
    const blank = await sharp({ create }).png().toBuffer();
    const blurred = await sharp(scan).blur(12).normalise().jpeg().toBuffer();
    const { pages, unreadPages } = await loadPages([blank, blurred, scan]);
    expect(unreadPages).toEqual([2]);
    expect(pages.map(({ number, words }) => [number, words.length > 0])).toEqual([
      [1, false],
      [3, true],
    ]);
  });
});

describe("a PDF's page goes to OCR", () => {
  const drawScan = async (page, picture = scan) => page.drawImage(await page.doc.embedPng(picture), page.getSize());
  const poorOcr = (write) => drawTable((text, x, y) => write(text.replace(".", ""), x, y));

  test("when it is a scan, while its neighbour keeps its text layer", async () => {
    const { pages } = await loadPages([await pdfOf(drawTable, (_, page) => drawScan(page))]);
    expect(pages.map(({ source }) => source)).toEqual(["text", "ocr"]);
    expect(pages.map(linesOf)).toEqual([LINES, LINES]);
  });

  test("when it is a scan that went in upside down", async () => {
    await expectUpright(await pdfOf(async (_, page) => drawScan(page, await sharp(scan).rotate(180).toBuffer())));
  });

  test("when its text covers only the letterhead, which is kept as written", async () => {
    const pdf = await pdfOf(async (write, page) => {
      await drawScan(page);
      write("Labor Größenwald", 30, 270);
    });
    await expectTable(pdf, ["Labor Größenwald", ...LINES]);
  });

  test("when its text is a scanner's invisible OCR", async () => {
    const pdf = await pdfOf(async (write, page) => {
      await drawScan(page);
      page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      poorOcr(write);
    });
    await expectTable(pdf);
  });

  test("when a scanner's OCR lies under the scan", async () => {
    const pdf = await pdfOf(async (write, page) => {
      poorOcr(write);
      page.drawImage(await page.doc.embedJpg(new Uint8Array(await sharp(scan).jpeg().toBuffer())), page.getSize());
    });
    await expectTable(pdf);
  });

  test("when it looks right but its text layer is nonsense", async () => {
    const pdf = await pdfOf(async (write, { doc }) => {
      drawTable(write);
      await doc.flush();
      const toUnicode = doc.context.register(doc.context.stream("1 beginbfrange <21> <7A> <0004> endbfrange"));
      for (const [, object] of doc.context.enumerateIndirectObjects()) {
        if (object.get?.(PDFName.of("Type")) === PDFName.of("Font")) object.set(PDFName.of("ToUnicode"), toUnicode);
      }
    });
    await expectTable(pdf);
  });
});
