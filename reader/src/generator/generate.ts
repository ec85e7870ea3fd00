import { LANGUAGES, languageOf, REGIONS, type Language } from "./data";
import { HELD_OUT_FAMILIES, OPEN_FAMILIES } from "./families";
import type { Family } from "./family";
import { withAllLetters } from "./fonts";
import type { ReportKey } from "./key";
import { seededRandom, type Random } from "./random";
import { orderResults, type Result } from "./results";
import { A4, LETTER, Sheet } from "./sheet";
import { fillTemplate } from "./template";
import { chooseWording } from "./wording";

export interface ReportRequest {
  /** The name of one of `FAMILIES`. */
  family: string;
  seed: number;
  language?: Language;
  /** How many tests are printed. The key has more rows where a test shows several values. */
  rowCount?: number;
  /** Spreads the tests over this many pages. Those that do not fit are left out, of the key too. */
  pageCount?: number;
}

const ALL_FAMILIES = [...OPEN_FAMILIES, ...HELD_OUT_FAMILIES];
const ACCENTS = [0x14467c, 0x1d6b4f, 0x7a1f2b, 0x333333, 0x0f6674, 0x4b3a82];
const ROWS_PER_PAGE = 30;

const regionsOf = ({ locales }: Family) => REGIONS.filter(({ locale }) => locales?.includes(locale) ?? true);

export const FAMILIES = ALL_FAMILIES.map((family) => ({
  name: family.name,
  description: family.description,
  languages: LANGUAGES.filter((language) => regionsOf(family).some((region) => languageOf(region) === language)),
  /** Kept for measuring the reader on layouts that it was not tuned to. */
  heldOut: HELD_OUT_FAMILIES.includes(family),
}));

function chooseDates(random: Random) {
  const day = random.integer(0, 5 * 365);
  const after = (days: number) => new Date(Date.UTC(2021, 5, day + days)).toISOString().slice(0, 10);
  const dates = {
    born: after(-random.integer(20 * 365, 80 * 365)),
    collected: after(0),
    received: after(random.integer(0, 1)),
    reported: after(random.integer(1, 4)),
    printed: after(random.integer(5, 40)),
  };
  return { dates, earlierDates: [1, 2, 3, 4].map((visit) => after(-visit * 150 + random.integer(0, 100))) };
}

/** A report and its answer key. The same request always gives the same bytes. */
export async function generateReport({ family: name, seed, language, rowCount, pageCount }: ReportRequest) {
  const family = ALL_FAMILIES.find((candidate) => candidate.name === name);
  if (!family) throw new RangeError(`No family is named "${name}"`);
  const regions = regionsOf(family).filter((region) => !language || languageOf(region) === language);
  if (regions.length === 0) throw new RangeError(`The family "${name}" is not printed in "${language}"`);

  const id = `${name}-${seed}`;
  const random = seededRandom(id);
  const region = random.pick(regions);
  const wording = chooseWording(region, id, family.wording);
  const { dates, earlierDates } = chooseDates(random);
  const isFemale = random.chance(0.5);
  const bySex = (key: string) => wording.say(key).split(",")[isFemale ? 0 : 1]!;
  const facts: Record<string, string> = {
    ...Object.fromEntries(Object.entries(dates).map(([event, date]) => [event, wording.date(date)])),
    ...Object.fromEntries(earlierDates.map((date, index) => [`visit${index}`, wording.date(date)])),
    patient: bySex("patients"),
    sex: bySex("Sexes"),
    age: String(Math.floor((Date.parse(dates.collected) - Date.parse(dates.born)) / 31_557_600_000)),
    order: random.digits(9),
    time: `0${random.integer(7, 9)}:${random.integer(10, 59)}`,
    signatory: random.pick(["Dr. A. Lorenz", "Dr. M. Costa", "Dr. E. Novak"]),
  };

  const wantedRows = rowCount ?? (pageCount && pageCount * ROWS_PER_PAGE);
  const typeface = random.pick(family.typefaces ?? ["helvetica", "helvetica", "times", "condensed", "serif"]);
  const sheet = await Sheet.open({
    typeface: /^(pl|tr)/.test(region.locale) ? withAllLetters(typeface) : typeface,
    size: random.between(8, /helvetica|times/.test(typeface) ? 10 : 8.8),
    leading: random.between(1.35, 1.8),
    dimensions: /US|CA|MX/.test(region.locale) ? LETTER : A4,
    margin: random.integer(32, 48),
    ...family.paper,
    ...(wantedRows && pageCount && { rowsPerPage: Math.ceil(wantedRows / pageCount), lastPage: pageCount }),
  });
  family.draw({
    sheet,
    random,
    wording,
    accent: random.pick(ACCENTS),
    sections: orderResults(wantedRows, { family, wording, random, isFemale, earlierDates }),
    isoDate: dates.collected,
    fill: (template: string, result?: Result) =>
      fillTemplate(template, result, (key) => facts[key] ?? wording.lookUp(key)),
  });

  const { pdf, pages, rows } = await sheet.finish();
  const key: ReportKey = {
    id,
    kind: "pdf-text",
    language: languageOf(region),
    locale: region.locale,
    species: family.species ?? "human",
    pages,
    layout: family.description,
    patientName: facts.patient!,
    date: rows.length > 0 ? dates.collected : null,
    rows,
  };
  return { pdf, key };
}
