import { findTest } from "../catalogue";
import { createMatcher, describeBiomarker, type PrintedTest } from "../names";
import { findBiomarker, type Biomarker, type ExtractedRow, type Measurement } from "../records";
import type { DecimalMark } from "../typed-numbers";
import type { RowEdit } from "./draft";
import { parseMeasurement, rowFaults, toTypedRow, typedRowSchema, type RowFaults, type TypedRow } from "./typed-row";

/** What a row's own fields say, apart from every other row. */
export interface ParsedRow {
  /** Null for a row that the user added. */
  read: ExtractedRow | null;
  typed: TypedRow;
  test: PrintedTest;
  measurement: Measurement;
  faults: RowFaults;
  /** Undefined when saving makes a new one. */
  biomarker: Biomarker | undefined;
  /** Equal for rows that will share a biomarker. */
  seriesKey: string;
}

function newSeriesKey(test: PrintedTest, asNew: boolean) {
  const { normalizedName, specimen, quantity } = describeBiomarker(test);
  return [(asNew ? undefined : findTest(test)?.name) ?? normalizedName, specimen, quantity].join("|");
}

/** Remembers its answers, so that an edit costs one row's parsing and matching however long the report is. */
export function createRowParser(biomarkers: Biomarker[], decimalMark: DecimalMark) {
  const match = createMatcher(biomarkers);
  const schema = typedRowSchema(decimalMark);
  const remembered = new Map<string, { edit: RowEdit | undefined; row: ParsedRow }>();

  function parse(read: ExtractedRow | null, { include, confirmed, ...edited }: RowEdit = {}): ParsedRow {
    const asRead = toTypedRow(read, decimalMark);
    const typed = { ...asRead, ...edited };
    const measurement = parseMeasurement(typed, decimalMark);
    const faults = rowFaults(schema, typed);
    // A text that the report prints, such as "+1", stays a text although it would be typed as a number.
    if (read?.valueText && typed.value === asRead.value && !faults.value) {
      Object.assign(measurement, { value: null, valueText: read.valueText });
    }
    const test = { name: typed.name.trim(), unit: measurement.unit || null, specimen: read?.specimen ?? "blood" };
    const chosen = typed.biomarkerId ? findBiomarker(biomarkers, typed.biomarkerId) : undefined;
    const biomarker = chosen ?? (typed.asNew ? undefined : match(test));
    const seriesKey = biomarker?.id ?? newSeriesKey(test, typed.asNew);
    return { read, typed, test, measurement, faults, biomarker, seriesKey };
  }

  return (id: string, read: ExtractedRow | null, edit: RowEdit | undefined): ParsedRow => {
    const known = remembered.get(id);
    if (known && known.edit === edit && known.row.read === read) return known.row;
    const row = parse(read, edit);
    remembered.set(id, { edit, row });
    return row;
  };
}
