/** A place on the upright page picture, in fractions of its width and height. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A row's line, and the places of its fields: a cumulative report prints several values on one line. */
export interface LineBox extends Box {
  value?: Box;
  range?: Box;
  /** How far the line drops from left to right on a tilted photo, in page heights per page width. */
  slope?: number;
}

export const DOUBT_FIELDS = ["name", "value", "unit", "range", "date"] as const;

/** Something the user should check against the page, in plain words. */
export interface Doubt {
  field: (typeof DOUBT_FIELDS)[number];
  reason: string;
}

/** Blood covers serum and plasma, and is assumed where a report names no specimen. */
export const SPECIMENS = ["blood", "urine", "stool", "saliva", "other"] as const;
export type Specimen = (typeof SPECIMENS)[number];

/** One result as the reader found it. Names, units and numbers are as printed. */
export interface ReadRow {
  page: number;
  box: LineBox;
  rawName: string;
  value: number | null;
  valueText: string | null;
  unit: string | null;
  refLow: number | null;
  refHigh: number | null;
  rangeText: string | null;
  flag: string | null;
  specimen: Specimen;
  testDate: string | null;
  doubts: Doubt[];
}
