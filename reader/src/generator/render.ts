import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { init } from "@embedpdf/pdfium";

export async function renderPage(pdf: Uint8Array, number: number, longSide: number) {
  const wasmBinary = await readFile(createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm"));
  const engine = await init({ wasmBinary });
  const heap = () => (engine.pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8;
  engine.PDFiumExt_Init();
  const address = engine.pdfium.wasmExports.malloc(pdf.length);
  heap().set(pdf, address);
  const page = engine.FPDF_LoadPage(engine.FPDF_LoadMemDocument(address, pdf.length, ""), number - 1);
  if (!page) throw new RangeError(`The PDF has no page ${number}`);
  const points = [engine.FPDF_GetPageWidthF(page), engine.FPDF_GetPageHeightF(page)];
  const [width = 0, height = 0] = points.map((side) => Math.round((side * longSide) / Math.max(...points)));
  const bitmap = engine.FPDFBitmap_Create(width, height, 0);
  engine.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, 0xffffffff);
  engine.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, 0x10);
  const start = engine.FPDFBitmap_GetBuffer(bitmap);
  return { data: heap().slice(start, start + width * height * 4), width, height, channels: 4 };
}
