import type { Patch } from "./sample";

/** The paper's brightness is taken afresh every so many columns. */
const BLOCK = 12;

export interface Interval {
  from: number;
  to: number;
}

export function spansOf(length: number, holds: (index: number) => boolean) {
  const spans: Interval[] = [];
  for (let index = 0; index < length; index++) {
    if (!holds(index)) continue;
    if (spans.at(-1)?.to === index) spans.at(-1)!.to++;
    else spans.push({ from: index, to: index + 1 });
  }
  return spans;
}

const counts = new Uint32Array(256);

function brightnessQuantiles({ data, width }: Patch, columns: Interval, rows: Interval, shares: number[]) {
  counts.fill(0);
  for (let row = rows.from; row < rows.to; row++) {
    for (let at = row * width + columns.from, end = row * width + columns.to; at < end; at++) counts[data[at]! | 0]!++;
  }
  let [level, seen] = [0, counts[0]!];
  return shares.map((share) => {
    while (level < 255 && seen <= share * (columns.to - columns.from) * (rows.to - rows.from)) seen += counts[++level]!;
    return level;
  });
}

/** The paper's brightness under each column, which follows shadows, and that of the paper and the ink as a whole. */
export function tonesOf(patch: Patch, columns: Interval, rows: Interval) {
  const widened = ({ from, to }: Interval, by: number, limit: number) => ({
    from: Math.max(0, from - by),
    to: Math.min(limit, to + by),
  });
  const [darkest = 0, lightest = 0] = brightnessQuantiles(patch, columns, rows, [0.03, 0.97]);
  const around = widened(rows, 4, patch.height);
  const [dim = 0, usual = 0, bright = 0] = brightnessQuantiles(
    patch,
    widened(columns, 8, patch.width),
    around,
    [0.25, 0.5, 0.75],
  );
  const reversed = lightest - usual > usual - darkest + 6;
  const papers = new Float32Array(patch.width);
  for (let from = 0; from < patch.width; from += BLOCK) {
    const block = widened({ from, to: from + BLOCK }, 8, patch.width);
    papers.fill(brightnessQuantiles(patch, block, around, [reversed ? 0.2 : 0.8])[0]!, from, from + BLOCK);
  }
  return reversed ? { papers, paper: dim, ink: lightest } : { papers, paper: bright, ink: darkest };
}

/** The rows from the top of the capitals to the baseline. Judged by edges along each row, which ruled lines lack. */
export function textRows({ data, width, height }: Patch, columns: Interval): Interval {
  const edgeAt = (row: number, column: number) =>
    Math.abs(data[row * width + column + 2]! - data[row * width + column]!);
  let sharpest = 0;
  for (let column = columns.from; column < columns.to - 2; column++)
    sharpest = Math.max(sharpest, edgeAt(height / 2, column), edgeAt(height / 2 + 2, column));
  const edges = Array.from({ length: height }, (_, row) => {
    let total = 0;
    for (let column = columns.from; column < columns.to - 2; column++)
      total += Math.max(0, edgeAt(row, column) - 0.2 * sharpest);
    return total;
  });
  const floor = Math.min(...edges);
  const core = edges.slice(height / 2 - 4, height / 2 + 4).sort((a, b) => a - b)[5]! - floor;
  const level = (row: number) => (edges[row]! - floor) / core;
  let [from, to] = [height / 2 - 2, height / 2 + 2];
  while (to < height - 1 && level(to) > 0.3) to++;
  while (from > 1 && level(from - 1) > 0.3) from--;
  // Few letters rise above the small ones, and none by more than half as much again.
  const highest = Math.max(1, from - 0.5 * (to - from));
  while (from > highest && level(from - 1) > 0.05 && level(from - 1) < 1.5 * level(from)) from--;
  return { from, to };
}
