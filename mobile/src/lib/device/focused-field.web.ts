import type { ScrollViewProps } from "react-native";

function revealFocusedField() {
  if (document.activeElement?.matches("input, textarea")) document.activeElement.scrollIntoView({ block: "nearest" });
}

export const useFocusedFieldInView = (): ScrollViewProps => ({ onLayout: revealFocusedField });
