import { uploadRefusal } from "@lab-tracker/core";
import { ReaderError } from "../errors";
import type { ReportFacts } from "../types";
import { fileTypeOf, PDF } from "./file-type";
import { sum } from "./geometry";
import { refuseGiantPages, saveWithoutPassword, withDocument, type PdfDocument } from "./pdf/document";

function refusePages(pageCount: number) {
  const refusal = uploadRefusal({ pageCount });
  if (refusal) throw new ReaderError("too_many_pages", refusal);
}

/** The files' types, once they are known to make one report within the limits. */
export function checkFiles(files: Uint8Array[]) {
  if (files.length === 0) throw new ReaderError("empty_file", "This report has no file.");
  const refusal = uploadRefusal({ sizeBytes: sum(files.map(({ length }) => length)) });
  if (refusal) throw new ReaderError("too_large", refusal);
  refusePages(files.length);
  const fileTypes = files.map(fileTypeOf);
  if (files.length > 1 && fileTypes.includes(PDF)) {
    throw new ReaderError("wrong_type", "A report is one PDF, or one picture for each page.");
  }
  return fileTypes;
}

export function checkPdf(document: PdfDocument) {
  refusePages(document.pageCount);
  refuseGiantPages(document);
  return document.pageCount;
}

export async function inspect(files: Uint8Array[]): Promise<ReportFacts> {
  const fileTypes = checkFiles(files);
  const facts = { mimeType: fileTypes[0]!, fileTypes, pageCount: files.length, locked: false };
  if (facts.mimeType !== PDF) {
    const { checkPicture } = await import("./picture/pixels");
    for (const file of files) await checkPicture(file);
    return facts;
  }
  try {
    return { ...facts, pageCount: await withDocument(files[0]!, checkPdf) };
  } catch (error) {
    if (error instanceof ReaderError && error.code === "password_needed")
      return { ...facts, pageCount: 0, locked: true };
    throw error;
  }
}

export async function unlock(pdf: Uint8Array, password: string) {
  if (checkFiles([pdf])[0] !== PDF) throw new ReaderError("wrong_type", "Only a PDF can have a password.");
  return withDocument(pdf, saveWithoutPassword, password);
}
