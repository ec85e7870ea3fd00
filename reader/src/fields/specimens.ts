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

/** The specimen that a line without results announces. */
function announcedBy({ cells, tokens }: Line): Specimen | undefined {
  const headings = cells.filter((cell) => cell.tokens.length <= LONGEST_HEADING);
  const words = headings.flatMap((cell) => cell.tokens);
  const isBlankResult = tokens.some((token) => is(token, "interval")) || (words.length === 1 && cells.length > 1);
  if (isBlankResult) return undefined;
  if (!mentions(words, "blood")) return statedIn(words);
  // "Urine chemistry" is urine, but "Specimens: serum, urine" is a list.
  const isList = headings.some(({ text }) => /:.*[,+&]/.test(text));
  return isList ? "blood" : (statedIn(words) ?? "blood");
}

function specimenOf(draft: Draft, known: Specimen[], section: Specimen): Specimen {
  const name = draft.name.flat();
  // The LCR of P-LCR is not the French for spinal fluid.
  const stated = statedIn(
    [...name, ...draft.fields].filter((token) => token.cell.text[token.start - 1] !== "-" || token.text.length > 3),
  );
  if (stated) return stated;
  if (mentions(name, "serum")) return "blood";
  if (section !== "blood") return section;
  return known.includes("blood") ? "blood" : (known[0] ?? "blood");
}

/** Each draft's specimen: what its own line states, or else the heading above it, or else the catalogue. */
export function specimensOf(drafts: Draft[], lines: Line[]): Map<Draft, Specimen> {
  const specimens = new Map<Draft, Specimen>();
  let section: Specimen = "blood";
  // A later heading that names no specimen may be a part of the section, or the start of another.
  let mayHaveEnded = false;
  for (const line of lines) {
    const onLine = drafts.filter((draft) => lineOf(draft) === line);
    const announced = onLine.length === 0 ? announcedBy(line) : undefined;
    if (announced) [section, mayHaveEnded] = [announced, false];
    else if (onLine.length === 0 && line.cells.length === 1) mayHaveEnded = true;

    for (const draft of onLine) {
      const known = testsFor(nameOf(draft)).map(({ specimen }) => specimen);
      if (mayHaveEnded && known.length > 0 && known.every((specimen) => specimen === "blood")) section = "blood";
      specimens.set(draft, specimenOf(draft, known, section));
    }
  }
  return specimens;
}
