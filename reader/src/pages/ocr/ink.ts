import { clamp } from "../geometry";
import type { Cell } from "./frame";
import { sample, type Patch, type Sheet } from "./sample";

/** Pixels per font size at which ink is examined. */
const SCALE = 20;
/** The height of capitals and digits, in font sizes. */
export const CAP_HEIGHT = 0.7;
/** In font sizes: how far past the detector's mark to look, and the gap that parts two pieces. */
export const MARGIN = 1.4;
const PIECE_GAP = 1.1;
const INKED = 0.38;

/** Ink with blank columns on both sides: a character, or several that touch. */
export interface Stroke {
  left: number;
  right: number;
  /** Where its ink starts and ends, from 0 at the baseline to 1 at the top of a capital. */
  foot: number;
  reach: number;
}

/** Text on one baseline, with no wide gap or ruled line in it. */
export interface Piece {
  left: number;
  right: number;
  baseline: number;
  size: number;
  strokes: Stroke[];
  /** The brightness of what it is printed on, and of its ink. Light print on a dark ground has them reversed. */
  paper: number;
  ink: number;
  /** The detector did not mark it, so it may be a speck, a rule or an icon. */
  undetected?: boolean;
}

interface Span {
  from: number;
  to: number;
}

function brightnessQuantiles({ data, width }: Patch, columns: Span, rows: Span, shares: number[]) {
  const counts = new Uint32Array(256);
  for (let row = rows.from; row < rows.to; row++) {
    for (let at = row * width + columns.from, end = row * width + columns.to; at < end; at++) counts[data[at]! | 0]!++;
  }
  let [level, seen] = [0, counts[0]!];
  return shares.map((share) => {
    while (level < 255 && seen <= share * (columns.to - columns.from) * (rows.to - rows.from)) seen += counts[++level]!;
    return level;
  });
}

/** The paper's brightness under each column, which follows shadows, and the ink's share of it. */
function tonesOf(patch: Patch, columns: Span, rows: Span) {
  const wider = { from: Math.max(0, rows.from - 4), to: Math.min(patch.height, rows.to + 4) };
  const [darkest = 0, usual = 0, lightest = 0] = brightnessQuantiles(patch, columns, wider, [0.03, 0.5, 0.97]);
  const reversed = lightest - usual > 1.5 * (usual - darkest) + 10;
  const papers = new Float32Array(patch.width);
  for (let from = 0; from < patch.width; from += SCALE / 2) {
    const around = { from: Math.max(0, from - SCALE / 2), to: Math.min(patch.width, from + SCALE) };
    papers.fill(brightnessQuantiles(patch, around, wider, [reversed ? 0.2 : 0.8])[0]!, from, from + SCALE / 2);
  }
  const [paper = 0] = brightnessQuantiles(patch, columns, wider, [reversed ? 0.2 : 0.8]);
  const [ink = 0] = brightnessQuantiles(patch, columns, rows, [reversed ? 0.97 : 0.03]);
  return { papers, paper, ink };
}

/** The rows from the top of the capitals to the baseline. Judged by edges along each row, which ruled lines lack. */
function textRows({ data, width, height }: Patch, columns: Span): Span {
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

export function spansOf(length: number, holds: (index: number) => boolean) {
  const spans: Span[] = [];
  for (let index = 0; index < length; index++) {
    if (!holds(index)) continue;
    if (spans.at(-1)?.to === index) spans.at(-1)!.to++;
    else spans.push({ from: index, to: index + 1 });
  }
  return spans;
}

/** Finds the pieces of text that touch a cell, looking this many font sizes to its left and right. */
export function piecesIn(sheet: Sheet, cell: Cell, before = MARGIN, after = MARGIN): Piece[] {
  const step = cell.size / SCALE;
  const margin = Math.round(before * SCALE);
  const length = Math.ceil((cell.right - cell.left) / step);
  const width = margin + length + Math.round(after * SCALE);
  const [left, top] = [cell.left - margin * step, cell.middle - SCALE * step];
  const area = { left, top, right: left + width * step, bottom: top + 2 * SCALE * step };
  const patch = sample(sheet, area, { width, height: 2 * SCALE });
  const columns = { from: margin - 4, to: margin + length + 4 };
  const rows = textRows(patch, columns);
  const { papers, paper, ink } = tonesOf(patch, columns, rows);
  if (Math.abs(paper - ink) < 12) return [];

  const darkness = (column: number, row: number) => {
    const ground = papers[column]!;
    const contrast = (paper - ink) * (paper > ink ? Math.max(0.4, ground / paper) : 1);
    return (ground - patch.data[clamp(row, 0, patch.height - 1) * width + column]!) / contrast;
  };
  const capHeight = rows.to - rows.from;
  /** How far a line through the middle of this column runs, in heights of a capital, past the text's top or baseline. */
  const overrun = (column: number, direction: number) => {
    let row = (rows.from + rows.to) >> 1;
    const near = (at: number) =>
      Math.max(
        darkness(Math.max(0, column - 1), at),
        darkness(column, at),
        darkness(Math.min(width - 1, column + 1), at),
      );
    const least = Math.max(0.25, 0.6 * Math.min(1, near(row)));
    while (row >= 0 && row < patch.height && near(row) > least) row += direction;
    return (direction < 0 ? rows.from - 1 - row : row - rows.to) / capHeight;
  };
  const isRule = (column: number) => {
    const [above, below] = [overrun(column, -1), overrun(column, 1)];
    return (above >= 0.25 && below >= 0.4) || (Math.min(above, below) >= 0 && Math.max(above, below) >= 0.65);
  };
  const [firstInk, lastInk] = [new Int32Array(width).fill(rows.to), new Int32Array(width)];
  const isLinedFrom = (start: number, row: number) => {
    for (let column = start; column < start + SCALE; column++) if (darkness(column, row) <= 0.6 * INKED) return false;
    return true;
  };
  for (let row = rows.from; row < rows.to; row++) {
    // A ruled line along the text runs on past the cell's end.
    if (isLinedFrom(margin - 1.4 * SCALE, row) || isLinedFrom(margin + length + 0.4 * SCALE, row)) continue;
    for (let column = 0; column < width; column++) {
      if (darkness(column, row) <= INKED) continue;
      firstInk[column] = Math.min(firstInk[column]!, row);
      lastInk[column] = row + 1;
    }
  }
  const ruled = lastInk.map((row, column) => Number(row > 0 && isRule(column)));
  const size = (capHeight * step) / CAP_HEIGHT;

  const groups: Span[][] = [];
  for (const span of spansOf(width, (column) => lastInk[column]! > 0 && !ruled[column])) {
    if (span.to - span.from <= 2 && (ruled[span.from - 1] || ruled[span.to])) continue;
    const last = groups.at(-1)?.at(-1);
    const joins =
      last && (span.from - last.to) * step < PIECE_GAP * size && !ruled.subarray(last.to, span.from).includes(1);
    if (joins) groups.at(-1)!.push(span);
    else groups.push([span]);
  }
  return groups
    .filter((spans) => spans.at(-1)!.to > columns.from && spans[0]!.from < columns.to)
    .map((spans) => {
      const strokes = spans.map(({ from, to }) => ({
        left: left + from * step,
        right: left + to * step,
        foot: (rows.to - Math.max(...lastInk.subarray(from, to))) / capHeight,
        reach: (rows.to - Math.min(...firstInk.subarray(from, to))) / capHeight,
      }));
      return {
        left: strokes[0]!.left,
        right: strokes.at(-1)!.right,
        baseline: top + rows.to * step,
        size,
        strokes,
        paper,
        ink,
      };
    });
}

/** Part of a piece. */
export const pieceOf = (piece: Piece, strokes: Stroke[]): Piece => ({
  ...piece,
  strokes,
  left: strokes[0]!.left,
  right: strokes.at(-1)!.right,
});
