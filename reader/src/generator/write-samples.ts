// Rewrites samples/. The locked report needs qpdf on the path.
import { execFileSync } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { photograph } from "./photograph";
import panels from "./samples.json";
import { A4, BOLD, GREY, RED, Sheet, SMALL, TINT, WHITE } from "./sheet";
import { drawTable, type Column } from "./table";
import { PRINTED_COLUMNS, type PrintedRow } from "./table-report";

const TEAL = 0x14606c;
const LABORATORY = "Larkfield Clinical Laboratory";
const pathOf = (name: string) => fileURLToPath(new URL(`../../../samples/${name}`, import.meta.url));

const sectionsOf = (panel: Record<string, string[]>) =>
  Object.entries(panel).map(([title, lines]) => ({
    title,
    rows: lines.map((line): PrintedRow => {
      const [name = "", value = "", unit = "", range = "", flag] = line.split(" | ");
      return { name, value, unit, range, flag };
    }),
  }));

async function stationery(issuer: string, title: string, details: [string, string][], accent = TEAL) {
  const sheet = await Sheet.open({
    typeface: "helvetica",
    size: 10,
    leading: 2,
    dimensions: A4,
    margin: 46,
    rowsPerPage: 23,
  });
  sheet.runningHead = () => {
    sheet.box(sheet.left, sheet.y, 30, 30, { fill: accent });
    sheet.box(sheet.left + 12, sheet.y + 6, 6, 18, { fill: WHITE });
    sheet.box(sheet.left + 6, sheet.y + 12, 18, 6, { fill: WHITE });
    sheet.text(issuer, sheet.left + 40, { bold: true, scale: 1.6, colour: accent });
    sheet.text("48 Orchard Row, Larkfield", sheet.left + 40, SMALL, 0.85);
    sheet.text(title, sheet.right, { scale: 1.2, colour: GREY, align: "right" });
    sheet.down(2.4);
    sheet.band(3.6, { fill: TINT });
    const fields = [
      ["Patient", "Alex Sample"],
      ["Date of birth", "23 August 1984"],
      ["Doctor", "Dr. Robin Example"],
      ...details,
    ];
    for (const [index, [label, value = ""]] of fields.entries()) {
      const x = sheet.at(index < 3 ? 0.02 : 0.56);
      sheet.text(`${label}:`, x, { colour: GREY }, 0.3 + (index % 3));
      sheet.text(value, x + 72, { bold: index % 3 === 0 }, 0.3 + (index % 3));
    }
    sheet.down(4.5);
  };
  sheet.runningFoot = (page, pages) => {
    sheet.rule();
    sheet.text("An invented document for trying the app. It describes no real person.", sheet.left, SMALL);
    sheet.text(`Page ${page} of ${pages}`, sheet.right, { ...SMALL, align: "right" });
  };
  sheet.runningHead();
  return sheet;
}

const visit = (collected: string, reported: string, order: string): [string, string][] => [
  ["Collected", collected],
  ["Reported", reported],
  ["Order", order],
];

async function larkfieldReport(panel: Record<string, string[]>, details: [string, string][]) {
  const sheet = await stationery(LABORATORY, "Laboratory report", details);
  const columns = PRINTED_COLUMNS.map((column) =>
    column.title === "Flag" ? { ...column, style: () => ({ bold: true, colour: RED }) } : column,
  );
  drawTable(sheet, sectionsOf(panel), { columns, look: "banded", accent: TEAL });
  sheet.paragraph("H: above the reference range. L: below the reference range. The patient was fasting.", SMALL);
  return (await sheet.finish()).pdf;
}

async function clinicReport() {
  const details = visit("18 June 2026", "19 June 2026", "WB-77120");
  const sheet = await stationery("Willowbrook Health Centre", "Blood test results", details, 0x3b3f7a);
  const columns: Column<PrintedRow>[] = [
    { title: "Investigation", width: 36, cell: (row) => row.name },
    { title: "Normal range", width: 24, align: "center", cell: (row) => row.range },
    { title: "Your result", width: 20, align: "center", cell: (row) => `${row.value} ${row.flag ?? ""}`.trim() },
    { title: "Units", width: 20, align: "center", cell: (row) => row.unit },
  ];
  drawTable(sheet, sectionsOf(panels.june), { columns, look: "grid" });
  sheet.paragraph("Please bring this sheet to your next appointment.");
  return (await sheet.finish()).pdf;
}

async function prescription() {
  const sheet = await stationery("Larkfield Family Practice", "Prescription", [["Issued", "20 March 2026"]]);
  for (const [medicine, directions] of [
    ["Ferrous sulfate 325 mg tablets", "Take 1 tablet every other day with water. Quantity: 45 tablets. Refills: 1."],
    ["Cholecalciferol 1000 IU capsules", "Take 1 capsule daily with a meal. Quantity: 90 capsules. Refills: 2."],
  ] as const) {
    sheet.paragraph(medicine, { ...BOLD, scale: 1.2 });
    sheet.paragraph(directions);
    sheet.down();
  }
  sheet.paragraph("Repeat the blood count and ferritin in 12 weeks.\n\nSigned: Dr. Robin Example");
  return (await sheet.finish()).pdf;
}

const samples = {
  "two-page-report.pdf": await larkfieldReport(panels.march, visit("12 March 2026", "13 March 2026", "LK-204817")),
  "earlier-report.pdf": await larkfieldReport(panels.january, visit("15 January 2026", "16 January 2026", "LK-198342")),
  "photo-report.jpg": await photograph(await clinicReport(), { seed: 3 }),
  "prescription.pdf": await prescription(),
};
for (const [name, bytes] of Object.entries(samples)) await writeFile(pathOf(name), bytes);
const lock = ["--encrypt", "sample", "sample-owner", "256", "--"];
execFileSync("qpdf", [...lock, pathOf("earlier-report.pdf"), pathOf("locked-report.pdf")]);
