import { Image } from "react-native";
import type { Picture } from "@/lib/capture/framing";
import type { PageView } from "@/lib/capture/page-view";

/** A page picture where a view puts it. Its parent cuts off the rest. */
export function PlacedPage({ page: { uri, width, height }, view }: { page: Picture; view: PageView }) {
  // Laid out at its own size and then scaled, so that a phone decodes it once, with every pixel.
  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];
  return (
    <Image
      source={{ uri }}
      fadeDuration={0}
      style={{ position: "absolute", left: 0, top: 0, width, height, transform, transformOrigin: "0 0" }}
    />
  );
}
