import type { Word } from "../../types";
import { boxOf, lineAt, type Size } from "../geometry";
import type { Glyph } from "./glyphs";

// All in shares of the font size.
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

/** Some writers fake bold by printing a character or a word again, a hair to one side. */
const overprints = (again: Glyph, first: Glyph) =>
  again.text === first.text &&
  // The letters of a ligature such as "ff" share one place too, but they are drawn in one go.
  (again.style !== first.style || again.left !== first.left) &&
  Math.abs(again.left - first.left) <= OVERPRINT * first.style.size &&
  Math.abs(again.baseline - first.baseline) <= OVERPRINT * first.style.size;

interface Run {
  first: Glyph;
  last: Glyph;
  text: string;
  size: number;
  right: number;
  bold: boolean;
}

const continues = (run: Run, glyph: Glyph, size: number) =>
  !glyph.spaced &&
  glyph.left - run.right < WORD_GAP * size &&
  glyph.left >= run.last.left - 0.1 * size &&
  Math.abs(glyph.baseline - run.last.baseline) < 0.15 * size &&
  Math.abs(size - run.size) < 0.22 * Math.max(size, run.size);

function joinGlyphs(glyphs: Glyph[]) {
  const corrections = sizeCorrections(glyphs);
  const runs: Run[] = [];
  for (const glyph of glyphs) {
    const size = glyph.style.size * corrections.get(glyph.style.font)!;
    const run = runs.at(-1);
    if (run && overprints(glyph, run.last)) {
      run.bold = true;
    } else if (run && continues(run, glyph, size)) {
      run.text += glyph.text;
      run.last = glyph;
      run.right = Math.max(run.right, glyph.right);
    } else {
      runs.push({ first: glyph, last: glyph, text: glyph.text, size, right: glyph.right, bold: glyph.style.bold });
    }
  }
  return runs;
}

function dropRepeats(runs: Run[]) {
  const byText = new Map<string, Run[]>();
  return runs.filter((run) => {
    const twins = byText.get(run.text) ?? byText.set(run.text, []).get(run.text)!;
    const original = twins.find(({ first }) => overprints(run.first, first));
    if (original) original.bold = true;
    else twins.push(run);
    return !original;
  });
}

/** A space, a gap, or a change of size or level (a superscript) starts a new word. */
export function wordsOf(glyphs: Glyph[], frame: Size): Word[] {
  return dropRepeats(joinGlyphs(glyphs))
    .map(({ first: { left, baseline }, text, size, right, bold }) => {
      const place = { left, right, ...lineAt(baseline, size) };
      return { text: plainText(text), ...place, box: boxOf(place, frame), bold };
    })
    .filter(({ text }) => text);
}
