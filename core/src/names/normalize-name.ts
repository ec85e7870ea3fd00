import { foldText } from "./fold-text";

const SYMBOL_WORDS: Record<string, string> = {
  "%": "percent",
  "#": "count",
  α: "alpha",
  β: "beta",
  γ: "gamma",
  δ: "delta",
  κ: "kappa",
  λ: "lambda",
};

const RATIO_WORDS = new Set(
  "ratio quotient rapport cociente relacion relacao razao rapporto verhouding stosunek orani".split(" "),
);

/** Numbers, lone letters and signs take their meaning from their order: `1,25`, `A1c`, `CD3-CD4+`. */
const isMark = (token: string) => /^(?:[a-z+¬<>]|\d+)$/.test(token);

/** A name's folded words, numbers and meaningful signs, in printed order. `/` stands for any divider of a ratio. */
export function nameTokens(name: string): string[] {
  // German reports type ß for β, and no word starts with ß.
  const spelledOut = foldText(name.replace(/(^|[\s(-])ß/g, "$1β"))
    .replace(/[%#]|(?<![α-ω])[αβγδκλ](?![α-ω])/g, (symbol) => ` ${SYMBOL_WORDS[symbol]} `)
    .replace(/(?<![\p{L}\d])[a-z](?:\.[a-z](?![\p{L}\d]))+/gu, (dotted) => dotted.replaceAll(".", ""))
    .replace(/(cd ?\d+[a-z]{0,2})[-−–](?=cd|[^a-z\d]|$)/g, "$1¬")
    .replace(/\b(na|k|cd ?\d+)\+/g, "$1 ")
    .replace(/ : |:(?! )/g, "/");
  return spelledOut.match(/[\p{L}\p{M}]+|\p{N}+|[+¬<>/]/gu) ?? [];
}

/** Word order does not count, except in a ratio and for an initial: `S. Protein` is not `Protein S`. */
export function joinTokens(tokens: string[]): string {
  const terms = tokens.filter((token) => token !== "/");
  const divides = tokens.slice(tokens.indexOf(terms[0] ?? ""), tokens.lastIndexOf(terms.at(-1) ?? "")).includes("/");
  if (divides || terms.some((term) => RATIO_WORDS.has(term))) {
    return [...terms.filter((term) => !RATIO_WORDS.has(term) && term !== "to"), "ratio"].join(" ");
  }
  const [first = "", second] = terms;
  const initial = /^[a-z]$/.test(first) && second && !isMark(second) ? terms.splice(0, 1) : [];
  return [...initial, ...terms.filter((term) => !isMark(term)).sort(), ...terms.filter(isMark)].join(" ");
}

/**
 * The key under which a biomarker is unique. Databases and phones store it, so its output for a given name must never
 * change: make matching more forgiving in the catalogue's lookup instead.
 */
export function normalizeName(name: string): string {
  return joinTokens(nameTokens(name)) || foldText(name).replace(/\s+/g, " ").trim();
}
