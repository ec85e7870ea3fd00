import { attachLooseFields } from "./attachments";
import { columnFinder, type ColumnFinder } from "./columns";
import { draftOf } from "./drafts";
import { evidenceFor, LEAST_EVIDENCE, SURE_EVIDENCE } from "./evidence";
import { fragmentsOf } from "./fragments";
import { isRange, opensCell } from "./kinds";
import { is, lineOf, type Draft, type Line, type Token } from "./model";
import { stackedDrafts } from "./stacks";
import { joinWrappedNames } from "./wraps";

/** A draft this weak is dropped at once. A stronger one may yet gain a range, a unit or the rest of its name. */
const HOPELESS = 1;

export interface Candidate extends Draft {
  evidence: number;
  findColumn: ColumnFinder;
  /** Whether the rows on both sides of this one have such a field. */
  neighboursHave(role: "unit" | "range"): boolean;
}

function readLines(lines: Line[], findColumn: ColumnFinder) {
  const fragments = lines.flatMap((line) => fragmentsOf(line, findColumn));
  const drafts = fragments.flatMap((fragment) => draftOf(fragment, findColumn) ?? []);
  return { fragments, drafts };
}

/** What is left of the fragments once the drafts have taken their tokens. */
function leftOver(fragments: Token[][], drafts: Draft[]): Token[][] {
  const taken = new Set(drafts.flatMap(({ name, fields }) => [...name.flat(), ...fields]));
  const values = new Set(drafts.map(({ value }) => value));
  return fragments
    .filter((fragment) => !fragment.some((token) => values.has(token)))
    .map((fragment) => fragment.filter((token) => !taken.has(token)))
    .filter((fragment) => fragment.length > 0);
}

const isSure = (draft: Draft, findColumn: ColumnFinder) =>
  opensCell(draft.value) && !is(draft.value, "interval") && evidenceFor(draft, findColumn) >= SURE_EVIDENCE;

/** The results on a page, in reading order. Lines are read twice: the sure rows of the first pass show the columns. */
export function candidatesOn(pageLines: Line[]): Candidate[] {
  const lines = pageLines.filter(({ isHeader }) => !isHeader);
  const byHeaderAlone = columnFinder([]);
  const findColumn = columnFinder(
    readLines(lines, byHeaderAlone).drafts.filter((draft) => isSure(draft, byHeaderAlone)),
  );

  const { fragments, drafts: onLines } = readLines(lines, findColumn);
  const drafts = onLines.filter(
    (draft) =>
      evidenceFor(draft, findColumn) >= (isRange(draft.value) || !opensCell(draft.value) ? LEAST_EVIDENCE : HOPELESS),
  );
  drafts.push(...stackedDrafts(leftOver(fragments, drafts), drafts, findColumn));
  joinWrappedNames(drafts, leftOver(fragments, drafts));
  attachLooseFields(drafts, leftOver(fragments, drafts));

  const results = drafts
    .map((draft) => ({ ...draft, findColumn, evidence: evidenceFor(draft, findColumn) }))
    .filter(({ evidence }) => evidence >= LEAST_EVIDENCE)
    .sort((a, b) => lineOf(a).index - lineOf(b).index || a.value.left - b.value.left);
  return results.map((result, index) => ({
    ...result,
    neighboursHave: (role) =>
      [results[index - 1], results[index + 1]].every(
        (other) => !other || other.fields.some((token) => (role === "unit" ? is(token, "unit") : isRange(token))),
      ) && results.length > 1,
  }));
}
