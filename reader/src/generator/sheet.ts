import { degrees, PageSizes, PDFDocument, rgb, type PDFPage } from "pdf-lib";
import { embedFonts, type Fonts, type Typeface } from "./fonts";
import type { Answer, KeyRow } from "./key";

export interface Style {
  bold?: boolean;
  /** A multiple of the sheet's type size. */
  scale?: number;
  colour?: number;
  align?: "left" | "center" | "right";
  angle?: number;
}

export interface Paper {
  typeface: Typeface;
  size: number;
  /** Line height, as a multiple of the type size. */
  leading: number;
  dimensions: [number, number];
  margin: number;
  rowsPerPage?: number;
  /** Pages past this one are torn off, along with their answers. */
  lastPage?: number;
}

export const { A4, Letter: LETTER } = PageSizes;
export const [BLACK, GREY, RULE, TINT, WHITE, RED] = [0x111111, 0x484d52, 0xb9bec4, 0xeef1f4, 0xffffff, 0xb3261e];
export const SMALL = { scale: 0.82, colour: GREY };
export const BOLD: Style = { bold: true };

const ink = (hex: number) => rgb((hex >> 16) / 255, ((hex >> 8) & 255) / 255, (hex & 255) / 255);

/** Pages written from the top down, with a cursor, that note on which page each result lands. */
export class Sheet {
  y = 0;
  left: number;
  right: number;
  /** Draws the top of each page after the first. */
  runningHead = () => {};
  /** Draws the foot of each page, once their number is known. */
  runningFoot?: (page: number, pages: number) => void;
  private page!: PDFPage;
  private rowsOnPage = 0;
  private readonly rows: KeyRow[] = [];

  static async open(paper: Paper) {
    const document = await PDFDocument.create({ updateMetadata: false });
    return new Sheet(paper, document, await embedFonts(document, paper.typeface));
  }

  private constructor(
    readonly paper: Paper,
    private readonly document: PDFDocument,
    private readonly fonts: Fonts,
  ) {
    this.left = paper.margin;
    this.right = paper.dimensions[0] - paper.margin;
    this.newPage();
  }

  get width() {
    return this.right - this.left;
  }

  get lineHeight() {
    return this.paper.size * this.paper.leading;
  }

  private get bottom() {
    return this.paper.dimensions[1] - this.paper.margin - 24;
  }

  /** The x at a share of the width between the margins. */
  at(share: number) {
    return this.left + share * this.width;
  }

  down(lines = 1) {
    this.y += lines * this.lineHeight;
  }

  newPage() {
    this.page = this.document.addPage(this.paper.dimensions);
    this.y = this.paper.margin;
    this.rowsOnPage = 0;
    this.runningHead();
  }

  /** Turns the page unless so many more lines fit, and tells whether it did. */
  keepTogether(lines: number) {
    const isFull = this.y + lines * this.lineHeight > this.bottom;
    if (isFull) this.newPage();
    return isFull;
  }

  /** As `keepTogether`, for the lines of a result, which also count towards `rowsPerPage`. */
  makeRoomForResult(lines: number) {
    return this.keepTogether(this.rowsOnPage >= (this.paper.rowsPerPage ?? Infinity) ? Infinity : lines);
  }

  record(answers: Answer[]) {
    this.rowsOnPage++;
    this.rows.push(...answers.map((answer) => ({ page: this.document.getPageCount(), ...answer })));
  }

  measure(text: string, { bold, scale = 1 }: Style = {}) {
    return this.fonts[bold ? "bold" : "regular"].widthOf(text) * this.paper.size * scale;
  }

  wrap(text: string, width: number, style?: Style) {
    return text.split("\n").flatMap((paragraph) =>
      paragraph.split(" ").reduce<string[]>((lines, word) => {
        const longer = `${lines.at(-1)} ${word}`;
        const fits = lines.length > 0 && this.measure(longer, style) <= width;
        return fits ? lines.with(-1, longer) : [...lines, word];
      }, []),
    );
  }

  withLeader(text: string, width: number, style?: Style) {
    const dots = Math.floor((width - this.measure(`${text} `, style)) / this.measure(".", style) - 0.01);
    return dots > 1 ? `${text} ${".".repeat(dots)}` : text;
  }

  /** Writes on the cursor's line, or some lines below it, and leaves the cursor where it is. */
  text(text: string, x: number, style: Style = {}, linesBelow = 0) {
    if (!text) return;
    const { bold, scale = 1, colour = BLACK, align = "left", angle = 0 } = style;
    const baseline = this.y + (linesBelow + 0.5) * this.lineHeight + 0.35 * this.paper.size;
    this.page.drawText(text, {
      x: align === "left" ? x : x - this.measure(text, style) / (align === "right" ? 1 : 2),
      y: this.page.getHeight() - baseline,
      font: this.fonts[bold ? "bold" : "regular"].font,
      size: this.paper.size * scale,
      color: ink(colour),
      rotate: degrees(angle),
    });
  }

  /** Writes wrapped text from a share of the width to the right margin, and moves below it. */
  paragraph(text: string, style: Style = {}, indent = 0) {
    const x = this.at({ left: indent, center: 0.5, right: 1 }[style.align ?? "left"]);
    for (const line of this.wrap(text, this.width * (1 - indent), style)) {
      this.keepTogether(1);
      this.text(line, x, style);
      this.down(style.scale ?? 1);
    }
  }

  box(x: number, y: number, width: number, height: number, { fill, border }: { fill?: number; border?: number }) {
    this.page.drawRectangle({
      x,
      y: this.page.getHeight() - y - height,
      width,
      height,
      ...(fill !== undefined && { color: ink(fill) }),
      ...(border !== undefined && { borderColor: ink(border), borderWidth: 0.5 }),
    });
  }

  /** A box from margin to margin, over the next lines. */
  band(lines: number, colours: { fill?: number; border?: number }) {
    this.box(this.left, this.y, this.width, lines * this.lineHeight, colours);
  }

  rule(colour = RULE, thickness = 0.5) {
    this.box(this.left, this.y, this.width, thickness, { fill: colour });
  }

  async finish() {
    const pages = Math.min(this.document.getPageCount(), this.paper.lastPage ?? Infinity);
    for (const [index, page] of this.document.getPages().slice(0, pages).entries()) {
      this.page = page;
      this.y = this.bottom + 6;
      this.runningFoot?.(index + 1, pages);
    }
    while (this.document.getPageCount() > pages) this.document.removePage(pages);
    return { pdf: await this.document.save(), pages, rows: this.rows.filter((row) => row.page <= pages) };
  }
}
