import type { DocumentPage, HealthDocument } from "@lab-tracker/core";
import { useEffect, useMemo, useState } from "react";
import type { DocumentFiles } from "@/lib/sync/document-files";
import { useSync, useSyncState } from "./use-sync";

export interface PageUri {
  uri: string;
  width?: number;
  height?: number;
}

/** The document's pages as pictures on this device: the server's, and until those are here the captured photos. */
export function usePageUris(document: Pick<HealthDocument, "id" | "pages"> | undefined): PageUri[] {
  const { files } = useSync();
  const online = useSyncState((state) => state.online);
  const [found, setFound] = useState<{ id?: string; uris: PageUri[] }>({ uris: [] });
  const { id, pages } = document ?? {};

  useEffect(() => {
    if (!id || !pages) return;
    let isWanted = true;
    const show = (at: number, page: PageUri) =>
      setFound((old) => {
        const uris = old.id === id ? [...old.uris] : [];
        // A photo never takes the place of the server's picture.
        if (!isWanted || uris[at]?.uri === page.uri || (uris[at] && !page.width)) return old;
        uris[at] = page;
        return { id, uris };
      });
    // What is missing is asked for again when the connection returns.
    loadPages(files, id, pages, show).catch(() => {});
    return () => void (isWanted = false);
  }, [files, id, pages, online]);

  return useMemo(() => (found.id === id ? found.uris : []), [found, id]);
}

async function loadPages(
  files: DocumentFiles,
  id: string,
  pages: DocumentPage[],
  show: (at: number, page: PageUri) => void,
) {
  const photos = (await files.storedOriginals(id)).filter(({ mimeType }) => mimeType.startsWith("image/"));
  photos.forEach(({ uri }, at) => show(at, { uri }));
  for (const [at, { key, width, height }] of pages.entries()) {
    show(at, { uri: await files.uriOf({ id, fileKeys: [], mimeType: null }, key), width, height });
  }
}
