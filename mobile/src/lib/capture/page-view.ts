import type { Box, LineBox } from "@lab-tracker/core";
import { clamp, fitted, inPixels, type Size } from "./framing";

/** Where a page picture lies in the room that shows it: its top left corner, and screen points per pixel. */
export interface PageView {
  x: number;
  y: number;
  scale: number;
}

const MAX_ZOOM = 6;
const MARK_PADDING = 4;
const LINE_MARGIN = 8;

const within = (offset: number, length: number, room: number) =>
  length <= room ? (room - length) / 2 : clamp(offset, room - length, 0);

/** The view, with no gap beside a page that could fill the room. */
export const settled = ({ x, y, scale }: PageView, page: Size, room: Size): PageView => ({
  x: within(x, page.width * scale, room.width),
  y: within(y, page.height * scale, room.height),
  scale,
});

/** Zooms so that the point under the fingers stays there. */
export function zoomed(view: PageView, by: number, at: { x: number; y: number }, page: Size, room: Size): PageView {
  const scale = clamp(view.scale * by, fitted(page, room).width / page.width, (MAX_ZOOM * room.width) / page.width);
  const grown = scale / view.scale;
  return settled({ x: at.x - (at.x - view.x) * grown, y: at.y - (at.y - view.y) * grown, scale }, page, room);
}

/** The scale at which a line just fills a width. A short one is not blown up past reading size. */
export const lineScale = (line: Box, page: Size, width: number) =>
  (width - 2 * LINE_MARGIN) / (Math.max(line.width, 0.35) * page.width);

export function centredOn(line: Box, scale: number, page: Size, room: Size): PageView {
  const { x, y, width, height } = inPixels(line, page);
  return { x: room.width / 2 - (x + width / 2) * scale, y: room.height / 2 - (y + height / 2) * scale, scale };
}

/** The page at full width: its top, or the line across the room's middle. A line that is then small is zoomed to. */
export function openingView(line: Box | undefined, page: Size, room: Size): PageView {
  const fullWidth = room.width / page.width;
  if (!line) return settled({ x: 0, y: 0, scale: fullWidth }, page, room);
  const scale = line.width > 0.65 ? fullWidth : lineScale(line, page, room.width);
  return settled(centredOn(line, scale, page, room), page, room);
}

/** The frame around a line, in the room's points. */
export function markOf(line: Box, view: PageView, page: Size): Box {
  const { x, y, width, height } = inPixels(line, { width: page.width * view.scale, height: page.height * view.scale });
  return {
    x: view.x + x - MARK_PADDING,
    y: view.y + y - MARK_PADDING,
    width: width + 2 * MARK_PADDING,
    height: height + 2 * MARK_PADDING,
  };
}

/** The line as it would lie on a page turned level about the line's middle, and the angle that it is off by. */
export function levelled(line: LineBox, page: Size): { line: LineBox; radians: number } {
  const { slope = 0, value, range } = line;
  const middle = line.x + line.width / 2;
  const level = (part: Box) => ({ ...part, y: part.y - slope * (part.x + part.width / 2 - middle) });
  const height = clamp(line.height - Math.abs(slope) * line.width, value?.height ?? line.height / 3, line.height);
  return {
    line: {
      ...line,
      y: line.y + (line.height - height) / 2,
      height,
      value: value && level(value),
      range: range && level(range),
    },
    radians: Math.atan((slope * page.height) / page.width),
  };
}

/** A style that turns a view about the middle of a box in it. */
export const turnedAbout = ({ x, y, width, height }: Box, radians: number) => ({
  transform: [{ rotate: `${radians}rad` }],
  transformOrigin: [x + width / 2, y + height / 2, 0],
});
