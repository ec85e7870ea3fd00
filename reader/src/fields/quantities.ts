import { is, type Draft, type Token } from "../layout/model";
import { commonMark, isAmbiguousNumeral, markProvenBy, markToRead, parseNumeral, type DecimalMark } from "./numbers";
import type { PrintedRange } from "./printed-ranges";
import { countsWholeCells } from "./units";

/** A row's numbers, read with one decimal mark. */
export interface Quantities {
  value: number | null;
  refLow: number | null;
  refHigh: number | null;
  /** A numeral whose separator nothing on the report explains. */
  ambiguousNumeral?: string;
}

const PADDED_NUMERALS = 6;
const SPECIFIC_GRAVITY = /^1[.,]0[0-6]\d$/;

const numeralsOf = (token: Token) => (is(token, "number") ? [token.text] : [token.low ?? [], token.high ?? []].flat());

/** How a report writes decimals, and whether it proves that or the locale was asked. */
export interface Notation {
  mark: DecimalMark;
  proven: boolean;
}

export function notationOf(drafts: Draft[], locale: string): Notation {
  const numerals = drafts.flatMap(({ fields, attached }) => [...fields, ...attached.flat()].flatMap(numeralsOf));
  const proven = commonMark(numerals);
  if (proven) return { mark: proven, proven: true };
  // No report has only thousands: it pads every number to three decimals.
  if (numerals.length >= PADDED_NUMERALS && numerals.every(isAmbiguousNumeral))
    return { mark: markToRead(numerals[0]!, "fraction"), proven: true };
  const isNeeded = numerals.some(isAmbiguousNumeral);
  return { mark: isNeeded && (1.5).toLocaleString(locale).includes(",") ? "," : ".", proven: false };
}

/** The decimal mark that a row's own numbers and unit show. */
function markOfRow(
  numerals: string[],
  ambiguous: string,
  unit: string | null,
  isOcr: boolean,
): DecimalMark | undefined {
  if (countsWholeCells(unit)) return markToRead(ambiguous, "whole");
  if (SPECIFIC_GRAVITY.test(ambiguous) && (!unit || /^k?g\/m?l$/i.test(unit))) return markToRead(ambiguous, "fraction");
  // OCR confuses points and commas, so there any decimals in the row make these decimals too.
  const hasDecimals = numerals.some((numeral) => /[.,]\d\d?$|^0[.,]/.test(numeral));
  if (isOcr && hasDecimals) return markToRead(ambiguous, "fraction");
  const proven = commonMark(numerals);
  // `150-1,200` does not prove a mark, but only one reading makes it a range.
  const [, low = "", high = ""] = numerals;
  const isWholeLow = !markProvenBy(low) && !isAmbiguousNumeral(low) && Number(low) >= 100;
  return (
    proven ??
    (isWholeLow && isAmbiguousNumeral(high) && Number(low) > parseFloat(high) + 1
      ? markToRead(high, "whole")
      : undefined)
  );
}

/** Gives a row's open numerals one separator, whichever OCR made of each. */
const spelledLike = (numeral: string, model: string) =>
  isAmbiguousNumeral(numeral) ? numeral.replace(/[.,]/, markToRead(model, "fraction")) : numeral;

export function quantitiesOf(
  value: Token,
  range: PrintedRange | undefined,
  unit: string | null,
  notation: Notation,
): Quantities {
  const numerals = [is(value, "number") ? value.text : "", range?.low ?? "", range?.high ?? ""];
  const ambiguous = numerals.find(isAmbiguousNumeral);
  const isOcr = value.cell.line.page.source === "ocr";
  const ownMark = ambiguous ? markOfRow(numerals, ambiguous, unit, isOcr) : undefined;
  const mark = ownMark ?? notation.mark;
  const [number = null, refLow = null, refHigh = null] = numerals.map((numeral) =>
    numeral ? parseNumeral(isOcr && ambiguous ? spelledLike(numeral, ambiguous) : numeral, mark) : null,
  );
  const isWhole = (!range?.low || refLow !== null) && (!range?.high || refHigh !== null) && !range?.damaged;
  const limits =
    isWhole && (refLow ?? -Infinity) <= (refHigh ?? Infinity) ? { refLow, refHigh } : { refLow: null, refHigh: null };
  return { value: number, ...limits, ambiguousNumeral: ownMark || notation.proven ? undefined : ambiguous };
}
