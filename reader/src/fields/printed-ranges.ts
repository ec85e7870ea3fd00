import { columnOf, roleAt } from "../layout/columns";
import { overlapOf } from "../layout/geometry";
import { BAND_TERMS, endsInColon, isFlag, isRange } from "../layout/kinds";
import { beside, byCell, has, is, mentions, type Cell, type Token } from "../layout/model";
import { roughly } from "./numbers";

/** A reference range with its limits as printed. */
export interface PrintedRange {
  tokens: Token[];
  low?: string;
  high?: string;
  /** The words that say whom or what it is for. */
  label: Token[];
  /** Set where nothing but their place says that the numbers are a range. */
  guessed?: boolean;
  /** Set where more digits run into it, as in `7-5 - 12.0`. */
  damaged?: boolean;
}

/** In heights of the type. */
const COLUMN_SLACK = 6;

/** `18-60 years` says whom a range is for. */
export const isAgeSpan = (token: Token) => isRange(token) && has(beside(token, 1), "years", "daysOrMonths");

/** Some forms write `4.5:6` for 4.5 to 6. */
const isColonRange = (token: Token) =>
  is(token, "ratio") &&
  token.cell.tokens.length <= 2 &&
  roughly(token.low) < roughly(token.high) &&
  (roleAt(token) === "range" || !/^\d\d?:\d\d/.test(token.text));

const isLimits = (token: Token) =>
  (isRange(token) && !isAgeSpan(token) && roleAt(token) !== "previous") || isColonRange(token);

const isLabel = (tokens: Token[] | undefined): tokens is Token[] =>
  tokens !== undefined && !tokens.some(isLimits) && mentions(tokens, ...BAND_TERMS);

/** Within a cell, labels either all lead their ranges or all follow them. */
function labelInCell(range: Token, tokens: Token[]): Token[] {
  const at = tokens.indexOf(range);
  const before = tokens.slice(tokens.findLastIndex((token, index) => index < at && isLimits(token)) + 1, at);
  const next = tokens.findIndex((token, index) => index > at && isLimits(token));
  const after = tokens.slice(at + 1, next < 0 ? undefined : next);
  const labelsLead = tokens.slice(0, tokens.findIndex(isLimits)).some((token) => is(token, "word") || isAgeSpan(token));
  if (!labelsLead) return after;
  return next >= 0 || mentions(before, ...BAND_TERMS) ? before : [...before, ...after];
}

/** A range's label is in its cell, beside it or above it, or is the heading that tells it from the next column. */
function labelOf(range: Token, run: Token[], above: Token[], isOwnLine: boolean): Token[] {
  const cells = byCell(run);
  const at = cells.findIndex((tokens) => tokens.includes(range));
  const inCell = labelInCell(range, cells[at]!);
  if (mentions(inCell, ...BAND_TERMS)) return inCell;

  // Beside a value, a lone "High" is its flag.
  const isOwnFlag = ([first]: Token[]) =>
    isOwnLine && isFlag(first) && !endsInColon(first!) && roleAt(first!) !== "range";
  const over = byCell(above).find((tokens) => overlapOf(tokens[0]!.cell, range) > 0);
  const nearby = [cells[at - 1], cells[at + 1], over].filter(isLabel).find((tokens) => !isOwnFlag(tokens));
  const hasSiblings =
    isOwnLine && run.some((token) => token.cell !== range.cell && isLimits(token) && roleAt(token) !== "value");
  return nearby ?? (hasSiblings ? columnOf(range)?.tokens : undefined) ?? inCell;
}

/** Limits in columns of their own, with no dash between them. */
function splitRange(run: Token[]): PrintedRange | undefined {
  const numbers = run.filter((token) => is(token, "number"));
  const [low, high] = (["low", "high"] as const).map((role) => numbers.find((token) => roleAt(token) === role));
  if (low ?? high) return { tokens: [low ?? [], high ?? []].flat(), low: low?.text, high: high?.text, label: [] };

  const spare = numbers.filter((token) => [undefined, "range"].includes(roleAt(token)) && !/^0\d/.test(token.text));
  const [first, second] = spare;
  if (first && second && spare.length === 2 && roughly(first.text) < roughly(second.text)) {
    return {
      tokens: spare,
      low: first.text,
      high: second.text,
      label: [],
      guessed: roleAt(first) !== "range" && !first.bracketed,
    };
  }
  // `- 35` is a range that is open below.
  const isOpen = first && (beside(first, -1)?.text === "-" || first.text.startsWith("-")) && spare.length === 1;
  return isOpen
    ? { tokens: [first], high: first.text.replace("-", ""), label: [], guessed: roleAt(first) !== "range" }
    : undefined;
}

/** The ranges among a result's tokens, line by line. The first line is the value's own. */
export function rangesIn(lines: Token[][], values: Token[]): PrintedRange[] {
  const ranges = lines.flatMap((run, index) =>
    run
      .filter((token) => isLimits(token) && !values.includes(token))
      .map((token): PrintedRange => {
        const above = index > 1 ? lines[index - 1]! : [];
        const damaged = /\d[-.,]$/.test(token.cell.text.slice(0, token.start));
        return {
          tokens: [token],
          low: token.low,
          high: token.high,
          damaged,
          label: labelOf(token, run, above, index === 0),
        };
      }),
  );
  const own = ranges.find(({ tokens }) => lines[0]!.includes(tokens[0]!));
  if (own && mentions(own.label, ...BAND_TERMS)) return ranges;
  // Where the row prints a range with no label, ranges outside its column belong to a note.
  const isInColumn = ({ cell }: Token, ownCell: Cell) =>
    cell.line === ownCell.line || Math.abs(cell.left - ownCell.left) < COLUMN_SLACK * cell.size;
  if (own) return ranges.filter(({ tokens }) => isInColumn(tokens[0]!, own.tokens[0]!.cell));
  const split = splitRange(lines[0]!.filter((token) => !values.includes(token)));
  return split ? [split, ...ranges] : ranges;
}
