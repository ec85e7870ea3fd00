import { PDFDocument, StandardFonts, type PDFFont, type PDFPage, type PDFPageDrawTextOptions } from "pdf-lib";
import type { PageWords, Word } from "../types";
import { save, withDocument } from "./pdf/document";
import { render, withPage } from "./pdf/page";
import { copyIn } from "./pdf/pdfium";
import { pictureOf } from "./picture/pixels";

export const ROWS = [
  ["Haemoglobin", "13.6", "g/dL", "12.0-15.5"],
  ["Platelet count", "251", "K/uL", "150-400"],
  ["Basophils", "1", "%", "0-2"],
  ["Troponin", "<0.01", "ng/mL", "<0.04"],
  ["Creatinine", "0.87", "mg/dL", "0.60-1.10"],
  ["Monocytes", "7", "%", "2-10"],
];
export const LINES = ROWS.map((cells) => cells.join(" "));

export type Write = (text: string, x: number, y: number, options?: PDFPageDrawTextOptions) => void;
type Draw = (write: Write, page: PDFPage, bold: PDFFont) => unknown;

/** A PDF with one small page for each drawing. */
export async function pdfOf(...drawings: Draw[]) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const bold = await document.embedFont(StandardFonts.HelveticaBold);
  for (const draw of drawings) {
    const page = document.addPage([420, 300]);
    await draw((text, x, y, options) => page.drawText(text, { x, y, font, size: 10, ...options }), page, bold);
  }
  return document.save();
}

export function drawTable(write: Write) {
  ROWS.forEach((cells, row) =>
    cells.forEach((cell, column) => write(cell, [30, 170, 240, 320][column]!, 220 - 20 * row)),
  );
}

/** A PDF's first page as a sharp pipeline. */
export async function photoOf(pdf: Uint8Array, longSide = 1100) {
  const pixels = await withDocument(pdf, (document) =>
    withPage(document, 0, async (page) => render(page, longSide, 0)),
  );
  return pictureOf(pixels!).pipeline().removeAlpha();
}

/** The words of each level, from left to right. */
export function linesOf({ words }: PageWords) {
  const lines: Word[][] = [];
  for (const word of words.toSorted((a, b) => a.bottom - b.bottom)) {
    if (word.bottom - (lines.at(-1)?.[0]?.bottom ?? -Infinity) > 0.5 * (word.bottom - word.top)) lines.push([]);
    lines.at(-1)!.push(word);
  }
  return lines.map((line) =>
    line
      .sort((a, b) => a.left - b.left)
      .map(({ text }) => text)
      .join(" "),
  );
}

/** A copy with an owner's password that forbids everything, and this one to open it. */
export const withPassword = (pdf: Uint8Array, password: string) =>
  withDocument(pdf, (document) => {
    const [user, owner] = [password, "owner"].map((text) => copyIn(document.pdfium, Buffer.from(text)));
    document.pdfium.EPDF_SetEncryption(document.handle, user!, owner!, 0);
    return save(document);
  });
