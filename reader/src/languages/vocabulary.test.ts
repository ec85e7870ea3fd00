import { expect, test } from "vitest";
import { LANGUAGES, monthNamed, phraseAt } from "./vocabulary";

test("every phrase of every language is found under its term", () => {
  for (const { vocabulary } of LANGUAGES) {
    for (const [term, phrases] of Object.entries(vocabulary)) {
      for (const phrase of phrases.split(",")) expect(phraseAt(phrase.trim(), 0)?.terms, phrase).toContain(term);
    }
  }
});

test("no spelling names one month in one language and another in the next", () => {
  for (const { months } of LANGUAGES) {
    const numbers = months.split(",").map((spellings) => [...new Set(spellings.trim().split(/\s+/).map(monthNamed))]);
    expect(numbers).toEqual(Array.from({ length: 12 }, (_, index) => [index + 1]));
  }
});

test("case, accents and lost spaces do not matter, and the longest phrase wins", () => {
  expect(phraseAt("VALEURSDEREFERENCE", 0).terms).toContain("rangeHeading");
  expect(phraseAt("Date of birth: 1980", 0)).toEqual({ end: 13, terms: ["unrelatedDate"] });
});
