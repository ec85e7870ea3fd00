import type { Word } from "../../types";
import { clamp, type Rectangle, type Size } from "../geometry";
import { readGlyphs } from "./glyphs";
import { drawnContent, type PdfPage } from "./page";
import { wordsOf } from "./words";

const BANDS = 60;
/** A picture with this many words printed over it is the report's background. A stamp on a scan has fewer. */
const WORDS_ON_STATIONERY = 100;
const UNMAPPED = /[\p{Cc}\p{Co}\p{Cn}\ufffd]/u;
const VOWEL = /[aeiouy]/;

/** Whether the letters are what a font's broken character map gives: unmapped codes, or one letter for another. */
export function isNonsense(words: string[]) {
  const share = (some: string[], test: (word: string) => boolean) =>
    some.filter(test).length / Math.max(some.length, 8);
  if (share(words, (word) => word.length > 1 && UNMAPPED.test(word)) > 0.1) return true;
  const long = words.filter((word) => word.length >= 5 && !/\d|^(.)\1+$|^[\p{P}\p{S}]+$/u.test(word));
  const isUnpronounceable = (word: string) => {
    const letters = word.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
    // Only the Latin alphabet is judged.
    if (/[^\P{L}\p{Script=Latin}]/u.test(letters)) return false;
    return (
      (!VOWEL.test(letters) && !letters.includes("/")) ||
      /[b-df-hj-np-tv-xz]{6}|q[^u]|[#$%\\^`{|}~+=;<>][a-z]{2}|[^\0-\x7f]{3}/.test(letters)
    );
  };
  return (
    share(long, isUnpronounceable) > 0.25 ||
    (words.length > 20 && share(words, (word) => /[\p{L}\d]/u.test(word)) < 0.3)
  );
}

function bandsUnder(areas: Rectangle[], { height }: Size) {
  const bands = new Set<number>();
  const bandAt = (y: number) => clamp(Math.floor((y / height) * BANDS), 0, BANDS - 1);
  for (const { top, bottom } of areas) for (let band = bandAt(top); band <= bandAt(bottom); band++) bands.add(band);
  return bands;
}

/** Whether so much of the page is pictures with no text on them that results may be among them. */
function hasBarePictures(pictures: Rectangle[], words: Word[], frame: Size) {
  const written = bandsUnder(words, frame);
  const isStationery = ({ top, bottom }: Rectangle) =>
    words.filter((word) => word.top > top && word.bottom < bottom).length >= WORDS_ON_STATIONERY;
  const wide = pictures.filter((picture) => picture.right - picture.left > 0.3 * frame.width && !isStationery(picture));
  const bare = [...bandsUnder(wide, frame)].filter((band) => !written.has(band)).length;
  return bare >= BANDS / 8 && bare > 0.6 * written.size;
}

/**
 * The words that a page's text layer can be trusted for, and whether they are the whole page. Invisible text is never
 * trusted: it is a scanner's own OCR, or something that the user could not check against the page.
 */
export function readTextLayer(page: PdfPage) {
  const { glyphs, frame, turns } = readGlyphs(page);
  const visible = glyphs.filter(({ style }) => !style.invisible);
  const found = wordsOf(visible, frame);
  const { pictures, shapes, scanOnTop } = drawnContent(page, frame);
  const words = scanOnTop || isNonsense(found.map(({ text }) => text)) ? [] : found;
  // Print drivers can turn text into outlines, one shape for each letter or word.
  const mayBeOutlined = shapes > 100 && shapes > 2 * visible.length;
  const whole = words.length > 0 && !mayBeOutlined && !hasBarePictures(pictures, words, frame);
  return { words, whole, width: frame.width, height: frame.height, turns };
}
