import { describe, expect, test } from "vitest";
import { analyse } from "./analyse";
import { analyseText, rowsIn, summary, typewritten } from "./layout/typewritten";

/** A line among sound results, so that the page is a lab report whatever the line is. */
const onReport = (line) => rowsIn(`Sodium 140 mmol/L 135-145\n\n\n\n${line}`).slice(1);

describe("one line", () => {
  test.each([
    ["Thrombozyten 212 /nl 150-370", "Thrombozyten = 212 /nl [150, 370]"],
    ["CRP 7.1 mg/l < 5.0", "CRP = 7.1 mg/l [, 5]"],
    ["HDL 62 mg/dL >40", "HDL = 62 mg/dL [40, ]"],
    ["TSH <0.01 mIU/L 0.4-4.0", 'TSH = "<0.01" mIU/L [0.4, 4]'],
    ["Monocytes 7 % 2-10", "Monocytes = 7 % [2, 10]"],
    ["Hematocrit 0.41 L/L 0.36-0.46", "Hematocrit = 0.41 L/L [0.36, 0.46]"],
    ["Base excess -1.2 (-3.0–3.0)", "Base excess = -1.2 [-3, 3]"],
    ["ALT (U/L) 22", "ALT = 22 U/L"],
    ["Chloride 104 100 - 108", "Chloride = 104 [100, 108]"],
    ["Ferritine   88 µg/l   de 30 à 400", "Ferritine = 88 µg/l [30, 400]"],
    ["Triglicéridos   96 mg/dL   Hasta 150", "Triglicéridos = 96 mg/dL [, 150]"],
    ["Albumin   41 g/L   Min: 35 Max: 50", "Albumin = 41 g/L [35, 50]"],
    ["Zorbulin binding factor   3.1 ng/mL   1.0-4.0", "Zorbulin binding factor = 3.1 ng/mL [1, 4]"],
    ["Гемоглобин 132 г/л 120 - 150", "Гемоглобин = 132 г/л [120, 150]"],
    ["H Glucose   108 mg/dL   70-99", "Glucose = 108 mg/dL [70, 99]"],
    ["ANA   1:320   <1:80", 'ANA = "1:320"'],
  ])("%s", (line, row) => expect(onReport(line)).toEqual([row]));

  test("holds two results", () => {
    expect(onReport("Neutrophils 58 % 40-75   3.9 10^9/L 2.0-7.5")).toEqual([
      "Neutrophils = 58 % [40, 75]",
      "Neutrophils = 3.9 10^9/L [2, 7.5]",
    ]);
  });

  test.each([
    ["Vitamin B12 410", "Vitamin B12", 410],
    ["CA 19-9 12", "CA 19-9", 12],
    ["CA 125 410", "CA 125", 410],
    ["25-OH Vitamin D 31", "25-OH Vitamin D", 31],
    ["Hemoglobin 02     14.1   g/dL", "Hemoglobin", 14.1],
    ["Free T4*     1.2   ng/dL", "Free T4", 1.2],
  ])("digits in the name of %s are not the value", (line, rawName, value) => {
    expect(analyseText(`Sodium 140 mmol/L 135-145\n${line}`).rows[1]).toMatchObject({ rawName, value });
  });

  test.each(["DNR", "N/A", "pending", "folgt", "-", ""])("a result of '%s' is no row", (blank) => {
    expect(onReport(`Ferritin   ${blank}   ng/mL   15-150`)).toEqual([]);
  });
});

test("a raised code after a name is dropped, and a raised exponent is kept", () => {
  const page = typewritten("WBC 7     5.4   10 3 /uL   3.4-10.8");
  for (const word of page.words.filter(({ text }) => ["7", "3"].includes(text))) word.bottom -= 4;
  expect(analyse([page], { locale: "en-US" }).rows.map(summary)).toEqual(["WBC = 5.4 10^3 /uL [3.4, 10.8]"]);
});

test("a row says where it is, what its range and flag read, and whose it is", () => {
  const { rows, patientName } = analyseText("Patient Name: Mrs Ada Quill\nGlucose   108 H   mg/dL   70 - 99");
  expect(patientName).toBe("Ada Quill");
  expect(rows[0]).toMatchObject({ page: 1, rangeText: "70 - 99", flag: "H" });
  expect([rows[0].box.x, rows[0].box.width, rows[0].box.value.x].map((share) => Math.round(share * 900))).toEqual([
    0, 198, 60,
  ]);
});

test("a heading tells urine from blood until the next section", () => {
  expect(
    rowsIn(`
    Glucose    88 mg/dL    70-99
    URINALYSIS
    Glucose    negative
    Microscopy
    WBC        0-2 /hpf    0-5
    Thyroid
    TSH        1.9 mIU/L   0.4-4.0`),
  ).toEqual([
    "Glucose = 88 mg/dL [70, 99]",
    'Glucose = "negative" in urine',
    'WBC = "0-2" /hpf [0, 5] in urine',
    "TSH = 1.9 mIU/L [0.4, 4]",
  ]);
});

test("a table continues on a page with no header", () => {
  const first = typewritten("Test        Previous   Result   Unit\nGlucose     101        88       mg/dL");
  const second = typewritten("Calcium     9.9        9.4      mg/dL", "text", 2);
  const { rows } = analyse([first, second], { locale: "en-US" });
  expect(rows.map(({ page, value }) => [page, value])).toEqual([
    [1, 88],
    [2, 9.4],
  ]);
});

test("no pages, or no words, give no findings", () => {
  const nothing = { rows: [], date: null, dateDoubt: null, patientName: null };
  expect(analyse([], { locale: "en-US" })).toEqual(nothing);
  expect(analyseText("")).toEqual(nothing);
});
