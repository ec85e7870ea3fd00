import type { Box } from "@lab-tracker/core";

export interface Size {
  width: number;
  height: number;
}

export interface Picture extends Size {
  uri: string;
}

/** What is kept of a photo: it is turned clockwise by quarters first, then cropped. */
export interface Framing {
  turns: number;
  crop: Box;
}

export const WHOLE: Box = { x: 0, y: 0, width: 1, height: 1 };
export const AS_TAKEN: Framing = { turns: 0, crop: WHOLE };

export const JPEG_QUALITY = 0.85;
// About 250 dots an inch on A4: decimal points survive, and ten pages fit in one upload.
const MAX_PIXELS = 6_000_000;
const MIN_CROP = 0.1;

/** The crop in whole pixels of the turned photo, and the size to save it at. */
export function pixelsOf(crop: Box, turned: Size) {
  const [originX, originY] = [Math.floor(crop.x * turned.width), Math.floor(crop.y * turned.height)];
  const width = Math.max(1, Math.floor(crop.width * turned.width));
  const height = Math.max(1, Math.floor(crop.height * turned.height));
  const scale = Math.min(1, Math.sqrt(MAX_PIXELS / (width * height)));
  return {
    region: { originX, originY, width, height },
    saved: { width: Math.round(width * scale), height: Math.round(height * scale) },
  };
}

export function turnedClockwise({ turns, crop }: Framing): Framing {
  const x = Math.max(0, 1 - crop.y - crop.height);
  return { turns: (turns + 1) % 4, crop: { x, y: crop.x, width: crop.height, height: crop.width } };
}

export interface Corner {
  side: "left" | "right";
  end: "top" | "bottom";
}

export const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

function movedEdge(start: number, length: number, isFirst: boolean, by: number): [start: number, length: number] {
  if (!isFirst) return [start, clamp(length + by, MIN_CROP, 1 - start)];
  const moved = clamp(start + by, 0, start + length - MIN_CROP);
  return [moved, start + length - moved];
}

/** The crop with one corner dragged, by fractions of the picture. */
export function withCornerMoved(crop: Box, { side, end }: Corner, dx: number, dy: number): Box {
  const [x, width] = movedEdge(crop.x, crop.width, side === "left", dx);
  const [y, height] = movedEdge(crop.y, crop.height, end === "top", dy);
  return { x, y, width, height };
}

/** The largest size of a picture's shape that fits the room. */
export function fitted(picture: Size, room: Size): Size {
  const scale = Math.min(room.width / picture.width, room.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

export const inPixels = (box: Box, { width, height }: Size): Box => ({
  x: box.x * width,
  y: box.y * height,
  width: box.width * width,
  height: box.height * height,
});
