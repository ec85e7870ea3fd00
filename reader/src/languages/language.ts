/**
 * What a language's reports print, as comma-separated phrases. Case, accents, spaces and punctuation are ignored
 * when matching, and the longest phrase wins: "date of birth" hides "date". A phrase may stand under several terms.
 */
export interface Vocabulary {
  /** Column headings. The value, previous and range headings also serve as labels within a line. */
  nameHeading: string;
  valueHeading: string;
  /** Heads one half of a differential count, but also starts names. */
  countHeading: string;
  previousHeading: string;
  unitHeading: string;
  rangeHeading: string;
  lowHeading: string;
  highHeading: string;
  flagHeading: string;
  /** Columns that hold nothing to read, such as a method, a code or a price. */
  otherHeading: string;

  highFlag: string;
  lowFlag: string;
  otherFlag: string;
  /** Results in words that only a laboratory gives, such as "not detected". */
  verdict: string;
  /** Everyday words that can be results, such as "clear" or "few". */
  description: string;
  /** Printed where a result would be, when there is none. */
  noResult: string;

  /** Words within a range: "3 to 5", "up to 5", "over 3", "5 or less", "3 or more". */
  to: string;
  under: string;
  over: string;
  orLess: string;
  orMore: string;

  /** Labels that tell several ranges apart. */
  usualBand: string;
  otherBand: string;
  male: string;
  female: string;
  adult: string;
  /** A group that a range is for and that the patient cannot be assumed to be in. */
  subgroup: string;
  years: string;

  /** Labels of what is no result: addresses, identifiers, body measurements. */
  detail: string;
  method: string;
  /** Starts an explanation. */
  remark: string;
  /** Tells a prescription from a result. */
  dose: string;
  /** Tells a bill from a report. */
  billing: string;
  /** Small words that a name cannot end in. */
  connector: string;
  /** Leads to the same result in other terms: "55 %, that is 3.1 G/L". */
  thatIs: string;
  /** Labels of the patient's sex and age. */
  sexLabel: string;
  ageLabel: string;
  /** Ages of less than a year. */
  daysOrMonths: string;
  /** Words that name a row of a timed test. */
  timePoint: string;

  collectedDate: string;
  plainDate: string;
  receivedDate: string;
  reportedDate: string;
  printedDate: string;
  /** Dates that say nothing about when the sample was taken. */
  unrelatedDate: string;

  patient: string;
  honorific: string;

  /** Words of a heading or a name that give away the specimen. */
  blood: string;
  /** Unlike "blood", these never name something found in urine. */
  serum: string;
  urine: string;
  stool: string;
  saliva: string;
  otherSpecimen: string;
}

export type Term = keyof Vocabulary;

export interface Language {
  vocabulary: Vocabulary;
  /** January to December, separated by commas. A month's spellings are separated by spaces. */
  months: string;
}
