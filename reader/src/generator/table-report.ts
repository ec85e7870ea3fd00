import { A4, BOLD, GREY, Sheet, SMALL } from "./sheet";
import { drawTable, type Column } from "./table";

export interface PrintedRow {
  name: string;
  value: string;
  unit: string;
  range: string;
  flag?: string;
}

export interface TableReport {
  patientName: string;
  /** Printed as given, after "Collected:". */
  date: string;
  rows: PrintedRow[];
  rowsPerPage?: number;
}

export const PRINTED_COLUMNS: Column<PrintedRow>[] = [
  { title: "Test", width: 38, wraps: true, cell: (row) => row.name },
  { title: "Result", width: 15, cell: (row) => row.value, style: (row) => ({ bold: Boolean(row.flag) }) },
  { title: "Flag", width: 8, cell: (row) => row.flag ?? "", style: () => BOLD },
  { title: "Unit", width: 17, cell: (row) => row.unit },
  { title: "Reference range", width: 22, cell: (row) => row.range },
];

/** A plain, clean table of exactly the given strings, about 40 rows to a page. */
export async function tableReport({ patientName, date, rows, rowsPerPage }: TableReport) {
  const typeface = /[^ -ÿ]/.test(JSON.stringify([patientName, date, rows])) ? "condensed" : "helvetica";
  const sheet = await Sheet.open({ typeface, size: 10, leading: 1.6, dimensions: A4, margin: 42, rowsPerPage });
  sheet.runningHead = () => {
    sheet.paragraph("Larkfield Clinical Laboratory", { bold: true, scale: 1.5 });
    sheet.text(`Collected: ${date}`, sheet.at(0.61));
    sheet.paragraph(`Patient: ${patientName}`);
    sheet.down();
  };
  sheet.runningFoot = (page, pages) =>
    sheet.text(`Page ${page} of ${pages}`, sheet.right, { ...SMALL, align: "right" });
  sheet.runningHead();
  drawTable(sheet, [{ title: "", rows }], { columns: PRINTED_COLUMNS, look: "plain", accent: GREY });
  return (await sheet.finish()).pdf;
}
