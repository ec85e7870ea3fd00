import {
  completeFromName,
  specimenInName,
  splitUnit,
  withoutNeutralWords,
  withoutContext,
  type PrintedTest,
} from "../names/name-parts";
import { nameTokens } from "../names/normalize-name";
import type { Specimen } from "../reading";
import { sameUnit } from "../units";
import { lookUp, type Naming } from "./name-index";
import type { CatalogueTest } from "./panel";

const MAX_NAME_TOKENS = 16;

/** Words that name one test several times over: `ALT (SGPT)`, `AST/GOT`, `TSH - thyrotropin`. */
function lookUpSynonyms(tokens: string[]): Naming[] {
  for (let end = tokens.length - 1; end > 0; end--) {
    const heads = lookUp(tokens.slice(0, end));
    if (heads.length === 0) continue;
    const rest = tokens.slice(end);
    const tails = [...lookUp(rest), ...lookUpSynonyms(rest)];
    // Only the longest known beginning is tried, which keeps the search short.
    return heads.flatMap((head) => {
      const tail = tails.find(({ test }) => test === head.test);
      return tail ? [{ ...head, ambiguous: head.ambiguous && tail.ambiguous }] : [];
    });
  }
  return [];
}

/** `Thyroxine (T4), free` without the brackets, which only repeat the words before them. */
function withoutGloss(name: string): string {
  return name.replace(/\(([^()]+)\)/g, (brackets, inner: string, position: number) => {
    const glossed = lookUp(nameTokens(inner)).map(({ test }) => test);
    const before = nameTokens(name.slice(0, position));
    const repeats = before.some((_, start) => lookUp(before.slice(start)).some(({ test }) => glossed.includes(test)));
    return repeats ? " " : brackets;
  });
}

/** Reads a name ever more loosely, and stops at the first reading that the catalogue knows. */
function namingsFor(printedName: string, specimen: Specimen, anySpecimen = false): Naming[] {
  const { name } = splitUnit(printedName);
  const tokens = withoutNeutralWords(nameTokens(name));
  if (tokens.length > MAX_NAME_TOKENS) return [];
  const plain = withoutContext(tokens, specimen);
  const isPlain = plain.length === tokens.length;
  const unglossed = () => withoutNeutralWords(nameTokens(withoutGloss(name)));
  const readings = [
    () => lookUp(tokens),
    () => (name.includes("(") ? lookUp(unglossed()) : []),
    () => (isPlain ? [] : lookUp(plain)),
    () => lookUpSynonyms(tokens),
    () => (isPlain ? [] : lookUpSynonyms(plain)),
    () => (name.includes("(") && !isPlain ? lookUp(withoutContext(unglossed(), specimen)) : []),
  ];
  for (const read of readings) {
    const namings = read().filter(({ test }) => anySpecimen || test.specimen === specimen);
    if (namings.length > 0) return namings;
  }
  return [];
}

const distinctTests = (namings: Naming[]) => [...new Set(namings.map(({ test }) => test))];

/** Every test that a name can stand for, in any specimen unless the name states one. */
export function testsNamed(name: string): CatalogueTest[] {
  const stated = specimenInName(nameTokens(name));
  return distinctTests(namingsFor(name, stated ?? "blood", !stated));
}

/** Whether it takes a unit to say which test this name stands for. */
export function isAmbiguousName({ name, specimen }: PrintedTest): boolean {
  return namingsFor(name, specimen).every(({ ambiguous }) => ambiguous);
}

const includesUnit = (units: string[], unit: string | null) =>
  (units.length > 0 ? units : [""]).some((usual) => sameUnit(usual, unit));

/** The one test that a name, specimen and unit stand for. */
export function findTest(printed: PrintedTest): CatalogueTest | undefined {
  const { name, unit, specimen } = completeFromName(printed);
  const namings = namingsFor(name, specimen);
  const tests = distinctTests(namings.filter(({ test, ambiguous }) => !ambiguous || includesUnit(test.units, unit)));
  return tests.length === 1 ? tests[0] : undefined;
}

/** A LOINC code names the property too, so glucose in mg/dL and in mmol/L have different ones. */
export function loincCodeFor(test: CatalogueTest, unit: string | null): string | null {
  const measure = test.measures.find(({ units }) => includesUnit(units, unit));
  return measure?.loincCode ?? null;
}

/** A short, neutral text on what a biomarker's test measures. */
export function aboutTest(biomarker: { name: string; specimen: Specimen; defaultUnit: string | null }) {
  return findTest({ name: biomarker.name, specimen: biomarker.specimen, unit: biomarker.defaultUnit })?.about;
}
