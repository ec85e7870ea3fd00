import { foldText } from "../names/fold-text";
import { lazy } from "../names/lookup-table";
import { buildTerms, DIMENSIONS_ALONE, MULTIPLES, STANDS_ALONE, WHOLE_UNITS, type Term } from "./lexicon";

const MAX_LENGTH = 40;

const bySpelling = <T>(rows: [T, string][]) =>
  new Map(rows.flatMap(([meaning, spellings]) => spellings.split(" ").map((spelling) => [spelling, meaning] as const)));

const terms = lazy(buildTerms);
const multiples = lazy(() => bySpelling(MULTIPLES));
const wholeUnits = lazy(() => bySpelling(WHOLE_UNITS));

/** The few places where letter case carries meaning are spelled out before case is dropped. */
export function foldUnit(text: string): string {
  const spelledOut = text
    .trim()
    .replace(/^G ?\/ ?[lL]$/, "giga/l")
    .replace(/^T ?\/ ?[lL]$/, "tera/l")
    .replace(/^MU\b/, "megaunit")
    .replace(/^([mµμunp])M$/, "$1mol/l")
    .replace(/(^|\s)(?:(?:per|por|par|pro|x(?= campo))\s|p\/)/i, "/");
  return foldText(spelledOut)
    .replace(/μ/g, "u")
    .replace(/[×·]/g, "x")
    .replace(/[\s.,_()[\]{}]/g, "")
    .replace(/(mm|u?m|u)\^(?=[23])/g, "$1");
}

/** Phrases that only restate a plainer unit. */
const REWRITES: [RegExp, string][] = [
  [/(?:calc|37°?c)$|(?<=\/dl)ery$|(?<=^ug)hb(?=\/)/, ""],
  [/^log(?:10)?(?=copi|iu|ui)/, "log"],
  [/^([gm]pl)-/, "$1"],
  [/^((?:[mun]|mc)?(?:g|gms?|gr))\/?%$/, "$1/dl"],
  [/^mm(?:\/|at|in|ala|na)?(?:the)?(?:endof)?(?:1(?:st|ere|re|a|°|o|e)?|first)(?=h|std|ora|uur)/, "mm/"],
  [/^mmnw$/, "mm/h"],
  [/\/24(?:h|hrs?|hours?|horas|heures|ore|std|uur|saat)$/, "/day"],
  [/\/([mk]?g|m?mol)(?:de|of)?(?:[ck]reat?(?:inin[ea]?)?|cr|hb|stool|stuhl|h2o)$/, "/$1"],
  [/^(ml\/(?:min|mn|dk))x?(?=173)/, "$1/"],
  [/\/(?:173m2)?(?:kof?|sc|bsa)$/, "/173m2"],
  [/^([num]g|mcg)(\/m?l)(feu|ddu)$|^([num]g|mcg)(feu|ddu)(\/m?l)$/, "$1$2$4$6/$3$5"],
];

// Superscripts often reach us flattened: 109/L is 10^9/L.
const POWER_OF_TEN = /^[x*]?(?:(?:10(?:\^|\*\*?|e\+?|exp)?|e)(3|4|5|6|9|12)|(1000000|1000))x?/;

function parseNumerator(text: string): Term | undefined {
  if (text === "" || text === "1") return { dimension: "", power: 0 };
  // A thousand in Portuguese and Spanish, a million in English: it equals neither.
  if (/^x?mil$/.test(text)) return { dimension: "mil", power: 0 };
  const plain = terms().get(text);
  if (plain) return plain;
  const multiple = multiples().get(text.replace(/^x|cells?$/g, ""));
  if (multiple) return { dimension: "", power: multiple };
  const [scale, exponent, zeros = ""] = POWER_OF_TEN.exec(text) ?? [];
  if (!scale) return undefined;
  const rest = text === scale ? { dimension: "", power: 0 } : terms().get(text.slice(scale.length));
  return rest && { ...rest, power: rest.power + (exponent ? Number(exponent) : zeros.length - 1) };
}

function parseDenominator(text: string): Term | undefined {
  const hundred = /^100(?=ml$|g$|cc$)/.test(text);
  const term = terms().get(hundred ? text.slice(3) : text);
  return term && { ...term, power: term.power + (hundred ? 2 : 0) };
}

function standsAlone(text: string, folded: string, term: Term): boolean {
  if (STANDS_ALONE.test(text.trim())) return true;
  if (term.dimension === "") return /^(?:[x*]10|10\D)/.test(folded) || /^10[³⁶⁹]/.test(text);
  const isShortWord = folded.length <= 3 && !/^(?:se[ck]|[hl]pf|kpa|um?3)$/.test(folded);
  return (
    !isShortWord &&
    !/^\d/.test(folded) &&
    DIMENSIONS_ALONE.has(term.dimension) &&
    !/^unit[ae]?s?$|^unid|^einh/.test(folded)
  );
}

/** A key that all spellings of one unit share, or undefined for text that is no unit. */
export function parseUnit(text: string): string | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  const folded = foldUnit(text);
  const whole = wholeUnits().get(folded);
  if (whole !== undefined || folded === "") return whole;

  const rewritten = /[/%]|^mm/.test(folded)
    ? REWRITES.reduce((unit, [phrase, plain]) => unit.replace(phrase, plain), folded)
    : folded;
  const [top = "", ...bottom] = rewritten.split("/");
  const numerator = parseNumerator(top);
  if (!numerator || (bottom.length === 0 && !standsAlone(text, folded, numerator))) return undefined;

  let { power } = numerator;
  const dimensions = [numerator.dimension];
  for (const part of bottom) {
    const term = parseDenominator(part);
    if (!term) return undefined;
    power -= term.power;
    // "Per cell" adds nothing: pg/cell is pg.
    if (term.dimension) dimensions.push(term.dimension);
  }
  return isMeaningful(dimensions, bottom.length) ? `1e${power} ${dimensions.join("/")}` : undefined;
}

/** Keeps out what merely looks like a quotient: `H/L`, `N/D`, `RBC/WBC`, `E/U`. */
function isMeaningful([top = "", bottom]: string[], slashes: number): boolean {
  if (slashes === 0) return true;
  if (top === "") return /^(?:l|g|hpf|lpf|field|min)$/.test(bottom ?? "");
  return !/^(?:h|day|min|s|field|1\.73m2)$/.test(top) && bottom !== "u" && (bottom !== undefined || top === "g");
}
