import { familiarity } from "../fields/names";
import { weigh } from "../weighing";
import { support, type ColumnFinder } from "./columns";
import { around, centreOf, levelOf, overlapOf } from "./geometry";
import { isBlank, isFlag, isRange, isUnit, isValueLabel, nextField } from "./kinds";
import { looseValues, type LooseValue } from "./loose-values";
import { beside, byCell, has, is, lineOf, mentions, textOf, type Cell, type Draft, type Token } from "./model";
import { isNaming, nameIn } from "./naming";

/** What speaks for and against a name and a value on different lines belonging together. */
const WEIGHTS = {
  familiarName: 3,
  labelledName: 3,
  prominentName: 1,
  prominentValue: 1.5,
  labelledValue: 2,
  valueWithUnit: 1,
  inLine: 1.5,
  inTableColumns: 2,
  /** A value centred on a name of two lines. */
  abreast: 3,
  /** For each height of the type between the two. */
  distance: -0.45,
  nameBelow: -1,
  /** OCR reads a pointer or an icon as a digit. */
  strayDigit: -2.5,
  flagged: 1,
  otherNameBetween: -2,
  detailName: -4,
  repeatsLimit: -3,
};
const LEAST_SCORE = 0.5;
/** Distances, in heights of the type. */
const FARTHEST_ABOVE = 12;
const FARTHEST_BELOW = 4.5;
const ABREAST = 0.85;
const LONGEST_NAME = 12;

interface LooseName {
  tokens: Token[];
  cell: Cell;
  familiarName: number;
}

/** What a page holds besides the pair that is being weighed. */
interface Scene {
  names: LooseName[];
  limits: Token[];
  drafts: Draft[];
  findColumn: ColumnFinder;
}

/** How far the name is above the value. */
const riseOf = ({ cell }: LooseName, value: Token) =>
  (levelOf(value) - levelOf(cell)) / Math.max(cell.size, value.cell.size);

const isBetween = ({ line }: Cell, name: Cell, value: Cell) =>
  (line.index - name.line.index) * (value.line.index - line.index) > 0;

/** Whether a name could head the card that the value is in: over it, or to its left with no other name nearer. */
function reaches(name: LooseName, { value }: LooseValue, { names, drafts }: Scene): boolean {
  const { cell } = name;
  // Only a gauge sets a value over its name. In a table, a nameless value repeats the one above in another unit.
  const isBubble =
    value.cell.tokens.length === 1 && !value.cell.line.tokens.some((token) => isRange(token) || isUnit(token));
  const rise = riseOf(name, value);
  if (rise > FARTHEST_ABOVE || rise < -(isBubble ? FARTHEST_BELOW : ABREAST) || value.cell.right < cell.left)
    return false;
  const isNearer = (other: Cell) => other.line === cell.line && other.left > cell.right && other.left < centreOf(value);
  const blocks = (draft: Draft) =>
    isBetween(draft.value.cell, cell, value.cell) && overlapOf(around(lineOf(draft).cells), value) > 0;
  return !names.some((other) => isNearer(other.cell)) && !drafts.some(blocks);
}

/** A bar under a range has the range's limits at its ends. */
function endsBar(range: Token, value: Token): boolean {
  const limits = [range.low ?? [], range.high ?? []].flat();
  const onLine = value.cell.line.tokens.map(({ text }) => text);
  const isNear = Math.abs(levelOf(range) - levelOf(value)) < FARTHEST_ABOVE * value.cell.size;
  return (
    isNear && limits.includes(value.text) && range.low !== range.high && limits.every((limit) => onLine.includes(limit))
  );
}

function scoreOf(
  name: LooseName,
  { value, fragment, labelled }: LooseValue,
  rivals: LooseName[],
  scene: Scene,
): number {
  const { tokens, cell, familiarName } = name;
  const rise = riseOf(name, value);
  const labelledName = has(cell.line.tokens[cell.line.tokens.indexOf(tokens[0]!) - 1], "nameHeading");
  const isDetail = mentions(tokens, "detail", "method", "remark", "otherHeading") || /^\(|: ?\S/.test(textOf(tokens));
  return weigh(WEIGHTS, {
    familiarName,
    labelledName,
    prominentName: cell.bold || cell.text === cell.text.toUpperCase(),
    prominentValue: value.cell.bold || value.cell.size > 1.15 * cell.size,
    labelledValue: labelled,
    valueWithUnit: isUnit(nextField(value, fragment)),
    inLine: overlapOf(cell, around(labelled ? fragment.slice(0, 2) : [value])) > 0,
    inTableColumns: Math.min(
      support(scene.findColumn(value, value.cell.line), "value"),
      support(scene.findColumn(tokens[0]!, cell.line), "name"),
    ),
    abreast: Math.abs(rise) < ABREAST && (!labelled || familiarName === 1),
    distance: Math.abs(rise),
    nameBelow: rise < -ABREAST,
    strayDigit: value.cell.text.length === 1 && value.cell.line.page.source === "ocr",
    flagged: isFlag(beside(value, 1)),
    otherNameBetween: rivals.some((other) => other.familiarName === 1 && isBetween(other.cell, cell, value.cell)),
    detailName: familiarName < 1 && isDetail,
    repeatsLimit: !labelled && scene.limits.some((limit) => endsBar(limit, value)),
  });
}

/** The value's own share of its line: up to the next card's value on either side. */
function fieldsOf({ value, fragment }: LooseValue, taken: Token[]): Token[] {
  const others = fragment.filter((token) => token !== value && taken.includes(token));
  const from = others.some(({ left }) => left < value.left) ? value.cell.left : -Infinity;
  const to = others.find(({ left }) => left > value.left)?.cell.left ?? Infinity;
  return fragment.filter((token) => centreOf(token) >= from && centreOf(token) < to);
}

function looseNames(fragments: Token[][]): LooseName[] {
  return fragments
    .filter((fragment) => !isValueLabel(fragment[0]) && !fragment.some((token) => is(token, "word") && isBlank(token)))
    .flatMap(byCell)
    .filter((tokens) => tokens.length <= LONGEST_NAME && isNaming(tokens))
    .map(nameIn)
    .map((tokens) => ({ tokens, cell: tokens[0]!.cell, familiarName: familiarity(textOf(tokens)) }));
}

/** Pairs values and names that stand on different lines, as in cards, gauges and one block per test. */
export function stackedDrafts(fragments: Token[][], drafts: Draft[], findColumn: ColumnFinder): Draft[] {
  const values = looseValues(fragments, findColumn);
  if (values.length === 0) return [];
  const scene = { names: looseNames(fragments), limits: fragments.flat().filter(isRange), drafts, findColumn };
  const pairs = values.flatMap((loose) => {
    const reachable = scene.names.filter((name) => reaches(name, loose, scene));
    return reachable.map((name) => ({ name, loose, score: scoreOf(name, loose, reachable, scene) }));
  });

  const used = new Set<LooseName | LooseValue>();
  const chosen = pairs
    .filter(({ score }) => score > LEAST_SCORE)
    .sort((a, b) => b.score - a.score)
    .filter(({ name, loose }) => !used.has(name) && !used.has(loose) && used.add(name).add(loose));
  const taken = chosen.map(({ loose }) => loose.value);
  return chosen.map(({ name, loose }) => ({
    name: [name.tokens],
    value: loose.value,
    fields: fieldsOf(loose, taken),
    attached: [],
  }));
}
