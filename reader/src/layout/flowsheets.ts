import { best } from "../weighing";
import { overlapOf } from "./geometry";
import { isRange, isUnit } from "./kinds";
import { is, type Cell, type Draft, type Line } from "./model";
import { nameIn, namesKnownTest } from "./naming";

/** How many lines of units and ranges may stand between the names and the first date. */
const HEADER_DEPTH = 3;

const holdsNumber = ({ tokens }: Cell) => is(tokens[0], "number", "bound");
const isDated = ({ cells, tokens }: Line) =>
  is(tokens[0], "date") && cells.slice(1).some(holdsNumber) && !cells.some(namesKnownTest);

function draftsUnder(names: Line, notes: Line[], row: Line): Draft[] {
  return row.cells.slice(1).flatMap((cell) => {
    const value = cell.tokens.find((token) => is(token, "number", "bound"));
    const heading = best(names.cells, (other) => overlapOf(other, cell), -cell.size);
    if (!value || !heading || heading.left < row.cells[0]!.right) return [];
    const isOwn = (note: Cell) => best(names.cells, (other) => overlapOf(other, note)) === heading;
    const name = nameIn(heading.tokens);
    const attached = [
      heading.tokens.slice(name.length),
      ...notes.flatMap(({ cells }) => cells.filter(isOwn).map(({ tokens }) => tokens)),
    ];
    return [
      {
        name: [name],
        value,
        fields: [row.tokens[0]!, ...cell.tokens],
        attached: attached.filter((tokens) => tokens.some((token) => isUnit(token) || isRange(token))),
      },
    ];
  });
}

/** Reads tables that are turned on their side, with a column for each test and a line for each date. */
export function flowsheetDrafts(lines: Line[]): Draft[] {
  return lines.flatMap((line, first) => {
    if (!isDated(line) || (first > 0 && isDated(lines[first - 1]!))) return [];
    const above = lines.slice(Math.max(0, first - HEADER_DEPTH - 1), first);
    const at = above.findLastIndex(
      ({ cells }) =>
        !cells.some(holdsNumber) && cells.filter(namesKnownTest).length > Math.max(1, cells.length / 2 - 1),
    );
    if (at < 0) return [];
    const end = lines.findIndex((other, index) => index > first && !isDated(other));
    return lines
      .slice(first, end < 0 ? undefined : end)
      .flatMap((row) => draftsUnder(above[at]!, above.slice(at + 1), row));
  });
}
