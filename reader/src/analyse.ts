import { measurementsOf } from "./fields/measurements";
import { commonMark } from "./fields/numbers";
import { patientIn } from "./fields/patient";
import { numeralsOf } from "./fields/quantities";
import { calendarOf } from "./fields/report-date";
import { rowOf } from "./fields/rows";
import { specimensOf } from "./fields/specimens";
import { FIRM_EVIDENCE, SURE_EVIDENCE } from "./layout/evidence";
import { assignHeaders } from "./layout/headers";
import { isNumeric } from "./layout/kinds";
import { linesOf } from "./layout/lines";
import { has, lineOf } from "./layout/model";
import { candidatesOn } from "./layout/page";
import type { Findings, PageWords } from "./types";

/** Finds the results, the date and the patient in a report's positioned words. See docs/reader.md. */
export function analyse(pages: PageWords[], { locale }: { locale: string }): Findings {
  const pageLines = pages.map(linesOf);
  const lines = pageLines.flat();
  assignHeaders(lines);

  const found = pageLines.flatMap(candidatesOn);
  // Letters, bills and prescriptions have lines that could be results, but none that surely is one.
  const isLabReport =
    found.some(({ evidence, value }) => evidence >= SURE_EVIDENCE || has(value, "verdict")) ||
    found.filter(({ evidence }) => evidence >= FIRM_EVIDENCE).length >= 3;
  const candidates = isLabReport ? found : [];
  const measured = candidates.flatMap((candidate) =>
    measurementsOf(candidate).map((measurement) => ({ candidate, measurement })),
  );

  const patient = patientIn(lines);
  const specimens = specimensOf(candidates, lines);
  const decimalMark = commonMark(
    candidates.flatMap(({ fields, attached }) => [...fields, ...attached.flat()].filter(isNumeric).flatMap(numeralsOf)),
  );
  const calendar = calendarOf(
    lines,
    candidates.map(lineOf),
    measured.flatMap(({ measurement }) => measurement.date ?? []),
    locale,
  );

  const rows = measured.map(({ candidate, measurement }) => {
    const testDate = calendar.dateOf(lineOf(candidate), measurement.date);
    return rowOf(candidate, measurement, { patient, decimalMark, specimen: specimens.get(candidate)!, testDate });
  });
  return { rows, date: calendar.date, dateDoubt: calendar.doubt, patientName: patient.name ?? null };
}
