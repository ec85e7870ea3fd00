import { clamp, sum, type Point, type Size } from "../geometry";
import { loadModels } from "./models";
import type { Patch } from "./sample";

const TEXT_PROBABILITY = 0.3;
/** The detector marks the middle of a line of text. This is the font size over that mark's thickness. */
const SIZE_PER_THICKNESS = 1.9;

/** A run of text that the detector found. */
export interface Trace {
  /** Points along its middle, from one end to the other. */
  spine: Point[];
  /** A first guess at its font size. */
  size: number;
}

/** The nearest size that the detector accepts. */
export function detectorSize({ width, height }: Size, scale: number): Size {
  const side = (length: number) => clamp(Math.round((length * scale) / 32), 1, 200) * 32;
  return { width: side(width), height: side(height) };
}

function connectedMarks(probabilities: Float32Array, width: number) {
  const marks: Point[][] = [];
  for (let start = 0; start < probabilities.length; start++) {
    if (probabilities[start]! < TEXT_PROBABILITY) continue;
    const mark: Point[] = [];
    const waiting = [start];
    let peak = 0;
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      if (!(probabilities[at]! >= TEXT_PROBABILITY)) continue;
      peak = Math.max(peak, probabilities[at]!);
      probabilities[at] = 0;
      const x = at % width;
      mark.push({ x: x + 0.5, y: (at - x) / width + 0.5 });
      if (at >= width) waiting.push(at - width);
      if (at + width < probabilities.length) waiting.push(at + width);
      if (x > 0) waiting.push(at - 1);
      if (x < width - 1) waiting.push(at + 1);
    }
    if (mark.length >= 8 && peak > 0.6) marks.push(mark);
  }
  return marks;
}

function centreOf(points: Point[]): Point {
  let [x, y] = [0, 0];
  for (const point of points) [x, y] = [x + point.x, y + point.y];
  return { x: x / points.length, y: y / points.length };
}

/** The direction in which a mark is longest, and how many times longer than thick it is. */
function axisOf(mark: Point[]) {
  const centre = centreOf(mark);
  let [xx, yy, xy] = [0, 0, 0];
  for (const { x, y } of mark) {
    xx += (x - centre.x) ** 2;
    yy += (y - centre.y) ** 2;
    xy += (x - centre.x) * (y - centre.y);
  }
  const spread = Math.hypot(xx - yy, 2 * xy);
  return { angle: Math.atan2(2 * xy, xx - yy) / 2, stretch: Math.sqrt((xx + yy + spread) / (xx + yy - spread + 1)) };
}

/** The direction, either way along it, that most of the text shares. */
function commonAxis(axes: ReturnType<typeof axisOf>[]) {
  const meanOf = (some: typeof axes) => {
    const total = (part: (angle: number) => number) =>
      sum(some.map(({ angle, stretch }) => Math.min(stretch - 1, 20) * part(2 * angle)));
    return Math.atan2(total(Math.sin), total(Math.cos)) / 2;
  };
  const rough = meanOf(axes);
  return meanOf(axes.filter(({ angle }) => Math.cos(2 * (angle - rough)) > 0.8));
}

function traceOf(mark: Point[], angle: number, pixelSize: number): Trace {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = ({ x, y }: Point) => x * cos + y * sin;
  let [start, end] = [Infinity, -Infinity];
  for (const point of mark) [start, end] = [Math.min(start, along(point)), Math.max(end, along(point))];
  const length = end - start + pixelSize;
  const thickness = (mark.length * pixelSize ** 2) / length;
  const parts = Array.from({ length: Math.max(1, Math.round(length / thickness / 4)) }, (): Point[] => []);
  for (const point of mark) parts[Math.floor(((along(point) - start) / length) * parts.length)]!.push(point);
  const middles = parts.filter((part) => part.length > 0).map(centreOf);
  const slide = (point: Point, to: number) => ({
    x: point.x + (to - along(point)) * cos,
    y: point.y + (to - along(point)) * sin,
  });
  return {
    spine: [slide(middles[0]!, start), ...middles, slide(middles.at(-1)!, end)],
    size: thickness * SIZE_PER_THICKNESS,
  };
}

/** Finds the text in `view`, and gives it in the picture that `place` maps the view's pixels to. */
export async function detect(view: Patch, place: (point: Point) => Point) {
  const { detector } = await loadModels();
  const marks = connectedMarks(await detector(view), view.width).map((mark) => mark.map(place));
  const [zero, right, down] = [place({ x: 0, y: 0 }), place({ x: 1, y: 0 }), place({ x: 0, y: 1 })];
  const pixelSize = Math.sqrt(
    Math.abs((right.x - zero.x) * (down.y - zero.y) - (right.y - zero.y) * (down.x - zero.x)),
  );
  const axes = marks.map(axisOf);
  const angle = commonAxis(axes);
  const traces = marks
    .filter((_, index) => axes[index]!.stretch < 2.5 || Math.abs(Math.cos(axes[index]!.angle - angle)) > 0.97)
    .map((mark) => traceOf(mark, angle, pixelSize));
  return { traces, angle, pixelSize };
}
