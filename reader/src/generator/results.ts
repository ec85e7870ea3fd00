import { TESTS, type Test } from "./data";
import type { Family } from "./family";
import { parseMeasure, type Measure, type Measurement } from "./measure";
import type { Random } from "./random";
import type { Section } from "./table";
import type { Wording } from "./wording";

/** Everything that a family may print about one test. Templates name these fields. */
export interface Result extends Measurement {
  name: string;
  /** The name before a family added to it. */
  bareName?: string;
  panel: string;
  short: string;
  code: string;
  method: string;
  note?: string;
  /** From the latest back. A test was not always run, so there are gaps. */
  earlier: (Dated | undefined)[];
  /** The same result in the other system of units. */
  converted?: Measurement;
  /** The absolute count that goes with a percentage of white cells. */
  count?: Measurement;
  /** A second result on the same line. */
  beside?: Result;
}

export interface Dated extends Measurement {
  date: string;
  isoDate: string;
}

export interface Circumstances {
  family: Family;
  wording: Wording;
  random: Random;
  isFemale: boolean;
  earlierDates: string[];
}

export const NUMERIC_PANELS = ["Blood Differential", "Chemistry", "Liver", "Lipids", "Vitamins", "Hormones", "Special"];
const USUAL_PANELS = [...NUMERIC_PANELS, "Blood Differential Counts", "Clotting", "Urine"];
const METHODS: Record<string, string> = {
  Blood: "Counting",
  Differential: "Counting",
  Counts: "Counting",
  Hormones: "Immunoassay",
  Vitamins: "Immunoassay",
  Serology: "Immunoassay",
  Special: "Immunoassay",
  Urine: "Dipstick",
};

/** Orders panels at random, and most of each one's tests. Panels come round again only to reach a `rowCount`. */
export function orderResults(rowCount: number | undefined, circumstances: Circumstances): Section<Result>[] {
  const { family, random, wording } = circumstances;
  const sections: Section<Result>[] = [];
  let missing = rowCount ?? random.integer(...(family.rows ?? [18, 44]));
  do {
    const groups = random.shuffle(family.panels ?? USUAL_PANELS);
    for (const panel of new Set(groups.flatMap((group) => group.split(" ")))) {
      const chosen = TESTS.filter((test) => test.panel === panel && random.chance(0.9)).slice(0, missing);
      missing -= chosen.length;
      const rows = chosen.map((test) => runTest(test, circumstances));
      if (rows.length > 0) sections.push({ title: inCase(wording.say(panel), family), rows });
    }
  } while (rowCount !== undefined && missing > 0);
  return sections;
}

const inCase = (text: string, { naming }: Family) => (naming === "capitals" ? text.toUpperCase() : text);

function runTest(test: Test, circumstances: Circumstances): Result {
  const { family, wording, random, earlierDates } = circumstances;
  const measureOf = ({ conventional, si }: Test, isSi = wording.say("system") === "si") =>
    parseMeasure((isSi && si) || conventional, wording);
  const measure = measureOf(test);
  const current = measure.sample(random);
  const countTest = TESTS.find(({ short }) => test.short.endsWith("%") && short === test.short.replace("%", "#"));
  const { position } = current;
  const converted = position === undefined ? undefined : measureOf(test, wording.say("system") !== "si").at(position);
  const ratio = Number(converted?.answer?.value) / Number(current.answer?.value);
  const result: Result = {
    ...current,
    name: family.naming === "short" ? test.short : inCase(wording.oneOf(test[wording.say("names")] || test.en), family),
    panel: test.panel,
    short: test.short,
    code: random.digits(5),
    method: wording.say(METHODS[test.panel] ?? "Photometry"),
    note: test.panel === "Urine" ? undefined : wording.lookUp(`Note${test.short}`),
    earlier: earlierDates.map((isoDate) =>
      random.chance(0.8) ? { ...measure.sample(random), isoDate, date: wording.date(isoDate) } : undefined,
    ),
    converted: Math.abs(ratio - 1) > 0.05 ? converted : undefined,
    count: countTest && measureOf(countTest).at(position ?? 0),
  };
  if (family.hasPending && random.chance(0.06)) {
    const { name, panel, short, code, method, unit, range } = result;
    return { name, panel, short, code, method, unit, range, value: wording.say("Pending"), ifNormal: "", earlier: [] };
  }
  const tiers = family.hasTiers ? tiersOf(test, measure, circumstances) : [];
  if (tiers.length === 0 || !result.answer) return result;
  const range = tiers.map(([label, from, to]) => `${wording.say(label)}: ${measure.printRange(from, to)}`).join("\n");
  return { ...result, range, answer: { ...result.answer, rangeHard: true } };
}

type Tier = [label: string, from?: number, to?: number];

/** Several ranges, of which the test's own is the one that applies to the patient. */
function tiersOf({ tiers }: Test, { low, high, step }: Measure, { isFemale }: Circumstances): Tier[] {
  const scaled = (label: string, factor: number): Tier => [label, low && low * factor, high && high * factor];
  if (tiers === "sex") return [scaled("Men", isFemale ? 1.1 : 1), scaled("Women", isFemale ? 1 : 0.9)];
  if (tiers === "age") return [scaled("Children", 1.2), scaled("Adults", 1)];
  if (tiers === "risk" && high)
    return [scaled("Desirable", 1), ["Borderline", low ? high + step : high, 1.2 * high - step], ["High", 1.2 * high]];
  if (tiers === "supply" && low)
    return [["Deficient", undefined, low / 1.5], ["Insufficient", low / 1.5, low - step], scaled("Sufficient", 1)];
  return [];
}
