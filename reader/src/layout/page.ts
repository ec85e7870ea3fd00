import { unitStrength } from "../fields/units";
import { attachLooseFields } from "./attachments";
import { columnFinder, isPrevious, type ColumnFinder } from "./columns";
import { draftOf } from "./drafts";
import { evidenceFor, LEAST_EVIDENCE } from "./evidence";
import { flowsheetDrafts } from "./flowsheets";
import { fragmentsOf } from "./fragments";
import { isRange, isUnit, opensCell } from "./kinds";
import { has, is, lineOf, mentions, type Draft, type Line, type Token } from "./model";
import { namelessDrafts } from "./nameless";
import { stackedDrafts } from "./stacks";
import { nameTimePoints } from "./time-points";
import { joinWrappedNames } from "./wraps";

/** A draft with less evidence is dropped at once. With more it may yet gain a range, a unit or the rest of its name. */
const HOPELESS = { number: 0, text: 2 };
/** A draft with this much evidence vouches for its columns. A number with a unit or a range needs less. */
const SURE = 5;
const SURE_IF_DESCRIBED = 2.5;

/** In lines. */
const BANDS_REACH = 8;

export interface Candidate extends Draft {
  evidence: number;
  findColumn: ColumnFinder;
  /** Whether a table of bands follows that was not taken for its range. */
  bandsFollow: boolean;
}

function readLines(lines: Line[], findColumn: ColumnFinder) {
  const fragments = lines.flatMap((line) => fragmentsOf(line, findColumn));
  return { fragments, drafts: fragments.flatMap((fragment) => draftOf(fragment, findColumn) ?? []) };
}

/** What is left of the fragments once the drafts have taken their tokens. */
function leftOver(fragments: Token[][], drafts: Draft[]): Token[][] {
  const taken = new Set(
    drafts.flatMap(({ name, fields, attached }) => [...name.flat(), ...fields, ...attached.flat()]),
  );
  const values = new Set(drafts.map(({ value }) => value));
  return fragments
    .filter((fragment) => !fragment.some((token) => values.has(token)))
    .map((fragment) => fragment.filter((token) => !taken.has(token)))
    .filter((fragment) => fragment.length > 0);
}

const byHeaderAlone = columnFinder([]);

function isSure(draft: Draft): boolean {
  const { value, fields } = draft;
  if (!opensCell(value) || is(value, "interval") || isPrevious(value)) return false;
  const isDescribed =
    is(value, "number") &&
    fields.some((token) => (isRange(token) && opensCell(token)) || (isUnit(token) && unitStrength(token.text) > 0.5));
  return evidenceFor(draft, byHeaderAlone) >= (isDescribed ? SURE_IF_DESCRIBED : SURE);
}

function markRemarks(lines: Line[], sure: Draft[]) {
  const sureLines = new Set(sure.filter(({ value }) => !isRange(value)).map(lineOf));
  let isRemark = false;
  for (const line of lines) {
    const [first] = line.tokens;
    const opensRemark = has(first, "remark") && first!.cell.tokens.length <= 3 && line.cells.length === 1;
    isRemark = (isRemark || opensRemark) && !line.isHeader && !sureLines.has(line);
    line.isRemark = isRemark;
  }
}

function isPromising(draft: Draft, findColumn: ColumnFinder): boolean {
  const { value } = draft;
  if (!opensCell(value) || isRange(value)) return evidenceFor(draft, findColumn) >= LEAST_EVIDENCE;
  return evidenceFor(draft, findColumn) >= (is(value, "number") ? HOPELESS.number : HOPELESS.text);
}

function hasBands(fragments: Token[][], after: Draft, before: Draft | undefined): boolean {
  const from = lineOf(after).index;
  const to = Math.min(from + BANDS_REACH, before ? lineOf(before).index : Infinity);
  const between = fragments.filter(([first]) => first!.cell.line.index > from && first!.cell.line.index < to);
  return (
    between.filter((tokens) => tokens.some((token) => isRange(token) && opensCell(token))).length > 1 &&
    mentions(between.flat(), "usualBand")
  );
}

/** The results on a page, in reading order. Lines are read twice: the sure rows of the first pass show the columns. */
export function candidatesOn(pageLines: Line[]): Candidate[] {
  const lines = pageLines.filter(({ isHeader }) => !isHeader);
  const sure = readLines(lines, byHeaderAlone).drafts.filter(isSure);
  markRemarks(pageLines, sure);
  const bySureLines = columnFinder(sure);
  const { fragments, drafts: onLines } = readLines(lines, bySureLines);

  const drafts = [...flowsheetDrafts(pageLines), ...onLines.filter((draft) => isPromising(draft, bySureLines))];
  const rows = drafts.filter((draft) => evidenceFor(draft, bySureLines) >= LEAST_EVIDENCE);
  const stacked = stackedDrafts(leftOver(fragments, drafts), rows, bySureLines);
  drafts.push(...stacked);
  joinWrappedNames(drafts, leftOver(fragments, drafts));
  drafts.push(...namelessDrafts(leftOver(fragments, drafts), drafts, bySureLines));
  attachLooseFields(drafts, leftOver(fragments, drafts));
  const unused = leftOver(fragments, drafts);

  const findColumn = stacked.length > 0 ? columnFinder([...sure, ...stacked.filter(isSure)]) : bySureLines;
  const candidates = drafts
    .map((draft) => ({ ...draft, findColumn, evidence: evidenceFor(draft, findColumn) }))
    .filter(({ evidence }) => evidence >= LEAST_EVIDENCE)
    .sort((a, b) => lineOf(a).index - lineOf(b).index || a.value.left - b.value.left);
  nameTimePoints(candidates, unused);
  return candidates.map((candidate, index) => ({
    ...candidate,
    bandsFollow: hasBands(unused, candidate, candidates[index + 1]),
  }));
}
