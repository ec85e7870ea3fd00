import type { Piece } from "./ink";
import { QUICK, recognise } from "./recognise";
import type { Sheet } from "./sample";
import { splitWords } from "./split-words";

export async function readPieces(sheet: Sheet, pieces: Piece[]) {
  const words = [];
  for (const piece of pieces) {
    const { baseline, size } = piece;
    words.push(...splitWords(piece, await recognise(sheet, piece, QUICK)).map((word) => ({ ...word, baseline, size })));
  }
  return words;
}
