import { quantile, rectangleAround, sum, turnPoint, type Point, type Turns } from "../geometry";
import { resized, type Pixels } from "../picture/pixels";
import { detect, detectorSize, type Trace } from "./detect";
import { cellOf, turnedFrame } from "./frame";
import { piecesIn } from "./ink";
import { QUICK, recognise } from "./recognise";
import { sample } from "./sample";
import { evenlyLit, looksSideways, turned } from "./view";

const FIRST_LOOK_PIXELS = 0.7e6;
const CLOSER_LOOK_PIXELS = 2.2e6;
const MAX_ENLARGEMENT = 2.5;
/** Font sizes in the detector's pixels: the least at which it finds everything, and what a closer look aims for. */
const LEAST_SIZE = 8;
const GOOD_SIZE = 13;
/** Radians. The detector loses text that slopes more than this. */
const MAX_SLOPE = 0.2;

type Detection = Awaited<ReturnType<typeof detect>>;

/** Where a picture's text is and which way it runs. It holds none of the text. */
export interface Survey {
  traces: Trace[];
  /** The direction of writing, in radians. */
  angle: number;
  turns: Turns;
}

async function firstLook(grey: Pixels) {
  const size = detectorSize(grey, Math.min(MAX_ENLARGEMENT, Math.sqrt(FIRST_LOOK_PIXELS / grey.data.length)));
  const view = evenlyLit(await resized(grey, size));
  const toPicture = ({ x, y }: Point) => ({ x: (x * grey.width) / size.width, y: (y * grey.height) / size.height });
  if (!looksSideways(view)) return { ...(await detect(view, toPicture)), viewAngle: 0 };
  const side = turned(view);
  return { ...(await detect(side, (point) => toPicture(turnPoint(point, side, 3)))), viewAngle: Math.PI / 2 };
}

/** The font size of the page's smaller text, from the ink itself: the detector's marks never get very thin. */
function smallTextSize(grey: Pixels, { traces, angle }: Detection) {
  const sheet = { grey, frame: turnedFrame(angle) };
  const every = Math.ceil(traces.length / 30);
  const some = traces.filter((_, index) => index % every === 0);
  return quantile(
    some.flatMap((trace) => piecesIn(sheet, cellOf(startOf(trace), sheet.frame)).map(({ size }) => size)),
    0.4,
  );
}

/** Detects again, level and on the text's own area alone, at a scale that suits its size. */
function closerLook(grey: Pixels, { traces, angle, pixelSize }: Detection, textSize: number) {
  const frame = turnedFrame(angle);
  const page = rectangleAround([0, grey.width].flatMap((x) => [0, grey.height].map((y) => frame.toFrame({ x, y }))));
  const text = rectangleAround(traces.flatMap(({ spine }) => [spine[0]!, spine.at(-1)!]).map(frame.toFrame));
  const margin = 40 * pixelSize;
  const [left, top] = [Math.max(page.left, text.left - margin), Math.max(page.top, text.top - margin)];
  const [right, bottom] = [Math.min(page.right, text.right + margin), Math.min(page.bottom, text.bottom + margin)];
  const area = { width: right - left, height: bottom - top };
  const size = detectorSize(
    area,
    Math.min(GOOD_SIZE / textSize, Math.sqrt(CLOSER_LOOK_PIXELS / (area.width * area.height))),
  );
  const view = evenlyLit(sample({ grey, frame }, { left, top, right, bottom }, size));
  return detect(view, ({ x, y }) =>
    frame.toPicture({ x: left + (x * area.width) / size.width, y: top + (y * area.height) / size.height }),
  );
}

const startOf = (trace: Trace): Trace => ({ ...trace, spine: trace.spine.slice(0, 5) });

/** How much of the start of a trace reads as confident letters and digits. */
async function legibility(grey: Pixels, trace: Trace, angle: number) {
  const sheet = { grey, frame: turnedFrame(angle) };
  const [piece] = piecesIn(sheet, cellOf(startOf(trace), sheet.frame)).sort(
    (a, b) => b.strokes.length - a.strokes.length,
  );
  const characters = piece ? await recognise(sheet, piece, QUICK) : [];
  return sum(characters.map(({ text, confidence }) => (/\w/.test(text) ? confidence ** 4 : 0)));
}

async function isUpsideDown(grey: Pixels, { traces, angle }: Detection) {
  let lead = 0;
  for (const trace of traces.toSorted((a, b) => b.spine.length - a.spine.length).slice(0, 16)) {
    const [asItIs, turnedOver] = await Promise.all([
      legibility(grey, trace, angle),
      legibility(grey, trace, angle + Math.PI),
    ]);
    lead += turnedOver - asItIs;
    if (Math.abs(lead) > 12) break;
  }
  return lead > 0;
}

export async function survey(grey: Pixels): Promise<Survey> {
  const first = await firstLook(grey);
  if (first.traces.length === 0) return { traces: [], angle: 0, turns: 0 };
  const textSize = smallTextSize(grey, first) || GOOD_SIZE * first.pixelSize;
  const slopes = Math.abs(Math.sin(first.angle - first.viewAngle)) > MAX_SLOPE;
  const found = slopes || textSize < LEAST_SIZE * first.pixelSize ? await closerLook(grey, first, textSize) : first;
  const angle = found.angle + ((await isUpsideDown(grey, found)) ? Math.PI : 0);
  return { traces: found.traces, angle, turns: (8 - Math.round(angle / (Math.PI / 2))) % 4 };
}
