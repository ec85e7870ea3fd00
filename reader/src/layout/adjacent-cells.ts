import { overlapOf } from "./geometry";
import type { Cell, Line } from "./model";

/** In heights of the type. */
const REACH = 2.6;
/** Lines of other columns may come between. */
const MOST_LINES = 3;

function nextCell(cell: Cell, lines: Line[], direction: 1 | -1): Cell | undefined {
  const at = lines.indexOf(cell.line);
  return Array.from({ length: MOST_LINES }, (_, step) => lines[at + direction * (step + 1)])
    .flatMap((line) =>
      line?.page === cell.line.page && Math.abs(line.level - cell.line.level) < REACH * cell.size ? line.cells : [],
    )
    .find((other) => overlapOf(other, cell) > 0);
}

/** The cells next to one, where its label or its answer may stand. */
export function cellsAround(cell: Cell, lines: Line[]) {
  const { cells } = cell.line;
  const at = cells.indexOf(cell);
  return {
    left: cells[at - 1],
    right: cells[at + 1],
    above: nextCell(cell, lines, -1),
    below: nextCell(cell, lines, 1),
  };
}
