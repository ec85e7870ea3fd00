import type { Family } from "../family";
import { allResults, chunks, textTable } from "../parts";
import { NUMERIC_PANELS } from "../results";
import { BOLD, GREY } from "../sheet";
import { letterhead, PERSON } from "../stationery";

/** An English document of headed paragraphs. */
export const prose = (title: string, paragraphs: Record<string, string>): Pick<Family, "locales" | "draw"> => ({
  locales: ["en-US", "en-GB", "en-AU"],
  draw(report) {
    letterhead(report, { title, details: [...PERSON, "Date: {collected}"] });
    for (const [heading, text] of Object.entries(paragraphs)) {
      report.sheet.paragraph(heading, BOLD);
      report.sheet.paragraph(`${report.fill(text)}\n`);
    }
  },
});

export const NO_RESULTS: Family[] = [
  {
    name: "invoice",
    description: "No results: a bill that lists tests with codes, quantities and prices",
    panels: NUMERIC_PANELS,
    rows: [6, 16],
    draw(report) {
      const { random, wording, sheet, fill } = report;
      letterhead(report, { title: "{Invoice} {order}" });
      const items = allResults(report).map(({ code, name }) => ({
        code,
        name,
        price: random.integer(150, 4800) / 100,
      }));
      const lines = items.map(({ code, name, price }) => `${code} | ${name} | 1 | ${wording.number(price, 2)}`);
      textTable(report, ["{Code} | {Test} | {Quantity} | {Amount}", ...lines], random.pick(["ruled", "grid"]));
      const total = items.reduce((sum, { price }) => sum + price, 0);
      sheet.paragraph(fill(`{Total}: ${wording.number(total, 2)}`), { ...BOLD, align: "right" });
    },
  },
  {
    name: "referral",
    description: "No results: a request form with tick boxes, test names and their codes",
    panels: NUMERIC_PANELS,
    draw(report) {
      const { sheet, random, fill } = report;
      letterhead(report, { title: "{Referral}", details: [...PERSON, "{Order}: {order}"] });
      for (const { title, rows } of report.sections) {
        sheet.paragraph(`\n${title}`, BOLD);
        for (const pair of chunks(rows, 2)) {
          sheet.keepTogether(1);
          for (const [side, { name, code }] of pair.entries()) {
            sheet.box(sheet.at(side / 2), sheet.y + sheet.lineHeight / 2 - 4, 8, 8, { border: GREY });
            if (random.chance(0.4)) sheet.text("X", sheet.at(side / 2) + 1);
            sheet.text(name, sheet.at(side / 2) + 14);
            sheet.text(code, sheet.at(side / 2 + 0.48), { align: "right" });
          }
          sheet.down();
        }
      }
      sheet.paragraph(`\n${fill("{Fasting}")}`);
    },
  },
  {
    name: "clinic-letter",
    description: "No results: a letter that names tests, doses and targets",
    ...prose("Outpatient Clinic Letter", {
      History:
        "I saw {patient}, aged {age}, after 6 months of tiredness. Sleep is 7 hours a night, and alcohol 4 units a week.",
      Medication:
        "Levothyroxine 75 mcg once daily\nVitamin D 1000 IU once daily\nPotassium chloride 600 mg twice daily\nMagnesium 300 mg at night",
      Plan: "1. Repeat TSH, free T4 and ferritin in 8 weeks.\n2. We aim for an LDL cholesterol below 2.6 mmol/L and an HbA1c under 7 %.\n3. Review in 3 months, in room 12.",
    }),
  },
];
