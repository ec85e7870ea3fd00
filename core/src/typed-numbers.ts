export type DecimalMark = "." | ",";

export type TypedNumber = { value: number } | { error: string };
export type TypedValue = TypedNumber | { valueText: string };

const PLAIN = /^\d*[.,]?\d+$|^\d+[.,]$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Groups of three, or the Indian groups of two before the last three, then an optional fraction after another mark.
const GROUPED = /^([1-9]\d{0,2}([., '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
const ONLY_DIGITS_AND_MARKS = /^[+-]?[\d., '’]*\d[\d., '’]*$/;
const NUMBER_THEN_UNIT = /^[+-]?[\d.,]+ ?(?:%|[\p{L}]*\/[\p{L}\d]+)$/u;
const MAX_DIGITS = 15;

const tidy = (text: string) => text.normalize("NFKC").replace(/[−–—]/g, "-").replace(/\s+/g, " ").trim();

/** Reads a number as people type it. Either mark is a decimal mark, unless it could as well group thousands. */
export function parseTypedNumber(typed: string, decimalMark: DecimalMark = "."): TypedNumber {
  const text = tidy(typed);
  const digits = text.replace(/^[+-] ?/, "");
  const signed = (magnitude: string) => ({ value: Number(magnitude) * (text.startsWith("-") ? -1 : 1) || 0 });

  if (digits.replace(/\D/g, "").length > MAX_DIGITS) return { error: `Use at most ${MAX_DIGITS} digits.` };
  if (THOUSANDS_OR_DECIMAL.test(digits) && !digits.includes(decimalMark)) {
    const [whole, fraction] = [text.replace(/[.,]/, ""), text.replace(/[.,]/, decimalMark)];
    return { error: `${text} can be read two ways. Type ${whole} or ${fraction}.` };
  }
  if (PLAIN.test(digits)) return signed(digits.replace(",", "."));

  const [, whole, , fraction = "0"] = GROUPED.exec(digits) ?? [];
  if (whole) return signed(`${whole.replace(/\D/g, "")}.${fraction}`);
  return { error: `Type a number, such as 6${decimalMark}4.` };
}

/** A result's value: a number, or a text such as "<0.5", "1:64" or "negative". */
export function parseTypedValue(typed: string, decimalMark: DecimalMark = "."): TypedValue {
  const text = tidy(typed);
  if (text === "") return { error: "Enter a value." };
  if (ONLY_DIGITS_AND_MARKS.test(text)) return parseTypedNumber(text, decimalMark);
  if (NUMBER_THEN_UNIT.test(text)) return { error: "Type the number here, and the unit in its own field." };
  return { valueText: typed.trim() };
}

const allDigits = new Intl.NumberFormat("en-US", { useGrouping: false, maximumSignificantDigits: MAX_DIGITS });

/** Every digit and no grouping, so that what is shown can be typed back unchanged. */
export function formatNumber(value: number, decimalMark: DecimalMark = ".") {
  return allDigits.format(value).replace(".", decimalMark);
}
