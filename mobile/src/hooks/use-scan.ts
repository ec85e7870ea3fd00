import { MAX_PAGES, uploadRefusal } from "@lab-tracker/core";
import { useEffect, useEffectEvent, useState } from "react";
import { captureDocument, newId } from "@/lib/actions";
import { AS_TAKEN, type Framing, type Picture } from "@/lib/capture/framing";
import { choosePhotos, recoverPhotos, takePhoto } from "@/lib/device/camera";
import { dropPicked, sizeOfPicked } from "@/lib/device/picked-files";
import { preparePicture } from "@/lib/device/prepare-picture";
import { useAction } from "./use-action";
import { useDraftValue } from "./use-draft-value";

export interface ScanPage {
  id: string;
  /** Kept until the scan ends, so that no edit is made on a copy of a copy. */
  photoUri: string;
  framing: Framing;
  picture: Picture;
}

const NO_SCAN = { version: 1, pages: [] as ScanPage[] };

async function pageFrom(photoUri: string): Promise<ScanPage> {
  const picture = await preparePicture(photoUri, AS_TAKEN).catch(() => {
    throw new Error("This picture cannot be opened. It may be damaged, or need saving as a JPEG first.");
  });
  return { id: newId(), photoUri, framing: AS_TAKEN, picture };
}

const dropPage = ({ photoUri, picture }: ScanPage) => [photoUri, picture.uri].forEach(dropPicked);

/** The pages photographed so far for one profile. They are a draft, since Android may end the app for the camera. */
export function useScan(profileId: string) {
  const { value, update, clear } = useDraftValue(`scan-${profileId}`, NO_SCAN);
  const { pages } = value;
  const [isDenied, setDenied] = useState(false);
  const { run, busy, error } = useAction((work: () => Promise<unknown>) => work());
  const setPages = (change: (pages: ScanPage[]) => ScanPage[]) =>
    update((scan) => ({ ...scan, pages: change(scan.pages) }));
  const replace = (old: ScanPage, page: ScanPage) => setPages((all) => all.map((p) => (p.id === old.id ? page : p)));

  /** Resolves to the last page added. */
  async function addPhotos(uris: string[]) {
    if (uris.length === 0) return undefined;
    let added: ScanPage | undefined;
    await run(async () => {
      const refusal = uploadRefusal({ pageCount: pages.length + uris.length });
      if (refusal) throw new Error(refusal);
      // One at a time: a phone cannot hold ten decoded photos at once.
      for (const uri of uris) {
        const page = await pageFrom(uri);
        setPages((all) => [...all, page]);
        added = page;
      }
    });
    return added;
  }

  /** A picker that fails, as on a phone without a camera, gives no photo and leaves its message. */
  const picked = (picking: Promise<string[]>) =>
    picking.catch(async (failure: unknown) => {
      await run(() => Promise.reject(failure));
      return [];
    });

  async function photograph() {
    const taken = await takePhoto();
    setDenied(taken === "denied");
    return taken === "denied" ? [] : taken;
  }

  const restore = useEffectEvent(async () => {
    const sizes = await Promise.all(pages.map(({ picture }) => sizeOfPicked(picture.uri)));
    const gone = pages.filter((_, index) => sizes[index] === undefined);
    if (gone.length > 0) setPages((all) => all.filter((page) => !gone.includes(page)));
    await addPhotos(await recoverPhotos());
  });
  useEffect(() => void restore(), []);

  function discard() {
    void clear();
    pages.forEach(dropPage);
  }

  return {
    pages,
    busy,
    error,
    isDenied,
    addPhotos,
    discard,
    addFromCamera: async () => addPhotos(await picked(photograph())),
    addFromLibrary: async () => addPhotos(await picked(choosePhotos(Math.max(1, MAX_PAGES - pages.length)))),

    async retake(page: ScanPage) {
      const [uri] = await picked(photograph());
      if (!uri) return;
      await run(async () => {
        replace(page, { ...(await pageFrom(uri)), id: page.id });
        dropPage(page);
      });
    },

    reframe: (page: ScanPage, framing: Framing) =>
      run(async () => {
        replace(page, { ...page, framing, picture: await preparePicture(page.photoUri, framing) });
        dropPicked(page.picture.uri);
      }),

    remove(page: ScanPage) {
      setPages((all) => all.filter(({ id }) => id !== page.id));
      dropPage(page);
    },

    moveTo(page: ScanPage, index: number) {
      const others = pages.filter(({ id }) => id !== page.id);
      setPages(() => [...others.slice(0, index), page, ...others.slice(index)]);
    },

    finish: (onCaptured: (documentId: string) => void) =>
      run(async () => {
        const sizes = await Promise.all(pages.map(({ picture }) => sizeOfPicked(picture.uri)));
        const refusal = uploadRefusal({ sizeBytes: sizes.reduce((sum: number, size = 0) => sum + size, 0) });
        if (refusal) throw new Error(`${refusal} Remove a page, or crop some.`);
        const files = pages.map(({ picture }, index) => ({
          uri: picture.uri,
          name: `page-${index + 1}.jpg`,
          mimeType: "image/jpeg",
          size: sizes[index],
        }));
        onCaptured(await captureDocument({ profileId, files }));
        discard();
      }),
  };
}

export type Scan = ReturnType<typeof useScan>;
