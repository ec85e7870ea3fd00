import { formatNumber, type Records } from "@lab-tracker/core";
import { stringify } from "csv-stringify/sync";

const HEADINGS = [
  "Profile",
  "Date",
  "Test",
  "Value",
  "Text value",
  "Unit",
  "Reference low",
  "Reference high",
  "Status",
  "Specimen",
  "LOINC",
  "Document",
  "Edited by user",
];

/** What a spreadsheet would run as a formula, or turn into a date or a time: 2-4, 1:64, 1/2. */
const NOT_KEPT_AS_TEXT = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^\d+\s*[-:/.]\s*\d+([-:/.]\d+)?$/;

// csv-stringify's own escaping would also mark negative numbers.
function text(value?: string | null) {
  // Where a spreadsheet splits lines at semicolons, what follows one starts a cell of its own.
  const guarded = value?.replace(/(?<=[;\t\r\n])(?=[ "]*[=+\-@])/g, "'");
  return guarded && NOT_KEPT_AS_TEXT.test(guarded) ? `'${guarded}` : guarded;
}

const number = (value: number | null) => (value === null ? null : formatNumber(value));

const byId = <R extends { id: string }>(records: R[]) => new Map(records.map((record) => [record.id, record]));

/** One line a result, by profile, date and test. The byte order mark tells Excel that it is UTF-8. */
export function resultsCsv(records: Records) {
  const [profiles, biomarkers, documents] = [byId(records.profiles), byId(records.biomarkers), byId(records.documents)];
  const lines = records.results.map((result) => {
    const biomarker = biomarkers.get(result.biomarkerId);
    return [
      text(profiles.get(result.profileId)?.name),
      result.takenOn,
      text(biomarker?.name),
      number(result.value),
      text(result.valueText),
      text(result.unit),
      number(result.refLow),
      number(result.refHigh),
      result.status,
      biomarker?.specimen,
      text(biomarker?.loincCode),
      text(documents.get(result.documentId ?? "")?.title),
      result.editedByUser ? "yes" : "no",
    ];
  });
  const { compare } = new Intl.Collator("en");
  lines.sort((a, b) => [0, 1, 2].reduce((order, cell) => order || compare(a[cell] ?? "", b[cell] ?? ""), 0));
  return stringify([HEADINGS, ...lines], { bom: true, record_delimiter: "windows", quoted_match: /[;\t\r\n]/ });
}
