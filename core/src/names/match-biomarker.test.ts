import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { CATALOGUE } from "../catalogue";
import { SPECIMENS } from "../reading";
import { createMatcher, describeBiomarker, suggestBiomarkers } from ".";

const printed = (name, unit = null, specimen = "blood") => ({ name, unit, specimen });
const biomarker = (...test) => ({ id: test.join(" "), ...describeBiomarker(printed(...test)) });

describe("createMatcher", () => {
  it.each([
    [["ALT", "U/L"], ["ALT (U/L)"]],
    [
      ["ALT", "U/L"],
      ["ALT (SGPT)", "IU/L"],
    ],
    [
      ["Glucose", "mg/dL"],
      ["Glucose, Serum", "mmol/L"],
    ],
    [
      ["Haemoglobin", "g/dL"],
      ["Hb", "g/L"],
    ],
    [["Hemoglobin", "g/dL"], ["Hemoglobin (Hb)"]],
    [
      ["Kreatinin", "mg/dl"],
      ["Creatinina", "mg/dL"],
    ],
    [
      ["Free T4", "ng/dL"],
      ["T4, Free", "ng/dL"],
    ],
    [
      ["Triglycerides", "mg/dL"],
      ["TG", "mg/dL"],
    ],
    [
      ["TG", "mg/dL"],
      ["Triglycerides", "mmol/L"],
    ],
    [["Neutrophils", "%"], ["NEUT%"]],
    [["Glucose", null, "urine"], ["Urine glucose"]],
    [["Xylose", "mg/dL"], ["Xylose, serum (mg/dL)"]],
    [
      ["Гемоглобин", "г/л"],
      ["ГЕМОГЛОБИН", "г/л"],
    ],
  ])("lets %j take %j", (first, later) => {
    const existing = biomarker(...first);
    expect(createMatcher([existing])(printed(...later))).toBe(existing);
  });

  it.each([
    [
      ["T4", "µg/dL"],
      ["T4 (free)", "ng/dL"],
    ],
    [
      ["Glucose", "mg/dL"],
      ["Glucose (fasting)", "mg/dL"],
    ],
    [
      ["Glucose", "mg/dL"],
      ["Glucose (2 h)", "mg/dL"],
    ],
    [
      ["Glucose", "mg/dL"],
      ["Glucose", null, "urine"],
    ],
    [
      ["Bilirubin", "mg/dL"],
      ["Bilirubin (direct)", "mg/dL"],
    ],
    [
      ["Hemoglobin", "g/dL"],
      ["Hemoglobin, plasma", "mg/dL"],
    ],
    [["Hemoglobin", "g/dL"], ["Hemoglobin (A1c)"]],
    [
      ["Osmolality", "mOsm/kg"],
      ["Osmolality (calculated)", "mOsm/kg"],
    ],
    [
      ["Neutrophils", "10^9/L"],
      ["Neutrophils", "%"],
    ],
    [["Neutrophils", "%"], ["Neutrophils, absolute"]],
    [
      ["Urea", "mg/dL"],
      ["BUN", "mg/dL"],
    ],
    [["AST", "U/L"], ["AST/ALT"]],
    [
      ["TG", "mg/dL"],
      ["TG", "ng/mL"],
    ],
    [
      ["TP", "g/dL"],
      ["TP", "s"],
    ],
    [
      ["Ca", "mg/dL"],
      ["CA", "U/mL"],
    ],
    [["CRP", "mg/L"], ["PCR"]],
    [
      ["Xylose", "mg/dL"],
      ["Xylose (5 h)", "mg/dL"],
    ],
  ])("keeps %j from %j", (first, later) => {
    const existing = biomarker(...first);
    expect(createMatcher([existing])(printed(...later))).toBeUndefined();
    expect(biomarker(...later).normalizedName).not.toBe(existing.normalizedName);
  });

  it("prefers a biomarker's own name to another's alias", () => {
    const both = [biomarker("Hemoglobin", "g/dL"), biomarker("Hb", "g/dL")];
    expect(createMatcher(both)(printed("Hb", "g/dL"))).toBe(both[1]);
    expect(createMatcher(both)(printed("HGB", "g/dL"))).toBeUndefined();
  });

  it("follows an alias that the user taught, even against the catalogue", () => {
    const glucose = { ...biomarker("Glucose", "mg/dL"), aliases: ["Glucose, fasting", "Sugar F"] };
    const match = createMatcher([glucose]);
    expect(match(printed("Fasting glucose", "mg/dL"))).toBe(glucose);
    expect(match(printed("Sugar F (mg/dL)"))).toBe(glucose);
  });

  it("still finds a biomarker that was renamed", () => {
    const renamed = { ...biomarker("GLU", "mg/dL"), name: "My sugar", normalizedName: "my sugar" };
    expect(createMatcher([renamed])(printed("Glucose, Serum", "mg/dL"))).toBe(renamed);
  });

  it("does not carry a taught abbreviation over to its other meaning", () => {
    const match = createMatcher([{ ...biomarker("Triglycerides", "mg/dL"), aliases: ["TG"] }]);
    expect(match(printed("TG"))?.name).toBe("Triglycerides");
    expect(match(printed("TG", "ng/mL"))).toBeUndefined();
  });

  it("matches a row with no unit only where there is one candidate", () => {
    const [percent, count] = [biomarker("Neutrophils", "%"), biomarker("Neutrophils", "/µL")];
    expect(createMatcher([percent])(printed("Neutrophils"))).toBe(percent);
    expect(createMatcher([percent, count])(printed("Neutrophils"))).toBeUndefined();
    expect(createMatcher([percent, count])(printed("Neutrophils #"))).toBe(count);
  });

  it("keeps all the catalogue's tests apart in one profile", () => {
    const tests = CATALOGUE.map(({ name, units, specimen }) => [name, units[0], specimen]);
    const biomarkers = tests.map((test) => biomarker(...test));
    const match = createMatcher(biomarkers);
    const strays = CATALOGUE.flatMap(({ aliases, units, specimen }, index) =>
      aliases.filter((alias) => match(printed(alias, units[0], specimen)) !== biomarkers[index]),
    );
    expect(strays).toEqual([]);
  });
});

describe("describeBiomarker", () => {
  it.each([
    [["Hämoglobin", "g/dl"], "Hämoglobin", "718-7"],
    [["Glucose", "mg/dL"], "Glucose", "2345-7"],
    [["Glucose", "mmol/l"], "Glucose", "14749-6"],
    [["Glucose"], "Glucose", null],
    [["Glucose", null, "urine"], "Glucose (urine)", null],
    [["Urine pH", null, "urine"], "Urine pH", "2756-5"],
    [["Neutrophils", "%"], "Neutrophils %", "26511-6"],
    [["Neutrophils", "/nl"], "Neutrophils", "26499-4"],
    [["HbA1c", "%"], "HbA1c", "4548-4"],
    [["HbA1c", "mmol/mol"], "HbA1c (mmol/mol)", "59261-8"],
    [["PCT", "ng/mL"], "PCT (Procalcitonin)", "33959-8"],
    [[" Unheard-of  test ", "%"], "Unheard-of test", null],
  ])("describes %j", (test, name, loincCode) => {
    expect(biomarker(...test)).toMatchObject({ name, loincCode });
  });

  it("gives a biomarker that the same test, and its shown name typed again, both find", () => {
    const spelling = fc.constantFrom(...CATALOGUE.flatMap(({ name, aliases }) => [name, ...aliases]));
    const extra = fc.constantFrom("", "", " %", " #", " (U/L)", " (%)", ", serum", " (urine)", " (free)", " CSF", ":");
    const name = fc.tuple(fc.oneof(spelling, fc.string({ unit: "grapheme", minLength: 1 })), extra);
    const unit = fc.constantFrom(null, "", "%", "mg/dL", "ng/mL", "10^9/L", "fL", "s", "mmol/mol", "furlongs");
    fc.assert(
      fc.property(name, unit, fc.constantFrom("blood", ...SPECIMENS), (parts, unit, specimen) => {
        const created = biomarker(parts.join(""), unit, specimen);
        const match = createMatcher([created]);
        expect(match(printed(parts.join(""), unit, specimen))).toBe(created);
        expect(match(printed(created.name, unit, specimen))).toBe(created);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe("suggestBiomarkers", () => {
  const biomarkers = [
    biomarker("Ferritin", "ng/mL"),
    biomarker("Glucose", "mg/dL"),
    biomarker("Glucose", null, "urine"),
    biomarker("ALT", "U/L"),
    biomarker("Triglycerides", "mg/dL"),
  ];

  it.each([
    [["Ferntin", "ng/mL"], ["Ferritin"]],
    [["Glucose, fasting", "mg/dL"], ["Glucose"]],
    [["TG"], ["Triglycerides"]],
    [["AST", "U/L"], []],
    [["Ferritin", "%"], []],
  ])("offers for %j: %j", (test, names) => {
    expect(suggestBiomarkers(printed(...test), biomarkers).map(({ name }) => name)).toEqual(names);
  });
});
