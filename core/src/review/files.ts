import type { HealthDocument } from "../records";

const CAMERA_WORDS = /\b(img|image|dsc|pxl|photo|scan|scanned|page|document|doc|file|download|untitled|copy|pdf)\b/gi;

/** A file's name as a title, or "" where a camera or a download made the name up. */
export function titleFromFileName(fileName: string) {
  const stem = fileName.replace(/\.\w{2,4}$/, "");
  const title = stem
    .replace(/[_\s]+|(?<=\p{L})-|-(?=\p{L})/gu, " ")
    .replace(/ +/g, " ")
    .trim()
    .slice(0, 200);
  const hasWord = /(^| )\p{L}{3,}( |$)/u.test(title.replace(CAMERA_WORDS, ""));
  return hasWord ? title.charAt(0).toUpperCase() + title.slice(1) : "";
}

type FileFacts = Pick<HealthDocument, "id" | "profileId" | "contentHash" | "sizeBytes">;

/** Another document of the profile with the same file. Until the server has the file, its exact size stands in. */
export function documentWithSameFile<D extends FileFacts>(document: FileFacts, documents: D[]): D | undefined {
  const hasSameFile = (other: D) =>
    document.contentHash && other.contentHash
      ? document.contentHash === other.contentHash
      : document.sizeBytes > 0 && document.sizeBytes === other.sizeBytes;
  return documents.find(
    (other) => other.id !== document.id && other.profileId === document.profileId && hasSameFile(other),
  );
}
