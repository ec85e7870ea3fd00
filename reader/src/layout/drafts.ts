import { familiarity } from "../fields/names";
import { best, weigh } from "../weighing";
import { roleAt, support, type ColumnFinder } from "./columns";
import { isNumeric, isUnit, nextField } from "./kinds";
import { byCell, is, mentions, textOf, type Draft, type Token } from "./model";
import { isNaming, nameIn } from "./naming";
import { valueAmong } from "./values";

const NAME_WEIGHTS = {
  familiar: 3,
  inNameColumn: 3,
  underSureNames: 1.5,
  inOtherColumn: -3,
  method: -2,
  letters: 0.08,
  first: 0.3,
};
/** A name beats its abbreviation, but beyond this length no more. */
const FULL_NAME = 20;
/** In heights of the type. */
const WIDEST_BREAK = 1.6;

/** OCR can lose a dash or a bracket, and leave a gap within a name. */
function withBrokenNamesJoined(cells: Token[][]): Token[][] {
  const names: Token[][] = [];
  for (const tokens of cells) {
    const { cell } = tokens[0]!;
    const gap = cell.left - (names.at(-1)?.at(-1)!.right ?? -Infinity);
    if (cell.line.page.source === "ocr" && gap < WIDEST_BREAK * cell.size) names.at(-1)!.push(...tokens);
    else names.push(tokens);
  }
  return names;
}

/** Of several cells, the one that names the test and not its code, section or method. */
function nameAmong(tokens: Token[], findColumn: ColumnFinder): Token[] | undefined {
  const names = withBrokenNamesJoined(byCell(tokens).filter(isNaming)).map(nameIn);
  if (names.length < 2) return names[0];
  return best(names, (name) => {
    const column = findColumn(name[0]!, name[0]!.cell.line);
    return weigh(NAME_WEIGHTS, {
      familiar: familiarity(textOf(name)),
      inNameColumn: column.header.name !== undefined,
      underSureNames: column.neighbours.name,
      inOtherColumn: support(column, "other", "unit"),
      method: mentions(name, "method", "blood", "urine") && name.every(({ terms }) => terms.length > 0),
      letters: Math.min(textOf(name).length, FULL_NAME),
      first: name === names[0],
    });
  });
}

/** A number left of a name is usually a row number. It takes a unit or a heading to make it the value. */
export const leadingValue = (tokens: Token[]) =>
  tokens.find(
    (token) => is(token, "number", "bound") && (isUnit(nextField(token, tokens)) || roleAt(token) === "value"),
  );

function valueThenName(fragment: Token[], nameAt: number, findColumn: ColumnFinder): Draft | undefined {
  const value = leadingValue(fragment.slice(0, nameAt));
  const name = value && nameAmong(fragment.slice(nameAt), findColumn);
  return name && { name: [name], value, fields: fragment.filter((token) => !name.includes(token)), attached: [] };
}

/** Reads a fragment as a name and a value. */
export function draftOf(fragment: Token[], findColumn: ColumnFinder): Draft | undefined {
  const firstName = byCell(fragment).find(isNaming);
  if (!firstName) return undefined;
  const firstWord = firstName.find((token) => !isNumeric(token) && !is(token, "mark")) ?? firstName.at(-1)!;
  const value = valueAmong(fragment.slice(fragment.indexOf(firstWord) + 1), fragment, findColumn);
  const reversed = is(value, "number")
    ? undefined
    : valueThenName(fragment, fragment.indexOf(firstName[0]!), findColumn);
  if (reversed ?? !value) return reversed;

  const isBeforeValue = (token: Token, at: number) =>
    at < fragment.indexOf(value) && (token.cell !== value.cell || token.cell === firstWord.cell || isNumeric(value));
  const name = nameAmong(fragment.filter(isBeforeValue), findColumn);
  if (!name) return undefined;
  const start = fragment.indexOf(name[0]!);
  // Left of the name stand row numbers and codes, but also dates, flags and sometimes the range.
  const isField = (token: Token, at: number) => at > start || !is(token, "number", "word", "ratio");
  return {
    name: [name],
    value,
    fields: fragment.filter((token, at) => !name.includes(token) && isField(token, at)),
    attached: [],
  };
}
