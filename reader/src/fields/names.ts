import { testsNamed, type CatalogueTest } from "@lab-tracker/core";

const LONGEST_NAME = 90;
const BRACKETS = /[([]([^()[\]]*)[)\]]?/g;

export const isKnownTest = (name: string) => name.length < LONGEST_NAME && testsNamed(name).length > 0;

/** The catalogue's tests for a name, or else for its part outside or inside brackets. */
export function testsFor(name: string): CatalogueTest[] {
  if (name.length >= LONGEST_NAME) return [];
  const inside = [...name.matchAll(BRACKETS)].map(([, text = ""]) => text);
  for (const part of inside.length > 0 ? [name, name.replace(BRACKETS, " "), ...inside] : [name]) {
    const tests = testsNamed(part);
    if (tests.length > 0) return tests;
  }
  return [];
}

/** 1 for a name that the catalogue knows, a half for one with a known word in it, and otherwise 0. */
export function familiarity(name: string): number {
  if (testsFor(name).length > 0) return 1;
  const words = name.match(/[\p{L}\d]{3,}/gu) ?? [];
  return words.length <= 8 && words.some(isKnownTest) ? 0.5 : 0;
}

/** Without bullets, footnote signs, a laboratory's site code and the punctuation that led to the value. */
export function tidyName(name: string): string {
  return name
    .replace(/^(?:[-*+>!↑↓\s]|\d{1,2}[.)] )+/, "")
    .replace(/(?:[\s*:,=]|(?<=\s)-|(?<=[\p{L}).] ?)0\d$|\(\))+$/u, "")
    .replace(/\s+/g, " ");
}

/** Undoes slips of OCR where that makes a name known: a footnote mark read as a digit, `lron`, `HbAlc`. */
export function nameFromOcr(name: string): string {
  const stem = name.replace(/(?<=\p{L}{3}|\)) ?[\d°º²¹'"”]{1,2}$/u, "");
  const readings = [
    name,
    stem,
    stem.replace(/\bl(?=[gnrm]|[A-Z])/g, "I"),
    stem.replace(/(?<=[A-Z])[lI1](?=c\b)/g, "1"),
  ];
  return readings.find(isKnownTest) ?? (testsFor(stem).length > 0 ? stem : name);
}
