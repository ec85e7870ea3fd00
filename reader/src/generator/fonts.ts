import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import fontkit from "@pdf-lib/fontkit";
import { isStandardFont, type PDFDocument, type PDFFont } from "pdf-lib";

/** Regular and bold. The first three are built into every PDF viewer and lack Polish, Turkish and arrows. */
const TYPEFACES = {
  helvetica: ["Helvetica", "Helvetica-Bold"],
  times: ["Times-Roman", "Times-Bold"],
  courier: ["Courier", "Courier-Bold"],
  sans: ["DejaVuSans", "DejaVuSans-Bold"],
  condensed: ["DejaVuSansCondensed", "DejaVuSansCondensed-Bold"],
  serif: ["DejaVuSerifCondensed", "DejaVuSerifCondensed-Bold"],
  mono: ["DejaVuSansMono", "DejaVuSansMono-Bold"],
} as const;

export type Typeface = keyof typeof TYPEFACES;
export type Fonts = Awaited<ReturnType<typeof embedFonts>>;

/** The embedded typeface that stands in for a built-in one where the text needs more letters. */
export const withAllLetters = (typeface: Typeface): Typeface =>
  (({ helvetica: "condensed", times: "serif", courier: "mono" }) as Record<string, Typeface>)[typeface] ?? typeface;

/** Measures letter by letter, since pdf-lib measures with kerning but draws without. */
function measured(font: PDFFont) {
  const widths: Record<string, number> = {};
  const widthOf = (text: string) =>
    [...text].reduce((width, letter) => width + (widths[letter] ??= font.widthOfTextAtSize(letter, 1)), 0);
  return { font, widthOf };
}

export async function embedFonts(document: PDFDocument, typeface: Typeface) {
  document.registerFontkit(fontkit);
  const embed = async (name: string) => {
    if (isStandardFont(name)) return document.embedFont(name);
    const file = createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
    return document.embedFont(await readFile(file), { subset: true, features: { liga: false } });
  };
  const [regular, bold] = TYPEFACES[typeface];
  return { regular: measured(await embed(regular)), bold: measured(await embed(bold)) };
}
