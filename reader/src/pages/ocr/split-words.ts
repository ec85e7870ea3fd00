import { median } from "../geometry";
import type { Piece } from "./ink";
import type { Character } from "./recognise";

/** A word in the frame. */
export interface Span extends Pick<Piece, "left" | "right" | "baseline" | "size"> {
  text: string;
  confidence: number;
  secondRead?: string;
}

/** Characters with wide blanks of their own at the sides. */
const NARROW = /[1.,:;il()/|I'-]/g;

/** Shapes that print alike, settled by their neighbours. */
const respelled = (text: string) =>
  text
    .replace(/(?<=\p{L}\/d?)(?:[I1|/]|ll)(?=[)\]]?$)/u, "l")
    .replace(/(?<=\p{Ll}l)I|(?<=\p{Ll})I(?=\p{Ll})/gu, "l")
    .replace(/^l(?=[rnm][a-z]|g[AEGM])/, "I")
    .replace(/%6$/, "%")
    .replace(/(?<!\d)10~(?=\d{1,2}\/)/, "10^");

/** The blank nearest to where each character gives way to the next, or a point where their ink touches. */
function gapsBetween({ strokes }: Piece, characters: Character[]) {
  const gaps = characters.map(({ x }, index) => {
    const between = (x + (characters[index - 1]?.x ?? x)) / 2;
    return { left: between, right: between };
  });
  for (let index = 1; index < strokes.length; index++) {
    const [left, right] = [strokes[index - 1]!.right, strokes[index]!.left];
    const after = characters.findIndex(({ x }) => x >= (left + right) / 2);
    if (after > 0 && right - left > gaps[after]!.right - gaps[after]!.left) gaps[after] = { left, right };
  }
  return gaps;
}

/** The least blank, in font sizes, that parts two words, given whether the recogniser saw a space there. */
function leastSpace(pair: string, spaced: boolean, usualGap: number) {
  if (/^[\d.,:]{2}$/.test(pair)) return spaced ? usualGap + (/^\d\d$/.test(pair) ? 0.12 : 0.2) : usualGap + 0.42;
  if (spaced) return 0.08;
  return usualGap + 0.16 + 0.07 * (pair.match(NARROW)?.length ?? 0);
}

/** The recogniser drops many spaces and adds a few, so the ink has the last word on where words part. */
export function splitWords(piece: Piece, read: Character[]): Span[] {
  const { baseline, size } = piece;
  const characters = read.filter(({ text }) => text !== " ");
  const gaps = gapsBetween(piece, characters);
  const widths = gaps.map(({ left, right }) => (right - left) / size);
  const usualGap = widths.length > 4 ? Math.min(0.25, median(widths.slice(1))) : 0.12;
  const words: Span[] = [];
  characters.forEach((character, index) => {
    const { text, confidence } = character;
    const word = words.at(-1);
    const spaced = read[read.indexOf(character) - 1]?.text === " ";
    if (word && widths[index]! < leastSpace(word.text.at(-1) + text, spaced, usualGap)) {
      word.text += text;
      word.confidence = Math.min(word.confidence, confidence);
    } else {
      if (word) word.right = gaps[index]!.left;
      words.push({
        text,
        left: word ? gaps[index]!.right : piece.left,
        right: piece.right,
        baseline,
        size,
        confidence,
      });
    }
  });
  return words.map((word) => ({ ...word, text: respelled(word.text) }));
}
