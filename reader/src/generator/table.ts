import type { Answer } from "./key";
import { BLACK, BOLD, RULE, SMALL, TINT, WHITE, type Sheet, type Style } from "./sheet";

export interface Column<Row> {
  title: string;
  /** Relative to the other columns. */
  width: number;
  align?: Style["align"];
  /** Otherwise the column widens to hold its longest line. */
  wraps?: boolean;
  /** Dots lead from the text to the next column. */
  leader?: boolean;
  cell: (row: Row) => string;
  style?: (row: Row) => Style;
  /** A graphic in the cell, given its left edge and width. */
  draw?: (row: Row, x: number, width: number) => void;
}

export interface Section<Row> {
  title: string;
  rows: Row[];
}

export interface Table<Row> {
  columns: Column<Row>[];
  look: "plain" | "ruled" | "grid" | "zebra" | "banded";
  accent?: number;
  header?: "each page" | "each section" | "once" | "none";
  /** Where the cells of a row sit when one of them wraps. */
  anchor?: "top" | "middle";
  /** Small print under a row, and the share of the width at which it starts. */
  below?: (row: Row) => string;
  belowIndent?: number;
  answers?: (row: Row) => Answer[];
}

const PADDING = 3;

/** Shares the width as asked, then widens the columns that are too tight at the cost of those with room. */
function placeColumns<Row>(sheet: Sheet, columns: Column<Row>[], rows: Row[]) {
  const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
  const needed = columns.map(({ title, cell, wraps }) => {
    const pieces = [...title.split(/\s/), ...rows.flatMap((row) => cell(row).split(wraps ? /\s/ : "\n"))];
    return Math.max(...pieces.map((piece) => sheet.measure(piece, BOLD))) + 2 * PADDING + 1;
  });
  const share = sheet.width / sum(columns.map(({ width }) => width));
  const room = columns.map(({ width }, index) => Math.max(0, width * share - needed[index]!));
  const roomKept = Math.max(0, sheet.width - sum(needed)) / (sum(room) || 1);
  const widths = needed.map((width, index) => width + room[index]! * roomKept);
  return columns.map((column, index) => ({
    ...column,
    x: sheet.left + sum(widths.slice(0, index)),
    width: widths[index]!,
  }));
}

export function drawTable<Row>(sheet: Sheet, sections: Section<Row>[], table: Table<Row>) {
  const { columns, look, accent = BLACK, header = "each page", belowIndent = 0.03 } = table;
  const placed = placeColumns(
    sheet,
    columns,
    sections.flatMap(({ rows }) => rows),
  );
  type Placed = (typeof placed)[number];

  const layOut = (content: (column: Placed) => [string, Style]) => {
    const cells = placed.map((column) => {
      const [text, style] = content(column);
      return { column, style, lines: sheet.wrap(text, column.width - 2 * PADDING, style) };
    });
    const height = Math.max(...cells.map(({ lines }) => lines.length));
    const draw = () => {
      for (const { column, style, lines } of cells) {
        const { x, width, align = "left" } = column;
        const anchorX = x + { left: PADDING, center: width / 2, right: width - PADDING }[align];
        const top = table.anchor === "middle" ? (height - lines.length) / 2 : 0;
        lines.forEach((line, index) => sheet.text(line, anchorX, { ...style, align }, top + index));
        if (look === "grid") sheet.box(x, sheet.y, width, height * sheet.lineHeight, { border: RULE });
      }
      sheet.down(height);
    };
    return { height, draw };
  };

  const drawHeader = () => {
    const titles = layOut(({ title }) => [
      title,
      { bold: true, scale: 0.9, colour: look === "banded" ? WHITE : BLACK },
    ]);
    if (look === "banded" || look === "grid") sheet.band(titles.height, { fill: look === "grid" ? TINT : accent });
    titles.draw();
    if (look !== "banded" && look !== "grid") sheet.rule(accent, 0.8);
  };

  const drawTitle = (title: string) => {
    if (look === "banded") sheet.band(1, { fill: TINT });
    else if (look !== "grid" || header === "each section") sheet.down(0.4);
    sheet.text(title, sheet.left + PADDING, { ...BOLD, colour: accent });
    sheet.down();
  };

  for (const [sectionIndex, { title, rows }] of sections.entries()) {
    for (const [index, row] of rows.entries()) {
      const cells = layOut((column) => {
        const [text, style = {}] = [column.cell(row), column.style?.(row)];
        return [column.leader ? sheet.withLeader(text, column.width - 2 * PADDING, style) : text, style];
      });
      const note = table.below?.(row) ?? "";
      const noteLines = note ? sheet.wrap(note, sheet.width * (1 - belowIndent), SMALL).length : 0;
      const opensSection = index === 0;
      const turned = sheet.makeRoomForResult(cells.height + noteLines + (opensSection ? 3.5 : 0));
      const opensTable = opensSection && sectionIndex === 0;
      if (header === "once" ? opensTable : header === "each page" && (opensTable || turned)) drawHeader();
      if (opensSection && title) drawTitle(title);
      if (header === "each section" && (opensSection || turned)) drawHeader();
      if (look === "zebra" && index % 2 === 0) sheet.band(cells.height, { fill: TINT });
      for (const column of placed) column.draw?.(row, column.x + PADDING, column.width - 2 * PADDING);
      cells.draw();
      sheet.record(table.answers?.(row) ?? []);
      if (note) {
        if (look === "grid") sheet.band(noteLines * SMALL.scale + 0.2, { border: RULE });
        sheet.paragraph(note, SMALL, belowIndent);
        sheet.down(0.2);
      }
      if (look === "ruled" || look === "banded") sheet.rule(RULE, 0.3);
    }
  }
  sheet.down(0.8);
}
