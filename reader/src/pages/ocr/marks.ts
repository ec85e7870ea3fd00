import type { Piece } from "./ink";
import { spansOf } from "./profile";
import type { Character } from "./recognise";
import { sample, type Sheet } from "./sample";

/** Pixels per font size, across and down. */
const ACROSS = 32;
const DOWN = 20;

/** How wide the space between two digits' tops is, in font sizes, and how dark its centre is at two heights. */
function spaceBetween(sheet: Sheet, { baseline, size, paper, ink }: Piece, from: number, to: number) {
  const area = {
    left: from - 0.2 * size,
    right: to + 0.2 * size,
    top: baseline - 0.9 * size,
    bottom: baseline + 0.1 * size,
  };
  const width = Math.ceil(((area.right - area.left) / size) * ACROSS);

  const darkness = sample(sheet, area, { width, height: DOWN }).data.map(
    (brightness) => (paper - brightness) / (paper - ink),
  );
  const rowAt = (row: number) => darkness.subarray(row * width, (row + 1) * width);
  // The digits' own height, since the piece's is a pixel or two out where it has brackets or descenders.
  const contrasts = Array.from({ length: DOWN }, (_, row) => Math.max(...rowAt(row)) - Math.min(...rowAt(row)));
  const digits = spansOf(DOWN, (row) => contrasts[row]! > 0.4 * Math.max(...contrasts)).find(
    (rows) => rows.to - rows.from > 0.45 * DOWN,
  );
  if (!digits) return undefined;
  const darkest = (column: number, upper: number, lower: number) => {
    const [first, last] = [upper, lower].map(
      (share) => digits.from + Math.round(share * (digits.to - digits.from)),
    ) as [number, number];
    return Math.max(...Array.from({ length: last - first }, (_, row) => darkness[(first + row) * width + column]!));
  };
  const tops = Array.from({ length: width }, (_, column) => darkest(column, 0, 0.4));
  const level = (Math.min(...tops) + Math.max(...tops)) / 2;
  const [space] = spansOf(width, (column) => tops[column]! < level)
    .filter((span) => span.from > 0 && span.to < width && Math.abs(span.from + span.to - width) < width - 0.5 * ACROSS)
    .sort((a, b) => b.to - b.from - (a.to - a.from));
  if (!space) return undefined;
  const centre = (space.from + space.to) >> 1;
  const at = (upper: number, lower: number) =>
    Math.max(...[-1, 0, 1].map((side) => darkest(centre + side, upper, lower))) - tops[centre]!;
  return { width: (space.to - space.from) / ACROSS, low: at(0.82, 1), middle: at(0.48, 0.66) };
}

/** The point or dash that the ink shows between two digits, if any. */
function markBetween(sheet: Sheet, piece: Piece, before: Character, after: Character, leastDash = 0.42) {
  const { width = 0, low = 0, middle = 0 } = spaceBetween(sheet, piece, before.x, after.x) ?? {};
  // A 1 and a 4 are narrow at the top. The 1's foot can pass for a point, and the 4's bar for a dash.
  const spare = (before.text === "1" || after.text === "1" ? 0.11 : 0) + (after.text === "4" ? 0.08 : 0);
  if (width > 0.3 + spare && low > 0.2 && low - middle > 0.2) return ".";
  return width > leastDash + spare && low < 0.25 && middle - low > 0.22 ? "-" : "";
}

const isDigit = (character?: Character) => /\d/.test(character?.text ?? "");

function pointsAround(characters: Character[], index: number) {
  const text = characters.map((character) => character.text).join("");
  return Number(/[.,]\d*$/.test(text.slice(0, index))) + Number(/^\d*[.,]\d/.test(text.slice(index)));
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
      const points = pointsAround(characters, index);
      // Digits with a point on each side are likely to be two numbers.
      const text = markBetween(sheet, piece, before, character, points === 2 ? 0.32 : undefined);
      const fits = text === "-" || (text === "." && points === 0);
      return fits
        ? [{ text, x: (before.x + character.x) / 2, confidence: character.confidence }, character]
        : [character];
    }
    if (!/[-. ]/.test(character.text) || !isDigit(after)) return [character];
    return [{ ...character, text: markBetween(sheet, piece, before, after) || character.text }];
  });
}
