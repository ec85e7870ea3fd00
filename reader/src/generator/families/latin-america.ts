import type { Family } from "../family";
import { CENTRE, resultBlocks, resultTable, RIGHT, type ColumnSpec } from "../parts";
import { NUMERIC_PANELS } from "../results";
import { BOLD, SMALL } from "../sheet";
import { letterhead } from "../stationery";

export const LATIN_AMERICA: Family[] = [
  {
    name: "mexican-limits",
    description: "Mexican laboratory: columns for the lower and the upper limit, at times on both sides of the result",
    locales: ["es-MX"],
    panels: NUMERIC_PANELS,
    naming: "capitals",
    draw(report) {
      letterhead(report);
      const cell = (title: string, template: string): ColumnSpec => [title, 14, template, CENTRE];
      const [value, unit] = [cell("Resultado", "{value} {flag}"), cell("Unidades", "{unit}")];
      const [low, high] = [cell("Límite inferior", "{low}"), cell("Límite superior", "{high}")];
      const columns = report.random.pick([
        [value, unit, low, high],
        [value, low, high, unit],
        [low, value, high, unit],
      ]);
      resultTable(report, [["Estudio", 36, "{name}"], ...columns]);
    },
  },
  {
    name: "brazil-blocks",
    description: 'Brazilian laboratory: a block for each test, with "Resultado:" and "Valores de referência"',
    locales: ["pt-BR"],
    typefaces: ["helvetica", "courier", "condensed"],
    panels: ["Chemistry", "Liver", "Lipids", "Vitamins", "Hormones", "Serology"],
    rows: [8, 18],
    naming: "capitals",
    hasTiers: true,
    draw(report) {
      const { random } = report;
      letterhead(report);
      const leaderTo = random.pick([0.3, undefined]);
      resultBlocks(
        report,
        [
          [[0, "{name}", { ...BOLD, scale: 1.15 }]],
          [
            [0, "Material: Soro", SMALL],
            [0.25, "Método: {method}", SMALL],
            [0.65, "Coleta: {collected} {time}", SMALL],
          ],
          [
            [0, leaderTo ? "Resultado" : "Resultado:", { leaderTo }],
            [0.3, `${leaderTo ? ": " : ""}{value} {unit}`, { ...BOLD, scale: 1.15 }],
          ],
          random.pick([
            [
              [0, "Valores de referência:"],
              [0.3, "{range} {unit}"],
            ],
            [[0.55, "«Valores de referência:\n{range} »{unit}"]],
          ]),
          [[0, random.pick(["", "«Resultado anterior: {earlier.0.value} ({earlier.0.date})»"]), SMALL]],
          [[0, "«Nota: {note}»", SMALL]],
        ],
        { gap: 1.2, isRuled: true },
      );
    },
  },
  {
    name: "brazil-hemograma",
    description: "Brazilian blood count: the percentage and the absolute count of white cells on one line",
    locales: ["pt-BR"],
    typefaces: ["helvetica", "courier"],
    panels: ["Blood Differential"],
    wording: { Blood: "ERITROGRAMA;Série vermelha", Differential: "LEUCOGRAMA;Série branca", Between: "# a #;# - #" },
    draw(report) {
      letterhead(report, { title: "HEMOGRAMA COMPLETO" });
      report.sheet.paragraph(
        "Material: Sangue total com EDTA     Método: Automatizado, com revisão em lâmina\n",
        SMALL,
      );
      resultTable(
        report,
        [
          ["", 24, "{name}", { leader: report.random.chance(0.6) }],
          ["Resultado", 11, "{value}", RIGHT],
          ["", 10, "{unit}"],
          ["", 9, "{count.value}", RIGHT],
          ["", 8, "{count.unit}"],
          ["Valores de referência", 22, "{range}"],
          ["", 17, "{count.range}"],
        ],
        { look: "plain" },
      );
    },
  },
];
