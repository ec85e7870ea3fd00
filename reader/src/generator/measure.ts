import type { Answer } from "./key";
import type { Random } from "./random";
import type { Wording } from "./wording";

/** One printed value with its unit and range. What is not printed is undefined. */
export interface Measurement {
  value: string;
  unit?: string;
  range?: string;
  low?: string;
  high?: string;
  flag?: string;
  /** Empty markers, of which one is set, for templates that treat flagged values differently. */
  ifNormal?: "";
  ifFlagged?: "";
  /** 0 at the low end of the range and 1 at the high end. Undefined for text. */
  position?: number;
  answer?: Omit<Answer, "name">;
}

export type Measure = ReturnType<typeof parseMeasure>;

/** Turns "unit, range, text results…" from tests.txt into something that prints values in a report's wording. */
export function parseMeasure(definition: string, wording: Wording) {
  const spell = (text: string) =>
    text.replace(/\{(\w+)\}/, (_, key) => wording.say(key)).replace(/(?<=\d)\./, wording.say("decimal"));
  const [standardUnit = "", span = "", ...texts] = definition.split(",").map((part) => part.trim());
  const { text: unit, factor } = wording.unit(standardUnit);
  const [, lowText, highText] = /(-?[\d.]+)-([\d.]+)/.exec(span) ?? /^(?:>([\d.]+)|<([\d.]+))/.exec(span) ?? [];
  const precision = ((lowText ?? highText)?.split(".")[1]?.length ?? 0) - Math.log10(factor);
  const [decimals, step] = [Math.max(0, precision), 10 ** -precision];
  const round = (value: number) => Number((Math.round(value / step) * step).toFixed(decimals)) || 0;
  const print = (value: number) => wording.number(round(value), decimals, factor > 1);
  const [low, high] = [lowText, highText].map((text) => (text ? round(Number(text) * factor) : undefined));
  const isNumeric = low !== undefined || high !== undefined;
  const [floor, ceiling] = [low ?? 0.5 * (high ?? 0), high ?? 1.9 * (low ?? 0)];
  const bounds = span.startsWith("(") ? {} : { low, high };

  const printRange = (from?: number, to?: number) => {
    if (from === undefined) return to === undefined ? undefined : wording.say("Below", print(to));
    return to === undefined ? wording.say("Above", print(from)) : wording.say("Between", print(from), print(to));
  };

  const measurement = (value: number | string, position?: number): Measurement => {
    const isText = typeof value === "string";
    const size = isText ? Number(/^[<>](.*)/.exec(value)?.[1]) * (value[0] === "<" ? 0.99 : 1.01) : value;
    const [highFlag, lowFlag] = wording.say("Flags").split(",");
    const flag = size > (bounds.high ?? NaN) ? highFlag : size < (bounds.low ?? NaN) ? lowFlag : undefined;
    const isFlagged = flag !== undefined || (!isNumeric && span !== "" && value !== span);
    return {
      value: isText ? spell(value) : print(value),
      unit: unit || undefined,
      range: isNumeric ? printRange(bounds.low, bounds.high) : spell(span) || undefined,
      low: bounds.low === undefined ? undefined : print(bounds.low),
      high: bounds.high === undefined ? undefined : print(bounds.high),
      flag,
      [isFlagged ? "ifFlagged" : "ifNormal"]: "",
      position,
      answer: {
        value: isText ? null : value,
        valueText: isText ? spell(value) : null,
        unit: unit || null,
        refLow: bounds.low ?? null,
        refHigh: bounds.high ?? null,
      },
    };
  };

  /** The value at a position in the range. One position gives about the same quantity in any unit. */
  const at = (position: number) => {
    const value = round(Math.max(floor + position * (ceiling - floor), floor < 0 ? -Infinity : 0.6 * floor));
    return measurement(value, (value - floor) / (ceiling - floor));
  };

  const sample = (random: Random) => {
    if (!isNumeric) return measurement(random.chance(0.6) ? texts[0]! : random.pick(texts));
    if (texts.length > 0 && random.chance(0.3)) return measurement(random.pick(texts));
    const outside = random.pick([random.between(-0.3, 0), random.between(1, 1.5)]);
    return at(random.chance(0.22) ? outside : random.between(0.05, 0.95));
  };

  return { ...bounds, step, printRange, at, sample };
}
