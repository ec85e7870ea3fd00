import type { Family } from "../family";
import { CENTRE, dateColumns, renameResults, resultBlocks, resultTable, RIGHT } from "../parts";
import { NUMERIC_PANELS } from "../results";
import { BOLD, SMALL } from "../sheet";
import { letterhead, PERSON } from "../stationery";

export const INDIAN_DETAILS = [
  "Patient Name: {patient}",
  "Age / Gender: {age} Years / {sex}",
  "Ref. By: {doctor}",
  "Lab No.: {order}",
  "Registered On: {collected}",
  "Collected On: {collected} {time} AM",
  "Reported On: {reported} 06:12 PM",
];

export const COMMONWEALTH: Family[] = [
  {
    name: "uk-gp-record",
    description: 'UK practice record in running text: "Serum sodium 140 mmol/L [133 - 146]"',
    locales: ["en-GB"],
    panels: ["Chemistry Liver", "Lipids", "Vitamins", "Hormones", "Blood Counts"],
    wording: {
      Between: "# - #",
      Below: "< #",
      Above: "> #",
      Flags: "Above high reference limit,Below low reference limit",
    },
    draw(report) {
      const { random } = report;
      letterhead(report, {
        masthead: "plain",
        title: "Patient Record: Test Results",
        details: [...PERSON, "NHS Number: 999 041 7720"],
      });
      renameResults(report, ({ name, panel }) =>
        /Blood|Counts/.test(panel) || !/^[A-Z][a-z]+( |$)/.test(name)
          ? name
          : `Serum ${name[0]!.toLowerCase()}${name.slice(1)}${random.pick(["", " level"])}`,
      );
      const line = random.pick([
        "{name} {value} {unit}« [{range}]»«; {flag}»",
        "{name}: {value} {unit}« ({range})»« - {flag}»",
      ]);
      resultBlocks(report, [[[0.03, line]], [[0.06, "{note}", SMALL]]], {
        heading: "#\nSpecimen collected: {collected} {time}     Filed: {reported}     Satisfactory, no action",
      });
    },
  },
  {
    name: "uk-private",
    description: "UK private laboratory: no column titles, and a star before a value out of range",
    locales: ["en-GB"],
    typefaces: ["courier", "helvetica"],
    naming: "capitals",
    wording: { Flags: "*,*" },
    draw(report) {
      letterhead(report);
      resultTable(
        report,
        [
          ["", 38, "{name}"],
          ["", 14, "{flag} {value}", RIGHT],
          ["", 2, ""],
          ["", 16, "{unit}"],
          ["", 26, "{range}"],
        ],
        { look: "plain", header: "none", below: "{note}", belowIndent: 0.42 },
      );
    },
  },
  {
    name: "canada-flag-first",
    description: "Canadian community laboratory: the flag before the result, then range, unit and licence number",
    locales: ["en-CA"],
    wording: { Flags: "HI,LO", Collected: "Date of Service" },
    draw(report) {
      letterhead(report);
      resultTable(
        report,
        [
          ["Test", 34, "{name}"],
          ["Flag", 6, "{flag}"],
          ["Result", 14, "{value}"],
          ["Reference Range", 19, "{range}"],
          ["Units", 15, "{unit}"],
          ["Lab Lic. #", 10, "#5687"],
        ],
        { below: "{note}", belowIndent: 0.4 },
      );
    },
  },
  {
    name: "australia-cumulative",
    description: "Australian cumulative report: dates and lab numbers over the columns, the range in brackets last",
    locales: ["en-AU"],
    typefaces: ["courier", "mono", "helvetica"],
    paper: { size: 8, leading: 1.3 },
    panels: NUMERIC_PANELS,
    rows: [12, 30],
    wording: { Flags: "H,L;*,*", Between: "#-#", Below: "<#", Above: ">#" },
    draw(report) {
      const { random } = report;
      letterhead(report, { title: "Cumulative Report" });
      const dates = dateColumns(random.integer(2, 4), "{@flag} {@value}");
      for (const column of dates)
        column[0] += `\n0${random.integer(7, 9)}:${random.integer(10, 59)}\n${random.digits(8)}`;
      resultTable(
        report,
        [
          ["Date\nTime\nLab ID", 28, "{name}"],
          ...dates,
          ["", 2, ""],
          ["\n\nUnits", 12, "{unit}"],
          ["\n\nReference", 14, "«({range})»"],
        ],
        { isHistory: true, look: "plain", header: "each section" },
      );
    },
  },
  {
    name: "india-method-lines",
    description: "Indian laboratory: the method under each name, counts in lakhs, and tiered ranges",
    locales: ["en-IN"],
    hasTiers: true,
    draw(report) {
      const { sheet, random } = report;
      letterhead(report, { title: "Test Report", details: INDIAN_DETAILS });
      const method = random.pick(["({method})", "Method: {method}", "{method}"]);
      const isInCell = random.chance(0.5);
      resultTable(
        report,
        [
          ["Test Name", 36, isInCell ? `{name}\n${method}` : "{name}"],
          ["Results", 14, "{value} {flag}"],
          ["Units", 14, "{unit}"],
          ["Bio. Ref. Interval", 28, "{range}"],
        ],
        { below: isInCell ? "«Note: {note}»" : method, belowIndent: 0.006 },
      );
      sheet.paragraph("*** End Of Report ***", { ...BOLD, ...CENTRE });
    },
  },
];
