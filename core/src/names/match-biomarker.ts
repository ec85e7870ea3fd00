import { findTest } from "../catalogue/find-test";
import type { Specimen } from "../reading";
import { quantityKind, type QuantityKind } from "../units";
import { displayName } from "./describe-biomarker";
import { completeFromName, COUNT_WORDS, plainTokens, type PrintedTest } from "./name-parts";
import { cachedFor, indexBy, lazy } from "./lookup-table";
import { joinTokens, nameTokens, normalizeName } from "./normalize-name";

export interface MatchableBiomarker {
  id: string;
  name: string;
  normalizedName: string;
  /** Spellings as printed, not normalized. */
  aliases: string[];
  specimen: Specimen;
  quantity: QuantityKind;
}

/** The kind of quantity that a test states by its unit or its name, if it does. */
export function statedKind({ name, unit }: PrintedTest): QuantityKind | undefined {
  if (unit) return quantityKind(unit);
  return nameTokens(name).some((token) => COUNT_WORDS.has(token)) ? "amount" : undefined;
}

const plainKey = (name: string, specimen: Specimen) => joinTokens(plainTokens(name, specimen)) || normalizeName(name);

// Saving a report makes a new matcher after each new biomarker, over mostly the same records.
const aliasKeysOf = cachedFor((biomarker: MatchableBiomarker) => biomarker.aliases.map(normalizeName));
const identityOf = cachedFor(
  ({ name, specimen }: MatchableBiomarker) => findTest({ name, specimen, unit: null }) ?? plainKey(name, specimen),
);

/**
 * Finds the biomarker that a test certainly belongs to: by its own name, then by an alias, then by the same name with
 * only a unit, method, specimen or synonym added. Where two fit equally, it finds none.
 */
export function createMatcher<B extends MatchableBiomarker>(biomarkers: B[]): (test: PrintedTest) => B | undefined {
  const byName = indexBy(biomarkers, (biomarker) => [biomarker.normalizedName]);
  const byAlias = lazy(() => indexBy(biomarkers, aliasKeysOf));
  const byIdentity = lazy(() => indexBy(biomarkers, (biomarker) => [identityOf(biomarker)]));

  return (printed) => {
    const test = completeFromName(printed);
    const kind = statedKind(test);
    const known = findTest(test);
    const shownKey = normalizeName(displayName(test, known));
    const printedKey = normalizeName(test.name);
    const plain = plainKey(test.name, test.specimen);

    const inSpecimen = (found: B[] = []) => found.filter(({ specimen }) => specimen === test.specimen);
    const sameTest = () => inSpecimen(byIdentity().get(known ?? plain));
    // An alias that a user taught for `TG` in mg/dL says nothing about `TG` in ng/mL.
    const unlessRival = (found: B[] = []) =>
      found.filter((biomarker) => {
        const other = identityOf(biomarker);
        if (!known || other === known || typeof other === "string") return true;
        return !other.ambiguousAliases.map(normalizeName).includes(printedKey);
      });
    const steps = [
      () => byName.get(shownKey),
      () => byName.get(printedKey),
      () => byAlias().get(shownKey),
      () => unlessRival(byAlias().get(printedKey)),
      sameTest,
      () => byAlias().get(known ? normalizeName(known.name) : plain),
    ];

    for (const step of steps) {
      const found = inSpecimen(step());
      // With no unit, `Neutrophils` could as well be the percentage as the count.
      if (!kind && found[0] && sameTest().some(({ quantity }) => quantity !== found[0]?.quantity)) return undefined;
      const fitting = found.filter(({ quantity }) => (kind ?? quantity) === quantity);
      if (fitting.length > 0) return fitting.length === 1 ? fitting[0] : undefined;
    }
    return undefined;
  };
}
