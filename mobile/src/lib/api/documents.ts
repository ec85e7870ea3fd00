import type { DocumentWithRows, HealthDocument } from "@lab-tracker/core";
import { bodyOf, type Http } from "./client";

/** An upload may take long on a slow link, so it is given up only when it stops moving. */
const STALL_TIMEOUT = 60_000;

export const filePath = (key: string) => `/files/${key}`;

export const getDocument = (http: Http, id: string) => bodyOf(http.get<DocumentWithRows>(`/documents/${id}`));

export const postExtraction = (http: Http, id: string, locale: string) =>
  bodyOf(http.post<HealthDocument>(`/documents/${id}/extract`, { locale }));

export const postUnlock = (http: Http, id: string, password: string) =>
  http.post(`/documents/${id}/unlock`, { password }, { timeout: STALL_TIMEOUT });

export async function postFiles(http: Http, id: string, parts: Blob[], onProgress: (share: number) => void) {
  const form = new FormData();
  for (const part of parts) form.append("files", part);

  const stall = new AbortController();
  const watch = () => setTimeout(() => stall.abort(), STALL_TIMEOUT);
  let timer = watch();
  try {
    const request = http.post<HealthDocument>(`/documents/${id}/files`, form, {
      timeout: 0,
      signal: stall.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(timer);
        timer = watch();
        onProgress(progress);
      },
    });
    return await bodyOf(request);
  } finally {
    clearTimeout(timer);
  }
}
