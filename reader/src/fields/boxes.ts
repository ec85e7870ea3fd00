import type { Box, LineBox } from "@lab-tracker/core";
import { around } from "../layout/geometry";
import type { Line, Token } from "../layout/model";

/** The share of the page's width that a line must cover to show its slope. */
const SHORTEST_RUN = 0.1;

function boxAround(tokens: Token[]): Box {
  const boxes = tokens.flatMap(({ words }) => words.map(({ box }) => box));
  const { left, top, right, bottom } = around(
    boxes.map(({ x, y, width, height }) => ({ left: x, top: y, right: x + width, bottom: y + height })),
  );
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** How a photographed line drops across the page picture. */
function slopeOf({ page, tokens }: Line): number {
  const [first, last] = [boxAround(tokens.slice(0, 1)), boxAround(tokens.slice(-1))];
  const run = last.x + last.width / 2 - (first.x + first.width / 2);
  const drop = last.y + last.height / 2 - (first.y + first.height / 2);
  return page.source === "ocr" && run > SHORTEST_RUN ? drop / run : 0;
}

/** Where a row, its value and its range stand on the page picture. */
export function lineBoxOf(value: Token, range: Token[] | undefined, others: Token[]): LineBox {
  // A unit in the header may be far above the row, or on an earlier page.
  const shown = [value, ...(range ?? []), ...others.filter(({ cell }) => !cell.line.isHeader)];
  return {
    ...boxAround(shown),
    value: boxAround([value]),
    range: range && boxAround(range),
    slope: slopeOf(value.cell.line),
  };
}
