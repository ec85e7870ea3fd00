import type { Pixels } from "../picture/pixels";
import { cellOf, fitFrame, turnedFrame } from "./frame";
import { piecesIn } from "./ink";
import type { Survey } from "./survey";

export async function findPieces(grey: Pixels, { traces, angle }: Survey) {
  const sheet = { grey, frame: traces.length ? fitFrame(traces, angle) : turnedFrame(angle) };
  const cells = traces.map((trace) => cellOf(trace, sheet.frame));
  return { sheet, cells, pieces: cells.flatMap((cell) => piecesIn(sheet, cell)) };
}
