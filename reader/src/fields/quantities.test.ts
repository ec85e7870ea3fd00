import fc from "fast-check";
import { expect, test } from "vitest";
import { analyseText, rowsIn } from "../layout/typewritten";

test.each([
  ["TSH 1,250 mIU/l 0,27-4,20", "TSH = 1.25 mIU/l [0.27, 4.2]"],
  ["WBC 7,200 /uL 4,000-11,000", "WBC = 7200 /uL [4000, 11000]"],
  ["Leucocitos 6.500 /mm3 4.000 - 10.000", "Leucocitos = 6500 /mm3 [4000, 10000]"],
  ["Platelets 1,50,000 /cumm", "Platelets = 150000 /cumm"],
  ["Hématies 4 700 000 /mm3", "Hématies = 4700000 /mm3"],
  ["Vitamin B12 1,050 pg/mL 200-1,100", "Vitamin B12 = 1050 pg/mL [200, 1100]"],
  ["Zorbium count   2.1E3 CFU/g   <5.0e3", "Zorbium count = 2100 CFU/g [, 5000]"],
])("%s", (line, row) => expect(rowsIn(line)).toEqual([row]));

test("the report's other numbers settle a separator", () => {
  expect(rowsIn("Ferritin 1,250 ng/mL\nKalium 4,1 mmol/l")[0]).toBe("Ferritin = 1.25 ng/mL");
  expect(rowsIn("Ferritin 1,250 ng/mL\nPotassium 4.1 mmol/L")[0]).toBe("Ferritin = 1250 ng/mL");
});

test("a report of nothing but three decimals has no thousands", () => {
  const rows = rowsIn("Glucosio 92,000 mg/dl 60,000 - 100,000\nAzotemia 31,000 mg/dl 15,000 - 45,000");
  expect(rows).toEqual(["Glucosio = 92 mg/dl [60, 100]", "Azotemia = 31 mg/dl [15, 45]"]);
});

test("a separator that nothing settles goes by the locale, with a doubt", () => {
  expect(rowsIn("Ferritin 1,250 ng/mL", "de-DE")).toEqual(["Ferritin = 1.25 ng/mL ?value"]);
  expect(rowsIn("Ferritin 1,250 ng/mL")).toEqual(["Ferritin = 1250 ng/mL ?value"]);
});

test("a number comes back as printed in any country's spelling", () => {
  const locales = fc.constantFrom("en-US", "de-DE", "fr-FR", "en-IN", "de-CH");
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999_999 }), locales, (hundredths, locale) => {
      const printed = (hundredths / 100).toLocaleString(locale, { minimumFractionDigits: 2 }).replace(/\s/g, " ");
      expect(analyseText(`Ferritin   ${printed}   ng/mL`).rows.map(({ value }) => value)).toEqual([hundredths / 100]);
    }),
    { seed: 1 },
  );
});
