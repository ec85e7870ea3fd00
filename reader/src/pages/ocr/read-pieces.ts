import { rowsOf } from "./find-pieces";
import { pieceOf, type Piece } from "./ink";
import { readPiece } from "./read-piece";
import type { Sheet } from "./sample";
import type { Span } from "./split-words";

/** In font sizes. The recogniser drops letters from strips much longer than those it was trained on. */
const LONGEST = 14;
/** In font sizes: about 55 letters with no wide gap. */
const PROSE_LINE = 24;
const RESULT = /^[<>]?\d{1,4}([.,]\d{1,3})?$/;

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

/** Whether this line and the next are set as one paragraph. */
const runsOn = (line: Piece, next: Piece) =>
  isLong(line) &&
  next.baseline > line.baseline + 0.7 * line.size &&
  next.baseline < line.baseline + 1.7 * line.size &&
  Math.abs(next.left - line.left) < 2.5 * line.size;

const isInParagraph = (piece: Piece, pieces: Piece[]) =>
  isLong(piece) && pieces.some((other) => isLong(other) && (runsOn(piece, other) || runsOn(other, piece)));

/**
 * Reads the page from the top. Paragraphs under the first results are notes and small print, often half of a page's
 * text, and are left unread. Those above may give the date and the patient.
 */
export async function readPieces(sheet: Sheet, pieces: Piece[]) {
  const words: Span[] = [];
  let resultRows = 0;
  for (const row of rowsOf(pieces)) {
    const found: Span[] = [];
    for (const [index, piece] of row.entries()) {
      // A long line after a result is a cell of its row: a range with its conditions, or a comment.
      const isCell = index > 0 && found.some(({ text }) => RESULT.test(text));
      if (resultRows >= 2 && !isCell && isInParagraph(piece, pieces)) continue;
      for (const part of cutAtSpaces(piece)) found.push(...(await readPiece(sheet, part)));
    }
    if (row.length >= 3 && found.some(({ text }) => RESULT.test(text))) resultRows++;
    words.push(...found);
  }
  return words;
}
