import { findTest } from "../catalogue";
import { newBiomarker, twinOf } from "../commands/biomarkers";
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
  /** The name fits more than one biomarker, as `Neutrophils` does without a unit. */
  isGuess: boolean;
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
    const matched = chosen ?? (typed.asNew ? undefined : match(test));
    // No second biomarker of one name and kind can be made, so Save would file the row under the first.
    const biomarker = matched ?? twinOf(newBiomarker("", biomarkers[0]?.profileId ?? "", test, ""), biomarkers);
    const isGuess = Boolean(biomarker && !matched && !typed.asNew);
    const seriesKey = biomarker?.id ?? newSeriesKey(test, typed.asNew);
    return { read, typed, test, measurement, faults, biomarker, isGuess, seriesKey };
  }

  return (id: string, read: ExtractedRow | null, edit: RowEdit | undefined): ParsedRow => {
    const known = remembered.get(id);
    if (known && known.edit === edit && known.row.read === read) return known.row;
    const row = parse(read, edit);
    remembered.set(id, { edit, row });
    return row;
  };
}
