import { expect, test } from "vitest";
import { analyse } from "../analyse";
import { rowsIn, summary, typewritten } from "../layout/typewritten";

/** The first row of a scanned table, with what OCR says about some of its words. */
function scanned(line, marks = {}) {
  const page = typewritten(`${line}\nSodium      140     mmol/L   135-145\nChloride    101     mmol/L   98-107`, "ocr");
  for (const word of page.words) Object.assign(word, marks[word.text]);
  return summary(analyse([page], { locale: "en-US" }).rows[0]);
}

test.each([
  ["Glucose   88 H   mg/dL   70-99", "Glucose = 88 mg/dL [70, 99] ?value"],
  ["Glucose   108 H   mg/dL   70-99", "Glucose = 108 mg/dL [70, 99]"],
  ["Potassium   41   mmol/L   3.5-5.1", "Potassium = 41 mmol/L [3.5, 5.1] ?value"],
  ["CRP   41 H   mg/L   <5", "CRP = 41 mg/L [, 5]"],
  ["Potassium   4.1.2   mmol/L   3.5-5.1", 'Potassium = "4.1.2" mmol/L [3.5, 5.1] ?value'],
  ["Potassium   4.1   mmol/L   3-5 - 5.1", "Potassium = 4.1 mmol/L ?range"],
  ["Potassium   4.1   mmol/L   5.1-3.5", "Potassium = 4.1 mmol/L ?range"],
])("text: %s", (line, row) => expect(rowsIn(line)).toEqual([row]));

test.each([
  ["Potassium   4.1     mmol/1   3.5-5.1", "Potassium = 4.1 mmol/l [3.5, 5.1]"],
  ["Iron        80      g/dL     60-170", "Iron = 80 µg/dL [60, 170] ?unit"],
  ["Glucose     88      mg/L     70-99", "Glucose = 88 mg/L [70, 99] ?unit"],
  ["Potassium   4.1              3.5-5.1", "Potassium = 4.1 [3.5, 5.1] ?unit"],
  ["Potassium   4.1     mmol/L", "Potassium = 4.1 mmol/L ?range"],
  ["Potassium   4.1     mmol/L   3.5-51", "Potassium = 4.1 mmol/L [3.5, 51] ?range"],
  ["Calcium     1O.1    mg/dL    8.6-10.2", "Calcium = 10.1 mg/dL [8.6, 10.2] ?value"],
  ["Calcium     9x4     mg/dL    8.6-10.2", 'Calcium = "9x4" mg/dL [8.6, 10.2] ?value'],
  ["            9.4     mg/dL    8.6-10.2", "Unnamed result = 9.4 mg/dL [8.6, 10.2] ?name"],
  ["TSH         2.050   mIU/L    0,27-4,20", "TSH = 2.05 mIU/L [0.27, 4.2]"],
  ["MCV         88      um~3     80-99", "MCV = 88 um^3 [80, 99]"],
  ["RBC         4.7010^12/L      4.1-5.6", "RBC = 4.7 10^12/L [4.1, 5.6]"],
  ["lron          80      µg/dL    60-170", "Iron = 80 µg/dL [60, 170]"],
])("scan: %s", (line, row) => expect(scanned(line)).toBe(row));

test.each([
  [{ "4.1": { secondRead: "4.7" } }, " ?value"],
  [{ "4.1": { secondRead: "4,1" } }, ""],
  [{ "4.1": { confidence: 0.3 } }, " ?value"],
  [{ "3.5-5.1": { secondRead: "3.5-5.7" } }, " ?range"],
])("OCR reports %j", (marks, doubt) => {
  expect(scanned("Potassium   4.1     mmol/L   3.5-5.1", marks)).toBe(`Potassium = 4.1 mmol/L [3.5, 5.1]${doubt}`);
});
