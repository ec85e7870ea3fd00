/** One result as a careful person would copy it from the page. */
export interface KeyRow {
  page: number;
  name: string;
  value: number | null;
  valueText: string | null;
  unit: string | null;
  refLow: number | null;
  refHigh: number | null;
  /** Set only where one page holds results of several dates. */
  date?: string;
  nameAlso?: string[];
  /** May be left out, such as an earlier result or the same result in a second unit. */
  optional?: boolean;
  /** Several ranges are printed: the one given here is right, and so is none with a doubt. */
  rangeHard?: boolean;
}

export type Answer = Omit<KeyRow, "page">;

export interface ReportKey {
  id: string;
  kind: "pdf-text" | "simulated-photo";
  language: string;
  locale: string;
  species: string;
  pages: number;
  layout: string;
  patientName: string;
  date: string | null;
  rows: KeyRow[];
}
