import {
  boxOf,
  rectangleAround,
  turnedSize,
  turnPoint,
  type Point,
  type Rectangle,
  type Size,
  type Turns,
} from "../geometry";
import type { PdfDocument } from "./document";
import { OUT_BYTES, type Pdfium } from "./pdfium";

const TEXT_OBJECT = 1;
const PATH_OBJECT = 2;
const IMAGE_OBJECT = 3;
const FORM_OBJECT = 5;
const WITH_ANNOTATIONS = 0x01;
const RGBA_ORDER = 0x10;
const SCAN_FILTER = /DCT|JPX|CCITT|JBIG2/;
const WHITE = 0xffffffff;

export interface PdfPage {
  pdfium: Pdfium;
  handle: number;
}

/** The page as it is shown, in points, with y growing downward. */
export interface PageFrame extends Size {
  place(x: number, y: number): Point;
}

/** Gives null for a page that is too damaged to open. */
export async function withPage<T>(document: PdfDocument, index: number, use: (page: PdfPage) => Promise<T>) {
  const { pdfium } = document;
  let handle = pdfium.FPDF_LoadPage(document.handle, index);
  // What was typed into a form becomes page text only once the page is flattened and opened again.
  if (handle && pdfium.FPDF_GetFormType(document.handle) && pdfium.FPDFPage_GetAnnotCount(handle)) {
    pdfium.FPDFPage_Flatten(handle, 0);
    pdfium.FPDF_ClosePage(handle);
    handle = pdfium.FPDF_LoadPage(document.handle, index);
  }
  if (!handle) return null;
  try {
    return await use({ pdfium, handle });
  } finally {
    pdfium.FPDF_ClosePage(handle);
  }
}

/** Applies the page's crop box and rotation, and then `turns`. */
export function frameOf({ pdfium, handle }: PdfPage, turns: Turns): PageFrame {
  pdfium.FPDF_GetPageBoundingBox(handle, pdfium.out);
  const [left, top, right, bottom] = [pdfium.float(0), pdfium.float(1), pdfium.float(2), pdfium.float(3)];
  const rotation = (pdfium.FPDFPage_GetRotation(handle) + turns) % 4;
  const size = { width: right - left, height: top - bottom };
  return { ...turnedSize(size, rotation), place: (x, y) => turnPoint({ x: x - left, y: top - y }, size, rotation) };
}

function isScan({ pdfium }: PdfPage, image: number) {
  const length = pdfium.FPDFImageObj_GetImageFilter(
    image,
    pdfium.FPDFImageObj_GetImageFilterCount(image) - 1,
    pdfium.out,
    OUT_BYTES,
  );
  return length <= OUT_BYTES && SCAN_FILTER.test(String.fromCharCode(...pdfium.bytes(pdfium.out, length)));
}

/** What the page draws besides text, inside reused forms too. */
export function drawnContent(page: PdfPage, frame: PageFrame) {
  const { pdfium, handle } = page;
  const { out } = pdfium;
  const pictures: Rectangle[] = [];
  let shapes = 0;
  /** Some scanners hide their own OCR under the picture of the page. */
  let scanOnTop = false;
  const visit = (object: number, place: PageFrame["place"]) => {
    const type = pdfium.FPDFPageObj_GetType(object);
    if (type === TEXT_OBJECT) scanOnTop = false;
    else if (type === PATH_OBJECT) shapes++;
    else if (type === IMAGE_OBJECT && pdfium.FPDFPageObj_GetBounds(object, out, out + 4, out + 8, out + 12)) {
      const area = rectangleAround([place(pdfium.float(0), pdfium.float(1)), place(pdfium.float(2), pdfium.float(3))]);
      const { width, height } = boxOf(area, frame);
      scanOnTop ||= width * height > 0.9 && isScan(page, object);
      pictures.push(area);
    } else if (type === FORM_OBJECT && pdfium.FPDFPageObj_GetMatrix(object, out)) {
      const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = [0, 1, 2, 3, 4, 5].map(pdfium.float);
      for (let index = 0, count = pdfium.FPDFFormObj_CountObjects(object); index < count; index++) {
        visit(pdfium.FPDFFormObj_GetObject(object, index), (x, y) => place(a * x + c * y + e, b * x + d * y + f));
      }
    }
  };
  for (let index = 0, count = pdfium.FPDFPage_CountObjects(handle); index < count; index++) {
    visit(pdfium.FPDFPage_GetObject(handle, index), frame.place);
  }
  return { pictures, shapes, scanOnTop };
}

/** The page as RGBA pixels on white. */
export function render(page: PdfPage, longSide: number, turns: Turns) {
  const { pdfium, handle } = page;
  const frame = frameOf(page, turns);
  const scale = longSide / Math.max(frame.width, frame.height);
  const [width, height] = [Math.ceil(frame.width * scale), Math.ceil(frame.height * scale)];
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
  try {
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, turns, WITH_ANNOTATIONS | RGBA_ORDER);
    return { data: pdfium.bytes(pdfium.FPDFBitmap_GetBuffer(bitmap), width * height * 4).slice(), width, height };
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
  }
}
