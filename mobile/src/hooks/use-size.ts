import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "@/lib/capture/framing";

/** A view's size once it is laid out. A screen that another covers reports none in a browser, and keeps its last. */
export function useSize() {
  const [size, setSize] = useState<Size>();
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, onLayout] as const;
}
