import type { PageWords, Word } from "../../types";
import { boxOf, lineAt, rectangleAround, sum, turnedSize, turnPoint, type Point, type Rectangle } from "../geometry";
import { workingGrey, type Picture, type Pixels } from "../picture/pixels";
import { findPieces } from "./find-pieces";
import type { Piece } from "./ink";
import { loadModels } from "./models";
import { readPieces } from "./read-pieces";
import type { Sheet } from "./sample";
import { survey, type Survey } from "./survey";

type Page = Omit<PageWords, "number">;

const KEPT_SURVEYS = 40;

/** An upload's pictures are drawn just before it is read, and both start from the same survey. */
const surveys = new Map<string, Survey>();

async function surveyOnce(key: string, grey: () => Promise<Pixels>) {
  if (!surveys.has(key)) surveys.set(key, await survey(await grey()));
  if (surveys.size > KEPT_SURVEYS) surveys.delete(surveys.keys().next().value!);
  return surveys.get(key)!;
}

export const warm = async () => void (await loadModels());

/** `key` names the picture's content. */
export const uprightTurns = async (picture: Picture, key: string) =>
  (await surveyOnce(key, () => workingGrey(picture))).turns;

const cornersOf = ({ left, top, right, bottom }: Rectangle): Point[] =>
  [left, right].flatMap((x) => [top, bottom].map((y) => ({ x, y })));

function isBlank({ data }: Pixels) {
  const paper = data[data.length >> 1]!;
  return (
    paper > 200 && data.reduce((marked, value) => marked + Number(Math.abs(value - paper) > 24), 0) < data.length / 2000
  );
}

/** A text layer's words, moved into the sheet's frame. */
function placeWritten({ words, width }: Page, { grey, frame }: Sheet): Word[] {
  const scale = grey.width / width;
  return words.map((word) => {
    const [start, end] = [word.left, word.right].map((x) =>
      frame.toFrame({ x: x * scale, y: word.bottom * scale }),
    ) as [Point, Point];
    return { ...word, left: start.x, right: end.x, top: start.y - (word.bottom - word.top) * scale, bottom: start.y };
  });
}

function isCovered({ left, right, baseline, size }: Piece, words: Word[]) {
  const middle = baseline - 0.3 * size;
  const over = words.filter(({ top, bottom }) => top < middle && middle < bottom);
  return (
    sum(over.map((word) => Math.max(0, Math.min(right, word.right) - Math.max(left, word.left)))) > 0.5 * (right - left)
  );
}

/** Sets the frame around the words, with a margin as a printed page has. */
function framed(words: Word[]): Page {
  const { left, top, right, bottom } = rectangleAround(words.flatMap(cornersOf));
  const margin = 0.06 * (right - left);
  const [dx, dy] = [margin - left, margin - top];
  return {
    source: "ocr",
    width: right + dx + margin,
    height: bottom + dy + margin,
    words: words.map((word) => ({
      ...word,
      left: word.left + dx,
      right: word.right + dx,
      top: word.top + dy,
      bottom: word.bottom + dy,
    })),
  };
}

/** Reads whatever `written`, a PDF's text layer for part of the page, leaves out. Gives null if the picture is illegible. */
export async function readPicture(picture: Picture, key: string, written?: Page): Promise<Page | null> {
  const grey = await workingGrey(picture);
  const surveyed = await surveyOnce(key, async () => grey);
  const { turns } = surveyed;
  const upright = turnedSize(grey, turns);
  const { sheet, pieces } = await findPieces(grey, surveyed);
  const known = written && turns === 0 ? placeWritten(written, sheet) : [];
  const spans = await readPieces(
    sheet,
    pieces.filter((piece) => !isCovered(piece, known)),
  );
  const words = spans.map(({ baseline, size, ...span }): Word => {
    const word = { ...span, ...lineAt(baseline, size) };
    const corners = cornersOf(word).map((corner) => turnPoint(sheet.frame.toPicture(corner), grey, turns));
    return { ...word, box: boxOf(rectangleAround(corners), upright) };
  });
  const legible = words.filter(({ text, confidence = 0 }) => text.length > 1 && confidence > 0.7);
  if (written && turns === 0 && !legible.some(({ text }) => /\d/.test(text))) return written;
  if (legible.length > 0.25 * words.length) return framed([...known, ...words]);
  return written ?? (isBlank(grey) ? { source: "ocr", ...upright, words: [] } : null);
}
