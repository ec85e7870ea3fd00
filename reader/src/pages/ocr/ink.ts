import type { Cell } from "./frame";
import { textRows, tonesOf } from "./profile";
import { sample, type Sheet } from "./sample";
import { CAP_HEIGHT, SCALE, strokeGroups } from "./strokes";

/** How far past the detector's mark to look, in font sizes. */
export const MARGIN = 1.4;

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
  const [width, height] = [margin + length + Math.round(after * SCALE), 2 * SCALE];
  const [left, top] = [cell.left - margin * step, cell.middle - cell.size];
  const patch = sample(
    sheet,
    { left, top, right: left + width * step, bottom: top + height * step },
    { width, height },
  );
  const columns = { from: margin - 4, to: margin + length + 4 };
  const rows = textRows(patch, columns);
  const { papers, paper, ink } = tonesOf(patch, columns, rows);
  if (Math.abs(paper - ink) < 12) return [];

  // A shadow dims paper and ink alike.
  const gains = papers.map((ground) => 1 / ((paper - ink) * (paper > ink ? Math.max(0.4, ground / paper) : 1)));
  const darkness = (column: number, row: number) =>
    (papers[column]! - patch.data[row * width + column]!) * gains[column]!;
  const capHeight = rows.to - rows.from;
  const line = { baseline: top + rows.to * step, size: (capHeight * step) / CAP_HEIGHT, paper, ink };
  return strokeGroups({ width, height, columns, rows, darkness })
    .filter((spans) => spans.at(-1)!.to > columns.from && spans[0]!.from < columns.to)
    .map((spans) =>
      pieceOf(
        line,
        spans.map((span) => ({
          left: left + span.from * step,
          right: left + span.to * step,
          foot: (rows.to - span.bottom) / capHeight,
          reach: (rows.to - span.top) / capHeight,
        })),
      ),
    );
}

/** These strokes, on the same line as `piece`. */
export const pieceOf = (piece: Omit<Piece, "left" | "right" | "strokes">, strokes: Stroke[]): Piece => ({
  ...piece,
  strokes,
  left: strokes[0]!.left,
  right: strokes.at(-1)!.right,
});
