import { foldText } from "./names";
import type { Biomarker, Measurement, Result } from "./records";
import { descending, groupBy } from "./sorting";
import { formatNumber } from "./typed-numbers";
import { sameUnit } from "./units";

export type Trend = "rising" | "falling" | "steady";

export interface Change {
  delta: number;
  /** To one decimal. Null when the previous value is 0. */
  percent: number | null;
  trend: Trend;
}

type Compared = Pick<Measurement, "value" | "unit">;

const decimalsOf = (value: number) => Math.min(formatNumber(value).split(".")[1]?.length ?? 0, 100);

/** Halves round away from zero, after the float's noise is gone. */
function roundToTenth(value: number) {
  return (Math.sign(value) * Math.round(Number((Math.abs(value) * 10).toPrecision(12)))) / 10 || 0;
}

/** There is no change to or from a text, or across different units. */
export function changeBetween(current: Compared | undefined, previous: Compared | undefined): Change | null {
  if (current?.value == null || previous?.value == null || !sameUnit(current.unit, previous.unit)) return null;
  const decimals = Math.max(decimalsOf(current.value), decimalsOf(previous.value));
  const delta = Number((current.value - previous.value).toFixed(decimals)) || 0;
  return {
    delta,
    percent: previous.value === 0 ? null : roundToTenth((delta / previous.value) * 100),
    trend: delta > 0 ? "rising" : delta < 0 ? "falling" : "steady",
  };
}

/** Of two results for one day, the one saved later counts as the newer. */
const newestFirst = (a: Result, b: Result) =>
  descending(a.takenOn, b.takenOn) || descending(a.createdAt, b.createdAt) || descending(a.id, b.id);

/** A biomarker's results, newest first. */
export function historyOf({ id }: Pick<Biomarker, "id">, results: Result[]) {
  return results.filter((result) => result.biomarkerId === id).sort(newestFirst);
}

export interface BiomarkerSummary {
  id: string;
  biomarker: Biomarker;
  latest: Result | undefined;
  change: Change | null;
}

export function sortBiomarkers(biomarkers: Biomarker[]) {
  return biomarkers
    .map((biomarker) => ({ biomarker, key: foldText(biomarker.name) }))
    .sort((a, b) => descending(b.key, a.key))
    .map(({ biomarker }) => biomarker);
}

/** Each biomarker with its latest result, in order of name. */
export function summarizeBiomarkers(biomarkers: Biomarker[], results: Result[]): BiomarkerSummary[] {
  const histories = groupBy(results, (result) => result.biomarkerId);
  return sortBiomarkers(biomarkers).map((biomarker) => {
    const [latest, previous] = histories.get(biomarker.id)?.sort(newestFirst) ?? [];
    return { id: biomarker.id, biomarker, latest, change: changeBetween(latest, previous) };
  });
}

/** The units that can be a biomarker's default: the present one and its results', one spelling of each. */
export function unitsInUse({ defaultUnit }: Pick<Biomarker, "defaultUnit">, history: Result[]) {
  const spellings = [...new Set([defaultUnit, ...history.map(({ unit }) => unit)])];
  return spellings.filter((unit, index) => spellings.findIndex((other) => sameUnit(unit, other)) === index);
}
