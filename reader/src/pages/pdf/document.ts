import { ReaderError } from "../../errors";
import { copyIn, loadPdfium, type Pdfium } from "./pdfium";

const PASSWORD_ERROR = 4;
/** Points. Scanner apps write a point per pixel, so a real page can be several thousand. */
const MAX_PAGE_SIDE = 10_000;

export interface PdfDocument {
  pdfium: Pdfium;
  handle: number;
  pageCount: number;
}

const damaged = () => new ReaderError("corrupt_file", "This PDF is damaged or incomplete. Download it again.");

/** PDFium repairs a file that was cut off, and would show what is left as if it were the whole report. */
function isCutOff(pdf: Uint8Array) {
  const file = Buffer.from(pdf.buffer, pdf.byteOffset, pdf.length);
  return file.lastIndexOf("endobj") > Math.max(file.lastIndexOf("startxref"), file.lastIndexOf("%%EOF"));
}

export async function withDocument<T>(pdf: Uint8Array, use: (document: PdfDocument) => T | Promise<T>, password = "") {
  if (isCutOff(pdf)) throw damaged();
  const pdfium = await loadPdfium();
  const file = copyIn(pdfium, pdf);
  const secret = Buffer.from(password);
  const secretCopy = copyIn(pdfium, secret);
  const handle = pdfium.FPDF_LoadMemDocument(file, pdf.length, secretCopy);
  pdfium.bytes(secretCopy, secret.length).fill(0);
  pdfium.free(secretCopy);
  try {
    if (!handle && pdfium.FPDF_GetLastError() === PASSWORD_ERROR) {
      throw password
        ? new ReaderError("wrong_password", "That password does not open this PDF.")
        : new ReaderError("password_needed", "This PDF needs a password.");
    }
    const pageCount = handle && pdfium.FPDF_GetPageCount(handle);
    if (pageCount <= 0) throw damaged();
    return await use({ pdfium, handle, pageCount });
  } finally {
    if (handle) pdfium.FPDF_CloseDocument(handle);
    pdfium.free(file);
  }
}

export function refuseGiantPages({ pdfium, handle, pageCount }: PdfDocument) {
  for (let index = 0; index < pageCount; index++) {
    const measured = pdfium.FPDF_GetPageSizeByIndexF(handle, index, pdfium.out);
    if (measured && Math.max(pdfium.float(0), pdfium.float(1)) > MAX_PAGE_SIDE) {
      throw new ReaderError("too_large", `Page ${index + 1} of this PDF is too large to read: over 3.5 metres long.`);
    }
  }
}

export function saveWithoutPassword(document: PdfDocument) {
  document.pdfium.EPDF_RemoveEncryption(document.handle);
  return save(document);
}

export function save({ pdfium, handle }: PdfDocument) {
  const writer = pdfium.PDFiumExt_OpenFileWriter();
  try {
    if (!pdfium.PDFiumExt_SaveAsCopy(handle, writer)) throw damaged();
    const size = pdfium.PDFiumExt_GetFileWriterSize(writer);
    const pointer = pdfium.malloc(size);
    pdfium.PDFiumExt_GetFileWriterData(writer, pointer, size);
    const copy = pdfium.bytes(pointer, size).slice();
    pdfium.free(pointer);
    return copy;
  } finally {
    pdfium.PDFiumExt_CloseFileWriter(writer);
  }
}
