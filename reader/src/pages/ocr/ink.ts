import { clamp } from "../geometry";
import type { Cell } from "./frame";
import { sample, type Patch, type Sheet } from "./sample";

/** Pixels per font size at which ink is examined. */
const SCALE = 20;
/** The height of capitals and digits, in font sizes. */
const CAP_HEIGHT = 0.7;
/** In font sizes: how far past the detector's mark to look, and the gap that parts two pieces. */
const MARGIN = 1.4;
const PIECE_GAP = 1.1;
const INKED = 0.38;

/** Ink with blank columns on both sides: a character, or several that touch. */
export interface Stroke {
  left: number;
  right: number;
  /** How far up it reaches, from 0 at the baseline to 1 at the top of a capital. */
  reach: number;
}

/** Text on one baseline, with no wide gap or ruled line in it. */
export interface Piece {
  left: number;
  right: number;
  baseline: number;
  size: number;
  strokes: Stroke[];
  /** The brightness of what it is printed on, and of its ink. Light print on a dark ground has them reversed. */
  paper: number;
  ink: number;
}

interface Span {
  from: number;
  to: number;
}

function brightnessQuantiles({ data, width }: Patch, columns: Span, rows: Span, shares: number[]) {
  const counts = new Uint32Array(256);
  for (let row = rows.from; row < rows.to; row++) {
    for (let at = row * width + columns.from, end = row * width + columns.to; at < end; at++) counts[data[at]! | 0]!++;
  }
  let [level, seen] = [0, counts[0]!];
  return shares.map((share) => {
    while (level < 255 && seen <= share * (columns.to - columns.from) * (rows.to - rows.from)) seen += counts[++level]!;
    return level;
  });
}

/** The paper's brightness under each column, which follows shadows, and the ink's share of it. */
function tonesOf(patch: Patch, columns: Span, rows: Span) {
  const wider = { from: Math.max(0, rows.from - 4), to: Math.min(patch.height, rows.to + 4) };
  const [darkest = 0, usual = 0, lightest = 0] = brightnessQuantiles(patch, columns, wider, [0.03, 0.5, 0.97]);
  const reversed = lightest - usual > 1.5 * (usual - darkest) + 10;
  const papers = new Float32Array(patch.width);
  for (let from = 0; from < patch.width; from += SCALE / 2) {
    const around = { from: Math.max(0, from - SCALE / 2), to: Math.min(patch.width, from + SCALE) };
    papers.fill(brightnessQuantiles(patch, around, wider, [reversed ? 0.2 : 0.8])[0]!, from, from + SCALE / 2);
  }
  const [paper = 0] = brightnessQuantiles(patch, columns, wider, [reversed ? 0.2 : 0.8]);
  const [ink = 0] = brightnessQuantiles(patch, columns, rows, [reversed ? 0.97 : 0.03]);
  return { papers, paper, ink };
}

/** The rows from the top of the capitals to the baseline. Judged by changes along each row, which ruled lines lack. */
function textRows({ data, width, height }: Patch, columns: Span): Span {
  const changes = Array.from({ length: height }, (_, row) => {
    let total = 0;
    for (let at = row * width + columns.from, end = row * width + columns.to - 2; at < end; at++) {
      total += (data[at + 2]! - data[at]!) ** 2;
    }
    return total;
  });
  const floor = Math.min(...changes);
  const core = changes.slice(height / 2 - 4, height / 2 + 4).toSorted((a, b) => a - b)[5]! - floor;
  const level = (row: number) => (changes[row]! - floor) / core;
  let [from, to] = [height / 2 - 2, height / 2 + 2];
  const rises = (row: number, inner: number) => level(inner) < 0.2 && level(row) > level(inner) * 1.5;
  while (from > 1 && level(from - 1) > 0.06 && !rises(from - 1, from)) from--;
  while (to < height - 1 && level(to) > 0.28) to++;
  return { from, to };
}

function spansOf(length: number, holds: (index: number) => boolean) {
  const spans: Span[] = [];
  for (let index = 0; index < length; index++) {
    if (!holds(index)) continue;
    if (spans.at(-1)?.to === index) spans.at(-1)!.to++;
    else spans.push({ from: index, to: index + 1 });
  }
  return spans;
}

/** Finds the pieces of text in and just beside a cell. With `known`, the cell is blank paper beside that piece. */
export function piecesIn(sheet: Sheet, cell: Cell, known?: Piece): Piece[] {
  const step = cell.size / SCALE;
  const margin = known ? 0 : MARGIN * SCALE;
  const width = Math.ceil((cell.right - cell.left) / step) + 2 * margin;
  const [left, top] = [cell.left - margin * step, cell.middle - SCALE * step];
  const patch = sample(
    sheet,
    { left, top, right: left + width * step, bottom: top + 2 * SCALE * step },
    { width, height: 2 * SCALE },
  );
  const columns = known ? { from: 0, to: width } : { from: margin - 4, to: width - margin + 4 };
  const rows = known
    ? { from: SCALE - (CAP_HEIGHT * SCALE) / 2, to: SCALE + (CAP_HEIGHT * SCALE) / 2 }
    : textRows(patch, columns);
  const tones = tonesOf(patch, columns, rows);
  const { paper, ink } = known ?? tones;
  if (Math.abs(paper - ink) < 12) return [];

  const darkness = (column: number, row: number) => {
    const ground = tones.papers[column]!;
    const contrast = (paper - ink) * (paper > ink ? Math.max(0.4, ground / paper) : 1);
    return (ground - patch.data[clamp(row, 0, patch.height - 1) * width + column]!) / contrast;
  };
  const capHeight = rows.to - rows.from;
  const isRule = (column: number) => {
    for (let row = rows.from - Math.ceil(0.3 * capHeight); row < rows.to + 0.45 * capHeight; row++) {
      const near = Math.max(
        darkness(Math.max(0, column - 1), row),
        darkness(column, row),
        darkness(Math.min(width - 1, column + 1), row),
      );
      if (near < 0.25) return false;
    }
    return true;
  };
  const firstInk = Array.from({ length: width }, (_, column) => {
    for (let row = rows.from; row < rows.to; row++) if (darkness(column, row) > INKED) return row;
    return rows.to;
  });
  const ruled = firstInk.map((row, column) => row < rows.to && isRule(column));
  const size = (capHeight * step) / CAP_HEIGHT;

  const groups: Span[][] = [];
  for (const span of spansOf(width, (column) => firstInk[column]! < rows.to && !ruled[column])) {
    if (span.to - span.from <= 2 && (ruled[span.from - 1] || ruled[span.to])) continue;
    const last = groups.at(-1)?.at(-1);
    const joins =
      last && (span.from - last.to) * step < PIECE_GAP * size && !ruled.slice(last.to, span.from).includes(true);
    if (joins) groups.at(-1)!.push(span);
    else groups.push([span]);
  }
  return groups
    .filter((spans) => spans.at(-1)!.to > columns.from && spans[0]!.from < columns.to)
    .map((spans) => {
      const strokes = spans.map(({ from, to }) => ({
        left: left + from * step,
        right: left + to * step,
        reach: (rows.to - Math.min(...firstInk.slice(from, to))) / capHeight,
      }));
      return {
        left: strokes[0]!.left,
        right: strokes.at(-1)!.right,
        baseline: top + rows.to * step,
        size,
        strokes,
        paper,
        ink,
      };
    });
}
