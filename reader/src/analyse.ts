import { isUnit } from "@lab-tracker/core";
import { calendarOf } from "./fields/calendar";
import { measurementsOf } from "./fields/measurements";
import { patientIn } from "./fields/patient";
import { notationOf } from "./fields/quantities";
import { forget } from "./fields/remembered";

import { rowOf } from "./fields/rows";
import { specimensOf } from "./fields/specimens";
import { assignHeaders } from "./layout/headers";
import { linesOf } from "./layout/lines";
import { candidatesOn } from "./layout/page";
import { isLabReport } from "./layout/report-kind";
import type { Findings, PageWords } from "./types";

/** Finds the results, the date and the patient in a report's positioned words. See docs/reader.md. */
export function analyse(pages: PageWords[], { locale }: { locale: string }): Findings {
  const linesByPage = pages.map(linesOf);
  const lines = linesByPage.flat();
  assignHeaders(lines);

  const found = linesByPage.flatMap(candidatesOn);
  const candidates = isLabReport(found, lines) ? found : [];
  const measurements = candidates.flatMap(measurementsOf);

  const patient = patientIn(lines);
  const notation = notationOf(candidates, locale);
  const units = [...new Set(measurements.flatMap(({ unit }) => unit[0]?.text ?? []))].filter(isUnit);
  const specimens = specimensOf(candidates, lines);
  const calendar = calendarOf(lines, measurements, locale);

  const rows = measurements.map((measurement) => {
    const specimen = specimens.get(measurement.candidate)!;
    return rowOf(measurement, { patient, notation, units, specimen, testDate: calendar.dateOf(measurement) });
  });
  forget();
  return { rows, date: calendar.date, dateDoubt: calendar.doubt, patientName: patient.name ?? null };
}
