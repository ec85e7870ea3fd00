import { roughly } from "../fields/numbers";
import { overlapOf } from "./geometry";
import { is, type Cell, type Token } from "./model";

/** Whether the number at an index is one of so many in even steps. */
function isInSteps(numbers: number[], at: number, length: number): boolean {
  return Array.from({ length }, (_, back) => numbers.slice(Math.max(0, at - back), at - back + length)).some((run) => {
    const step = run[1]! - run[0]!;
    return (
      run.length === length &&
      step !== 0 &&
      run.every((number, index) => Math.abs(number - run[0]! - index * step) < 1e-9)
    );
  });
}

/** Drops the scale of a chart that stands beside a row: four numbers in even steps, with a zero among them. */
export function withoutScales(cells: Cell[]): Cell[] {
  if (cells.length < 4) return cells;
  const numbers = cells.map(({ tokens }) => (is(tokens[0], "number") ? roughly(tokens[0]!.text) : NaN));
  return numbers.includes(0) ? cells.filter((_, at) => !isInSteps(numbers, at, 4)) : cells;
}

/** Away from any name, three lone numbers in even steps, along a line or down the page, are enough for a scale. */
export function isOnScale(token: Token, loneNumbers: Token[]): boolean {
  const along = loneNumbers.filter(({ cell }) => cell.line === token.cell.line);
  const down = loneNumbers.filter((other) => overlapOf(other, token) > 0);
  return [along, down].some((run) =>
    isInSteps(
      run.map(({ text }) => roughly(text)),
      run.indexOf(token),
      3,
    ),
  );
}
