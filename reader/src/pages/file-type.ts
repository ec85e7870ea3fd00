import { ReaderError } from "../errors";

export const PDF = "application/pdf";
export const HEIC = "image/heic";

const SIGNATURES: [type: string, signature: RegExp][] = [
  ["image/jpeg", /^\xff\xd8\xff/],
  ["image/png", /^\x89PNG/],
  ["image/webp", /^RIFF.{4}WEBP/s],
  [HEIC, /^.{4}ftyp(?:hei[cx]|hev[cx]|m[is]f1)/s],
  // Some writers put a few bytes before a PDF's header.
  [PDF, /%PDF-\d/],
];

/** Goes by content alone, so that no decoder ever sees a format outside this list. */
export function fileTypeOf(file: Uint8Array) {
  if (file.length === 0) throw new ReaderError("empty_file", "This file is empty.");
  const start = String.fromCharCode(...file.subarray(0, 1024));
  const [type] = SIGNATURES.find(([, signature]) => signature.test(start)) ?? [];
  if (!type) throw new ReaderError("wrong_type", "This file is not a PDF, or a JPEG, PNG, WebP or HEIC picture.");
  return type;
}
