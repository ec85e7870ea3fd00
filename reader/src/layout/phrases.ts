import type { PageWords, Word } from "../types";
import { median } from "../weighing";
import { around, heightOf, levelOf, overlapOf, type Rect } from "./geometry";

/** Distances, in heights of the type. */
const WIDEST_SPACE = { text: 0.85, ocr: 0.95 };
const TOUCHING = 0.12;
const SAME_PHRASE_LEVEL = 0.3;
const SAME_LINE_LEVEL = 0.55;
/** A superscript is at most this share of its neighbour's height. */
const SMALL_TYPE = 0.85;
/** Type this many times the size of its neighbour, such as a watermark's, is not part of the same phrase. */
const LARGEST_STEP = 2.2;
/** Rules drawn in characters, and the dots that lead from a name to its value. */
const LEADER = /(?<!\d ?)\.{2,}|\.{4,}|\.{2,}(?! ?\d)|…+|_{2,}|[|│¦]|-{4,}|={3,}|^[.·_]$|[\uE000-\uF8FF]/g;

/** Neighbouring words, before their text is understood. */
export interface Phrase extends Rect {
  words: Word[];
  level: number;
  size: number;
}

/** The part of a word between two of its characters. */
function partOf(word: Word, start: number, end: number): Word {
  const pitch = (word.right - word.left) / word.text.length;
  return {
    ...word,
    text: word.text.slice(start, end),
    left: word.left + start * pitch,
    right: word.left + end * pitch,
  };
}

function withoutLeaders(word: Word): Word[] {
  if (word.text.search(LEADER) < 0) return [word];
  const parts = [...word.text.replace(LEADER, (leader) => " ".repeat(leader.length)).matchAll(/\S+/g)];
  return parts.map(({ 0: text, index }) => partOf(word, index, index + text.length));
}

const isRaised = (word: Word, base: Word) =>
  heightOf(word) < SMALL_TYPE * heightOf(base) && word.bottom < base.bottom - 0.15 * heightOf(base);

/** A raised word is an exponent or a charge, and joins its base; or it is a footnote or laboratory code, and goes. */
function addSuperscript(words: Word[], raised: Word) {
  const base = words.at(-1)!;
  const isPower = /(?<![\d.,])10$|\d[x×]10$/.test(base.text) && /^\d{1,2}$/.test(raised.text);
  const belongs = isPower || (/[mµμ]$/.test(base.text) && /^[23]$/.test(raised.text)) || /^\d?[+-]+$/.test(raised.text);
  const text = belongs ? `${base.text}${isPower ? "^" : ""}${raised.text}` : base.text;
  words[words.length - 1] = { ...base, text, right: raised.right };
}

/** Joins words that a change of type split, such as the three of `HbA₁c`. */
function addWord(words: Word[], word: Word, source: PageWords["source"]) {
  const last = words.at(-1)!;
  if (source === "ocr") words.push(word);
  else if (isRaised(word, last) && word.text.length <= 4 && !word.text.includes("/")) addSuperscript(words, word);
  else if (word.left - last.right > TOUCHING * heightOf(last) || /\d \d/.test(`${last.text} ${word.text}`))
    words.push(word);
  else words[words.length - 1] = { ...last, text: last.text + word.text, right: word.right };
}

export const wording = (phrase: Phrase | undefined) => phrase?.words.map(({ text }) => text).join(" ") ?? "";

export function phraseOf(words: Word[]): Phrase {
  return { ...around(words), words, level: median(words.map(levelOf))!, size: median(words.map(heightOf))! };
}

function follows(word: Word, last: Word, source: PageWords["source"]): boolean {
  const size = Math.max(heightOf(word), heightOf(last));
  const gap = word.left - last.right;
  const isOtherType = size > LARGEST_STEP * Math.min(heightOf(word), heightOf(last));
  if (isOtherType || gap > WIDEST_SPACE[source] * size || gap < -size / 2) return false;
  const offset = Math.abs(levelOf(word) - levelOf(last));
  return offset < (isRaised(word, last) && gap < size / 2 ? SAME_LINE_LEVEL : SAME_PHRASE_LEVEL) * size;
}

function phrasesOf({ words, source }: PageWords): Phrase[] {
  const runs: Word[][] = [];
  let open: Word[][] = [];
  for (const word of words.flatMap(withoutLeaders).sort((a, b) => a.left - b.left)) {
    const run = open.find((candidate) => follows(word, candidate.at(-1)!, source));
    if (run) addWord(run, word, source);
    else {
      open = open.filter((candidate) => word.left - candidate.at(-1)!.right < 3 * heightOf(candidate.at(-1)!));
      runs.push([word]);
      open.push(runs.at(-1)!);
    }
  }
  return runs.map(phraseOf);
}

const meanLevel = (line: Phrase[]) => line.reduce((sum, { level }) => sum + level, 0) / line.length;

/** Pairs of phrases that could share a line, the most nearly level first. */
function levelPairs(phrases: Phrase[]) {
  const pairs = [];
  for (const [index, a] of phrases.entries()) {
    for (let next = index + 1; next < phrases.length; next++) {
      const b = phrases[next]!;
      const offset = b.level - a.level;
      if (offset > a.size) break;
      const reach = (SAME_LINE_LEVEL * (a.size + b.size)) / 2;
      // A photo's lines drift, so of two equally level phrases the nearer counts for more.
      if (offset < reach) pairs.push({ a, b, reach, cost: offset - overlapOf(a, b) / 200 });
    }
  }
  return pairs.sort((x, y) => x.cost - y.cost);
}

/** A page's phrases, in lines from top to bottom and from left to right. */
export function phraseLines(page: PageWords): Phrase[][] {
  const phrases = phrasesOf(page).sort((a, b) => a.level - b.level);
  const lineWith = new Map(phrases.map((phrase) => [phrase, [phrase]]));
  for (const { a, b, reach } of levelPairs(phrases)) {
    const [upper, lower] = [lineWith.get(a)!, lineWith.get(b)!];
    if (upper === lower || Math.abs(meanLevel(upper) - meanLevel(lower)) > 1.2 * reach) continue;
    if (upper.some((one) => lower.some((other) => overlapOf(one, other) > reach))) continue;
    upper.push(...lower);
    for (const phrase of lower) lineWith.set(phrase, upper);
  }
  const lines = [...new Set(lineWith.values())].sort((a, b) => meanLevel(a) - meanLevel(b));
  return lines.map((line) => line.sort((a, b) => a.left - b.left));
}
