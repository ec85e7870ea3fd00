export type DecimalMark = "." | ",";

/** One separator with three digits after it: 1,250 is 1.25 in Berlin and 1250 in Boston. */
export const isAmbiguousNumeral = (numeral: string) => /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/.test(numeral);

const otherMark = (mark: string): DecimalMark => (mark === "." ? "," : ".");

/** The decimal mark that a numeral proves, as `0,27` and `1.250.000` both prove the comma. */
export function markProvenBy(numeral: string): DecimalMark | undefined {
  const marks = numeral.match(/[.,]/g) as DecimalMark[] | null;
  if (!marks || isAmbiguousNumeral(numeral)) return undefined;
  const last = marks.at(-1)!;
  return marks.length > 1 && marks.every((mark) => mark === last) ? otherMark(last) : last;
}

/** The decimal mark that most of these numerals prove. */
export function commonMark(numerals: string[]): DecimalMark | undefined {
  const proven = numerals.map(markProvenBy);
  const [points, commas] = [".", ","].map((mark) => proven.filter((found) => found === mark).length) as [
    number,
    number,
  ];
  if (points === commas) return undefined;
  return points > commas ? "." : ",";
}

/** The mark under which an ambiguous numeral has a fraction, or has none. */
export function markToRead(numeral: string, as: "fraction" | "whole"): DecimalMark {
  const mark = numeral.includes(",") ? "," : ".";
  return as === "fraction" ? mark : otherMark(mark);
}

const WELL_FORMED = /^[-+]?(?:\d*|\d{1,3}(?:[.,'’ ]\d{2,3})*[.,'’ ]\d{3})(?:[.,]\d+)?$/;

/** The mark matters only for an ambiguous numeral. Null for one that no convention explains, such as `1.2.3`. */
export function parseNumeral(numeral: string, mark: DecimalMark): number | null {
  if (/e/i.test(numeral)) return Number(numeral);
  const decimal = markProvenBy(numeral) ?? mark;
  const [whole = "", fraction = "0"] = numeral.split(decimal);
  if (!WELL_FORMED.test(numeral) || !/^[-+]?\d*$|\D\d{3}$/.test(whole)) return null;
  const number = Number(`${whole.replace(/[^-\d]/g, "")}.${fraction}`);
  // Adding zero turns a printed -0 into 0.
  return Number.isFinite(number) ? number + 0 : null;
}

/** Good enough to compare numerals before the report's decimal mark is known. */
export const roughly = (numeral = "") => parseFloat(numeral.replace(/[\s([]/g, "").replace(",", "."));
