/** A power of ten of one dimension. Counts have the empty dimension. */
export interface Term {
  dimension: string;
  power: number;
}

// Every spelling below is folded, without spaces or full stops, and with u for µ.

const PREFIXES = { "": 0, k: 3, d: -1, c: -2, m: -3, u: -6, mc: -6, micro: -6, n: -9, p: -12, f: -15 };

/** Dimension, the prefixes that laboratories use with it, and its spellings. */
const PREFIXED: [string, (keyof typeof PREFIXES)[], string][] = [
  ["g", ["", "k", "m", "u", "mc", "micro", "n", "p"], "g gs gm gms gr gram grams"],
  ["l", ["", "d", "m", "u", "mc", "micro", "n", "p", "f"], "l lt ltr litre liter"],
  ["mol", ["", "m", "u", "mc", "micro", "n", "p", "f"], "mol mole moles"],
  ["eq", ["m", "u"], "eq val"],
  ["osm", ["m"], "osm osmol"],
  ["u", ["", "k", "m", "u", "mc", "micro"], "u iu ui ie"],
  ["kat", ["u", "n"], "kat"],
  ["m", ["c", "m", "u", "n"], "m"],
];

/** Dimension, power of ten, and spellings. */
const NAMED: [string, number, string][] = [
  ["l", -6, "mm3 cumm cmm mmc cubicmm"],
  ["l", -3, "cc cm3"],
  ["l", -15, "um3 u3 cumicron cubicmicron cubicmicrons femtoliter femtolitre femtoliters"],
  ["g", -12, "picogram picograms"],
  ["u", 0, "e j jm unit units unite unites unidades unita einheiten"],
  ["u", -3, "me"],
  ["megaunit", 0, "megaunit"],
  ["kua", 0, "kua"],
  ["au", 0, "au ua"],
  ["s", 0, "s sec secs second seconds sek sekunden seconde secondes seg segundos secondi seconden sn saniye"],
  ["min", 0, "min mins minute minutes minuten minutos minuti mn dk dak"],
  ["h", 0, "h hr hrs hour std stunde heure hora ora uur godz saat sa"],
  ["day", 0, "d day die dia tag jour dag dobe doba gun"],
  ["mmhg", 0, "mmhg torr"],
  ["pa", 3, "kpa"],
  ["m2", 0, "m2"],
  ["1.73m2", 0, "173m2 173m 173 173sqm 173mq 173qm"],
  ["hpf", 0, "hpf"],
  ["lpf", 0, "lpf"],
  ["field", 0, "field campo champ gf gesichtsfeld veld wpw pw saha alan"],
  ["copies", 0, "copies copy kopien copias copie kopii kopya cp"],
  ["log copies", 0, "logcopies logcopias"],
  ["log u", 0, "logiu logui"],
  ["2h", 0, "2h"],
  ["12h", 0, "12h"],
  ["cfu", 0, "cfu ufc kbe kve jtk kob"],
  ["", 0, "cell cells zellen cellules celulas cellule cel cellen hucre elements elementi elem n pt"],
  ["", 0, "wbc wbcs rbc rbcs leu leuk leuko leucocytes leukocytes leucocitos ery erys hem gb"],
];

/** Assay-defined units, each comparable only with itself. */
const ARBITRARY = "bau ru eu gpl mpl apl gplu mplu ntu feu ddu ehrlichu".split(" ");

/** Words for a multiple, by power of ten. */
export const MULTIPLES: [number, string][] = [
  [3, "k thou thous thousand thousands thsd ths th tsd tys mille miles mila bin"],
  [5, "lakh lakhs lac lacs"],
  [6, "m mill million millions mio mln milhoes milhao millones millon milioni mili miljoen milyon"],
  [9, "giga gpt"],
  [12, "tera tpt"],
];

/** Units that are whole in themselves, by key. A ratio has no unit, so its key is the empty one. */
export const WHOLE_UNITS: [string, string][] = [
  [
    "%",
    "% percent vol% vol-% %total %vol rel% %hb %ofhb %oftotalhb %oftotalhgb %totalhb %oftotal %ngsp %dcct %cv %normal",
  ],
  [
    "%",
    "%dnorm %dernorm %activity /100wbc /100wbcs /100leu /100leuk /100leuko /100leukozyten %leuko /100leucocytes /100gb /100",
  ],
  ["‰", "‰ promille o/oo 0/00 /1000rbc /1000ery"],
  ["", "ratio quotient"],
  ["index", "index indice indeks indexvalue idx"],
  ["s/co", "s/co s/c coi s/coratio"],
  ["titre", "titer titre titulo titolo miano"],
  ["mom", "mom"],
  ["°c", "°c"],
  ["1e0 /field", "wpw wpoluwidzenia"],
  ["ppm", "ppm"],
  ["mpa.s", "mpas mpa*s"],
  ["kg/m2", "kg/m2"],
];

/** What may stand without a slash. The rest would be taken for flags and names: `L`, `H`, `K`, `Mg`, `Seg`. */
export const STANDS_ALONE =
  /^(?:[mµμunk]?g|mm|cm|s|min|seg|sn|[mµμ][lL]|U|I[UE]|UI|AU|[GM]PL)\.?$|^(?:[fF][lL]|[pP][gG])\.?$/;
export const DIMENSIONS_ALONE = new Set(["s", "min", "mmhg", "pa", "hpf", "lpf", "u", "l", "g", "mol"]);

export function buildTerms(): Map<string, Term> {
  const terms = new Map<string, Term>(ARBITRARY.map((name) => [name, { dimension: name, power: 0 }]));
  for (const [dimension, prefixes, spellings] of PREFIXED) {
    for (const prefix of prefixes) {
      for (const spelling of spellings.split(" ")) terms.set(prefix + spelling, { dimension, power: PREFIXES[prefix] });
    }
  }
  for (const [dimension, power, spellings] of NAMED) {
    for (const spelling of spellings.split(" ")) terms.set(spelling, { dimension, power });
  }
  return terms;
}
