import { has, is, type Lexeme } from "../layout/model";

/** A range and the number of lexemes that it replaces. */
type Match = [range: Lexeme, count: number];

function intervalAt(lexemes: Lexeme[], index: number, text: string): Match | undefined {
  const textAt = (at: number) => (lexemes[at] ? text.slice(lexemes[at].start, lexemes[at].end) : "");
  const isLink = (at: number) => /^(?:-{1,2}|~|\.{2,3})$/.test(textAt(at)) || has(lexemes[at], "to");
  if (!is(lexemes[index], "number")) return undefined;

  // The unit may stand after both limits: `40% - 75%`.
  const link = is(lexemes[index + 1], "unit") && textAt(index + 1) === textAt(index + 4) ? index + 2 : index + 1;
  // In `11.5 -14.5` the dash was taken for a sign.
  const last = isLink(link) ? link + (/^[<≤]=?$/.test(textAt(link + 1)) ? 2 : 1) : link;
  if (!is(lexemes[last], "number") || (last === link && !textAt(last).startsWith("-"))) return undefined;
  // In `3.1 - 3.5-5.0` the first dash is a flag, and in `1.2 -3.0 - 3.0` a sign.
  if (isLink(last + 1) && is(lexemes[last + 2], "number")) return undefined;

  const [low, high] = [textAt(index), last === link ? textAt(last).slice(1) : textAt(last)];
  const interval: Lexeme = { ...lexemes[index]!, kind: "interval", end: lexemes[last]!.end, low, high };
  return [interval, last - index + 1];
}

function boundAt(lexemes: Lexeme[], index: number, text: string): Match | undefined {
  const [first, second] = [lexemes[index]!, lexemes[index + 1]];
  if (!second) return undefined;
  const textOf = ({ start, end }: Lexeme) => text.slice(start, end);
  const bound = (limit: Partial<Lexeme>): Lexeme => ({
    kind: "bound",
    start: first.start,
    end: second.end,
    terms: [],
    ...limit,
  });

  if (is(first, "number")) {
    // A unit may stand between: `0.9 IU or less`.
    const count = has(second, "orLess", "orMore") || !is(second, "unit", "word") ? 2 : 3;
    const last = lexemes[index + count - 1];
    const side = has(last, "orLess") ? "high" : has(last, "orMore") ? "low" : undefined;
    return side && [bound({ [side]: textOf(first), end: last!.end }), count];
  }
  if (!is(second, "number", "ratio") || intervalAt(lexemes, index + 1, text)) return undefined;
  const limit = is(second, "number") ? textOf(second) : undefined;
  if (/^[<≤]/.test(textOf(first)) || has(first, "under")) return [bound({ high: limit }), 2];
  return /^[>≥]/.test(textOf(first)) || has(first, "over") ? [bound({ low: limit }), 2] : undefined;
}

/** Joins numbers and the signs or words between them into intervals and bounds. */
export function withRanges(lexemes: Lexeme[], text: string): Lexeme[] {
  const joined: Lexeme[] = [];
  for (let index = 0; index < lexemes.length;) {
    const [lexeme, count] = intervalAt(lexemes, index, text) ?? boundAt(lexemes, index, text) ?? [lexemes[index]!, 1];
    const previous = joined.at(-1);
    // `Min 3 Max 21` and `>=3 <=21` are one range.
    const closes =
      is(previous, "bound") && is(lexeme, "bound") && parseFloat(previous!.low ?? "") < parseFloat(lexeme.high ?? "");
    if (closes) Object.assign(previous!, { kind: "interval", end: lexeme.end, high: lexeme.high });
    else joined.push(lexeme);
    index += count;
  }
  return joined;
}
