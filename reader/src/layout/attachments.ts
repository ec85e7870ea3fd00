import { testsFor } from "../fields/names";

import { best } from "../weighing";
import { isNaming } from "./naming";
import { around, centreOf, levelOf, type Rect } from "./geometry";
import { adjoin, BAND_TERMS, isBlank, isFlag, isPlainWord, isRange, isUnit } from "./kinds";
import { beside, byCell, has, is, lineOf, mentions, textOf, type Draft, type Token } from "./model";

/** Distances from a draft's nearest line, in heights of the type. */
const FARTHEST = 3.2;
const FARTHEST_LABELLED = 10;
const FARTHEST_ABOVE = 1.7;
/** Lines are read downward, so a line between two rows goes to the upper unless it is clearly nearer the lower. */
const ABOVE_HANDICAP = 0.3;
const SATISFIED_HANDICAP = 0.4;
const ADJOINING_BONUS = 0.6;
const MOST_LABEL_WORDS = 5;

/** The part of the page that a draft owns: from its left edge to the next draft beside it. */
interface Territory extends Rect {
  draft: Draft;
  /** Whether its own line has a range with no label, and so needs no other. */
  satisfied: boolean;
}

function territoriesOf(drafts: Draft[]): Territory[] {
  const extents = drafts.map((draft) => {
    const tokens = [...draft.name.flat(), draft.value];
    const levels = tokens.map(levelOf);
    const satisfied =
      draft.fields.some((token) => token !== draft.value && isRange(token)) && !mentions(draft.fields, ...BAND_TERMS);
    return { ...around(tokens), top: Math.min(...levels), bottom: Math.max(...levels), draft, satisfied };
  });
  return extents.map((extent) => {
    const { size } = lineOf(extent.draft);
    const abreast = extents.filter(
      ({ top, bottom }) => top < extent.bottom + size / 2 && bottom > extent.top - size / 2,
    );
    const rightOf = abreast.filter(({ left }) => left > extent.right).map(({ left }) => left - size);
    const isLeftmost = !abreast.some(({ right }) => right < extent.left);
    return { ...extent, left: extent.left - (isLeftmost ? 3 : 1) * size, right: Math.min(Infinity, ...rightOf) };
  });
}

/** Whether a fragment holds only what belongs to some result: ranges with their labels, a unit or a flag. */
function isAttachable(tokens: Token[]): boolean {
  if (tokens.some((token) => isBlank(token) && token.text.length > 1)) return false;
  const isLabelled = mentions(tokens, ...BAND_TERMS, "rangeHeading");
  const [lead = []] = byCell(tokens);
  if (isNaming(lead) && (testsFor(textOf(lead)).length > 0 || (!isLabelled && !lead.some(isRange)))) return false;
  // A result repeated in a second unit brings its own range.
  if (tokens.some((token) => is(token, "number") && is(beside(token, 1), "unit") && !isLabelled)) return false;
  if (is(tokens[0], "number") && tokens[0]!.cell.tokens.length === 1 && is(tokens[1], "unit")) return false;
  const plainWords = tokens.filter(isPlainWord).length;
  if (tokens.some(isRange)) return plainWords <= (isLabelled ? MOST_LABEL_WORDS : 2);
  return plainWords === 0 && tokens.some((token) => is(token, "unit", "word") || isFlag(token));
}

function costOf(piece: Token[], territory: Territory): number {
  const { draft, top, bottom, left, right, satisfied } = territory;
  const anchor = piece.find(isRange) ?? piece.find(isUnit) ?? piece[0]!;
  if (centreOf(anchor) < left || centreOf(anchor) > right) return Infinity;
  const size = Math.max(lineOf(draft).size, draft.name[0]![0]!.cell.size);
  const level = levelOf(anchor);
  const isSpare = satisfied && piece.some(isRange);
  if (isSpare && level < top - size / 2) return Infinity;
  const handicap =
    (isSpare ? SATISFIED_HANDICAP : 0) -
    ([...draft.fields, ...draft.attached.flat()].some((other) => adjoin(anchor, other)) ? ADJOINING_BONUS : 0);
  if (level < top - size / 2)
    return (top - level) / size < FARTHEST_ABOVE ? (top - level) / size + ABOVE_HANDICAP + handicap : Infinity;
  const distance = Math.max(0, level - bottom) / size;
  const isLabelled = has(piece[0], "rangeHeading") && !satisfied;
  return distance < (isLabelled ? FARTHEST_LABELLED : FARTHEST) ? distance + handicap : Infinity;
}

/** Cuts a fragment where it passes from one draft's territory into the next. */
function piecesOf(fragment: Token[], territories: Territory[]): Token[][] {
  const level = levelOf(fragment[0]!);
  const nearest = best(territories, ({ top, bottom }) => -Math.max(2 * (top - level), level - bottom));
  const edges = territories
    .filter(({ top, bottom }) => nearest && top <= nearest.bottom + 1 && bottom >= nearest.top - 1)
    .map(({ right }) => right);
  const sideOf = (token: Token) => edges.filter((edge) => centreOf(token.cell) > edge).length;
  return [...new Set(fragment.map(sideOf))].map((side) => fragment.filter((token) => sideOf(token) === side));
}

/** Gives the ranges, units and flags on lines of their own to the drafts that they belong to, the nearest first. */
export function attachLooseFields(drafts: Draft[], fragments: Token[][]) {
  const territories = territoriesOf(drafts);
  const pieces = new Set(fragments.flatMap((fragment) => piecesOf(fragment, territories)).filter(isAttachable));
  const claims = new Map<Token[], { territory: Territory; cost: number }>();
  const claimFor = (territory: Territory) => {
    for (const piece of pieces) {
      const cost = costOf(piece, territory);
      if (cost < (claims.get(piece)?.cost ?? Infinity)) claims.set(piece, { territory, cost });
    }
  };
  territories.forEach(claimFor);

  for (let next; (next = best([...claims], ([, { cost }]) => -cost));) {
    const [piece, { territory }] = next;
    pieces.delete(piece);
    claims.delete(piece);
    territory.draft.attached.push(piece);
    territory.top = Math.min(territory.top, levelOf(piece[0]!));
    territory.bottom = Math.max(territory.bottom, levelOf(piece[0]!));
    claimFor(territory);
  }
  for (const { attached } of drafts) attached.sort(([a], [b]) => a!.cell.line.index - b!.cell.line.index);
}
