import { languageOf, PHRASES, type Region } from "./data";
import { seededRandom } from "./random";

export type Wording = ReturnType<typeof chooseWording>;

/** How one report spells its words, numbers, units and dates. `overrides` replaces phrases and cells of the region. */
export function chooseWording(region: Region, seed: string, overrides: Record<string, string> = {}) {
  const phrases = PHRASES.map((row) => [row.phrase, row[languageOf(region)] || row.en]);
  const words: Record<string, string> = { ...Object.fromEntries(phrases), ...region, ...overrides };
  const oneOf = (spellings: string) => seededRandom(seed + spellings).pick(spellings.split(";"));
  const lookUp = (key: string) => (words[key] === undefined ? undefined : oneOf(words[key]));

  /** A phrase, with each "#" replaced by the next of `parts`. */
  const say = (key: string, ...parts: (string | number)[]) => {
    const phrase = lookUp(key);
    if (phrase === undefined) throw new Error(`No phrase named ${key}`);
    return phrase.replaceAll("#", (mark) => String(parts.shift() ?? mark));
  };

  const number = (value: number, decimals: number, isGrouped = false) => {
    const grouping = region.locale === "en-IN" ? "en-IN" : "en-US";
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals, useGrouping: isGrouped };
    const point = say("decimal");
    const comma = region.locale === "fr-FR" ? " " : point === "," ? "." : ",";
    return value.toLocaleString(grouping, digits).replace(/[.,]/g, (mark) => (mark === "." ? point : comma));
  };

  /** The region's spelling of a unit, and by how much that multiplies its numbers. */
  const unit = (standard: string) => {
    const rules = say("units").split(", ");
    const respellings = new Map(rules.map((rule) => rule.split("=") as [string, string]));
    const respelled = respellings.get(standard) ?? standard.replace(/IU|L|u/g, (part) => respellings.get(part) ?? part);
    const [text = "", factor = 1] = respelled.split(/\*(?=1000)/);
    return { text, factor: Number(factor) };
  };

  const date = (iso: string) => {
    const [YYYY = "", MM = "", DD = ""] = iso.split("-");
    const month = (length: "long" | "short") =>
      new Intl.DateTimeFormat(region.locale, { day: "numeric", month: length, timeZone: "UTC" })
        .formatToParts(new Date(iso))
        .find((part) => part.type === "month")!.value;
    return say("dateFormat").replace(/Y+|M+|D+/g, (token) => {
      if (token.length > 2 && token[0] === "M") return month(token === "MMM" ? "short" : "long");
      return String({ YYYY, YY: YYYY.slice(2), MM, M: Number(MM), DD, D: Number(DD) }[token]);
    });
  };

  return { oneOf, lookUp, say, number, unit, date };
}
