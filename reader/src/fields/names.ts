import { testsNamed, type CatalogueTest } from "@lab-tracker/core";
import { phraseAt } from "../languages/vocabulary";
import { remembered } from "./remembered";

const LONGEST_NAME = 90;
const MOST_WORDS = 10;
const BRACKETS = /[([]([^()[\]]*)[)\]]?/g;

const lookUp = remembered((name) =>
  name.length < LONGEST_NAME && name.split(" ").length <= MOST_WORDS ? testsNamed(name) : [],
);

export const isKnownTest = (name: string) => lookUp(name).length > 0;

/** The catalogue's tests for a name, or else for its part outside or inside brackets. */
export const testsFor = remembered((name): CatalogueTest[] => {
  const inside = name.length < LONGEST_NAME ? [...name.matchAll(BRACKETS)].map(([, text = ""]) => text) : [];
  const parts = inside.length > 0 ? [name, name.replace(BRACKETS, " "), ...inside] : [name];
  return lookUp(parts.find(isKnownTest) ?? name);
});

/** 1 for a name that the catalogue knows, a half for one with a known word in it, and otherwise 0. */
export const familiarity = remembered((name): number => {
  if (testsFor(name).length > 0) return 1;
  const words = name.match(/[\p{L}\d]{3,}/gu) ?? [];
  // "Blood" and "weight" name tests, but much else too.
  return words.length <= MOST_WORDS && words.some((word) => !phraseAt(word, 0) && isKnownTest(word)) ? 0.5 : 0;
});

/** Without bullets, footnote signs, a laboratory's site code and the punctuation that led to the value. */
export function tidyName(name: string): string {
  return name
    .replace(/^(?:[-*+>!↑↓\s]|\d{1,2}[.)] )+/, "")
    .replace(/(?:[\s*:,=]|(?<=\s)-|(?<=[\p{L}).] |[).])0\d$|\(\))+$/u, "")
    .replace(/\s+/g, " ");
}

/** What OCR gives within a name, and what was printed. */
const SLIPS: [RegExp, string][] = [
  [/\bl(?=[gnrm]|[A-Z])/g, "I"],
  [/(?<=A)[lI](?=c\b)/gi, "1"],
  [/(?<=\p{L})0(?=\d$|\p{L})/gu, "O"],
  [/(?<=\p{L})6(?=\p{Ll})/gu, "ó"],
];
const FOOTNOTE = /(?<=\p{L}{2}|\)) ?[\d°º²¹'"”]{1,2}$/u;

/** Undoes look-alikes, and drops a footnote mark that was read as a digit, where that makes a name known. */
export function nameFromOcr(read: string): string {
  const name = read.replace(/\blg(?=[AEGM]\b)/g, "Ig");
  const undone = (text: string) => SLIPS.reduce((result, [slip, printed]) => result.replace(slip, printed), text);
  const stem = name.replace(FOOTNOTE, "");
  const readings = [name, undone(name), stem, undone(stem)];
  return (
    readings.find(isKnownTest) ??
    readings.find((reading) => testsFor(reading).length > 0) ??
    name.replace(/(?<=\p{Ll})0\d$/u, "")
  );
}
