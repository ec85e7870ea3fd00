import { clamp } from "../geometry";
import type { Cell } from "./frame";
import { spansOf, textRows, tonesOf, type Interval } from "./profile";
import { sample, type Sheet } from "./sample";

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
  /** Too flat to be anything but a dash. */
  dash?: boolean;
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

  const groups: Interval[][] = [];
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
