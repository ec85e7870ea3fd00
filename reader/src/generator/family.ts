import type { Typeface } from "./fonts";
import type { Random } from "./random";
import type { Result } from "./results";
import type { Paper, Sheet } from "./sheet";
import type { Section } from "./table";
import type { Wording } from "./wording";

/** One way in which laboratories print. Whatever it leaves open, the seed chooses. */
export interface Family {
  name: string;
  description: string;
  /** Every region's, if left out. */
  locales?: string[];
  species?: string;
  typefaces?: Typeface[];
  paper?: Partial<Paper>;
  /** Panels of tests.txt. Those joined by a space stay together. */
  panels?: string[];
  /** The fewest and most tests. */
  rows?: [number, number];
  naming?: "capitals" | "short";
  hasTiers?: boolean;
  /** Some tests have a word such as "pending" in place of a result. */
  hasPending?: boolean;
  /** Replaces phrases, and cells of regions.txt. */
  wording?: Record<string, string>;
  draw: (report: Report) => void;
}

/** What a family draws with. */
export interface Report {
  sheet: Sheet;
  random: Random;
  wording: Wording;
  accent: number;
  sections: Section<Result>[];
  isoDate: string;
  /** Fills a template with a result's fields, the report's facts and phrases. */
  fill: (template: string, result?: Result) => string;
}
