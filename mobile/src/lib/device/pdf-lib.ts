/** Half a megabyte, so it is loaded only when a PDF may be about to be added. */
export const loadPdfLib = () => import("pdf-lib/dist/pdf-lib.esm.min.js");
