import { BAND_TERMS, endsInColon, isPlainWord } from "../layout/kinds";
import { has, mentions, type Token } from "../layout/model";
import { weigh } from "../weighing";
import type { Patient } from "./patient";
import { isAgeSpan, type PrintedRange } from "./printed-ranges";

const WEIGHTS = {
  usual: 2,
  unusual: -4,
  ownSex: 2,
  otherSex: -5,
  ownAge: 2,
  otherAge: -5,
  subgroup: -2,
  /** Such as "Reference range:", with nothing to narrow it. */
  general: 3,
};
const ADULT_AGE = 18;

function fitsAge(label: Token[], age: number | undefined): boolean | undefined {
  const span = label.find(isAgeSpan);
  if (span && !mentions(label, "years")) return age === undefined || age > 0 ? false : undefined;
  if (span && age !== undefined) return age >= Number(span.low ?? 0) && age <= Number(span.high ?? Infinity);
  if (span) return Number(span.high ?? Infinity) <= ADULT_AGE ? false : undefined;
  return mentions(label, "adult") ? (age ?? ADULT_AGE) >= ADULT_AGE : undefined;
}

function fitOf(range: PrintedRange, isFirst: boolean, { sex, age }: Patient): number {
  const { label } = range;
  const forSex = (["male", "female"] as const).filter((term) => mentions(label, term));
  const ageFit = fitsAge(label, age);
  const unusual = label.some((token) => has(token, "otherBand") && !has(token, "usualBand"));
  const isPlain = label.every(
    (token) =>
      (!isPlainWord(token) && !(token.text.length === 1 && token.text !== "N" && endsInColon(token))) ||
      has(token, "method"),
  );
  return weigh(WEIGHTS, {
    usual: !unusual && mentions(label, "usualBand"),
    unusual,
    ownSex: sex && forSex.includes(sex),
    otherSex: sex && forSex.length > 0 && !forSex.includes(sex),
    ownAge: ageFit === true,
    otherAge: ageFit === false,
    subgroup: mentions(label, "subgroup"),
    general: (isFirst || mentions(label, "rangeHeading")) && isPlain && !mentions(label, ...BAND_TERMS),
  });
}

/** Of several ranges, the one that applies to the patient. None, if the report does not single one out. */
export function applicableRange(ranges: PrintedRange[], value: Token, patient: Patient): PrintedRange | undefined {
  const [own] = ranges;
  const agree = ranges.every(({ low, high }) => low === own!.low && high === own!.high);
  if (agree && (ranges.length > 1 || own?.tokens[0]!.cell.line === value.cell.line)) return own;
  // Beside H for "hombre", M is for "mujer".
  const hasUnclearSexes = ranges.some(({ label }) => label.some((token) => token.text === "H" && endsInColon(token)));
  const known = hasUnclearSexes ? { age: patient.age } : patient;
  const [first, second] = ranges
    .map((range, index) => ({ range, fit: fitOf(range, index === 0, known) }))
    .sort((a, b) => b.fit - a.fit);
  if (!first || first.fit < 0) return undefined;
  return !second || first.fit > second.fit ? first.range : undefined;
}
