import { indexBy, lazy } from "../names/lookup-table";
import { withoutNeutralWords, withoutContext } from "../names/name-parts";
import { joinTokens, nameTokens } from "../names/normalize-name";
import type { CatalogueTest } from "./panel";
import { CATALOGUE } from "./panels";

/** One spelling of one test. */
export interface Naming {
  test: CatalogueTest;
  ambiguous: boolean;
  tokens: string[];
}

const LINKING_WORDS = new Set(["de", "del", "della", "di", "du", "des", "da", "do", "dos", "of"]);

// Below this length, letters run together are more likely another abbreviation than lost spaces.
const MIN_SQUEEZED_LENGTH = 5;

/** Drops linking words, plurals and British spellings. DHEAS is no plural, but DHEA sulfate. */
function stems(tokens: string[]): string[] {
  return tokens
    .filter((token) => !LINKING_WORDS.has(token))
    .map((token) => (token.length < 5 || token === "dheas" ? token : token.replace(/[ao]e/g, "e").replace(/s$/, "")));
}

const wordKey = (tokens: string[]) => joinTokens(stems(tokens));
const squeezedKey = (tokens: string[]) => stems([tokens.join("").replaceAll("/", "")]).join("");

function namingsOf(test: CatalogueTest): Naming[] {
  return [test.name, ...test.aliases].map((spelling) => {
    const tokens = withoutNeutralWords(nameTokens(spelling));
    return {
      test,
      ambiguous: test.ambiguousAliases.includes(spelling),
      // A blood test's name may need its specimen word: plasma haemoglobin is not haemoglobin.
      tokens: test.specimen === "blood" ? tokens : withoutContext(tokens, test.specimen),
    };
  });
}

export const allNamings = lazy(() => CATALOGUE.flatMap(namingsOf));
const byWords = lazy(() => indexBy(allNamings(), ({ tokens }) => [wordKey(tokens)]));
const bySqueezed = lazy(() => indexBy(allNamings(), ({ tokens }) => [squeezedKey(tokens)]));

/** The spellings, of any specimen, that are these words in any order or these letters with other spacing. */
export function lookUp(tokens: string[]): Naming[] {
  const worded = byWords().get(wordKey(tokens));
  if (worded) return worded;
  const squeezed = squeezedKey(tokens);
  if (squeezed.length < MIN_SQUEEZED_LENGTH) return [];
  return bySqueezed().get(squeezed) ?? bySqueezed().get(squeezed.replace(/^serum|serum$/, "")) ?? [];
}
