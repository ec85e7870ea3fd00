import type { Specimen } from "../reading";
import { isUnit } from "../units";
import { nameTokens } from "./normalize-name";

/** A test as a report prints it or a person types it. */
export interface PrintedTest {
  name: string;
  unit: string | null;
  specimen: Specimen;
}

const wordSet = (words: string) => new Set(words.trim().split(/\s+/));

const SPECIMEN_WORDS: Record<Specimen, Set<string>> = {
  blood: wordSet(`serum plasma blood edta blut sang sanguin sanguine serique seriques plasmatique suero serico
    serica sericos sangre plasmatico plasmatica soro sangue siero sierico sierica ematico bloed surowica surowicy osoczu
    krwi kan is`),
  urine: wordSet(`urine urines urinary urin harn urinaire urinaires orina urina urinario urinaria urinarios urinari mocz
    moczu idrar idrarda`),
  stool: wordSet(`stool stools fecal faecal feces faeces stuhl selles fecale heces fezes feci ontlasting kale kalu gaita
    gaitada diski diskida`),
  saliva: wordSet("saliva salivary speichel salive salivaire salival salivar salivare speeksel slinie tukuruk"),
  other: wordSet("sample"),
};

// These stay in the name, since they tell one "other" specimen from the next.
const OTHER_SPECIMENS = wordSet("csf liquor semen seminal sperm synovial pleural ascitic swab sputum");

const PREPOSITIONS = wordSet("in im en na no w we dans le la les de del nel nelle nella su sur em");

export const COUNT_WORDS = wordSet(`count counts absolute abs absolut absolu absolus absolue absoluto absolutos absoluta
  assoluti assoluto absoluut mutlak sayisi liczba recuento contagem conteggio numeration aantal`);

/** Words that say how a test was measured or reported, and never which test it is. */
const NEUTRAL_WORDS = wordSet(`percent percentage pourcentage porcentaje percentuale yuzdesi relative relativ rel level
  levels test result value assay dosage dosagem dosaggio determinacion stezenie quantitative quant automated auto
  eclia clia cmia elisa eia hplc
  ise ifcc ngsp dcct enzymatic enzymatisch jaffe hexokinase photometry spectrophotometry colorimetric
  immunoturbidimetry nephelometry impedance westergren friedewald clauss method estimation standardised
  differential ia ms lc sls`);

const CALCULATED_WORDS = wordSet(`calculated calc cal berechnet calcule calculee calculado calculada calcolato calcolata
  berekend wyliczany hesaplanan`);

/** The specimen that a name itself states, as in `Glucose (urine)`. Blood is only ever assumed. */
export function specimenInName(tokens: string[]): Specimen | undefined {
  const stated = (["urine", "stool", "saliva"] as const).find((specimen) =>
    tokens.some((token) => SPECIMEN_WORDS[specimen].has(token)),
  );
  const isOther = tokens.some((token) => OTHER_SPECIMENS.has(token)) || tokens.join(" ").includes("other sample");
  return stated ?? (isOther ? "other" : undefined);
}

/** `ALT (U/L)` is ALT in U/L. A bare symbol stays in the name, since `(Mg)` and `(S)` are rarely units. */
export function splitUnit(name: string): { name: string; unit: string | null } {
  for (const [brackets, inner = ""] of name.matchAll(/[([]([^()[\]]+)[)\]]/g)) {
    if (/[/%]|^(?:f[lL]|pg|sec)$/.test(inner) && isUnit(inner)) {
      return { name: name.replace(brackets, " "), unit: inner };
    }
  }
  return { name, unit: null };
}

/** The test with what its own name says of specimen and unit filled in. */
export function completeFromName(test: PrintedTest): PrintedTest {
  const tokens = nameTokens(test.name);
  return {
    name: test.name.replace(/\s+/g, " ").trim(),
    unit: test.unit?.trim() || splitUnit(test.name).unit || (tokens.includes("percent") ? "%" : null),
    specimen: test.specimen === "blood" ? (specimenInName(tokens) ?? "blood") : test.specimen,
  };
}

const unlessEmpty = (kept: string[], tokens: string[]) => (kept.some((token) => token !== "/") ? kept : tokens);

export function withoutNeutralWords(tokens: string[]): string[] {
  const kept = tokens.filter((token) => !NEUTRAL_WORDS.has(token) && !COUNT_WORDS.has(token));
  return unlessEmpty(kept, tokens);
}

/**
 * Drops the specimen and "calculated". Once in a while these make another test, such as plasma haemoglobin or calculated
 * osmolality, so the catalogue is asked for the whole name first.
 */
export function withoutContext(tokens: string[], specimen: Specimen): string[] {
  const kept: string[] = [];
  for (const token of tokens.filter((word) => !CALCULATED_WORDS.has(word))) {
    if (!SPECIMEN_WORDS[specimen].has(token)) kept.push(token);
    else if (specimen === "other" && kept.at(-1) === "other") kept.pop();
    // The first word is never a preposition: `Na, serum` is sodium.
    else while (kept.length > 1 && PREPOSITIONS.has(kept.at(-1) ?? "")) kept.pop();
  }
  const saysSerum = specimen === "blood" && /^sr? \p{L}{2}/u.test(kept.join(" "));
  return unlessEmpty(saysSerum ? kept.slice(1) : kept, tokens);
}

/** A name without its unit, its method and its specimen. */
export function plainTokens(name: string, specimen: Specimen): string[] {
  return withoutContext(withoutNeutralWords(nameTokens(splitUnit(name).name)), specimen);
}
