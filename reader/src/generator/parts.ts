import type { Report } from "./family";
import type { Result } from "./results";
import { BOLD, GREY, RED, RULE, TINT, type Sheet, type Style } from "./sheet";
import { drawTable, type Column, type Table } from "./table";
import { answersFor } from "./template";

/** A title, a relative width, and the template of its cells. */
export type ColumnSpec = [string, number, string, Partial<Column<Result>>?];

export const RIGHT = { align: "right" } as const;
export const CENTRE = { align: "center" } as const;
export const WRAPS = { wraps: true };
export const FAINT = { style: () => ({ scale: 0.85, colour: GREY }) };

export const NAME: ColumnSpec = ["{Test}", 34, "{name}"];
export const VALUE: ColumnSpec = ["{Result}", 14, "{value}"];
export const FLAG: ColumnSpec = ["{Flag}", 7, "{flag}"];
export const UNIT: ColumnSpec = ["{Unit}", 14, "{unit}"];
export const RANGE: ColumnSpec = ["{Range}", 24, "{range}"];

interface ResultTable extends Partial<Omit<Table<Result>, "columns" | "below" | "answers">> {
  below?: string;
  hasTitles?: boolean;
  /** The earlier values are as much the subject of the table as the latest. */
  isHistory?: boolean;
}

export function resultTable(report: Report, specs: ColumnSpec[], options: ResultTable = {}) {
  const { sheet, random, fill, accent, sections, isoDate } = report;
  const { below = "", hasTitles = true, isHistory, ...table } = options;
  const emphasis = random.chance(0.5) || /courier|mono/.test(sheet.paper.typeface) ? BOLD : { ...BOLD, colour: RED };
  const columns = specs.map(([title, width, template, extra]) => ({
    title: fill(title),
    width,
    wraps: /name\}/.test(template),
    cell: (row: Result) => fill(template, row),
    style: (row: Result) => (/\{(value|flag)\}/.test(template) && row.ifFlagged === "" ? emphasis : {}),
    ...extra,
  }));
  const templates = [...specs.map(([, , template]) => template), below];
  drawTable(sheet, hasTitles ? sections : [{ title: "", rows: allResults(report) }], {
    columns,
    accent,
    look: random.pick(["plain", "ruled", "grid", "zebra", "banded"]),
    below: (row) => fill(below, row),
    answers: (row) => answersFor(row, templates, isHistory ? isoDate : undefined),
    ...table,
  });
}

/** A template at a share of the width. */
type Piece = [number, string, (Style & { leaderTo?: number })?];

interface ResultBlocks {
  /** A template for the line that opens a panel, in which "#" is its title. */
  heading?: string;
  /** Lines of space after each block. */
  gap?: number;
  isRuled?: boolean;
}

/** Prints each result as the same few lines, leaving out those that come to nothing. */
export function resultBlocks(report: Report, lines: Piece[][], { heading, gap = 0, isRuled }: ResultBlocks = {}) {
  const { sheet, fill, sections } = report;
  const templates = lines.flat().map(([, template]) => template);
  for (const { title, rows } of sections) {
    for (const [index, row] of rows.entries()) {
      const filled = lines.map((pieces) =>
        pieces.map(([share, template, style = {}]) => {
          const [text, width] = [fill(template, row), sheet.width * ((style.leaderTo ?? 1) - share)];
          const led = text && style.leaderTo ? sheet.withLeader(text, width - 4, style) : text;
          return {
            x: sheet.at(share),
            style,
            texts: led ? sheet.wrap(led, style.align ? Infinity : width, style) : [],
          };
        }),
      );
      const heights = filled.map((pieces) => Math.max(...pieces.map(({ texts }) => texts.length)));
      const opening = index === 0 && heading ? fill(heading).replace("#", title) : "";
      sheet.makeRoomForResult(heights.reduce((sum, height) => sum + height, opening ? 4 : 0));
      if (opening) sheet.paragraph(`\n${opening}`, BOLD);
      for (const [line, pieces] of filled.entries()) {
        for (const { x, style, texts } of pieces) texts.forEach((text, below) => sheet.text(text, x, style, below));
        sheet.down(heights[line]);
      }
      sheet.record(answersFor(row, templates));
      sheet.down(gap / 2);
      if (isRuled) sheet.rule();
      sheet.down(gap / 2);
    }
  }
}

export const allResults = ({ sections }: Report) => sections.flatMap(({ rows }) => rows);

/** Adds a specimen to names, as in "Serum sodium". The bare name stays a right answer. */
export function renameResults(report: Report, rename: (result: Result) => string) {
  for (const result of allResults(report)) Object.assign(result, { name: rename(result), bareName: result.name });
}

export const chunks = <Item>(items: Item[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** How far along a gauge a position lies, when the range takes up its middle half. */
export const gaugeShare = (position: number) => Math.min(0.98, 0.25 + position / 2);

export function drawGauge(sheet: Sheet, { position, range }: Result, x: number, width: number, colour = RULE) {
  if (position === undefined || range === undefined) return;
  const y = sheet.y + sheet.lineHeight / 2;
  sheet.box(x, y - 3, width, 6, { fill: TINT, border: RULE });
  sheet.box(x + width / 4, y - 3, width / 2, 6, { fill: colour });
  sheet.box(x + width * gaugeShare(position) - 1, y - 4.5, 2.5, 9, { fill: position < 0 || position > 1 ? RED : 0 });
}

export const gaugeColumn = ({ sheet }: Report, title = ""): ColumnSpec => [
  title,
  22,
  "",
  { ...CENTRE, draw: (row, x, width) => drawGauge(sheet, row, x, width) },
];

/** A column for each date, the oldest first. In `cell`, "@" stands for the path to that date's measurement. */
export const dateColumns = (count: number, cell: string, extra: ColumnSpec[3] = RIGHT): ColumnSpec[] =>
  Array.from({ length: count }, (_, index) => {
    const visit = count - 2 - index;
    const [title, path] = visit < 0 ? ["{collected}", ""] : [`{visit${visit}}`, `earlier.${visit}.`];
    return [title, 13, cell.replaceAll("@", path), extra];
  });

/** A table of fixed text, with no results in it. The first line holds the titles, and " | " parts the cells. */
export function textTable({ sheet, fill }: Report, lines: string[], look: Table<string[]>["look"] = "grid") {
  const [titles = [], ...rows] = lines.map((line) => fill(line).split(" | "));
  const columns = titles.map((title, index) => ({ title, width: 1, cell: (row: string[]) => row[index] ?? "" }));
  drawTable(sheet, [{ title: "", rows }], { columns, look });
}
