import { median } from "../geometry";
import type { Pixels } from "../picture/pixels";
import { cellOf, fitFrame, turnedFrame, type Cell } from "./frame";
import { MARGIN, piecesIn, type Piece } from "./ink";
import { sample, type Sheet } from "./sample";
import { CAP_HEIGHT } from "./strokes";
import type { Survey } from "./survey";

export const middleOf = ({ baseline, size }: Piece) => baseline - (CAP_HEIGHT / 2) * size;
const lengthOf = ({ left, right }: Cell | Piece) => right - left;
const overlapOf = (a: Cell | Piece, b: Piece) => Math.min(a.right, b.right) - Math.max(a.left, b.left);

export const sharesLevel = (a: Piece, b: Piece) =>
  Math.abs(middleOf(a) - middleOf(b)) < 0.45 * Math.max(a.size, b.size);

/** The detector often marks only part of a faint or small line, so the ink is followed for as long as it goes on. */
function follow(sheet: Sheet, cell: Cell) {
  let [before, after] = [MARGIN, MARGIN];
  for (;;) {
    const pieces = piecesIn(sheet, cell, before, after);
    const widened = (margin: number, used: number) =>
      used / cell.size > margin - 0.7 && margin < 30 ? 3 * margin : margin;
    const wider = [
      widened(before, cell.left - (pieces[0]?.left ?? Infinity)),
      widened(after, (pieces.at(-1)?.right ?? -Infinity) - cell.right),
    ] as const;
    if (wider[0] === before && wider[1] === after) return pieces;
    [before, after] = wider;
  }
}

const isTaken = (cell: Cell, pieces: Piece[]) =>
  pieces.some(
    (piece) =>
      Math.abs(middleOf(piece) - cell.middle) < 0.4 * piece.size && overlapOf(cell, piece) > 0.8 * lengthOf(cell),
  );

/** Where two pieces hold the same ink, the one that shows more characters stays. */
function add(pieces: Piece[], piece: Piece) {
  const rivals = pieces.filter(
    (other) =>
      sharesLevel(piece, other) &&
      overlapOf(piece, other) > 0 &&
      Math.max(piece.size / other.size, other.size / piece.size) < 1.8,
  );
  if (rivals.some((rival) => rival.strokes.length >= piece.strokes.length)) return;
  for (const rival of rivals) pieces.splice(pieces.indexOf(rival), 1);
  pieces.push(piece);
}

/** A watermark or a stamp across smaller print. */
const liesOverOthers = (piece: Piece, pieces: Piece[]) =>
  pieces.some(
    (other) =>
      piece.size > 1.4 * other.size &&
      lengthOf(other) > 1.2 * other.size &&
      overlapOf(piece, other) > 0.5 * Math.min(lengthOf(piece), lengthOf(other)) &&
      Math.abs(middleOf(piece) - middleOf(other)) < 0.4 * piece.size,
  );

/** Groups pieces by level, each row from left to right. */
export function rowsOf(pieces: Piece[]) {
  const rows: Piece[][] = [];
  for (const piece of pieces.toSorted((a, b) => middleOf(a) - middleOf(b))) {
    const first = rows.at(-1)?.[0];
    if (first && middleOf(piece) - middleOf(first) < 0.5 * Math.max(first.size, piece.size)) rows.at(-1)!.push(piece);
    else rows.push([piece]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

/** A dash, a "<" or a "g" alone does not show the height of a capital, so it takes that from its row. */
function settle(piece: Piece, row: Piece[], pageSize: number): Piece[] {
  const guides = row.filter(
    (other) => lengthOf(other) > 1.6 * other.size && lengthOf(other) > pageSize && other !== piece,
  );
  const size = Math.min(1.2 * pageSize, median(guides.map((guide) => guide.size)) || pageSize);
  // A bar taller than its row is a separator or a gauge's marker, and would be read as a 1.
  if (piece.size > 1.2 * size && lengthOf(piece) < 0.25 * piece.size) return [];
  if (lengthOf(piece) > 1.8 * size || piece.size > 0.85 * size) return [piece];
  const dash = piece.size < 0.5 * size && piece.strokes.every(({ left, right }) => right - left > 0.7 * piece.size);
  return [
    { ...piece, size, dash, baseline: piece.size < 0.55 * size ? middleOf(piece) + 0.28 * size : piece.baseline },
  ];
}

/** Places along a row, outside its pieces, where the paper is not blank. */
function marksBeside(sheet: Sheet, row: Piece[], left: number, right: number): Cell[] {
  const size = median(row.map((piece) => piece.size));
  const middle = median(row.map(middleOf));
  const step = size / 8;
  const width = Math.ceil((right - left) / step);
  const { data } = sample(
    sheet,
    { left, right: left + width * step, top: middle - 0.15 * size, bottom: middle + 0.15 * size },
    { width, height: 3 },
  );
  const contrast = Math.max(14, 0.2 * median(row.map(({ paper, ink }) => Math.abs(paper - ink))));
  const cells: Cell[] = [];
  for (let column = 2; column < width - 2; column++) {
    const x = left + (column + 0.5) * step;
    const isStroke = (at: number) => Math.abs(2 * data[at]! - data[at - 2]! - data[at + 2]!) > 2 * contrast;
    if (!isStroke(column) && !isStroke(width + column) && !isStroke(2 * width + column)) continue;
    if (row.some((piece) => x > piece.left - 0.4 * size && x < piece.right + 0.4 * size)) continue;
    const last = cells.at(-1);
    if (last && x - last.right < size) last.right = x;
    else cells.push({ left: x, right: x, middle, size });
  }
  return cells;
}

/** Looks along each row for what the detector missed, which is most often a lone digit. */
function findMissed(sheet: Sheet, pieces: Piece[]) {
  const [left, right] = [
    Math.min(...pieces.map((piece) => piece.left)),
    Math.max(...pieces.map((piece) => piece.right)),
  ];
  const all = [...pieces];
  for (const row of rowsOf(pieces)) {
    for (const cell of marksBeside(sheet, row, left - 2 * row[0]!.size, right + 4 * row[0]!.size)) {
      if (isTaken(cell, all)) continue;
      for (const piece of follow(sheet, cell)) {
        const isLikeRow =
          piece.size > 0.6 * cell.size &&
          piece.size < 1.35 * cell.size &&
          Math.abs(middleOf(piece) - cell.middle) < 0.35 * cell.size;
        if (isLikeRow && !all.some((other) => sharesLevel(piece, other) && overlapOf(piece, other) > 0))
          all.push({ ...piece, undetected: true });
      }
    }
  }
  return all;
}

/** Straightens the page and finds every piece of text on it. */
export function findPieces(grey: Pixels, { traces, angle }: Survey) {
  const sheet = { grey, frame: traces.length > 0 ? fitFrame(traces, angle) : turnedFrame(angle) };
  const cells = traces.map((trace) => cellOf(trace, sheet.frame)).sort((a, b) => lengthOf(b) - lengthOf(a));
  const usualSize = median(cells.map(({ size }) => size));
  const pieces: Piece[] = [];
  for (const cell of cells) {
    // A short mark's thickness says little about its text.
    const size =
      lengthOf(cell) < 2 * usualSize ? Math.max(cell.size, usualSize) : Math.max(cell.size, 0.75 * usualSize);
    if (!isTaken(cell, pieces))
      for (const piece of size > 1.6 * usualSize ? piecesIn(sheet, cell) : follow(sheet, { ...cell, size }))
        add(pieces, piece);
  }
  const pageSize = median(pieces.map(({ size }) => size));
  const rows = rowsOf(
    findMissed(
      sheet,
      pieces.filter((piece) => !liesOverOthers(piece, pieces)),
    ),
  );
  return { sheet, pieces: rows.flatMap((row) => row.flatMap((piece) => settle(piece, row, pageSize))) };
}
