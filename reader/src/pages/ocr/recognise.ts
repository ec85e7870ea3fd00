import type { Piece } from "./ink";
import { loadModels } from "./models";
import { sample, type Sheet } from "./sample";

/** The recogniser gives one guess for every 8 pixels of a strip. */
const STEP = 8;

/** How a piece is shown to the recogniser. */
export interface Look {
  height: number;
  /** Pixels per font size, down and across. */
  tall: number;
  wide: number;
}

const look = (s: string) => {
  const [height, tall, wide] = s.split(",").map(Number) as [number, number, number];
  return { height, tall, wide };
};
export const QUICK: Look = look(process.env.QUICK ?? "48,36,30");
export const CAREFUL: Look = look(process.env.CAREFUL ?? "48,36,42");

export interface Character {
  text: string;
  /** Its centre in the frame, to within about a quarter of the font size. */
  x: number;
  confidence: number;
}

export const stats = { px: 0, ms: 0, calls: 0 };
export async function recognise(sheet: Sheet, piece: Piece, { height, tall, wide }: Look) {
  const { recogniser, alphabet } = await loadModels();
  const { size, baseline, paper, ink } = piece;
  const pixel = size / wide;
  const inkWidth = (piece.right - piece.left) / pixel;
  const width = Math.max(3, Math.ceil((inkWidth + +(process.env.PAD ?? 12)) / STEP)) * STEP;
  const left = piece.left - ((width - inkWidth) / 2) * pixel;
  const [middle, half] = [baseline - +(process.env.MID ?? 0.3) * size, (height / tall / 2) * size];
  const { data } = sample(
    sheet,
    { left, right: left + width * pixel, top: middle - half, bottom: middle + half },
    { width, height },
  );
  // Beyond the piece's own ink there may be a ruled line or a neighbour.
  const blank = Math.floor((width - inkWidth) / 2 - 0.08 * wide);
  const [W, K] = [+(process.env.W ?? 0.8), +(process.env.K ?? 1.4)];
  for (let at = 0; at < data.length; at++) {
    const column = at % width;
    const darkness = column < blank || column >= width - blank ? 0 : (paper - data[at]!) / (paper - ink);
    data[at] = Math.max(-1, Math.min(1, W - K * darkness));
  }
  const t0 = performance.now();
  const guesses = await recogniser(data, { width, height });
  stats.ms += performance.now() - t0;
  stats.px += (width * height) / 48;
  stats.calls++;

  const characters: Character[] = [];
  let previous = 0;
  for (let step = 0; step < guesses.length / alphabet.length; step++) {
    const odds = guesses.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    let best = 0;
    for (let index = 1; index < odds.length; index++) if (odds[index]! > odds[best]!) best = index;
    const [x, confidence] = [left + (step + 0.5) * STEP * pixel, odds[best]!];
    if (best !== 0 && best !== previous) characters.push({ text: alphabet[best]!, x, confidence });
    else if (best !== 0 && confidence > characters.at(-1)!.confidence)
      Object.assign(characters.at(-1)!, { x, confidence });
    previous = best;
  }
  return characters;
}
