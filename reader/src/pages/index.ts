import { createHash } from "node:crypto";
import type { PagePicture, PageWords, ReadOptions } from "../types";
import { PDF } from "./file-type";
import { checkFiles, checkPdf } from "./inspect";
import { withDocument } from "./pdf/document";
import { render, withPage, type PdfPage } from "./pdf/page";
import { readTextLayer } from "./pdf/text-layer";

export { inspect, unlock } from "./inspect";

const PICTURE_SIDE = 1800;
/** About 220 dots an inch on A4. */
const OCR_SIDE = 2600;

// A text PDF is read without loading the picture and OCR libraries, which take longer to load than it takes to read.
const loadPixels = () => import("./picture/pixels");
const loadOcr = () => import("./ocr");

interface Page {
  /** Null where the page holds something that could not be read. */
  words(): Promise<Omit<PageWords, "number"> | null>;
  picture(): Promise<PagePicture>;
}

type Progress = Pick<ReadOptions, "onPage">;

const fingerprint = (file: Uint8Array) => createHash("sha256").update(file).digest("hex");

function picturePage(file: Uint8Array): Page {
  return {
    async words() {
      const [{ openPicture }, { readPicture }] = await Promise.all([loadPixels(), loadOcr()]);
      return readPicture(await openPicture(file), fingerprint(file));
    },
    async picture() {
      const [{ openPicture, uprightJpeg }, { uprightTurns }] = await Promise.all([loadPixels(), loadOcr()]);
      const picture = await openPicture(file);
      return uprightJpeg(picture, await uprightTurns(picture, fingerprint(file)), PICTURE_SIDE);
    },
  };
}

function pdfPage(page: PdfPage, key: () => string): Page {
  const { whole, turns, ...layer } = readTextLayer(page);
  const rendered = async (side: number) => (await loadPixels()).pictureOf(render(page, side, turns));
  return {
    async words() {
      const written = { source: "text" as const, ...layer };
      if (whole) return written;
      return (await loadOcr()).readPicture(
        await rendered(OCR_SIDE),
        key(),
        layer.words.length > 0 ? written : undefined,
      );
    },
    async picture() {
      const picture = await rendered(whole ? PICTURE_SIDE : OCR_SIDE);
      const moreTurns = whole ? 0 : await (await loadOcr()).uprightTurns(picture, key());
      return (await loadPixels()).uprightJpeg(picture, moreTurns, PICTURE_SIDE);
    },
  };
}

/** One page at a time, so that ten pages need no more memory than one. A page that will not open gives null. */
async function mapPages<T>(files: Uint8Array[], use: (page: Page) => Promise<T>, { onPage }: Progress) {
  const inTurn = async (count: number, useAt: (index: number) => Promise<T | null>) => {
    const results: (T | null)[] = [];
    while (results.length < count) {
      results.push(await useAt(results.length));
      onPage?.(results.length, count);
    }
    return results;
  };
  if (checkFiles(files)[0] !== PDF) return inTurn(files.length, (index) => use(picturePage(files[index]!)));
  const pdf = files[0]!;
  return withDocument(pdf, (document) =>
    inTurn(checkPdf(document), (index) =>
      withPage(document, index, (page) => use(pdfPage(page, () => `${fingerprint(pdf)}/${index}`))),
    ),
  );
}

/** Every page that could be read, as positioned words, and the numbers of those that could not. */
export async function loadPages(files: Uint8Array[], options: Progress = {}) {
  const results = await mapPages(files, (page) => page.words(), options);
  return {
    pages: results.flatMap((page, index): PageWords[] => (page ? [{ number: index + 1, ...page }] : [])),
    unreadPages: results.flatMap((page, index) => (page ? [] : [index + 1])),
  };
}

/** The upright pictures to which words' boxes refer. A page that will not open is blank, so the rest keep their places. */
export async function drawPages(files: Uint8Array[], options: Progress = {}) {
  const pictures = await mapPages(files, (page) => page.picture(), options);
  return Promise.all(pictures.map(async (picture) => picture ?? (await loadPixels()).blankJpeg()));
}

export const warmOcr = async () => (await loadOcr()).warm();
