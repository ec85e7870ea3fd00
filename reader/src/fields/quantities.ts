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

const SPECIFIC_GRAVITY = /^1[.,]0[0-6]\d$/;

const numeralsOf = (token: Token) => (is(token, "number") ? [token.text] : [token.low ?? [], token.high ?? []].flat());

/** The decimal mark that a report's results and ranges use. */
export const decimalMarkOf = (drafts: Draft[]) =>
  commonMark(drafts.flatMap(({ fields, attached }) => [...fields, ...attached.flat()].flatMap(numeralsOf)));

/** The decimal mark that a row's own numbers and unit show. */
function markOfRow(numerals: string[], ambiguous: string, unit: string | null): DecimalMark | undefined {
  if (countsWholeCells(unit)) return markToRead(ambiguous, "whole");
  if (SPECIFIC_GRAVITY.test(ambiguous) && (!unit || /^k?g\/m?l$/i.test(unit))) return markToRead(ambiguous, "fraction");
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

export function quantitiesOf(
  value: Token,
  range: PrintedRange | undefined,
  unit: string | null,
  reportMark: DecimalMark | undefined,
): Quantities {
  const numerals = [is(value, "number") ? value.text : "", range?.low ?? "", range?.high ?? ""];
  const ambiguous = numerals.find(isAmbiguousNumeral);
  const settled = ambiguous ? (markOfRow(numerals, ambiguous, unit) ?? reportMark) : ".";
  const mark = settled ?? ".";
  const [number = null, refLow = null, refHigh = null] = numerals.map((numeral) =>
    numeral ? parseNumeral(numeral, mark) : null,
  );
  const isWhole = (!range?.low || refLow !== null) && (!range?.high || refHigh !== null) && !range?.damaged;
  const limits =
    isWhole && (refLow ?? -Infinity) <= (refHigh ?? Infinity) ? { refLow, refHigh } : { refLow: null, refHigh: null };
  return { value: number, ...limits, ambiguousNumeral: settled ? undefined : ambiguous };
}
