import type { Biomarker, Result } from "./records";
import { sameUnit } from "./units";

const DAY = 24 * 60 * 60 * 1000;

export interface ChartPoint {
  /** The result's date at midnight UTC, in milliseconds. */
  time: number;
  value: number;
  result: Result;
}

/** A stretch of the reference band. An open or far side reaches the chart's edge. */
export interface BandStep {
  from: number;
  to: number;
  low: number;
  high: number;
}

export interface Chart {
  /** Oldest first. */
  points: ChartPoint[];
  band: BandStep[];
  times: [number, number];
  values: [number, number];
}

/** Spans the values and the bounds near them. A far bound would flatten the line, so only the nearest always shows. */
function valueAxis(points: ChartPoint[]): [number, number] {
  const values = points.map(({ value }) => value);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const distanceTo = (bound: number) => Math.max(lowest - bound, bound - highest, 0);
  const bounds = points.flatMap(({ result }) => [result.refLow, result.refHigh]).filter((bound) => bound !== null);
  const reach = Math.max(2 * (highest - lowest), Math.abs(highest), Math.min(...bounds.map(distanceTo)));

  const shown = [lowest, highest, ...bounds.filter((bound) => distanceTo(bound) <= reach)];
  const [least, most] = [Math.min(...shown), Math.max(...shown)];
  const margin = (most - least || Math.abs(most) || 1) * 0.15;
  return [least >= 0 ? Math.max(0, least - margin) : least - margin, most + margin];
}

/** Each result's own range holds until halfway to its neighbours. */
function bandOf(points: ChartPoint[], [start, end]: Chart["times"], [floor, ceiling]: Chart["values"]) {
  const band: BandStep[] = [];
  const onAxis = (bound: number) => Math.min(Math.max(bound, floor), ceiling);
  points.forEach(({ time, result: { refLow, refHigh } }, index) => {
    if (refLow === null && refHigh === null) return;
    const [before, after] = [points[index - 1], points[index + 1]];
    const step = {
      from: before ? (before.time + time) / 2 : start,
      to: after ? (time + after.time) / 2 : end,
      low: onAxis(refLow ?? floor),
      high: onAxis(refHigh ?? ceiling),
    };
    const last = band.at(-1);
    if (last?.to === step.from && last.low === step.low && last.high === step.high) last.to = step.to;
    else band.push(step);
  });
  return band;
}

/** Plots the numbers in the default unit, from a history that runs newest first, and counts what that leaves out. */
export function chartOf({ defaultUnit }: Pick<Biomarker, "defaultUnit">, history: Result[]) {
  const numbers = history.flatMap((result) =>
    result.value === null ? [] : [{ time: Date.parse(result.takenOn), value: result.value, result }],
  );
  const points = numbers.filter(({ result }) => sameUnit(result.unit, defaultUnit)).reverse();
  const leftOut = { texts: history.length - numbers.length, otherUnits: numbers.length - points.length };

  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return { chart: null, leftOut };
  const margin = (last.time - first.time) * 0.06 || DAY;
  const times: Chart["times"] = [first.time - margin, last.time + margin];
  const values = valueAxis(points);
  return { chart: { points, band: bandOf(points, times, values), times, values } satisfies Chart, leftOut };
}
