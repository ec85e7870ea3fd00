import { readFileSync } from "node:fs";

export const LANGUAGES = ["en", "de", "fr", "es", "pt", "it", "nl", "pl", "tr"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Reads a table of "|"-separated cells whose first line, after the comments, names the columns. */
function readTable<Heading extends string>(name: string) {
  const [headings = [], ...rows] = readFileSync(new URL(`data/${name}.txt`, import.meta.url), "utf8")
    .split("\n")
    .filter((line) => line && !line.startsWith("#"))
    .map((line) => line.split("|").map((cell) => cell.trim()));
  return rows.map((cells) => {
    if (cells.length > headings.length) throw new Error(`Too many cells in ${name}.txt: ${cells.join("|")}`);
    return Object.fromEntries(headings.map((heading, index) => [heading, cells[index] ?? ""]));
  }) as (Record<Heading, string> & Record<string, string>)[];
}

export const TESTS = readTable<"panel" | "conventional" | "si" | "tiers" | "short" | "en">("tests");
export const PHRASES = readTable<"phrase" | "en">("phrases");
export const REGIONS = readTable<"locale" | "names">("regions");

export type Test = (typeof TESTS)[number];
export type Region = (typeof REGIONS)[number];

export const languageOf = (region: Region) => region.locale.slice(0, 2) as Language;
