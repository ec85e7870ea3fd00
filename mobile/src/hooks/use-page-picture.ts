import type { HealthDocument } from "@lab-tracker/core";
import { useEffect, useState } from "react";
import { Image } from "react-native";
import type { Picture } from "@/lib/capture/framing";
import { usePageUris } from "./use-page-uris";

/** One page, counted from 1, with its size. A photo that is not uploaded yet has to be measured. */
export function usePagePicture(document: HealthDocument, number: number) {
  const pages = usePageUris(document);
  const { uri, width, height } = pages[number - 1] ?? {};
  const [measured, setMeasured] = useState<Picture>();
  useEffect(() => {
    if (uri && !width) Image.getSize(uri, (width, height) => setMeasured({ uri, width, height }));
  }, [uri, width]);

  const picture = uri && width && height ? { uri, width, height } : measured?.uri === uri ? measured : undefined;
  return { picture, pageCount: pages.length };
}
