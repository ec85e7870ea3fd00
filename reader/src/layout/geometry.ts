export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const heightOf = (rect: Rect) => rect.bottom - rect.top;
export const levelOf = (rect: Rect) => (rect.top + rect.bottom) / 2;
export const centreOf = (rect: Rect) => (rect.left + rect.right) / 2;

/** The width that two rectangles share. A negative one is the gap between them. */
export const overlapOf = (a: Rect, b: Rect) => Math.min(a.right, b.right) - Math.max(a.left, b.left);

export function around(rects: Rect[]): Rect {
  const whole = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of rects) {
    whole.left = Math.min(whole.left, left);
    whole.top = Math.min(whole.top, top);
    whole.right = Math.max(whole.right, right);
    whole.bottom = Math.max(whole.bottom, bottom);
  }
  return whole;
}
