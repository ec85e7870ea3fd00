import type { Box } from "@lab-tracker/core";
import { View } from "react-native";

const VARIANTS = {
  crop: { shade: "bg-page/70", frame: "border-2 border-accent" },
  line: { shade: "", frame: "rounded border-2 border-deep bg-accent/15" },
  strip: { shade: "bg-paper/60", frame: "rounded border border-deep bg-accent/10" },
};

/** Frames a part of the picture under it, given in pixels, and veils the rest. */
export function Shade({ around, variant }: { around: Box; variant: keyof typeof VARIANTS }) {
  const { shade, frame } = VARIANTS[variant];
  const { x, y, width, height } = around;
  const sides = [
    { top: 0, left: 0, right: 0, height: Math.max(0, y) },
    { top: y + height, left: 0, right: 0, bottom: 0 },
    { top: y, left: 0, width: Math.max(0, x), height },
    { top: y, left: x + width, right: 0, height },
  ];
  return (
    <View pointerEvents="none" className="absolute inset-0">
      {sides.map((side, index) => (
        <View key={index} className={`absolute ${shade}`} style={side} />
      ))}
      <View testID={`${variant}-mark`} className={`absolute ${frame}`} style={{ left: x, top: y, width, height }} />
    </View>
  );
}
