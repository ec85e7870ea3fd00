import type { ReadRow } from "@lab-tracker/core";
import type { Reading } from "../types";

const HEADINGS = ["Page", "Test", "Result", "Unit", "Range", "Date", "Check"];

function rangeOf({ refLow, refHigh }: ReadRow) {
  if (refLow === null) return refHigh === null ? "" : `< ${refHigh}`;
  return refHigh === null ? `> ${refLow}` : `${refLow} to ${refHigh}`;
}

/** A report's text must not be able to send commands to the terminal. */
const printable = (cell: string | number | null) => String(cell ?? "").replace(/\p{Cc}/gu, " ");

const cellsOf = (row: ReadRow) =>
  [
    row.page,
    row.rawName,
    row.value ?? row.valueText,
    row.unit,
    rangeOf(row),
    row.testDate,
    row.doubts.map(({ reason }) => reason).join(" "),
  ].map(printable);

export function formatReading(file: string, { rows, date, dateDoubt, patientName, unreadPages }: Reading) {
  const table = [HEADINGS, ...rows.map(cellsOf)];
  const widths = HEADINGS.map((_, column) => Math.max(...table.map((cells) => cells[column]!.length)));
  const lines = table.map((cells) =>
    cells
      .map((cell, column) => cell.padEnd(widths[column]!))
      .join("  ")
      .trimEnd(),
  );
  return [
    file,
    ...(patientName ? [`Patient: ${printable(patientName)}`] : []),
    `Date: ${date ?? "not found"}${dateDoubt ? ` (${printable(dateDoubt)})` : ""}`,
    ...(unreadPages.length > 0 ? [`Pages that could not be read: ${unreadPages.join(", ")}`] : []),
    ...(rows.length > 0 ? ["", ...lines] : ["No results found."]),
    "",
  ].join("\n");
}
