import { distance } from "fastest-levenshtein";
import { testsNamed } from "../catalogue/find-test";
import { cachedFor } from "./lookup-table";
import { statedKind, type MatchableBiomarker } from "./match-biomarker";
import { completeFromName, plainTokens, type PrintedTest } from "./name-parts";

const MAX_SUGGESTIONS = 3;
const MIN_LIKENESS = 0.75;

// Suggestions are asked for row after row against one list, whose names are worth splitting only once.
const spellingsOf = cachedFor(({ name, aliases, specimen }: MatchableBiomarker) => ({
  nameTokens: plainTokens(name, specimen),
  squeezed: [name, ...aliases].map((spelling) => plainTokens(spelling, specimen).join("")),
}));

function spellingLikeness(a: string, b: string): number {
  const longest = Math.max(a.length, b.length, 1);
  // In an abbreviation one letter makes another test: ALT, AST, ALP.
  if (longest < 5) return a === b && a !== "" ? 1 : 0;
  return Math.abs(a.length - b.length) / longest > 1 - MIN_LIKENESS ? 0 : 1 - distance(a, b) / longest;
}

/** One name is the other with words added: `Glucose` and `Glucose, fasting`. */
function isExtended(a: string[], b: string[]): boolean {
  const [shorter, longer] = a.length < b.length ? [a, b] : [b, a];
  return shorter.join("").length >= 3 && shorter.every((token) => longer.includes(token));
}

/** Biomarkers that a test may belong to, likeliest first. They are for the user to choose from, never to apply. */
export function suggestBiomarkers<B extends MatchableBiomarker>(printed: PrintedTest, biomarkers: B[]): B[] {
  const test = completeFromName(printed);
  const kind = statedKind(test);
  const tokens = plainTokens(test.name, test.specimen);
  const joined = tokens.join("");
  const meanings = testsNamed(test.name);

  const likeness = (biomarker: B) => {
    const { nameTokens, squeezed } = spellingsOf(biomarker);
    const alike = Math.max(...squeezed.map((spelling) => spellingLikeness(joined, spelling)));
    const related =
      isExtended(tokens, nameTokens) ||
      meanings.some((meaning) => biomarker.name === meaning.name || biomarker.aliases.includes(meaning.name));
    return Math.max(alike, related ? MIN_LIKENESS : 0);
  };

  return biomarkers
    .filter(({ specimen, quantity }) => specimen === test.specimen && (kind ?? quantity) === quantity)
    .map((biomarker) => ({ biomarker, score: likeness(biomarker) }))
    .filter(({ score }) => score >= MIN_LIKENESS)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ biomarker }) => biomarker);
}
