import type { Family } from "../family";
import {
  allResults,
  CENTRE,
  FAINT,
  gaugeColumn,
  NAME,
  RANGE,
  renameResults,
  resultTable,
  RIGHT,
  UNIT,
  VALUE,
  type ColumnSpec,
} from "../parts";
import { NUMERIC_PANELS } from "../results";
import { BOLD, SMALL } from "../sheet";
import { letterhead } from "../stationery";
import { answersFor } from "../template";

export const EUROPE: Family[] = [
  {
    name: "german-befund",
    description: "German Befund: + and - before or after the value, a gauge, and the Vorwert",
    locales: ["de-DE"],
    hasPending: true,
    wording: { Flags: "+,-;(+),(-);++,--" },
    draw(report) {
      const { random } = report;
      letterhead(report);
      const flag: ColumnSpec = ["", 5, "{flag}"];
      const value: ColumnSpec = ["{Result}", 12, "{value}", RIGHT];
      resultTable(
        report,
        [
          ["{Test}", 30, "{name}"],
          ...random.shuffle([flag, value]),
          UNIT,
          ["{Range}", 18, "{range}"],
          random.pick([gaugeColumn(report), ["{Method}", 16, "{method}", FAINT]]),
          random.pick([
            ["Vorwert\n{visit0}", 12, "{earlier.0.value}", RIGHT],
            ["Vorwert", 18, "«{earlier.0.value} ({earlier.0.date})»", FAINT],
          ]),
        ],
        { below: "{note}" },
      );
    },
  },
  {
    name: "german-letter",
    description: "German doctor's letter with the results run together in paragraphs",
    locales: ["de-DE"],
    panels: NUMERIC_PANELS,
    rows: [10, 22],
    wording: { Between: "#-#", Below: "<#", Above: ">#" },
    draw(report) {
      const { sheet, fill, random } = report;
      const item = random.pick(["{name} {value}« {unit}»« ({range})»", "{name}: {value}« {unit}»« [{range}]»"]);
      letterhead(report, {
        title: "Arztbrief",
        details: ["Patient: {patient}", "geb. am: {born}", "Datum: {printed}"],
      });
      sheet.paragraph("Sehr geehrte Frau Kollegin,\n\nwir berichten über die Kontrolle nach 6 Monaten.\n");
      sheet.paragraph(fill("Labor vom {collected}:"), BOLD);
      let line = "";
      for (const row of allResults(report)) {
        const text = `${fill(item, row)}; `;
        if (sheet.measure(line + text) > sheet.width) {
          sheet.down();
          line = "";
        }
        if (sheet.makeRoomForResult(1)) line = "";
        sheet.text(text, sheet.left + sheet.measure(line));
        sheet.record(answersFor(row, [item]));
        line += text;
      }
      sheet.paragraph("\n\nMedikation: Ramipril 5 mg 1-0-0, Atorvastatin 20 mg 0-0-1.\n\nMit freundlichen Grüßen");
    },
  },
  {
    name: "french-dot-leaders",
    description: "French laboratory: dot leaders, a second unit on the next line, and antériorités",
    locales: ["fr-FR"],
    panels: ["Blood Counts", "Chemistry", "Liver", "Lipids", "Vitamins", "Hormones"],
    draw(report) {
      const { random } = report;
      letterhead(report);
      const [open, close] = random.pick([
        ["(", ")"],
        ["", ""],
        ["N: ", ""],
      ]);
      resultTable(
        report,
        [
          ["", 40, "{name}", { leader: true }],
          ["", 11, "{value}\n{converted.value}", RIGHT],
          ["", 12, "{unit}\n{converted.unit}"],
          ["{Range}", 22, `«${open}{range}${close}»\n«${open}{converted.range}${close}»`],
          ["Antériorités\n{visit0}", 13, "{earlier.0.value}", { ...RIGHT, ...FAINT }],
        ],
        { look: "plain", below: random.pick(["({method})", "{note}"]) },
      );
    },
  },
  {
    name: "spanish-asterisks",
    description: "Spanish laboratory: an asterisk beside values out of range, and the range in brackets",
    locales: ["es-ES"],
    wording: { Flags: "*,*" },
    draw(report) {
      const { random } = report;
      letterhead(report);
      const prefix = random.pick(["", "Srm-"]);
      renameResults(report, ({ name, panel }) => (/Chemistry|Liver|Lipids/.test(panel) ? prefix + name : name));
      resultTable(report, [
        NAME,
        ["{Result}", 14, random.pick(["{flag} {value}", "{value} {flag}", "{flag}{value}"]), RIGHT],
        UNIT,
        ["{Range}", 24, random.pick(["«[ {range} ]»", "«({range})»"]), CENTRE],
      ]);
      report.sheet.paragraph("Los resultados marcados con * están fuera del intervalo de referencia.", SMALL);
    },
  },
  {
    name: "italian-referto",
    description: "Italian referto: a specimen letter before each name, a star column, and the method last",
    locales: ["it-IT"],
    hasTiers: true,
    draw(report) {
      letterhead(report);
      const specimenOf = (panel: string) => (panel === "Urine" ? "U" : /Blood|Diff|Counts/.test(panel) ? "Sg" : "P");
      renameResults(report, ({ name, panel }) => `${specimenOf(panel)}-${name}`);
      resultTable(report, [
        NAME,
        ["{Result}", 13, "{value}", RIGHT],
        ["", 3, "{flag}"],
        UNIT,
        RANGE,
        ["{Method}", 16, "{method}", FAINT],
      ]);
    },
  },
  {
    name: "dutch-uitslagen",
    description: "Dutch practice printout: the date on every line, and the range before the unit",
    locales: ["nl-NL"],
    hasPending: true,
    wording: { dateFormat: "DD-MM-YYYY" },
    draw(report) {
      letterhead(report);
      resultTable(report, [["Datum", 13, "{collected}"], NAME, VALUE, ["", 5, "{flag}"], RANGE, UNIT], {
        hasTitles: false,
      });
    },
  },
  {
    name: "polish-min-max",
    description: "Polish laboratory: MIN and MAX columns, arrows for flags, and a billing code after the name",
    locales: ["pl-PL"],
    panels: NUMERIC_PANELS,
    wording: { Flags: "↑,↓;H,L" },
    draw(report) {
      const { random } = report;
      letterhead(report);
      for (const row of allResults(report)) row.code = random.pick([..."CIKLMNO"]) + random.digits(2);
      resultTable(report, [
        ["{Test}", 40, random.pick(["{name}", "{name} (ICD-9: {code})"])],
        ["Wynik", 11, "{value}", RIGHT],
        UNIT,
        ["MIN", 9, "{low}", RIGHT],
        ["MAX", 9, "{high}", RIGHT],
        ["Flaga", 8, "{flag}", CENTRE],
      ]);
    },
  },
  {
    name: "turkish-hospital",
    description: "Turkish hospital: a ruled grid with a status column and earlier results with their dates",
    locales: ["tr-TR"],
    draw(report) {
      letterhead(report, { masthead: "centred" });
      resultTable(
        report,
        [
          NAME,
          VALUE,
          ["Durum", 8, "{flag}", CENTRE],
          UNIT,
          RANGE,
          ["{Previous}", 24, "«{earlier.0.value} / {earlier.0.date}»", FAINT],
        ],
        { look: "grid" },
      );
    },
  },
];
