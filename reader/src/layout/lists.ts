import { isKnownTest } from "../fields/names";
import { around } from "./geometry";
import { isFlag, isNumeric, isPlainWord, isRange, isUnit } from "./kinds";
import { is, textOf, type Cell, type Token } from "./model";

const LONGEST_NAME = 6;

/** Whether the tokens from here on read as a name and then a value. */
function startsItem(tokens: Token[], separator: string): boolean {
  const valueAt = tokens.findIndex((token, at) => at > 0 && is(token, "number", "bound") && !token.bracketed);
  if (valueAt < 0 || valueAt > LONGEST_NAME) return false;
  const name = tokens.slice(0, valueAt);
  const isMeasured = is(tokens[valueAt + 1], "unit") && isRange(tokens[valueAt + 2]);
  if (
    /[,;•·]/.test(separator) &&
    isMeasured &&
    name.some(isPlainWord) &&
    (/^\P{Ll}/u.test(name[0]!.text) || separator.includes(";"))
  )
    return true;
  return isPlainWord(tokens[0]) || /[,;]/.test(separator) ? isKnownTest(textOf(name)) : false;
}

/** Cuts a run of results, such as `Na 140 mmol/L, K 4.1 mmol/L`, into a cell for each. */
export function cutLists(cell: Cell): Cell[] {
  const { tokens, text } = cell;
  const starts = [0];
  for (const [at, token] of tokens.entries()) {
    const previous = tokens[at - 1];
    if (!previous || token.bracketed || !is(token, "word")) continue;
    const item = tokens.slice(starts.at(-1), at);
    const valueAt = item.findIndex((other, index) => index > 0 && is(other, "number", "bound"));
    const isComplete =
      valueAt > 0 && valueAt <= LONGEST_NAME && (isNumeric(previous) || isUnit(previous) || isFlag(previous));
    if (isComplete && startsItem(tokens.slice(at), text.slice(previous.end, token.start))) starts.push(at);
  }
  if (starts.length === 1) return [cell];
  return starts.map((start, index) => {
    const item = tokens.slice(start, starts[index + 1]);
    const part = { ...cell, ...around(item), tokens: item };
    for (const token of item) token.cell = part;
    return part;
  });
}
