import { familiarity } from "../fields/names";
import { weigh } from "../weighing";
import { support, type ColumnFinder } from "./columns";
import { isBlank, nameIn, valueAmong } from "./drafts";
import { around, centreOf, levelOf, overlapOf } from "./geometry";
import { isFlag, isNaming, isNumeric, isPlainWord, isRange, isTextResult, isValueLabel } from "./kinds";
import { byCell, has, is, lineOf, mentions, textOf, type Draft, type Token } from "./model";

const PAIR_WEIGHTS = {
  familiarName: 3,
  prominentName: 1,
  prominentValue: 1.5,
  labelledValue: 2,
  valueWithUnit: 1,
  inLine: 1.5,
  inTableColumns: 2,
  /** For each height of the type between the two. */
  distance: -0.45,
  nameBelow: -1.5,
  otherNameBetween: -2,
  detailName: -4,
  repeatsLimit: -3,
};
const LEAST_PAIR_SCORE = 0.5;
/** In heights of the type. */
const FARTHEST_ABOVE = 12;
const FARTHEST_BELOW = 4.5;
const LONGEST_NAME = 12;

interface LooseValue {
  value: Token;
  fragment: Token[];
  labelled: boolean;
}

const isLoneNumber = (token: Token) => is(token, "number") && token.cell.tokens.length === 1;

/** Three or more lone numbers in even steps, along a line or down the page, are a chart's scale. */
function isOnAxis(token: Token, loneNumbers: Token[]): boolean {
  const along = loneNumbers.filter(({ cell }) => cell.line === token.cell.line);
  const down = loneNumbers.filter((other) => overlapOf(other, token) > 0);
  return [along, down].some((run) => {
    const numbers = run.map(({ text }) => Number(text.replace(",", ".")));
    const at = run.indexOf(token);
    return [at - 2, at - 1, at].some((start) => {
      const [a = NaN, b = NaN, c = NaN] = [0, 1, 2].map((offset) => numbers[start + offset]);
      return a !== b && Math.abs(a - 2 * b + c) < 1e-9;
    });
  });
}

function looseValues(fragments: Token[][], findColumn: ColumnFinder): LooseValue[] {
  const nameless = fragments.filter((fragment) => isValueLabel(fragment[0]) || !isNaming(byCell(fragment)[0]!));
  const loneNumbers = nameless.flat().filter(isLoneNumber);
  return nameless.flatMap((fragment) => {
    const labelled = isValueLabel(fragment[0]);
    if (!labelled && is(fragment[0], "word", "date") && !isTextResult(fragment[0]) && !isFlag(fragment[0])) return [];
    // Under a header the line is one row. Without one, each cell may belong to another card.
    const groups =
      labelled || fragment[0]!.cell.line.columns.some(({ role, date }) => role === "name" || date)
        ? [fragment]
        : byCell(fragment);
    return groups.flatMap((group) => {
      const candidates = labelled
        ? group.slice(1)
        : group.filter(
            (token) => (!isPlainWord(token) && !has(token, "otherBand", "usualBand")) || has(token, "verdict"),
          );
      const value = valueAmong(candidates, group, findColumn);
      const isLabelOfRange = value && !isNumeric(value) && group.some(isRange) && !labelled;
      const endsSentence = value?.cell.text.endsWith(".") && !labelled;
      if (
        !value ||
        isLabelOfRange ||
        endsSentence ||
        (isLoneNumber(value) && !labelled && isOnAxis(value, loneNumbers))
      )
        return [];
      return isRange(value) && !labelled && (group[0] !== value || is(value, "interval"))
        ? []
        : [{ value, fragment, labelled }];
    });
  });
}

const isBetween = (token: Token, name: Token, value: Token) =>
  (levelOf(token) - levelOf(name)) * (levelOf(value) - levelOf(token)) > 0 &&
  token.cell.line !== name.cell.line &&
  token.cell.line !== value.cell.line;

/** Whether a name could head the card that the value is in: over it, or to its left with no other name nearer. */
function reaches(name: Token[], value: Token, names: Token[][]): boolean {
  const { cell } = name[0]!;
  const rise = (levelOf(value) - levelOf(cell)) / cell.size;
  if (rise > FARTHEST_ABOVE || rise < -FARTHEST_BELOW || value.cell.right < cell.left) return false;
  return !names.some(
    ([other]) => other!.cell.line === cell.line && other!.left > cell.right && other!.left < centreOf(value),
  );
}

function pairScore(name: Token[], familiarName: number, { value, fragment, labelled }: LooseValue, limits: Token[]) {
  const { cell } = name[0]!;
  const rise = (levelOf(value) - levelOf(cell)) / Math.max(cell.size, value.cell.size);
  const isNear = (limit: Token) => Math.abs(levelOf(limit) - levelOf(value)) < FARTHEST_ABOVE * cell.size;
  return {
    familiarName,
    prominentName: cell.bold || cell.text === cell.text.toUpperCase(),
    prominentValue: value.cell.bold || value.cell.size > 1.15 * cell.size,
    labelledValue: labelled,
    valueWithUnit: is(fragment[fragment.indexOf(value) + 1], "unit"),
    inLine: overlapOf(cell, around(labelled ? fragment.slice(0, 2) : [value])) > 0,
    distance: Math.abs(rise),
    nameBelow: rise < -0.5,
    detailName:
      familiarName < 1 && (mentions(name, "detail", "method", "remark", "otherHeading") || /^\(|: ?\S/.test(cell.text)),
    repeatsLimit: !labelled && limits.some((limit) => [limit.low, limit.high].includes(value.text) && isNear(limit)),
  };
}

/** The value's own share of its line: up to the next card's value on either side. */
function fieldsOf({ value, fragment }: LooseValue, taken: Token[]): Token[] {
  const others = fragment.filter((token) => token !== value && taken.includes(token));
  const from = others.some(({ left }) => left < value.left) ? value.cell.left : -Infinity;
  const to = others.find(({ left }) => left > value.left)?.cell.left ?? Infinity;
  return fragment.filter((token) => centreOf(token) >= from && centreOf(token) < to);
}

/** Pairs values and names that stand on different lines, as in cards, gauges and one block per test. */
export function stackedDrafts(fragments: Token[][], drafts: Draft[], findColumn: ColumnFinder): Draft[] {
  const values = looseValues(fragments, findColumn);
  if (values.length === 0) return [];
  const names = fragments
    .filter((fragment) => !isValueLabel(fragment[0]) && !fragment.some(isBlank))
    .flatMap(byCell)
    .filter((tokens) => tokens.length <= LONGEST_NAME && isNaming(tokens))
    .map(nameIn);
  const limits = fragments.flat().filter(isRange);
  const familiar = new Map<Token[], number>();
  const familiarityOf = (name: Token[]) =>
    familiar.get(name) ?? familiar.set(name, familiarity(textOf(name))).get(name)!;

  const pairs = values.flatMap((loose) => {
    const reachable = names.filter((name) => reaches(name, loose.value, names));
    const crossesRow = (name: Token[]) =>
      drafts.some(
        (draft) =>
          isBetween(draft.value, name[0]!, loose.value) && overlapOf(around(lineOf(draft).cells), loose.value) > 0,
      );
    return reachable
      .filter((name) => !crossesRow(name))
      .map((name) => {
        const otherNameBetween = reachable.some(
          (other) => isBetween(other[0]!, name[0]!, loose.value) && familiarityOf(other) === 1,
        );
        const inTableColumns = Math.min(
          support(findColumn(loose.value, loose.value.cell.line), "value"),
          support(findColumn(name[0]!, name[0]!.cell.line), "name"),
        );
        const signs = { ...pairScore(name, familiarityOf(name), loose, limits), otherNameBetween, inTableColumns };
        return { name, loose, score: weigh(PAIR_WEIGHTS, signs) };
      });
  });

  const used = new Set<object>();
  const chosen = pairs
    .filter(({ score }) => score > LEAST_PAIR_SCORE)
    .sort((a, b) => b.score - a.score)
    .filter(({ name, loose }) => !used.has(name) && !used.has(loose) && used.add(name).add(loose));
  const taken = chosen.map(({ loose }) => loose.value);
  return chosen.map(({ name, loose }) => ({
    name: [name],
    value: loose.value,
    fields: fieldsOf(loose, taken),
    attached: [],
  }));
}
