import { CAP_HEIGHT, type Piece } from "./ink";
import { spansOf } from "./profile";
import type { Character } from "./recognise";
import { sample, type Sheet } from "./sample";

const SCALE = 32;
/** The space between two digits is cut into this many layers, from the top of the digits to the baseline. */
const LAYERS = 10;

/** How wide the space between two characters' tops is, in font sizes, and how dark its middle is at two heights. */
function spaceBetween(sheet: Sheet, { baseline, size, paper, ink }: Piece, from: number, to: number) {
  const [left, right] = [from - 0.2 * size, to + 0.2 * size];
  const width = Math.ceil(((right - left) / size) * SCALE);
  const { data } = sample(
    sheet,
    { left, right, top: baseline - CAP_HEIGHT * size, bottom: baseline },
    { width, height: LAYERS },
  );
  const darkest = (column: number, layers: number[]) =>
    Math.max(...layers.map((layer) => (paper - data[layer * width + column]!) / (paper - ink)));
  const tops = Array.from({ length: width }, (_, column) => darkest(column, [0, 1, 2, 3]));
  const level = (Math.min(...tops) + Math.max(...tops)) / 2;
  const [space] = spansOf(width, (column) => tops[column]! < level)
    .filter((span) => span.from > 0 && span.to < width && Math.abs(span.from + span.to - width) < width - 0.5 * SCALE)
    .sort((a, b) => b.to - b.from - (a.to - a.from));
  if (!space) return { width: 0, low: 0, middle: 0 };
  const centre = (space.from + space.to) >> 1;
  const ground = tops[centre]!;
  const at = (layers: number[]) => Math.max(...[-1, 0, 1].map((side) => darkest(centre + side, layers))) - ground;
  return { width: (space.to - space.from) / SCALE, low: at([8, 9]), middle: at([5, 6]) };
}

/** The point or dash that the ink shows between two digits, if any. */
function markBetween(sheet: Sheet, piece: Piece, before: Character, after: Character) {
  const { width, low, middle } = spaceBetween(sheet, piece, before.x, after.x);
  // A 1 is narrow at the top, and its foot can pass for a point.
  const least = before.text === "1" || after.text === "1" ? 0.41 : 0.3;
  if (width > least && low > 0.2 && low - middle > 0.2) return ".";
  return width > 0.42 && low < 0.25 && middle - low > 0.22 ? "-" : "";
}

const isDigit = (character?: Character) => /\d/.test(character?.text ?? "");

function hasPointNear(characters: Character[], index: number) {
  const text = characters.map((character) => character.text).join("");
  return /[.,]\d*$/.test(text.slice(0, index)) || /^\d*[.,]\d/.test(text.slice(index));
}

/**
 * Blur makes the recogniser drop a decimal point or a dash, or take one for the other, and stay confident. The space
 * that the mark takes up still shows, so this puts it back.
 */
export function restoreMarks(sheet: Sheet, piece: Piece, characters: Character[]) {
  return characters.flatMap((character, index) => {
    const [before, after] = [characters[index - 1]!, characters[index + 1]!];
    if (!isDigit(before)) return [character];
    if (isDigit(character)) {
      const text = markBetween(sheet, piece, before, character);
      const fits = text === "-" || (text === "." && !hasPointNear(characters, index));
      return fits
        ? [{ text, x: (before.x + character.x) / 2, confidence: character.confidence }, character]
        : [character];
    }
    if (!/[-. ]/.test(character.text) || !isDigit(after)) return [character];
    return [{ ...character, text: markBetween(sheet, piece, before, after) || character.text }];
  });
}
