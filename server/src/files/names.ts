import type { HealthDocument } from "@lab-tracker/core";
import type { files } from "../db/schema";

type StoredFile = Pick<typeof files.$inferSelect, "kind" | "position" | "mimeType">;

const MAX_NAME_LENGTH = 50;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i;

/** A user's text as one harmless part of a path, on any system. */
export function safeName(text: string, fallback: string) {
  const allowed = text.replace(/[\p{Cc}\p{Bidi_Control}/\\:*?"<>|]|\.{2,}/gu, " ").replace(/\s+/g, " ");
  const name = [...allowed.replace(/^[. ]+/, "")].slice(0, MAX_NAME_LENGTH).join("");
  return name.replace(/[. ]+$/, "").replace(RESERVED_ON_WINDOWS, "$1_") || fallback;
}

export function documentName({ eventDate, title }: Pick<HealthDocument, "eventDate" | "title">) {
  return [eventDate, safeName(title, "Document")].filter(Boolean).join(" ");
}

export function fileName(name: string, { kind, position, mimeType }: StoredFile) {
  if (mimeType === "application/pdf") return `${name}${kind === "unlocked" ? " (unlocked)" : ""}.pdf`;
  return `${name} page ${position + 1}.${mimeType.replace("image/", "").replace("jpeg", "jpg")}`;
}

export function attachmentHeader(name: string) {
  const encoded = encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
  return `attachment; filename="${name.replace(/[^\w .-]/g, "_")}"; filename*=UTF-8''${encoded}`;
}
