import type { Readable } from "node:stream";
import { ZipFile } from "yazl";
import type { FileStore } from "./store";

export type ZipEntry = { path: string; bytes: Buffer } | { path: string; key: string };

/** Opens one stored file at a time, as fast as the archive is read. yazl writes ZIP64, so it may pass 4 GB. */
export function zipStream(store: FileStore, entries: ZipEntry[]) {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error) => output.destroy(error);
  let source: Readable | undefined;
  zip.on("error", fail);
  output.on("close", () => source?.destroy());

  for (const entry of entries) {
    if ("bytes" in entry) zip.addBuffer(entry.bytes, entry.path);
    else {
      // PDFs and pictures are compressed already.
      zip.addReadStreamLazy(entry.path, { compress: false }, (provide) => {
        store.open(entry.key).then((opened) => {
          source = opened.on("error", fail);
          if (output.destroyed) source.destroy();
          else provide(null, source);
        }, fail);
      });
    }
  }
  zip.end();
  return output;
}
