import type { Turns } from "../geometry";
import { frameOf, type PageFrame, type PdfPage } from "./page";
import { OUT_BYTES, type Pdfium } from "./pdfium";

const FILL_AND_STROKE = 2;
const INVISIBLE = 3;
const BOLD_NAME = /bold|black|heavy|demi|[-,]bd|cmbx/i;
/** Radians. Text at a steeper angle to the page's lines is a watermark, a stamp or a note in the margin. */
const MAX_SLANT = 0.1;
/** PDFium's stand-in for a hyphen that ends a line. */
const LINE_END_HYPHEN = 2;

/** What the characters of one text object share. */
export interface Style {
  font: number;
  size: number;
  bold: boolean;
  invisible: boolean;
}

export interface Glyph {
  text: string;
  left: number;
  right: number;
  baseline: number;
  style: Style;
  /** The file has a space before it. */
  spaced: boolean;
}

interface Run {
  style: Style;
  /** The direction of writing on the page as shown, in radians. */
  angle: number;
  start: number;
  end: number;
}

function isBoldFont(pdfium: Pdfium, font: number) {
  const length = pdfium.FPDFFont_GetBaseFontName(font, pdfium.out, OUT_BYTES);
  return length <= OUT_BYTES && BOLD_NAME.test(String.fromCharCode(...pdfium.bytes(pdfium.out, length)));
}

function readRuns(pdfium: Pdfium, text: number, frame: PageFrame) {
  const runs: Run[] = [];
  const boldFonts = new Map<number, boolean>();
  const zero = frame.place(0, 0);
  let [run, runObject]: [Run | undefined, number] = [undefined, 0];
  for (let index = 0, count = pdfium.FPDFText_CountChars(text); index < count; index++) {
    const object = pdfium.FPDFText_GetTextObject(text, index);
    if (!object || pdfium.FPDFText_IsGenerated(text, index)) continue;
    if (!run || object !== runObject) {
      pdfium.FPDFText_GetMatrix(text, index, pdfium.out);
      const [a, b, c, d] = [pdfium.float(0), pdfium.float(1), pdfium.float(2), pdfium.float(3)];
      const fontSize = pdfium.FPDFText_GetFontSize(text, index);
      const ahead = frame.place(a * fontSize, b * fontSize);
      const font = pdfium.FPDFTextObj_GetFont(object);
      if (!boldFonts.has(font)) boldFonts.set(font, isBoldFont(pdfium, font));
      const mode = pdfium.FPDFTextObj_GetTextRenderMode(object);
      const { out } = pdfium;
      const clear = pdfium.FPDFPageObj_GetFillColor(object, out, out, out, out + 4) && pdfium.integer(1) === 0;
      const style = {
        font,
        size: Math.abs((fontSize * (a * d - b * c)) / Math.hypot(a, b)),
        bold: mode === FILL_AND_STROKE || boldFonts.get(font)!,
        invisible: mode === INVISIBLE || (mode === 0 && Boolean(clear)),
      };
      run = { style, angle: Math.atan2(ahead.y - zero.y, ahead.x - zero.x), start: index, end: index };
      runObject = object;
      runs.push(run);
    }
    run.end = index + 1;
  }
  return runs;
}

const isLevelAfter = (turns: Turns, { angle }: Run) => Math.cos(angle + (turns * Math.PI) / 2) > Math.cos(MAX_SLANT);

function commonestTurns(runs: Run[]): Turns {
  const counts = [0, 1, 2, 3].map((turns) =>
    runs.reduce((count, run) => count + (isLevelAfter(turns, run) ? run.end - run.start : 0), 0),
  );
  return counts.indexOf(Math.max(...counts));
}

/** The characters that run the way most of the page's text does, in the frame where that text is upright. */
export function readGlyphs(page: PdfPage) {
  const { pdfium } = page;
  const text = pdfium.FPDFText_LoadPage(page.handle);
  try {
    const runs = readRuns(pdfium, text, frameOf(page, 0));
    const turns = commonestTurns(runs);
    const frame = frameOf(page, turns);
    const glyphs: Glyph[] = [];
    let spaced = false;
    for (const { style, start, end } of runs.filter((run) => isLevelAfter(turns, run))) {
      for (let index = start; index < end; index++) {
        const code = pdfium.FPDFText_GetUnicode(text, index);
        if (code === 0x20 || code === 0xa0 || code === 9 || code === 10 || code === 13) {
          spaced ||= !pdfium.FPDFText_IsGenerated(text, index);
          continue;
        }
        pdfium.FPDFText_GetLooseCharBox(text, index, pdfium.out);
        const corner = frame.place(pdfium.float(0), pdfium.float(1));
        const opposite = frame.place(pdfium.float(2), pdfium.float(3));
        pdfium.FPDFText_GetCharOrigin(text, index, pdfium.out, pdfium.out + 8);
        const { x: left, y: baseline } = frame.place(pdfium.double(0), pdfium.double(1));
        if (left < -style.size || left > frame.width || baseline < 0 || baseline > frame.height + style.size) continue;
        const isHyphen = code === LINE_END_HYPHEN && pdfium.FPDFText_IsHyphen(text, index);
        const character = isHyphen ? "-" : code > 0x10ffff ? "\ufffd" : String.fromCodePoint(code);
        glyphs.push({ text: character, left, right: Math.max(corner.x, opposite.x), baseline, style, spaced });
        spaced = false;
      }
    }
    return { glyphs, frame, turns };
  } finally {
    pdfium.FPDFText_ClosePage(text);
  }
}
