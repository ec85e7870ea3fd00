import type { Box } from "@lab-tracker/core";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Clockwise quarter turns, 0 to 3. */
export type Turns = number;

export const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const quantile = (values: number[], share: number) =>
  values.toSorted((a, b) => a - b)[Math.floor(values.length * share)] ?? 0;

export const median = (values: number[]) => quantile(values, 0.5);

export const turnedSize = ({ width, height }: Size, turns: Turns): Size =>
  turns % 2 ? { width: height, height: width } : { width, height };

/** Where a point of a picture of this size lands when the picture is turned. */
export function turnPoint({ x, y }: Point, { width, height }: Size, turns: Turns): Point {
  if (turns === 1) return { x: height - y, y: x };
  if (turns === 2) return { x: width - x, y: height - y };
  return turns === 3 ? { x: y, y: width - x } : { x, y };
}

export function rectangleAround(points: Point[]): Rectangle {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
}

export function boxOf({ left, top, right, bottom }: Rectangle, { width, height }: Size): Box {
  const [x, y] = [clamp(left / width, 0, 1), clamp(top / height, 0, 1)];
  return { x, y, width: clamp(right / width, x, 1) - x, height: clamp(bottom / height, y, 1) - y };
}

/** The height of a word is its font size, however tall its letters are. */
export const lineAt = (baseline: number, size: number) => ({
  top: baseline - 0.8 * size,
  bottom: baseline + 0.2 * size,
});
