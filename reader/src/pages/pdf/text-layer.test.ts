import fc from "fast-check";
import { degrees } from "pdf-lib";
import { describe, expect, test } from "vitest";
import { loadPages } from "..";
import { drawTable, LINES, linesOf, pdfOf } from "../test-files";
import { isNonsense } from "./text-layer";

async function pageOf(draw) {
  const { pages } = await loadPages([await pdfOf(draw)]);
  expect(pages[0].source).toBe("text");
  return pages[0];
}

test("gives each word its place and its font's height", async () => {
  const { words } = await pageOf((write, _, bold) => write("Total iron", 42, 240, { font: bold }));
  expect(words).toMatchObject([{ text: "Total", left: 42, top: 52, bottom: 62, bold: true }, { text: "iron" }]);
  expect(words[0].box.x).toBeCloseTo(0.1);
  expect(words[0].box.y).toBeCloseTo(52 / 300);
});

test("parts words at a gap that has no space in it, and joins letters that are drawn one by one", async () => {
  const page = await pageOf((write) =>
    [..."4455"].forEach((digit, index) => write(digit, 40 + 5.56 * index + (index > 1 ? 3 : 0), 200)),
  );
  expect(linesOf(page)).toEqual(["44 55"]);
});

test("makes a superscript a smaller, higher word", async () => {
  const { words } = await pageOf((write) => {
    write("10", 40, 200);
    write("3", 51.2, 204, { size: 6 });
    write("/uL", 54.6, 200);
  });
  expect(words.map(({ text }) => text)).toEqual(["10", "3", "/uL"]);
  expect(words[1].bottom - words[1].top).toBeCloseTo(6);
  expect(words[1].bottom).toBeLessThan(words[0].bottom - 3);
});

test("drops watermarks, margin notes, invisible text and text off the page", async () => {
  const page = await pageOf((write) => {
    drawTable(write);
    write("COPY 2", 120, 80, { size: 60, rotate: degrees(40) });
    write("Form 17", 12, 100, { rotate: degrees(90) });
    write("99.9", 200, 220, { opacity: 0 });
    write("88.8", 600, 220);
  });
  expect(linesOf(page)).toEqual(LINES);
});

test("reads overprinted text once", async () => {
  const page = await pageOf((write) => {
    for (const shift of [0, 0.4]) drawTable((text, x, y) => write(text, x + shift, y));
  });
  expect(linesOf(page)).toEqual(LINES);
});

test.each([90, 180, 270])("reads a page turned by %i degrees", async (angle) => {
  const page = await pageOf((write, sheet) => {
    drawTable(write);
    sheet.setRotation(degrees(angle));
  });
  expect(linesOf(page)).toEqual(LINES);
  expect(page).toMatchObject({ width: 420, height: 300 });
});

test("measures from the crop box", async () => {
  const { words, width } = await pageOf((write, sheet) => {
    write("Iron", 120, 200);
    sheet.setCropBox(100, 50, 200, 200);
  });
  expect([width, words[0].left, words[0].bottom]).toEqual([200, 20, 52]);
});

test("reads what was typed into a form", async () => {
  const page = await pageOf((write, sheet) => {
    write("Glucose", 30, 200);
    const field = sheet.doc.getForm().createTextField("glucose");
    field.setText("91");
    field.addToPage(sheet, { x: 170, y: 196, width: 60, height: 14 });
  });
  expect(linesOf(page)).toEqual(["Glucose 91"]);
});

describe("a broken character map", () => {
  const english =
    "Complete blood count Haemoglobin Platelets Neutrophils Lymphocytes Reference range Result Units Patient Collected Creatinine Sodium Potassium Chloride Glucose fasting serum";
  const sound = [
    english,
    "Stężenie krwinki płytki Trójglicerydy Cholesterol całkowity Wskaźnik Szczegóły Przeciwciała Żelazo wynik zakres",
    "Blutsenkungsgeschwindigkeit Schilddrüse Durchschnitt Harnsäure Eiweiß Leukozyten Stoffwechsel Referenzbereich Ergebnis",
    "Гемоглобин Глюкоза Лейкоциты Тромбоциты Результат Единицы Креатинин Билирубин Холестерин",
    "MCHC RDW-CV HDL-C LDL-C mg/dL mmol/L K/mcL TSH WBC RBC PLT MCV NRBC% eGFR 13.6 ........ -----",
  ];

  test.each(sound)("is not seen in %s", (text) => expect(isNonsense(text.split(" "))).toBe(false));

  test("is seen in letters shifted by any amount", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -60, max: 60 }).filter((shift) => shift !== 0 && Math.abs(shift) !== 32),
        (shift) => {
          const shifted = (word) => String.fromCharCode(...[...word].map((letter) => letter.charCodeAt(0) + shift));
          expect(isNonsense(english.split(" ").map(shifted))).toBe(true);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
