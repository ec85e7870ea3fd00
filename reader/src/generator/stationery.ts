import type { Report } from "./family";
import { BLACK, BOLD, GREY, RULE, SMALL, TINT, WHITE } from "./sheet";

interface Stationery {
  masthead?: "mark" | "centred" | "band" | "plain";
  title?: string;
  /** Templates of the form "Label: value". */
  details?: string[];
}

export const PERSON = ["{Patient}: {patient}", "{Born}: {born}", "{Sex}: {sex}", "{Doctor}: {doctor}"];

/** The laboratory's name, the patient's details among decoy dates, and a head and foot for every page. */
export function letterhead(report: Report, options: Stationery = {}) {
  const { sheet, random, fill, wording } = report;
  const collected = random.pick(["{Collected}: {collected}", "{Collected}: {collected} {time}"]);
  const decoys = ["{Received}: {received}", "{Reported}: {reported}"].slice(random.integer(0, 1));
  const {
    masthead = random.pick(["mark", "mark", "centred", "band"]),
    title = "{Title}",
    details = [
      ...PERSON,
      "{Order}: {order}",
      ...(random.chance(0.7) ? [collected, ...decoys] : [...decoys, collected]),
    ],
  } = options;
  const arrangement = masthead === "plain" ? "inline" : random.pick(["inline", "aligned", "aligned", "stacked"]);
  const frame = masthead === "plain" ? {} : random.pick([{ border: GREY }, { fill: TINT }, {}]);
  const fullHead = () => {
    drawMasthead(report, masthead, fill(title));
    drawDetails(report, details, arrangement, frame);
  };
  const shortHead = () => {
    sheet.text(fill("{Order}: {order}"), sheet.right, { align: "right" });
    sheet.paragraph(fill("{patient}  ({born})"), BOLD);
    sheet.rule();
    sheet.down();
  };
  fullHead();
  sheet.runningHead = random.pick([fullHead, shortHead]);
  sheet.runningFoot = (page, pages) => {
    sheet.rule();
    sheet.text(fill("{Printed}: {printed}"), sheet.left, SMALL);
    sheet.text(wording.say("Page", page, pages), sheet.right, { ...SMALL, align: "right" });
    sheet.text(fill("{Signed} {signatory}"), sheet.left, SMALL, 0.9);
  };
}

function drawMasthead({ sheet, fill, accent }: Report, masthead: Stationery["masthead"], title: string) {
  const align = masthead === "centred" ? "center" : "left";
  const x = { mark: sheet.left + 36, centred: sheet.at(0.5), band: sheet.left + 8, plain: sheet.left }[masthead!];
  const colour = masthead === "band" ? WHITE : masthead === "plain" ? BLACK : accent;
  if (masthead === "band")
    sheet.box(sheet.left, sheet.y - 9, sheet.width, 2.2 * sheet.lineHeight + 14, { fill: accent });
  if (masthead === "mark") {
    sheet.box(sheet.left, sheet.y - 2, 19, 19, { fill: accent });
    sheet.box(sheet.left + 9, sheet.y + 7, 19, 19, { fill: RULE });
  }
  sheet.text(fill("{laboratory}"), x, { bold: true, scale: masthead === "plain" ? 1 : 1.7, colour, align });
  sheet.text(fill("{address}"), x, { ...SMALL, ...(masthead === "band" && { colour }), align }, 1.2);
  sheet.down(3);
  sheet.paragraph(title, { bold: true, scale: 1.2, align });
}

function drawDetails(
  { sheet, fill }: Report,
  details: string[],
  arrangement: "inline" | "aligned" | "stacked",
  frame: { fill?: number; border?: number },
) {
  const fields = details.map((detail) => fill(detail).split(": ") as [label: string, value: string]);
  const widest = (texts: string[]) => Math.max(...texts.map((text) => sheet.measure(text, BOLD))) + 10;
  const [labels, values] = [widest(fields.map(([label]) => label)), widest(fields.map(([, value]) => value))];
  const isStacked = arrangement === "stacked";
  const fitting = Math.floor(sheet.width / (isStacked ? Math.max(labels, values) : labels + values));
  const columns = Math.max(1, Math.min(isStacked ? 4 : 3, fitting));
  const [rows, height] = [Math.ceil(fields.length / columns), isStacked ? 2.1 : 1];
  if (Object.keys(frame).length > 0) sheet.band(rows * height + 0.6, frame);
  for (const [index, [label, value]] of fields.entries()) {
    const [x, line] = [sheet.at(Math.floor(index / rows) / columns) + 4, 0.3 + (index % rows) * height];
    const offset = { inline: sheet.measure(`${label}: `), aligned: labels, stacked: 0 }[arrangement];
    sheet.text(isStacked ? label : `${label}:`, x, isStacked ? SMALL : {}, line);
    sheet.text(value, x + offset, { bold: index === 0 || isStacked }, line + (isStacked ? 0.9 : 0));
  }
  sheet.down(rows * height + 1.4);
}

export function watermark({ sheet, fill }: Report) {
  const stamp = () => {
    const linesBelow = (560 - sheet.y) / sheet.lineHeight;
    sheet.text(fill("{Watermark}"), sheet.at(0.14), { bold: true, scale: 7, colour: 0xdcdcdc, angle: 40 }, linesBelow);
  };
  const head = sheet.runningHead;
  sheet.runningHead = () => {
    stamp();
    head();
  };
  stamp();
}
