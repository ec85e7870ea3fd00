import { clamp, sum } from "../geometry";
import type { Piece } from "./ink";
import { loadModels } from "./models";
import { sample, type Patch, type Sheet } from "./sample";

/** The recogniser gives one guess for every 8 pixels of a strip. */
const STEP = 8;
const PADDING = 14;
/** Tones on the recogniser's scale of -1 to 1. A harder contrast erases decimal points. */
const PAPER = 0.7;
const INK = -0.4;
const SHARPENING = 0.7;

/** How a piece is shown to the recogniser. */
export interface Look {
  height: number;
  /** Pixels per font size, down and across. */
  tall: number;
  wide: number;
}

/** Less than half the work of the careful look, and as good on sharp print. */
export const QUICK: Look = { height: 32, tall: 26, wide: 31 };
/** The height that the recogniser was trained on, stretched so that a decimal point gets a guess of its own. */
export const CAREFUL: Look = { height: 48, tall: 36, wide: 42 };

export interface Character {
  text: string;
  /** Its centre in the frame, to within about a quarter of the font size. */
  x: number;
  confidence: number;
}

/** Dark on light at one contrast, whatever the paper and the ink, with the piece's surroundings blanked. */
function strip(sheet: Sheet, { left, right, baseline, size, paper, ink }: Piece, { height, tall, wide }: Look) {
  const pixel = size / wide;
  const inkWidth = (right - left) / pixel;
  const width = Math.max(3, Math.ceil((inkWidth + PADDING) / STEP)) * STEP;
  const lead = (width - inkWidth) / 2;
  const start = left - lead * pixel;
  const [middle, half] = [baseline - 0.3 * size, (height / tall / 2) * size];
  const area = { left: start, right: start + width * pixel, top: middle - half, bottom: middle + half };
  const seen = sample(sheet, area, { width, height }).data;
  const [first, last] = [Math.max(0, Math.floor(lead - 0.2 * wide)), Math.min(width, lead + inkWidth + 0.2 * wide)];
  const reach = Math.round(0.07 * wide);
  const data = new Float32Array(seen.length).fill(PAPER);
  for (let row = 0; row < height; row++) {
    for (let column = first, at = row * width + first; column < last; column++, at++) {
      const beside = (seen[at - Math.min(reach, column)]! + seen[at + Math.min(reach, width - 1 - column)]!) / 2;
      const sharpened = seen[at]! + SHARPENING * (seen[at]! - beside);
      data[at] = clamp(PAPER + ((INK - PAPER) * (paper - sharpened)) / (paper - ink), -1, 1);
    }
  }
  return { patch: { data, width, height } satisfies Patch, start, stride: STEP * pixel };
}

const shapeOf = (text: string) => (text === "," ? "." : text === "I" ? "l" : text.toLowerCase());

function bestGuess(odds: Float32Array, alphabet: string[], weigh: (text: string) => number) {
  const likely = new Map<string, number>();
  for (let index = 0; index < odds.length; index++) {
    if (odds[index]! > 0.005) likely.set(alphabet[index]!, (likely.get(alphabet[index]!) ?? 0) + odds[index]!);
  }
  let best = { text: "", confidence: 0 };
  for (const [text, confidence] of likely)
    if (confidence * weigh(text) > best.confidence * weigh(best.text)) best = { text, confidence };
  // Doubt between look-alikes is for the words around them to settle, and another look would not lessen it.
  const alike = [...likely].filter(([text]) => shapeOf(text) === shapeOf(best.text));
  return { text: best.text, confidence: sum(alike.map(([, chance]) => chance)) };
}

/** The recogniser drops thin characters and spaces far more often than it invents them, so "nothing here" counts for less. */
const againstSilence = (text: string) => (text === "" ? 0.25 : text === " " ? 2 : 1);

/** With no neighbours to go by, it takes 0, 1 and % for letters, which seldom stand alone in a report. */
const forLoners = (text: string) => (text === "%" ? 16 : /\d/.test(text) ? 4 : 1);

function joined(first: Patch, second: Patch): Patch {
  const width = first.width + second.width;
  const data = new Float32Array(width * first.height);
  for (let row = 0; row < first.height; row++) {
    data.set(first.data.subarray(row * first.width, (row + 1) * first.width), row * width);
    data.set(second.data.subarray(row * second.width, (row + 1) * second.width), row * width + first.width);
  }
  return { data, width, height: first.height };
}

/** `lead` is shown before the piece and then ignored. A sign or a short unit is easier to read after its number. */
export async function recognise(sheet: Sheet, piece: Piece, look: Look, lead?: Piece) {
  const { recogniser, alphabet: letters } = await loadModels();
  const { patch, start, stride } = strip(sheet, piece, look);
  const shown = lead ? joined(strip(sheet, lead, look).patch, patch) : patch;
  const guesses = (await recogniser(shown)).subarray(((shown.width - patch.width) / STEP) * letters.length);
  const stepAt = (step: number) => guesses.subarray(step * alphabet.length, (step + 1) * alphabet.length);

  const isLone = piece.right - piece.left < 0.62 * piece.size;
  const alphabet = isLone ? letters.map((letter) => letter.replace(/[Oo]/, "0")) : letters;
  const plain = Array.from({ length: guesses.length / alphabet.length }, (_, step) =>
    bestGuess(stepAt(step), alphabet, (text) => (isLone ? forLoners(text) : 1)),
  );
  const characters: Character[] = [];
  let previous = "";
  plain.forEach((first, step) => {
    const second = first.text ? first : bestGuess(stepAt(step), alphabet, againstSilence);
    // A silence between two like characters is what makes them two.
    const guess = second.text === previous || second.text === plain[step + 1]?.text ? first : second;
    const character = { ...guess, x: start + (step + 0.5) * stride };
    if (guess.text && guess.text !== previous) characters.push(character);
    else if (guess.text && guess.confidence > characters.at(-1)!.confidence)
      characters[characters.length - 1] = character;
    previous = guess.text;
  });
  return characters;
}
