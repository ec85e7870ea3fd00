import { roughly } from "../fields/numbers";
import { phraseAt } from "../languages/vocabulary";
import { overlapOf } from "./geometry";
import { phraseOf, wording, type Phrase } from "./phrases";

const LONE_NUMBER = /^[([]? ?-?\d[\d.,]*$/;
const OPEN_RANGE = /^[([]? ?\d[\d.,]* ?-$/;
const OPENING_SIGN = /^(?:[<>≤≥]=?|[([:])$/;
const LINK = /^(?:[-~àa]|to|bis)$/;
/** A number that does not start a range of its own. */
const LIMIT = /^\+?\d[\d.,]*(?![\d.,]| ?- ?\d)/;
const LONGEST_RANGE = 5;
/** In heights of the type. */
const WRAP_SPACING = 1.7;

const startsWithNumber = (phrase: Phrase) => /^[<>*+ ]*\d/.test(wording(phrase));

/** How many of the next phrases continue this one. A dash between two numbers may also be a flag or a sign. */
function continuations(line: Phrase[], index: number): number {
  const [text = "", next = "", third = ""] = [0, 1, 2].map((offset) => wording(line[index + offset]));
  if (OPENING_SIGN.test(text)) return next ? 1 : 0;
  const hasRange = line.some((phrase) => /\d ?- ?\d/.test(wording(phrase)));
  if (OPEN_RANGE.test(text)) return !hasRange && LIMIT.test(next) && roughly(text) < roughly(next) ? 1 : 0;
  if (!LONE_NUMBER.test(text)) return 0;
  const followsValue = line.slice(0, index).some(startsWithNumber);
  if (LINK.test(next) && LIMIT.test(third)) return followsValue || line.slice(index + 3).some(startsWithNumber) ? 2 : 0;
  const high = next.startsWith("-") ? next.slice(1).trim() : "";
  return followsValue && LIMIT.test(high) && roughly(text) < roughly(high) ? 1 : 0;
}

/** Limits set in columns of their own are still one range. */
function joinSpread(line: Phrase[]) {
  for (let index = 0; index < line.length; index++) {
    const count = continuations(line, index);
    if (count === 0) continue;
    const words = line.slice(index, index + count + 1).flatMap((phrase) => phrase.words);
    line.splice(index--, count + 1, phraseOf(words));
  }
}

function endsMidRange(phrase: Phrase, line: Phrase[]): boolean {
  const text = wording(phrase);
  // A dash after the first number of a row is its flag.
  const isValue = phrase === line.find(startsWithNumber) && /[\d/%]/.test(wording(line[line.indexOf(phrase) + 1]));
  if (phrase.words.length > LONGEST_RANGE || isValue) return false;
  if (/\d ?(?:-| (?:to|a|à|bis))$|^[<>≤≥]$/.test(text)) return true;
  const opening = text.length > 4 && phraseAt(text, 0);
  return opening
    ? opening.end === text.length && opening.terms.some((term) => term === "under" || term === "over")
    : false;
}

/** A narrow column breaks a range after its dash. The rest moves up to join it. */
function joinWrapped(line: Phrase[], linesBelow: Phrase[][]) {
  for (const [at, upper] of line.entries()) {
    if (!endsMidRange(upper, line)) continue;
    const isRest = (lower: Phrase) =>
      overlapOf(upper, lower) > 0 && lower.level - upper.level < WRAP_SPACING * upper.size && startsWithNumber(lower);
    const below = linesBelow.find((other) => other.some(isRest) && other.filter(startsWithNumber).length === 1);
    const [rest] = below?.splice(below.findIndex(isRest), 1) ?? [];
    if (rest) line[at] = { ...upper, words: [...upper.words, ...rest.words] };
  }
}

/** Makes one phrase of each range that is spread along a line or wrapped onto the next. */
export function mendRanges(lines: Phrase[][]) {
  lines.forEach(joinSpread);
  lines.forEach((line, index) => joinWrapped(line, lines.slice(index + 1, index + 3)));
}
