import { familiarity, isKnownTest } from "../fields/names";
import { best, median, weigh } from "../weighing";
import { nameIn, nameOf } from "./naming";
import { levelOf, overlapOf } from "./geometry";
import { isNumeric, isPlainWord, isRange, isUnit } from "./kinds";
import { byCell, has, is, lineOf, mentions, textOf, type Cell, type Draft, type Token } from "./model";

/** What speaks for and against two lines being one name. */
const WEIGHTS = {
  wholeIsKnown: 4,
  openBracket: 5,
  unfinished: 3,
  lowerCase: 1.5,
  tighterThanRows: 2,
  valueBetween: 3,
  firstLineFull: 1,
  unknownAlone: 1,
  /** A section's heading stands there too. */
  above: -1,
  firstLineShort: -2.5,
  otherType: -4,
  method: -7,
  alreadyKnown: -2,
  partIsKnown: -1,
  heading: -2,
  sentence: -6,
  label: -8,
  ownRow: -6,
  unit: -8,
};
const LEAST_SCORE = 1.75;
/** In heights of the type. */
const WIDEST_SPACING = 1.75;
const DEEPEST_INDENT = 3;
const MOST_LINES = 3;
/** In words. */
const LONGEST_PART = 5;

interface Table {
  /** The usual distance between rows. */
  pitch: number;
  drafts: Draft[];
}

/** Whether the second line's first word would have run past the column's longest name. */
function fullness(upper: Token[], lower: Token[], { drafts }: Table): number {
  const { cell } = upper[0]!;
  const siblings = drafts
    .flatMap(({ name }) => name.map(([first]) => first!.cell))
    .filter((other) => overlapOf(other, cell) > 0);
  const edge = Math.max(cell.right, ...siblings.map(({ right }) => right));
  const [word] = lower[0]!.words;
  return (cell.right + cell.size + word!.right - word!.left - cell.left) / (edge - cell.left);
}

/** Whether a cell starts a header, or a row whose result is blank. */
function startsRow({ line }: Cell, { fields, value }: Draft): boolean {
  const isBare = (token: Token) => isRange(token) && token.cell.tokens.every((other) => !is(other, "word"));
  const isHeader =
    line.columns.length === 0 && line.cells.length > 2 && line.tokens.every((token) => is(token, "word"));
  const own = fields.find((token) => token !== value && isBare(token));
  return isHeader || line.tokens.some((token) => own && isBare(token) && overlapOf(token, own) > 0);
}

function wrapScore(draft: Draft, part: Token[], table: Table): number {
  const isAbove = levelOf(part[0]!) < levelOf(draft.name[0]![0]!);
  const [upper, lower] = isAbove ? [part, draft.name[0]!] : [draft.name.at(-1)!, part];
  const [upperCell, lowerCell] = [upper[0]!.cell, lower[0]!.cell];
  const spacing = levelOf(lowerCell) - levelOf(upperCell);
  const size = Math.max(upperCell.size, lowerCell.size);
  const isInColumn = overlapOf(upperCell, lowerCell) > 0 && lowerCell.left - upperCell.left > -size;
  const isCentred = Math.abs(upperCell.left + upperCell.right - lowerCell.left - lowerCell.right) < size;
  if (spacing < size / 2 || spacing > WIDEST_SPACING * size) return -Infinity;
  if (!isCentred && (!isInColumn || lowerCell.left - upperCell.left > DEEPEST_INDENT * size)) return -Infinity;

  const [name, partText] = [nameOf(draft), textOf(part)];
  const isMethod =
    (mentions(part, "method", "remark", "otherHeading") && !/\([^)]*$/.test(upperCell.text)) || /: ?\S/.test(partText);
  const wholeIsKnown = !isMethod && isKnownTest(isAbove ? `${partText} ${name}` : `${name} ${partText}`);
  const full = fullness(upper, lower, table);
  const tolerance = upperCell.line.page.source === "ocr" ? 0.3 : 0.06;
  const valueRise = (levelOf(draft.value) - levelOf(upperCell)) / spacing;
  return weigh(WEIGHTS, {
    wholeIsKnown: wholeIsKnown && !(isAbove && isKnownTest(name) && full < 1),
    openBracket: /\([^)]*$/.test(upperCell.text) && /^[^(]*\)/.test(lowerCell.text),
    unfinished: /[-,/&]$/.test(upperCell.text) || (has(upper.at(-1), "connector") && /\p{Ll}$/u.test(upperCell.text)),
    lowerCase: /^\p{Ll}{2}/u.test(lowerCell.text),
    tighterThanRows: spacing < 0.88 * table.pitch,
    valueBetween: valueRise > 0.25 && valueRise < 0.75,
    firstLineFull: full >= 1,
    unknownAlone: familiarity(name) < 1,
    above: isAbove && upperCell.line.page.source === "ocr",
    firstLineShort: full < 0.85,
    otherType: upperCell.bold !== lowerCell.bold || Math.abs(upperCell.size - lowerCell.size) > tolerance * size,
    method: isMethod || (isAbove && partText.startsWith("(")),
    ownRow: startsRow(part[0]!.cell, draft),
    unit: part.every(isUnit) && (partText.includes("/") || !draft.fields.some(isUnit)),
    alreadyKnown: !wholeIsKnown && familiarity(name) === 1,
    partIsKnown: !wholeIsKnown && isKnownTest(partText),
    heading:
      (mentions(part, "blood", "urine") && !wholeIsKnown) ||
      (isAbove && (partText === partText.toUpperCase()) !== (name === name.toUpperCase())),
    label:
      has(part[0], "rangeHeading", "valueHeading") || (!part.some(isPlainWord) && part[0]!.cell.tokens.some(isRange)),
    sentence:
      part.filter((token) => is(token, "word")).length > LONGEST_PART || (part.length > 3 && partText.endsWith(".")),
  });
}

/** Adds to each draft's name the lines above or below that continue it, and not its method or section. */
export function joinWrappedNames(drafts: Draft[], fragments: Token[][]) {
  const levels = [...new Set(drafts.map((draft) => lineOf(draft).level))].sort((a, b) => a - b);
  const table = { drafts, pitch: median(levels.slice(1).map((level, at) => level - levels[at]!)) ?? 0 };
  let parts = fragments
    .map((fragment) => byCell(fragment)[0]!)
    .filter(
      (tokens) => tokens.some((token) => is(token, "word", "unit")) && !(isNumeric(tokens[0]) && is(tokens[1], "unit")),
    )
    .map(nameIn);
  for (let round = 1; round < MOST_LINES; round++) {
    parts = parts.filter((part) => {
      const owner = best(drafts, (draft) => wrapScore(draft, part, table), LEAST_SCORE);
      owner?.name.push(part);
      owner?.name.sort(([a], [b]) => a!.top - b!.top);
      return !owner;
    });
  }
}
