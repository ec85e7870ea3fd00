import { expect, test } from "vitest";
import { analyseText } from "../layout/typewritten";

const RESULT = "\n\nGlucose   88   mg/dL   70-99";
const dateIn = (text, locale?) => {
  const { date, dateDoubt } = analyseText(text + RESULT, locale);
  return dateDoubt ? `${date}?` : date;
};

test.each([
  ["Collected: 7.4.2021", "2021-04-07"],
  ["Collected: 2021-04-07T08:15", "2021-04-07"],
  ["Collected: 07-Apr-21", "2021-04-07"],
  ["Collected: April 7th, 2021", "2021-04-07"],
  ["Entnahme: 7. März 2021", "2021-03-07"],
  ["Prélevé le 1er août 2021", "2021-08-01"],
  ["Fecha de toma: 7 de abril de 2021", "2021-04-07"],
  ["Data da coleta: 7 de fevereiro de 2021", "2021-02-07"],
  ["Prelievo del 7 giugno 2021", "2021-06-07"],
  ["Afnamedatum 7 mei 2021", "2021-05-07"],
  ["Data pobrania: 7 października 2021", "2021-10-07"],
  ["Numune Alma Tarihi: 7 Şubat 2021", "2021-02-07"],
  ["Collected: 31/02/2021", null],
  ["Date of birth: 14 May 1980", null],
])("%s", (line, date) => expect(dateIn(line)).toBe(date));

test("the collection date beats birth, order and print dates", () => {
  const inLine = "DOB: 14 May 1980    Ordered: 1 Apr 2021\nPrinted: 9 Apr 2021    Collected: 7 Apr 2021";
  const underLabels = "Born           Printed       Drawn\n14 May 1980    9 Apr 2021    7 Apr 2021";
  expect([dateIn(inLine), dateIn(underLabels)]).toEqual(["2021-04-07", "2021-04-07"]);
});

test("a lone date with slashes goes by the locale, with a doubt", () => {
  const dates = ["en-US", "en-GB", "en-EG"].map((locale) => dateIn("Collected: 07/04/2021", locale));
  expect(dates).toEqual(["2021-07-04?", "2021-04-07?", "2021-04-07?"]);
});

test("another date on the report settles the order", () => {
  expect(dateIn("DOB: 25/12/1980    Collected: 07/04/2021", "en-US")).toBe("2021-04-07");
});

test("a date with no label is a doubt", () => expect(dateIn("14 May 1980      7 Apr 2021")).toBe("2021-04-07?"));

const datedValues = (text) => analyseText(text).rows.map(({ value, testDate }) => `${testDate} ${value}`);

test("a previous result is never filed under this report's date", () => {
  expect(
    datedValues(`
    Collected: 7 Apr 2021
    Test        Previous result   Result    Unit     Range
    Glucose     101               88        mg/dL    70-99
    Ferritin    54                          ng/mL    15-150`),
  ).toEqual(["2021-04-07 88"]);
});

test.each([
  ["columns", "Test       Units    14 Mar 2023    20 Sep 2023\nGlucose    mg/dL    101            88"],
  [
    "lines",
    "Date           Test       Result\n14 Mar 2023    Glucose    101 mg/dL\n20 Sep 2023    Glucose    88 mg/dL",
  ],
  ["sections", "Collected: 14 Mar 2023\nGlucose   101 mg/dL\nCollected: 20 Sep 2023\nGlucose   88 mg/dL"],
])("results take their own dates from %s", (_, text) => {
  expect(datedValues(text)).toEqual(["2023-03-14 101", "2023-09-20 88"]);
});

test("the day that results were ready is not their date", () => {
  const text = "Collected: 7 Apr 2021\nTest       Result      Date\nGlucose    88 mg/dL    9 Apr 2021";
  expect(datedValues(text)).toEqual(["2021-04-07 88"]);
});
