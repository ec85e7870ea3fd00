import { foldText } from "@lab-tracker/core";
import { distance } from "fastest-levenshtein";
import { dutch } from "./dutch";
import { english } from "./english";
import { french } from "./french";
import { german } from "./german";
import { italian } from "./italian";
import type { Term } from "./language";
import { polish } from "./polish";
import { portuguese } from "./portuguese";
import { spanish } from "./spanish";
import { turkish } from "./turkish";

/** All are in use at once, since reports mix languages. */
export const LANGUAGES = [english, german, french, spanish, portuguese, italian, dutch, polish, turkish];

/** Letters only, so that a phrase matches however it is spaced or punctuated. */
const keyOf = (text: string) => foldText(text).replace(/\P{L}/gu, "");

const termsByKey = new Map<string, Term[]>();
const keyStarts = new Set<string>();
const monthsByKey = new Map<string, number>();

for (const { vocabulary, months } of LANGUAGES) {
  for (const [term, phrases] of Object.entries(vocabulary) as [Term, string][]) {
    for (const key of phrases.split(",").map(keyOf)) {
      termsByKey.set(key, [...(termsByKey.get(key) ?? []), term]);
      for (let length = 1; length <= key.length; length++) keyStarts.add(key.slice(0, length));
    }
  }
  months.split(",").forEach((spellings, index) => {
    for (const spelling of spellings.trim().split(/\s+/)) monthsByKey.set(keyOf(spelling), index + 1);
  });
}

const NEXT_WORD = /[ ./'’(&-]{0,3}([\p{L}\p{M}]+)(?![\p{L}\p{N}])/uy;

/** The longest known phrase that starts at a word of the text. */
export function phraseAt(text: string, start: number): { end: number; terms: Term[] } | undefined {
  let phrase;
  let key = "";
  NEXT_WORD.lastIndex = start;
  for (let match; (match = NEXT_WORD.exec(text));) {
    key += foldText(match[1] ?? "");
    if (!keyStarts.has(key)) break;
    const terms = termsByKey.get(key);
    if (terms) phrase = { end: NEXT_WORD.lastIndex, terms };
  }
  return phrase;
}

/** From 1 to 12. */
export const monthNamed = (word: string) => monthsByKey.get(keyOf(word));

const LABEL_TERMS: Term[] = ["valueHeading", "rangeHeading", "previousHeading", "collectedDate"];
const labels = [...termsByKey]
  .filter(([key, terms]) => key.length >= 5 && terms.some((term) => LABEL_TERMS.includes(term)))
  .map(([key]) => key);

/** The label that an unknown word spells but for one letter after its first. */
export function labelLike(word: string): string | undefined {
  const key = keyOf(word);
  if (keyStarts.has(key)) return undefined;
  return labels.find(
    (label) => label[0] === key[0] && Math.abs(label.length - key.length) <= 1 && distance(label, key) === 1,
  );
}
