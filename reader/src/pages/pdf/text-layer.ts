import type { Word } from "../../types";
import { clamp, type Rectangle, type Size } from "../geometry";
import { readGlyphs } from "./glyphs";
import { drawnContent, type PdfPage } from "./page";
import { wordsOf } from "./words";

const BANDS = 60;
/** A picture with this many words printed over it is the report's background. A stamp on a scan has fewer. */
const WORDS_ON_STATIONERY = 100;
const UNMAPPED = /[\p{Cc}\p{Co}\p{Cn}\ufffd]/u;

/** Long runs of consonants, signs inside a word and sudden capitals: what shuffled letters give and language does not. */
function isUnpronounceable(word: string) {
  const letters = word.normalize("NFD").replace(/\p{M}/gu, "");
  if (/^[\xa1-\xff]{4}/.test(word)) return true;
  // Other alphabets are not judged.
  if (/[^\P{L}\p{Script=Latin}]/u.test(letters)) return false;
  return /(?<![a-z])[b-df-hj-np-tv-xz]{5}|[b-df-hj-np-tv-xz]{7}|q[a-tv-z]|[a-z][#$%\\^`{|}~+=;<>@?[\]]+[a-z]|[#$%\\^`{|}~@]{2}/i.test(
    letters,
  );
}

/** Whether the words are what a font's broken character map gives: unmapped codes, or one letter for another. */
export function isNonsense(words: string[]) {
  const share = (some: string[], test: (word: string) => boolean) =>
    some.filter(test).length / Math.max(some.length, 8);
  // Bullets, rules and leading dots say nothing either way.
  const varied = words.filter((word) => new Set(word).size > 1);
  const long = varied.filter((word) => word.length >= 5 && !/^[\d\s.,:/()<>-]+$/.test(word));
  return (
    share(varied, (word) => UNMAPPED.test(word)) > 0.1 ||
    share(long, isUnpronounceable) > 0.2 ||
    share(long, (word) => !/\p{L}{2}/u.test(word)) > 0.6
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
