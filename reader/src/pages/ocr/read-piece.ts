import { clamp, sum } from "../geometry";
import { pieceOf, type Piece } from "./ink";
import { restoreMarks } from "./marks";
import { CAREFUL, QUICK, recognise, type Character, type Look } from "./recognise";
import type { Sheet } from "./sample";
import { splitWords, type Span } from "./split-words";
import { readSuperscripts } from "./superscripts";

/** In the picture's pixels. Under this font size the recogniser drops marks more often than the ink invents them. */
const SMALL_PRINT = 16;

/** One look's characters, as the recogniser gave them and with what the ink adds. */
interface Attempt {
  read: Character[];
  characters: Character[];
}

const isWithin = ({ left, right }: Span, x: number, slack: number) => x > left - slack && x < right + slack;
/** In font sizes. */
const lengthOf = ({ left, right, size }: Piece | Span) => (right - left) / size;
const isBar = (word: Span) => /^[1Iil!|]$/.test(word.text) && lengthOf(word) < 0.22 && word.confidence < 0.75;
const textOf = (parts: { text: string }[]) =>
  parts
    .map(({ text }) => text)
    .join("")
    .replaceAll(" ", "");
const isNumber = ({ text }: Span) => /^\W*\d|\d\d/.test(text);
const numbersIn = (text: string) =>
  text
    .replaceAll(",", ".")
    .match(/[<>≤≥]?\d+(\.\d+)*/g)
    ?.join(" ");

function sureness({ read }: Attempt) {
  const printed = read.filter(({ text }) => text !== " " && text !== ".");
  return sum(printed.map(({ confidence }) => confidence)) / Math.max(1, printed.length);
}

/** Whether a glance may have got the word wrong: the recogniser is unsure, or there is ink that no character accounts for. */
function needsCare(word: Span, piece: Piece, glance: Attempt) {
  const isShort = lengthOf(piece) < 4;
  // A whole number may be a decimal that has lost its point.
  if (isShort && /^[<>]?\d{2,5}$/.test(word.text)) return true;
  if (!isNumber(word) && !isShort) return sureness(glance) < 0.8;
  const xs = glance.characters
    .filter(({ text, x }) => text !== " " && isWithin(word, x, 0.15 * word.size))
    .map(({ x }) => x);
  const unexplained = Math.max(Math.min(...xs) - word.left, word.right - Math.max(...xs));
  const strokes = piece.strokes.filter(({ left }) => isWithin(word, left, 0.01 * word.size));
  return (
    word.confidence < (isNumber(word) ? 0.8 : 0.55) ||
    unexplained > 0.62 * word.size ||
    (/[\dilrt]/.test(word.text) && strokes.length > word.text.replace("%", "0/0").length)
  );
}

/** What to report, and the reading that the user should be told of where there is another worth believing. */
function weigh({ size }: Piece, chosen: Attempt, other: Attempt) {
  const differ = (a: Character[], b: Character[]) => numbersIn(textOf(a)) !== numbersIn(textOf(b));
  const { characters, read } = chosen;
  if (differ(characters, read) && differ(characters, other.read)) {
    return size < SMALL_PRINT ? { characters, rival: read } : { characters: read, rival: characters };
  }
  const isContested = differ(characters, other.characters) && sureness(other) > sureness(chosen) - 0.15;
  return { characters, rival: isContested ? other.characters : [] };
}

function withSecondRead(word: Span, rival: Character[]): Span {
  const secondRead = textOf(rival.filter(({ x }) => isWithin(word, x, 0.15 * word.size))).replace(/[Oo]/g, "0");
  return secondRead && isNumber(word) && numbersIn(secondRead) !== numbersIn(word.text)
    ? { ...word, secondRead }
    : word;
}

/** The words before, between and after a piece's superscripts. */
function wordsAround(superscripts: Span[], piece: Piece, characters: Character[]) {
  return [{ right: -Infinity }, ...superscripts].flatMap(({ right: left }, index) => {
    const right = superscripts[index]?.left ?? Infinity;
    const strokes = piece.strokes.filter((stroke) => stroke.left >= left && stroke.right <= right);
    return strokes.length > 0
      ? splitWords(
          pieceOf(piece, strokes),
          characters.filter(({ x }) => x > left && x < right),
        )
      : [];
  });
}

/** Long pieces, which are mostly words, are squeezed as far as leaves each letter room for a guess and a silence. */
function glanceAt(piece: Piece): Look {
  const length = lengthOf(piece);
  return { ...QUICK, wide: clamp((15 * piece.strokes.length) / length, length > 5 ? 26 : QUICK.wide, 34) };
}

/** Reads a piece at a glance, and again with care if the glance leaves any doubt. */
export async function readPiece(sheet: Sheet, piece: Piece, previous?: Piece): Promise<Span[]> {
  if (piece.dash) return splitWords(piece, [{ text: "-", x: piece.left, confidence: 1 }]);
  const superscripts = await readSuperscripts(sheet, piece);
  const attempt = async (look: Look, lead?: Piece): Promise<Attempt> => {
    const all = await recognise(sheet, piece, look, lead);
    const read = all.filter(({ x }) => !superscripts.some((raised) => isWithin(raised, x, 0.08 * piece.size)));
    return { read, characters: restoreMarks(sheet, piece, read) };
  };
  const quick = await attempt(glanceAt(piece));
  let words = wordsAround(superscripts, piece, quick.characters);
  if (piece.undetected && !words.some(({ text, confidence }) => confidence > 0.5 && /[\w%]/.test(text))) return [];
  // What a glance makes nothing of, at this length, is a logo, a barcode or a signature.
  if (sureness(quick) < 0.3 && lengthOf(piece) > 5) return [];

  const inkDisagrees = textOf(quick.read) !== textOf(quick.characters);
  if (words.length === 0 || inkDisagrees || words.some((word) => needsCare(word, piece, quick))) {
    const careful = await attempt(
      CAREFUL,
      previous && lengthOf(piece) < 2 && lengthOf(previous) < 4 ? previous : undefined,
    );
    const [chosen, other] = sureness(quick) > sureness(careful) + 0.1 ? [quick, careful] : [careful, quick];
    if (sureness(chosen) < (piece.undetected ? 0.75 : 0.4)) return [];
    const { characters, rival } = weigh(piece, chosen, other);
    words = wordsAround(superscripts, piece, characters).map((word) => withSecondRead(word, rival));
  }
  return [...words.filter((word) => !isBar(word)), ...superscripts].sort((a, b) => a.left - b.left);
}
