import { uploadRefusal } from "@lab-tracker/core";
import type { PickedFile } from "@/lib/actions";
import { countPdfPages } from "@/lib/device/pdf-pages";
import { readPicked, sizeOfPicked } from "@/lib/device/picked-files";

export type Inspection = { kind: "pdf" | "picture"; file: PickedFile } | { kind: "refused"; reason: string };

const PICTURE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(hei|hev|mif|msf|avif))/s;

/** What a file is, by its content and not its name, or why it cannot be added. */
export async function inspectFile(file: PickedFile): Promise<Inspection> {
  const refused = (reason: string): Inspection => ({ kind: "refused", reason: `${file.name}: ${reason}` });
  const size = file.size ?? (await sizeOfPicked(file.uri));
  if (!size) return refused("This file is empty.");
  const tooLarge = uploadRefusal({ sizeBytes: size });
  if (tooLarge) return refused(tooLarge);

  const bytes = await readPicked(file.uri);
  const head = String.fromCharCode(...bytes.subarray(0, 1024));
  if (PICTURE_SIGNATURE.test(head)) return { kind: "picture", file };
  if (!head.includes("%PDF-")) return refused("This is not a PDF or a photo.");

  const tooLong = uploadRefusal({ pageCount: await countPdfPages(bytes) });
  return tooLong ? refused(tooLong) : { kind: "pdf", file: { ...file, size, mimeType: "application/pdf" } };
}
