export type { KeyRow, ReportKey } from "./key";
export { photograph } from "./photograph";
export { tableReport, type PrintedRow } from "./table-report";
