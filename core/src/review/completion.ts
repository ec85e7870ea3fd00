import { completeTestName, findTest } from "../catalogue";
import { createMatcher, describeBiomarker, foldText, type PrintedTest } from "../names";
import type { Biomarker } from "../records";

export interface NameCompletion {
  name: string;
  /** Undefined for a test that only the catalogue knows. */
  biomarker?: Biomarker;
}

/** Biomarkers by name or alias: those whose name starts with the text first. Every one, for an empty text. */
export function biomarkersNamed(text: string, biomarkers: Biomarker[]): Biomarker[] {
  const typed = foldText(text.trim());
  const rank = ({ name, aliases }: Biomarker) =>
    [
      foldText(name).startsWith(typed),
      foldText(name).includes(typed),
      aliases.some((alias) => foldText(alias).startsWith(typed)),
    ].indexOf(true);
  return biomarkers
    .map((biomarker) => ({ biomarker, rank: rank(biomarker) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || a.biomarker.name.localeCompare(b.biomarker.name))
    .map(({ biomarker }) => biomarker);
}

/** Gives the function that completes a typed name: the profile's own biomarkers first, then the catalogue's tests. */
export function createNameCompleter(biomarkers: Biomarker[], limit: number) {
  const match = createMatcher(biomarkers);
  return (text: string): NameCompletion[] => {
    if (text.trim() === "") return [];
    const own = biomarkersNamed(text, biomarkers).map((biomarker) => ({ name: biomarker.name, biomarker }));
    const known = completeTestName(text, limit)
      .map(({ name, specimen }) => ({ name, specimen, unit: null }))
      .filter((test) => !match(test))
      .map((test) => ({ name: describeBiomarker(test).name }));
    return [...own, ...known].slice(0, limit);
  };
}

export const usualUnits = (test: PrintedTest) => findTest(test)?.units ?? [];
