import { isOnScale } from "./axes";
import type { ColumnFinder } from "./columns";
import { overlapOf } from "./geometry";
import { adjoin, isFlag, isNumeric, isPlainWord, isRange, isTextResult, isValueLabel } from "./kinds";
import { byCell, has, is, mentions, type Token } from "./model";
import { isNaming } from "./naming";
import { valueAmong } from "./values";

/** A value with no name on its line. */
export interface LooseValue {
  value: Token;
  fragment: Token[];
  labelled: boolean;
}

const BAND_LINES = 5;

const isOver = (upper: Token, lower: Token) =>
  upper.cell.line.index + 1 === lower.cell.line.index && overlapOf(upper, lower) > 0;

const isLoneNumber = (token: Token) => is(token, "number") && token.cell.tokens.length === 1;

/** `<5.7` over `5.7-6.2` starts a table of bands, and `>6.2` under it ends one. */
function isOuterBand(token: Token, intervals: Token[]): boolean {
  const isNear = (other: Token) =>
    Math.abs(other.cell.line.index - token.cell.line.index) <= BAND_LINES && overlapOf(other, token) > 0;
  return isRange(token) && intervals.some((other) => isNear(other) && adjoin(token, other));
}

/** Whether an unlabelled value is rather one band of a range, the band's label, or the end of a sentence. */
function isDecoy(value: Token, group: Token[], fragment: Token[]): boolean {
  if (value.cell.text.endsWith(".") || value.cell.tokens.filter(isPlainWord).length > 2 || is(value, "interval"))
    return true;
  if (!isNumeric(value)) return group.some(isRange);
  return (
    isRange(value) &&
    (group[0] !== value || mentions(fragment.slice(0, fragment.indexOf(value)), "usualBand", "otherBand"))
  );
}

function unlabelledValues(fragment: Token[], findColumn: ColumnFinder): Token[] {
  const [first] = fragment;
  if (is(first, "word", "date") && !isTextResult(first) && !isFlag(first)) return [];
  // In a table the line is one row. Elsewhere each cell may belong to another card.
  const isInTable = first!.cell.line.columns.some(({ role, date }) => role === "name" || date);
  const mayBeValue = (token: Token) =>
    has(token, "verdict") || !(isPlainWord(token) || has(token, "otherBand", "usualBand"));
  return (isInTable ? [fragment] : byCell(fragment)).flatMap((group) => {
    const value = valueAmong(group.filter(mayBeValue), group, findColumn);
    return value && !isDecoy(value, group, fragment) ? [value] : [];
  });
}

export function looseValues(fragments: Token[][], findColumn: ColumnFinder): LooseValue[] {
  const nameless = fragments.filter((fragment) => isValueLabel(fragment[0]) || !isNaming(byCell(fragment)[0]!));
  const labels = nameless.filter((fragment) => fragment.length === 1 && isValueLabel(fragment[0])).flat();
  const loneRanges = nameless.flat().filter((token) => is(token, "interval") && token.start === 0);
  const loneNumbers = nameless.flat().filter(isLoneNumber);
  return nameless.flatMap((fragment): LooseValue[] => {
    if (isValueLabel(fragment[0])) {
      const value = valueAmong(fragment.slice(1), fragment, findColumn);
      return value ? [{ value, fragment, labelled: true }] : [];
    }
    const underLabels = fragment.filter(
      (token) =>
        token.start === 0 && (isNumeric(token) || isTextResult(token)) && labels.some((label) => isOver(label, token)),
    );
    if (underLabels.length === byCell(fragment).length)
      return underLabels.map((value) => ({ value, fragment, labelled: true }));
    return unlabelledValues(fragment, findColumn)
      .filter((value) => !(isLoneNumber(value) && isOnScale(value, loneNumbers)) && !isOuterBand(value, loneRanges))
      .map((value) => ({ value, fragment, labelled: false }));
  });
}
