import type { Piece } from "./ink";
import type { Character } from "./recognise";

export interface Span {
  text: string;
  left: number;
  right: number;
  confidence: number;
}

/** The widest blank between two characters' centres. */
function gapBetween({ strokes }: Piece, from: number, to: number) {
  let widest = { left: (from + to) / 2, right: (from + to) / 2 };
  for (let index = 1; index < strokes.length; index++) {
    const [left, right] = [strokes[index - 1]!.right, strokes[index]!.left];
    const centre = (left + right) / 2;
    if (centre > from && centre <= to && right - left > widest.right - widest.left) widest = { left, right };
  }
  return widest;
}

export const log: unknown[] = [];
export function splitWords(piece: Piece, characters: Character[]): Span[] {
  const words: Span[] = [];
  let previous: Character | undefined;
  let spaced = false;
  for (const character of characters) {
    if (character.text === " ") {
      spaced = true;
      continue;
    }
    const word = words.at(-1);
    const gap = previous && gapBetween(piece, previous.x, character.x);
    const width = gap ? (gap.right - gap.left) / piece.size : 0;
    const numeric = previous && /^[\d.,:]{2}$/.test(previous.text + character.text);
    const narrow = previous && /[1.,:;il()/|I-]/.test(previous.text + character.text);
    if (word && (spaced ? width < (numeric ? 0.3 : 0.1) : width < (numeric ? 0.6 : narrow ? 0.42 : 0.28))) {
      word.text += character.text;
      word.confidence = Math.min(word.confidence, character.confidence);
    } else {
      if (word) word.right = gap!.left;
      words.push({
        text: character.text,
        left: gap?.right ?? piece.left,
        right: piece.right,
        confidence: character.confidence,
      });
    }
    [previous, spaced] = [character, false];
  }
  return words;
}
