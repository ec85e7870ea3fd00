import { describe, expect, it } from "vitest";
import { aboutTest, completeTestName, findTest, testsNamed } from ".";

const namesOf = (tests) => tests.map(({ name }) => name);

describe("testsNamed", () => {
  it.each([
    ["HAEMOGLOBIN", "Hemoglobin"],
    ["Total Leucocyte Count (TLC)", "White blood cells"],
    ["White Blood Cell Count", "White blood cells"],
    ["Absolute Neutrophil Count", "Neutrophils"],
    ["NEUT%", "Neutrophils"],
    ["S. Creatinine", "Creatinine"],
    ["SerumCreatinine", "Creatinine"],
    ["Kreatinin i.S.", "Creatinine"],
    ["TotalCholesterol", "Total cholesterol"],
    ["Cholesterol, HDL", "HDL cholesterol"],
    ["Na+", "Sodium"],
    ["Na, serum", "Sodium"],
    ["Ca++", "Ionized calcium"],
    ["S.G.P.T.", "ALT"],
    ["ALT/SGPT (U/L)", "ALT"],
    ["Alanine aminotransferase (ALT/GPT)", "ALT"],
    ["γ-GT", "GGT"],
    ["ß-HCG", "hCG"],
    ["Thyroxine (T4), Free", "Free T4"],
    ["Free T4 (FT4)", "Free T4"],
    ["Hemoglobin, Plasma", "Free hemoglobin"],
    ["Mean Corpuscular Hemoglobin Concentration (MCHC)", "MCHC"],
    ["Vitamin B 12", "Vitamin B12"],
    ["CA19.9", "CA 19-9"],
    ["Glukoza w moczu", "Urine glucose"],
    ["Zelazo w surowicy", "Iron"],
    ["Fecal calprotectin", "Stool calprotectin"],
  ])("knows %s", (printed, name) => {
    expect(namesOf(testsNamed(printed))).toContain(name);
  });

  it("gives every specimen unless the name states one", () => {
    expect(namesOf(testsNamed("Glucose"))).toEqual(["Glucose", "Urine glucose"]);
    expect(namesOf(testsNamed("Glucose (urine)"))).toEqual(["Urine glucose"]);
  });

  it.each(["", "/", "Serum", "Result", "Patient name", "Vitamin B12 410", "CA 19-9 12", "Glucose 88", "ALT AST"])(
    "knows no test %j",
    (printed) => expect(testsNamed(printed)).toEqual([]),
  );
});

describe("findTest", () => {
  it.each([
    ["PCT", "%", "Plateletcrit"],
    ["PCT", "µg/l", "Procalcitonin"],
    ["PCT", null, undefined],
    ["TP", "g/dl", "Total protein"],
    ["TP", "%", "Prothrombin activity"],
    ["TP", "seg", "Prothrombin time"],
    ["TG", "mg/dl", "Triglycerides"],
    ["Tg", "ng/ml", "Thyroglobulin"],
    ["Ca", "mmol/l", "Calcium"],
    ["CA", "U/mL", undefined],
    ["PCR", "mg/L", "C-reactive protein"],
    ["PCR", null, undefined],
    ["Calcium (Ca)", null, "Calcium"],
    ["Protein S", "%", "Protein S"],
    ["S. Protein", "g/dL", "Total protein"],
  ])("reads %s in %s as %s", (name, unit, expected) => {
    expect(findTest({ name, unit, specimen: "blood" })?.name).toBe(expected);
  });
});

describe("completeTestName", () => {
  it("puts a whole abbreviation before longer names", () => {
    expect(completeTestName("hb", 5)[0].name).toBe("Hemoglobin");
  });

  it("completes any language and later words, up to the limit", () => {
    expect(namesOf(completeTestName("harnsau", 1))).toEqual(["Uric acid"]);
    expect(namesOf(completeTestName("chol", 10))).toContain("HDL cholesterol");
    expect(completeTestName("vit", 4)).toHaveLength(4);
    expect(completeTestName(" ", 4)).toEqual([]);
  });
});

describe("aboutTest", () => {
  it("follows the specimen and the unit", () => {
    expect(aboutTest({ name: "Glucose (urine)", specimen: "urine", defaultUnit: "" })).toMatch(/in the urine/);
    expect(aboutTest({ name: "PCT", specimen: "blood", defaultUnit: "%" })).toMatch(/platelets/);
    expect(aboutTest({ name: "Unheard-of test", specimen: "blood", defaultUnit: "" })).toBeUndefined();
  });
});
