export { LANGUAGES, type Language } from "./data";
export { FAMILIES, generateReport, type ReportRequest } from "./generate";
export type { KeyRow, ReportKey } from "./key";
export { photograph } from "./photograph";
export { tableReport, type PrintedRow } from "./table-report";
