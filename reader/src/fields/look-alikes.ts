import { labelLike } from "../languages/vocabulary";
import type { Word } from "../types";

/** One spelling for the dashes, the full-width forms that OCR gives, and the ligatures of a text layer. */
export function plainCharacters(text: string): string {
  if (/^[!-~]*$/.test(text)) return text;
  return text
    .replace(/[\uFF01-\uFF5E\uFB00-\uFB06]/g, (character) => character.normalize("NFKC"))
    .replace(/[\u2010-\u2015\u2212\u00AD一]/g, "-")
    .replace(/[⩽≦]/g, "≤")
    .replace(/[⩾≧]/g, "≥")
    .replace(/[\s\u200B\uFEFF]/g, "");
}

const DIGITS: Record<string, string> = { O: "0", o: "0", l: "1", I: "1" };
const NUMERAL_WITH_LETTERS = /^[(<>]?(?=.*\d)(?=.*[OolI])(?:[\dOolI]+[.,-])*[\dOolI]*[\dOo]\)?$/;

/** Puts digits for the letters in a word such as `1O.5`. What was read stays as the second read, to raise a doubt. */
export function repairDigits(word: Word): Word {
  if (word.text.length < 3 || !NUMERAL_WITH_LETTERS.test(word.text)) return word;
  return { ...word, text: word.text.replace(/[OolI]/g, (letter) => DIGITS[letter]!), secondRead: word.text };
}

/** Restores a label with one misread letter, such as `Vatue` or `Collction`. */
export function repairLabel(word: Word): Word {
  const [letters] = /^\p{L}{5,}/u.exec(word.text) ?? [];
  const label = letters && labelLike(letters);
  return label ? { ...word, text: word.text.replace(letters, label) } : word;
}
