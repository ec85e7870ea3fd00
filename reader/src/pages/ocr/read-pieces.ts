import { rowsOf } from "./find-pieces";
import { pieceOf, type Piece } from "./ink";
import { readPiece } from "./read-piece";
import type { Sheet } from "./sample";
import type { Span } from "./split-words";

/** In font sizes. The recogniser drops letters from strips much longer than those it was trained on. */
const LONGEST = 14;
/** In font sizes: about 55 letters with no wide gap. */
const PROSE_LINE = 24;
const NUMBER = /^[<>]?\d{1,4}([.,]\d{1,3})?$/;

function cutAtSpaces(piece: Piece): Piece[] {
  const { strokes, left, right, size } = piece;
  if (right - left < LONGEST * size || strokes.length < 2) return [piece];
  const merit = (index: number) => {
    const [end, start] = [strokes[index - 1]!.right, strokes[index]!.left];
    const centrality = 1 - Math.abs(end - (left + right) / 2) / (right - left);
    return Math.min(end - left, right - start) < 3 * size ? 0 : (start - end) * centrality;
  };
  let cut = 1;
  for (let index = 2; index < strokes.length; index++) if (merit(index) > merit(cut)) cut = index;
  if (merit(cut) < 0.2 * size) return [piece];
  return [strokes.slice(0, cut), strokes.slice(cut)].flatMap((some) => cutAtSpaces(pieceOf(piece, some)));
}

const isLong = ({ left, right, size }: Piece) => right - left > PROSE_LINE * size;

/** Whether a long line carries on the paragraph of another. */
const carriesOn = (line: Piece, above: Piece) =>
  isLong(line) &&
  line.baseline > above.baseline + 0.7 * line.size &&
  line.baseline < above.baseline + 1.7 * line.size &&
  Math.abs(line.left - above.left) < 2.5 * line.size;

const countNumbers = (words: Span[]) => words.filter(({ text }) => NUMBER.test(text)).length;

/**
 * Reads the page from the top. Notes and small print under the results are often half of a page's text, so there a
 * paragraph is read only until a line of it proves to be prose. Above the results, one may give the date or the patient.
 */
export async function readPieces(sheet: Sheet, pieces: Piece[]) {
  const rows = rowsOf(pieces);
  const read = async (row: Piece[], index: number) =>
    (await Promise.all(cutAtSpaces(row[index]!).map((part) => readPiece(sheet, part, row[index - 1])))).flat();
  const long = pieces.filter(isLong);
  const mayBeProse = (piece: Piece, row: Piece[]) =>
    piece === row.at(-1) && long.some((line) => carriesOn(piece, line));
  // All that is sure to be needed is asked for at once, which keeps both cores busy.
  const early = await Promise.all(
    rows.map((row) => Promise.all(row.map((piece, index) => (mayBeProse(piece, row) ? undefined : read(row, index))))),
  );

  const words: Span[] = [];
  const prose: Piece[] = [];
  let resultRows = 0;
  for (const [level, row] of rows.entries()) {
    const inRow: Span[] = [];
    for (const [index, piece] of row.entries()) {
      // A long line beside a number is a cell of its row, such as a range with its conditions.
      const isSkipped = resultRows >= 2 && countNumbers(inRow) === 0 && prose.some((line) => carriesOn(piece, line));
      const inPiece = early[level]![index] ?? (isSkipped ? [] : await read(row, index));
      if (isLong(piece) && inPiece.filter(({ text }) => /\d/.test(text)).length < 2) prose.push(piece);
      inRow.push(...inPiece);
    }
    if (row.length >= 3 && countNumbers(inRow) > 0) resultRows++;
    words.push(...inRow);
  }
  return words;
}
