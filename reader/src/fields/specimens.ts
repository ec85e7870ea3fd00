import type { Specimen } from "@lab-tracker/core";
import type { Term } from "../languages/language";
import { nameOf } from "../layout/naming";
import { is, lineOf, mentions, type Draft, type Line, type Token } from "../layout/model";
import { testsFor } from "./names";

const SPECIMEN_TERMS: [Specimen, Term][] = [
  ["urine", "urine"],
  ["stool", "stool"],
  ["saliva", "saliva"],
  ["other", "otherSpecimen"],
];
const LONGEST_HEADING = 8;

const statedIn = (tokens: Token[]) => SPECIMEN_TERMS.find(([, term]) => mentions(tokens, term))?.[0];

/** Each draft's specimen: what its own line states, or else the heading above it, or else the catalogue. */
export function specimensOf(drafts: Draft[], lines: Line[]): Map<Draft, Specimen> {
  const specimens = new Map<Draft, Specimen>();
  const draftsByLine = new Map<Line, Draft[]>();
  for (const draft of drafts) draftsByLine.set(lineOf(draft), [...(draftsByLine.get(lineOf(draft)) ?? []), draft]);

  let section: Specimen | undefined;
  // A later heading that names no specimen may be a part of the section, or the start of another.
  let mayHaveEnded = false;
  for (const line of lines) {
    const onLine = draftsByLine.get(line) ?? [];
    const headings = onLine.length > 0 ? [] : line.cells.filter(({ tokens }) => tokens.length <= LONGEST_HEADING);
    const words = headings.flatMap(({ tokens }) => tokens);
    const stated = statedIn(words);
    const saysBlood = mentions(words, "blood");
    // "Urine chemistry" is urine, but "Specimens: serum, urine" is a list.
    const isList = saysBlood && headings.some(({ text }) => /[,+&]/.test(text) && text.includes(":"));
    const isBlankResult =
      line.tokens.some((token) => is(token, "interval")) || (words.length === 1 && line.cells.length > 1);
    if ((stated ?? saysBlood) && !isBlankResult)
      [section, mayHaveEnded] = [isList ? undefined : (stated ?? "blood"), false];
    else if (headings.length === 1 && line.cells.length === 1) mayHaveEnded = true;

    for (const draft of onLine) {
      const known = testsFor(nameOf(draft)).map(({ specimen }) => specimen);
      if (mayHaveEnded && section && known.length > 0 && known.every((specimen) => specimen === "blood"))
        section = "blood";
      const saysSerum = mentions(draft.name.flat(), "blood") && !known.includes(section ?? "blood");
      const usual = known.length === 0 || known.includes("blood") ? "blood" : known[0]!;
      const bySection = section && section !== "blood" && !saysSerum ? section : usual;
      specimens.set(draft, statedIn([...draft.name.flat(), ...draft.fields]) ?? bySection);
    }
  }
  return specimens;
}
