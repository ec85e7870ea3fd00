import { clamp, type Rectangle, type Size } from "../geometry";
import type { Pixels } from "../picture/pixels";
import type { Frame } from "./frame";

/** Between columns this far apart, the frame is taken to be straight. */
const KNOT_SPACING = 48;

/** A grey picture of a page, seen through its straightened frame. */
export interface Sheet {
  grey: Pixels;
  frame: Frame;
}

/** Brightness from 0 to 255. */
export interface Patch extends Size {
  data: Float32Array;
}

/** Several looks per pixel when shrinking much, or thin strokes and decimal points would fall between them. */
const looksFor = (shrinkage: number) => clamp(Math.ceil(shrinkage / 2), 1, 4);

/** Cuts a rectangle of the frame out of the picture, at the given size. */
export function sample(
  { grey, frame }: Sheet,
  { left, top, right, bottom }: Rectangle,
  { width, height }: Size,
): Patch {
  const data = new Float32Array(width * height);
  const source = grey.data;
  const [stride, lastX, lastY] = [grey.width, grey.width - 1.001, grey.height - 1.001];

  const looksX = looksFor((right - left) / width);
  const looksY = looksFor((bottom - top) / height);
  const share = 1 / (looksX * looksY);
  const knotAt = (column: number) => {
    const x = left + ((right - left) * column) / width;
    return [frame.toPicture({ x, y: top }), frame.toPicture({ x, y: bottom })] as const;
  };
  let [upper, lower] = knotAt(0);
  for (let start = 0; start < width; start += KNOT_SPACING) {
    const columns = Math.min(KNOT_SPACING, width - start);
    const [nextUpper, nextLower] = knotAt(start + columns);
    for (let row = 0; row < height * looksY; row++) {
      const down = (row + 0.5) / (height * looksY);
      const fromX = upper.x + (lower.x - upper.x) * down;
      const fromY = upper.y + (lower.y - upper.y) * down;
      const stepX = (nextUpper.x + (nextLower.x - nextUpper.x) * down - fromX) / (columns * looksX);
      const stepY = (nextUpper.y + (nextLower.y - nextUpper.y) * down - fromY) / (columns * looksX);
      let exactX = fromX + stepX / 2 - 0.5;
      let exactY = fromY + stepY / 2 - 0.5;
      for (let at = Math.floor(row / looksY) * width + start, end = at + columns; at < end; at++) {
        let total = 0;
        for (let look = 0; look < looksX; look++, exactX += stepX, exactY += stepY) {
          const x = exactX < 0 ? 0 : exactX > lastX ? lastX : exactX;
          const y = exactY < 0 ? 0 : exactY > lastY ? lastY : exactY;
          const corner = (y | 0) * stride + (x | 0);
          const across = x - (x | 0);
          const above = source[corner]! + (source[corner + 1]! - source[corner]!) * across;
          const below = source[corner + stride]! + (source[corner + stride + 1]! - source[corner + stride]!) * across;
          total += above + (below - above) * (y - (y | 0));
        }
        data[at]! += total * share;
      }
    }
    [upper, lower] = [nextUpper, nextLower];
  }
  return { data, width, height };
}
