import type { Family } from "../family";
import { CENTRE, FAINT, gaugeColumn, resultTable, RIGHT } from "../parts";
import { BOLD } from "../sheet";
import { letterhead } from "../stationery";

export const VETERINARY = {
  locales: ["en-US", "en-GB", "en-AU"],
  species: "dog",
  typefaces: ["helvetica", "condensed"],
  panels: ["DogBlood", "DogChemistry"],
  wording: { patients: "Juno,Biscuit;Maple,Ranger", laboratory: "Foxglove Animal Hospital", Flags: "HIGH,LOW;H,L" },
} satisfies Partial<Family>;

export const PET_DETAILS = [
  "Client: Whitlock, D. (20417)",
  "Patient Name: {patient}",
  "Species: Canine",
  "Breed: Beagle",
  "Weight: 12.40 kg",
  "Age: 7 Years",
  "Doctor: K. Amsel, DVM",
];

export const ANALYSERS: Family[] = [
  {
    ...VETERINARY,
    name: "vet-bars",
    description: "Veterinary analyser: abbreviations, a bar for each result, and the previous run on the right",
    naming: "short",
    draw(report) {
      letterhead(report, { title: "In-house Analyzer ({collected} {time} AM)", details: PET_DETAILS });
      resultTable(
        report,
        [
          ["Test", 13, "{name}"],
          ["Results", 18, "{value} {unit}"],
          ["Reference Interval", 18, "{range}"],
          ["", 7, "{flag}"],
          gaugeColumn(report, "LOW   NORMAL   HIGH"),
          ["{visit0}\n10:12 AM", 16, "«{earlier.0.value}» «{earlier.0.unit}»", FAINT],
        ],
        { look: report.random.pick(["plain", "zebra"]) },
      );
    },
  },
  {
    name: "thermal-slip",
    description: "A narrow slip from a bench analyser, with abbreviations and sometimes no ranges",
    locales: ["en-US", "en-GB", "en-IN"],
    typefaces: ["mono", "courier"],
    paper: { dimensions: [250, 520], margin: 10, size: 7.5, leading: 1.35 },
    panels: ["Gases", "Blood Differential", "Liver"],
    rows: [8, 18],
    naming: "short",
    wording: { Flags: "H,L;*,*", Between: "#-#", Below: "<#", Above: ">#", units: "10^3/uL=10^3/uL" },
    draw(report) {
      const { sheet, fill, random } = report;
      sheet.paragraph("BENCHLINE 300", { ...BOLD, ...CENTRE, scale: 1.3 });
      sheet.paragraph(fill("{collected}  {time}\nName: {patient}\nSample ID: {order}\nOperator: 07   Lot: 4412AC3\n"));
      const range = random.pick(["{range}", "{range}", ""]);
      resultTable(
        report,
        [
          ["", 20, "{name}"],
          ["", 20, "{value}", RIGHT],
          ["", 5, "{flag}"],
          ["", 22, "{unit}"],
          ["", 26, range],
        ],
        {
          look: "plain",
          header: "none",
          hasTitles: false,
        },
      );
      sheet.paragraph("QC OK\nSerial No. 0002741   Ver 2.1.57");
    },
  },
];
