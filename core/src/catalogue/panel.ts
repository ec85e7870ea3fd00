import type { Specimen } from "../reading";

/** Units that measure one property, such as mass per volume, and that property's LOINC code. */
export interface Measure {
  units: string[];
  loincCode: string | null;
}

export interface CatalogueTest {
  name: string;
  /** Other names and abbreviations, as laboratories print them. */
  aliases: string[];
  /** The aliases that also stand for something else, and name this test only together with one of its units. */
  ambiguousAliases: string[];
  specimen: Specimen;
  /** Usual units, the commonest first. Empty for a result in words or without a unit. */
  units: string[];
  /** The code that goes with the first unit. */
  loincCode: string | null;
  measures: Measure[];
  /** What is measured, never what a result means. */
  about: string | undefined;
}

/** `["Name|Alias|Ambiguous alias?", "mg/dL g/L=2345-7; mmol/L=14749-6", "About."]`: see docs/catalogue.md. */
type Entry = [names: string, measures?: string, about?: string];

function parseMeasure(text: string): Measure {
  const [units = "", loincCode = null] = text.split("=");
  return { units: units.split(" ").filter(Boolean), loincCode };
}

export function panel(specimen: Specimen, entries: Entry[]): CatalogueTest[] {
  return entries.map(([names, measureText = "", about]) => {
    const [name = "", ...aliases] = names.replaceAll("?", "").split("|");
    const measures = measureText.split(";").map(parseMeasure);
    return {
      name,
      aliases,
      ambiguousAliases: names.split("|").flatMap((alias) => (alias.endsWith("?") ? [alias.slice(0, -1)] : [])),
      specimen,
      units: measures.flatMap(({ units }) => units),
      loincCode: measures[0]?.loincCode ?? null,
      measures,
      about,
    };
  });
}
