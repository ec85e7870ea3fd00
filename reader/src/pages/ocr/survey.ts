import { sum, type Turns } from "../geometry";
import { pictureOf, resizedGrey, type Pixels } from "../picture/pixels";
import { detect, detectorSize, type Trace } from "./detect";
import { cellOf, turnedFrame } from "./frame";
import { piecesIn } from "./ink";
import { QUICK, recognise } from "./recognise";

const FIRST_LOOK_PIXELS = +(process.env.DP ?? 0.8) * 1e6;
const MAX_ENLARGEMENT = 2.5;

/** Where a picture's text is and which way it runs. It holds none of the text. */
export interface Survey {
  traces: Trace[];
  /** The direction of writing, in radians. */
  angle: number;
  turns: Turns;
  /** The picture's pixels per pixel that the detector saw. */
  pixelSize: number;
}

/** How much of the start of a trace reads as confident letters and digits. */
async function legibility(grey: Pixels, trace: Trace, angle: number) {
  const sheet = { grey, frame: turnedFrame(angle) };
  const cell = cellOf({ ...trace, spine: trace.spine.slice(0, 5) }, sheet.frame);
  const [piece] = piecesIn(sheet, cell).sort((a, b) => b.strokes.length - a.strokes.length);
  const characters = piece ? await recognise(sheet, piece, QUICK) : [];
  return sum(characters.map(({ text, confidence }) => (/\w/.test(text) ? confidence ** 4 : 0)));
}

async function isUpsideDown(grey: Pixels, traces: Trace[], angle: number) {
  let lead = 0;
  for (const trace of traces.toSorted((a, b) => b.spine.length - a.spine.length).slice(0, 12)) {
    lead += (await legibility(grey, trace, angle + Math.PI)) - (await legibility(grey, trace, angle));
    if (Math.abs(lead) > 10) break;
  }
  return lead > 0;
}

export async function survey(grey: Pixels): Promise<Survey> {
  const size = detectorSize(grey, Math.min(MAX_ENLARGEMENT, Math.sqrt(FIRST_LOOK_PIXELS / grey.data.length)));
  const view = await resizedGrey(pictureOf(grey), size);
  const found = await detect(view, ({ x, y }) => ({
    x: (x * grey.width) / size.width,
    y: (y * grey.height) / size.height,
  }));
  const angle = found.angle + ((await isUpsideDown(grey, found.traces, found.angle)) ? Math.PI : 0);
  return { ...found, angle, turns: (8 - Math.round(angle / (Math.PI / 2))) % 4 };
}
