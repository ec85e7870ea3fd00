import type { Family } from "../family";
import {
  allResults,
  CENTRE,
  chunks,
  FLAG,
  NAME,
  RANGE,
  resultTable,
  RIGHT,
  UNIT,
  VALUE,
  WRAPS,
  type ColumnSpec,
} from "../parts";
import { NUMERIC_PANELS } from "../results";
import { letterhead, watermark } from "../stationery";

/** The commonest layout of all, which these families fill with different content. */
const usualTable: Family["draw"] = (report) => {
  letterhead(report);
  const align = report.random.pick([{}, RIGHT, CENTRE]);
  resultTable(report, [NAME, ["{Result}", 16, "{value}", align], ["", 6, "{flag}"], UNIT, RANGE], {
    anchor: report.random.pick(["top", "top", "middle"]),
  });
};

/** Shapes that are found in every country. */
export const SHAPES: Family[] = [
  { name: "plain-table", description: "Name, result, flag, unit and range", draw: usualTable },
  {
    name: "tiered-ranges",
    description: "Ranges by sex, age and risk, on several lines",
    hasTiers: true,
    draw: usualTable,
  },
  {
    name: "urinalysis",
    description: "Words, plus signs and counts as results",
    panels: ["Urine", "Chemistry"],
    draw: usualTable,
  },
  {
    name: "serology",
    description: "Words, titres and indexes as results",
    panels: ["Serology Special"],
    draw: usualTable,
  },
  {
    name: "any-column-order",
    description: "The usual columns in any order, at times with a code column and pending tests",
    hasPending: true,
    draw(report) {
      const { random } = report;
      letterhead(report);
      const code: ColumnSpec[] = random.chance(0.4) ? [["{Code}", 9, "{code}"]] : [];
      resultTable(report, [...code, NAME, ...random.shuffle([VALUE, FLAG, UNIT, RANGE])], { below: "{note}" });
    },
  },
  {
    name: "headerless",
    description: "A long table continued over pages, with titles on the first page only or nowhere",
    rows: [55, 75],
    draw(report) {
      const { random } = report;
      letterhead(report);
      resultTable(report, [NAME, ["{Result}", 16, "{value} {flag}"], ...random.shuffle([UNIT, RANGE])], {
        header: random.pick(["once", "none"]),
        hasTitles: random.chance(0.5),
      });
    },
  },
  {
    name: "wrapped-cells",
    description: "Narrow columns in which names and ranges run over several lines",
    panels: ["Special", "Vitamins", "Hormones", "Serology", "Lipids"],
    paper: { size: 10, leading: 1.25, margin: 64 },
    rows: [14, 28],
    draw(report) {
      letterhead(report);
      resultTable(
        report,
        [
          ["{Test}", 24, "{name}"],
          ["{Result}", 22, "{value} {flag}"],
          ["{Unit}", 18, "{unit}"],
          ["{Range}", 16, "{range} {unit}", WRAPS],
          ["{Method}", 22, "{method}", WRAPS],
        ],
        { look: report.random.pick(["grid", "ruled", "zebra"]), anchor: report.random.pick(["top", "middle"]) },
      );
    },
  },
  {
    name: "unit-in-name",
    description: "The unit in brackets after the name",
    panels: NUMERIC_PANELS,
    draw(report) {
      letterhead(report);
      const name = report.random.pick(["{name}« ({unit})»", "{name}« [{unit}]»"]);
      resultTable(report, [["{Test}", 48, name], ...report.random.shuffle([VALUE, RANGE]), FLAG]);
    },
  },
  {
    name: "side-by-side",
    description: "Two tables next to each other",
    typefaces: ["helvetica", "times"],
    paper: { size: 7, leading: 1.6, margin: 28 },
    panels: NUMERIC_PANELS,
    rows: [24, 40],
    wording: { Flags: "H,L;*,*", Between: "#-#", Below: "<#", Above: ">#" },
    draw(report) {
      const { sheet, random } = report;
      letterhead(report);
      const [left, right, middle, look] = [
        sheet.left,
        sheet.right,
        sheet.at(0.5),
        random.pick(["plain", "ruled", "grid"]),
      ];
      for (const [page, results] of chunks(allResults(report), Math.min(40, sheet.paper.rowsPerPage ?? 40)).entries()) {
        if (page > 0) sheet.newPage();
        const top = sheet.y;
        for (const [side, half] of chunks(results, Math.ceil(results.length / 2)).entries()) {
          Object.assign(sheet, { y: top }, side ? { left: middle + 6, right } : { right: middle - 6 });
          const sections = report.sections.map(({ title, rows }) => ({
            title,
            rows: rows.filter((row) => half.includes(row)),
          }));
          const filled = sections.filter(({ rows }) => rows.length > 0);
          resultTable({ ...report, sections: filled }, [NAME, ["{Result}", 14, "{value} {flag}"], UNIT, RANGE], {
            look,
          });
          Object.assign(sheet, { left, right });
        }
      }
    },
  },
  {
    name: "watermarked",
    description: "A large slanted word behind the table",
    draw(report) {
      letterhead(report);
      watermark(report);
      resultTable(report, [NAME, VALUE, FLAG, RANGE, UNIT], { look: report.random.pick(["plain", "ruled"]) });
    },
  },
];
