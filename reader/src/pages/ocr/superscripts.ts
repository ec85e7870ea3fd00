import { pieceOf, type Piece, type Stroke } from "./ink";
import { CAREFUL, recognise } from "./recognise";
import type { Sheet } from "./sample";
import type { Span } from "./split-words";

const SIZE = 0.65;
const RISE = 0.33;

const isRaised = ({ foot, reach }: Stroke) => foot > 0.25 && reach > 0.8;

/** Exponents and footnote numbers. The recogniser garbles them within a line, so each is read alone at its own size. */
export async function readSuperscripts(sheet: Sheet, piece: Piece): Promise<Span[]> {
  const runs: Stroke[][] = [];
  piece.strokes.forEach((stroke, index) => {
    const before = piece.strokes[index - 1];
    if (!before || !isRaised(stroke)) return;
    if (runs.at(-1)?.at(-1) === before) runs.at(-1)!.push(stroke);
    else if (!isRaised(before) && stroke.left - before.right < 0.5 * piece.size) runs.push([stroke]);
  });
  const found: Span[] = [];
  for (const strokes of runs) {
    const raised = {
      ...pieceOf(piece, strokes),
      size: SIZE * piece.size,
      baseline: piece.baseline - RISE * piece.size,
    };
    const { left, right, size, baseline } = raised;
    if (right - left < 0.22 * piece.size || right - left > 1.2 * piece.size) continue;
    const characters = await recognise(sheet, raised, CAREFUL);
    const text = characters
      .map((character) => character.text)
      .join("")
      .trim();
    const confidence = Math.min(...characters.map((character) => character.confidence));
    if (/^\d{1,3}$/.test(text) && confidence > 0.6) found.push({ text, left, right, size, baseline, confidence });
  }
  return found;
}
