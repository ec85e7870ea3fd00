import fc from "fast-check";
import { expect, test } from "vitest";
import { cellOf, fitFrame, turnedFrame } from "./frame";

const SIZE = 28;
const COLUMNS = [
  [-800, 420],
  [-100, 90],
  [200, 130],
  [560, 220],
];
const spread = (values) => Math.max(...values) - Math.min(...values);
const within = (limit) => fc.integer({ min: -100, max: 100 }).map((share) => (share / 100) * limit);

test("a table's rows come out level and its columns vertical, under any rotation, tilt and curl", () => {
  fc.assert(
    fc.property(within(Math.PI), within(1e-4), within(1e-4), within(12), (angle, tiltX, tiltY, curl) => {
      const seen = (x, y) => {
        const depth = 1 + tiltX * x + tiltY * y;
        return turnedFrame(angle).toPicture({ x: x / depth, y: (y + curl * Math.sin(x / 450)) / depth });
      };
      const rows = Array.from({ length: 30 }, (_, row) =>
        COLUMNS.map(([left, width]) => {
          const parts = Math.round(width / 60);
          const middles = Array.from({ length: parts }, (_, part) => (part + 0.5) / parts);
          return { spine: [0, ...middles, 1].map((share) => seen(left + share * width, 45 * row - 600)), size: SIZE };
        }),
      );
      const frame = fitFrame(rows.flat(), angle);
      const cells = rows.map((row) => row.map((trace) => cellOf(trace, frame)));
      for (const row of cells) expect(spread(row.map(({ middle }) => middle))).toBeLessThan(0.2 * SIZE);
      COLUMNS.forEach((_, column) => expect(spread(cells.map((row) => row[column].left))).toBeLessThan(0.3 * SIZE));
      const corner = seen(780, 700);
      const back = frame.toPicture(frame.toFrame(corner));
      expect(Math.hypot(back.x - corner.x, back.y - corner.y)).toBeLessThan(0.5);
    }),
    { seed: 1, numRuns: 25 },
  );
});
