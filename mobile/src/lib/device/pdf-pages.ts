import { loadPdfLib } from "./pdf-lib";

/** Undefined for a file that this library cannot parse. The server's is more forgiving, and has the last word. */
export async function countPdfPages(bytes: Uint8Array): Promise<number | undefined> {
  try {
    const { PDFDocument, ParseSpeeds } = await loadPdfLib();
    const options = { ignoreEncryption: true, updateMetadata: false, parseSpeed: ParseSpeeds.Fast };
    return (await PDFDocument.load(bytes, options)).getPageCount();
  } catch {
    return undefined;
  }
}
