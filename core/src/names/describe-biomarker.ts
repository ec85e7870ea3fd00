import { findTest, isAmbiguousName, loincCodeFor } from "../catalogue/find-test";
import type { CatalogueTest } from "../catalogue/panel";
import type { Specimen } from "../reading";
import { quantityKind, type QuantityKind } from "../units";
import { completeFromName, specimenInName, splitUnit, type PrintedTest } from "./name-parts";
import { nameTokens, normalizeName } from "./normalize-name";

export interface BiomarkerDescription {
  name: string;
  normalizedName: string;
  aliases: string[];
  specimen: Specimen;
  quantity: QuantityKind;
  loincCode: string | null;
}

/** Marks the less usual kind of a test that is reported in both: `Neutrophils %`, `HbA1c (mmol/mol)`. */
function kindSuffix({ name, unit }: PrintedTest, known: CatalogueTest | undefined): string {
  const usualUnit = known?.units[0];
  if (!unit || !usualUnit || quantityKind(unit) === quantityKind(usualUnit)) return "";
  if (splitUnit(name).unit || nameTokens(name).includes("percent")) return "";
  if (quantityKind(unit) === "percent") return " %";
  return splitUnit(`(${unit})`).unit ? ` (${unit})` : "";
}

/** The printed name, with whatever it takes to tell it from another biomarker printed alike. */
export function displayName(test: PrintedTest, known: CatalogueTest | undefined): string {
  const meaning = known && isAmbiguousName(test) ? ` (${known.name})` : "";
  const name = test.name + meaning + kindSuffix(test, known);
  if (test.specimen === "blood" || specimenInName(nameTokens(name)) === test.specimen) return name;
  return `${name} (${test.specimen === "other" ? "other sample" : test.specimen})`;
}

/** The biomarker to create for a test that matched none. */
export function describeBiomarker(printed: PrintedTest): BiomarkerDescription {
  const test = completeFromName(printed);
  const known = findTest(test);
  const name = displayName(test, known);
  const spellings = known ? [known.name, ...known.aliases] : [];
  return {
    name,
    normalizedName: normalizeName(name),
    aliases: spellings.filter((spelling) => spelling !== name && !known?.ambiguousAliases.includes(spelling)),
    specimen: test.specimen,
    quantity: quantityKind(test.unit),
    loincCode: known ? loincCodeFor(known, test.unit) : null,
  };
}
