import type { Box } from "@lab-tracker/core";
import { Image } from "react-native";
import type { Picture } from "@/lib/capture/framing";
import { markOf, type PageView } from "@/lib/capture/page-view";
import { Shade, type ShadeVariant } from "./shade";

interface PlacedPageProps {
  page: Picture;
  view: PageView;
  line?: Box;
  variant: ShadeVariant;
}

/** A page picture where a view puts it, with one line marked. Its parent cuts off the rest. */
export function PlacedPage({ page, view, line, variant }: PlacedPageProps) {
  const { uri, width, height } = page;
  // Laid out at its own size and then scaled, so that a phone decodes it once, with every pixel.
  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];
  return (
    <>
      <Image
        source={{ uri }}
        fadeDuration={0}
        style={{ position: "absolute", left: 0, top: 0, width, height, transform, transformOrigin: "0 0" }}
      />
      {line && <Shade around={markOf(line, view, page)} variant={variant} />}
    </>
  );
}
