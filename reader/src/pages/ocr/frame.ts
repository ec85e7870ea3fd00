import { median, rectangleAround, type Point } from "../geometry";
import type { Trace } from "./detect";
import { fit, type Observation } from "./least-squares";

/** Maps the picture to a plane in which lines of text are level and columns are vertical, at about the same scale. */
export interface Frame {
  toFrame(point: Point): Point;
  toPicture(point: Point): Point;
}

/** A run of text in the frame. */
export interface Cell {
  left: number;
  right: number;
  middle: number;
  size: number;
}

/** A polynomial's terms, as powers of x and y, each with the size that perspective and curl usually give it. */
type Terms = [xPower: number, yPower: number, spread: number][];

// prettier-ignore
const LEVEL_TERMS: Terms = [
  [1, 0, 0.1], [1, 1, 0.1], [1, 2, 0.015], [2, 0, 0.02], [2, 1, 0.01], [2, 2, 0.005], [3, 0, 0.02], [3, 1, 0.005], [4, 0, 0.01],
];
// prettier-ignore
const COLUMN_TERMS: Terms = [[0, 1, 0.05], [1, 1, 0.05], [0, 2, 0.005], [1, 2, 0.003]];

function power(base: number, exponent: number) {
  let product = 1;
  while (exponent-- > 0) product *= base;
  return product;
}

const termsAt = (terms: Terms, { x, y }: Point) => terms.map(([xPower, yPower]) => power(x, xPower) * power(y, yPower));

/** A shift along one axis that varies smoothly over the page. */
class Correction {
  private coefficients: number[];

  constructor(
    private readonly axis: keyof Point,
    private readonly terms: Terms,
  ) {
    this.coefficients = terms.map(() => 0);
  }

  shiftAt = ({ x, y }: Point) =>
    this.terms.reduce(
      (shift, term, index) => shift + this.coefficients[index]! * power(x, term[0]) * power(y, term[1]),
      0,
    );
  corrected = (point: Point) => point[this.axis] + this.shiftAt(point);

  /** States that two points are in line. */
  aligning(a: Point, b: Point, noise: number): Observation {
    const other = termsAt(this.terms, b);
    return {
      terms: termsAt(this.terms, a).map((term, index) => term - other[index]!),
      value: b[this.axis] - a[this.axis],
      noise,
    };
  }

  fit(observations: Observation[]) {
    this.coefficients = fit(
      observations,
      this.terms.map(([, , spread]) => spread),
      this.coefficients,
    );
  }
}

const middleOf = ({ spine }: Trace) => spine[spine.length >> 1]!;

/** Levels each trace, then joins traces into rows across ever wider gaps, so that each fit can vouch for the next. */
function fitLevels(traces: Trace[]) {
  const levels = new Correction("y", LEVEL_TERMS);
  const withinTraces = traces.flatMap(({ spine, size }) => {
    const middles = spine.slice(1, -1);
    const half = Math.ceil(middles.length / 2);
    return middles.slice(half).map((point, index) => levels.aligning(middles[index]!, point, 0.1 * size));
  });
  levels.fit(withinTraces);
  for (const reach of [4, 8, 16, 32, Infinity]) {
    const placed = traces
      .map((trace) => ({ ...trace, level: levels.corrected(middleOf(trace)) }))
      .sort((a, b) => a.spine[0]!.x - b.spine[0]!.x);
    const acrossGaps = placed.flatMap(({ spine, size, level }, index) => {
      const next = placed.find(
        (other, otherIndex) => otherIndex > index && Math.abs(other.level - level) < 0.5 * Math.min(size, other.size),
      );
      const near = next && next.spine[0]!.x - spine.at(-1)!.x < reach * size;
      return near ? [levels.aligning(spine.at(-2)!, next.spine[1]!, 0.1 * size)] : [];
    });
    levels.fit([...withinTraces, ...acrossGaps]);
  }
  return levels;
}

/** Lines up the starts, ends or centres of traces that stand under each other, over ever longer distances. */
function fitColumns(traces: Trace[]) {
  const columns = new Correction("x", COLUMN_TERMS);
  const size = median(traces.map((trace) => trace.size));
  const anchors = traces
    .toSorted((a, b) => middleOf(a).y - middleOf(b).y)
    .map(({ spine }) => [
      spine[0]!,
      spine.at(-1)!,
      { x: (spine[0]!.x + spine.at(-1)!.x) / 2, y: (spine[0]!.y + spine.at(-1)!.y) / 2 },
    ]);
  for (const [nearest, furthest] of [
    [0.7, 4],
    [2, 8],
    [6, 24],
  ] as const) {
    const xs = anchors.map((points) => points.map(columns.corrected));
    const observations = anchors.flatMap((points, upper) => {
      const found: Observation[] = [];
      for (let lower = upper + 1; lower < anchors.length && found.length < 2; lower++) {
        const distance = (anchors[lower]![2]!.y - points[2]!.y) / size;
        if (distance > furthest) break;
        if (distance < nearest) continue;
        const offsets = xs[upper]!.map((x, kind) => Math.abs(x - xs[lower]![kind]!) / size);
        const kind = offsets[0]! < 0.5 ? 0 : offsets.indexOf(Math.min(...offsets));
        if (offsets[kind]! < 0.5) found.push(columns.aligning(points[kind]!, anchors[lower]![kind]!, 0.15 * size));
      }
      return found;
    });
    columns.fit(observations);
  }
  return columns;
}

/** The picture, turned so that this direction of writing points right. */
export function turnedFrame(angle: number): Frame {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    toFrame: ({ x, y }) => ({ x: x * cos + y * sin, y: y * cos - x * sin }),
    toPicture: ({ x, y }) => ({ x: x * cos - y * sin, y: y * cos + x * sin }),
  };
}

/** Undoes rotation, perspective and gentle curl, judging by the text alone: the page's edges are often out of view. */
export function fitFrame(traces: Trace[], angle: number): Frame {
  const turned = turnedFrame(angle);
  const { left, top, right, bottom } = rectangleAround(
    traces.flatMap(({ spine }) => [spine[0]!, spine.at(-1)!]).map(turned.toFrame),
  );
  const centre = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const radius = Math.max(right - left, bottom - top, 1) / 2;
  const toUnit = ({ x, y }: Point) => ({ x: (x - centre.x) / radius, y: (y - centre.y) / radius });
  const fromUnit = ({ x, y }: Point) => ({ x: x * radius + centre.x, y: y * radius + centre.y });
  const unitTraces = traces.map(({ spine, size }) => ({
    spine: spine.map((point) => toUnit(turned.toFrame(point))).sort((a, b) => a.x - b.x),
    size: size / radius,
  }));
  const [levels, columns] = [fitLevels(unitTraces), fitColumns(unitTraces)];
  return {
    toFrame(point) {
      const unit = toUnit(turned.toFrame(point));
      return fromUnit({ x: columns.corrected(unit), y: levels.corrected(unit) });
    },
    toPicture(point) {
      const target = toUnit(point);
      let unit = target;
      for (let step = 0; step < 4; step++)
        unit = { x: target.x - columns.shiftAt(unit), y: target.y - levels.shiftAt(unit) };
      return turned.toPicture(fromUnit(unit));
    },
  };
}

export function cellOf({ spine, size }: Trace, frame: Frame): Cell {
  const points = spine.map(frame.toFrame);
  const { left, right } = rectangleAround(points);
  return { left, right, middle: median(points.slice(1, -1).map(({ y }) => y)), size };
}
