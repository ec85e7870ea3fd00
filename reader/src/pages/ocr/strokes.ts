import { spansOf, type Interval } from "./profile";

/** Pixels per font size at which ink is examined. */
export const SCALE = 20;
/** In font sizes: the height of capitals and digits, and the gap that parts two pieces. */
export const CAP_HEIGHT = 0.7;
const PIECE_GAP = 1.1;
const INKED = 0.38;

/** A cell and its surroundings, with each pixel's darkness from 0 for paper to 1 for ink. */
interface View {
  width: number;
  height: number;
  /** The cell's own columns, and its rows from the top of a capital to the baseline. */
  columns: Interval;
  rows: Interval;
  darkness(column: number, row: number): number;
}

/** The first and last inked row of each column, where it has any. */
function inkedRows({ width, columns, rows, darkness }: View) {
  const [tops, bottoms] = [new Int32Array(width).fill(rows.to), new Int32Array(width)];
  const isLinedFrom = (start: number, row: number) => {
    for (let column = start; column < start + SCALE; column++) if (darkness(column, row) <= 0.6 * INKED) return false;
    return true;
  };
  for (let row = rows.from - 1; row < rows.to; row++) {
    // A ruled line along the text runs on past the cell's end.
    if (isLinedFrom(columns.from - 1.2 * SCALE, row) || isLinedFrom(columns.to + 0.2 * SCALE, row)) continue;
    for (let column = 0; column < width; column++) {
      if (darkness(column, row) <= INKED) continue;
      tops[column] = Math.min(tops[column]!, row);
      bottoms[column] = row + 1;
    }
  }
  return { tops, bottoms };
}

/** How far a line down this column runs past the text's top and its baseline, in heights of a capital. */
function overruns({ width, height, rows, darkness }: View, column: number) {
  const near = (row: number) =>
    Math.max(
      darkness(Math.max(0, column - 1), row),
      darkness(column, row),
      darkness(Math.min(width - 1, column + 1), row),
    );
  const middle = (rows.from + rows.to) >> 1;
  const least = Math.max(0.25, 0.6 * Math.min(1, near(middle)));
  let [top, bottom] = [middle, middle];
  while (top >= 0 && near(top) > least) top--;
  while (bottom < height && near(bottom) > least) bottom++;
  return { above: (rows.from - 1 - top) / (rows.to - rows.from), below: (bottom - rows.to) / (rows.to - rows.from) };
}

function isRule(view: View, column: number) {
  const { above, below } = overruns(view, column);
  return (above >= 0.25 && below >= 0.4) || (Math.min(above, below) >= 0 && Math.max(above, below) >= 0.65);
}

/** A "|" between cells stands alone and hangs below the baseline, which a 1 does not. */
function isBar(view: View, spans: Interval[], index: number, size: number) {
  const { from, to } = spans[index]!;
  const clearance = Math.min(from - (spans[index - 1]?.to ?? -Infinity), (spans[index + 1]?.from ?? Infinity) - to);
  if (to - from > 0.22 * size || clearance < 0.3 * size) return false;
  const { above, below } = overruns(view, (from + to) >> 1);
  return above > -0.1 && below > 0.17;
}

/** Runs of inked columns, in groups that no wide gap, ruled line or row of leading dots parts. */
export function strokeGroups(view: View) {
  const { width, rows } = view;
  const size = (rows.to - rows.from) / CAP_HEIGHT;
  const { tops, bottoms } = inkedRows(view);
  for (const { from, to } of spansOf(width, (column) => tops[column]! > rows.to - 0.27 * size)) {
    const inked = bottoms.subarray(from, to).filter(Boolean).length;
    if (to - from > 1.1 * size && inked > 0.45 * size) bottoms.fill(0, from, to);
  }
  const ruled = bottoms.map((bottom, column) => Number(bottom > 0 && isRule(view, column)));
  const spans = spansOf(width, (column) => bottoms[column]! > 0 && !ruled[column]);
  const groups: (Interval & { top: number; bottom: number })[][] = [];
  spans.forEach(({ from, to }, index) => {
    if ((to - from <= 2 && (ruled[from - 1] || ruled[to])) || isBar(view, spans, index, size))
      return void ruled.fill(1, from, to);
    const last = groups.at(-1)?.at(-1);
    if (!last || from - last.to >= PIECE_GAP * size || ruled.subarray(last.to, from).includes(1)) groups.push([]);
    groups
      .at(-1)!
      .push({ from, to, top: Math.min(...tops.subarray(from, to)), bottom: Math.max(...bottoms.subarray(from, to)) });
  });
  return groups;
}
