import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { foldText, normalizeName } from ".";

describe("foldText", () => {
  it.each([
    ["Schilddrüse", "schilddruse"],
    ["Eiweiß", "eiweiss"],
    ["Płytki", "plytki"],
    ["İDRAR Açlık", "idrar aclik"],
    ["Prøve", "prove"],
    ["Глюкоза", "глюкоза"],
    ["हीमोग्लोबिन", "हीमोग्लोबिन"],
  ])("folds %s", (text, folded) => expect(foldText(text)).toBe(folded));
});

describe("normalizeName", () => {
  // These keys are stored: a change here needs a migration.
  it.each([
    ["Glucose", "glucose"],
    ["T4, Free", "free t 4"],
    ["Neutrophils %", "neutrophils percent"],
    ["NEUT#", "count neut"],
    ["CA 19-9", "ca 19 9"],
    ["α1-Globulin", "alpha globulin 1"],
    ["LDL/HDL", "ldl hdl ratio"],
    ["C-Peptide", "c peptide"],
    ["CD3-CD4+", "cd cd 3 ¬ 4"],
    ["Гемоглобин", "гемоглобин"],
    ["?!", "?!"],
  ])("stores %s as %s", (name, key) => expect(normalizeName(name)).toBe(key));

  it.each([
    ["Free T4", "T4, Free"],
    ["  HÄMOGLOBIN: ", "hamoglobin"],
    ["CA 19-9", "CA19.9"],
    ["Vitamin B-12", "vitamin b12"],
    ["γ-Globulin", "Gamma globulin"],
    ["ß2-Mikroglobulin", "Beta-2-Mikroglobulin"],
    ["Na+", "Na"],
    ["Cl-", "Cl"],
    ["CD4+", "CD4"],
    ["CD4-Zellen", "CD4 Zellen"],
    ["A/G", "A:G Ratio"],
    ["S.G.O.T.", "SGOT"],
  ])("joins %s and %s", (a, b) => expect(normalizeName(a)).toBe(normalizeName(b)));

  it.each([
    ["Free T4", "Total T4"],
    ["α-globulin", "γ-globulin"],
    ["Гемоглобин", "Глюкоза"],
    ["Neutrophils %", "Neutrophils #"],
    ["CD4/CD8", "CD8/CD4"],
    ["LDL HDL ratio", "HDL LDL ratio"],
    ["CD4+", "CD4-"],
    ["CD3+CD4-", "CD3-CD4+"],
    ["Ca", "Ca++"],
    ["A/G", "Ag"],
    ["S. Protein", "Protein S"],
    ["CA 15-3", "CA 153"],
    ["***", "---"],
  ])("keeps %s from %s", (a, b) => expect(normalizeName(a)).not.toBe(normalizeName(b)));

  it("is idempotent", () => {
    const pieces = [..."asxKßİαγЖ白14+-/:.,%#() ²µ", "CD", "na", "ratio", "to", "Free", " "];
    const nameLike = fc.array(fc.constantFrom(...pieces)).map((parts) => parts.join(""));
    fc.assert(
      fc.property(fc.oneof(nameLike, fc.string({ unit: "grapheme" })), (name) => {
        expect(normalizeName(normalizeName(name))).toBe(normalizeName(name));
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});
