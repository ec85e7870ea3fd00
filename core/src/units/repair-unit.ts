import { isUnit, unitKey } from "./compare-units";

const MAX_SLIPS = 3;
const MAX_LENGTH = 20;

/** What OCR gives, and what was printed, likeliest first. */
const LOOK_ALIKES: [RegExp, string][] = [
  [/(?<=10|m(?=.3$))[~°'’"”`ˆ˄ΛA-](?=\d)/g, "^"],
  [/(?<=^[x×*]?)(?:[lI]0|[1lI][oO])/g, "10"],
  [/(?<=[a-zµμ/])[1I|!\]i](?![\d.,]|st)/gi, "l"],
  [/(?<=^[mµμuk]?)[l1|](?=[UE])|(?<=^[mµμuk]?U)[l1|](?=\/)/g, "I"],
  [/(?<=m)0/gi, "o"],
  [/(?<=^[mµμunp]?)[9q](?=\/)|(?<=^p)[9q]$|(?<=^m[9q]?\/)[9q]/g, "g"],
  [/rn/g, "m"],
  [/(?<=\/)cl(?=l)/gi, "d"],
  [/(?<=^|\/)(?:[yhH]|[µμu][µμu])(?=[glLUI]|mol)/g, "µ"],
  [/(?<=mm)[?'’"°ᵃ]$/g, "³"],
  [/(?<=73 ?m)[?'’"°]$/g, "²"],
  [/(?<=[a-z]\/[dmµμun]?|10\^\d+\/[µμu]?)$/gi, "l"],
  [/(?<=[gUlq])[lI1|\\7](?=[dmµμu]?[lL]$)/g, "/"],
  [/(?<=^[mµμunp]?g|mol)\s?(?=[dm][lL]$)|(?<=mol|mEq)\s?(?=[lL]$)/g, "/"],
  [/^[|:;'"_]+|[|:;'"_]+$/g, ""],
];

/** Slips that leave another valid unit, so that only the test's usual units can reveal them. */
const HIDDEN_SLIPS: [RegExp, string][] = [
  [/^(?=g\/|mol\/|I?U\/m|UI\/m)|(?<=\/)(?=[lL]$)/g, "µ"],
  [/^p(?=g\/|mol\/)|(?<=\/)p(?=[lL]$)/g, "µ"],
  [/(?<=\/d)$/g, "l"],
];

function withOneSlipUndone(text: string, slips: [RegExp, string][]): string[] {
  return slips.flatMap(([seen, printed]) =>
    [...text.matchAll(seen)].map(
      ({ 0: found, index }) => text.slice(0, index) + printed + text.slice(index + found.length),
    ),
  );
}

/** The valid units that are the fewest look-alikes away. */
function nearestUnits(text: string): string[] {
  let candidates = [text];
  for (let slips = 0; candidates.length > 0; slips++) {
    const units = candidates.filter(isUnit);
    if (units.length > 0 || slips === MAX_SLIPS || text.length > MAX_LENGTH) return units;
    candidates = [...new Set(candidates.flatMap((candidate) => withOneSlipUndone(candidate, LOOK_ALIKES)))];
  }
  return [];
}

/** The unit that OCR text most likely was: the text itself when it is fine, and null when it is no unit. */
export function repairUnit(text: string, usualUnits: string[] = []): string | null {
  // Most words have none of these, and are turned away without a search.
  if (!/[/\\|%~]|^(?:f.|p.|[mµμunp]?g.?[dm].|.?mo.{2,3}|mEq.{1,2}|I?U.[lL])$/.test(text))
    return isUnit(text) ? text : null;
  // A date or a fraction.
  if (/^[\d/.,]+$/.test(text)) return null;
  const nearest = nearestUnits(text);
  const usualKeys = usualUnits.map(unitKey);
  const candidates = [...nearest, ...nearest.flatMap((unit) => withOneSlipUndone(unit, HIDDEN_SLIPS))];
  return candidates.find((unit) => usualKeys.includes(unitKey(unit))) ?? nearest[0] ?? null;
}
