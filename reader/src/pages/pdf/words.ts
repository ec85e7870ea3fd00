import type { Word } from "../../types";
import { boxOf, type Size } from "../geometry";
import type { Glyph } from "./glyphs";

// All in shares of the font size.
const ASCENT = 0.8;
const DESCENT = 0.2;
const WORD_GAP = 0.16;
const OVERPRINT = 0.09;
const USUAL_ADVANCE = 0.52;

/** The Symbol font's letters, which files often map to private code points. */
const SYMBOLS: Record<string, string> = {
  "\uf020": " ",
  "\uf02d": "-",
  "\uf03c": "<",
  "\uf03e": ">",
  "\uf061": "α",
  "\uf062": "β",
  "\uf067": "γ",
  "\uf06d": "µ",
  "\uf0a3": "≤",
  "\uf0ad": "↑",
  "\uf0af": "↓",
  "\uf0b1": "±",
  "\uf0b3": "≥",
  "\uf0b4": "×",
  "\u00ad": "-",
};

const plainText = (text: string) =>
  /^[!-~]*$/.test(text)
    ? text
    : text
        .replace(/[\u00ad\uf020-\uf0b4]/g, (symbol) => SYMBOLS[symbol] ?? symbol)
        .replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize("NFKC"))
        .replace(/[\s\p{Cf}]/gu, "")
        .normalize("NFC");

/** Bitmap fonts declare sizes in units of their own, so their true size is taken from their characters' widths. */
function sizeCorrections(glyphs: Glyph[]) {
  const advances = new Map<number, { widths: number; sizes: number }>();
  for (const { left, right, style } of glyphs) {
    const total = advances.get(style.font) ?? advances.set(style.font, { widths: 0, sizes: 0 }).get(style.font)!;
    total.widths += right - left;
    total.sizes += style.size;
  }
  const correction = (advance: number) => (advance > 2 || (advance > 0 && advance < 0.1) ? advance / USUAL_ADVANCE : 1);
  return new Map([...advances].map(([font, { widths, sizes }]) => [font, correction(widths / sizes)]));
}

/** Drops each character that repeats one in the same place, and gives back those that were thickened that way. */
function dropOverprints(glyphs: Glyph[]) {
  const thickened = new Set<Glyph>();
  const byColumn = new Map<number, Glyph[]>();
  const kept = glyphs.filter((glyph, index) => {
    const reach = OVERPRINT * glyph.style.size;
    const key = (x: number) => Math.floor(x / 4) * 0x10000 + glyph.text.charCodeAt(0);
    const isUnder = (other: Glyph) =>
      Math.abs(other.baseline - glyph.baseline) <= reach &&
      Math.abs(other.left - glyph.left) <= reach &&
      // The letters of a ligature such as "ff" share one place too.
      !(other === glyphs[index - 1] && other.style === glyph.style && other.left === glyph.left);
    const first =
      byColumn.get(key(glyph.left - reach))?.find(isUnder) ?? byColumn.get(key(glyph.left + reach))?.find(isUnder);
    if (first) thickened.add(first);
    else if (!byColumn.get(key(glyph.left))?.push(glyph)) byColumn.set(key(glyph.left), [glyph]);
    return !first;
  });
  return { kept, thickened };
}

/** Joins characters into words. A space, a gap, or a change of size or level (a superscript) starts a new one. */
export function wordsOf(glyphs: Glyph[], frame: Size): Word[] {
  const corrections = sizeCorrections(glyphs);
  const { kept, thickened } = dropOverprints(glyphs);
  const runs: { first: Glyph; last: Glyph; text: string; size: number; right: number }[] = [];
  for (const glyph of kept) {
    const size = glyph.style.size * corrections.get(glyph.style.font)!;
    const run = runs.at(-1);
    if (
      run &&
      !glyph.spaced &&
      glyph.left - run.right < WORD_GAP * size &&
      glyph.left >= run.last.left - 0.1 * size &&
      Math.abs(glyph.baseline - run.last.baseline) < 0.15 * size &&
      Math.abs(size - run.size) < 0.22 * Math.max(size, run.size)
    ) {
      run.text += glyph.text;
      run.last = glyph;
      run.right = Math.max(run.right, glyph.right);
    } else {
      runs.push({ first: glyph, last: glyph, text: glyph.text, size, right: glyph.right });
    }
  }
  return runs
    .map(({ first, text, size, right }) => {
      const place = {
        left: first.left,
        top: first.baseline - ASCENT * size,
        right,
        bottom: first.baseline + DESCENT * size,
      };
      return {
        text: plainText(text),
        ...place,
        box: boxOf(place, frame),
        bold: first.style.bold || thickened.has(first),
      };
    })
    .filter(({ text }) => text);
}
