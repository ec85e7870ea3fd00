import { AS_TAKEN, pixelsOf, turnedClockwise, withCornerMoved, WHOLE } from "./framing";
import { levelled, zoomed } from "./page-view";

const PAGE = { width: 1000, height: 2000 };

it("keeps a crop on the same part of the photo through four turns", () => {
  const framing = { ...AS_TAKEN, crop: { x: 0.25, y: 0.5, width: 0.5, height: 0.125 } };
  expect(turnedClockwise(framing)).toEqual({ turns: 1, crop: { x: 0.375, y: 0.25, width: 0.125, height: 0.5 } });
  expect([1, 2, 3, 4].reduce(turnedClockwise, framing)).toEqual(framing);
});

it("keeps a crop inside the photo and never empty, and enlarges nothing", () => {
  expect(withCornerMoved(WHOLE, { side: "left", end: "top" }, -1, -1)).toEqual(WHOLE);
  const crop = withCornerMoved(WHOLE, { side: "right", end: "bottom" }, -2, -2);
  expect(pixelsOf(crop, PAGE).saved).toEqual({ width: 100, height: 200 });
});

it("zooms about the point under the fingers", () => {
  const view = zoomed({ x: 0, y: 0, scale: 0.4 }, 2, { x: 100, y: 200 }, PAGE, { width: 400, height: 600 });
  expect(view).toEqual({ x: -100, y: -200, scale: 0.8 });
});

it("narrows a tilted line's box to one line, with the value on it", () => {
  const value = { x: 0.8, y: 0.535, width: 0.1, height: 0.02 };
  const { line, radians } = levelled({ x: 0.1, y: 0.5, width: 0.8, height: 0.06, slope: 0.05, value }, PAGE);
  expect([line.y, line.height, line.value.y, Math.tan(radians)]).toEqual(
    [0.52, 0.02, 0.5175, 0.1].map((n) => expect.closeTo(n, 5)),
  );
});
