import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { isUnit, quantityKind, repairUnit, sameUnit, unitKey } from ".";

/** Each line is one unit, and no two lines are the same unit. */
const SPELLINGS = [
  "mIU/L|uIU/ml|µIU/mL|μUI/mL|mU/l|mIE/l|mcIU/mL|MIU/L|µU/ml|mE/l",
  "MU/L",
  "U/L|IU/L|UI/L|IE/l|u/l|mIU/mL|Units/L|U.I./l|U/L (37°C)",
  "kU/L|IU/mL",
  "ng/mL|µg/L|ug/l|mcg/L|NG/ML",
  "ng/mL FEU|µg FEU/L",
  "mg/dL|MG/DL|mg / dl|mg%|mg/100 ml|mg/dL (calc)|mgs/dl",
  "µg/dL|mcg/dl",
  "g/dL|G/DL|gm/dl|gms%|gr/dl|g %",
  "g/L|g/l|mg/mL",
  "mmol/L|MMOL/L|mM|mmol/lt",
  "mEq/L|mval/l",
  "10^9/L|/nl|G/L|G/l|x10E3/uL|K/uL|10*9/L|×10⁹/L|x 10^3 / µL|10³/mm³|Tsd/µl|Tsd./µl|tys/µl|Thous/cu.mm|Gpt/l|Giga/L|109/L|10(3)/mcL|x1000/µL|thou/mm3|10^3 cells/uL",
  "10^12/L|/pl|T/L|M/uL|Mio/µl|mill/mm3|million/cumm|mln/µl|milhões/mm³|x10E6/uL|Tera/l",
  "/µL|/cumm|cells/cu.mm|/mm³|/mmc|per cumm|10^6/L|Ery/µl|1/µl",
  "lakhs/cumm|Lakh/cmm|10^5/µL",
  "mil/mm³|mil/µL",
  "fL|fl|µm³|Um^3|cu.micron",
  "pg|pg/cell|Pg",
  "mm/h|mm/1st hr|mm/hr|mm/Std.|mm in 1st hour|mm/1ª hora|mm/1h|mm/saat|mm n.W.",
  "mL/min/1.73m2|ml/min/1,73 m²|mL/min/1.73|ml/min/KOF|mL/mn/1,73m²|mL/min/{1.73_m2}|mL/min/1.73 sq.m|mL/min per 1.73 m2",
  "mL/min",
  "mg/g|mg/g creat|µg/mg|mg/g Kreatinin",
  "mg/24h|mg/24 hrs|mg/day|mg/die",
  "/HPF|/hpf|cells/HPF",
  "/campo|p/campo|por campo|x campo|wpw",
  "s|sec|Sek.|seconds|seg|sn",
  "%|Percent|Vol%|% of total Hgb",
  "L/L|l/l",
  "copies/mL|Kopien/ml",
  "log copies/mL|log10 copies/ml",
  "mmHg|mm Hg",
  "mOsm/kg|mosmol/kg H2O",
  "Index|índice",
].map((line) => line.split("|"));

describe("isUnit", () => {
  it("knows every spelling", () => {
    expect(SPELLINGS.flat().filter((unit) => !isUnit(unit))).toEqual([]);
  });

  it("takes no flag, name, number or date for a unit", () => {
    const words =
      "|/|L|H|N|K|Mg|Na|Seg|Min|N/A|N/D|H/L|M/F|A/G|AST/ALT|RBC|Units|cells|10|103|1000|10/12|1/2|5 mg/dl|e/u|mg/|g/dl/|constructor";
    expect(words.split("|").filter(isUnit)).toEqual([]);
  });
});

describe("sameUnit", () => {
  it("joins the spellings of one unit", () => {
    expect(SPELLINGS.flatMap((line) => line.filter((unit) => !sameUnit(unit, line[0])))).toEqual([]);
  });

  it("keeps different units apart", () => {
    expect(new Set(SPELLINGS.map(([unit]) => unitKey(unit))).size).toBe(SPELLINGS.length);
  });

  it("treats no unit, a blank and a ratio alike", () => {
    expect([null, " ", "Ratio"].map((unit) => sameUnit(unit, ""))).toEqual([true, true, true]);
    expect(sameUnit(null, "%")).toBe(false);
  });

  it("compares unknown units by their letters", () => {
    expect(sameUnit("ммоль/л", "ММОЛЬ / Л")).toBe(true);
    expect(sameUnit("ммоль/л", "г/л")).toBe(false);
    expect(sameUnit("µg/0.5 mL", "µg/5 mL")).toBe(false);
  });
});

describe("quantityKind", () => {
  it("tells shares from amounts", () => {
    expect(["%", " % ", "‰", "/100 WBC", "% of something"].map(quantityKind)).not.toContain("amount");
    expect(["mg%", "g %", "10^9/L", "L/L", "", null].map(quantityKind)).not.toContain("percent");
  });
});

describe("repairUnit", () => {
  it.each([
    ["mg/dL", "mg/dL"],
    ["mg/d1", "mg/dl"],
    ["mg/dI", "mg/dl"],
    ["rng/dl", "mg/dl"],
    ["mgldl", "mg/dl"],
    ["9/dl", "g/dl"],
    ["mmol/", "mmol/l"],
    ["mmo1/1", "mmol/l"],
    ["mm0l/L", "mmol/L"],
    ["10~9/L", "10^9/L"],
    ["x10°3/uL", "x10^3/uL"],
    ["U/I", "U/l"],
    ["lU/L", "IU/L"],
    ["ulU/mL", "uIU/mL"],
    ["f1", "fl"],
    ["mL/min/1.73m?", "mL/min/1.73m²"],
    ["Glucose", null],
    ["N/A", null],
    ["12/11", null],
    ["9/1", null],
    ["", null],
  ])("reads %j as %j", (text, unit) => expect(repairUnit(text)).toBe(unit));

  it.each([
    ["g/dl", ["µg/dL", "µmol/L"], "µg/dl"],
    ["g/d1", ["µg/dL"], "µg/dl"],
    ["g/dl", ["g/L", "g/dL"], "g/dl"],
    ["g/dl", ["mmol/L"], "g/dl"],
    ["mol/L", ["mg/dL", "µmol/L"], "µmol/L"],
    ["IU/mL", ["mIU/L"], "µIU/mL"],
    ["10^3/L", ["10^9/L"], "10^3/µL"],
    ["mg/d", ["mg/dL"], "mg/dl"],
    ["pmol/L", ["µmol/L", "pmol/L"], "pmol/L"],
  ])("reads %s among %j as %s", (text, usual, unit) => expect(repairUnit(text, usual)).toBe(unit));

  it("gives a unit or nothing, and leaves a unit alone", () => {
    const text = fc.string({ unit: fc.constantFrom(..."mgdlLIU10/^~µ9 |"), maxLength: 12 });
    fc.assert(
      fc.property(text, (seen) => {
        const unit = repairUnit(seen);
        expect(isUnit(seen) ? unit === seen : unit === null || isUnit(unit)).toBe(true);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});
