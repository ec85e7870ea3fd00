import type { Family, Report } from "../family";
import {
  CENTRE,
  chunks,
  dateColumns,
  drawGauge,
  FAINT,
  gaugeShare,
  NAME,
  RANGE,
  resultTable,
  textTable,
  UNIT,
  VALUE,
} from "../parts";
import { NUMERIC_PANELS, type Result } from "../results";
import { BOLD, RULE, SMALL } from "../sheet";
import { letterhead } from "../stationery";
import { answersFor } from "../template";

const locales = ["en-US"];

export const PORTAL = {
  locales,
  typefaces: ["helvetica", "sans"],
  wording: {
    dateFormat: "MMM D, YYYY;M/D/YYYY",
    Between: "# - #",
    Below: "<#;below #",
    Above: ">#;above >#",
    Flags: "High,Low;H,L",
  },
} satisfies Partial<Family>;

export function portalHead(report: Report, dateLine = "Collected on {collected} {time} AM") {
  const { sheet, fill } = report;
  sheet.paragraph(fill("Name: {patient} | DOB: {born} | MRN: {order} | PCP: {doctor}"), SMALL);
  sheet.down();
  sheet.paragraph(fill("{laboratory}"), { bold: true, scale: 1.6, colour: report.accent });
  sheet.paragraph(fill(dateLine));
  sheet.down();
  sheet.runningFoot = (page, pages) => {
    sheet.text(fill("https://portal.example/test-results/{order}    Printed {printed}"), sheet.left, SMALL);
    sheet.text(`${page}/${pages}`, sheet.right, { ...SMALL, align: "right" });
  };
}

const CARD_LINES = 7;
const CARD_RANGE = "«Normal range: {range} »{unit}";

function drawCard({ sheet, fill }: Report, row: Result, left: number, width: number) {
  const [x, inner, top] = [left + 10, width - 20, sheet.y];
  sheet.box(left, top, width, (CARD_LINES - 0.6) * sheet.lineHeight, { border: RULE });
  sheet.text(row.name, x, { ...BOLD, scale: 1.15 }, 0.4);
  sheet.text((row.high ?? row.low) ? fill(CARD_RANGE, row) : fill("«Normal value: {range}»", row), x, SMALL, 1.4);
  if (row.position === undefined || !row.low || !row.high) {
    sheet.text("Value", x, SMALL, 3);
    sheet.text(fill("{value}  {flag}", row), x, { ...BOLD, scale: 1.3 }, 4.1);
  } else {
    sheet.text(
      fill("{value}  {flag}", row),
      x + inner * Math.min(0.88, gaugeShare(row.position)),
      { ...BOLD, ...CENTRE },
      2.8,
    );
    sheet.text(row.low, x + inner * 0.25, { ...SMALL, ...CENTRE }, 4.8);
    sheet.text(row.high, x + inner * 0.75, { ...SMALL, ...CENTRE }, 4.8);
    sheet.down(3.9);
    drawGauge(sheet, row, x, inner, 0x6fbf73);
    sheet.y = top;
  }
  sheet.record(answersFor(row, ["{value}", CARD_RANGE]));
}

export const UNITED_STATES: Family[] = [
  {
    name: "us-in-out-of-range",
    description: "US reference laboratory: In Range and Out Of Range columns, the unit after the range, a lab code",
    locales,
    typefaces: ["courier", "helvetica"],
    naming: "capitals",
    hasPending: true,
    wording: {
      Between: "#-#",
      Below: "<#;< OR = #",
      Above: "> OR = #",
      Flags: "H,L",
      Negative: "NEGATIVE",
      Pending: "DNR",
    },
    draw(report) {
      letterhead(report, { title: "Report Status: Final" });
      resultTable(
        report,
        [
          ["Test Name", 36, "{name}"],
          ["In Range", 13, "«{ifNormal}{value}»"],
          ["Out Of Range", 15, "«{ifFlagged}{value}» {flag}"],
          ["Reference Range", 30, "{range} {unit}"],
          ["Lab", 5, report.random.pick(["EN", "Z4M", "IG"])],
        ],
        { look: "plain", below: "{note}", belowIndent: 0.08 },
      );
      report.sheet.paragraph(report.fill("PERFORMING SITE:\n{laboratory}, {address}, CLIA: 36D{order}"), SMALL);
    },
  },
  {
    name: "us-current-and-previous",
    description: "US reference laboratory: a footnote after each name, and the previous result with its date",
    locales,
    typefaces: ["helvetica", "condensed"],
    wording: { Between: "#-#", Below: "<#", Above: ">#", Flags: "High,Low", dateFormat: "MM/DD/YYYY" },
    draw(report) {
      letterhead(report, { title: "Patient Report" });
      resultTable(
        report,
        [
          ["Test", 30, "{name}  01"],
          ["Current Result", 13, "{value}", CENTRE],
          ["and Flag", 8, "{flag}"],
          ["Previous Result", 13, "{earlier.0.value}", CENTRE],
          ["and Date", 11, "{earlier.0.date}", FAINT],
          ["Units", 12, "{unit}", CENTRE],
          ["Reference Interval", 16, "{range}", CENTRE],
        ],
        { look: "ruled", header: "each section", below: "{note}", belowIndent: 0.3 },
      );
      report.sheet.paragraph(report.fill("Performing Labs\n01: {laboratory}, {address}"), SMALL);
    },
  },
  {
    ...PORTAL,
    name: "portal-cards",
    description: "Hospital portal: a card for each test, with its value over a gauge whose ends repeat the range",
    rows: [10, 24],
    draw(report) {
      const { sheet, random } = report;
      portalHead(report);
      const across = random.pick([1, 2, 2]);
      for (const { title, rows } of report.sections) {
        sheet.keepTogether(CARD_LINES + 2);
        sheet.paragraph(title, { scale: 1.5 });
        for (const cards of chunks(rows, across)) {
          sheet.makeRoomForResult(CARD_LINES);
          cards.forEach((row, index) => drawCard(report, row, sheet.at(index / across), sheet.width / across - 8));
          sheet.down(CARD_LINES);
        }
      }
    },
  },
  {
    ...PORTAL,
    name: "portal-components",
    description: "Hospital portal: Component, Your Value and Standard Range, with the unit after both",
    draw(report) {
      portalHead(report, "Specimen collected: {collected} {time} AM      Last resulted: {reported}");
      resultTable(
        report,
        [
          ["Component", 36, "{name}"],
          ["Your Value", 24, "{value} {unit}"],
          ["Standard Range", 30, "{range} {unit}"],
          ["Flag", 8, "{flag}"],
        ],
        { look: "ruled", header: "each section", below: "{note}" },
      );
    },
  },
  {
    ...PORTAL,
    name: "portal-trend",
    description: "Hospital portal: dates as columns, with gaps, and the range under or beside the name",
    panels: NUMERIC_PANELS,
    rows: [10, 22],
    draw(report) {
      const { random } = report;
      portalHead(report, "Result Trends");
      const dates = dateColumns(random.integer(3, 4), "{@value} {@flag}", CENTRE);
      resultTable(
        report,
        random.chance(0.5)
          ? [["Component", 34, "{name}\n«Normal Range: {range} »{unit}"], ...dates.toReversed()]
          : [["Component", 26, "{name}"], ["Latest Ref Rng & Units", 22, "{range} {unit}"], ...dates],
        { isHistory: true, hasTitles: false, look: random.pick(["grid", "ruled"]), anchor: "middle" },
      );
    },
  },
  {
    name: "monospaced-dump",
    description: "A hospital system's fixed-width printout, with bars between columns and a run date on top",
    locales: ["en-US", "en-CA"],
    typefaces: ["courier", "mono"],
    paper: { size: 8, leading: 1.2 },
    naming: "capitals",
    hasPending: true,
    wording: { Flags: "H,L;*H,*L", Between: "#-#" },
    draw(report) {
      const { sheet, fill, random } = report;
      const dashes = "-".repeat(Math.floor(sheet.width / sheet.measure("-")));
      sheet.runningHead = () => {
        sheet.paragraph(
          fill("RUN DATE: {printed}        {laboratory} LAB *LIVE*\nRUN TIME: 1402            Specimen Inquiry"),
        );
        sheet.paragraph(fill(`${dashes}\nPATIENT: {patient}      ACCT #: V{order}     LOC: 3W     ROOM: 312`));
        sheet.paragraph(fill(`DOB: {born}    AGE/SX: {age}/{sex}    REG DR: {doctor}\n${dashes}`));
        sheet.paragraph(
          fill(`SPEC #: 0412:C00187R    COLL: {collected} {time}    RECD: {received}    STATUS: COMP\n${dashes}`),
        );
      };
      sheet.runningHead();
      const bar = random.pick(["|", ""]);
      resultTable(
        report,
        [
          ["Test", 32, "{name}"],
          ["Result", 18, `${bar}   {value}`],
          ["Flag", 9, `${bar} {flag}`],
          ["Reference", 32, `${bar} {range} {unit}`],
        ],
        { look: "plain", accent: 0 },
      );
      sheet.paragraph("** END OF REPORT **", CENTRE);
    },
  },
  {
    name: "targets-and-prose",
    description: "A wellness report whose few results sit among advice and tables of targets",
    locales: ["en-US", "en-IN"],
    panels: ["Lipids Chemistry", "Lipids Vitamins"],
    rows: [8, 16],
    draw(report) {
      const { sheet } = report;
      letterhead(report, { title: "Heart Health Screening" });
      sheet.paragraph(
        "About 1 in 3 adults has LDL cholesterol above 130 mg/dL. Walking 150 minutes a week can lower triglycerides by 20 % and raise HDL by 3 to 6 mg/dL. Keep sodium under 2300 mg a day.\n",
      );
      resultTable(report, [NAME, VALUE, UNIT, RANGE], { below: "{note}" });
      sheet.paragraph("Classification of lipid levels (mg/dL)", BOLD);
      textTable(report, [
        "Analyte | Optimal | Borderline | High",
        "Total Cholesterol | <200 | 200-239 | >=240",
        "LDL Cholesterol | <100 | 130-159 | 160-189",
        "Triglycerides | <150 | 150-199 | 200-499",
      ]);
      sheet.paragraph("Relation of A1c to average glucose", BOLD);
      textTable(report, ["HbA1c (%) | Mean glucose (mg/dL)", "6 | 126", "7 | 154", "8 | 183", "9 | 212"], "ruled");
    },
  },
];
