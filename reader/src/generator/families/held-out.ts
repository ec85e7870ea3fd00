// These families measure the reader on layouts that it has not seen. Do not tune it to them.
import type { Family } from "../family";
import {
  allResults,
  CENTRE,
  chunks,
  dateColumns,
  FAINT,
  gaugeColumn,
  resultBlocks,
  resultTable,
  RIGHT,
  type ColumnSpec,
} from "../parts";
import { NUMERIC_PANELS } from "../results";
import { BOLD, GREY, SMALL } from "../sheet";
import { letterhead, PERSON } from "../stationery";
import { PET_DETAILS, VETERINARY } from "./analysers";
import { INDIAN_DETAILS } from "./commonwealth";
import { prose } from "./no-results";
import { PORTAL, portalHead } from "./united-states";

export const HELD_OUT_FAMILIES: Family[] = [
  {
    name: "labelled-lines",
    description: "US health record download: each field of a result on its own labelled line",
    locales: ["en-US"],
    typefaces: ["courier", "helvetica"],
    naming: "capitals",
    rows: [8, 16],
    draw(report) {
      letterhead(report, { masthead: "plain", title: "Personal Health Record: Laboratory Results" });
      const fields = {
        "Test Name": "{name}",
        Result: "{value} {flag}",
        Units: "{unit}",
        "Reference Range": "«({range})»",
        Status: "Final",
      };
      const lines = Object.entries(fields).map(([label, template]): [number, string][] => [
        [0.03, `${label}:`],
        [0.28, template],
      ]);
      resultBlocks(report, lines, { heading: "Lab Test: #", gap: 1, isRuled: true });
    },
  },
  {
    ...PORTAL,
    name: "portal-range-under-name",
    description: "Hospital chart printout: the range and unit under the name, and the value far to the right",
    rows: [12, 26],
    draw(report) {
      portalHead(report);
      resultTable(
        report,
        [
          ["Component\nRef Range & Units", 60, "{name}\n{range} {unit}"],
          ["{collected}", 30, "{value} «({flag})»"],
        ],
        {
          look: "ruled",
          header: "each section",
        },
      );
    },
  },
  {
    name: "uk-home-kit",
    description: 'UK postal test: "(Range: …)" after the value, with an explanation under some tests',
    locales: ["en-GB"],
    panels: NUMERIC_PANELS,
    typefaces: ["helvetica", "sans"],
    wording: { Flags: "X,X" },
    draw(report) {
      letterhead(report, { title: "Your Results" });
      resultBlocks(
        report,
        [
          [
            [0, "{name}"],
            [0.66, "{flag} {value} {unit}", { ...BOLD, ...RIGHT }],
            [0.7, "«(Range: {range})»", { colour: GREY }],
          ],
          [[0, "{note}", SMALL]],
        ],
        { heading: "#", gap: 0.6, isRuled: true },
      );
    },
  },
  {
    name: "india-technology",
    description: "Indian chain laboratory: the method as a column, and the range on lines under the result",
    locales: ["en-IN"],
    panels: ["Vitamins", "Hormones", "Lipids", "Special", "Chemistry"],
    naming: "capitals",
    hasTiers: true,
    rows: [8, 18],
    draw(report) {
      letterhead(report, { title: "REPORT", details: INDIAN_DETAILS });
      resultTable(
        report,
        [
          ["TEST NAME", 40, "{name}"],
          ["TECHNOLOGY", 24, "{method}"],
          ["VALUE", 12, "{value}"],
          ["UNITS", 14, "{unit}"],
        ],
        {
          look: "ruled",
          hasTitles: false,
          below: "«Bio. Ref. Interval :-\n{range}»",
          belowIndent: 0.006,
        },
      );
    },
  },
  {
    name: "german-laborblatt",
    description: "German practice sheet: short code, name, range and unit first, then a column for each date",
    locales: ["de-DE"],
    typefaces: ["helvetica"],
    paper: { size: 8 },
    panels: NUMERIC_PANELS,
    rows: [12, 26],
    wording: { Flags: "+,-" },
    draw(report) {
      letterhead(report, { masthead: "plain", title: "Laborblatt", details: PERSON });
      resultTable(
        report,
        [
          ["Kürzel", 9, "{short}"],
          ["Bezeichnung", 26, "{name}"],
          ["Normwert", 15, "{range}"],
          ["Einheit", 10, "{unit}"],
          ...dateColumns(report.random.integer(2, 4), "{@value} {@flag}", {}),
        ],
        { isHistory: true, hasTitles: false, look: "grid" },
      );
    },
  },
  {
    name: "argentine-protocolo",
    description: 'Argentine laboratory: leaders to the value, then the method and "V.R." on lines below',
    locales: ["es-AR"],
    typefaces: ["courier", "times", "helvetica"],
    naming: "capitals",
    rows: [12, 26],
    draw(report) {
      letterhead(report, { details: [...PERSON, "Protocolo Nº: {order}", "Fecha: {collected}"] });
      const label = report.random.pick(["V.R.:", "Valor de referencia:"]);
      resultBlocks(
        report,
        [
          [
            [0, "{name}", { ...BOLD, leaderTo: 0.5 }],
            [0.5, "{value} {unit}", BOLD],
          ],
          [
            [0.03, "Método: {method}", SMALL],
            [0.5, `«${label} {range}»`, SMALL],
          ],
        ],
        { heading: "#", gap: 0.5 },
      );
    },
  },
  {
    name: "two-unit-columns",
    description: "Each result in conventional and SI units, side by side",
    locales: ["it-IT", "de-DE", "es-ES", "pl-PL", "tr-TR", "en-CA"],
    typefaces: ["helvetica", "times"],
    paper: { size: 7.5, margin: 30 },
    panels: ["Chemistry", "Lipids", "Liver", "Vitamins"],
    draw(report) {
      letterhead(report);
      const inUnits = (path: string): ColumnSpec[] => [
        ["{Result}", 10, `{${path}value}`, RIGHT],
        ["{Unit}", 10, `{${path}unit}`],
        ["{Range}", 15, `{${path}range}`],
      ];
      resultTable(report, [["{Test}", 28, "{name}"], ...inUnits(""), ...inUnits("converted.")]);
    },
  },
  {
    name: "two-to-a-line",
    description: "A ward sheet with two tests on each line of one grid",
    typefaces: ["helvetica"],
    paper: { size: 7.5, margin: 30 },
    panels: ["Blood", "Counts", "Chemistry", "Liver", "Gases"],
    wording: { Flags: "H,L", Between: "#-#", Below: "<#", Above: ">#" },
    draw(report) {
      letterhead(report);
      const half = (path: string): ColumnSpec[] => [
        ["{Test}", 20, `{${path}name}`],
        ["{Result}", 16, `{${path}value} {${path}unit} {${path}flag}`],
        ["{Range}", 13, `{${path}range}`],
      ];
      for (const section of report.sections)
        section.rows = chunks(section.rows, 2).map(([row, beside]) => ({ ...row!, beside }));
      resultTable(report, [...half(""), ...half("beside.")]);
    },
  },
  {
    name: "counter-with-histograms",
    description: "A blood counter's printout with numbered rows and histograms that have numbered axes",
    locales: ["en-IN", "es-MX", "tr-TR", "pt-BR"],
    panels: ["Blood Differential Counts"],
    naming: "short",
    draw(report) {
      const { sheet } = report;
      letterhead(report);
      const [top, right, x] = [sheet.y, sheet.right, sheet.at(0.74)];
      for (const [index, label] of ["WBC", "RBC", "PLT"].entries()) {
        sheet.text(label, x, BOLD);
        for (let bar = 0; bar < 60; bar++) {
          const height = 50 * Math.exp(-(((bar - 26 + 7 * index) / 9) ** 2));
          sheet.box(x + 2 * bar, sheet.y + 68 - height, 2, height + 0.5, { fill: GREY });
        }
        sheet.y += 68;
        ["0", "100", "200", "300 fL"].forEach((tick, place) => sheet.text(tick, x + 33 * place, SMALL));
        sheet.y += 24;
      }
      allResults(report).forEach((row, index) => (row.code = String(index + 1)));
      Object.assign(sheet, { y: top, right: x - 14 });
      resultTable(
        report,
        [
          ["", 5, "{code}"],
          ["{Test}", 16, "{name}"],
          ["", 6, "{flag}", RIGHT],
          ["{Result}", 14, "{value}"],
          ["{Unit}", 16, "{unit}"],
          ["{Range}", 26, "{range}"],
        ],
        {
          look: "plain",
          hasTitles: false,
        },
      );
      sheet.right = right;
    },
  },
  {
    ...VETERINARY,
    name: "vet-reference-lab",
    description: "Veterinary reference laboratory: range and unit together, a gauge, and two earlier visits",
    draw(report) {
      letterhead(report, { details: [...PET_DETAILS, "Collection Date: {collected}", "Date of Result: {reported}"] });
      resultTable(report, [
        ["TEST", 22, "{name}"],
        ["RESULT", 10, "{value}"],
        ["REFERENCE VALUE", 22, "{range} {unit}"],
        ["", 6, "{flag}", CENTRE],
        gaugeColumn(report),
        ...dateColumns(3, "{@value}", { ...RIGHT, ...FAINT })
          .slice(0, 2)
          .toReversed(),
      ]);
    },
  },
  {
    name: "imaging-report",
    description: "No results: an ultrasound report full of sizes",
    ...prose("Ultrasound of the Abdomen", {
      Indication: "Raised ALT and GGT for 3 months.",
      Technique: "Curved 3.5 MHz probe, after 6 hours of fasting. Compared with the study of {visit2}.",
      Findings:
        "Liver: 14.2 cm in length, with even texture.\nCommon bile duct: 4 mm.\nSpleen: 10.1 cm.\nRight kidney: 10.8 x 4.6 cm.\nLeft kidney: 11.2 x 4.9 cm, with a simple cyst of 12 mm.",
      Impression: "1. No gallstones.\n2. Simple cyst of the left kidney.",
    }),
  },
];
