// A stored file's extension is all that records its type. Nothing that a browser could run has one.
const EXTENSIONS: Record<string, string> = {
  "application/pdf": "pdf",
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/webp": "webp",
  "image/heic": "heic",
};

const ORIGINAL = /^original-(\d+)\./;

export const originalName = (index: number, mimeType: string | null) =>
  `original-${index + 1}.${EXTENSIONS[mimeType ?? ""] ?? "bin"}`;

export const pictureName = (key: string) => `page-${key}.jpg`;

/** Which of a document's files this is, or -1 for a page picture. */
export const originalIndex = (name: string) => Number(ORIGINAL.exec(name)?.[1] ?? 0) - 1;

export const mimeTypeOf = (name: string) =>
  Object.keys(EXTENSIONS).find((type) => name.endsWith(`.${EXTENSIONS[type]}`)) ?? "application/octet-stream";

export const missingFile = () => new Error("The file is no longer on this device.");
